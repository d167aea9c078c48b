/**
 * The fakes' URIs are root-relative HTTP paths, so a page loads them directly from the dev host.
 * The browser bundle imports this module, which therefore imports nothing from Node.
 */
export const APP_URI = "/phone/app";
export const LIBRARY_URI = "/phone/library";
export const OUTBOX_URI = "/phone/outbox";
export const PHOTOS_URI = "/phone/photos";
/** Prefix of `MediaRef.uri`. Like `ph://` and `content://`, `FileSystem` rejects it. */
const ASSETS_URI = "/phone/assets";
export const THUMBNAILS_URI = "/phone/thumbnails";

/** `contentId` changes with the file's content, which makes the URI safe to cache. */
export function createAssetUri(assetId: string, contentId: string): string {
  return `${ASSETS_URI}/${encodeURIComponent(assetId)}/${contentId}`;
}

export function toThumbnailUri(assetUri: string): string {
  return assetUri.replace(ASSETS_URI, THUMBNAILS_URI);
}

/** Returns null unless `uri` is an asset URI or a thumbnail URI. */
export function parseAssetId(uri: string): string | null {
  const prefix = [ASSETS_URI, THUMBNAILS_URI].find((root) => uri.startsWith(`${root}/`));
  const encodedId = prefix && uri.slice(prefix.length + 1).split("/")[0];
  return encodedId ? decodeURIComponent(encodedId) : null;
}
