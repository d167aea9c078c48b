import { clamp } from "../geometry";
import type { Point } from "../geometry";

export interface Segment {
  start: Point;
  end: Point;
}

/** A range of columns. `right` is exclusive, and the span is empty unless `left < right`. */
export interface Span {
  left: number;
  right: number;
}

/** Pixels are antialiased within this distance of a stroke's outline. */
export const ANTIALIAS_RADIUS = 0.5;

/** Returns the columns of the row at `y` whose centers are within `radius` of `segment`. */
function getCapsuleSpan({ start, end }: Segment, radius: number, y: number, width: number): Span {
  const crossings: number[] = [];
  for (const center of [start, end]) {
    if (Math.abs(y - center.y) > radius) continue;
    const halfChord = Math.sqrt(radius ** 2 - (y - center.y) ** 2);
    crossings.push(center.x - halfChord, center.x + halfChord);
  }
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  if (deltaY !== 0) {
    // The two straight sides are the segment moved by `radius` along its normal.
    const normalScale = radius / Math.hypot(deltaX, deltaY);
    for (const offset of [normalScale, -normalScale]) {
      const fraction = (y - start.y - offset * deltaX) / deltaY;
      if (fraction < 0 || fraction > 1) continue;
      crossings.push(start.x - offset * deltaY + fraction * deltaX);
    }
  }
  return {
    left: clamp(Math.round(Math.min(...crossings)), 0, width),
    right: clamp(Math.round(Math.max(...crossings)), 0, width),
  };
}

function getDistance({ start, end }: Segment, x: number, y: number): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = (x - start.x) * deltaX + (y - start.y) * deltaY;
  const fraction = squaredLength === 0 ? 0 : clamp(projection / squaredLength, 0, 1);
  return Math.hypot(x - start.x - fraction * deltaX, y - start.y - fraction * deltaY);
}

/**
 * Raises `coverage` (0 to 255 per column) of the row at `y` to that of a round-capped line, and
 * returns the columns that it touched. Distances are computed along the outline only, so the cost
 * does not grow with the line's area.
 */
export function addSegmentCoverage(
  coverage: Uint8ClampedArray,
  segment: Segment,
  radius: number,
  y: number,
): Span {
  const outerRadius = radius + ANTIALIAS_RADIUS;
  const outer = getCapsuleSpan(segment, outerRadius, y, coverage.length);
  if (outer.left >= outer.right) return outer;
  const inner = getCapsuleSpan(segment, radius - ANTIALIAS_RADIUS, y, coverage.length);

  function addPartialCoverage(left: number, right: number): void {
    for (let column = left; column < right; column++) {
      const current = coverage[column] as number;
      if (current === 255) continue;
      const partial = (outerRadius - getDistance(segment, column + 0.5, y)) * 255;
      if (partial > current) coverage[column] = partial;
    }
  }

  if (inner.left < inner.right) {
    coverage.fill(255, inner.left, inner.right);
    addPartialCoverage(outer.left, inner.left);
    addPartialCoverage(inner.right, outer.right);
  } else {
    addPartialCoverage(outer.left, outer.right);
  }
  return outer;
}
