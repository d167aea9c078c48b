import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

import { size } from "../../../kit/theme/metrics";
import { onPhotoColors } from "../../../kit/theme/palettes";
import type { Rect } from "../../../lib/editor/geometry";
import { getRectStyle } from "./stage-layout";

const HANDLE_LENGTH = 20;
const HANDLE_THICKNESS = 3;
const HANDLE_OFFSET = -HANDLE_THICKNESS;
const THIRDS_OPACITY = 0.4;

/** Each edge has a bar at both ends and one in the middle. Two end bars make a corner handle. */
const EDGE_STYLES: readonly ViewStyle[] = [
  { flexDirection: "row", alignItems: "flex-start" },
  { flexDirection: "row", alignItems: "flex-end" },
  { flexDirection: "column", alignItems: "flex-start" },
  { flexDirection: "column", alignItems: "flex-end" },
];

interface CropFrameProps {
  /** In points inside `photoRect`. */
  frame: SharedValue<Rect>;
  photoRect: Rect;
}

function EdgeHandles({ style }: { style: ViewStyle }): ReactNode {
  const barStyle = [
    styles.bar,
    style.flexDirection === "row" ? styles.horizontalBar : styles.verticalBar,
  ];
  return (
    <View style={[styles.edge, style]}>
      <View style={barStyle} />
      <View style={barStyle} />
      <View style={barStyle} />
    </View>
  );
}

/** The crop outline with its thirds and handles, amid four panes that dim the outside. */
export function CropFrame({ frame, photoRect }: CropFrameProps): ReactNode {
  const topPaneStyle = useAnimatedStyle(() => ({ height: frame.get().y }));
  const leftPaneStyle = useAnimatedStyle(() => ({ width: frame.get().x }));
  const outlineStyle = useAnimatedStyle(() => ({
    width: frame.get().width,
    height: frame.get().height,
  }));
  return (
    <View style={[getRectStyle(photoRect), styles.layer]}>
      <Animated.View style={[styles.pane, topPaneStyle]} />
      <View style={styles.middleRow}>
        <Animated.View style={[styles.pane, leftPaneStyle]} />
        <Animated.View role="img" aria-label="Crop frame" style={[styles.outline, outlineStyle]}>
          <View style={[styles.thirds, styles.verticalThirds]} />
          <View style={[styles.thirds, styles.horizontalThirds]} />
          {EDGE_STYLES.map((style, index) => (
            <EdgeHandles key={index} style={style} />
          ))}
        </Animated.View>
        <View style={[styles.pane, styles.fill]} />
      </View>
      <View style={[styles.pane, styles.fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
  pane: { backgroundColor: onPhotoColors.background },
  fill: { flex: 1 },
  middleRow: { flexDirection: "row", zIndex: 1 },
  outline: { zIndex: 1, borderColor: onPhotoColors.foreground, borderWidth: size.border },
  thirds: {
    ...StyleSheet.absoluteFill,
    borderColor: onPhotoColors.foreground,
    opacity: THIRDS_OPACITY,
  },
  verticalThirds: {
    left: "33.33%",
    right: "33.33%",
    borderLeftWidth: size.border,
    borderRightWidth: size.border,
  },
  horizontalThirds: {
    top: "33.33%",
    bottom: "33.33%",
    borderTopWidth: size.border,
    borderBottomWidth: size.border,
  },
  edge: {
    position: "absolute",
    top: HANDLE_OFFSET,
    right: HANDLE_OFFSET,
    bottom: HANDLE_OFFSET,
    left: HANDLE_OFFSET,
    justifyContent: "space-between",
  },
  bar: { flexShrink: 1, backgroundColor: onPhotoColors.foreground },
  horizontalBar: { width: HANDLE_LENGTH, height: HANDLE_THICKNESS },
  verticalBar: { width: HANDLE_THICKNESS, height: HANDLE_LENGTH },
});
