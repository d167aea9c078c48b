import type { CoreServices } from "../core-services";

/** Android rejects a request for more than 2,000 assets. */
export const DELETE_BATCH_SIZE = 1000;

type DeletionDependencies = Pick<CoreServices, "device" | "library" | "assetTables">;

export interface DeletionResult {
  /** Found before the system was asked, and not found afterwards. */
  deletedIds: string[];
  /** Found by a fresh query after the system was asked. */
  remainingIds: string[];
}

/**
 * Asks the system, with one prompt, to delete at most `DELETE_BATCH_SIZE` assets permanently, then
 * queries which of them are gone. An id that was already unlisted is in neither result list. The
 * caller obtains the user's confirmation. Rejects when a query fails, with the outcome unknown.
 */
export async function deleteAssetBatch(
  { device: { media }, library, assetTables }: DeletionDependencies,
  assetIds: readonly string[],
): Promise<DeletionResult> {
  const requestedIds = await media.findExistingIds(assetIds);
  if (requestedIds.length === 0) return { deletedIds: [], remainingIds: [] };

  const [request] = await Promise.allSettled([media.deleteAssets(requestedIds)]);
  const remainingIds = await media.findExistingIds(requestedIds);
  const remainingIdSet = new Set(remainingIds);
  const deletedIds = requestedIds.filter((assetId) => !remainingIdSet.has(assetId));
  library.removeAssets(deletedIds);

  // After a rejection, an asset may be missing only because access narrowed during the prompt.
  if (request.status === "fulfilled" || (await media.getAccess()).level === "full") {
    for (const table of assetTables) table.eraseRows(deletedIds);
  }
  return { deletedIds, remainingIds };
}
