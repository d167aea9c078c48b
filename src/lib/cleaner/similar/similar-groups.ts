import type { MediaRef } from "../../../device/media";
import { visitInSlices } from "../../async/sliced-loop";
import type { CoreServices } from "../../core-services";
import { compareOldestFirst, groupByKey } from "../asset-groups";
import type { AssetGroup } from "../asset-groups";
import type { AssetCaches } from "../cache/asset-caches";
import { findBestPhoto } from "./best-photo";
import { getClusterId, getSharpness } from "./fingerprint-row";

function areIdenticalFiles({ contentHashes }: AssetCaches, photos: readonly MediaRef[]): boolean {
  const firstHash = photos[0] && contentHashes.getValue(photos[0]);
  return (
    firstHash !== undefined && photos.every((photo) => contentHashes.getValue(photo) === firstHash)
  );
}

function sortBestFirst({ fingerprints, sizes }: AssetCaches, photos: MediaRef[]): MediaRef[] {
  const ratedPhotos = photos.sort(compareOldestFirst).map((asset) => ({
    asset,
    pixelCount: asset.width * asset.height,
    sharpness: getSharpness(fingerprints.getValue(asset)),
    sizeBytes: sizes.getValue(asset) ?? 0,
  }));
  const best = findBestPhoto(ratedPhotos)?.asset;
  return best ? [best, ...photos.filter((photo) => photo !== best)] : photos;
}

/**
 * Resolves to the groups newest first, which is the order in which the scan finds them. A group of
 * identical files is left to the duplicate scan.
 */
export async function collectSimilarGroups(
  { device: { system }, assetCaches }: CoreServices,
  assets: readonly MediaRef[],
): Promise<AssetGroup[]> {
  const { sizes, contentHashes, fingerprints } = assetCaches;
  for (const cache of [sizes, contentHashes, fingerprints]) await cache.load();
  const groups: AssetGroup[] = [];
  const clusters = await groupByKey(system, assets, (asset) =>
    getClusterId(fingerprints.getValue(asset)),
  );
  await visitInSlices(system, clusters, ([clusterId, photos]) => {
    if (areIdenticalFiles(assetCaches, photos)) return;
    groups.push({ key: String(clusterId), assets: sortBestFirst(assetCaches, photos) });
  });
  return groups;
}
