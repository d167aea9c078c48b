import { useMemo, useSyncExternalStore } from "react";

import type { MediaRef } from "../../device/media";
import type { AssetListSource } from "../../lib/library/asset-lists";
import { useServices } from "./use-services";

export const ALL_ASSETS: AssetListSource = { kind: "all" };
export const TRASHED_ASSETS: AssetListSource = { kind: "trash" };

/** Returns the live list of `source`, which must keep its identity between renders. */
export function useAssetList(source: AssetListSource): readonly MediaRef[] {
  const { assetLists } = useServices();
  const selector = useMemo(() => assetLists.createSelector(source), [assetLists, source]);
  return useSyncExternalStore(assetLists.subscribe, selector);
}
