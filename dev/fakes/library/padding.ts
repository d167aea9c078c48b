import fs from "node:fs";
import path from "node:path";

import type { OperatingSystem } from "../../../src/device/system";
import { generateImage } from "../pictures/generate-image";
import { createPaddedUri } from "../world/disk";
import { writeFileAtomically } from "../world/json-file";
import { LIBRARY_URI } from "../world/uris";
import type { World } from "../world/world";
import { type AssetContent, type AssetRecord, formatAssetId } from "./asset-record";
import { readMediaMetadata } from "./metadata";

const FIRST_PADDING_ROW_NUMBER = 10_000_000;
const DAY_MS = 86_400_000;
const SPAN_DAYS = 3650;
const MINIMUM_ITEMS_PER_DAY = 6;
const ALBUM_PATHS = [
  "Camera",
  "Camera",
  "WhatsApp Images",
  "Camera",
  "Camera",
  "Download",
  "Camera",
];
const GENERATED_SIZES = [
  [640, 480],
  [480, 640],
  [720, 480],
  [640, 480],
  [480, 480],
  [854, 480],
  [480, 640],
] as const;

/** Picks an element by a deterministic, well-scattered function of `index`. */
export function pickScattered<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[(Math.imul(index + 1, 0x9e3779b1) >>> 8) % elements.length];
  if (element === undefined) throw new Error("elements is empty");
  return element;
}

export function generateSharedPictures({ disk }: World): Promise<AssetContent[]> {
  return Promise.all(
    GENERATED_SIZES.map(async ([width, height], index) => {
      const fileUri = `${LIBRARY_URI}/.shared/${index}.jpg`;
      const contentId = `shared-${index}`;
      const { filePath } = disk.resolveUri(fileUri);
      if (!fs.existsSync(filePath)) {
        writeFileAtomically(filePath, await generateImage({ seed: contentId, width, height }));
      }
      return { ...(await readMediaMetadata(filePath)), fileUri, contentId };
    }),
  );
}

function formatCameraName(os: OperatingSystem, index: number, captureTime: number): string {
  if (os === "ios") return `IMG_${String((index % 9999) + 1).padStart(4, "0")}`;
  const timestamp = new Date(captureTime).toISOString().slice(0, 19);
  return `IMG_${timestamp.replace(/[-:]/g, "").replace("T", "_")}`;
}

/** Spreads `count` descending times over ten years, in days of uneven sizes. */
function createCaptureTimes(count: number, endTime: number): number[] {
  const meanItemsPerDay = Math.max(MINIMUM_ITEMS_PER_DAY, (2 * count) / SPAN_DAYS);
  const captureTimes: number[] = [];
  for (let dayIndex = 0; captureTimes.length < count; dayIndex++) {
    const ageDays = 1 + Math.floor((captureTimes.length / count) * SPAN_DAYS);
    const itemCount = Math.ceil(meanItemsPerDay * pickScattered([0.2, 0.5, 0.8, 1, 2.5], dayIndex));
    const intervalMs = Math.floor(DAY_MS / 3 / itemCount);
    for (let index = 0; index < itemCount; index++) {
      captureTimes.push(endTime - ageDays * DAY_MS - index * intervalMs - dayIndex * 1000);
    }
  }
  return captureTimes.slice(0, count);
}

/** Derives `count` assets, oldest first, that reuse the pictures of `baseRecords`. */
export async function createPaddingRecords(
  world: World,
  baseRecords: readonly AssetRecord[],
  count: number,
): Promise<AssetRecord[]> {
  if (count <= 0) return [];
  const basePhotos = baseRecords.filter(
    ({ mediaType, width, subtypes }) =>
      mediaType === "photo" && width > 0 && !subtypes.includes("screenshot"),
  );
  const pictures = basePhotos.length > 0 ? basePhotos : await generateSharedPictures(world);
  return createCaptureTimes(count, world.catalog.creationTime)
    .reverse()
    .map((captureTime, index) => {
      const { fileUri, contentId, width, height } = pickScattered(pictures, index);
      return {
        id: formatAssetId(world.os, FIRST_PADDING_ROW_NUMBER + index),
        filename: formatCameraName(world.os, index, captureTime) + path.extname(fileUri),
        fileUri: createPaddedUri(fileUri, index + 1),
        contentId,
        mediaType: "photo",
        width,
        height,
        duration: 0,
        captureTime,
        modificationTime: captureTime,
        albumPath: pickScattered(ALBUM_PATHS, index >> 2),
        subtypes: [],
      };
    });
}
