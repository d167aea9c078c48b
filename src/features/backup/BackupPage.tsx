import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../kit/controls/Icon";
import { Text } from "../../kit/controls/Text";
import { ScrollContent } from "../../kit/layout/ScrollContent";
import { space } from "../../kit/theme/metrics";
import { usePalette } from "../../kit/theme/theme";

const OUTCOME_ICONS = {
  success: "checkmark-circle-outline",
  warning: "alert-circle-outline",
} as const;

interface BackupPageProps {
  title: string;
  message: string;
  outcome?: keyof typeof OUTCOME_ICONS;
  children?: ReactNode;
  buttons: ReactNode;
}

/** The layout of one step of an export or an import. */
export function BackupPage({
  title,
  message,
  outcome,
  children,
  buttons,
}: BackupPageProps): ReactNode {
  const palette = usePalette();
  return (
    <ScrollContent contentStyle={styles.content}>
      <View style={styles.group}>
        <View style={styles.heading}>
          {outcome && <Icon name={OUTCOME_ICONS[outcome]} color={palette[outcome]} />}
          <Text role="heading" aria-level={2} variant="title" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
      <View style={[styles.group, styles.buttons]}>{buttons}</View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.page, paddingTop: space.lg },
  group: { gap: space.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
  buttons: { marginTop: space.sm },
});
