import type { FlashListRef } from "@shopify/flash-list";
import type { RefObject } from "react";

import type { GridRow } from "../../lib/grid/grid-layout";

export type GridListRef = RefObject<FlashListRef<GridRow> | null>;

/** Returns the distance from the top of the viewport to the top of the row at `rowIndex`. */
export function getRowTop(list: FlashListRef<GridRow>, rowIndex: number): number {
  return (list.getLayout(rowIndex)?.y ?? 0) - list.getAbsoluteLastScrollOffset();
}

/** Returns the index of the visible row at `y` points below the top of the viewport, or nearest to it. */
export function findVisibleRowIndex(list: FlashListRef<GridRow>, y: number): number {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  let rowIndex = startIndex;
  while (rowIndex < endIndex && getRowTop(list, rowIndex + 1) <= y) rowIndex += 1;
  return rowIndex;
}
