import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../kit/controls/Icon";
import { ListRow } from "../../kit/controls/ListRow";
import { radius, space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";
import { formatBytes, formatCount } from "../../lib/format/quantities";

interface FileCardProps {
  file: { filename: string; sizeBytes: number; itemCount?: number };
}

export function FileCard({ file: { filename, sizeBytes, itemCount } }: FileCardProps): ReactNode {
  const styles = useStyles();
  const size = formatBytes(sizeBytes);
  return (
    <View style={styles.card}>
      <ListRow
        leading={<Icon name="document-lock-outline" />}
        title={filename}
        description={itemCount === undefined ? size : `${formatCount(itemCount)} · ${size}`}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    paddingVertical: space.sm,
    backgroundColor: palette.surfaceRaised,
    borderRadius: radius.container,
  },
}));
