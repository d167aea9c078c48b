import type { FlashListRef } from "@shopify/flash-list";
import { clamp } from "react-native-reanimated";

import type { System } from "../../device/system";
import { findItemIndex, findRowAtOffset } from "../../lib/grid/grid-geometry";
import type { GridRow } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import type { Selection } from "../../lib/grid/selection";

/** The grid scrolls while the finger is within this distance of its top or bottom edge. */
const EDGE_HEIGHT = 64;
const MAX_SCROLL_PER_FRAME = 16;
/** A finger that is held still near an edge does not scroll. */
const MIN_DRAG_DISTANCE = 16;

/** Relative to the grid's viewport. */
interface Point {
  x: number;
  y: number;
}

interface DragContext<Item extends MediaItem> {
  list: FlashListRef<number>;
  rows: readonly GridRow[];
  items: readonly Item[];
  selection: Selection<Item>;
  system: System;
}

export interface DragSelection {
  movePointer: (point: Point) => void;
  endDrag: () => void;
}

function getScrollStep(y: number, viewportHeight: number): number {
  const topDepth = clamp(1 - y / EDGE_HEIGHT, 0, 1);
  const bottomDepth = clamp(1 - (viewportHeight - y) / EDGE_HEIGHT, 0, 1);
  return (bottomDepth - topDepth) * MAX_SCROLL_PER_FRAME;
}

/** Starts a range selection at the tile under `startPoint`. Returns null when there is no tile. */
export function startDragSelection<Item extends MediaItem>(
  { list, rows, items, selection, system }: DragContext<Item>,
  startPoint: Point,
): DragSelection | null {
  const startOffset = list.getAbsoluteLastScrollOffset() + startPoint.y;
  const startRow = findRowAtOffset(rows, startOffset);
  if (startRow?.type !== "tiles" || startOffset > startRow.top + startRow.height) return null;
  const anchorIndex = findItemIndex(items, startRow, startPoint.x);
  if (anchorIndex === null) return null;

  system.triggerHaptic("longPress");
  const extendRange = selection.startRange(anchorIndex);
  let focusIndex = anchorIndex;
  let pointer = startPoint;
  let frameId = requestAnimationFrame(scrollNearEdge);

  function movePointer(point: Point): void {
    pointer = point;
    const row = findRowAtOffset(rows, list.getAbsoluteLastScrollOffset() + point.y);
    if (row?.type !== "tiles") return;
    const index = findItemIndex(items, row, point.x) ?? row.endIndex - 1;
    if (index === focusIndex) return;
    focusIndex = index;
    extendRange(index);
    system.triggerHaptic("selection");
  }

  function scrollNearEdge(): void {
    frameId = requestAnimationFrame(scrollNearEdge);
    const step = getScrollStep(pointer.y, list.getWindowSize().height);
    if (step === 0 || Math.abs(pointer.y - startPoint.y) < MIN_DRAG_DISTANCE) return;
    list.scrollToOffset({
      offset: Math.max(0, list.getAbsoluteLastScrollOffset() + step),
      animated: false,
    });
    movePointer(pointer);
  }

  return { movePointer, endDrag: () => cancelAnimationFrame(frameId) };
}
