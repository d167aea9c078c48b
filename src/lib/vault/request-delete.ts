import { createTimeSlicer } from "../async/time-slice";
import { formatCount, formatCountOfTotal, formatNumber } from "../format/quantities";
import type { VaultItem } from "./session/vault-items";
import type { VaultSession } from "./session/vault-session";
import type { VaultServices } from "./vault";

/** Asks for confirmation, then deletes `items` of the unlocked vault permanently. */
export function requestDelete(
  { device, dialogs, status, vault }: VaultServices,
  items: readonly VaultItem[],
  onAccepted?: () => void,
): Promise<void> {
  return vault.runCommand(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${formatCount(items.length)} permanently?`,
      message: "Vault items don't go to Trash. Only a backup can bring them back.",
      confirmLabel: `Delete ${formatNumber(items.length)} permanently`,
      isDestructive: true,
      isDismissedOnLock: true,
    });
    if (!isConfirmed) return;
    onAccepted?.();

    const yieldIfDue = createTimeSlicer(device.system);
    let deletedCount = 0;
    try {
      await vault.runJob(async (job) => {
        for (const { files } of items) {
          for (const file of files) await job.deleteFile(file);
          deletedCount += 1;
          await yieldIfDue();
        }
      });
      status.showMessage(`${formatCount(deletedCount)} deleted`);
    } catch {
      const counts = formatCountOfTotal(deletedCount, items.length);
      status.showError(`${counts} deleted. A file couldn't be removed. Try again.`);
    }
  });
}

/** Asks for confirmation, then deletes the files whose key is lost. */
export async function requestLostFileRemoval(
  { dialogs, status }: VaultServices,
  session: VaultSession,
): Promise<void> {
  const fileCount = formatCount(session.store.getState().lostFileCount, "file");
  const isConfirmed = await dialogs.requestConfirmation({
    title: `Remove ${fileCount} permanently?`,
    message: "This phone no longer has their key. The items that you can see in the vault stay.",
    confirmLabel: "Remove",
    isDestructive: true,
    isDismissedOnLock: true,
  });
  if (!isConfirmed) return;
  try {
    await session.deleteLostFiles();
    status.showMessage(`${fileCount} removed`);
  } catch {
    status.showError("Some files couldn't be removed. Try again.");
  }
}
