import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "../../kit/controls/ListRow";
import { Text } from "../../kit/controls/Text";
import { useServices } from "../../kit/hooks/use-services";
import { Header } from "../../kit/layout/Header";
import { Screen } from "../../kit/layout/Screen";
import { ScrollContent } from "../../kit/layout/ScrollContent";
import { space } from "../../kit/theme/metrics";
import { listPermissionExplanations } from "../../lib/privacy/permissions";
import { PhotoAccessSection } from "./PhotoAccessSection";
import { Section } from "./Section";

export function PrivacyScreen(): ReactNode {
  const { os } = useServices().device.system;
  return (
    <Screen header={<Header title="Privacy" />}>
      <ScrollContent>
        <View style={styles.introduction}>
          <Text variant="display">Your photos stay on this phone</Text>
          <Text variant="reading" color="textSecondary">
            Glassine has no account and never uses the internet. Nothing leaves it unless you share
            an item or save a backup.
          </Text>
        </View>
        <Section title="Your vault">
          <ListRow
            color="warning"
            title="Back up before you uninstall"
            description="Uninstalling Glassine or clearing its data destroys the vault. Your phone's own backups leave it out, so export a backup first."
          />
          <ListRow
            title="Encrypted on this phone"
            description="Hidden items, with their names and thumbnails, are encrypted with AES-256. Anyone who knows your phone's passcode can open the vault."
          />
        </Section>
        <PhotoAccessSection />
        <Section title="Permissions">
          {listPermissionExplanations(os).map(({ title, explanation }) => (
            <ListRow key={title} title={title} description={explanation} />
          ))}
        </Section>
        <Section title="Other apps">
          {os === "ios" && (
            <ListRow
              title="iCloud Photos"
              description="If an item is kept only in iCloud, iOS itself may download it when you browse, open or play it."
            />
          )}
          <ListRow
            title="Copies kept elsewhere"
            description="Hiding or deleting an item doesn't remove copies that other apps or cloud services already made."
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});
