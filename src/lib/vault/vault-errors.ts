import { hasErrorCode } from "../../device/errors";
import { isCancellation } from "../async/cancellation";
import { describeLowStorage, LowStorageError } from "../files/free-space";

export const NO_SCREEN_LOCK_MESSAGE = "The vault needs a screen lock. Set one in system Settings.";

/** Returns the text for a rejection of `Vault.unlock`, or null when the owner cancelled. */
export function describeUnlockError(error: unknown): string | null {
  if (hasErrorCode(error, "PROMPT_CANCELLED")) return null;
  if (error instanceof LowStorageError) return describeLowStorage(error);
  if (hasErrorCode(error, "NO_SCREEN_LOCK")) return NO_SCREEN_LOCK_MESSAGE;
  if (hasErrorCode(error, "AUTHENTICATION_LOCKOUT")) {
    return "Too many attempts. Wait a moment, or use your passcode.";
  }
  return "The vault didn't unlock. Try again, or use your passcode.";
}

/** Rethrows an error that ends the whole job. Any other error affects one item only. */
export function rethrowIfFatal(error: unknown): void {
  if (isCancellation(error) || error instanceof LowStorageError) throw error;
}
