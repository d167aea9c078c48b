import { useEffect, useMemo, useState } from "react";
import { useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { NO_ZOOM } from "../../lib/viewer/geometry";
import type { Size, Zoom } from "../../lib/viewer/geometry";
import { SETTLE_TIMING } from "./timing";

/** The zoom of the item `itemId`. Every other item has none. */
export interface ZoomValues {
  itemId: SharedValue<string>;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
}

export function getZoom(values: ZoomValues, itemId: string): Zoom {
  "worklet";
  if (itemId !== values.itemId.get()) return NO_ZOOM;
  return { scale: values.scale.get(), x: values.x.get(), y: values.y.get() };
}

export function setZoom(values: ZoomValues, itemId: string, zoom: Zoom): void {
  "worklet";
  values.itemId.set(itemId);
  values.scale.set(zoom.scale);
  values.x.set(zoom.x);
  values.y.set(zoom.y);
}

export function animateZoom(values: ZoomValues, itemId: string, zoom: Zoom): void {
  "worklet";
  if (itemId !== values.itemId.get()) setZoom(values, itemId, NO_ZOOM);
  values.scale.set(withTiming(zoom.scale, SETTLE_TIMING));
  values.x.set(withTiming(zoom.x, SETTLE_TIMING));
  values.y.set(withTiming(zoom.y, SETTLE_TIMING));
}

/** The zoom resets when `currentItemId` or the viewport's size changes. */
export function useZoom(
  currentItemId: string,
  viewport: Size,
): { zoomValues: ZoomValues; isZoomed: boolean } {
  const itemId = useSharedValue(currentItemId);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const zoomValues = useMemo(() => ({ itemId, scale, x, y }), [itemId, scale, x, y]);
  const [zoomedItemId, setZoomedItemId] = useState<string | null>(null);

  useAnimatedReaction(
    () => (scale.get() > 1 ? itemId.get() : null),
    (currentId, previousId) => {
      if (currentId !== previousId) scheduleOnRN(setZoomedItemId, currentId);
    },
  );

  useEffect(() => {
    animateZoom(zoomValues, zoomValues.itemId.get(), NO_ZOOM);
  }, [zoomValues, currentItemId, viewport.width, viewport.height]);

  return { zoomValues, isZoomed: zoomedItemId === currentItemId };
}
