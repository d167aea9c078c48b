import type { MediaRef } from "../../device/media";

type DatedItem = Pick<MediaRef, "id" | "creationTime">;

/** Orders by descending `creationTime`, then by descending `id`. */
export function compareNewestFirst(first: DatedItem, second: DatedItem): number {
  if (first.creationTime !== second.creationTime) return second.creationTime - first.creationTime;
  if (first.id === second.id) return 0;
  return first.id < second.id ? 1 : -1;
}

function mergeSorted(existing: readonly MediaRef[], added: readonly MediaRef[]): MediaRef[] {
  const merged: MediaRef[] = [];
  let addedIndex = 0;
  let nextAdded = added[0];
  for (const asset of existing) {
    while (nextAdded && compareNewestFirst(nextAdded, asset) < 0) {
      merged.push(nextAdded);
      addedIndex += 1;
      nextAdded = added[addedIndex];
    }
    merged.push(asset);
  }
  return merged.concat(added.slice(addedIndex));
}

function isUnchanged(known: MediaRef | undefined, listed: MediaRef): boolean {
  return (
    known !== undefined &&
    known.modificationTime === listed.modificationTime &&
    known.creationTime === listed.creationTime &&
    known.filename === listed.filename &&
    known.uri === listed.uri &&
    known.albumId === listed.albumId &&
    known.width === listed.width &&
    known.height === listed.height &&
    known.duration === listed.duration
  );
}

/** The assets in memory, by id and by date. An unchanged asset keeps its object identity. */
export interface AssetIndex {
  /** Newest first. The array keeps its identity until an asset is added, changed or removed. */
  getAssets: () => readonly MediaRef[];
  getAsset: (assetId: string) => MediaRef | undefined;
  upsertAssets: (assets: readonly MediaRef[]) => void;
  removeAssets: (assetIds: readonly string[]) => void;
}

export function createAssetIndex(): AssetIndex {
  const assetsById = new Map<string, MediaRef>();
  let sortedAssets: readonly MediaRef[] = [];

  function dropStaleEntries(): void {
    if (sortedAssets.length === assetsById.size) return;
    sortedAssets = sortedAssets.filter((asset) => assetsById.get(asset.id) === asset);
  }

  return {
    getAssets: () => sortedAssets,
    getAsset: (assetId) => assetsById.get(assetId),
    upsertAssets(assets) {
      const changedAssets = assets.filter((asset) => !isUnchanged(assetsById.get(asset.id), asset));
      if (changedAssets.length === 0) return;
      for (const asset of changedAssets) assetsById.set(asset.id, asset);
      sortedAssets = mergeSorted(sortedAssets, changedAssets.sort(compareNewestFirst));
      dropStaleEntries();
    },
    removeAssets(assetIds) {
      for (const assetId of assetIds) assetsById.delete(assetId);
      dropStaleEntries();
    },
  };
}
