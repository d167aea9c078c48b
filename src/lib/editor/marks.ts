import { clamp, createRect } from "./geometry";
import type { Point, Rect, Size } from "./geometry";
import { projectPoint, projectRect, unprojectPoint, unprojectRect } from "./viewport";
import type { Viewport } from "./viewport";

/** Red, green and blue from 0 to 255. These are written into photos, so no theme changes them. */
export const INK_COLORS = {
  black: [0, 0, 0],
  white: [255, 255, 255],
  red: [229, 57, 53],
  yellow: [253, 208, 53],
  green: [52, 168, 83],
  blue: [30, 122, 229],
} as const;

export type InkName = keyof typeof INK_COLORS;

export const MIN_PEN_WIDTH = 2;
export const MAX_PEN_WIDTH = 30;
/** In screen points. Shorter segments add rendering time and no visible detail. */
const MIN_SEGMENT_LENGTH = 2;

/** A polyline with round caps and joins. A single point is a dot. */
export interface Stroke {
  kind: "stroke";
  ink: InkName;
  width: number;
  points: readonly Point[];
}

export interface Box {
  kind: "box";
  ink: InkName;
  rect: Rect;
}

export type Mark = Stroke | Box;

export interface Brush {
  kind: Mark["kind"];
  ink: InkName;
  /** The width of a stroke in screen points. */
  width: number;
}

export function formatInkColor(ink: InkName): string {
  return `rgb(${INK_COLORS[ink].join(",")})`;
}

/** Converts a mark from source pixels to output units. */
export function projectMark(viewport: Viewport, mark: Mark): Mark {
  if (mark.kind === "box") return { ...mark, rect: projectRect(viewport, mark.rect) };
  const points = mark.points.map((point) => projectPoint(viewport, point));
  return { ...mark, points, width: mark.width * viewport.scale };
}

/** Converts a mark from output units to source pixels. */
export function unprojectMark(viewport: Viewport, mark: Mark): Mark {
  if (mark.kind === "box") return { ...mark, rect: unprojectRect(viewport, mark.rect) };
  const points = mark.points.map((point) => unprojectPoint(viewport, point));
  return { ...mark, points, width: mark.width / viewport.scale };
}

/** Skips a point within `MIN_SEGMENT_LENGTH` of the previous one. */
export function appendPoint(points: readonly Point[], point: Point): readonly Point[] {
  const last = points.at(-1);
  const isClose = last && Math.hypot(point.x - last.x, point.y - last.y) < MIN_SEGMENT_LENGTH;
  return isClose ? points : [...points, point];
}

function clampPoint({ x, y }: Point, bounds: Size): Point {
  return { x: clamp(x, 0, bounds.width), y: clamp(y, 0, bounds.height) };
}

function isBeyondOneEdge(points: readonly Point[], bounds: Size, margin: number): boolean {
  return (
    points.every(({ x }) => x < -margin) ||
    points.every(({ y }) => y < -margin) ||
    points.every(({ x }) => x > bounds.width + margin) ||
    points.every(({ y }) => y > bounds.height + margin)
  );
}

/** Returns the mark that a drag through `points` draws, or null when it misses the photo. */
export function createMark(brush: Brush, points: readonly Point[], photoSize: Size): Mark | null {
  const { kind, ink, width } = brush;
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) return null;
  if (kind === "stroke") {
    return isBeyondOneEdge(points, photoSize, width / 2) ? null : { kind, ink, width, points };
  }
  const rect = createRect(clampPoint(start, photoSize), clampPoint(end, photoSize));
  return rect.width >= 1 && rect.height >= 1 ? { kind, ink, rect } : null;
}
