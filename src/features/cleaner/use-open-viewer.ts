import { useCallback } from "react";

import type { MediaRef } from "../../device/media";
import { useAppNavigation } from "../../kit/routes";
import { getIds } from "../../lib/grid/media-item";

/** Returns a function that opens the viewer on `assets`, at `asset` or else at the first. */
export function useOpenViewer(assets: readonly MediaRef[]): (asset?: MediaRef) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (asset = assets[0]) => {
      const source = { kind: "ids", assetIds: getIds(assets) } as const;
      if (asset) navigation.navigate("Viewer", { source, assetId: asset.id });
    },
    [navigation, assets],
  );
}
