import { findPartitionIndex } from "../binary-search";
import { getTileAspectRatio, TILE_GAP } from "./grid-layout";
import type { GridRow } from "./grid-layout";
import type { MediaItem } from "./media-item";

/** Returns the last row whose `property` is at most `value`, or else the first row. */
function findLastRow(
  rows: readonly GridRow[],
  property: "startIndex" | "top",
  value: number,
): GridRow | undefined {
  const nextIndex = findPartitionIndex(
    rows.length,
    (index) => (rows[index]?.[property] ?? 0) > value,
  );
  return rows[Math.max(0, nextIndex - 1)];
}

/** Returns the "tiles" row that contains `itemIndex`, or else the last row. */
export function findItemRow(rows: readonly GridRow[], itemIndex: number): GridRow | undefined {
  return findLastRow(rows, "startIndex", itemIndex);
}

/** Returns the row at `offset` from the top of the grid's content, or the row nearest to it. */
export function findRowAtOffset(rows: readonly GridRow[], offset: number): GridRow | undefined {
  return findLastRow(rows, "top", offset);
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
