import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  useAnimatedStyle,
} from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "../controls/Text";
import { FocusedStatusLine } from "../layout/Screen";
import { durationMs, radius, size, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";
import { fontFamily } from "../theme/typography";

/** The downward pull at which the bars have faded out. */
const FADE_DISTANCE = 120;
const FADE_ANIMATIONS = {
  entering: FadeIn.duration(durationMs.change),
  exiting: FadeOut.duration(durationMs.change),
};

/** A floating label for the top bar. */
export function TitlePill({ title, detail }: { title: string; detail: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.pill}>
      <Text role="heading" variant="note" numberOfLines={1} style={styles.pillTitle}>
        {title}
      </Text>
      <Text variant="note" color="textSecondary" numberOfLines={1}>
        {detail}
      </Text>
    </View>
  );
}

interface ViewerBarsProps {
  isVisible: boolean;
  pullDistance: SharedValue<number>;
  /** Floating controls, spread along the top edge. */
  top: ReactNode;
  /** Rows on an opaque panel at the bottom edge. */
  bottom: ReactNode;
}

/** The controls over a full-screen picture. The status line stays when they are hidden. */
export function ViewerBars({ isVisible, pullDistance, top, bottom }: ViewerBarsProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.max(0, pullDistance.get()) / FADE_DISTANCE),
  }));
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <Animated.View pointerEvents="box-none" style={[styles.overlay, fadeStyle]}>
        {isFocused && !isVisible && <StatusBar hidden style="light" />}
        {/* An entering view keeps its first frame, and the inset grows as the status bar returns. */}
        <View
          collapsable={false}
          pointerEvents="box-none"
          style={[styles.topPosition, sideInsets, { top: insets.top }]}
        >
          {isVisible && (
            <Animated.View {...FADE_ANIMATIONS} pointerEvents="box-none" style={styles.top}>
              {top}
            </Animated.View>
          )}
        </View>
        <View style={[sideInsets, !isVisible && { marginBottom: insets.bottom }]}>
          <FocusedStatusLine />
        </View>
        {isVisible && (
          <Animated.View
            {...FADE_ANIMATIONS}
            style={[styles.bottom, sideInsets, { paddingBottom: insets.bottom }]}
          >
            {bottom}
          </Animated.View>
        )}
      </Animated.View>
    </LayoutAnimationConfig>
  );
}

const useStyles = createThemedStyles((palette) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: "flex-end" },
  topPosition: { position: "absolute", left: space.md, right: space.md },
  top: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.sm,
    paddingTop: space.sm,
  },
  bottom: { backgroundColor: palette.background },
  pill: {
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.lg,
    backgroundColor: palette.surfaceOverlay,
    borderColor: palette.border,
    borderRadius: radius.control,
    borderWidth: size.border,
  },
  pillTitle: { fontFamily: fontFamily.semibold },
}));
