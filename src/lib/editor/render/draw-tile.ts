import { composeMatrices, YCBCR_TO_RGB } from "../color-matrix";
import type { ColorMatrix, MatrixRow } from "../color-matrix";
import { BMP_PIXEL_BYTES } from "./bmp";
import type { Strip } from "./bmp";
import type { DecodedTile } from "./decode-tile";

// These loops run once per pixel in an interpreter. They use only local variables and make no
// calls, and the Uint8ClampedArray clamps.

/** Integer arithmetic, because an interpreter may allocate every fractional result. */
const FRACTION_BITS = 14;

/** The offset includes a half, so that the final shift rounds to the nearest level. */
function toFixedPoint([weight0, weight1, weight2, offset]: MatrixRow): MatrixRow {
  const scale = (value: number): number => Math.round(value * 2 ** FRACTION_BITS) | 0;
  return [scale(weight0), scale(weight1), scale(weight2), scale(offset + 0.5)];
}

function applyMatrix(strip: Strip, left: number, tile: DecodedTile, matrix: ColorMatrix): void {
  const [red0, red1, red2, redOffset] = toFixedPoint(matrix[0]);
  const [green0, green1, green2, greenOffset] = toFixedPoint(matrix[1]);
  const [blue0, blue1, blue2, blueOffset] = toFixedPoint(matrix[2]);
  const { pixels, rowBytes } = strip;
  const { samples, width, height } = tile;
  const channelCount = tile.layout === "rgba" ? 4 : 3;
  const shift = FRACTION_BITS;
  let source = 0;
  for (let row = 0; row < height; row++) {
    let target = row * rowBytes + left * BMP_PIXEL_BYTES;
    for (const end = source + width * channelCount; source < end; source += channelCount) {
      const in0 = samples[source] as number;
      const in1 = samples[source + 1] as number;
      const in2 = samples[source + 2] as number;
      pixels[target] = (blue0 * in0 + blue1 * in1 + blue2 * in2 + blueOffset) >> shift;
      pixels[target + 1] = (green0 * in0 + green1 * in1 + green2 * in2 + greenOffset) >> shift;
      pixels[target + 2] = (red0 * in0 + red1 * in1 + red2 * in2 + redOffset) >> shift;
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
