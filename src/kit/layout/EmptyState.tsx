import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../controls/Icon";
import type { IconName } from "../controls/Icon";
import { Text } from "../controls/Text";
import { radius, size, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";
import { ScrollContent } from "./ScrollContent";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One sentence. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollContent contentStyle={styles.content}>
      <View style={styles.icon}>
        <Icon name={icon} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      <View style={styles.buttons}>{children}</View>
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: size.maxCardWidth,
    padding: space.xxl,
  },
  icon: {
    alignItems: "center",
    justifyContent: "center",
    width: size.bar,
    height: size.bar,
    marginBottom: space.sm,
    backgroundColor: palette.surfaceRaised,
    borderRadius: radius.container,
  },
  buttons: { gap: space.sm, marginTop: space.md },
}));
