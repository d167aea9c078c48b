import fs from "node:fs";
import path from "node:path";

import { APP_URI, LIBRARY_URI, PHOTOS_URI } from "./uris";

const DEFAULT_FREE_BYTES = 128e9;

export interface FileLocation {
  filePath: string;
  /** Count of zero bytes that logically follow the file's content. See `createPaddedUri`. */
  paddingBytes: number;
}

/** Returns the URI of a virtual file, so that assets sharing one file differ in size and hash. */
export function createPaddedUri(fileUri: string, paddingBytes: number): string {
  return `${fileUri}#${paddingBytes}`;
}

export function isInsideDirectory(directory: string, entryPath: string): boolean {
  const relativePath = path.relative(directory, entryPath);
  return relativePath.split(path.sep)[0] !== ".." && !path.isAbsolute(relativePath);
}

/** Returns the absolute paths of all files under `directory`, sorted. */
export function listFilesRecursively(directory: string): string[] {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true, encoding: "utf8" })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((entryPath) => fs.statSync(entryPath, { throwIfNoEntry: false })?.isFile())
    .sort();
}

/** Returns `filename`, or "name (n).ext" with the first n that is unused in `directory`. */
export function findUnusedFilename(directory: string, filename: string): string {
  const { name, ext } = path.parse(filename);
  let candidate = filename;
  for (let suffix = 1; fs.existsSync(path.join(directory, candidate)); suffix++) {
    candidate = `${name} (${suffix})${ext}`;
  }
  return candidate;
}

/** Maps URIs to paths, confines them to their root directories, and accounts for free space. */
export class Disk {
  readonly appDirectory: string;
  readonly keychainDirectory: string;
  readonly libraryDirectory: string;
  readonly outboxDirectory: string;
  freeBytes = DEFAULT_FREE_BYTES;
  private readonly directoriesByRootUri = new Map<string, string>();

  constructor(stateDirectory: string, photosDirectory: string | undefined) {
    this.appDirectory = path.resolve(stateDirectory, "app");
    this.keychainDirectory = path.resolve(stateDirectory, "keychain");
    this.libraryDirectory = path.resolve(stateDirectory, "library");
    this.outboxDirectory = path.resolve(stateDirectory, "outbox");
    for (const directory of [this.keychainDirectory, this.libraryDirectory, this.outboxDirectory]) {
      fs.mkdirSync(directory, { recursive: true });
    }
    this.directoriesByRootUri.set(APP_URI, this.appDirectory);
    this.directoriesByRootUri.set(LIBRARY_URI, this.libraryDirectory);
    if (photosDirectory) this.directoriesByRootUri.set(PHOTOS_URI, path.resolve(photosDirectory));
  }

  resolveUri(uri: string): FileLocation {
    const [fileUri = "", padding = "0"] = uri.split("#");
    for (const [rootUri, directory] of this.directoriesByRootUri) {
      if (!fileUri.startsWith(`${rootUri}/`)) continue;
      const filePath = path.join(directory, decodeURIComponent(fileUri.slice(rootUri.length)));
      if (isInsideDirectory(directory, filePath))
        return { filePath, paddingBytes: Number(padding) };
    }
    throw new Error(`URI is not a file that the app may read: ${uri}`);
  }

  resolveWritableUri(uri: string): string {
    if (!uri.startsWith(`${APP_URI}/`) || /[#? ]/.test(uri)) {
      throw new Error(`URI is unescaped or outside the app's directories: ${uri}`);
    }
    return this.resolveUri(uri).filePath;
  }

  readFile(uri: string): Buffer {
    const { filePath, paddingBytes } = this.resolveUri(uri);
    return Buffer.concat([fs.readFileSync(filePath), Buffer.alloc(paddingBytes)]);
  }

  getFileSize(uri: string): number | null {
    try {
      const { filePath, paddingBytes } = this.resolveUri(uri);
      const stats = fs.statSync(filePath);
      return stats.isFile() ? stats.size + paddingBytes : null;
    } catch {
      return null;
    }
  }

  /** Sets the free space, or restores the default when `freeBytes` is null. */
  setFreeBytes(freeBytes: number | null): void {
    this.freeBytes = freeBytes ?? DEFAULT_FREE_BYTES;
  }

  /** Calls `write` with the count of bytes that fit, then throws if that is below `byteCount`. */
  allocateBytes(byteCount: number, write?: (allocatedBytes: number) => void): void {
    const allocatedBytes = Math.min(byteCount, this.freeBytes);
    write?.(allocatedBytes);
    if (write || allocatedBytes === byteCount) this.freeBytes -= allocatedBytes;
    if (allocatedBytes < byteCount) throw new Error(`Unable to write ${byteCount} bytes`);
  }

  /** Throws when `destinationPath` exists. A full disk leaves a partial copy. */
  copyFile(source: FileLocation, destinationPath: string): void {
    this.allocateBytes(fs.statSync(source.filePath).size + source.paddingBytes, (byteCount) => {
      fs.copyFileSync(source.filePath, destinationPath, fs.constants.COPYFILE_EXCL);
      fs.chmodSync(destinationPath, 0o644);
      fs.truncateSync(destinationPath, byteCount);
    });
  }

  deleteEntry(entryPath: string): void {
    const stats = fs.statSync(entryPath, { throwIfNoEntry: false });
    if (!stats) return;
    for (const filePath of stats.isFile() ? [entryPath] : listFilesRecursively(entryPath)) {
      this.freeBytes += fs.statSync(filePath).size;
    }
    fs.rmSync(entryPath, { recursive: true });
  }
}
