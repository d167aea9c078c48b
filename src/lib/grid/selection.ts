import { createStore } from "zustand/vanilla";

import type { ReadonlyStore } from "../store";
import type { Identified } from "./media-item";
import { getIds } from "./media-item";

interface SelectionState {
  /** True in selection mode, where a tap toggles a tile instead of opening it. */
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  /** The number of selectable items. */
  itemCount: number;
}

/** Multi-selection over the items of one grid. */
export interface Selection<Item extends Identified> {
  store: ReadonlyStore<SelectionState>;
  /** Sets the selectable items, and deselects those that are no longer among them. */
  setItems: (items: readonly Item[]) => void;
  /** In list order. */
  getSelectedItems: () => Item[];
  /** Enters selection mode and adds `items`, which may be empty. */
  selectItems: (items: readonly Item[]) => void;
  /** Deselects `items` when all of them are selected, and selects them otherwise. */
  toggleItems: (items: readonly Item[]) => void;
  toggleAll: () => void;
  /**
   * Selects the item at `anchorIndex` and returns a function that extends the range to another
   * index. Shrinking the range restores the selection from before the call.
   */
  startRange: (anchorIndex: number) => (focusIndex: number) => void;
  /** Deselects everything and leaves selection mode. */
  exitSelection: () => void;
}

export function createSelection<Item extends Identified>(): Selection<Item> {
  const store = createStore<SelectionState>(() => ({
    isActive: false,
    selectedIds: new Set(),
    itemCount: 0,
  }));
  let allItems: readonly Item[] = [];

  function getSelectedItems(): Item[] {
    const { selectedIds } = store.getState();
    return selectedIds.size === 0 ? [] : allItems.filter((item) => selectedIds.has(item.id));
  }

  function selectItems(items: readonly Item[], baseIds = store.getState().selectedIds): void {
    const selectedIds = new Set(baseIds);
    for (const item of items) selectedIds.add(item.id);
    store.setState({ isActive: true, selectedIds });
  }

  function deselectItems(items: readonly Item[]): void {
    const selectedIds = new Set(store.getState().selectedIds);
    for (const item of items) selectedIds.delete(item.id);
    store.setState({ selectedIds });
  }

  function toggleItems(items: readonly Item[]): void {
    const { selectedIds } = store.getState();
    if (items.every((item) => selectedIds.has(item.id))) deselectItems(items);
    else selectItems(items);
  }

  return {
    store,
    setItems(items) {
      allItems = items;
      store.setState({ selectedIds: new Set(getIds(getSelectedItems())), itemCount: items.length });
    },
    getSelectedItems,
    selectItems: (items) => selectItems(items),
    toggleItems,
    toggleAll: () => toggleItems(allItems),
    startRange(anchorIndex) {
      const baseIds = store.getState().selectedIds;
      const rangeItems = allItems;
      function extendRange(focusIndex: number): void {
        // After a list change the indexes would refer to other items.
        if (rangeItems !== allItems) return;
        const firstIndex = Math.min(anchorIndex, focusIndex);
        selectItems(rangeItems.slice(firstIndex, Math.max(anchorIndex, focusIndex) + 1), baseIds);
      }
      extendRange(anchorIndex);
      return extendRange;
    },
    exitSelection: () => store.setState({ isActive: false, selectedIds: new Set() }),
  };
}
