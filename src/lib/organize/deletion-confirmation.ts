import type { MediaRef } from "../../device/media";
import { findLastCopies } from "../cleaner/review/last-copies";
import type { CoreServices } from "../core-services";
import { formatCount, formatNumber } from "../format/quantities";

const CONSEQUENCES = {
  android: "Deleted items are erased from this phone. This can't be undone.",
  ios: "With iCloud Photos on, this affects all your devices. To free the space now, empty Recently Deleted in Photos.",
};

/** Resolves to `assets`, less the last copies unless the user includes them. Cancel gives none. */
async function reviewLastCopies(
  core: CoreServices,
  assets: readonly MediaRef[],
): Promise<readonly MediaRef[]> {
  const lastCopies = new Set(await findLastCopies(core, assets));
  const [firstCopy] = lastCopies;
  if (!firstCopy) return assets;

  const otherAssets = assets.filter((asset) => !lastCopies.has(asset));
  const isSingle = lastCopies.size === 1;
  const subject = isSingle
    ? `${firstCopy.filename} was trashed as a duplicate, but the copy you kept is`
    : `${formatCount(lastCopies.size)} were trashed as duplicates, but the copies you kept are`;
  const cancel = { label: "Cancel", variant: "bare", value: [] } as const;
  const include = { label: "Delete anyway", variant: "destructive", value: assets } as const;
  const skipLabel = `Skip ${formatCount(lastCopies.size, "last copy", "last copies")}`;
  const skip = { label: skipLabel, variant: "filled", value: otherAssets } as const;
  const chosenAssets = await core.dialogs.requestChoice<readonly MediaRef[]>({
    title: isSingle ? "Delete the last copy?" : "Delete the last copies?",
    message: `${subject} gone, changed or in Trash too.`,
    choices: otherAssets.length > 0 ? [cancel, include, skip] : [cancel, include],
  });
  return chosenAssets ?? [];
}

/** Resolves to those of `assets` that the user has agreed to delete. Rejects on a cancelled check. */
export async function confirmDeletion(
  core: CoreServices,
  requestedAssets: readonly MediaRef[],
): Promise<readonly MediaRef[]> {
  const { device, dialogs } = core;
  const assets = await reviewLastCopies(core, requestedAssets);
  if (assets.length === 0) return [];

  const isConfirmed = await dialogs.requestConfirmation({
    title: `Delete ${formatCount(assets.length)} permanently?`,
    message: CONSEQUENCES[device.system.os],
    confirmLabel: `Delete ${formatNumber(assets.length)} permanently`,
    isDestructive: true,
  });
  if (!isConfirmed) return [];
  if (device.media.hasDeletePrompt) return assets;

  // Cancel is last, so that a double tap on the previous dialog's last button deletes nothing.
  const chosenAssets = await dialogs.requestChoice<readonly MediaRef[]>({
    title: "Last chance to keep them",
    message: "Your phone won't ask again, and nothing can bring these files back.",
    choices: [
      { label: `Delete ${formatNumber(assets.length)} now`, variant: "destructive", value: assets },
      { label: "Keep in Trash", variant: "filled", value: [] },
    ],
  });
  return chosenAssets ?? [];
}
