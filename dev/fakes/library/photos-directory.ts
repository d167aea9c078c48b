import { hash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { encodePathSegment } from "../../../src/device/uri";
import { listFilesRecursively } from "../world/disk";
import { PHOTOS_URI } from "../world/uris";
import type { World } from "../world/world";
import type { AssetRecord } from "./asset-record";
import { getMediaType, readMediaMetadata } from "./metadata";

/** Marks each photo that has a ".mov" file of the same name. The clip stays listed as a video. */
function pairLivePhotos(records: AssetRecord[]): AssetRecord[] {
  const urisByLowercaseUri = new Map(
    records.map(({ fileUri }) => [fileUri.toLowerCase(), fileUri]),
  );
  return records.map((record) => {
    const expectedUri = record.fileUri.toLowerCase().replace(/\.\w+$/, ".mov");
    const livePhotoVideoUri = urisByLowercaseUri.get(expectedUri);
    return record.mediaType === "photo" && livePhotoVideoUri
      ? { ...record, livePhotoVideoUri, subtypes: ["livePhoto"] }
      : record;
  });
}

/** Indexes the media files under `photosDirectory`, except hidden ones. Only reads from it. */
export async function scanPhotosDirectory(
  world: World,
  photosDirectory: string,
): Promise<AssetRecord[]> {
  const rootDirectory = path.resolve(photosDirectory);
  const rootAlbumPath = world.os === "android" ? path.basename(rootDirectory) : "";
  const records: AssetRecord[] = [];
  for (const filePath of listFilesRecursively(rootDirectory)) {
    const segments = path.relative(rootDirectory, filePath).split(path.sep);
    if (!getMediaType(filePath) || segments.some((segment) => segment.startsWith("."))) continue;
    const fileUri = [PHOTOS_URI, ...segments.map(encodePathSegment)].join("/");
    const { mtimeMs, size } = fs.statSync(filePath);
    records.push({
      ...(await readMediaMetadata(filePath)),
      id: world.catalog.getIdForFile(fileUri),
      filename: path.basename(filePath),
      fileUri,
      contentId: hash("sha1", `${filePath}:${mtimeMs}:${size}`).slice(0, 12),
      modificationTime: Math.round(mtimeMs),
      albumPath: segments.slice(0, -1).join("/") || rootAlbumPath,
      subtypes: /screenshot/i.test(fileUri) ? ["screenshot"] : [],
    });
  }
  return pairLivePhotos(records);
}
