import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "../theme/palettes";
import { usePalette } from "../theme/theme";
import { MAX_FONT_SCALE, textStyles } from "../theme/typography";

interface TextProps extends NativeTextProps {
  /** Native text ignores it. Use `accessibilityLiveRegion`. */
  "aria-live"?: never;
  variant?: keyof typeof textStyles;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        textStyles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
