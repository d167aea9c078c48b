import type { CoreServices } from "../core-services";
import { formatCount, formatNumber } from "../format/quantities";
import type { NamedAlbum } from "./albums";

type MembershipDependencies = Pick<CoreServices, "albumItems" | "status">;

/** Adds the assets and reports the result. Undo removes only those that were not members before. */
export function addToAlbum(
  { albumItems, status }: MembershipDependencies,
  album: NamedAlbum,
  assetIds: readonly string[],
): void {
  const members = albumItems.getMembers(album.id);
  const addedIds = assetIds.filter((assetId) => !members.has(assetId));
  if (addedIds.length === 0) {
    status.showMessage(`Already in ${album.name}`);
    return;
  }
  albumItems.addAssets(album.id, addedIds);
  const skippedCount = assetIds.length - addedIds.length;
  const skippedNote = skippedCount > 0 ? `, ${formatNumber(skippedCount)} already there` : "";
  status.showMessage(`${formatCount(addedIds.length)} added to ${album.name}${skippedNote}`, {
    label: "Undo",
    onPress: () => albumItems.removeAssets(album.id, addedIds),
  });
}

export function removeFromAlbum(
  { albumItems, status }: MembershipDependencies,
  album: NamedAlbum,
  assetIds: readonly string[],
): void {
  albumItems.removeAssets(album.id, assetIds);
  status.showMessage(`${formatCount(assetIds.length)} removed from ${album.name}`, {
    label: "Undo",
    onPress: () => albumItems.addAssets(album.id, assetIds),
  });
}
