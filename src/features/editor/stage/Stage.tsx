import { useEffect } from "react";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useLayoutSize } from "../../../kit/hooks/use-layout-size";
import type { Size } from "../../../lib/editor/geometry";
import { projectMark } from "../../../lib/editor/marks";
import type { Brush } from "../../../lib/editor/marks";
import type { EditorSession } from "../../../lib/editor/session";
import type { ToolName } from "../tools/ToolTabs";
import { CropSurface } from "./CropSurface";
import { DrawSurface } from "./DrawSurface";
import { MarkLayer } from "./MarkLayer";
import { OriginalLayer } from "./OriginalLayer";
import { PhotoLayer } from "./PhotoLayer";
import { getStageLayout } from "./stage-layout";

interface StageProps {
  session: EditorSession;
  tool: ToolName;
  brush: Brush;
  isComparing: boolean;
  onComparingChange: (isComparing: boolean) => void;
}

function StageLayers({ stageSize, ...props }: StageProps & { stageSize: Size }): ReactNode {
  const { session, tool, brush, isComparing, onComparingChange } = props;
  const { history, preview } = session;
  const crop = useStore(history.store, ({ recipe }) => recipe.crop);
  const orientation = useStore(history.store, ({ recipe }) => recipe.orientation);
  const marks = useStore(history.store, ({ recipe }) => recipe.marks);
  const region = tool === "crop" ? preview.originalFrame.region : crop;
  const isEditingColor = tool === "filters" || tool === "adjust";
  const layout = getStageLayout(stageSize, region, orientation);

  // A subscription, so that a moving slider does not render the marks again.
  useEffect(() => {
    function requestFrame(): void {
      const { color } = history.store.getState().recipe;
      preview.requestFrame({ region, color, isEditingColor });
    }
    requestFrame();
    return history.store.subscribe(requestFrame);
  }, [history, preview, region, isEditingColor]);

  return (
    <>
      <PhotoLayer preview={preview} {...layout} />
      <MarkLayer
        marks={marks.map((mark) => projectMark(layout.viewport, mark))}
        photoRect={layout.photoRect}
      />
      {tool === "crop" && <CropSurface history={history} {...layout} />}
      {tool === "draw" && <DrawSurface history={history} brush={brush} {...layout} />}
      {isEditingColor && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPressIn={() => onComparingChange(true)}
          onPressOut={() => onComparingChange(false)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <OriginalLayer frame={preview.originalFrame} stageSize={stageSize} isVisible={isComparing} />
    </>
  );
}

/** The photo with its marks, under the touch surface of the current tool. */
export function Stage(props: StageProps): ReactNode {
  const [stageSize, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.stage}>
      {stageSize && <StageLayers stageSize={stageSize} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
