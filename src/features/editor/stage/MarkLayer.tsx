import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect as SvgRect } from "react-native-svg";

import type { Rect } from "../../../lib/editor/geometry";
import { formatInkColor } from "../../../lib/editor/marks";
import type { Mark } from "../../../lib/editor/marks";
import { getRectStyle } from "./stage-layout";

interface MarkLayerProps {
  /** In points inside `photoRect`. */
  marks: readonly Mark[];
  photoRect: Rect;
}

function MarkShape({ mark }: { mark: Mark }): ReactNode {
  const color = formatInkColor(mark.ink);
  if (mark.kind === "box") return <SvgRect {...mark.rect} fill={color} />;
  // The final segment gives a single point its round caps.
  const path = `M${mark.points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}h0.01`;
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={mark.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function MarkLayer({ marks, photoRect }: MarkLayerProps): ReactNode {
  return (
    <View aria-hidden style={[getRectStyle(photoRect), styles.layer]}>
      <Svg width="100%" height="100%">
        {marks.map((mark, index) => (
          <MarkShape key={index} mark={mark} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { overflow: "hidden", pointerEvents: "none" } });
