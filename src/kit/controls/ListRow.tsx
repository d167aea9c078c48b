import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { AccessibilityProps } from "react-native";

import { size, space } from "../theme/metrics";
import type { ColorName } from "../theme/palettes";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** A full-width row of a menu, sheet or settings page. It includes the page margin. */
export function ListRow({
  title,
  description,
  color,
  leading,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text color={color}>{title}</Text>
        {description !== undefined && (
          <Text variant="note" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.touchTarget + space.sm,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
