import { countCalendarDays } from "../format/calendar";
import { formatCount } from "../format/quantities";
import type { SettingsValues } from "../settings/settings";
import type { ReminderState } from "./backup-reminder";

const REMINDER_INTERVAL_DAYS = 30;

export type ReminderPlacement = "library" | "vault";

interface ReminderInput
  extends ReminderState, Pick<SettingsValues, "isBackupReminderEnabled" | "lastBackupAt"> {
  placement: ReminderPlacement;
  now: number;
}

function describeCoverage(unprotectedCount: number): string {
  if (unprotectedCount === 0) return "Every item is in an earlier backup.";
  return `${formatCount(unprotectedCount, "item isn't", "items aren't")} backed up.`;
}

/**
 * Returns the banner's text, or null when no reminder is due. A vault that has never had a backup
 * says so at once, but the Library, which anyone can see, mentions it only after the interval.
 */
export function getReminderText(input: ReminderInput): string | null {
  const { itemCount, unprotectedCount, lastBackupAt, firstUseTime, placement, now } = input;
  if (!input.isBackupReminderEnabled || itemCount === 0) return null;
  if (placement === "library" && input.isPostponed) return null;

  const dayCount = countCalendarDays(lastBackupAt ?? firstUseTime ?? now, now);
  if (dayCount >= REMINDER_INTERVAL_DAYS) {
    return `No vault backup for ${formatCount(dayCount, "day")}. ${describeCoverage(unprotectedCount)}`;
  }
  // A backup dated in the future was made under a wrong clock, so its age is unknown.
  const hasRecentBackup = lastBackupAt !== null && dayCount >= 0;
  if (placement === "library" || hasRecentBackup || unprotectedCount === 0) return null;
  return describeCoverage(unprotectedCount);
}
