import type { ImageOperation } from "../../device/imaging";
import { createRect } from "./geometry";
import type { Point, Rect, Size } from "./geometry";

/** An optional left-right mirror, followed by 0 to 3 clockwise quarter turns. */
export interface Orientation {
  isMirrored: boolean;
  quarterTurns: number;
}

/** Maps `region` of the source photo to an output, which is the saved file or a view. */
export interface Viewport {
  region: Rect;
  orientation: Orientation;
  /** Output units per source pixel. */
  scale: number;
}

export const UPRIGHT: Orientation = { isMirrored: false, quarterTurns: 0 };

const ROTATION_DEGREES = [null, 90, 180, 270] as const;

export function orientSize({ width, height }: Size, { quarterTurns }: Orientation): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

function orientPoint(point: Point, size: Size, { isMirrored, quarterTurns }: Orientation): Point {
  const x = isMirrored ? size.width - point.x : point.x;
  const { y } = point;
  switch (quarterTurns) {
    case 1:
      return { x: size.height - y, y: x };
    case 2:
      return { x: size.width - x, y: size.height - y };
    case 3:
      return { x: y, y: size.width - x };
    default:
      return { x, y };
  }
}

/** Every mirrored orientation is a reflection, and so is its own inverse. */
function invertOrientation({ isMirrored, quarterTurns }: Orientation): Orientation {
  return { isMirrored, quarterTurns: isMirrored ? quarterTurns : (4 - quarterTurns) % 4 };
}

/** Returns the largest viewport whose output fits in `bounds`. */
export function fitViewport(region: Rect, orientation: Orientation, bounds: Size): Viewport {
  const { width, height } = orientSize(region, orientation);
  return { region, orientation, scale: Math.min(bounds.width / width, bounds.height / height) };
}

export function getOutputSize({ region, orientation, scale }: Viewport): Size {
  return orientSize({ width: region.width * scale, height: region.height * scale }, orientation);
}

/** Converts source pixels to output units. */
export function projectPoint({ region, orientation, scale }: Viewport, point: Point): Point {
  const offset = { x: point.x - region.x, y: point.y - region.y };
  const { x, y } = orientPoint(offset, region, orientation);
  return { x: x * scale, y: y * scale };
}

/** Converts output units to source pixels. */
export function unprojectPoint({ region, orientation, scale }: Viewport, point: Point): Point {
  const { x, y } = orientPoint(
    { x: point.x / scale, y: point.y / scale },
    orientSize(region, orientation),
    invertOrientation(orientation),
  );
  return { x: x + region.x, y: y + region.y };
}

function getFarCorner({ x, y, width, height }: Rect): Point {
  return { x: x + width, y: y + height };
}

export function projectRect(viewport: Viewport, rect: Rect): Rect {
  return createRect(projectPoint(viewport, rect), projectPoint(viewport, getFarCorner(rect)));
}

export function unprojectRect(viewport: Viewport, rect: Rect): Rect {
  return createRect(unprojectPoint(viewport, rect), unprojectPoint(viewport, getFarCorner(rect)));
}

export function listOrientationOperations({
  isMirrored,
  quarterTurns,
}: Orientation): ImageOperation[] {
  const degrees = ROTATION_DEGREES[quarterTurns];
  // Each operation allocates a bitmap, and a mirror plus a half turn equals one vertical flip.
  if (isMirrored && degrees === 180) return [{ type: "flip", axis: "vertical" }];
  const operations: ImageOperation[] = [];
  if (isMirrored) operations.push({ type: "flip", axis: "horizontal" });
  if (degrees) operations.push({ type: "rotate", degrees });
  return operations;
}
