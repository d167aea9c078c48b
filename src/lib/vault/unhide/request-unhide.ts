import { isAccessGranted } from "../../../device/media";
import type { MediaRef } from "../../../device/media";
import { isCancellation, throwIfCancelled } from "../../async/cancellation";
import { createTimeSlicer } from "../../async/time-slice";
import type { JobContext, Status } from "../../feedback/status";
import {
  assertFreeSpace,
  describeLowStorage,
  LowStorageError,
  runWithFreeSpace,
} from "../../files/free-space";
import { formatCount, formatCountOfTotal } from "../../format/quantities";
import { requestFullAccess } from "../../library/media-access";
import { getItemBytes } from "../session/vault-items";
import type { VaultItem } from "../session/vault-items";
import { isDamageError } from "../storage/vault-file";
import { trackTransfer } from "../transfer-progress";
import type { VaultServices } from "../vault";
import { rethrowIfFatal } from "../vault-errors";
import type { VaultJob } from "../vault-job";
import { restoreItem } from "./restore-item";

/** The decrypted file and the library's copy of it exist together, one item at a time. */
const COPY_COUNT = 2;

interface UnhideResult {
  restoredCount: number;
  damagedCount: number;
  /** The error that ended the job early. */
  error?: unknown;
}

/** Never rejects. */
async function unhideItems(
  services: VaultServices,
  job: VaultJob,
  items: readonly VaultItem[],
  context: JobContext,
): Promise<UnhideResult> {
  const { device, library, vault } = services;
  const sizes = items.map(getItemBytes);
  const totalBytes = sizes.reduce((total, sizeBytes) => total + sizeBytes, 0);
  const largestBytes = sizes.reduce((largest, sizeBytes) => Math.max(largest, sizeBytes), 0);
  const progress = trackTransfer(context, "Unhiding", items.length, totalBytes);
  const yieldIfDue = createTimeSlicer(device.system);
  const result: UnhideResult = { restoredCount: 0, damagedCount: 0 };
  const createdAssets: MediaRef[] = [];
  const options = { ...progress, onAssetCreated: (asset: MediaRef) => createdAssets.push(asset) };

  async function unhideItem(item: VaultItem): Promise<void> {
    try {
      await runWithFreeSpace(device.files, COPY_COUNT * getItemBytes(item), () =>
        restoreItem(services, job, item, options),
      );
      result.restoredCount += 1;
    } catch (error) {
      rethrowIfFatal(error);
      if (!isDamageError(error)) return;
      result.damagedCount += 1;
      vault.store.getState().session?.markDamaged(item.id);
    }
  }

  try {
    await assertFreeSpace(device.files, COPY_COUNT * largestBytes);
    for (const item of items) {
      throwIfCancelled(context.signal);
      progress.startNextItem();
      await unhideItem(item);
      await yieldIfDue();
    }
    return result;
  } catch (error) {
    return { ...result, error };
  } finally {
    library.addAssets(createdAssets);
  }
}

function describeShortfall({ damagedCount, error }: UnhideResult): string {
  if (error instanceof LowStorageError) return describeLowStorage(error);
  if (damagedCount > 0) return `${formatCount(damagedCount, "file")} damaged. Import a backup.`;
  return "The rest couldn't be saved and stay in the vault. Try again.";
}

function reportResult(status: Status, result: UnhideResult, totalCount: number): void {
  const counts = formatCountOfTotal(result.restoredCount, totalCount);
  if (result.restoredCount === totalCount) {
    status.showMessage(`${formatCount(totalCount)} restored to your library`);
  } else if (isCancellation(result.error)) {
    status.showMessage(`${counts} restored. The rest stay in the vault.`);
  } else {
    status.showError(`${counts} restored. ${describeShortfall(result)}`);
  }
}

/** Runs "Unhide" on an unlocked vault, and reports the result in the status line. */
export function requestUnhide(
  services: VaultServices,
  items: readonly VaultItem[],
  onAccepted?: () => void,
): Promise<void> {
  const { library, status, vault } = services;
  return vault.runCommand(async () => {
    if (!isAccessGranted(library.store.getState().access)) {
      status.showError("Unhiding needs access to your photos.", {
        label: "Allow access",
        onPress: () => void requestFullAccess(services),
      });
      return;
    }
    onAccepted?.();
    const result = await vault.runJob((job) =>
      status.runJob("Unhiding", (context) => unhideItems(services, job, items, context)),
    );
    reportResult(status, result, items.length);
  });
}
