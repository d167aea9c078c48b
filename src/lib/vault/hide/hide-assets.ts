import type { CryptoProvider } from "../../../device/crypto";
import { throwIfCancelled } from "../../async/cancellation";
import { waitForForeground } from "../../async/foreground";
import { createTimeSlicer } from "../../async/time-slice";
import type { CoreServices } from "../../core-services";
import type { JobContext } from "../../feedback/status";
import { runWithFreeSpace } from "../../files/free-space";
import { formatCount } from "../../format/quantities";
import { createId } from "../../ids";
import { DELETE_BATCH_SIZE, deleteAssetBatch } from "../../library/delete-assets";
import { trackTransfer } from "../transfer-progress";
import type { VaultServices } from "../vault";
import { rethrowIfFatal } from "../vault-errors";
import type { VaultJob } from "../vault-job";
import { encryptAsset } from "./encrypt-asset";
import type { CopyIds } from "./encrypt-asset";
import { getFileSize, getRequiredBytes, isLivePhoto, sumEstimatedBytes } from "./hide-plan";
import type { PlannedAsset } from "./hide-plan";

type PlannedCopy = PlannedAsset & CopyIds;

export interface HideResult {
  /** Assets that are in the vault and no longer in the library. */
  hiddenCount: number;
  /** Assets whose deletion the owner or the system refused. */
  refusedCount: number;
  /** The error that ended the job early. */
  error?: unknown;
}

async function assignIds(
  cryptoProvider: CryptoProvider,
  planned: PlannedAsset,
): Promise<PlannedCopy> {
  const itemId = await createId(cryptoProvider);
  const clipId = isLivePhoto(planned.asset) ? await createId(cryptoProvider) : null;
  return { ...planned, itemId, clipId };
}

function mapAssetIdsByCopyId(copies: readonly PlannedCopy[]): Map<string, string> {
  const assetIdsByCopyId = new Map<string, string>();
  for (const { asset, itemId, clipId } of copies) {
    assetIdsByCopyId.set(itemId, asset.id);
    if (clipId !== null) assetIdsByCopyId.set(clipId, asset.id);
  }
  return assetIdsByCopyId;
}

/** Android 10 and earlier delete without a system prompt. */
async function confirmDeletion({ device, dialogs }: CoreServices, count: number): Promise<boolean> {
  if (device.media.hasDeletePrompt) return true;
  return dialogs.requestConfirmation({
    title: `Delete ${formatCount(count, "original")} from your library?`,
    message: "The vault holds a verified copy. If you cancel, nothing changes.",
    confirmLabel: "Delete",
    isDestructive: true,
  });
}

/**
 * Encrypts and verifies each batch, then asks the system to delete its originals. However a batch
 * ends, `pendingHides` removes the copies whose originals remain. Never rejects.
 */
export async function hideAssets(
  core: VaultServices,
  job: VaultJob,
  plannedAssets: readonly PlannedAsset[],
  context: JobContext,
): Promise<HideResult> {
  const { device, library, vault } = core;
  const totalBytes = sumEstimatedBytes(plannedAssets);
  const progress = trackTransfer(context, "Encrypting", plannedAssets.length, totalBytes);
  const yieldIfDue = createTimeSlicer(device.system);
  const result: HideResult = { hiddenCount: 0, refusedCount: 0 };
  let hasLeftForeground = false;
  const removeAppStateListener = device.system.addAppStateListener((state) => {
    hasLeftForeground ||= state !== "active";
  });

  async function encryptCopies(copies: readonly PlannedCopy[]): Promise<PlannedCopy[]> {
    const encryptedCopies: PlannedCopy[] = [];
    for (const copy of copies) {
      throwIfCancelled(context.signal);
      progress.startNextItem();
      await runWithFreeSpace(device.files, getRequiredBytes(device, [copy]), async () => {
        await encryptAsset(core, job, copy, progress);
        encryptedCopies.push(copy);
      }).catch(rethrowIfFatal);
      await yieldIfDue();
    }
    return encryptedCopies;
  }

  /** Another app may still have been writing a file, or have edited it, since it was measured. */
  async function listUnchangedIds(copies: readonly PlannedCopy[]): Promise<string[]> {
    // Only a full listing reports modification times, and that is too slow for every hide.
    if (hasLeftForeground) await library.refreshAssets();
    const assetIds: string[] = [];
    for (const { asset, fileSizeBytes } of copies) {
      const isUnchanged =
        library.getAsset(asset.id)?.modificationTime === asset.modificationTime &&
        (await getFileSize(device.media, asset)) === fileSizeBytes;
      if (isUnchanged) assetIds.push(asset.id);
      await yieldIfDue();
    }
    return assetIds;
  }

  async function deleteOriginals(copies: readonly PlannedCopy[]): Promise<void> {
    if (copies.length === 0) return;
    if (!(await confirmDeletion(core, copies.length))) {
      result.refusedCount += copies.length;
      return;
    }
    // Another app can change an original for as long as this one is in the background.
    await waitForForeground(device.system);
    const assetIds = await listUnchangedIds(copies);
    throwIfCancelled(context.signal);
    const { deletedIds, remainingIds } = await deleteAssetBatch(core, assetIds);
    result.hiddenCount += deletedIds.length;
    result.refusedCount += remainingIds.length;
  }

  async function hideBatch(batch: readonly PlannedAsset[]): Promise<void> {
    const copies: PlannedCopy[] = [];
    for (const planned of batch) {
      copies.push(await assignIds(device.crypto, planned));
      await yieldIfDue();
    }
    await vault.pendingHides.runWithRecords(mapAssetIdsByCopyId(copies), async () => {
      await deleteOriginals(await encryptCopies(copies));
    });
  }

  try {
    for (let start = 0; start < plannedAssets.length; start += DELETE_BATCH_SIZE) {
      const batch = plannedAssets.slice(start, start + DELETE_BATCH_SIZE);
      await runWithFreeSpace(device.files, getRequiredBytes(device, batch), () => hideBatch(batch));
      if (result.refusedCount > 0) break;
    }
    return result;
  } catch (error) {
    return { ...result, error };
  } finally {
    removeAppStateListener();
  }
}
