import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { size, space } from "../theme/metrics";

interface ScrollContentProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling column for forms and text, centered and limited in width on a tablet. */
export function ScrollContent({ contentStyle, children }: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      // Scrolls the focused field above the keyboard on iOS, as Android does on a resize.
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: size.maxContentWidth,
    paddingBottom: space.xl,
  },
});
