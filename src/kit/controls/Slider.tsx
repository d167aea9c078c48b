import NativeSlider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { size } from "../theme/metrics";
import { usePalette } from "../theme/theme";

interface SliderProps {
  /** The accessible name. */
  label: string;
  min: number;
  max: number;
  /** 0 is continuous. */
  step?: number;
  value: number;
  onChange: (value: number) => void;
  /** Called when the finger lifts. */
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
  onChange,
  onChangeEnd,
  style,
}: SliderProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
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
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: size.touchTarget } });
