import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";

import { PRESSED_OPACITY } from "../theme/metrics";

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the app's pressed state. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
