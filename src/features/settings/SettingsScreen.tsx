import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { ListRow } from "../../kit/controls/ListRow";
import { SegmentedControl } from "../../kit/controls/SegmentedControl";
import { SwitchRow } from "../../kit/controls/SwitchRow";
import { useServices } from "../../kit/hooks/use-services";
import { Header } from "../../kit/layout/Header";
import { Screen } from "../../kit/layout/Screen";
import { ScrollContent } from "../../kit/layout/ScrollContent";
import type { ScreenProps } from "../../kit/routes";
import { space } from "../../kit/theme/metrics";
import { formatDate } from "../../lib/format/dates";
import { LinkRow } from "./LinkRow";
import { PhotoAccessSection } from "./PhotoAccessSection";
import { Section } from "./Section";

const AUTO_LOCK_OPTIONS = [
  { value: 0, label: "Immediately" },
  { value: 60, label: "1 min" },
  { value: 300, label: "5 min" },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { store, updateSettings } = useServices().settings;
  const { autoLockSec, isBackupReminderEnabled, lastBackupAt } = useStore(store);
  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollContent>
        <Section title="Vault">
          <ListRow
            title="Auto-lock"
            description="How soon the vault locks after you leave Glassine."
          />
          <SegmentedControl
            label="Auto-lock delay"
            options={AUTO_LOCK_OPTIONS}
            value={autoLockSec}
            onChange={(value) => updateSettings({ autoLockSec: value })}
            style={styles.options}
          />
        </Section>
        <Section title="Backup">
          <SwitchRow
            title="Backup reminder"
            description="Shows a banner after 30 days without a backup."
            isOn={isBackupReminderEnabled}
            onChange={(isOn) => updateSettings({ isBackupReminderEnabled: isOn })}
          />
          <LinkRow
            title="Export backup"
            description={
              lastBackupAt === null ? "No backup yet." : `Last backup: ${formatDate(lastBackupAt)}`
            }
            onPress={() => navigation.navigate("BackupExport")}
          />
          <LinkRow
            title="Import backup"
            description="Add a backup file's items to the vault."
            onPress={() => navigation.navigate("BackupImport")}
          />
        </Section>
        <PhotoAccessSection />
        <Section title="About">
          <LinkRow
            title="Privacy"
            description="What Glassine can see, and why it asks."
            onPress={() => navigation.navigate("Privacy")}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: space.page, marginBottom: space.sm },
});
