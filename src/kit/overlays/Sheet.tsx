import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "../controls/Button";
import { Text } from "../controls/Text";
import { radius, size, space } from "../theme/metrics";
import { Overlay } from "./Overlay";

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Scrolls, and has no horizontal margin, so that `ListRow`s fit. */
  children: ReactNode;
}

export function Sheet({ title, onDismiss, children }: SheetProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      containerStyle={styles.container}
      surfaceStyle={styles.surface}
    >
      <View style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <Button variant="bare" label="Done" onPress={onDismiss} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom }}>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "flex-end", marginBottom: 0 },
  surface: {
    maxWidth: size.maxContentWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.container,
    borderTopRightRadius: radius.container,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: space.page,
    paddingEnd: space.xs,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
});
