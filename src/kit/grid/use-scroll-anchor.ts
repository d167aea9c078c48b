import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, useState } from "react";
import type { RefObject } from "react";

import type { GridRow } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import { createAnchor, getAnchorOffset, getItemOffset } from "../../lib/grid/scroll-anchor";

export type GridListRef = RefObject<FlashListRef<number> | null>;

interface ScrollAnchorHandlers {
  /** Called on each scroll event. */
  recordAnchor: (offset: number) => void;
  /** Called when the content size changes. */
  retryScroll: () => void;
}

/** Scrolls to `initialItemIndex`, then keeps the first visible item in view when `rows` change. */
export function useScrollAnchor(
  listRef: GridListRef,
  rows: readonly GridRow[],
  items: readonly MediaItem[],
  initialItemIndex: number,
): ScrollAnchorHandlers {
  const [initialAnchor] = useState(() =>
    createAnchor(rows, items, getItemOffset(rows, initialItemIndex)),
  );
  const anchorRef = useRef(initialAnchor);
  // A scroll command can reach the native view before its new content size does, and be clamped.
  const pendingOffsetRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    const list = listRef.current;
    if (!list || !anchorRef.current) return;
    const offset = getAnchorOffset(rows, items, anchorRef.current);
    if (Math.abs(offset - list.getAbsoluteLastScrollOffset()) < 1) return;
    pendingOffsetRef.current = offset;
    list.scrollToOffset({ offset, animated: false });
  }, [listRef, rows, items]);

  function retryScroll(): void {
    const offset = pendingOffsetRef.current;
    if (offset !== null) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function recordAnchor(offset: number): void {
    retryScroll();
    pendingOffsetRef.current = null;
    anchorRef.current = createAnchor(rows, items, offset);
  }

  return { recordAnchor, retryScroll };
}
