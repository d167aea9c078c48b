import type { ViewStyle } from "react-native";

import { space } from "../../../kit/theme/metrics";
import { centerInRect, getBounds } from "../../../lib/editor/geometry";
import type { Rect, Size } from "../../../lib/editor/geometry";
import { fitViewport, getOutputSize } from "../../../lib/editor/viewport";
import type { Orientation, Viewport } from "../../../lib/editor/viewport";

/** Leaves room for a finger on a crop handle, clear of the system's edge gestures. */
const STAGE_PADDING = space.xl;

export interface StageLayout {
  /** Maps source pixels to points inside `photoRect`. */
  viewport: Viewport;
  /** In the stage's coordinates. */
  photoRect: Rect;
}

export function getStageLayout(
  stageSize: Size,
  region: Rect,
  orientation: Orientation,
): StageLayout {
  const viewport = fitViewport(region, orientation, {
    width: Math.max(1, stageSize.width - 2 * STAGE_PADDING),
    height: Math.max(1, stageSize.height - 2 * STAGE_PADDING),
  });
  return { viewport, photoRect: centerInRect(getOutputSize(viewport), getBounds(stageSize)) };
}

export function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: "absolute", left: x, top: y, width, height };
}
