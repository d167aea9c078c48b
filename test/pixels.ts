import sharp, { type Sharp } from "sharp";

import { type Bitmap, openBitmap, renderBitmap } from "../dev/fakes/pictures/bitmap";

export function createSolidImage(width: number, height: number, background: string): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Decodes the stored samples, with no color conversion. */
export function decodePixels(file: Buffer): Promise<Bitmap> {
  return renderBitmap(sharp(file, { ignoreIcc: true }).removeAlpha());
}

export function getPixel({ pixels, width, channels }: Bitmap, x: number, y: number): number[] {
  const offset = (Math.floor(y) * width + Math.floor(x)) * channels;
  return [...pixels.subarray(offset, offset + 3)];
}

/** Returns the largest difference between corresponding channels. */
export function getColorDistance(first: readonly number[], second: readonly number[]): number {
  return Math.max(...first.map((value, index) => Math.abs(value - second[index]!)));
}

/** Returns the mean squared error of the pixels that `isIncluded` selects. */
export function getMeanSquaredError(
  actual: Bitmap,
  expected: Bitmap,
  isIncluded: (x: number, y: number) => boolean = () => true,
): number {
  let sum = 0;
  let sampleCount = 0;
  for (let y = 0, offset = 0; y < actual.height; y++) {
    for (let x = 0; x < actual.width; x++, offset += 3) {
      if (!isIncluded(x, y)) continue;
      for (let index = offset; index < offset + 3; index++) {
        sum += (actual.pixels[index]! - expected.pixels[index]!) ** 2;
      }
      sampleCount += 3;
    }
  }
  return sum / sampleCount;
}

/** Returns the peak signal-to-noise ratio in decibels. */
export function getPsnr(actual: Bitmap, expected: Bitmap): number {
  return 10 * Math.log10(255 ** 2 / getMeanSquaredError(actual, expected));
}

export function resizeBitmap(bitmap: Bitmap, scale: number): Promise<Bitmap> {
  return renderBitmap(openBitmap(bitmap).resize(Math.round(bitmap.width * scale)));
}
