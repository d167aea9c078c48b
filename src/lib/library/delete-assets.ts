import { waitForForeground } from "../async/foreground";
import type { CoreServices } from "../core-services";

/** Android rejects a request for more than 2,000 assets. */
export const DELETE_BATCH_SIZE = 1000;

interface DeletionResult {
  /** Found before the system was asked, and known to be deleted afterwards. */
  deletedIds: string[];
  /** Found before the system was asked, and not known to be deleted. */
  remainingIds: string[];
}

async function requestDeletion(
  { device: { media, system }, library, assetTables }: CoreServices,
  assetIds: readonly string[],
): Promise<DeletionResult> {
  await waitForForeground(system);
  const requestedIds = await media.findExistingIds(assetIds);
  if (requestedIds.length === 0) return { deletedIds: [], remainingIds: [] };

  const [request] = await Promise.allSettled([media.deleteAssets(requestedIds)]);
  // After a rejection, an asset may be missing only because access narrowed during the prompt.
  if (request.status === "rejected" && (await media.getAccess()).level !== "full") {
    return { deletedIds: [], remainingIds: requestedIds };
  }

  const remainingIds = await media.findExistingIds(requestedIds);
  const remainingIdSet = new Set(remainingIds);
  const deletedIds = requestedIds.filter((assetId) => !remainingIdSet.has(assetId));
  library.removeAssets(deletedIds);
  for (const table of assetTables) table.eraseRows(deletedIds);
  return { deletedIds, remainingIds };
}

/**
 * Asks the system, with one prompt, to delete at most `DELETE_BATCH_SIZE` assets permanently, then
 * queries which of them are gone. An id that was already unlisted is in neither result list. The
 * caller obtains the user's confirmation. Rejects when a query fails, with the outcome unknown.
 */
export function deleteAssetBatch(
  core: CoreServices,
  assetIds: readonly string[],
): Promise<DeletionResult> {
  return core.enqueueDeletion(() => requestDeletion(core, assetIds));
}
