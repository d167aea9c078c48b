import { useEffect, useImperativeHandle, useRef } from "react";
import type { ReactNode, Ref } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ResumableZoom, useTransformationState } from "react-native-zoom-toolkit";
import type { ResumableZoomRefType, SwipeDirection } from "react-native-zoom-toolkit";

import { MAX_SCALE } from "../../lib/viewer/geometry";
import type { Point, Size } from "../../lib/viewer/geometry";

const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this scale looks unzoomed, so it must not block paging. */
const MIN_ZOOMED_SCALE = 1.05;
/** The library's long press cannot be disabled, and on activation it cancels every other gesture. */
const LONG_PRESS_DURATION_MS = 3_600_000;

export interface ZoomHandle {
  /** `focus` is a viewport point, and defaults to the center. */
  toggleZoom: (focus?: Point) => void;
}

/** Connects the current page to the viewer. A page without it returns to scale 1. */
export interface ZoomControl {
  ref: Ref<ZoomHandle>;
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
  /** Called for a flick that ends at the edge of zoomed content. */
  onEdgeSwipe: (direction: SwipeDirection) => void;
}

interface ZoomableProps extends Partial<ZoomControl> {
  viewport: Size;
  /** The size of `children` at scale 1. */
  size: Size;
  children: ReactNode;
}

/** Pinch and pan. The library's own taps are off, because its double tap jumps to `MAX_SCALE`. */
export function Zoomable({
  ref,
  viewport,
  size,
  isZoomed = false,
  onZoomedChange,
  onEdgeSwipe,
  children,
}: ZoomableProps): ReactNode {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const { onUpdate, state } = useTransformationState("common");
  const { scale } = state;
  const isCurrent = onZoomedChange !== undefined;

  useAnimatedReaction(
    () => scale.get() >= MIN_ZOOMED_SCALE,
    (isScaled, wasScaled) => {
      if (onZoomedChange && isScaled !== wasScaled) scheduleOnRN(onZoomedChange, isScaled);
    },
  );
  useEffect(() => () => onZoomedChange?.(false), [onZoomedChange]);
  useEffect(() => {
    if (!isCurrent) zoomRef.current?.reset();
  }, [isCurrent]);

  useImperativeHandle(ref, () => ({
    toggleZoom(focus) {
      const contentFocus = focus && {
        x: focus.x - (viewport.width - size.width) / 2,
        y: focus.y - (viewport.height - size.height) / 2,
      };
      if (isZoomed) zoomRef.current?.reset();
      else zoomRef.current?.zoom(DOUBLE_TAP_SCALE, contentFocus);
    },
  }));

  function reportSwipe(direction: SwipeDirection): void {
    "worklet";
    if (onEdgeSwipe) scheduleOnRN(onEdgeSwipe, direction);
  }

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      scaleMode="clamp"
      tapsEnabled={false}
      panEnabled={isZoomed}
      longPressDuration={LONG_PRESS_DURATION_MS}
      onUpdate={onUpdate}
      onSwipe={reportSwipe}
      style={viewport}
    >
      {children}
    </ResumableZoom>
  );
}
