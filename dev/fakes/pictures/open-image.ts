import sharp, { type Sharp, type SharpOptions } from "sharp";

import { openBitmap } from "./bitmap";
import { decodeBmp, isBmp } from "./bmp";

function isHeic(bytes: Buffer): boolean {
  return /^ftyp(hei[cx]|hev[cx]|m[is]f1)/.test(bytes.toString("latin1", 4, 12));
}

function isTiff(bytes: Buffer): boolean {
  return ["II*\0", "MM\0*"].includes(bytes.toString("latin1", 0, 4));
}

/** Returns an upright pipeline. An empty or truncated file fails here or when it is rendered. */
export async function openImage(bytes: Buffer, options?: SharpOptions): Promise<Sharp> {
  if (isBmp(bytes)) return openBitmap(decodeBmp(bytes));
  if (!isHeic(bytes)) return sharp(bytes, { failOn: "truncated", autoOrient: true, ...options });
  // Imported on demand: it compiles WebAssembly, which `node --jitless` lacks.
  const { default: decodeHeic } = await import("heic-decode");
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return openBitmap({ pixels: data, width, height, channels: 4 }).removeAlpha();
}

/** True for the formats that phones display and browsers do not. */
export function needsConversion(bytes: Buffer): boolean {
  return isHeic(bytes) || isTiff(bytes);
}

export async function convertToJpeg(bytes: Buffer): Promise<Buffer> {
  return (await openImage(bytes)).jpeg({ quality: 90 }).toBuffer();
}
