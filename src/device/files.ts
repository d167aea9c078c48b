export interface FileReader {
  sizeBytes: number;
  /** Resolves to `byteCount` bytes from `offset`, or to fewer at the end of the file. */
  read: (offset: number, byteCount: number) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

export interface FileWriter {
  /** Appends `bytes`. A full disk rejects with no distinct error code. */
  write: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/**
 * Files, addressed by URIs built with `joinUri`. URIs are never persisted, because the iOS app
 * container moves between launches.
 */
export interface FileSystem {
  /** Private and durable. */
  documentDirectoryUri: string;
  /** Private. The OS may empty it. */
  cacheDirectoryUri: string;
  /** Directories in which native libraries leave plaintext temporary files. */
  nativeTemporaryDirectoryUris: readonly string[];
  openReader: (fileUri: string) => Promise<FileReader>;
  /** Creates the file. Rejects when `fileUri` exists or its parent directory does not. */
  openWriter: (fileUri: string) => Promise<FileWriter>;
  /** Resolves to null when the file is missing or unreadable. */
  getFileSize: (fileUri: string) => Promise<number | null>;
  /** Rejects when `destinationUri` exists. */
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Rejects when `destinationUri` exists. */
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Deletes a file, or a directory recursively. A missing `uri` is not an error. */
  deleteEntry: (uri: string) => Promise<void>;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory: (directoryUri: string) => Promise<void>;
  /** Resolves to decoded entry names, or to an empty array when the directory is missing. */
  listDirectory: (directoryUri: string) => Promise<string[]>;
  /** Android includes reserved space, so callers add a margin. */
  getFreeBytes: () => Promise<number>;
  /** Flushes the file's content and its directory entry to the disk. */
  syncFile: (fileUri: string) => Promise<void>;
  /** Excludes the directory from iOS device backups. Android backup is off for the whole app. */
  excludeFromBackup: (directoryUri: string) => Promise<void>;
}
