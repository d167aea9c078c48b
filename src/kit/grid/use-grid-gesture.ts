import { useEffect, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import type { ComposedGesture } from "react-native-gesture-handler";

import type { GridRow } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import { getPinchedRowHeight } from "../../lib/grid/row-height";
import type { Selection } from "../../lib/grid/selection";
import { useServices } from "../hooks/use-services";
import { startDragSelection } from "./drag-selection";
import type { DragSelection } from "./drag-selection";
import type { GridListRef } from "./use-scroll-anchor";

export const LONG_PRESS_MS = 350;

/** Returns the grid's gestures: hold and drag to select, and pinch to change the row height. */
export function useGridGesture<Item extends MediaItem>(
  listRef: GridListRef,
  rows: readonly GridRow[],
  items: readonly Item[],
  selection: Selection<Item>,
): { gesture: ComposedGesture; isGestureActive: boolean } {
  const { device, settings } = useServices();
  const dragRef = useRef<DragSelection | null>(null);
  const [isGestureActive, setIsGestureActive] = useState(false);

  useEffect(() => () => dragRef.current?.endDrag(), []);

  /* oxlint-disable react/refs -- The gesture builder stores its callbacks and calls them on touch. */
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((event) => {
      const list = listRef.current;
      dragRef.current =
        list && startDragSelection({ list, rows, items, selection, system: device.system }, event);
      setIsGestureActive(true);
    })
    .onUpdate((event) => dragRef.current?.movePointer(event))
    .onEnd(() => {
      dragRef.current?.endDrag();
      setIsGestureActive(false);
    });
  /* oxlint-enable react/refs */

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => setIsGestureActive(true))
    .onEnd(({ scale }) => {
      setIsGestureActive(false);
      const gridRowHeight = getPinchedRowHeight(settings.store.getState().gridRowHeight, scale);
      settings.updateSettings({ gridRowHeight });
    });

  return { gesture: Gesture.Race(drag, pinch), isGestureActive };
}
