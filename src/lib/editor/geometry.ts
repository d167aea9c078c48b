export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function getBounds({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

/** `first` and `second` are opposite corners, in any order. */
export function createRect(first: Point, second: Point): Rect {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(second.x - first.x),
    height: Math.abs(second.y - first.y),
  };
}

/** Returns a rectangle of `size` with the same center as `rect`. */
export function centerInRect({ width, height }: Size, rect: Rect): Rect {
  const x = rect.x + (rect.width - width) / 2;
  const y = rect.y + (rect.height - height) / 2;
  return { x, y, width, height };
}

export function areSizesEqual(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

export function areRectsEqual(first: Rect, second: Rect): boolean {
  return first.x === second.x && first.y === second.y && areSizesEqual(first, second);
}

/** Returns the nearest non-empty integer rectangle inside `bounds`. */
export function snapToPixels(rect: Rect, bounds: Size): Rect {
  const width = clamp(Math.round(rect.width), 1, bounds.width);
  const height = clamp(Math.round(rect.height), 1, bounds.height);
  return {
    x: clamp(Math.round(rect.x), 0, bounds.width - width),
    y: clamp(Math.round(rect.y), 0, bounds.height - height),
    width,
    height,
  };
}

/** Scales `size` down, never up, to about `maxPixelCount` pixels. */
export function limitPixelCount({ width, height }: Size, maxPixelCount: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
