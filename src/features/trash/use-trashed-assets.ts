import { useMemo } from "react";
import { useStore } from "zustand";

import type { MediaRef } from "../../device/media";
import { TRASHED_ASSETS, useAssetList } from "../../kit/hooks/use-asset-list";
import { useServices } from "../../kit/hooks/use-services";
import { sortByTrashTime } from "../../lib/organize/trash-list";

/** Most recently trashed first. */
export function useTrashedAssets(): readonly MediaRef[] {
  const assets = useAssetList(TRASHED_ASSETS);
  const trashTimes = useStore(useServices().trash.store);
  return useMemo(() => sortByTrashTime(assets, trashTimes), [assets, trashTimes]);
}
