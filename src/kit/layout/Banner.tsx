import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../controls/Text";
import { radius, space } from "../theme/metrics";
import type { ColorName } from "../theme/palettes";
import { createThemedStyles } from "../theme/themed-styles";

interface BannerProps {
  message: string;
  color?: ColorName;
  /** Bare buttons. They move below the message when the row is too narrow. */
  children?: ReactNode;
}

/** A persistent notice above a screen's content. It includes the page margin. */
export function Banner({ message, color = "textSecondary", children }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Text variant="note" color={color} style={styles.message}>
        {message}
      </Text>
      {children !== undefined && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginHorizontal: space.page,
    marginTop: space.sm,
    paddingVertical: space.sm,
    backgroundColor: palette.surfaceRaised,
    borderRadius: radius.control,
  },
  message: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  buttons: { flexDirection: "row", marginVertical: -space.xs },
}));
