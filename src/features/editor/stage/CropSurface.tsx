import { useLayoutEffect } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";

import { dragCropFrame, findCropHandle } from "../../../lib/editor/crop-drag";
import type { CropHandle } from "../../../lib/editor/crop-drag";
import type { Point, Rect } from "../../../lib/editor/geometry";
import type { EditHistory } from "../../../lib/editor/history";
import { getAspectRatio, setCrop } from "../../../lib/editor/recipe";
import { projectRect, unprojectRect } from "../../../lib/editor/viewport";
import { CropFrame } from "./CropFrame";
import type { StageLayout } from "./stage-layout";

interface CropSurfaceProps extends StageLayout {
  history: EditHistory;
}

interface CropDrag {
  handle: CropHandle;
  startFrame: Rect;
  startPoint: Point;
}

/** Moves the frame on the UI thread, and changes the recipe when the finger lifts. */
export function CropSurface({ history, viewport, photoRect }: CropSurfaceProps): ReactNode {
  const { crop, aspect } = useStore(history.store, (state) => state.recipe);
  const { x, y, width, height } = projectRect(viewport, crop);
  const frame = useSharedValue<Rect>({ x, y, width, height });
  const activeDrag = useSharedValue<CropDrag | null>(null);
  const constraints = { bounds: photoRect, ratio: getAspectRatio(aspect) };

  useLayoutEffect(() => {
    frame.set({ x, y, width, height });
  }, [frame, x, y, width, height]);

  function commitFrame(rect: Rect): void {
    history.applyChange((recipe) => setCrop(recipe, unprojectRect(viewport, rect)));
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      const startFrame = frame.get();
      const handle = findCropHandle(startFrame, {
        x: event.x - photoRect.x,
        y: event.y - photoRect.y,
      });
      activeDrag.set(handle && { handle, startFrame, startPoint: { x: event.x, y: event.y } });
    })
    .onUpdate((event) => {
      const drag = activeDrag.get();
      if (!drag) return;
      const delta = { x: event.x - drag.startPoint.x, y: event.y - drag.startPoint.y };
      frame.set(dragCropFrame(drag.startFrame, drag.handle, delta, constraints));
    })
    .onEnd(() => scheduleOnRN(commitFrame, frame.get()));

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <CropFrame frame={frame} photoRect={photoRect} />
      </View>
    </GestureDetector>
  );
}
