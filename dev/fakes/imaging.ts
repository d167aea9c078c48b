import { randomUUID } from "node:crypto";
import fs from "node:fs";

import type { Sharp } from "sharp";

import type {
  ImageHandle,
  ImageOperation,
  ImageSaveOptions,
  Imaging,
} from "../../src/device/imaging";
import { joinUri } from "../../src/device/uri";
import { toBuffer } from "./encoding";
import { MANIPULATOR_DIRECTORY_URI, VIDEO_FRAME_DIRECTORY_URI } from "./files";
import { getVisibleRecord } from "./library/access";
import { isInCloud } from "./library/asset-files";
import { readMediaMetadata } from "./library/metadata";
import { type Bitmap, openBitmap, renderBitmap } from "./pictures/bitmap";
import { decodeBmp, isBmp } from "./pictures/bmp";
import { generateImage } from "./pictures/generate-image";
import { embedProfile, readRgbProfile } from "./pictures/icc-profile";
import { convertToJpeg, needsConversion, openImage } from "./pictures/open-image";
import type { Disk } from "./world/disk";
import { writeFileAtomically } from "./world/json-file";
import { parseAssetId } from "./world/uris";
import type { World } from "./world/world";

function saveTemporaryFile(
  disk: Disk,
  directoryUri: string,
  extension: string,
  bytes: Uint8Array,
): string {
  const fileUri = joinUri(directoryUri, `${randomUUID()}.${extension}`);
  disk.allocateBytes(bytes.length, (byteCount) =>
    writeFileAtomically(disk.resolveWritableUri(fileUri), bytes.subarray(0, byteCount)),
  );
  return fileUri;
}

export function saveVideoFrame(disk: Disk, jpegBytes: Uint8Array): string {
  return saveTemporaryFile(disk, VIDEO_FRAME_DIRECTORY_URI, "jpg", jpegBytes);
}

function applyOperation(pipeline: Sharp, operation: ImageOperation): Sharp {
  switch (operation.type) {
    case "crop": {
      const { x, y, width, height } = operation;
      return pipeline.extract({ left: x, top: y, width, height });
    }
    case "resize":
      return pipeline.resize(operation.width, operation.height, { fit: "fill" });
    case "rotate":
      return pipeline.rotate(operation.degrees);
    case "flip":
      return operation.axis === "horizontal" ? pipeline.flop() : pipeline.flip();
  }
}

function encodeBitmap(bitmap: Bitmap, { format, quality }: ImageSaveOptions): Promise<Buffer> {
  if (format === "png") return openBitmap(bitmap).png().toBuffer();
  // With `optimizeCoding`, sharp's mozjpeg buffers 6 bytes per pixel, which would distort benchmarks.
  return openBitmap(bitmap)
    .flatten({ background: "black" })
    .jpeg({ quality: Math.max(1, Math.round(quality * 100)), optimizeCoding: false })
    .toBuffer();
}

/** `iccProfile` is the color space of the pixels, when it is not sRGB. */
export function createImageHandle(
  disk: Disk,
  initialBitmap: Bitmap,
  iccProfile?: Buffer,
): ImageHandle {
  let retainedBitmap: Bitmap | null = initialBitmap;

  function getBitmap(): Bitmap {
    if (!retainedBitmap) throw new Error("Image handle is released");
    return retainedBitmap;
  }

  return {
    width: initialBitmap.width,
    height: initialBitmap.height,
    applyOperations: async (operations) => {
      let bitmap = getBitmap();
      // One pipeline per operation, because sharp reorders the operations within a pipeline.
      for (const operation of operations) {
        bitmap = await renderBitmap(applyOperation(openBitmap(bitmap), operation));
      }
      return createImageHandle(disk, bitmap, iccProfile);
    },
    saveFile: async (options) => {
      const extension = options.format === "png" ? "png" : "jpg";
      const file = await encodeBitmap(getBitmap(), options);
      const bytes = iccProfile ? embedProfile(file, options.format, iccProfile) : file;
      return saveTemporaryFile(disk, MANIPULATOR_DIRECTORY_URI, extension, bytes);
    },
    release: async () => {
      retainedBitmap = null;
    },
  };
}

/** Reads a file URI, a `MediaRef.uri` or a base64 `data:` URI. */
async function readImageUri(world: World, uri: string): Promise<Buffer> {
  if (uri.startsWith("data:")) return Buffer.from(uri.split(",")[1] ?? "", "base64");
  const assetId = parseAssetId(uri);
  const record = assetId === null ? null : getVisibleRecord(world, assetId);
  if (record && isInCloud(world, record)) world.cloudDownloadIds.push(record.id);
  return fs.promises.readFile(world.disk.resolveUri(record?.fileUri ?? uri).filePath);
}

export async function openImageUri(world: World, uri: string): Promise<Sharp> {
  return openImage(await readImageUri(world, uri));
}

export function createFakeImaging(world: World): Imaging {
  const { disk } = world;
  return {
    loadImage: async (uri) => {
      const bytes = await readImageUri(world, uri);
      if (isBmp(bytes)) return createImageHandle(disk, decodeBmp(bytes));
      const iccProfile = await readRgbProfile(bytes);
      const image = await openImage(bytes, { ignoreIcc: iccProfile !== undefined });
      return createImageHandle(disk, await renderBitmap(image), iccProfile);
    },
    // Node has no video decoder, so the frame is generated. The page draws the real frame.
    extractVideoFrame: async (fileUri) => {
      const { width, height } = await readMediaMetadata(disk.resolveUri(fileUri).filePath, "video");
      if (width === 0) throw new Error(`No readable video track in ${fileUri}`);
      const seed = String(disk.getFileSize(fileUri));
      return saveVideoFrame(disk, await generateImage({ seed, width, height }));
    },
    createDataUri: async (imageBytes, mimeType) => {
      const bytes = toBuffer(imageBytes);
      // A phone does not decode here, so a damaged file fails later, in the image view.
      const jpegBytes = needsConversion(bytes)
        ? await convertToJpeg(bytes).catch(() => null)
        : null;
      return jpegBytes
        ? `data:image/jpeg;base64,${jpegBytes.toString("base64")}`
        : `data:${mimeType};base64,${bytes.toString("base64")}`;
    },
  };
}
