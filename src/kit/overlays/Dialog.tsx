import type { ComponentProps, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "../controls/Button";
import { Text } from "../controls/Text";
import { radius, size, space } from "../theme/metrics";
import { Overlay } from "./Overlay";

interface DialogProps {
  title: string;
  onDismiss: () => void;
  /** The main action is last. It is on top when the buttons are stacked. */
  buttons: readonly ComponentProps<typeof Button>[];
  children: ReactNode;
}

/** A centered dialog with custom content. For plain questions use `services.dialogs`. */
export function Dialog({ title, onDismiss, buttons, children }: DialogProps): ReactNode {
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      containerStyle={styles.container}
      surfaceStyle={styles.surface}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
        <View style={buttons.length > 2 ? styles.buttonColumn : styles.buttonRow}>
          {buttons.map((button) => (
            <Button key={button.label} {...button} style={styles.button} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { padding: space.page },
  surface: { maxWidth: size.maxCardWidth, borderRadius: radius.container },
  content: { gap: space.md, padding: space.xl },
  button: { flexGrow: 1 },
  buttonColumn: { flexDirection: "column-reverse", gap: space.sm, marginTop: space.sm },
  buttonRow: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: space.sm,
    marginTop: space.sm,
  },
});
