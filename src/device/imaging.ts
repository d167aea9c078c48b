export type ImageOperation =
  /** Integer pixels. The caller keeps the rectangle inside the image. */
  | { type: "crop"; x: number; y: number; width: number; height: number }
  | { type: "resize"; width: number; height: number }
  /** Clockwise. */
  | { type: "rotate"; degrees: 90 | 180 | 270 }
  | { type: "flip"; axis: "horizontal" | "vertical" };

export interface ImageSaveOptions {
  /** "jpeg" flattens transparency to black on Android. */
  format: "jpeg" | "png";
  /** From 0 to 1. */
  quality: number;
}

/** A decoded, upright bitmap in native memory. The caller releases every handle. */
export interface ImageHandle {
  width: number;
  height: number;
  /** Applies `operations` in order to a copy. */
  applyOperations: (operations: readonly ImageOperation[]) => Promise<ImageHandle>;
  /**
   * Writes the pixels, with no EXIF, to a new file in one of
   * `FileSystem.nativeTemporaryDirectoryUris`, and resolves to its URI. The caller deletes the file.
   */
  saveFile: (options: ImageSaveOptions) => Promise<string>;
  release: () => Promise<void>;
}

export interface Imaging {
  /** Decodes a file or a `MediaRef.uri` at full size. Uses no disk cache. */
  loadImage: (uri: string) => Promise<ImageHandle>;
  /**
   * Writes the first frame of a video file as a full-size JPEG in one of
   * `FileSystem.nativeTemporaryDirectoryUris`, and resolves to its URI. The caller deletes the file.
   */
  extractVideoFrame: (fileUri: string) => Promise<string>;
  /** Resolves to a `data:` URI that the image view can display. Writes nothing to disk. */
  createDataUri: (imageBytes: Uint8Array, mimeType: string) => Promise<string>;
}
