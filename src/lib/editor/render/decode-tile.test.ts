import type { Sharp } from "sharp";
import { expect, test } from "vitest";

import { createSolidImage, getColorDistance } from "../../../../test/pixels";
import { createColorMatrix, NEUTRAL_COLOR } from "../color-matrix";
import { createStrip } from "./bmp";
import { decodeTile } from "./decode-tile";
import { drawTile } from "./draw-tile";

// Native encoders choose the layout from the bitmap, so the app cannot assume one.
test.each<[string, (image: Sharp) => Sharp]>([
  ["4:2:0 JPEG", (image) => image.jpeg()],
  ["4:4:4 JPEG", (image) => image.jpeg({ chromaSubsampling: "4:4:4" })],
  ["grayscale JPEG", (image) => image.toColorspace("b-w").jpeg()],
  ["RGB PNG", (image) => image.removeAlpha().png()],
  ["RGBA PNG", (image) => image.png()],
  ["16-bit PNG", (image) => image.toColorspace("rgb16").png()],
  ["grayscale PNG", (image) => image.removeAlpha().toColorspace("b-w").png()],
  ["grayscale PNG with alpha", (image) => image.toColorspace("b-w").png()],
  ["indexed PNG", (image) => image.png({ palette: true })],
])("a %s tile is drawn in its own color", async (_, encode) => {
  const tile = decodeTile(await encode(createSolidImage(8, 2, "#646464")).toBuffer());
  const strip = createStrip(0, tile);
  drawTile(strip, 0, tile, createColorMatrix(NEUTRAL_COLOR));
  const expectedSamples = Array.from({ length: 8 * 2 * 3 }, () => 100);
  expect(getColorDistance(expectedSamples, [...strip.pixels])).toBeLessThanOrEqual(1);
});
