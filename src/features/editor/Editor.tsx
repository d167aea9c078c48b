import { useState } from "react";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { Text } from "../../kit/controls/Text";
import { Screen } from "../../kit/layout/Screen";
import { size, space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";
import type { Preview } from "../../lib/editor/preview/preview";
import type { EditorSession } from "../../lib/editor/session";
import { EditorHeader } from "./EditorHeader";
import { Stage } from "./stage/Stage";
import { AdjustPanel } from "./tools/AdjustPanel";
import { CropPanel } from "./tools/CropPanel";
import { DEFAULT_BRUSH, DrawPanel } from "./tools/DrawPanel";
import { FilterPanel } from "./tools/FilterPanel";
import { ToolTabs } from "./tools/ToolTabs";
import type { ToolName } from "./tools/ToolTabs";
import { useEditorExit } from "./use-editor-exit";

/** The same for every tool, so that the photo keeps its size when the tool changes. */
const PANEL_HEIGHT = 3 * size.touchTarget + space.sm;
const SIDEBAR_WIDTH = 320;
/** The window height from which two rows of filters fit in the sidebar. */
const MIN_FILTER_GRID_HEIGHT = 375;

function SaveNote({ preview, isEdited }: { preview: Preview; isEdited: boolean }): ReactNode {
  const styles = useStyles();
  const hasFailed = useStore(preview.store, ({ renderStatus }) => renderStatus === "failed");
  const note = isEdited
    ? "Save makes a new copy. The original stays."
    : "Make an edit to save a new copy.";
  return (
    <Text
      variant="note"
      color={hasFailed ? "danger" : "textSecondary"}
      isCentered
      style={styles.note}
    >
      {hasFailed ? "The preview is out of date. Free some storage." : note}
    </Text>
  );
}

export function Editor({ session }: { session: EditorSession }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [tool, setTool] = useState<ToolName>("crop");
  const [brush, setBrush] = useState(DEFAULT_BRUSH);
  const [isComparing, setIsComparing] = useState(false);
  const handleSave = useEditorExit(session);
  const { history, preview } = session;
  const isLandscape = width > height;

  const header = (
    <>
      <EditorHeader history={history} onSave={handleSave} onComparingChange={setIsComparing} />
      <SaveNote preview={preview} isEdited={handleSave !== undefined} />
    </>
  );
  return (
    <Screen header={!isLandscape && header}>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <Stage
          session={session}
          tool={tool}
          brush={brush}
          isComparing={isComparing}
          onComparingChange={setIsComparing}
        />
        <View style={isLandscape && styles.sidebar}>
          {isLandscape && header}
          <View style={[styles.panel, isLandscape && styles.sidebarPanel]}>
            {tool === "crop" && <CropPanel history={history} />}
            {tool === "filters" && (
              <FilterPanel
                history={history}
                preview={preview}
                isGrid={isLandscape && height >= MIN_FILTER_GRID_HEIGHT}
              />
            )}
            {tool === "adjust" && <AdjustPanel history={history} />}
            {tool === "draw" && <DrawPanel brush={brush} onChange={setBrush} />}
          </View>
          <ToolTabs value={tool} onChange={setTool} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  note: { paddingHorizontal: space.sm },
  body: { flex: 1 },
  landscapeBody: { flexDirection: "row" },
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderStartColor: palette.divider,
    borderStartWidth: size.border,
  },
  panel: {
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: size.maxContentWidth,
    minHeight: PANEL_HEIGHT,
    paddingHorizontal: space.page,
    paddingBottom: space.sm,
  },
  sidebarPanel: { flex: 1 },
}));
