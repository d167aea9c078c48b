import { useMemo } from "react";
import { useStore } from "zustand";

import type { MediaRef } from "../device/media";
import type { Selection } from "../lib/grid/selection";

/** The assets that a command acts on: a grid's selection, or the viewer's current asset. */
export interface CommandTarget {
  assetIds: ReadonlySet<string>;
  /** Called on press only, because it may scan the whole list. */
  getAssets: () => readonly MediaRef[];
  /** Called once the command has been accepted, and not when the user cancels it. */
  onAccepted?: () => void;
}

export function useSelectionTarget(selection: Selection<MediaRef>): CommandTarget {
  return {
    assetIds: useStore(selection.store, (state) => state.selectedIds),
    getAssets: selection.getSelectedItems,
    onAccepted: selection.exitSelection,
  };
}

export function useAssetTarget(asset: MediaRef | undefined): CommandTarget {
  return useMemo(
    () => ({ assetIds: new Set(asset ? [asset.id] : []), getAssets: () => (asset ? [asset] : []) }),
    [asset],
  );
}
