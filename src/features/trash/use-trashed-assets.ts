import { useMemo } from "react";
import { useStore } from "zustand";

import type { MediaRef } from "../../device/media";
import { useAssetList } from "../../kit/hooks/use-asset-list";
import { useServices } from "../../kit/hooks/use-services";
import type { AssetListSource } from "../../lib/library/asset-lists";
import { sortByTrashTime } from "../../lib/organize/trash-list";

const TRASH: AssetListSource = { kind: "trash" };

/** Most recently trashed first. */
export function useTrashedAssets(): readonly MediaRef[] {
  const assets = useAssetList(TRASH);
  const trashTimes = useStore(useServices().trash.store);
  return useMemo(() => sortByTrashTime(assets, trashTimes), [assets, trashTimes]);
}
