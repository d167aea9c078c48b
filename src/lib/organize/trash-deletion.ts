import type { MediaRef } from "../../device/media";
import { isCancellation } from "../async/cancellation";
import type { CoreServices } from "../core-services";
import type { JobContext } from "../feedback/status";
import { formatCount, formatCountOfTotal } from "../format/quantities";
import { getIds } from "../grid/media-item";
import { DELETE_BATCH_SIZE, deleteAssetBatch } from "../library/delete-assets";
import { eraseAssetData } from "../library/erase-asset-data";
import { confirmDeletion } from "./deletion-confirmation";

export interface TrashDeletion {
  /**
   * Confirms, then asks the system to delete trashed assets. Whatever it refuses stays in Trash.
   * Resolves to whether all of `assets` are gone. Failures are reported in the status line.
   */
  deletePermanently: (assets: readonly MediaRef[]) => Promise<boolean>;
}

/** Stops at the first batch that the system refuses, and resolves to the number deleted. */
async function deleteInBatches(
  core: CoreServices,
  assetIds: readonly string[],
  { signal, reportProgress }: JobContext,
): Promise<number> {
  let deletedCount = 0;
  for (let start = 0; start < assetIds.length && !signal.aborted; start += DELETE_BATCH_SIZE) {
    const position = formatCountOfTotal(start, assetIds.length);
    reportProgress(`Deleted ${position}`, start / assetIds.length);
    // The user can restore an asset while an earlier batch is being deleted.
    const trashTimes = core.trash.store.getState();
    const batchIds = assetIds
      .slice(start, start + DELETE_BATCH_SIZE)
      .filter((assetId) => trashTimes.has(assetId));
    const { deletedIds, remainingIds } = await deleteAssetBatch(core, batchIds);
    deletedCount += deletedIds.length;
    // A write that fails on a full disk must not stop the deletion that frees it.
    await Promise.allSettled([eraseAssetData(core, deletedIds)]);
    if (remainingIds.length > 0) break;
    // The rest of the batch had already left the device's library.
    core.library.removeAssets(batchIds);
  }
  return deletedCount;
}

function describeOutcome(deletedCount: number, remainingCount: number): string {
  const deleted = `${deletedCount === 0 ? "Nothing" : formatCount(deletedCount)} deleted`;
  if (remainingCount === 0) return deleted;
  return `${deleted}. ${formatCount(remainingCount, "item stays", "items stay")} in Trash.`;
}

async function confirmAndDelete(core: CoreServices, assets: readonly MediaRef[]): Promise<boolean> {
  const { library, status, trash } = core;
  const assetIds = getIds(await confirmDeletion(core, assets));
  if (assetIds.length === 0) return false;

  const deletedCount = await status.runJob("Deleting", (job) =>
    deleteInBatches(core, assetIds, job),
  );
  const trashTimes = trash.store.getState();
  const remainingAssets = assets.filter(({ id }) => trashTimes.has(id) && library.getAsset(id));
  status.showMessage(describeOutcome(deletedCount, remainingAssets.length));
  return remainingAssets.length === 0;
}

export function createTrashDeletion(core: CoreServices): TrashDeletion {
  let isDeleting = false;
  return {
    async deletePermanently(assets) {
      if (isDeleting) return false;
      isDeleting = true;
      try {
        return await confirmAndDelete(core, assets);
      } catch (error) {
        if (!isCancellation(error)) {
          core.status.showError("The phone stopped deleting. Try again with what is left.");
        }
        return false;
      } finally {
        isDeleting = false;
      }
    },
  };
}
