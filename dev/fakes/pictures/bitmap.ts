import sharp, { type Sharp } from "sharp";

/** Interleaved 8-bit pixels, top row first. */
export interface Bitmap {
  pixels: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
  channels: 1 | 2 | 3 | 4;
  /** Blue comes first, as in a BMP file. */
  isBgr?: boolean;
}

export function openBitmap({ pixels, width, height, channels, isBgr }: Bitmap): Sharp {
  const image = sharp(pixels, { raw: { width, height, channels }, limitInputPixels: false });
  if (!isBgr) return image;
  return image.recomb([
    [0, 0, 1],
    [0, 1, 0],
    [1, 0, 0],
  ]);
}

export async function renderBitmap(pipeline: Sharp): Promise<Bitmap> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channels: info.channels };
}
