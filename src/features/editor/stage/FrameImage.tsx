import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { formatInkColor } from "../../../lib/editor/marks";
import type { Orientation } from "../../../lib/editor/viewport";

interface FrameImageProps {
  uri: string;
  orientation: Orientation;
  contentFit: "cover" | "fill";
  /** Lays the image out before `orientation` is applied about its center. */
  style: StyleProp<ViewStyle>;
}

/** Shows a preview frame, and keeps it out of the image caches. */
export function FrameImage({ uri, orientation, contentFit, style }: FrameImageProps): ReactNode {
  // Transforms apply from last to first.
  const transform = [
    { rotate: `${90 * orientation.quarterTurns}deg` },
    { scaleX: orientation.isMirrored ? -1 : 1 },
  ];
  return (
    <View
      style={[
        style,
        styles.frame,
        uri.startsWith("data:image/png") && styles.backdrop,
        { transform },
      ]}
    >
      <Image
        source={{ uri }}
        cachePolicy="none"
        allowDownscaling={false}
        contentFit={contentFit}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none" },
  // Transparency is white in the saved copy.
  backdrop: { backgroundColor: formatInkColor("white") },
});
