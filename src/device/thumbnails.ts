import type { ImageHandle } from "./imaging";
import type { MediaRef } from "./media";

/** Small images of library assets. They may be cached on disk, so vault items never use them. */
export interface Thumbnails {
  /**
   * Returns a URI for a grid tile: directly when the image view can scale the asset itself, and as
   * a promise when a video poster has to be generated.
   */
  getThumbnailUri: (asset: MediaRef) => string | Promise<string>;
  /**
   * Decodes a photo with both sides at about `maxSize` pixels or fewer. The caller checks
   * `MediaLibrary.isInCloud` first.
   */
  loadThumbnail: (asset: MediaRef, maxSize: number) => Promise<ImageHandle>;
  /** Deletes every cached thumbnail and video poster. Rejects when some may remain on disk. */
  clearCaches: () => Promise<void>;
}
