import type * as ExpoFileSystem from "expo-file-system";
import type * as LegacyFileSystem from "expo-file-system/legacy";

import type { FileReader, FileSystem } from "../files";
import { joinUri } from "../uri";
import type { PlatformInfo, PlatformModule } from "./platform";

/** Cache subdirectories of expo-image-manipulator and expo-video-thumbnails. */
const LIBRARY_OUTPUT_DIRECTORY_NAMES = ["ImageManipulator", "VideoThumbnails"];

interface FileSystemModules {
  fileSystem: typeof ExpoFileSystem;
  legacyFileSystem: typeof LegacyFileSystem;
  platform: PlatformInfo;
  platformModule: PlatformModule;
}

export function createFileSystem(modules: FileSystemModules): FileSystem {
  const { fileSystem, legacyFileSystem, platform, platformModule } = modules;
  const { Directory, File, FileMode, Paths } = fileSystem;
  const cacheDirectoryUri = Paths.cache.uri;

  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri,
    nativeTemporaryDirectoryUris: [
      ...LIBRARY_OUTPUT_DIRECTORY_NAMES.map((name) => joinUri(cacheDirectoryUri, name)),
      ...(platform.os === "ios" ? [platformModule.getTemporaryDirectoryUri()] : []),
    ],
    // The default mode is read-write, which the media library's files do not permit.
    openReader: async (fileUri) => createReader(new File(fileUri).open(FileMode.ReadOnly)),
    openWriter: async (fileUri) => {
      const file = new File(fileUri);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async (bytes) => {
          if (bytes.length > 0) handle.writeBytes(bytes);
        },
        close: async () => handle.close(),
      };
    },
    getFileSize: async (fileUri) => {
      try {
        const file = new File(fileUri);
        return file.exists ? file.size : null;
      } catch {
        return null;
      }
    },
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(new File(destinationUri)),
    copyFile: async (sourceUri, destinationUri) => {
      const destination = new File(destinationUri);
      if (destination.exists) throw new Error("destinationUri already exists");
      try {
        await new File(sourceUri).copy(destination);
      } catch (error) {
        if (destination.exists) destination.delete();
        throw error;
      }
    },
    deleteEntry: async (uri) => {
      // `exists` is false when the entry is of the other type.
      [new Directory(uri), new File(uri)].find((entry) => entry.exists)?.delete();
    },
    createDirectory: async (directoryUri) =>
      new Directory(directoryUri).create({ intermediates: true, idempotent: true }),
    // `Directory.list` blocks the thread while it parses each entry's URI in JavaScript.
    listDirectory: async (directoryUri) =>
      new Directory(directoryUri).exists ? legacyFileSystem.readDirectoryAsync(directoryUri) : [],
    getFreeBytes: async () => Paths.availableDiskSpace,
    syncFile: (fileUri) => platformModule.syncFile(fileUri),
    excludeFromBackup: async (directoryUri) => {
      if (platform.os === "ios") await platformModule.excludeFromBackup(directoryUri);
    },
  };
}

function createReader(handle: ExpoFileSystem.FileHandle): FileReader {
  const sizeBytes = handle.size;
  if (sizeBytes === null) {
    handle.close();
    throw new Error("The file handle reports no size");
  }
  return {
    sizeBytes,
    read: async (offset, byteCount) => {
      const availableByteCount = Math.min(byteCount, sizeBytes - offset);
      if (availableByteCount <= 0) return new Uint8Array(0);
      handle.offset = offset;
      return handle.readBytes(availableByteCount);
    },
    close: async () => handle.close(),
  };
}
