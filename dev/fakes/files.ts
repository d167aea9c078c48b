import fs from "node:fs";

import type { FileReader, FileSystem, FileWriter } from "../../src/device/files";
import type { Disk } from "./world/disk";
import { APP_URI } from "./world/uris";
import type { World } from "./world/world";

const DOCUMENT_DIRECTORY_URI = `${APP_URI}/documents/`;
export const CACHE_DIRECTORY_URI = `${APP_URI}/cache/`;
export const MANIPULATOR_DIRECTORY_URI = `${CACHE_DIRECTORY_URI}ImageManipulator/`;
export const VIDEO_FRAME_DIRECTORY_URI = `${CACHE_DIRECTORY_URI}VideoThumbnails/`;
const IOS_TEMPORARY_DIRECTORY_URI = `${APP_URI}/tmp/`;

/** Guards against use after close, when the number may already belong to another file. */
class FileDescriptor {
  private descriptor: number | null;

  constructor(filePath: string, flags: string) {
    this.descriptor = fs.openSync(filePath, flags);
  }

  get value(): number {
    if (this.descriptor === null) throw new Error("File handle is closed");
    return this.descriptor;
  }

  close(): void {
    if (this.descriptor !== null) fs.closeSync(this.descriptor);
    this.descriptor = null;
  }
}

function openReader(disk: Disk, fileUri: string): FileReader {
  const { filePath, paddingBytes } = disk.resolveUri(fileUri);
  const descriptor = new FileDescriptor(filePath, "r");
  const sizeBytes = fs.fstatSync(descriptor.value).size + paddingBytes;
  return {
    sizeBytes,
    read: async (offset, byteCount) => {
      const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, sizeBytes - offset)));
      const readCount = fs.readSync(descriptor.value, bytes, 0, bytes.length, offset);
      return paddingBytes > 0 ? bytes : bytes.subarray(0, readCount);
    },
    close: async () => descriptor.close(),
  };
}

function openWriter(disk: Disk, fileUri: string): FileWriter {
  const descriptor = new FileDescriptor(disk.resolveWritableUri(fileUri), "wx");
  return {
    write: async (bytes) =>
      disk.allocateBytes(bytes.length, (byteCount) =>
        fs.writeFileSync(descriptor.value, bytes.subarray(0, byteCount)),
      ),
    close: async () => descriptor.close(),
  };
}

export function createAppDirectories(disk: Disk): void {
  for (const uri of [DOCUMENT_DIRECTORY_URI, CACHE_DIRECTORY_URI]) {
    fs.mkdirSync(disk.resolveWritableUri(uri), { recursive: true });
  }
}

/** Like the phone adapter, it wraps synchronous calls, so awaiting one does not yield to timers. */
export function createFakeFiles({ os, disk }: World): FileSystem {
  createAppDirectories(disk);
  return {
    documentDirectoryUri: DOCUMENT_DIRECTORY_URI,
    cacheDirectoryUri: CACHE_DIRECTORY_URI,
    nativeTemporaryDirectoryUris: [
      MANIPULATOR_DIRECTORY_URI,
      VIDEO_FRAME_DIRECTORY_URI,
      ...(os === "ios" ? [IOS_TEMPORARY_DIRECTORY_URI] : []),
    ],
    openReader: async (fileUri) => openReader(disk, fileUri),
    openWriter: async (fileUri) => openWriter(disk, fileUri),
    getFileSize: async (fileUri) => disk.getFileSize(fileUri),
    moveFile: async (sourceUri, destinationUri) => {
      const destinationPath = disk.resolveWritableUri(destinationUri);
      if (fs.existsSync(destinationPath)) throw new Error(`Destination exists: ${destinationUri}`);
      fs.renameSync(disk.resolveWritableUri(sourceUri), destinationPath);
    },
    copyFile: async (sourceUri, destinationUri) =>
      disk.copyFile(disk.resolveUri(sourceUri), disk.resolveWritableUri(destinationUri)),
    deleteEntry: async (uri) => disk.deleteEntry(disk.resolveWritableUri(uri)),
    createDirectory: async (directoryUri) => {
      fs.mkdirSync(disk.resolveWritableUri(directoryUri), { recursive: true });
    },
    listDirectory: async (directoryUri) => {
      const directory = disk.resolveWritableUri(directoryUri);
      return fs.existsSync(directory) ? fs.readdirSync(directory) : [];
    },
    getFreeBytes: async () => disk.freeBytes,
    syncFile: async (fileUri) => fs.accessSync(disk.resolveWritableUri(fileUri)),
    excludeFromBackup: async (directoryUri) => fs.accessSync(disk.resolveWritableUri(directoryUri)),
  };
}
