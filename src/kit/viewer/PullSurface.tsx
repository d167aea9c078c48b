import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getReleaseDirection } from "../../lib/viewer/geometry";
import type { Point } from "../../lib/viewer/geometry";
import { useAppNavigation } from "../routes";
import { DRAG_ACTIVATION_OFFSETS, SETTLE_TIMING } from "./motion";

const PULL_THRESHOLD = 100;
const TAP_SLOP = 10;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_DELAY_MS = 250;
/** The share of its size that the content loses when it is pulled down by `viewportHeight`. */
const PULL_SHRINK = 0.5;

interface PullSurfaceProps {
  viewportHeight: number;
  /** The vertical distance of the drag. Down is positive. */
  pullDistance: SharedValue<number>;
  isPullEnabled?: boolean;
  onTap: () => void;
  onDoubleTap?: (point: Point) => void;
  onPullUp?: () => void;
  children: ReactNode;
}

/** Handles taps and vertical drags. `children` follow the drag, and a pull down closes the screen. */
export function PullSurface({
  viewportHeight,
  pullDistance,
  isPullEnabled = true,
  onTap,
  onDoubleTap,
  onPullUp,
  children,
}: PullSurfaceProps): ReactNode {
  const navigation = useAppNavigation();
  const minDistance = onPullUp ? -viewportHeight : 0;

  function closeScreen(): void {
    navigation.goBack();
  }

  const pull = Gesture.Pan()
    .enabled(isPullEnabled)
    .activeOffsetY(DRAG_ACTIVATION_OFFSETS)
    .maxPointers(1)
    .onUpdate(({ translationY }) => pullDistance.set(Math.max(minDistance, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const direction = isCompleted
        ? getReleaseDirection(translationY, velocityY, PULL_THRESHOLD)
        : 0;
      pullDistance.set(withTiming(direction > 0 ? viewportHeight : 0, SETTLE_TIMING));
      if (direction > 0) scheduleOnRN(closeScreen);
      if (direction < 0 && onPullUp) scheduleOnRN(onPullUp);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP)
    .runOnJS(true)
    .onStart(({ x, y }) => onDoubleTap?.({ x, y }));
  const singleTap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onStart(() => onTap());
  // A disabled gesture never fails, so a tap that waits for it would never activate.
  const taps = onDoubleTap ? Gesture.Exclusive(doubleTap, singleTap) : singleTap;

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: pullDistance.get() },
      { scale: 1 - (PULL_SHRINK * Math.max(0, pullDistance.get())) / viewportHeight },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pull, taps)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
