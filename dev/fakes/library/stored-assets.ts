import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import type { MediaRef, MediaSubtype } from "../../../src/device/media";
import { joinUri } from "../../../src/device/uri";
import { generateImage } from "../pictures/generate-image";
import { createPaddedUri, findUnusedFilename } from "../world/disk";
import { LIBRARY_URI } from "../world/uris";
import type { World } from "../world/world";
import { type AssetContent, type AssetRecord, toMediaRef } from "./asset-record";
import { getMediaType, readMediaMetadata } from "./metadata";
import { generateSharedPictures, pickScattered } from "./padding";

export interface AssetProperties {
  /** Its extension decides the media type. */
  filename?: string;
  /** Defaults to the file's embedded date, or else to the current time. */
  creationTime?: number | Date;
  /** Defaults to "Camera". */
  album?: string;
  width?: number;
  height?: number;
  /** Seconds. */
  duration?: number;
  /** Reported on iOS only. */
  subtypes?: readonly MediaSubtype[];
  /** Effective on iOS only. */
  isInCloud?: boolean;
}

/** Without `bytes` or `sourcePath`, the content is a generated image unlike any other. */
export interface AssetInput extends AssetProperties {
  bytes?: Uint8Array;
  sourcePath?: string;
}

const DEFAULT_ALBUM = "Camera";

/** Calls `write` with an unused path in the album's directory, then indexes the written file. */
export async function storeLibraryFile(
  { disk }: World,
  albumPath: string,
  filename: string,
  write: (filePath: string) => void,
): Promise<AssetContent> {
  const albumUri = joinUri(LIBRARY_URI, albumPath);
  const albumDirectory = disk.resolveUri(albumUri).filePath;
  fs.mkdirSync(albumDirectory, { recursive: true });
  const fileUri = joinUri(albumUri, findUnusedFilename(albumDirectory, path.basename(filename)));
  const { filePath } = disk.resolveUri(fileUri);
  try {
    write(filePath);
  } catch (error) {
    disk.deleteEntry(filePath);
    throw error;
  }
  const contentId = randomBytes(6).toString("hex");
  return { ...(await readMediaMetadata(filePath)), fileUri, contentId };
}

async function storeInputContent(
  world: World,
  filename: string,
  { album = DEFAULT_ALBUM, bytes, sourcePath, width, height }: AssetInput,
  seed: string,
): Promise<AssetContent> {
  if (sourcePath) {
    return storeLibraryFile(world, album, filename, (filePath) =>
      fs.copyFileSync(sourcePath, filePath),
    );
  }
  const format = /\.png$/i.test(filename) ? "png" : "jpeg";
  const content = bytes ?? (await generateImage({ seed, width, height, format }));
  return storeLibraryFile(world, album, filename, (filePath) =>
    fs.writeFileSync(filePath, content),
  );
}

function applyProperties(record: AssetRecord, properties: AssetProperties): AssetRecord {
  const filename = properties.filename ?? record.filename;
  return {
    ...record,
    filename,
    mediaType: getMediaType(filename) ?? record.mediaType,
    captureTime: properties.creationTime?.valueOf() ?? record.captureTime,
    albumPath: properties.album ?? record.albumPath,
    width: properties.width ?? record.width,
    height: properties.height ?? record.height,
    duration: properties.duration ?? record.duration,
    subtypes: properties.subtypes ?? record.subtypes,
    isInCloud: properties.isInCloud ?? record.isInCloud,
  };
}

function getDefaultFilename(assetId: string): string {
  return `IMG_${assetId.slice(0, 8)}.jpg`;
}

function createRecord(
  world: World,
  id: string,
  content: AssetContent,
  properties: AssetProperties,
): AssetRecord {
  const defaults = {
    filename: getDefaultFilename(id),
    modificationTime: properties.creationTime?.valueOf() ?? world.getCurrentTime(),
    albumPath: DEFAULT_ALBUM,
    subtypes: [],
  };
  return applyProperties({ id, ...content, ...defaults }, properties);
}

export async function addAsset(world: World, input: AssetInput): Promise<MediaRef> {
  const id = world.catalog.allocateId();
  const filename = input.filename ?? path.basename(input.sourcePath ?? getDefaultFilename(id));
  const content = await storeInputContent(world, filename, input, `${id}:${filename}`);
  const record = createRecord(world, id, content, { ...input, filename });
  world.catalog.insertRecords([record]);
  return toMediaRef(world.os, record);
}

export async function addLightweightAssets(
  world: World,
  count: number,
  getProperties: (index: number) => AssetProperties,
): Promise<MediaRef[]> {
  const pictures = await generateSharedPictures(world);
  const firstPaddingBytes = world.catalog.listRecords("insertion").length + 1;
  const records = Array.from({ length: count }, (_, index) => {
    const picture = pickScattered(pictures, index);
    const fileUri = createPaddedUri(picture.fileUri, firstPaddingBytes + index);
    const id = world.catalog.allocateId();
    return createRecord(world, id, { ...picture, fileUri }, getProperties(index));
  });
  world.catalog.insertRecords(records);
  return records.map((record) => toMediaRef(world.os, record));
}

export async function editAsset(
  world: World,
  assetId: string,
  changes: AssetInput | undefined,
): Promise<MediaRef> {
  const original = world.catalog.getRecord(assetId);
  const modificationTime = Math.max(world.getCurrentTime(), original.modificationTime + 1000);
  const seed = `${assetId}:${modificationTime}`;
  const hasNewContent = !changes || changes.bytes || changes.sourcePath;
  const content = hasNewContent
    ? await storeInputContent(world, original.filename, changes ?? {}, seed)
    : original;
  const record = applyProperties(
    { ...original, ...content, captureTime: original.captureTime, modificationTime },
    changes ?? {},
  );
  world.catalog.updateRecord(record);
  return toMediaRef(world.os, record);
}
