import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from "react-native-paper";
import type { MD3Theme } from "react-native-paper";

import { radius } from "./metrics";
import { darkPalette, lightPalette, viewerPalette } from "./palettes";
import type { Palette } from "./palettes";
import { fontFamily } from "./typography";

/** The palette is part of Paper's theme, which is the only context that crosses a `Portal`. */
interface AppTheme extends MD3Theme {
  palette: Palette;
}

function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  return {
    ...baseTheme,
    palette,
    roundness: radius.control,
    fonts: configureFonts({
      config: { fontFamily: fontFamily.regular, fontWeight: "normal", letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.text,
      onPrimary: palette.background,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surfaceOverlay,
      onSurface: palette.text,
      surfaceVariant: palette.border,
      onSurfaceVariant: palette.textTertiary,
      surfaceDisabled: palette.border,
      onSurfaceDisabled: palette.textDisabled,
      outline: palette.border,
      outlineVariant: palette.divider,
      error: palette.danger,
      backdrop: palette.scrim,
      elevation: {
        level0: "transparent",
        level1: palette.surfaceOverlay,
        level2: palette.surfaceOverlay,
        level3: palette.surfaceOverlay,
        level4: palette.surfaceOverlay,
        level5: palette.surfaceOverlay,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);
export const viewerTheme = createTheme(MD3DarkTheme, viewerPalette);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
