import type { MediaRef } from "../../../device/media";
import type { CoreServices } from "../../core-services";
import { formatCount } from "../../format/quantities";
import { getIds } from "../../grid/media-item";
import { requestMoveToTrash } from "../../organize/move-to-trash";
import type { AssetGroup } from "../asset-groups";
import type { KeptIds } from "./kept-copies";

interface CleanupRequest {
  assets: readonly MediaRef[];
  duplicateGroups: readonly AssetGroup[];
  /** The groups that `assets` were selected from. Empty for a plain list. */
  reviewedGroups: readonly AssetGroup[];
}

/** Returns undefined unless every member of some group is among `selectedIds`. */
export function getWholeGroupWarning(
  groups: readonly AssetGroup[],
  selectedIds: ReadonlySet<string>,
): string | undefined {
  const isSelected = (asset: MediaRef): boolean => selectedIds.has(asset.id);
  const groupCount = groups.filter((group) => group.assets.every(isSelected)).length;
  if (groupCount === 0) return undefined;
  return `Every item in ${formatCount(groupCount, "group")} is selected, so no copy would be kept.`;
}

/** Checks the library and Trash too, because `groups` may lag behind them. */
function findKeptIds(
  { library, trash }: CoreServices,
  groups: readonly AssetGroup[],
  trashedIds: ReadonlySet<string>,
): KeptIds {
  const keptIds = new Map<string, string | null>();
  const trashTimes = trash.store.getState();
  for (const { assets } of groups) {
    const keptAsset = assets.find(({ id }) => !trashTimes.has(id) && library.getAsset(id));
    for (const { id } of assets) if (trashedIds.has(id)) keptIds.set(id, keptAsset?.id ?? null);
  }
  return keptIds;
}

/** Returns the kept copies that are missing from `members` although a trashed duplicate is in it. */
function findMissingKeptIds(
  keptIds: KeptIds,
  members: Pick<Set<string>, "has" | "keys">,
): string[] {
  return [...members.keys()].flatMap((memberId) => {
    const keptId = keptIds.get(memberId);
    return keptId && !members.has(keptId) ? [keptId] : [];
  });
}

/** Gives each kept copy the favorite, albums and covers of its duplicates. Returns the undo function. */
function transferMemberships(
  { favorites, albums, albumItems }: CoreServices,
  keptIds: KeptIds,
): () => void {
  const favoriteIds = findMissingKeptIds(keptIds, favorites.store.getState());
  const additions = [...albumItems.store.getState()]
    .map(([albumId, members]) => ({ albumId, assetIds: findMissingKeptIds(keptIds, members) }))
    .filter(({ assetIds }) => assetIds.length > 0);
  const covers = albums.store.getState().flatMap(({ id, coverAssetId }) => {
    const keptId = coverAssetId && keptIds.get(coverAssetId);
    return keptId ? { id, coverAssetId, keptId } : [];
  });

  favorites.setFavorite(favoriteIds, true);
  for (const { albumId, assetIds } of additions) albumItems.addAssets(albumId, assetIds);
  for (const { id, keptId } of covers) albums.setCover(id, keptId);
  return () => {
    favorites.setFavorite(favoriteIds, false);
    for (const { albumId, assetIds } of additions) albumItems.removeAssets(albumId, assetIds);
    for (const { id, coverAssetId } of covers) albums.setCover(id, coverAssetId);
  };
}

/** Asks for confirmation and moves `assets` to Trash. Resolves to false when cancelled. */
export async function requestCleanup(
  core: CoreServices,
  { assets, duplicateGroups, reviewedGroups }: CleanupRequest,
): Promise<boolean> {
  const assetIds = new Set(getIds(assets));
  let undoTransfer = (): void => undefined;
  const isConfirmed = await requestMoveToTrash(core, [...assetIds], {
    message: getWholeGroupWarning(reviewedGroups, assetIds),
    onUndo: () => undoTransfer(),
  });
  if (!isConfirmed) return false;

  const keptIds = findKeptIds(core, duplicateGroups, assetIds);
  core.keptCopies.recordCopies(keptIds);
  undoTransfer = transferMemberships(core, keptIds);
  return true;
}
