export const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;

/** 64 MB as a bitmap. Android refuses to draw one of more than 100 MB. */
const MAX_DECODED_PIXELS = 16_000_000;
/** A released drag counts as having continued at its velocity for this long. */
const PROJECTION_SECONDS = 0.2;
const PAGE_TURN_FRACTION = 0.3;
const PULL_THRESHOLD = 100;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The content is scaled about its center, then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

/** `content` is centered in `viewport`, and has this size at scale 1. */
export interface ZoomFrame {
  viewport: Size;
  content: Size;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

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

/** Returns the largest translation on each axis that leaves no gap at the content's edge. */
export function getPanLimits({ viewport, content }: ZoomFrame, scale: number): Point {
  "worklet";
  return {
    x: Math.max(0, (content.width * scale - viewport.width) / 2),
    y: Math.max(0, (content.height * scale - viewport.height) / 2),
  };
}

export function translateZoom(frame: ZoomFrame, zoom: Zoom, delta: Point): Zoom {
  "worklet";
  const limits = getPanLimits(frame, zoom.scale);
  return {
    scale: zoom.scale,
    x: Math.min(limits.x, Math.max(-limits.x, zoom.x + delta.x)),
    y: Math.min(limits.y, Math.max(-limits.y, zoom.y + delta.y)),
  };
}

/** Changes the scale and keeps the content under `focus`, a viewport point, where the edges allow. */
export function scaleZoom(frame: ZoomFrame, zoom: Zoom, targetScale: number, focus: Point): Zoom {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(1, targetScale));
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (frame.viewport.width / 2 + zoom.x - focus.x) * growth,
    y: (frame.viewport.height / 2 + zoom.y - focus.y) * growth,
  };
  return translateZoom(frame, { scale, x: zoom.x, y: zoom.y }, delta);
}

/** "pan" moves zoomed content, "page" moves to a neighbor, and "pull" closes or opens Info. */
export type DragMode = "pan" | "page" | "pull";

export function getDragMode(frame: ZoomFrame, zoom: Zoom, direction: Point): DragMode {
  "worklet";
  const isHorizontal = Math.abs(direction.x) > Math.abs(direction.y);
  if (zoom.scale === 1) return isHorizontal ? "page" : "pull";
  const remainingDistance = getPanLimits(frame, zoom.scale).x - Math.sign(direction.x) * zoom.x;
  return isHorizontal && remainingDistance < 1 ? "page" : "pan";
}

/** Returns the sign of a released drag that passes `threshold`, and 0 for a short or reversed one. */
function getReleaseDirection(distance: number, velocity: number, threshold: number): number {
  "worklet";
  const direction = Math.sign(distance);
  return direction * (distance + velocity * PROJECTION_SECONDS) > threshold ? direction : 0;
}

/** Returns 1 for the next page, -1 for the previous page and 0 to stay. */
export function getPageStep(distanceX: number, velocityX: number, pageWidth: number): number {
  "worklet";
  return getReleaseDirection(-distanceX, -velocityX, pageWidth * PAGE_TURN_FRACTION);
}

/** Returns 1 for a completed pull down, -1 for a completed pull up, and otherwise 0. */
export function getPullDirection(distanceY: number, velocityY: number): number {
  "worklet";
  return getReleaseDirection(distanceY, velocityY, PULL_THRESHOLD);
}
