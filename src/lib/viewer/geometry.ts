export const MAX_SCALE = 5;

/** 64 MB as a bitmap. Android refuses to draw one of more than 100 MB. */
const MAX_DECODED_PIXELS = 16_000_000;
/** A released drag counts as having continued at its velocity for this long. */
const PROJECTION_SECONDS = 0.2;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Returns the largest size with the aspect ratio of `source` that fits `viewport`. */
export function fitSize(source: Size, viewport: Size): Size {
  if (source.width <= 0 || source.height <= 0) return viewport;
  const scale = Math.min(viewport.width / source.width, viewport.height / source.height);
  return { width: source.width * scale, height: source.height * scale };
}

/** Returns the multiple of its `content` size at which a zoomed photo is decoded. */
export function getDetailResolution(source: Size, content: Size, pixelRatio: number): number {
  const displayedPixels = content.width * content.height * pixelRatio ** 2;
  const decodedPixels = Math.min(source.width * source.height || Infinity, MAX_DECODED_PIXELS);
  return Math.min(MAX_SCALE, Math.sqrt(decodedPixels / displayedPixels));
}

/** Returns the sign of a released drag that passes `threshold`, and 0 for a short or reversed one. */
export function getReleaseDirection(distance: number, velocity: number, threshold: number): number {
  "worklet";
  const direction = Math.sign(distance);
  return direction * (distance + velocity * PROJECTION_SECONDS) > threshold ? direction : 0;
}
