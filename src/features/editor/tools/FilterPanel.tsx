import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Text } from "../../../kit/controls/Text";
import { Touchable } from "../../../kit/controls/Touchable";
import { radius, size, space } from "../../../kit/theme/metrics";
import { createThemedStyles } from "../../../kit/theme/themed-styles";
import { FILTER_NAMES } from "../../../lib/editor/color-matrix";
import type { FilterName } from "../../../lib/editor/color-matrix";
import type { EditHistory } from "../../../lib/editor/history";
import type { Preview } from "../../../lib/editor/preview/preview";
import { setColor } from "../../../lib/editor/recipe";
import { FrameImage } from "../stage/FrameImage";

const FILTER_LABELS: Record<FilterName, string> = {
  none: "None",
  mono: "Mono",
  sepia: "Sepia",
  warm: "Warm",
  cool: "Cool",
  vivid: "Vivid",
};

const OPTION_WIDTH = 78;

interface FilterPanelProps {
  history: EditHistory;
  preview: Preview;
  /** Wraps the filters in rows instead of scrolling them. */
  isGrid: boolean;
}

export function FilterPanel({ history, preview, isGrid }: FilterPanelProps): ReactNode {
  const styles = useStyles();
  const { color, orientation } = useStore(history.store, (state) => state.recipe);
  const filterFrames = useStore(preview.store, (state) => state.filterFrames);
  const options = FILTER_NAMES.map((filter) => {
    const isSelected = filter === color.filter;
    const uri = filterFrames[filter]?.uri;
    return (
      <Touchable
        key={filter}
        role="radio"
        aria-checked={isSelected}
        onPress={() => history.applyChange((recipe) => setColor(recipe, { filter }))}
        style={styles.option}
      >
        <View style={[styles.outline, isSelected && styles.selectedOutline]}>
          <View style={styles.thumbnail}>
            {uri !== undefined && (
              <FrameImage
                uri={uri}
                orientation={orientation}
                contentFit="cover"
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        </View>
        <Text variant="caption" color={isSelected ? "text" : "textSecondary"} isCentered>
          {FILTER_LABELS[filter]}
        </Text>
      </Touchable>
    );
  });
  return (
    <View role="radiogroup" aria-label="Filter" style={isGrid ? styles.grid : styles.strip}>
      {isGrid ? (
        options
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.stripContent}
        >
          {options}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.xs },
  strip: { marginHorizontal: -space.page },
  stripContent: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.page,
  },
  option: { width: OPTION_WIDTH, gap: space.xs },
  outline: {
    padding: size.border,
    borderColor: "transparent",
    borderRadius: radius.control,
    borderWidth: 2 * size.border,
  },
  selectedOutline: { borderColor: palette.text },
  thumbnail: {
    aspectRatio: 1,
    overflow: "hidden",
    backgroundColor: palette.placeholder,
    borderRadius: radius.detail,
  },
}));
