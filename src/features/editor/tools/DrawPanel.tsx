import type { ReactNode } from "react";
import { View } from "react-native";

import { SegmentedControl } from "../../../kit/controls/SegmentedControl";
import { Slider } from "../../../kit/controls/Slider";
import { Text } from "../../../kit/controls/Text";
import { Touchable } from "../../../kit/controls/Touchable";
import { radius, size, space } from "../../../kit/theme/metrics";
import { createThemedStyles } from "../../../kit/theme/themed-styles";
import { formatInkColor, MAX_PEN_WIDTH, MIN_PEN_WIDTH } from "../../../lib/editor/marks";
import type { Brush } from "../../../lib/editor/marks";

export const DEFAULT_BRUSH: Brush = { kind: "stroke", ink: "red", width: 8 };

const BRUSH_KINDS = [
  { value: "stroke", label: "Pen" },
  { value: "box", label: "Box" },
] as const;

const INKS = [
  { ink: "black", label: "Black" },
  { ink: "white", label: "White" },
  { ink: "red", label: "Red" },
  { ink: "yellow", label: "Yellow" },
  { ink: "green", label: "Green" },
  { ink: "blue", label: "Blue" },
] as const;

interface DrawPanelProps {
  brush: Brush;
  onChange: (brush: Brush) => void;
}

function PenWidth({ brush, onChange }: DrawPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Slider
        label="Pen width"
        min={MIN_PEN_WIDTH}
        max={MAX_PEN_WIDTH}
        value={brush.width}
        onChange={(width) => onChange({ ...brush, width })}
        style={styles.fill}
      />
      <Text variant="note" numberOfLines={1} adjustsFontSizeToFit style={styles.width}>
        {`${brush.width} px`}
      </Text>
    </>
  );
}

export function DrawPanel({ brush, onChange }: DrawPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View role="radiogroup" aria-label="Color" style={styles.row}>
        {INKS.map(({ ink, label }) => (
          <Touchable
            key={ink}
            role="radio"
            aria-label={label}
            aria-checked={ink === brush.ink}
            onPress={() => onChange({ ...brush, ink })}
            style={[styles.ink, ink === brush.ink && styles.selectedInk]}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: formatInkColor(ink) },
                ink === "black" && styles.outlinedSwatch,
              ]}
            />
          </Touchable>
        ))}
      </View>
      <View style={styles.row}>
        <SegmentedControl
          label="Drawing tool"
          options={BRUSH_KINDS}
          value={brush.kind}
          onChange={(kind) => onChange({ ...brush, kind })}
          style={styles.kinds}
        />
        {brush.kind === "stroke" ? (
          <PenWidth brush={brush} onChange={onChange} />
        ) : (
          <Text variant="note" color="textSecondary" style={styles.fill}>
            Drag over a face or a number to blank it out.
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { gap: space.lg },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  fill: { flex: 1 },
  ink: {
    width: size.touchTarget,
    height: size.touchTarget,
    padding: space.xs,
    borderColor: "transparent",
    borderRadius: radius.round,
    borderWidth: 2 * size.border,
  },
  selectedInk: { borderColor: palette.text },
  swatch: { flex: 1, borderRadius: radius.round },
  outlinedSwatch: { borderColor: palette.textSecondary, borderWidth: size.border },
  kinds: { width: 2 * size.bar, marginEnd: space.lg },
  width: { width: size.touchTarget, textAlign: "right" },
}));
