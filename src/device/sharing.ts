export interface SharedFile {
  /** A file under `FileSystem.cacheDirectoryUri`. The receiving app sees its filename. */
  uri: string;
  mimeType: string;
}

export interface PickedFile {
  /** Accepted by `importPickedFile` only. */
  uri: string;
  name: string;
  sizeBytes: number | null;
}

/** The system share sheet and document pickers. Each changes the app state while it is shown. */
export interface Sharing {
  /**
   * Shows one share sheet. Resolves whether the user shares or cancels. On Android the receiving
   * app may read the files after that.
   */
  shareFiles: (files: readonly SharedFile[]) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Puts the content of `file` at `destinationUri`, and leaves no other copy in the app. */
  importPickedFile: (file: PickedFile, destinationUri: string) => Promise<void>;
  /** Resolves to a URI for `copyToPickedDirectory`, or to null when the user cancels. */
  pickDirectory: () => Promise<string | null>;
  /**
   * Copies the file under its own name and resolves to the copy's size in bytes. Rejects with code
   * "FILE_EXISTS" instead of overwriting. On failure, deletes a partial copy if it can identify it.
   */
  copyToPickedDirectory: (fileUri: string, directoryUri: string) => Promise<number | null>;
}
