import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../../kit/controls/Button";
import { IconButton } from "../../../kit/controls/IconButton";
import { Text } from "../../../kit/controls/Text";
import { Touchable } from "../../../kit/controls/Touchable";
import { radius, size, space } from "../../../kit/theme/metrics";
import { usePalette } from "../../../kit/theme/theme";
import { createThemedStyles } from "../../../kit/theme/themed-styles";
import type { EditHistory } from "../../../lib/editor/history";
import {
  ASPECT_NAMES,
  flipPhoto,
  getAspectRatio,
  hasGeometryChanges,
  resetGeometry,
  rotateClockwise,
  setAspect,
} from "../../../lib/editor/recipe";
import type { AspectName } from "../../../lib/editor/recipe";
import { orientSize } from "../../../lib/editor/viewport";

interface AspectOptionProps {
  aspect: AspectName;
  isSelected: boolean;
  onPress: () => void;
}

function AspectOption({ aspect, isSelected, onPress }: AspectOptionProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "text" : "textSecondary";
  // Every shape has the same area.
  const stretch = Math.sqrt(getAspectRatio(aspect) ?? 1);
  const shapeStyle = {
    width: Math.round(size.smallIcon * stretch),
    height: Math.round(size.smallIcon / stretch),
    borderColor: usePalette()[color],
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.shapeSlot}>
        <View style={[styles.shape, shapeStyle, aspect === "free" && styles.freeShape]} />
      </View>
      <Text variant="caption" color={color}>
        {aspect === "free" ? "Free" : aspect}
      </Text>
    </Touchable>
  );
}

export function CropPanel({ history }: { history: EditHistory }): ReactNode {
  const styles = useStyles();
  const recipe = useStore(history.store, (state) => state.recipe);
  const { applyChange } = history;
  const { width, height } = orientSize(recipe.crop, recipe.orientation);
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <IconButton
          icon="refresh-outline"
          label="Rotate"
          onPress={() => applyChange(rotateClockwise)}
        />
        <IconButton
          icon="swap-horizontal-outline"
          label="Flip horizontal"
          onPress={() => applyChange((current) => flipPhoto(current, "horizontal"))}
        />
        <IconButton
          icon="swap-vertical-outline"
          label="Flip vertical"
          onPress={() => applyChange((current) => flipPhoto(current, "vertical"))}
        />
        <Text
          variant="note"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.dimensions}
        >
          {`${width} × ${height}`}
        </Text>
        {hasGeometryChanges(recipe) && (
          <Button variant="bare" label="Reset" onPress={() => applyChange(resetGeometry)} />
        )}
      </View>
      <View role="radiogroup" aria-label="Crop shape" style={styles.row}>
        {ASPECT_NAMES.map((aspect) => (
          <AspectOption
            key={aspect}
            aspect={aspect}
            isSelected={aspect === recipe.aspect}
            onPress={() => applyChange((current) => setAspect(current, aspect))}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center" },
  dimensions: { flex: 1, paddingEnd: space.xs, textAlign: "right" },
  option: {
    flex: 1,
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  selectedOption: { backgroundColor: palette.selection },
  shapeSlot: { justifyContent: "center", height: size.icon },
  shape: { borderRadius: radius.detail / 2, borderWidth: size.border },
  freeShape: { borderStyle: "dashed" },
}));
