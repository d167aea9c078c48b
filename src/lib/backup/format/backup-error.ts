import { CodedError, hasErrorCode } from "../../../device/errors";

export const DAMAGED_BACKUP_TEXT = "Password incorrect or file damaged";

const USER_MESSAGES = {
  BACKUP_DAMAGED: DAMAGED_BACKUP_TEXT,
  NOT_A_BACKUP: "This file is not a vault backup. Choose another file.",
  EMPTY_FILE: "This file is empty, not a vault backup. Download or copy it again.",
  BACKUP_TOO_NEW: "This backup needs a newer version of Glassine. Update the app.",
};

/** The content of a backup file is invalid. Failures of the device are never of this class. */
export class BackupError extends CodedError {
  readonly userMessage: string;

  constructor(code: keyof typeof USER_MESSAGES, message: string) {
    super(code, message);
    this.userMessage = USER_MESSAGES[code];
  }
}

/** A wrong password is indistinguishable from damage, so it has the same code. */
export function createDamageError(message: string): BackupError {
  return new BackupError("BACKUP_DAMAGED", message);
}

export function isBackupDamageError(error: unknown): boolean {
  return hasErrorCode(error, "BACKUP_DAMAGED");
}
