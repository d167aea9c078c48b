import { clamp } from "./geometry";
import type { Point, Rect, Size } from "./geometry";

/** -1 is the left or top edge, 1 is the right or bottom edge, and 0 is neither. */
type Edge = -1 | 0 | 1;

/** The edges that a drag moves. With neither edge on both axes, it moves the whole frame. */
export interface CropHandle {
  x: Edge;
  y: Edge;
}

export interface CropConstraints {
  bounds: Size;
  /** Width divided by height, or null for a free crop. */
  ratio: number | null;
}

/** In screen points, like every length in this module. */
const MIN_FRAME_LENGTH = 32;
const HANDLE_REACH = 24;

/** Returns null when `position` is out of reach of the span from `start` to `start + length`. */
function findEdge(position: number, start: number, length: number): Edge | null {
  "worklet";
  const offset = position - start;
  if (offset < -HANDLE_REACH || offset > length + HANDLE_REACH) return null;
  // The middle third of a small frame stays available for moving it.
  const innerReach = Math.min(HANDLE_REACH, length / 3);
  if (offset <= innerReach) return -1;
  return offset >= length - innerReach ? 1 : 0;
}

export function findCropHandle(frame: Rect, point: Point): CropHandle | null {
  "worklet";
  const x = findEdge(point.x, frame.x, frame.width);
  const y = findEdge(point.y, frame.y, frame.height);
  return x === null || y === null ? null : { x, y };
}

function getMaxLength(edge: Edge, start: number, length: number, boundsLength: number): number {
  "worklet";
  if (edge === 0) return boundsLength;
  return edge === 1 ? boundsLength - start : start + length;
}

function getDraggedSize(
  frame: Rect,
  handle: CropHandle,
  delta: Point,
  { bounds, ratio }: CropConstraints,
): Size {
  "worklet";
  const width = frame.width + handle.x * delta.x;
  const height = frame.height + handle.y * delta.y;
  const minLength = Math.min(MIN_FRAME_LENGTH, bounds.width / 3, bounds.height / 3);
  const maxWidth = getMaxLength(handle.x, frame.x, frame.width, bounds.width);
  const maxHeight = getMaxLength(handle.y, frame.y, frame.height, bounds.height);
  if (ratio === null) {
    return {
      width: clamp(width, minLength, maxWidth),
      height: clamp(height, minLength, maxHeight),
    };
  }

  let requestedWidth = (width + height * ratio) / 2;
  if (handle.y === 0) requestedWidth = width;
  if (handle.x === 0) requestedWidth = height * ratio;
  const lockedWidth = clamp(
    requestedWidth,
    minLength * Math.max(1, ratio),
    Math.min(maxWidth, maxHeight * ratio),
  );
  return { width: lockedWidth, height: lockedWidth / ratio };
}

function moveInside(rect: Rect, bounds: Size): Rect {
  "worklet";
  return {
    x: clamp(rect.x, 0, bounds.width - rect.width),
    y: clamp(rect.y, 0, bounds.height - rect.height),
    width: rect.width,
    height: rect.height,
  };
}

/** Returns `frame` after `handle` has been dragged by `delta`. */
export function dragCropFrame(
  frame: Rect,
  handle: CropHandle,
  delta: Point,
  constraints: CropConstraints,
): Rect {
  "worklet";
  if (handle.x === 0 && handle.y === 0) {
    return moveInside({ ...frame, x: frame.x + delta.x, y: frame.y + delta.y }, constraints.bounds);
  }
  const { width, height } = getDraggedSize(frame, handle, delta, constraints);
  // The opposite edge stays fixed. On an axis with no dragged edge, the center does.
  const x = frame.x + ((frame.width - width) * (1 - handle.x)) / 2;
  const y = frame.y + ((frame.height - height) * (1 - handle.y)) / 2;
  return moveInside({ x, y, width, height }, constraints.bounds);
}
