import { findPartitionIndex } from "../binary-search";
import { getDayStart, getMonthStart } from "../format/calendar";
import type { MediaItem } from "./media-item";

export const TILE_GAP = 2;
export const MONTH_ROW_HEIGHT = 46;
export const DAY_ROW_HEIGHT = 34;

/** Outside these ratios a tile would be too thin to touch, so its picture is cropped. */
const MIN_ASPECT_RATIO = 0.4;
const MAX_ASPECT_RATIO = 8;

export interface GridRow {
  type: "month" | "day" | "tiles";
  /** Index of the first item in or under the row. */
  startIndex: number;
  /** Exclusive. A "day" row covers its whole day, and a "month" row covers no item. */
  endIndex: number;
  /** Excludes the gap below a "tiles" row. */
  height: number;
}

export interface GridOptions {
  width: number;
  targetRowHeight: number;
  /** Requires items that are sorted newest first. */
  isGroupedByDate: boolean;
}

/** Returns width divided by height, or 1 when the dimensions are unknown. */
export function getTileAspectRatio({ width, height }: MediaItem): number {
  if (!(width > 0 && height > 0)) return 1;
  const ratio = width / height;
  if (ratio < MIN_ASPECT_RATIO) return MIN_ASPECT_RATIO;
  return ratio > MAX_ASPECT_RATIO ? MAX_ASPECT_RATIO : ratio;
}

/**
 * Appends justified rows for the items from `firstIndex` that were created at `minTime` or later,
 * and returns the index after them. Each row breaks where its height is nearest to the target.
 */
function appendTileRows(
  rows: GridRow[],
  items: readonly MediaItem[],
  firstIndex: number,
  minTime: number,
  { width, targetRowHeight }: GridOptions,
): number {
  let startIndex = firstIndex;
  let index = firstIndex;
  let ratioSum = 0;
  let previousHeight = Infinity;

  for (let item = items[index]; item && item.creationTime >= minTime; item = items[index]) {
    ratioSum += getTileAspectRatio(item);
    let height = (width - TILE_GAP * (index - startIndex)) / ratioSum;
    if (height > targetRowHeight) {
      previousHeight = height;
      index += 1;
      continue;
    }
    const isNearerWithoutItem = previousHeight / targetRowHeight < targetRowHeight / height;
    if (isNearerWithoutItem) height = previousHeight;
    else index += 1;
    rows.push({ type: "tiles", startIndex, endIndex: index, height });
    startIndex = index;
    ratioSum = 0;
    previousHeight = Infinity;
  }

  if (index > startIndex) {
    rows.push({ type: "tiles", startIndex, endIndex: index, height: targetRowHeight });
  }
  return index;
}

/** Lays `items` out in one pass, creating dates per day and objects per row, never per item. */
export function buildGridRows(items: readonly MediaItem[], options: GridOptions): GridRow[] {
  const rows: GridRow[] = [];
  if (!options.isGroupedByDate) {
    appendTileRows(rows, items, 0, -Infinity, options);
    return rows;
  }

  let monthStart = Infinity;
  let index = 0;
  for (let item = items[index]; item; item = items[index]) {
    if (item.creationTime < monthStart) {
      monthStart = getMonthStart(item.creationTime);
      rows.push({ type: "month", startIndex: index, endIndex: index, height: MONTH_ROW_HEIGHT });
    }
    const day: GridRow = {
      type: "day",
      startIndex: index,
      endIndex: index,
      height: DAY_ROW_HEIGHT,
    };
    rows.push(day);
    // `getDayStart` is NaN for a time outside the range of `Date`; that item forms its own day.
    const dayStart = getDayStart(item.creationTime);
    const minTime = dayStart <= item.creationTime ? dayStart : item.creationTime;
    index = appendTileRows(rows, items, index, minTime, options);
    day.endIndex = index;
  }
  return rows;
}

/** Returns the index of the "tiles" row that contains `itemIndex`, or of the last row. */
export function findRowIndex(rows: readonly GridRow[], itemIndex: number): number {
  return findPartitionIndex(rows.length, (index) => (rows[index]?.startIndex ?? 0) > itemIndex) - 1;
}

/** Returns the index of the item at horizontal position `x` in a "tiles" row, or null past its end. */
export function findItemIndex(items: readonly MediaItem[], row: GridRow, x: number): number | null {
  let rightEdge = 0;
  for (const [column, item] of items.slice(row.startIndex, row.endIndex).entries()) {
    rightEdge += getTileAspectRatio(item) * row.height + TILE_GAP;
    if (x < rightEdge) return row.startIndex + column;
  }
  return null;
}
