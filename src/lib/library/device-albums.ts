import type { DeviceAlbum, MediaRef } from "../../device/media";

const SCREENSHOT_PATTERN = /screenshot/i;

/** A device album whose membership can be tested in constant time. */
export interface IndexedAlbum {
  id: string;
  name: string;
  /** Null on Android, where `MediaRef.albumId` gives the membership. */
  assetIds: ReadonlySet<string> | null;
}

export function isInDeviceAlbum(asset: MediaRef, album: IndexedAlbum): boolean {
  return album.assetIds ? album.assetIds.has(asset.id) : asset.albumId === album.id;
}

function isSameAlbum(known: IndexedAlbum | undefined, listed: DeviceAlbum): boolean {
  if (known?.id !== listed.id || known.name !== listed.name) return false;
  if (listed.assetIds === null) return true;
  return (
    known.assetIds?.size === listed.assetIds.length &&
    listed.assetIds.every((assetId) => known.assetIds?.has(assetId))
  );
}

/** Returns `knownAlbums` itself when `listedAlbums` has the same content. */
export function indexDeviceAlbums(
  listedAlbums: readonly DeviceAlbum[],
  knownAlbums: readonly IndexedAlbum[],
): readonly IndexedAlbum[] {
  const isUnchanged =
    listedAlbums.length === knownAlbums.length &&
    listedAlbums.every((album, index) => isSameAlbum(knownAlbums[index], album));
  if (isUnchanged) return knownAlbums;
  return listedAlbums.map(({ id, name, assetIds }) => ({
    id,
    name,
    assetIds: assetIds && new Set(assetIds),
  }));
}

/** Matches "screenshot" in the filename or a device album's name, and the iOS subtype. */
export function createScreenshotMatcher(
  deviceAlbums: readonly IndexedAlbum[],
): (asset: MediaRef) => boolean {
  const screenshotAlbums = deviceAlbums.filter((album) => SCREENSHOT_PATTERN.test(album.name));
  return (asset) =>
    SCREENSHOT_PATTERN.test(asset.filename) ||
    asset.subtypes.includes("screenshot") ||
    screenshotAlbums.some((album) => isInDeviceAlbum(asset, album));
}
