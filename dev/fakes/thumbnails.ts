import fs from "node:fs";

import type { Thumbnails } from "../../src/device/thumbnails";
import { joinUri } from "../../src/device/uri";
import { CACHE_DIRECTORY_URI } from "./files";
import { createImageHandle, openImageUri } from "./imaging";
import type { AssetRecord } from "./library/asset-record";
import { renderBitmap } from "./pictures/bitmap";
import { openImage } from "./pictures/open-image";
import { writeFileAtomically } from "./world/json-file";
import { toThumbnailUri } from "./world/uris";
import type { World } from "./world/world";

const THUMBNAIL_CACHE_URI = `${CACHE_DIRECTORY_URI}image_cache/`;
const THUMBNAIL_SHORT_SIDE = 400;

/** Resolves to a WebP thumbnail. Like the phone's image view, it caches under the app's cache. */
export async function renderThumbnail(world: World, record: AssetRecord): Promise<Buffer> {
  const { catalog, disk } = world;
  const cachePath = disk.resolveWritableUri(joinUri(THUMBNAIL_CACHE_URI, record.contentId));
  if (fs.existsSync(cachePath)) return fs.readFileSync(cachePath);

  const image = await openImage(fs.readFileSync(disk.resolveUri(record.fileUri).filePath));
  const thumbnail = await image
    .resize(THUMBNAIL_SHORT_SIDE, THUMBNAIL_SHORT_SIDE, {
      fit: "outside",
      withoutEnlargement: true,
    })
    .webp({ effort: 0, quality: 85 })
    .toBuffer();
  if (catalog.findRecord(record.id) && disk.freeBytes >= thumbnail.length) {
    disk.allocateBytes(thumbnail.length, () => writeFileAtomically(cachePath, thumbnail));
  }
  return thumbnail;
}

export function createFakeThumbnails(world: World): Thumbnails {
  const { disk } = world;
  return {
    getThumbnailUri: ({ mediaType, uri }) =>
      mediaType === "video" ? Promise.resolve(toThumbnailUri(uri)) : toThumbnailUri(uri),
    loadThumbnail: async (asset, maxSize) => {
      const image = await openImageUri(world, asset.uri);
      image.resize(maxSize, maxSize, { fit: "inside", withoutEnlargement: true });
      return createImageHandle(disk, await renderBitmap(image));
    },
    clearCaches: async () => disk.deleteEntry(disk.resolveWritableUri(THUMBNAIL_CACHE_URI)),
  };
}
