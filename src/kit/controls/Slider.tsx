import NativeSlider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { clamp } from "react-native-reanimated";

import { size } from "../theme/metrics";
import { usePalette } from "../theme/theme";
import { getAdjustableProps } from "./adjustable-props";

/** A screen reader crosses the range in at most this many steps. */
const MAX_ADJUST_STEP_COUNT = 40;

interface SliderProps {
  /** The accessible name. */
  label: string;
  min: number;
  max: number;
  /** 0 is continuous. */
  step?: number;
  value: number;
  /** What a screen reader announces. Defaults to `value`. */
  valueText?: string;
  onChange: (value: number) => void;
  /** Called when the finger lifts, and after each step of a screen reader. */
  onChangeEnd?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** The library treats `value={0}` as unset, so it receives a range shifted to start at 0. */
export function Slider({
  label,
  min,
  max,
  step = 1,
  value,
  valueText = String(value),
  onChange,
  onChangeEnd,
  style,
}: SliderProps): ReactNode {
  const palette = usePalette();

  function adjustValue(direction: number): void {
    const distance = Math.max(step, (max - min) / MAX_ADJUST_STEP_COUNT);
    const adjustedValue = clamp(value + direction * distance, min, max);
    onChange(adjustedValue);
    onChangeEnd?.(adjustedValue);
  }

  // The native slider has no name on iOS and announces a percentage, so the wrapper stands for it.
  return (
    <View
      {...getAdjustableProps(adjustValue)}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      style={style}
    >
      <NativeSlider
        aria-hidden
        importantForAccessibility="no"
        minimumValue={0}
        maximumValue={max - min}
        step={step}
        value={value - min}
        onValueChange={(shiftedValue) => onChange(shiftedValue + min)}
        onSlidingComplete={(shiftedValue) => onChangeEnd?.(shiftedValue + min)}
        tapToSeek
        // A signed range starts from its middle, so a fill from the left end would mislead.
        minimumTrackTintColor={min < 0 ? palette.textDisabled : palette.text}
        maximumTrackTintColor={palette.textDisabled}
        thumbTintColor={palette.text}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The library styles only its container. A row stretches Android's thin slider to this height.
  slider: { height: size.touchTarget, flexDirection: Platform.OS === "android" ? "row" : "column" },
});
