import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ThemeProvider } from "react-native-paper";

import { viewerTheme } from "./theme";

/** Makes `children` and the system status bar dark in both system themes. */
export function ViewerTheme({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeProvider theme={viewerTheme}>
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
