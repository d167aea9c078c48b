import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { radius, size, space } from "../theme/metrics";
import { usePalette } from "../theme/theme";
import { createThemedStyles } from "../theme/themed-styles";
import { MAX_FONT_SCALE, textStyles } from "../theme/typography";

const PAPER_MODES = {
  filled: "contained",
  outlined: "outlined",
  bare: "text",
  destructive: "outlined",
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A view has at most one "filled" button. */
  variant?: keyof typeof PAPER_MODES;
  /** The caller shows the reason beside the button. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "outlined",
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isDestructive = variant === "destructive" && !isDisabled;
  return (
    <PaperButton
      mode={PAPER_MODES[variant]}
      textColor={isDestructive ? palette.danger : undefined}
      disabled={isDisabled}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={() => onPress()}
      style={[styles.button, isDestructive && styles.destructive, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, variant === "bare" && styles.bareLabel]}
    >
      {label}
    </PaperButton>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: { maxWidth: "100%", borderRadius: radius.control },
  destructive: { borderColor: palette.danger },
  content: { minHeight: size.touchTarget },
  label: {
    ...textStyles.button,
    flexShrink: 1,
    fontVariant: ["tabular-nums"],
    marginHorizontal: space.lg,
    marginVertical: space.xs,
  },
  bareLabel: { marginHorizontal: space.md },
}));
