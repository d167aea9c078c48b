import fs from "node:fs";

import type { Thumbnails } from "../../src/device/thumbnails";
import { joinUri } from "../../src/device/uri";
import { CACHE_DIRECTORY_URI } from "./files";
import { createImageHandle, openImageUri } from "./imaging";
import type { AssetRecord } from "./library/asset-record";
import { renderBitmap } from "./pictures/bitmap";
import { convertToJpeg, needsConversion, openImage } from "./pictures/open-image";
import { writeFileAtomically } from "./world/json-file";
import { toThumbnailUri } from "./world/uris";
import type { World } from "./world/world";

const IMAGE_CACHE_URI = `${CACHE_DIRECTORY_URI}image_cache/`;
const THUMBNAIL_SHORT_SIDE = 400;

/** Like the phone's image view, it keeps each rendition under the app's cache directory. */
async function renderCached(
  { catalog, disk }: World,
  record: AssetRecord,
  extension: string,
  render: () => Promise<Buffer>,
): Promise<Buffer> {
  const cachePath = disk.resolveWritableUri(joinUri(IMAGE_CACHE_URI, record.contentId + extension));
  if (fs.existsSync(cachePath)) return fs.readFileSync(cachePath);
  const bytes = await render();
  if (catalog.findRecord(record.id) && disk.freeBytes >= bytes.length) {
    disk.allocateBytes(bytes.length, () => writeFileAtomically(cachePath, bytes));
  }
  return bytes;
}

/** Resolves to the photo's file, or to a JPEG when browsers do not display its format. */
export async function renderFullImage(world: World, record: AssetRecord): Promise<Buffer> {
  const bytes = fs.readFileSync(world.disk.resolveUri(record.fileUri).filePath);
  return needsConversion(bytes)
    ? renderCached(world, record, ".jpg", () => convertToJpeg(bytes))
    : bytes;
}

/** Resolves to a WebP image. Rejects when the photo's file is empty or truncated. */
export function renderThumbnail(world: World, record: AssetRecord): Promise<Buffer> {
  return renderCached(world, record, ".webp", async () =>
    (await openImage(await renderFullImage(world, record)))
      .resize(THUMBNAIL_SHORT_SIDE, THUMBNAIL_SHORT_SIDE, {
        fit: "outside",
        withoutEnlargement: true,
      })
      .webp({ effort: 0, quality: 85 })
      .toBuffer(),
  );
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
    clearCaches: async () => disk.deleteEntry(disk.resolveWritableUri(IMAGE_CACHE_URI)),
  };
}
