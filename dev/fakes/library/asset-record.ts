import type { MediaRef, MediaSubtype } from "../../../src/device/media";
import type { OperatingSystem } from "../../../src/device/system";
import { createAssetUri } from "../world/uris";
import type { MediaMetadata } from "./metadata";

/** A row of the operating system's media database. */
export interface AssetRecord extends MediaMetadata {
  id: string;
  filename: string;
  fileUri: string;
  /** Identifies the picture. Assets that share a file share it, and an edit replaces it. */
  contentId: string;
  modificationTime: number;
  /** The album's directory, relative to the library root. Empty for an asset in no album. */
  albumPath: string;
  subtypes: readonly MediaSubtype[];
  isInCloud?: boolean;
  livePhotoVideoUri?: string;
}

/** The fields of an `AssetRecord` that derive from its file. */
export type AssetContent = MediaMetadata & Pick<AssetRecord, "fileUri" | "contentId">;

/** Android ids are row numbers. iOS ids contain slashes, so they are not valid filenames. */
export function formatAssetId(os: OperatingSystem, rowNumber: number): string {
  if (os === "android") return String(rowNumber);
  const prefix = rowNumber.toString(16).toUpperCase().padStart(8, "0");
  return `${prefix}-7C1E-4B0A-9D52-3F6A8E41C0B7/L0/001`;
}

export function formatAlbumId(albumPath: string): string {
  return `album:${albumPath}`;
}

export function toMediaRef(os: OperatingSystem, record: AssetRecord): MediaRef {
  return {
    id: record.id,
    filename: record.filename,
    uri: createAssetUri(record.id, record.contentId),
    mediaType: record.mediaType,
    width: record.width,
    height: record.height,
    creationTime: record.captureTime ?? record.modificationTime,
    modificationTime: record.modificationTime,
    duration: record.duration,
    albumId: os === "android" ? formatAlbumId(record.albumPath) : null,
    subtypes: os === "ios" ? record.subtypes : [],
  };
}
