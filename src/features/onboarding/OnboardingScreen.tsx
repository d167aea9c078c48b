import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../kit/controls/Button";
import { Icon } from "../../kit/controls/Icon";
import type { IconName } from "../../kit/controls/Icon";
import { ListRow } from "../../kit/controls/ListRow";
import { Text } from "../../kit/controls/Text";
import { useServices } from "../../kit/hooks/use-services";
import { Logo } from "../../kit/layout/Logo";
import { Screen } from "../../kit/layout/Screen";
import { ScrollContent } from "../../kit/layout/ScrollContent";
import type { ScreenProps } from "../../kit/routes";
import { size, space } from "../../kit/theme/metrics";
import { openAccessSettings, requestFullAccess } from "../../lib/library/media-access";

const LOGO_SIZE = 72;

const BENEFITS: readonly { icon: IconName; title: string; description: string }[] = [
  {
    icon: "cloud-offline-outline",
    title: "Everything stays on this phone",
    description: "No account, no uploads, no tracking.",
  },
  {
    icon: "lock-closed-outline",
    title: "A vault for private photos",
    description: "Encrypted behind your screen lock.",
  },
  {
    icon: "hand-left-outline",
    title: "Nothing is removed without asking",
    description: "Even edits are saved as copies.",
  },
];

/** Shown until the app has full or limited media access. */
export function OnboardingScreen({ navigation }: ScreenProps<"Onboarding">): ReactNode {
  const services = useServices();
  const access = useStore(services.library.store, (state) => state.access);
  const isDenied = access?.level === "denied";
  const canAsk = access?.canAskAgain ?? true;

  const footer = (
    <View style={styles.footer}>
      {canAsk && (
        <Button
          variant="filled"
          label="Allow access"
          onPress={() => void requestFullAccess(services)}
        />
      )}
      {isDenied && (
        <Button
          variant={canAsk ? "outlined" : "filled"}
          label="Open Settings"
          onPress={() => void openAccessSettings(services)}
        />
      )}
      <View style={styles.links}>
        <Button variant="bare" label="Open vault" onPress={() => navigation.navigate("Vault")} />
        <Button variant="bare" label="Privacy" onPress={() => navigation.navigate("Privacy")} />
      </View>
    </View>
  );

  return (
    <Screen footer={footer}>
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.introduction}>
          <Logo size={LOGO_SIZE} />
          <Text role="heading" variant="display">
            {isDenied ? "Photo access is off" : "Welcome to Glassine"}
          </Text>
          <Text variant="reading" color="textSecondary">
            {isDenied
              ? "Glassine can't show your photos until you allow access in Settings. Your vault still opens."
              : "To show, organize and hide your photos and videos, Glassine needs access to them."}
          </Text>
        </View>
        {!isDenied &&
          BENEFITS.map(({ icon, ...text }) => (
            <ListRow key={icon} leading={<Icon name={icon} />} {...text} />
          ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: space.xs },
  introduction: { gap: space.md, padding: space.page },
  footer: {
    alignSelf: "center",
    gap: space.sm,
    width: "100%",
    maxWidth: size.maxContentWidth,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
  },
  links: { flexDirection: "row", justifyContent: "center", gap: space.lg },
});
