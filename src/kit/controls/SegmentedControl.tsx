import type { ReactNode } from "react";
import { View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { radius, size, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";
import { fontFamily } from "../theme/typography";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  /** A `detail` is a second line under the label. */
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const heightStyle = options.some((option) => option.detail !== undefined) && styles.twoLines;
  return (
    <View role="tablist" aria-label={label} style={[styles.track, heightStyle, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, heightStyle]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="note"
                color={isSelected ? "text" : "textSecondary"}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.detail !== undefined && (
                <Text variant="note" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
                  {option.detail}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexDirection: "row",
    alignItems: "center",
    height: size.touchTarget,
    paddingHorizontal: space.xs - size.border,
    backgroundColor: palette.surfaceOverlay,
    borderColor: palette.border,
    borderRadius: radius.control,
    borderWidth: size.border,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touchTarget,
    height: size.touchTarget,
    paddingVertical: space.xs,
  },
  twoLines: { height: size.bar },
  segment: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.detail,
  },
  selectedSegment: { backgroundColor: palette.selection },
  label: { fontFamily: fontFamily.semibold },
}));
