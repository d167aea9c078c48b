import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../kit/controls/Text";
import { radius, space } from "../../../kit/theme/metrics";
import { onPhotoColors } from "../../../kit/theme/palettes";
import { createThemedStyles } from "../../../kit/theme/themed-styles";
import type { Size } from "../../../lib/editor/geometry";
import type { PreviewFrame } from "../../../lib/editor/preview/region-copy";
import { UPRIGHT } from "../../../lib/editor/viewport";
import { FrameImage } from "./FrameImage";
import { getRectStyle, getStageLayout } from "./stage-layout";

interface OriginalLayerProps {
  frame: PreviewFrame;
  stageSize: Size;
  isVisible: boolean;
}

/** Covers the stage with the unedited photo. It stays mounted, so that it appears without a delay. */
export function OriginalLayer({ frame, stageSize, isVisible }: OriginalLayerProps): ReactNode {
  const styles = useStyles();
  const { photoRect } = getStageLayout(stageSize, frame.region, UPRIGHT);
  return (
    <View aria-hidden={!isVisible} style={[styles.layer, !isVisible && styles.hidden]}>
      <FrameImage
        uri={frame.uri}
        orientation={UPRIGHT}
        contentFit="fill"
        style={getRectStyle(photoRect)}
      />
      {isVisible && (
        <View style={[styles.label, { marginTop: photoRect.y + space.sm }]}>
          <Text variant="micro">Original</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  layer: { ...StyleSheet.absoluteFill, backgroundColor: palette.background, pointerEvents: "none" },
  hidden: { opacity: 0 },
  label: {
    alignSelf: "center",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: onPhotoColors.background,
    borderRadius: radius.detail,
  },
}));
