/** Hermes does not implement `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns `previous` when it has the same elements as `items`, so that no grid is laid out again. */
export function reuseIfEqual<Item>(
  items: readonly Item[],
  previous: readonly Item[] = [],
): readonly Item[] {
  const isEqual =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isEqual ? previous : items;
}
