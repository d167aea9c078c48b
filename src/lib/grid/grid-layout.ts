import { getDayStart, getMonthStart } from "../format/calendar";
import type { MediaItem } from "./media-item";

export const TILE_GAP = 2;
export const MONTH_ROW_HEIGHT = 46;
export const DAY_ROW_HEIGHT = 34;

/** Outside these ratios a tile would be too thin to touch, so its picture is cropped. */
const MIN_ASPECT_RATIO = 0.4;
const MAX_ASPECT_RATIO = 8;
/** The most that a row may exceed the target height by, as a factor. */
const MAX_ROW_SCALE = 2;

export interface GridRow {
  type: "month" | "day" | "tiles";
  /** Index of the first item in or under the row. */
  startIndex: number;
  /** Exclusive. A "day" row covers its whole day, and a "month" row covers no item. */
  endIndex: number;
  /** The distance from the top of the grid's content. */
  top: number;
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
export function getTileAspectRatio(item: MediaItem): number {
  const ratio = item.width / item.height;
  if (ratio >= MIN_ASPECT_RATIO && ratio <= MAX_ASPECT_RATIO) return ratio;
  if (!(item.width > 0 && item.height > 0)) return 1;
  return ratio < MIN_ASPECT_RATIO ? MIN_ASPECT_RATIO : MAX_ASPECT_RATIO;
}

/** Returns the distance from the top of the first row to where a further row would start. */
export function getContentHeight(rows: readonly GridRow[]): number {
  const lastRow = rows[rows.length - 1];
  if (!lastRow) return 0;
  return lastRow.top + lastRow.height + (lastRow.type === "tiles" ? TILE_GAP : 0);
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
  let top = getContentHeight(rows);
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
    const scaleWithoutItem = previousHeight / targetRowHeight;
    if (scaleWithoutItem < targetRowHeight / height && scaleWithoutItem <= MAX_ROW_SCALE) {
      height = previousHeight;
    } else {
      index += 1;
    }
    rows.push({ type: "tiles", startIndex, endIndex: index, top, height });
    top += height + TILE_GAP;
    startIndex = index;
    ratioSum = 0;
    previousHeight = Infinity;
  }

  if (index > startIndex) {
    rows.push({ type: "tiles", startIndex, endIndex: index, top, height: targetRowHeight });
  }
  return index;
}

function appendLabelRow(rows: GridRow[], type: "month" | "day", index: number): GridRow {
  const height = type === "month" ? MONTH_ROW_HEIGHT : DAY_ROW_HEIGHT;
  const row = { type, startIndex: index, endIndex: index, top: getContentHeight(rows), height };
  rows.push(row);
  return row;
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
      appendLabelRow(rows, "month", index);
    }
    const dayRow = appendLabelRow(rows, "day", index);
    // `getDayStart` is NaN for a time outside the range of `Date`; that item forms its own day.
    const dayStart = getDayStart(item.creationTime);
    const minTime = dayStart <= item.creationTime ? dayStart : item.creationTime;
    index = appendTileRows(rows, items, index, minTime, options);
    dayRow.endIndex = index;
  }
  return rows;
}
