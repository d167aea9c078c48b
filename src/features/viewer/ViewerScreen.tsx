import type { ReactNode } from "react";

import { useAssetTarget } from "../../actions/command-target";
import { useAddToAlbumCommand } from "../../actions/use-add-to-album-command";
import { useFavoriteCommand } from "../../actions/use-favorite-command";
import { useHideCommand } from "../../actions/use-hide-command";
import { useShareCommand } from "../../actions/use-share-command";
import { useTrashCommand } from "../../actions/use-trash-command";
import type { MediaRef } from "../../device/media";
import type { Command } from "../../kit/controls/command";
import { useAssetList } from "../../kit/hooks/use-asset-list";
import { useAppNavigation } from "../../kit/routes";
import type { RouteParams, ScreenProps } from "../../kit/routes";
import { MediaViewer } from "../../kit/viewer/MediaViewer";
import { useViewerPosition } from "../../kit/viewer/use-viewer-position";
import { useAssetViewerSource } from "../../kit/viewer/viewer-source";

/** Returns null for a video, which cannot be edited. */
function useEditCommand(asset: MediaRef | undefined): Command | null {
  const navigation = useAppNavigation();
  if (asset?.mediaType !== "photo") return null;
  return {
    label: "Edit",
    icon: "options-outline",
    onPress: () => navigation.navigate("Editor", { assetId: asset.id }),
  };
}

function AssetViewer({ source, assetId }: RouteParams["Viewer"]): ReactNode {
  const position = useViewerPosition(useAssetList(source), assetId);
  const viewerSource = useAssetViewerSource();
  const asset = position.item;
  const target = useAssetTarget(asset);
  const commands = [
    useFavoriteCommand(target),
    useEditCommand(asset),
    useShareCommand(target),
    useHideCommand(target),
    useTrashCommand(target),
  ];
  const menuCommands = [useAddToAlbumCommand(target)];
  return (
    <MediaViewer
      position={position}
      source={viewerSource}
      commands={commands.filter((command) => command !== null)}
      menuCommands={menuCommands}
    />
  );
}

/** Navigating to an open viewer replaces its parameters, and the key then shows the new asset. */
export function ViewerScreen({ route }: ScreenProps<"Viewer">): ReactNode {
  return <AssetViewer key={route.params.assetId} {...route.params} />;
}
