import type { Unsubscribe } from "./system";

export type MediaType = "photo" | "video";

/** Reported by iOS only. */
export type MediaSubtype = "screenshot" | "livePhoto" | "highFrameRate";

/** An asset of the device's media library. */
export interface MediaRef {
  id: string;
  filename: string;
  /** For the image and video views and `Imaging.loadImage`. `FileSystem` may not accept it. */
  uri: string;
  mediaType: MediaType;
  /** Pixels after rotation, or 0 when unknown. */
  width: number;
  height: number;
  /** Integer epoch milliseconds. Equals `modificationTime` when the asset has no capture date. */
  creationTime: number;
  modificationTime: number;
  /** Seconds; 0 for photos. */
  duration: number;
  /** Always null on iOS, where `DeviceAlbum.assetIds` gives the membership. */
  albumId: string | null;
  subtypes: readonly MediaSubtype[];
}

export interface DeviceAlbum {
  id: string;
  name: string;
  /** Always null on Android, where `MediaRef.albumId` gives the membership. */
  assetIds: readonly string[] | null;
}

export interface MediaAccess {
  level: "undetermined" | "denied" | "limited" | "full";
  /** False when `requestAccess` would show no prompt, so only system Settings can raise `level`. */
  canAskAgain: boolean;
}

export function isAccessGranted(access: MediaAccess | null): boolean {
  return access?.level === "full" || access?.level === "limited";
}

export interface AssetPageRequest {
  /** Both are descending. Only "insertion" is a total order, so only it is safe for paging. */
  order: "creationTime" | "insertion";
  pageSize: number;
  cursor?: string;
}

export interface AssetPage {
  assets: MediaRef[];
  /** Null on the last page. */
  nextCursor: string | null;
  totalCount: number;
}

export interface AssetFile {
  /** Readable by `FileSystem`. Valid for the current operation only. */
  uri: string;
  sizeBytes: number;
}

export interface MediaLibrary {
  /** False below Android 11, where `deleteAssets` deletes with no system prompt. */
  hasDeletePrompt: boolean;
  getAccess: () => Promise<MediaAccess>;
  requestAccess: () => Promise<MediaAccess>;
  /** For limited access only. Resolves when the picker opens on iOS, and closes on Android. */
  presentLimitedPicker: () => Promise<void>;
  /** False when Android zeroes the GPS bytes of every file that the app reads. */
  hasLocationAccess: () => Promise<boolean>;
  /** A library change between pages can skip or repeat assets, or make the call reject. */
  listAssets: (request: AssetPageRequest) => Promise<AssetPage>;
  /** Resolves to an empty array under limited access on iOS. */
  listAlbums: () => Promise<DeviceAlbum[]>;
  /**
   * Resolves to those of `assetIds` that a fresh query finds. The others are either deleted or
   * not granted. Rejects when the query fails.
   */
  findExistingIds: (assetIds: readonly string[]) => Promise<string[]>;
  /** True when reading the asset would start an iCloud download. */
  isInCloud: (asset: MediaRef) => Promise<boolean>;
  /**
   * Locates the asset's file without copying it, for sizes, hashes and metadata. For an iOS video
   * it is the unedited original. Resolves to null when the asset is in iCloud only or unreadable.
   */
  getAssetFile: (asset: MediaRef) => Promise<AssetFile | null>;
  /**
   * Resolves to the URI of a readable file with the asset's current rendition, for hiding and
   * sharing. It is a copy in `workDirectoryUri` on iOS and the library's own file on Android, so
   * callers delete the directory and never the file. Rejects with code "ASSET_IN_CLOUD".
   */
  exportAsset: (asset: MediaRef, workDirectoryUri: string) => Promise<string>;
  /** Writes the clip of a "livePhoto" asset into `workDirectoryUri` and resolves to its URI. */
  exportLivePhotoVideo: (asset: MediaRef, workDirectoryUri: string) => Promise<string>;
  /**
   * Copies the file, which needs an extension, into the library. iOS assigns its own filename, and
   * both platforms date a file with no embedded date at the current time.
   */
  createAsset: (fileUri: string) => Promise<MediaRef>;
  /**
   * Shows one system prompt and deletes permanently. Rejects on refusal and on more than 2,000 ids,
   * and may reject on a stale id. Neither outcome says what was deleted; `findExistingIds` does.
   */
  deleteAssets: (assetIds: readonly string[]) => Promise<void>;
  /**
   * Call it only once access is granted: on iOS an earlier call shows the access prompt. Android
   * does not report edits or renames.
   */
  addChangeListener: (listener: () => void) => Unsubscribe;
}
