import { useLayoutEffect, useRef } from "react";

import { findRowIndex, MONTH_ROW_HEIGHT } from "../../lib/grid/grid-layout";
import type { GridRow } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import { findVisibleRowIndex, getRowTop } from "./list-geometry";
import type { GridListRef } from "./list-geometry";

/** The first visible item, and the position of its row in the viewport. */
interface ScrollAnchor {
  itemId: string;
  itemIndex: number;
  rowTop: number;
}

/**
 * Keeps the first visible item in view when `rows` change. Returns the function that records the
 * anchor, which the list calls on each scroll event.
 */
export function useScrollAnchor(
  listRef: GridListRef,
  rows: readonly GridRow[],
  items: readonly MediaItem[],
): () => void {
  const anchorRef = useRef<ScrollAnchor | null>(null);

  useLayoutEffect(() => {
    const list = listRef.current;
    const anchor = anchorRef.current;
    if (!list || !anchor) return;
    const foundIndex = items.findIndex((item) => item.id === anchor.itemId);
    const index = findRowIndex(rows, foundIndex >= 0 ? foundIndex : anchor.itemIndex);
    if (Math.abs(getRowTop(list, index) - anchor.rowTop) < 1) return;
    void list.scrollToIndex({ index, viewOffset: -anchor.rowTop, animated: false });
  }, [listRef, rows, items]);

  return function recordAnchor() {
    const list = listRef.current;
    // At the very top there is no anchor, so that new items come into view.
    if (!list || list.getAbsoluteLastScrollOffset() < 1) {
      anchorRef.current = null;
      return;
    }
    const itemIndex = rows[findVisibleRowIndex(list, MONTH_ROW_HEIGHT)]?.startIndex ?? 0;
    const itemId = items[itemIndex]?.id ?? "";
    anchorRef.current = {
      itemId,
      itemIndex,
      rowTop: getRowTop(list, findRowIndex(rows, itemIndex)),
    };
  };
}
