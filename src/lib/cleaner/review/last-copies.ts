import type { MediaRef } from "../../../device/media";
import { isCancellation, throwIfCancelled } from "../../async/cancellation";
import { visitInSlices } from "../../async/sliced-loop";
import type { CoreServices } from "../../core-services";
import type { JobContext } from "../../feedback/status";
import { hashFile } from "../../files/file-io";
import { formatCountOfTotal } from "../../format/quantities";
import { getIds } from "../../grid/media-item";

/** Resolves to null when the asset is gone, unreadable or only in iCloud. */
async function hashCurrentFile(
  { device, library }: CoreServices,
  assetId: string,
  signal: AbortSignal,
): Promise<string | null> {
  try {
    const asset = library.getAsset(assetId);
    if (!asset || (await device.media.findExistingIds([assetId])).length === 0) return null;
    const file = await device.media.getAssetFile(asset);
    return file && (await hashFile(device, file.uri, { signal }));
  } catch (error) {
    if (isCancellation(error)) throw error;
    return null;
  }
}

/** Resolves to the id of one asset that stays in the library, by cached content hash. */
async function indexRemainingAssets(
  { device, assetLists, assetCaches: { contentHashes } }: CoreServices,
  deletedIds: ReadonlySet<string>,
): Promise<Map<string, string>> {
  const idsByHash = new Map<string, string>();
  await contentHashes.load();
  await visitInSlices(device.system, assetLists.getVisibleAssets(), (asset) => {
    const hash = contentHashes.getValue(asset);
    if (hash && !deletedIds.has(asset.id)) idsByHash.set(hash, asset.id);
  });
  return idsByHash;
}

async function compareWithKeptCopies(
  core: CoreServices,
  duplicates: readonly MediaRef[],
  deletedIds: ReadonlySet<string>,
  { signal, reportProgress }: JobContext,
): Promise<MediaRef[]> {
  const remainingIdsByHash = await indexRemainingAssets(core, deletedIds);
  const keptHashes = new Map<string, string | null>();
  const lastCopies: MediaRef[] = [];

  async function isIntactCopy(assetId: string | null | undefined, hash: string): Promise<boolean> {
    if (!assetId || deletedIds.has(assetId) || core.trash.store.getState().has(assetId))
      return false;
    if (!keptHashes.has(assetId))
      keptHashes.set(assetId, await hashCurrentFile(core, assetId, signal));
    return keptHashes.get(assetId) === hash;
  }

  async function hasKeptCopy(duplicate: MediaRef): Promise<boolean> {
    const hash = await hashCurrentFile(core, duplicate.id, signal);
    if (hash === null) return false;
    const keptId = core.keptCopies.store.getState().get(duplicate.id);
    return (await isIntactCopy(keptId, hash)) || isIntactCopy(remainingIdsByHash.get(hash), hash);
  }

  await visitInSlices(core.device.system, duplicates, async (duplicate, index) => {
    const position = formatCountOfTotal(index + 1, duplicates.length);
    reportProgress(`Checking kept copies: ${position}`, index / duplicates.length);
    if (!(await hasKeptCopy(duplicate))) lastCopies.push(duplicate);
    throwIfCancelled(signal);
  });
  return lastCopies;
}

/**
 * Resolves to those of `assets` that were trashed as duplicates and no longer have an identical copy
 * outside Trash and `assets`. It hashes the files again, because Android reports no edits. Shows its
 * progress in the status line, and rejects only when the user cancels there.
 */
export async function findLastCopies(
  core: CoreServices,
  assets: readonly MediaRef[],
): Promise<MediaRef[]> {
  const keptIds = core.keptCopies.store.getState();
  const duplicates = assets.filter((asset) => keptIds.has(asset.id));
  if (duplicates.length === 0) return [];
  return core.status.runJob("Checking kept copies", (job) =>
    compareWithKeptCopies(core, duplicates, new Set(getIds(assets)), job),
  );
}
