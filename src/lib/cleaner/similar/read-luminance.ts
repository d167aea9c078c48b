import { convertIndexedToRgb, decode } from "fast-png";

import type { Device } from "../../../device/device";
import type { MediaRef } from "../../../device/media";
import { consumeImage } from "../../files/disposal";
import { encodeImage } from "../../files/encode-image";
import { THUMBNAIL_SIZE } from "./fingerprint";

/** Android resizes bilinearly, which aliases when it shrinks by more than half. */
const LOAD_SIZE = 2 * THUMBNAIL_SIZE;
const BACKDROP_LUMINANCE = 128;

/** Blends transparent pixels with gray. iOS saves a wide-color image with 16 bits per channel. */
function decodeLuminance(pngBytes: Uint8Array): Float32Array {
  const png = decode(pngBytes);
  if (png.width !== THUMBNAIL_SIZE || png.height !== THUMBNAIL_SIZE) {
    throw new Error(
      `The thumbnail is ${png.width}x${png.height}; expected ${THUMBNAIL_SIZE} a side.`,
    );
  }
  const samples = png.palette ? convertIndexedToRgb(png) : png.data;
  const luminance = new Float32Array(png.width * png.height);
  const channelCount = samples.length / luminance.length;
  const maxSample = png.depth === 16 ? 0xffff : 0xff;
  const hasAlpha = channelCount % 2 === 0;
  const colorStep = channelCount >= 3 ? 1 : 0;
  for (let index = 0; index < luminance.length; index += 1) {
    const offset = index * channelCount;
    const gray =
      0.299 * (samples[offset] ?? 0) +
      0.587 * (samples[offset + colorStep] ?? 0) +
      0.114 * (samples[offset + 2 * colorStep] ?? 0);
    const opacity = hasAlpha ? (samples[offset + channelCount - 1] ?? 0) / maxSample : 1;
    luminance[index] = (opacity * gray * 0xff) / maxSample + (1 - opacity) * BACKDROP_LUMINANCE;
  }
  return luminance;
}

/** The image libraries expose no pixels, so the thumbnail passes through a temporary file. */
export async function readLuminance(device: Device, asset: MediaRef): Promise<Float32Array> {
  const square = await consumeImage(
    await device.thumbnails.loadThumbnail(asset, LOAD_SIZE),
    (image) =>
      image.applyOperations([{ type: "resize", width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }]),
  );
  const pngBytes = await consumeImage(square, (image) =>
    encodeImage(device, image, { format: "png", quality: 1 }),
  );
  return decodeLuminance(pngBytes);
}
