import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../theme/themed-styles";
import { StatusLine } from "./StatusLine";

export interface ScreenLayoutProps {
  header?: ReactNode;
  /** Shown below the status line. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Renders on the focused screen only, so that a covered screen keeps its layout. */
export function FocusedStatusLine(): ReactNode {
  return useIsFocused() && <StatusLine />;
}

/** The frame of a screen. It keeps its content clear of the system bars and the keyboard. */
export function Screen({ header, footer, children }: ScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.screen, insetStyle]}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {header}
        <View style={styles.content}>{children}</View>
        <FocusedStatusLine />
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
}));
