import type { MediaRef } from "../../../device/media";
import { filterInSlices, visitInSlices } from "../../async/sliced-loop";
import type { CoreServices } from "../../core-services";
import { assertFreeSpace } from "../../files/free-space";
import { createScreenshotMatcher } from "../../library/device-albums";
import { measureAssetSize } from "../cache/asset-sizes";
import type { ScanContext } from "../scan/scan";
import { computeFingerprint } from "./fingerprint";
import { createFingerprintRow, getClusterId, parseFingerprint } from "./fingerprint-row";
import { createPhotoClusters } from "./photo-clusters";
import type { PhotoClusters } from "./photo-clusters";
import { readLuminance } from "./read-luminance";

/** A work directory postpones the vault's sweeps of temporary files, so each covers one batch. */
const BATCH_SIZE = 50;

/** Includes trashed photos, so that a restored one is grouped with those scanned meanwhile. */
async function restoreClusters({
  device,
  library,
  assetCaches,
}: CoreServices): Promise<PhotoClusters> {
  const clusters = createPhotoClusters();
  await visitInSlices(device.system, library.store.getState().assets, (asset) => {
    const row = assetCaches.fingerprints.getValue(asset);
    const clusterId = getClusterId(row);
    if (!row || clusterId === undefined) return;
    clusters.addPhoto({ asset, fingerprint: parseFingerprint(row) }, clusterId);
  });
  return clusters;
}

/** Resolves to null when the photo is unreadable, empty or only in iCloud. Rejects on a full disk. */
async function readLocalLuminance(
  core: CoreServices,
  photo: MediaRef,
): Promise<Float32Array | null> {
  const { device, library } = core;
  // Only a local file has a size, so loading the thumbnail cannot start an iCloud download.
  if ((await measureAssetSize(core, photo)) === 0) return null;
  try {
    return await readLuminance(device, photo);
  } catch {
    await assertFreeSpace(device.files, 0);
    return null;
  } finally {
    // The thumbnail of a photo hidden meanwhile may be cached after the vault cleared the caches.
    if (!library.getAsset(photo.id)) await device.thumbnails.clearCaches();
  }
}

/**
 * Caches the fingerprint and cluster of each photo, and resolves to the photos. Screenshots are left
 * out: two that differ only in a few words look alike at thumbnail size.
 */
export async function scanPhotos(
  core: CoreServices,
  assets: readonly MediaRef[],
  { skippedAssets, reportProgress }: ScanContext,
): Promise<MediaRef[]> {
  const { system } = core.device;
  const { fingerprints } = core.assetCaches;
  const isScreenshot = createScreenshotMatcher(core.library.store.getState().deviceAlbums);
  const photos = await filterInSlices(
    system,
    assets,
    (asset) => asset.mediaType === "photo" && !isScreenshot(asset),
  );
  const pendingPhotos = await filterInSlices(
    system,
    photos,
    (photo) => !fingerprints.getValue(photo) && !skippedAssets.has(photo),
  );
  let processed = photos.length - pendingPhotos.length;
  let clusters: PhotoClusters | undefined;

  async function cacheFingerprint(asset: MediaRef, luminance: Float32Array): Promise<void> {
    clusters ??= await restoreClusters(core);
    const fingerprint = computeFingerprint(luminance);
    const row = fingerprint
      ? createFingerprintRow(clusters.assignCluster({ asset, fingerprint }), fingerprint)
      : [];
    fingerprints.setValue(asset, row);
  }

  async function scanPhoto(photo: MediaRef): Promise<void> {
    const luminance = await readLocalLuminance(core, photo);
    if (luminance) await cacheFingerprint(photo, luminance);
    else skippedAssets.add(photo);
    processed += 1;
    await reportProgress({ phase: "comparing", processed, total: photos.length });
  }

  for (let index = 0; index < pendingPhotos.length; index += BATCH_SIZE) {
    const batch = pendingPhotos.slice(index, index + BATCH_SIZE);
    await core.temporaryFiles.runInWorkDirectory(() => visitInSlices(system, batch, scanPhoto));
  }
  return photos;
}
