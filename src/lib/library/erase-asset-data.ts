import type { CoreServices } from "../core-services";

/** Erases the pixels, names and hashes that the app stores of hidden or deleted assets. */
export async function eraseAssetData(
  { device, assetCaches, assetOverrides, sharedCopies }: CoreServices,
  assetIds: readonly string[],
): Promise<void> {
  if (assetIds.length === 0) return;
  assetCaches.eraseRows(assetIds);
  assetOverrides.eraseRows(assetIds);
  await Promise.all([
    device.thumbnails.clearCaches(),
    sharedCopies.sweepShares(assetIds),
    assetCaches.flush(),
    assetOverrides.flush(),
    assetOverrides.eraseQuarantinedRows(assetIds),
  ]);
}
