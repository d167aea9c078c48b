import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createStore, useStore } from "zustand";

import type { Point } from "../../../lib/editor/geometry";
import type { EditHistory } from "../../../lib/editor/history";
import { appendPoint, createMark, unprojectMark } from "../../../lib/editor/marks";
import type { Brush } from "../../../lib/editor/marks";
import { addMark } from "../../../lib/editor/recipe";
import { MarkLayer } from "./MarkLayer";
import type { StageLayout } from "./stage-layout";

interface DrawSurfaceProps extends StageLayout {
  history: EditHistory;
  brush: Brush;
}

/** Shows the mark under the finger, and adds it to the recipe when the finger lifts. */
export function DrawSurface({ history, brush, viewport, photoRect }: DrawSurfaceProps): ReactNode {
  // A store, because the finger can lift before React has rendered its last points.
  const [pointStore] = useState(() => createStore<readonly Point[]>(() => []));
  const activeMark = createMark(brush, useStore(pointStore), photoRect);

  function addPoint({ x, y }: Point): void {
    const point = { x: x - photoRect.x, y: y - photoRect.y };
    pointStore.setState((points) => appendPoint(points, point), true);
  }

  function commitMark(): void {
    const mark = createMark(brush, pointStore.getState(), photoRect);
    if (mark) history.applyChange((recipe) => addMark(recipe, unprojectMark(viewport, mark)));
    pointStore.setState([], true);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(commitMark);

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <MarkLayer marks={activeMark ? [activeMark] : []} photoRect={photoRect} />
      </View>
    </GestureDetector>
  );
}
