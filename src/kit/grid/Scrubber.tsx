import { useEffect, useEffectEvent, useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getAdjustableProps } from "../controls/adjustable-props";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { radius, size, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";

const ACCESSIBILITY_STEP = 0.05;

interface ScrubberProps {
  viewportHeight: number;
  /** The list's scroll position, from 0 to 1. */
  scrollFraction: SharedValue<number>;
  /** The position that a screen reader announces. It changes less often than `scrollFraction`. */
  announcedFraction: number;
  getLabel: (fraction: number) => string;
  onScrub: (fraction: number) => void;
}

/** A handle on the trailing edge. It follows the finger on the UI thread while the list catches up. */
export function Scrubber({
  viewportHeight,
  scrollFraction,
  announcedFraction,
  getLabel,
  onScrub,
}: ScrubberProps): ReactNode {
  const styles = useStyles();
  const trackHeight = viewportHeight - size.touchTarget;
  const startFraction = useSharedValue(0);
  const dragFraction = useSharedValue<number | null>(null);
  const [targetFraction, setTargetFraction] = useState<number | null>(null);

  // Passing through state merges the moves that arrive while the list renders the previous jump.
  const scrubTo = useEffectEvent(onScrub);
  useEffect(() => {
    if (targetFraction !== null) scrubTo(targetFraction);
  }, [targetFraction]);

  function finishScrub(fraction: number): void {
    setTargetFraction(null);
    onScrub(fraction);
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onStart(() => {
      startFraction.set(scrollFraction.get());
    })
    .onUpdate(({ translationY }) => {
      const fraction = clamp(startFraction.get() + translationY / trackHeight, 0, 1);
      dragFraction.set(fraction);
      scheduleOnRN(setTargetFraction, fraction);
    })
    .onFinalize(() => {
      const fraction = dragFraction.get();
      if (fraction === null) return;
      scrollFraction.set(fraction);
      dragFraction.set(null);
      scheduleOnRN(finishScrub, fraction);
    });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (dragFraction.get() ?? scrollFraction.get()) * trackHeight }],
  }));

  function scrubByStep(direction: number): void {
    onScrub(clamp(scrollFraction.get() + direction * ACCESSIBILITY_STEP, 0, 1));
  }

  return (
    <Animated.View style={[styles.scrubber, positionStyle]}>
      {targetFraction !== null && (
        <View style={styles.label}>
          <Text variant="button" color="background">
            {getLabel(targetFraction)}
          </Text>
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View
          {...getAdjustableProps(scrubByStep)}
          aria-label="Scrubber"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(announcedFraction * 100)}
          aria-valuetext={getLabel(announcedFraction)}
          style={styles.target}
        >
          <View style={styles.handle}>
            <Icon name="chevron-expand-outline" size={size.smallIcon} />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrubber: {
    position: "absolute",
    top: 0,
    end: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xl,
    pointerEvents: "box-none",
  },
  label: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.text,
    borderRadius: radius.round,
  },
  target: {
    alignItems: "flex-end",
    width: size.touchTarget,
    height: size.touchTarget,
    padding: space.xs,
  },
  handle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    width: space.xl,
    backgroundColor: palette.surfaceOverlay,
    borderColor: palette.border,
    borderRadius: radius.control,
    borderWidth: size.border,
  },
}));
