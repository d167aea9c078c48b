import type * as RootApi from "expo-media-library";
import type * as LegacyApi from "expo-media-library/legacy";

import type { MediaRef, MediaSubtype } from "../media";
import type { OperatingSystem } from "../system";
import { encodePathSegment } from "../uri";

export const PHOTO_KIT_SCHEME = "ph://";
const FILE_SCHEME = "file://";
const KNOWN_SUBTYPES: readonly MediaSubtype[] = ["screenshot", "livePhoto", "highFrameRate"];
/** Shared by most assets, which saves one array each. */
const NO_SUBTYPES: readonly MediaSubtype[] = [];

/** Converts a listed asset. Despite their declared types, its times and filename can be null. */
export function convertLegacyAsset(asset: LegacyApi.Asset): MediaRef {
  const modificationTime = Math.round(asset.modificationTime || asset.creationTime || 0);
  return {
    id: asset.id,
    filename: asset.filename || getLastSegment(asset.uri),
    uri: asset.uri.startsWith(FILE_SCHEME) ? encodeFileUri(asset.uri) : asset.uri,
    mediaType: asset.mediaType === "video" ? "video" : "photo",
    width: Math.max(asset.width, 0),
    height: Math.max(asset.height, 0),
    creationTime: Math.round(asset.creationTime || modificationTime),
    modificationTime,
    duration: asset.mediaType === "video" ? asset.duration : 0,
    albumId: asset.albumId ?? null,
    subtypes: filterSubtypes(asset.mediaSubtypes),
  };
}

/**
 * Reads a root API asset in the ids and units of the legacy listing. Avoids `getInfo`, which can
 * start an iCloud download.
 */
export async function readRootAsset(asset: RootApi.Asset, os: OperatingSystem): Promise<MediaRef> {
  const isIos = os === "ios";
  const mediaType: string = await asset.getMediaType();
  const shape = await asset.getShape();
  const creationTime = await asset.getCreationTime();
  const modificationTime = (await asset.getModificationTime()) ?? creationTime ?? 0;
  return {
    id: isIos ? asset.id.slice(PHOTO_KIT_SCHEME.length) : getLastSegment(asset.id),
    filename: await asset.getFilename(),
    uri: isIos ? asset.id : encodeFileUri(decodeURIComponent(await asset.getUri())),
    mediaType: mediaType === "video" ? "video" : "photo",
    width: shape?.width ?? 0,
    height: shape?.height ?? 0,
    creationTime: creationTime ?? modificationTime,
    modificationTime,
    duration: ((await asset.getDuration()) ?? 0) / 1000,
    albumId: isIos ? null : ((await asset.getAlbums())[0]?.id ?? null),
    subtypes: isIos ? filterSubtypes(await asset.getMediaSubtypes()) : NO_SUBTYPES,
  };
}

/** Android's legacy URI is "file://" followed by the unescaped path. */
function encodeFileUri(unescapedUri: string): string {
  const path = unescapedUri.slice(FILE_SCHEME.length);
  return FILE_SCHEME + path.replace(/[^\w./-]+/g, encodePathSegment);
}

function getLastSegment(uri: string): string {
  return uri.slice(uri.lastIndexOf("/") + 1);
}

function filterSubtypes(subtypes: readonly string[] | undefined): readonly MediaSubtype[] {
  if (!subtypes?.length) return NO_SUBTYPES;
  return KNOWN_SUBTYPES.filter((subtype) => subtypes.includes(subtype));
}
