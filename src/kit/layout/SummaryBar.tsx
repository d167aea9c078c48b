import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../controls/Text";
import { size, space } from "../theme/metrics";

interface SummaryBarProps {
  text: string;
  /** Whether screen readers announce each change of `text`. Defaults to true. */
  isLive?: boolean;
  /** Bare or icon buttons. */
  children?: ReactNode;
}

/** The line above a grid that counts its items. Buttons do not change its height. */
export function SummaryBar({ text, isLive = true, children }: SummaryBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <Text
        variant="note"
        color="textSecondary"
        accessibilityLiveRegion={isLive ? "polite" : "none"}
        style={styles.text}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.touchTarget,
    paddingStart: space.page,
    paddingEnd: space.page - space.md,
  },
  text: { flex: 1 },
});
