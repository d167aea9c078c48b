import type * as LegacyFileSystem from "expo-file-system/legacy";
import type * as RootApi from "expo-media-library";

import { CodedError } from "../errors";
import type { FileSystem } from "../files";
import type { AssetFile, MediaLibrary, MediaRef } from "../media";
import { joinUri } from "../uri";

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
/** Matches ".HEIC" and ".3gp", but not the digits that end "Scan 12.05.2024". */
const EXTENSION_PATTERN = /\.\d?[a-z][a-z\d]{1,6}$/i;

type AssetFileAccess = Pick<
  MediaLibrary,
  "isInCloud" | "getAssetFile" | "exportAsset" | "exportLivePhotoVideo"
>;

export interface AssetFileModules {
  files: FileSystem;
  legacyFileSystem: typeof LegacyFileSystem;
  rootApi: typeof RootApi;
}

/** On Android `MediaRef.uri` is the library's own readable file. */
export function createAndroidFileAccess(files: FileSystem): AssetFileAccess {
  return {
    isInCloud: async () => false,
    getAssetFile: (asset) => statFile(files, asset.uri),
    exportAsset: async (asset) => {
      if (!(await statFile(files, asset.uri))) throw new Error(`Asset ${asset.id} is unreadable`);
      return asset.uri;
    },
    exportLivePhotoVideo: async (asset) => {
      throw new Error(`Asset ${asset.id} is not a Live Photo`);
    },
  };
}

/** Every PhotoKit read in Expo permits an iCloud download, so `isInCloud` precedes each one. */
export function createIosFileAccess(modules: AssetFileModules): AssetFileAccess {
  const { files, legacyFileSystem, rootApi } = modules;

  async function isInCloud(asset: MediaRef): Promise<boolean> {
    return new rootApi.Asset(asset.uri).getIsInCloud();
  }

  /** Resolves to a directory for `asset` alone. */
  async function prepareExport(asset: MediaRef, workDirectoryUri: string): Promise<string> {
    if (await isInCloud(asset)) {
      throw new CodedError("ASSET_IN_CLOUD", `Asset ${asset.id} is stored only in iCloud`);
    }
    const directoryUri = joinUri(workDirectoryUri, asset.id.replaceAll("/", "_"));
    await files.createDirectory(directoryUri);
    return directoryUri;
  }

  return {
    isInCloud,
    getAssetFile: async (asset) => {
      try {
        if (await isInCloud(asset)) return null;
        const uri = await new rootApi.Asset(asset.uri).getUri();
        // A video's URL carries playback metadata in its fragment.
        return await statFile(files, uri.replace(/#.*$/, ""));
      } catch {
        return null;
      }
    },
    exportAsset: async (asset, workDirectoryUri) => {
      const directoryUri = await prepareExport(asset, workDirectoryUri);
      const fileUri = joinUri(directoryUri, getExportFilename(asset));
      // Unlike `getUri`, this yields the edited rendition of a trimmed video.
      await legacyFileSystem.copyAsync({ from: asset.uri, to: fileUri });
      if (/\.jpe?g$/i.test(fileUri) || !(await isJpegFile(files, fileUri))) return fileUri;
      // The edited rendition of a HEIC, PNG or RAW photo can be a JPEG.
      const jpegUri = joinUri(directoryUri, "asset.JPG");
      await files.moveFile(fileUri, jpegUri);
      return jpegUri;
    },
    exportLivePhotoVideo: async (asset, workDirectoryUri) => {
      const directoryUri = await prepareExport(asset, workDirectoryUri);
      const temporaryUri = await new rootApi.Asset(asset.uri).getLivePhotoVideoUri();
      if (!temporaryUri) throw new Error(`Asset ${asset.id} has no paired video`);
      const videoUri = joinUri(directoryUri, "clip.MOV");
      try {
        await files.moveFile(temporaryUri, videoUri);
      } finally {
        await files.deleteEntry(temporaryUri);
      }
      return videoUri;
    },
  };
}

async function statFile(files: FileSystem, uri: string): Promise<AssetFile | null> {
  const sizeBytes = await files.getFileSize(uri);
  return sizeBytes === null ? null : { uri, sizeBytes };
}

async function isJpegFile(files: FileSystem, fileUri: string): Promise<boolean> {
  const reader = await files.openReader(fileUri);
  try {
    const header = await reader.read(0, JPEG_SIGNATURE.length);
    return JPEG_SIGNATURE.every((byte, index) => header[index] === byte);
  } finally {
    await reader.close();
  }
}

/**
 * `asset.filename` can be any text from a backup, so only its extension is used. AVFoundation
 * cannot open a video that has none.
 */
function getExportFilename({ filename, mediaType }: MediaRef): string {
  const extension = EXTENSION_PATTERN.exec(filename)?.[0];
  return `asset${extension ?? (mediaType === "video" ? ".MOV" : "")}`;
}
