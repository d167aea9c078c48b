import { useCallback, useState } from "react";

import type { MediaItem } from "../../lib/grid/media-item";
import { createCursor, moveCursor, updateCursor } from "../../lib/viewer/list-cursor";

export interface ViewerPosition<Item> {
  items: readonly Item[];
  index: number;
  /** Undefined when `items` is empty. */
  item: Item | undefined;
  /** Ignores an `offset` that leaves the list. */
  moveBy: (offset: number) => void;
}

/** Tracks the viewer's item by id. `items` must keep its identity while its content is unchanged. */
export function useViewerPosition<Item extends MediaItem>(
  items: readonly Item[],
  initialItemId: string,
): ViewerPosition<Item> {
  const [storedCursor, setCursor] = useState(() => createCursor(items, initialItemId));
  const cursor = storedCursor.items === items ? storedCursor : updateCursor(storedCursor, items);
  if (cursor !== storedCursor) setCursor(cursor);

  const moveBy = useCallback((offset: number) => {
    setCursor((current) => moveCursor(current, offset));
  }, []);

  return { items, index: cursor.index, item: items[cursor.index], moveBy };
}
