import type { MediaRef, MediaType } from "../../../device/media";
import type { OperatingSystem } from "../../../device/system";
import { reuseIfEqual } from "../../arrays";
import { visitInSlices } from "../../async/sliced-loop";
import type { CoreServices } from "../../core-services";
import { createScreenshotMatcher } from "../../library/device-albums";
import { compareOldestFirst, groupByKey } from "../asset-groups";
import type { AssetGroup } from "../asset-groups";

const MIN_LARGE_BYTES: Record<MediaType, number> = { photo: 10_000_000, video: 50_000_000 };

export interface FileResults {
  /** Largest file first, which is the order in which the scan finds them. */
  duplicateGroups: readonly AssetGroup[];
  /** Largest first. */
  largeFiles: readonly MediaRef[];
  /** Newest first. */
  screenshots: readonly MediaRef[];
}

/**
 * Whether the hashed file is all of the asset. iOS exposes only the still of a Live Photo and the
 * unedited original of a video, so equal hashes do not prove equal motion or edits.
 */
export function isFullyCompared(asset: MediaRef, os: OperatingSystem): boolean {
  return os !== "ios" || (asset.mediaType === "photo" && !asset.subtypes.includes("livePhoto"));
}

async function collectDuplicateGroups(
  { device: { system }, assetCaches }: CoreServices,
  assets: readonly MediaRef[],
): Promise<AssetGroup[]> {
  const groups: (AssetGroup & { sizeBytes: number })[] = [];
  const copiesByHash = await groupByKey(system, assets, assetCaches.contentHashes.getValue);
  await visitInSlices(system, copiesByHash, ([key, copies]) => {
    const sizeBytes = assetCaches.sumSizes(copies.slice(0, 1));
    groups.push({ key, assets: copies.sort(compareOldestFirst), sizeBytes });
  });
  await system.yieldToEventLoop();
  return groups.sort((first, second) => second.sizeBytes - first.sizeBytes);
}

export async function collectFileResults(
  core: CoreServices,
  assets: readonly MediaRef[],
  previous: FileResults | null,
): Promise<FileResults> {
  const { device, library, assetCaches } = core;
  await assetCaches.sizes.load();
  await assetCaches.loadHashes();
  const duplicateGroups = await collectDuplicateGroups(core, assets);

  const isScreenshot = createScreenshotMatcher(library.store.getState().deviceAlbums);
  const screenshots: MediaRef[] = [];
  const largeEntries: { asset: MediaRef; sizeBytes: number }[] = [];
  await visitInSlices(device.system, assets, (asset) => {
    const sizeBytes = assetCaches.sizes.getValue(asset) ?? 0;
    if (sizeBytes >= MIN_LARGE_BYTES[asset.mediaType]) largeEntries.push({ asset, sizeBytes });
    if (isScreenshot(asset)) screenshots.push(asset);
  });
  await device.system.yieldToEventLoop();
  const largeFiles = largeEntries
    .sort((first, second) => second.sizeBytes - first.sizeBytes)
    .map((entry) => entry.asset);

  return {
    duplicateGroups,
    largeFiles: reuseIfEqual(largeFiles, previous?.largeFiles),
    screenshots: reuseIfEqual(screenshots, previous?.screenshots),
  };
}
