import { findItemRow, findRowAtOffset } from "./grid-geometry";
import { DAY_ROW_HEIGHT, MONTH_ROW_HEIGHT } from "./grid-layout";
import type { GridRow } from "./grid-layout";
import type { MediaItem } from "./media-item";

/** The first visible item, and the position of its row in the viewport. */
interface ScrollAnchor {
  itemId: string;
  itemIndex: number;
  rowTop: number;
}

/** Returns the scroll offset that shows the row of `itemIndex` below a month and a day label. */
export function getItemOffset(rows: readonly GridRow[], itemIndex: number): number {
  return Math.max(0, (findItemRow(rows, itemIndex)?.top ?? 0) - MONTH_ROW_HEIGHT - DAY_ROW_HEIGHT);
}

/** Returns `offset` if the row of `itemIndex` is in view there, and else an offset that centers it. */
export function getRevealOffset(
  rows: readonly GridRow[],
  itemIndex: number,
  offset: number,
  viewportHeight: number,
): number {
  const row = findItemRow(rows, itemIndex);
  if (!row) return offset;
  const rowCenter = row.top + row.height / 2;
  const isInView = rowCenter > offset + MONTH_ROW_HEIGHT && rowCenter < offset + viewportHeight;
  return isInView ? offset : Math.max(0, rowCenter - viewportHeight / 2);
}

/** Returns null at the top of the grid, so that new items come into view there. */
export function createAnchor(
  rows: readonly GridRow[],
  items: readonly MediaItem[],
  offset: number,
): ScrollAnchor | null {
  const itemIndex = findRowAtOffset(rows, offset + MONTH_ROW_HEIGHT)?.startIndex ?? 0;
  const item = items[itemIndex];
  const row = findItemRow(rows, itemIndex);
  if (offset < 1 || !item || !row) return null;
  return { itemId: item.id, itemIndex, rowTop: row.top - offset };
}

/** Returns the scroll offset that restores `anchor`. An item that is gone is replaced by index. */
export function getAnchorOffset(
  rows: readonly GridRow[],
  items: readonly MediaItem[],
  anchor: ScrollAnchor,
): number {
  const foundIndex = items.findIndex((item) => item.id === anchor.itemId);
  const row = findItemRow(rows, foundIndex >= 0 ? foundIndex : anchor.itemIndex);
  return Math.max(0, (row?.top ?? 0) - anchor.rowTop);
}
