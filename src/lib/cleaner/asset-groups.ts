import type { MediaRef } from "../../device/media";
import type { System } from "../../device/system";
import { visitInSlices } from "../async/sliced-loop";

/** Two or more duplicates or similar photos. */
export interface AssetGroup {
  /** Stays the same when members are added or removed. */
  key: string;
  /** The suggestion to keep comes first. */
  assets: readonly MediaRef[];
}

/** Copies share their capture date. The file's date, then Android's numeric id, tell them apart. */
export function compareOldestFirst(first: MediaRef, second: MediaRef): number {
  return (
    first.creationTime - second.creationTime ||
    first.modificationTime - second.modificationTime ||
    first.id.length - second.id.length ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Resolves to the assets of each key that two or more share. An undefined key is ignored. */
export async function groupByKey<Key>(
  system: System,
  assets: readonly MediaRef[],
  getKey: (asset: MediaRef) => Key | undefined,
): Promise<Map<Key, MediaRef[]>> {
  const firstAssets = new Map<Key, MediaRef>();
  const groups = new Map<Key, MediaRef[]>();
  await visitInSlices(system, assets, (asset) => {
    const key = getKey(asset);
    if (key === undefined) return;
    const firstAsset = firstAssets.get(key);
    const group = firstAsset && groups.get(key);
    if (group) group.push(asset);
    else if (firstAsset) groups.set(key, [firstAsset, asset]);
    else firstAssets.set(key, asset);
  });
  return groups;
}
