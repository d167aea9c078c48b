import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../../kit/controls/Text";
import { size, space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";
import type { ImportResult } from "../../lib/backup/backup-import";
import { formatNumber } from "../../lib/format/quantities";

const ROWS = [
  { field: "restoredCount", label: "Restored" },
  { field: "skippedCount", label: "Skipped, already in the vault" },
  { field: "damagedCount", label: "Damaged or missing" },
] as const;

export function CountTable({ result }: { result: ImportResult }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {ROWS.map(({ field, label }) => (
        <View key={field} accessible style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="button">{formatNumber(result[field])}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    borderBottomColor: palette.divider,
    borderBottomWidth: size.border,
  },
  label: { flex: 1 },
}));
