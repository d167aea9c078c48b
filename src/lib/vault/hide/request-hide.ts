import type { MediaRef } from "../../../device/media";
import { isCancellation } from "../../async/cancellation";
import type { Status } from "../../feedback/status";
import { assertFreeSpace, describeLowStorage, LowStorageError } from "../../files/free-space";
import { formatCount, formatCountOfTotal } from "../../format/quantities";
import type { UnlockMethod } from "../keys/key-manager";
import type { VaultServices } from "../vault";
import { describeUnlockError, NO_SCREEN_LOCK_MESSAGE } from "../vault-errors";
import type { VaultJob } from "../vault-job";
import { hideAssets } from "./hide-assets";
import type { HideResult } from "./hide-assets";
import { listHideNotices } from "./hide-notices";
import { getRequiredBytes, planHide } from "./hide-plan";
import type { HidePlan } from "./hide-plan";

const NOTHING_MOVED_MESSAGE = "Nothing was moved to the vault";
const RECENTLY_DELETED_NOTE = "Photos keeps originals in Recently Deleted. Delete them there too.";
const NEW_KEY_CONFIRMATION = {
  title: "Vault key unavailable",
  message:
    "Items hidden earlier can't be opened until you import a backup. You can hide new items " +
    "under a new key. The earlier files stay on this phone.",
  confirmLabel: "Use a new key",
};

function wasDeclined({ refusedCount, error }: HideResult): boolean {
  return refusedCount > 0 || isCancellation(error);
}

function describeShortfall(result: HideResult): string {
  if (result.error instanceof LowStorageError) return describeLowStorage(result.error);
  if (wasDeclined(result)) return "The rest stayed in your library.";
  return "A file changed, or couldn't be read or saved. Check your library and try again.";
}

function reportResult(
  status: Status,
  result: HideResult,
  totalCount: number,
  isIos: boolean,
): void {
  const { hiddenCount } = result;
  if (hiddenCount === totalCount) {
    const summary = `${formatCount(hiddenCount)} moved to the vault`;
    status.showMessage(isIos ? `${summary}. ${RECENTLY_DELETED_NOTE}` : summary);
  } else if (hiddenCount > 0) {
    const counts = formatCountOfTotal(hiddenCount, totalCount);
    const summary = `${counts} moved to the vault. ${describeShortfall(result)}`;
    status.showError(isIos ? `${summary} ${RECENTLY_DELETED_NOTE}` : summary);
  } else if (wasDeclined(result)) {
    status.showMessage(NOTHING_MOVED_MESSAGE);
  } else {
    status.showError(describeShortfall(result));
  }
}

/** Resolves to null, after telling the owner why, when the hide cannot or should not start. */
async function prepareHide(
  { device, dialogs, status, vault }: VaultServices,
  assets: readonly MediaRef[],
): Promise<HidePlan | null> {
  if ((await device.authenticator.getSecurityLevel()) === "none") {
    status.showError(NO_SCREEN_LOCK_MESSAGE);
    return null;
  }
  const plan = await status.runJob("Checking items", (job) => planHide(device, assets, job));
  if (plan.plannedAssets.length === 0) {
    status.showError("Stored only in iCloud. Download in Photos first, then try again.");
    return null;
  }
  await assertFreeSpace(device.files, getRequiredBytes(device, plan.plannedAssets));

  const isFirstHide = !vault.flags.store.getState().hasHiddenBefore;
  const notices = await listHideNotices(device, plan, isFirstHide);
  if (notices.length === 0) return plan;
  const isConfirmed = await dialogs.requestConfirmation({
    title: `Move ${formatCount(plan.plannedAssets.length)} to the vault?`,
    message: notices.join("\n\n"),
    confirmLabel: "Move to vault",
  });
  return isConfirmed ? plan : null;
}

/**
 * Runs "Move to vault" from the first check to the result in the status line. Never rejects.
 * `onAccepted` is called once the owner has confirmed and authenticated.
 */
export function requestHide(
  services: VaultServices,
  assets: readonly MediaRef[],
  onAccepted?: () => void,
): Promise<void> {
  const { device, dialogs, status, vault } = services;
  const isIos = device.system.os === "ios";

  async function runHide(job: VaultJob, { plannedAssets }: HidePlan): Promise<void> {
    if (job.isKeyLost && !(await dialogs.requestConfirmation(NEW_KEY_CONFIRMATION))) return;
    onAccepted?.();
    const result = await status.runJob("Encrypting", (context) =>
      hideAssets(services, job, plannedAssets, context),
    );
    if (result.hiddenCount > 0) vault.flags.setFlag("hasHiddenBefore", true);
    reportResult(status, result, plannedAssets.length, isIos);
  }

  /** The biometric prompt has no passcode button, so the status line offers one. */
  async function authenticateAndHide(plan: HidePlan, method: UnlockMethod): Promise<void> {
    try {
      await vault.authenticateAndRunJob(method, (job) => runHide(job, plan));
    } catch (error) {
      const retry = {
        label: "Use passcode",
        onPress: () => void vault.runCommand(() => authenticateAndHide(plan, "passcode")),
      };
      const errorText = describeUnlockError(error);
      if (errorText === null) status.showMessage(NOTHING_MOVED_MESSAGE, retry);
      else status.showError(errorText, retry);
    }
  }

  return vault.runCommand(async () => {
    try {
      const plan = await prepareHide(services, assets);
      if (plan) await authenticateAndHide(plan, "biometric");
    } catch (error) {
      reportResult(status, { hiddenCount: 0, refusedCount: 0, error }, assets.length, isIos);
    }
  });
}
