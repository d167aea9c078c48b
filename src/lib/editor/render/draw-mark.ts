import { clamp } from "../geometry";
import { INK_COLORS } from "../marks";
import type { Box, InkName, Mark, Stroke } from "../marks";
import { BMP_PIXEL_BYTES } from "./bmp";
import type { Strip } from "./bmp";
import { addSegmentCoverage, ANTIALIAS_RADIUS } from "./stroke-coverage";
import type { Segment, Span } from "./stroke-coverage";

/** A `coverage` of 255 replaces the pixel with `ink`. */
function blendRow(
  { pixels, rowBytes }: Strip,
  row: number,
  { left, right }: Span,
  coverage: Uint8ClampedArray,
  ink: InkName,
): void {
  const [red, green, blue] = INK_COLORS[ink];
  let target = row * rowBytes + left * BMP_PIXEL_BYTES;
  for (let column = left; column < right; column++, target += 3) {
    const alpha = coverage[column] as number;
    if (alpha === 0) continue;
    if (alpha === 255) {
      pixels[target] = blue;
      pixels[target + 1] = green;
      pixels[target + 2] = red;
      continue;
    }
    const opacity = alpha / 255;
    const remainder = 1 - opacity;
    pixels[target] = (pixels[target] as number) * remainder + blue * opacity;
    pixels[target + 1] = (pixels[target + 1] as number) * remainder + green * opacity;
    pixels[target + 2] = (pixels[target + 2] as number) * remainder + red * opacity;
  }
}

/** Rounds outward with no antialiasing, so every pixel that the box touches is replaced. */
function drawBox(strip: Strip, { rect, ink }: Box): void {
  const firstRow = Math.max(0, Math.floor(rect.y) - strip.top);
  const endRow = Math.min(strip.height, Math.ceil(rect.y + rect.height) - strip.top);
  if (firstRow >= endRow) return;
  const span = {
    left: clamp(Math.floor(rect.x), 0, strip.width),
    right: clamp(Math.ceil(rect.x + rect.width), 0, strip.width),
  };
  const coverage = new Uint8ClampedArray(strip.width).fill(255);
  for (let row = firstRow; row < endRow; row++) blendRow(strip, row, span, coverage, ink);
}

function listSegmentsInStrip(strip: Strip, { points, width }: Stroke): Segment[] {
  const margin = width / 2 + ANTIALIAS_RADIUS;
  const minY = strip.top - margin;
  const maxY = strip.top + strip.height + margin;
  const segments: Segment[] = [];
  points.forEach((end, index) => {
    const start = points[index - 1] ?? end;
    const isOutside = (start.y < minY && end.y < minY) || (start.y > maxY && end.y > maxY);
    if (!isOutside) segments.push({ start, end });
  });
  return segments;
}

function drawStroke(strip: Strip, stroke: Stroke): void {
  const segments = listSegmentsInStrip(strip, stroke);
  if (segments.length === 0) return;
  const coverage = new Uint8ClampedArray(strip.width);
  for (let row = 0; row < strip.height; row++) {
    const touched = { left: strip.width, right: 0 };
    for (const segment of segments) {
      const span = addSegmentCoverage(coverage, segment, stroke.width / 2, strip.top + row + 0.5);
      touched.left = Math.min(touched.left, span.left);
      touched.right = Math.max(touched.right, span.right);
    }
    blendRow(strip, row, touched, coverage, stroke.ink);
    coverage.fill(0);
  }
}

/** Draws the part of `mark`, in output pixels, that lies in `strip`. */
export function drawMark(strip: Strip, mark: Mark): void {
  if (mark.kind === "box") drawBox(strip, mark);
  else drawStroke(strip, mark);
}
