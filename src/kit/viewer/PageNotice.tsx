import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { size, space } from "../theme/metrics";

export const UNREADABLE_FILE_MESSAGE =
  "The file is damaged, or this phone doesn't support its format.";

/** Explains why a page has no picture. It does not scroll, so gestures on it still turn the page. */
export function PageNotice({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.notice}>
      <Icon name="alert-circle-outline" />
      <Text variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.xxl,
  },
  message: { maxWidth: size.maxCardWidth },
});
