import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ThemeProvider, useTheme } from "react-native-paper";
import { createStore, useStore } from "zustand";

import { viewerTheme } from "./theme";

/** A count, because one screen can gain focus before the previous one loses it. */
const focusedScreenCount = createStore(() => 0);

function registerFocus(): () => void {
  focusedScreenCount.setState((count) => count + 1);
  return () => focusedScreenCount.setState((count) => count - 1);
}

/** Makes `children` and the system status bar dark in both system themes. */
export function ViewerTheme({ children }: { children: ReactNode }): ReactNode {
  useFocusEffect(registerFocus);
  return (
    <ThemeProvider theme={viewerTheme}>
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}

/** Gives overlays that are mounted outside every screen the theme of the focused screen. */
export function FocusedScreenTheme({ children }: { children: ReactNode }): ReactNode {
  const appTheme = useTheme();
  const isViewerFocused = useStore(focusedScreenCount, (count) => count > 0);
  return <ThemeProvider theme={isViewerFocused ? viewerTheme : appTheme}>{children}</ThemeProvider>;
}
