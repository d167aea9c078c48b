import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../controls/IconButton";
import { Text } from "../controls/Text";
import { useAppNavigation } from "../routes";
import { size, space } from "../theme/metrics";

/** A longer title is truncated. Native text ignores `minimumFontScale` and shrinks to 4 points. */
const MAX_SHRINKING_TITLE_LENGTH = 24;

interface HeaderProps {
  /** A string is shown as the screen's heading. */
  title: ReactNode;
  /** Defaults to a back button. Null shows nothing. */
  leading?: ReactNode;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function BackButton({ isFloating }: { isFloating?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="chevron-back-outline"
      label="Back"
      isFloating={isFloating}
      onPress={() => navigation.goBack()}
    />
  );
}

export function Header({ title, leading = <BackButton />, children }: HeaderProps): ReactNode {
  return (
    <View style={[styles.header, leading === null && styles.withoutLeading]}>
      {leading}
      <View style={styles.title}>
        {typeof title === "string" ? (
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit={title.length <= MAX_SHRINKING_TITLE_LENGTH}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    height: size.bar,
    paddingHorizontal: space.xs,
  },
  withoutLeading: { paddingStart: space.page },
  title: { flex: 1 },
});
