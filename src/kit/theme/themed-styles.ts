import { StyleSheet } from "react-native";

import type { Palette } from "./palettes";
import { usePalette } from "./theme";

/** Returns a hook that gives the style sheet for the current palette, built once per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByPalette = new WeakMap<Palette, Styles>();
  return function useStyles(): Styles {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  };
}
