import type { MediaRef } from "../../device/media";
import { visitInSlices } from "../async/sliced-loop";
import type { CoreServices } from "../core-services";
import type { AssetGroup } from "./asset-groups";
import type { FileResults } from "./scan/file-results";

export type GroupCategory = "duplicates" | "similar";

export type CleanerCategory = GroupCategory | "largeFiles" | "screenshots";

/** `total` counts an asset once, however many categories list it. */
export type ReclaimableBytes = Record<CleanerCategory | "total", number>;

/** A group counts every member but the first, which is the suggestion to keep. */
export async function sumReclaimableBytes(
  { device: { system }, assetCaches }: CoreServices,
  { duplicateGroups, largeFiles, screenshots }: FileResults,
  similarGroups: readonly AssetGroup[],
): Promise<ReclaimableBytes> {
  const sums = { duplicates: 0, similar: 0, largeFiles: 0, screenshots: 0, total: 0 };
  const countedIds = new Set<string>();

  function addAsset(category: CleanerCategory, asset: MediaRef): void {
    const sizeBytes = assetCaches.sizes.getValue(asset) ?? 0;
    sums[category] += sizeBytes;
    if (!countedIds.has(asset.id)) sums.total += sizeBytes;
    countedIds.add(asset.id);
  }

  function addGroup(category: CleanerCategory, group: AssetGroup): void {
    for (const asset of group.assets.slice(1)) addAsset(category, asset);
  }

  await visitInSlices(system, duplicateGroups, (group) => addGroup("duplicates", group));
  await visitInSlices(system, similarGroups, (group) => addGroup("similar", group));
  await visitInSlices(system, largeFiles, (asset) => addAsset("largeFiles", asset));
  await visitInSlices(system, screenshots, (asset) => addAsset("screenshots", asset));
  return sums;
}
