import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../../kit/controls/Text";
import { size, space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";

/** A titled group of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.title}>
        <Text role="heading" aria-level={2} variant="micro" color="textTertiary">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  section: { paddingBottom: space.md },
  title: {
    marginHorizontal: space.page,
    paddingTop: space.lg,
    paddingBottom: space.xs,
    borderTopColor: palette.divider,
    borderTopWidth: size.border,
  },
}));
