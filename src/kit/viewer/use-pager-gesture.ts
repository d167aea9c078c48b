import { Gesture } from "react-native-gesture-handler";
import type { ComposedGesture, PanGesture, PinchGesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, withDecay, withTiming } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  DOUBLE_TAP_SCALE,
  getDragMode,
  getPageStep,
  getPanLimits,
  getPullDirection,
  scaleZoom,
  translateZoom,
} from "../../lib/viewer/geometry";
import type { DragMode, ZoomFrame } from "../../lib/viewer/geometry";
import { SETTLE_TIMING } from "./timing";
import { animateZoom, getZoom, setZoom } from "./use-zoom";
import type { ZoomValues } from "./use-zoom";

const TOUCH_SLOP = 10;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_DELAY_MS = 250;

/** Worklets copy what they capture, so this holds no items. */
interface PagerGestureOptions {
  itemId: string;
  frame: ZoomFrame;
  zoomValues: ZoomValues;
  /** The fractional page number at the viewport's center. */
  scrollPosition: SharedValue<number>;
  /** The vertical distance of a pull. Down is positive. */
  pullDistance: SharedValue<number>;
  firstPage: number;
  lastPage: number;
  onPageChange: (page: number) => void;
  onTap: () => void;
  onPullDown: () => void;
  onPullUp: () => void;
}

function useDragGesture(options: PagerGestureOptions): PanGesture {
  const { itemId, frame, scrollPosition, pullDistance, firstPage, lastPage } = options;
  const { zoomValues, onPageChange, onPullDown, onPullUp } = options;
  const currentPage = useSharedValue(0);
  const mode = useSharedValue<DragMode>("pan");
  const touchOrigin = useSharedValue({ x: 0, y: 0 });

  function settlePage(step: number): void {
    "worklet";
    const page = clamp(currentPage.get() + step, firstPage, lastPage);
    scrollPosition.set(withTiming(page, SETTLE_TIMING));
    if (page !== currentPage.get()) scheduleOnRN(onPageChange, page);
    currentPage.set(page);
  }

  function settlePull(direction: number): void {
    "worklet";
    pullDistance.set(withTiming(direction > 0 ? frame.viewport.height : 0, SETTLE_TIMING));
    if (direction !== 0) scheduleOnRN(direction > 0 ? onPullDown : onPullUp);
  }

  function settlePan(velocityX: number, velocityY: number): void {
    "worklet";
    const { x, y } = zoomValues;
    const limits = getPanLimits(frame, getZoom(zoomValues, itemId).scale);
    if (limits.x > 0) x.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }));
    if (limits.y > 0) y.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }));
  }

  return Gesture.Pan()
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin((event) => touchOrigin.set({ x: event.x, y: event.y }))
    .onStart((event) => {
      // The event's translation restarts from 0 on activation, so it gives no direction.
      const direction = { x: event.x - touchOrigin.get().x, y: event.y - touchOrigin.get().y };
      mode.set(getDragMode(frame, getZoom(zoomValues, itemId), direction));
    })
    .onChange(({ changeX, changeY, translationY, numberOfPointers }) => {
      if (numberOfPointers > 1 && mode.get() !== "pan") {
        settlePage(0);
        settlePull(0);
        mode.set("pan");
      }
      if (mode.get() === "pan") {
        const zoom = getZoom(zoomValues, itemId);
        setZoom(zoomValues, itemId, translateZoom(frame, zoom, { x: changeX, y: changeY }));
      } else if (mode.get() === "page") {
        const position = scrollPosition.get() - changeX / frame.viewport.width;
        scrollPosition.set(clamp(position, firstPage, lastPage));
      } else {
        pullDistance.set(translationY);
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
      if (mode.get() === "pan") {
        settlePan(velocityX, velocityY);
      } else if (mode.get() === "page") {
        settlePage(isCompleted ? getPageStep(translationX, velocityX, frame.viewport.width) : 0);
      } else {
        settlePull(isCompleted ? getPullDirection(translationY, velocityY) : 0);
      }
    });
}

function createPinchGesture({ itemId, frame, zoomValues }: PagerGestureOptions): PinchGesture {
  return Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const zoom = getZoom(zoomValues, itemId);
    const focus = { x: focalX, y: focalY };
    setZoom(zoomValues, itemId, scaleZoom(frame, zoom, zoom.scale * scaleChange, focus));
  });
}

function createTapGestures({
  itemId,
  frame,
  zoomValues,
  onTap,
}: PagerGestureOptions): ComposedGesture {
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onStart(({ x, y }) => {
      const zoom = getZoom(zoomValues, itemId);
      const targetScale = zoom.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateZoom(zoomValues, itemId, scaleZoom(frame, zoom, targetScale, { x, y }));
    });
  const singleTap = Gesture.Tap()
    .maxDistance(TOUCH_SLOP)
    .onStart(() => scheduleOnRN(onTap));
  return Gesture.Exclusive(doubleTap, singleTap);
}

export function usePagerGesture(options: PagerGestureOptions): ComposedGesture {
  return Gesture.Race(
    Gesture.Simultaneous(useDragGesture(options), createPinchGesture(options)),
    createTapGestures(options),
  );
}
