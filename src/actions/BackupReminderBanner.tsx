import { useEffect } from "react";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "../kit/controls/Button";
import { useServices } from "../kit/hooks/use-services";
import { useToday } from "../kit/hooks/use-today";
import { Banner } from "../kit/layout/Banner";
import { useAppNavigation } from "../kit/routes";
import { getReminderText } from "../lib/backup/reminder-text";
import type { ReminderPlacement } from "../lib/backup/reminder-text";

/** Suggests a backup when one is due. It shows counts only, so it is safe outside the lock. */
export function BackupReminderBanner({ placement }: { placement: ReminderPlacement }): ReactNode {
  const navigation = useAppNavigation();
  const { backupReminder, settings } = useServices();
  const reminderState = useStore(backupReminder.store);
  const settingsValues = useStore(settings.store);
  const now = useToday();
  useEffect(() => backupReminder.watchVault(), [backupReminder]);

  const message = getReminderText({ ...reminderState, ...settingsValues, placement, now });
  if (message === null) return null;
  return (
    <Banner message={message}>
      <Button
        variant="bare"
        label="Back up now"
        onPress={() => navigation.navigate("BackupExport")}
      />
      {placement === "library" && (
        <Button variant="bare" label="Later" onPress={backupReminder.postponeReminder} />
      )}
    </Banner>
  );
}
