import type { Identified } from "../grid/media-item";

/** The current item of a list that can change. */
export interface ListCursor<Item> {
  items: readonly Item[];
  /** 0 when `items` is empty. */
  index: number;
  /** The id of the item that was current until it left the list. */
  removedId?: string;
}

/** Returns the index in `items` of the first of `ids` that it contains. */
function findFirstIndex(
  items: readonly Identified[],
  ids: readonly (string | undefined)[],
): number | undefined {
  for (const id of ids) {
    const index = id === undefined ? -1 : items.findIndex((item) => item.id === id);
    if (index >= 0) return index;
  }
  return undefined;
}

export function createCursor<Item extends Identified>(
  items: readonly Item[],
  itemId: string,
): ListCursor<Item> {
  const index = findFirstIndex(items, [itemId]);
  return index === undefined ? { items, index: 0, removedId: itemId } : { items, index };
}

export function moveCursor<Item>(cursor: ListCursor<Item>, offset: number): ListCursor<Item> {
  const index = cursor.index + offset;
  return cursor.items[index] ? { items: cursor.items, index } : cursor;
}

/**
 * Follows the current item into `items`, a new version of the list. When the item has left, the
 * cursor moves to a neighbor, and it moves back if the item returns, as it does after Undo.
 */
export function updateCursor<Item extends Identified>(
  cursor: ListCursor<Item>,
  items: readonly Item[],
): ListCursor<Item> {
  const restoredIndex = findFirstIndex(items, [cursor.removedId]);
  if (restoredIndex !== undefined) return { items, index: restoredIndex };

  const currentId = cursor.items[cursor.index]?.id;
  const currentIndex = findFirstIndex(items, [currentId]);
  if (currentIndex !== undefined) return { ...cursor, items, index: currentIndex };

  const neighborIds = [cursor.items[cursor.index + 1]?.id, cursor.items[cursor.index - 1]?.id];
  const nearestIndex = Math.max(0, Math.min(cursor.index, items.length - 1));
  return { items, index: findFirstIndex(items, neighborIds) ?? nearestIndex, removedId: currentId };
}
