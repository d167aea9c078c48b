import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { AssetListSource } from "../lib/library/asset-lists";

/** The parameters of each route. They hold ids only, never items. */
export type RouteParams = {
  Onboarding: undefined;
  Library: undefined;
  Viewer: { source: AssetListSource; assetId: string };
  Editor: { assetId: string };
  Album: { source: Extract<AssetListSource, { albumId: string }> };
  AlbumAdd: { albumId: string };
  Search: undefined;
  Trash: undefined;
  TrashViewer: { assetId: string };
  Memory: { year: number };
  SlideshowSetup: { source: AssetListSource };
  Slideshow: { source: AssetListSource };
  Cleaner: undefined;
  Vault: undefined;
  VaultViewer: { itemId: string };
  BackupExport: undefined;
  BackupImport: undefined;
  Settings: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
