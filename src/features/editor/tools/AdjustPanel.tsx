import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Slider } from "../../../kit/controls/Slider";
import { Text } from "../../../kit/controls/Text";
import { Touchable } from "../../../kit/controls/Touchable";
import { size, space } from "../../../kit/theme/metrics";
import { createThemedStyles } from "../../../kit/theme/themed-styles";
import { MAX_ADJUSTMENT } from "../../../lib/editor/color-matrix";
import type { EditHistory } from "../../../lib/editor/history";
import { setColor } from "../../../lib/editor/recipe";

const ADJUSTMENTS = [
  { name: "brightness", label: "Brightness" },
  { name: "contrast", label: "Contrast" },
  { name: "saturation", label: "Saturation" },
] as const;

/** Fits the longest label at the largest text size. */
const LABEL_WIDTH = 88;

interface AdjustmentRowProps {
  history: EditHistory;
  adjustment: (typeof ADJUSTMENTS)[number];
}

function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace("-", "−");
}

function AdjustmentRow({ history, adjustment: { name, label } }: AdjustmentRowProps): ReactNode {
  const styles = useStyles();
  const value = useStore(history.store, ({ recipe }) => recipe.color[name]);

  function setValue(nextValue: number, groupKey?: string): void {
    history.applyChange((recipe) => setColor(recipe, { [name]: nextValue }), groupKey);
  }

  return (
    <View style={styles.row}>
      <Text variant="note" style={styles.label}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={styles.originTick} />
        <Slider
          label={label}
          min={-MAX_ADJUSTMENT}
          max={MAX_ADJUSTMENT}
          value={value}
          onChange={(nextValue) => setValue(nextValue, name)}
          onChangeEnd={history.endGroup}
        />
      </View>
      <Touchable
        aria-label={`Reset ${name} from ${formatSigned(value)}`}
        disabled={value === 0}
        onPress={() => setValue(0)}
        style={styles.value}
      >
        <Text variant="note" color={value === 0 ? "textSecondary" : "text"}>
          {formatSigned(value)}
        </Text>
      </Touchable>
    </View>
  );
}

export function AdjustPanel({ history }: { history: EditHistory }): ReactNode {
  return ADJUSTMENTS.map((adjustment) => (
    <AdjustmentRow key={adjustment.name} history={history} adjustment={adjustment} />
  ));
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center" },
  label: { width: LABEL_WIDTH },
  track: { flex: 1, justifyContent: "center" },
  originTick: {
    position: "absolute",
    alignSelf: "center",
    width: 2 * size.border,
    height: space.md,
    backgroundColor: palette.textDisabled,
  },
  value: {
    alignItems: "flex-end",
    justifyContent: "center",
    width: size.touchTarget,
    height: size.touchTarget,
  },
}));
