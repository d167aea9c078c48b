import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Text } from "../../kit/controls/Text";
import { radius, size, space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";

/** Keeps the page's buttons within reach however many names there are. */
const MAX_LIST_HEIGHT = 160;

/** Names the items that an export or an import could not process. */
export function NameList({ title, names }: { title: string; names: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text color="danger">{title}</Text>
      {names.length > 0 && (
        <ScrollView nestedScrollEnabled tabIndex={0} style={styles.list}>
          {[...new Set(names)].map((name) => (
            <Text key={name} variant="note" color="textSecondary">
              {name}
            </Text>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  box: {
    gap: space.sm,
    padding: space.lg,
    borderColor: palette.border,
    borderRadius: radius.container,
    borderWidth: size.border,
  },
  list: { maxHeight: MAX_LIST_HEIGHT },
}));
