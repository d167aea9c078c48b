import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useLayoutEffect, useRef, useState } from "react";
import type { RefObject } from "react";

import type { GridRow } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import {
  createAnchor,
  getAnchorOffset,
  getItemOffset,
  getRevealOffset,
} from "../../lib/grid/scroll-anchor";
import { useViewerClose } from "./viewed-item";

export type GridListRef = RefObject<FlashListRef<number> | null>;

interface ScrollAnchorHandlers {
  /** Called on each scroll event. */
  recordAnchor: (offset: number) => void;
  /** Called when the content size changes. */
  retryScroll: () => void;
}

/**
 * Scrolls to `initialItemIndex`, keeps the first visible item in view when `rows` change, and
 * reveals the last viewed item when a viewer closes.
 */
export function useScrollAnchor(
  listRef: GridListRef,
  rows: readonly GridRow[],
  items: readonly MediaItem[],
  initialItemIndex: number,
  viewportHeight: number,
): ScrollAnchorHandlers {
  const [initialAnchor] = useState(() =>
    createAnchor(rows, items, getItemOffset(rows, initialItemIndex)),
  );
  const anchorRef = useRef(initialAnchor);
  // A scroll command can reach the native view before its new content size does, and be clamped.
  const pendingOffsetRef = useRef<number | null>(null);

  const scrollToOffset = useCallback(
    (offset: number) => {
      const list = listRef.current;
      if (!list || Math.abs(offset - list.getAbsoluteLastScrollOffset()) < 1) return;
      pendingOffsetRef.current = offset;
      list.scrollToOffset({ offset, animated: false });
    },
    [listRef],
  );

  useLayoutEffect(() => {
    if (anchorRef.current) scrollToOffset(getAnchorOffset(rows, items, anchorRef.current));
  }, [scrollToOffset, rows, items]);

  useViewerClose((itemId) => {
    const itemIndex = items.findIndex((item) => item.id === itemId);
    const offset = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    if (itemIndex >= 0) scrollToOffset(getRevealOffset(rows, itemIndex, offset, viewportHeight));
  });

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
