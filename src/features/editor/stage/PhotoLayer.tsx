import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { centerInRect } from "../../../lib/editor/geometry";
import type { Preview } from "../../../lib/editor/preview/preview";
import { orientSize, projectRect } from "../../../lib/editor/viewport";
import { FrameImage } from "./FrameImage";
import { getRectStyle } from "./stage-layout";
import type { StageLayout } from "./stage-layout";

interface PhotoLayerProps extends StageLayout {
  preview: Preview;
}

/** Positions the latest frame by its own region, so it stays aligned while the next one renders. */
export function PhotoLayer({ preview, viewport, photoRect }: PhotoLayerProps): ReactNode {
  const frame = useStore(preview.store, (state) => state.frame);
  const isRendering = useStore(preview.store, (state) => state.renderStatus === "rendering");
  const { orientation } = viewport;
  const orientedRect = projectRect(viewport, frame.region);
  const uprightRect = centerInRect(orientSize(orientedRect, orientation), orientedRect);
  return (
    <View
      accessible
      role="img"
      aria-label="Edited photo"
      aria-busy={isRendering}
      style={[getRectStyle(photoRect), styles.photo]}
    >
      <FrameImage
        uri={frame.uri}
        orientation={orientation}
        contentFit="fill"
        style={getRectStyle(uprightRect)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ photo: { overflow: "hidden" } });
