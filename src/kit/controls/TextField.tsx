import { useState } from "react";
import type { ReactNode, Ref } from "react";
import { TextInput, View } from "react-native";
import type { TextInputProps } from "react-native";

import { radius, size, space } from "../theme/metrics";
import { usePalette } from "../theme/theme";
import { createThemedStyles } from "../theme/themed-styles";
import { MAX_FONT_SCALE, textStyles } from "../theme/typography";
import { AlertText } from "./AlertText";
import { Text } from "./Text";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** An icon button inside the field's trailing edge. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = typeof error === "string";
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="note" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.outline, isFocused && styles.focused, hasError && styles.invalid]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textTertiary}
          cursorColor={palette.link}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {hasError && <AlertText>{error}</AlertText>}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: space.xs },
  outline: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: palette.surfaceRecessed,
    borderColor: palette.border,
    borderRadius: radius.control,
    borderWidth: size.border,
  },
  focused: { borderColor: palette.link },
  invalid: { borderColor: palette.danger },
  // No `lineHeight`: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: space.md,
    color: palette.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
