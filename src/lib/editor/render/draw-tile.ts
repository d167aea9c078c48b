import { composeMatrices, YCBCR_TO_RGB } from "../color-matrix";
import type { ColorMatrix } from "../color-matrix";
import { BMP_PIXEL_BYTES } from "./bmp";
import type { Strip } from "./bmp";
import type { DecodedTile } from "./decode-tile";

// These loops run once per pixel in an interpreter. They use only local variables and make no
// calls; the Uint8ClampedArray rounds and clamps.

function applyMatrix(strip: Strip, left: number, tile: DecodedTile, matrix: ColorMatrix): void {
  const [[red0, red1, red2, redOffset], greenRow, blueRow] = matrix;
  const [green0, green1, green2, greenOffset] = greenRow;
  const [blue0, blue1, blue2, blueOffset] = blueRow;
  const { pixels, rowBytes } = strip;
  const { samples, width, height } = tile;
  const channelCount = tile.layout === "rgba" ? 4 : 3;
  let source = 0;
  for (let row = 0; row < height; row++) {
    let target = row * rowBytes + left * BMP_PIXEL_BYTES;
    for (const end = source + width * channelCount; source < end; source += channelCount) {
      const sample0 = samples[source] as number;
      const sample1 = samples[source + 1] as number;
      const sample2 = samples[source + 2] as number;
      pixels[target] = blue0 * sample0 + blue1 * sample1 + blue2 * sample2 + blueOffset;
      pixels[target + 1] = green0 * sample0 + green1 * sample1 + green2 * sample2 + greenOffset;
      pixels[target + 2] = red0 * sample0 + red1 * sample1 + red2 * sample2 + redOffset;
      target += 3;
    }
  }
}

function blendOverWhite(strip: Strip, left: number, tile: DecodedTile): void {
  const { pixels, rowBytes } = strip;
  const { samples, width, height } = tile;
  let source = 3;
  for (let row = 0; row < height; row++) {
    let target = row * rowBytes + left * BMP_PIXEL_BYTES;
    for (const end = source + width * 4; source < end; source += 4, target += 3) {
      const alpha = samples[source] as number;
      if (alpha === 255) continue;
      const opacity = alpha / 255;
      const white = 255 - alpha;
      pixels[target] = (pixels[target] as number) * opacity + white;
      pixels[target + 1] = (pixels[target + 1] as number) * opacity + white;
      pixels[target + 2] = (pixels[target + 2] as number) * opacity + white;
    }
  }
}

/** Writes `tile` through `matrix` into `strip` from column `left`. Transparency becomes white. */
export function drawTile(strip: Strip, left: number, tile: DecodedTile, matrix: ColorMatrix): void {
  const tileMatrix = tile.layout === "ycbcr" ? composeMatrices(YCBCR_TO_RGB, matrix) : matrix;
  applyMatrix(strip, left, tile, tileMatrix);
  if (tile.layout === "rgba") blendOverWhite(strip, left, tile);
}
