import type { Thumbnails } from "../../src/device/thumbnails";
import { toThumbnailUri } from "../fakes/world/uris";
import { drawFirstFrame } from "./video-frames";

const POSTER_MAX_SIZE = 640;

/** Adds video posters, which only the browser can draw, to the host's thumbnails. */
export function createBrowserThumbnails(remoteThumbnails: Thumbnails): Thumbnails {
  const postersByVideoUri = new Map<string, Promise<string>>();

  function getPosterUri(videoUri: string): Promise<string> {
    const poster =
      postersByVideoUri.get(videoUri) ??
      drawFirstFrame(videoUri, POSTER_MAX_SIZE).then((frame) => URL.createObjectURL(frame));
    postersByVideoUri.set(videoUri, poster);
    return poster;
  }

  return {
    getThumbnailUri: ({ mediaType, uri }) =>
      mediaType === "video" ? getPosterUri(uri) : toThumbnailUri(uri),
    loadThumbnail: remoteThumbnails.loadThumbnail,
    clearCaches: () => {
      // The object URLs are not revoked, because mounted tiles may still load them.
      postersByVideoUri.clear();
      return remoteThumbnails.clearCaches();
    },
  };
}
