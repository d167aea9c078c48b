import { useStore } from "zustand";

import type { Command } from "../kit/controls/command";
import { useServices } from "../kit/hooks/use-services";
import { formatCount } from "../lib/format/quantities";
import type { CommandTarget } from "./command-target";

function containsAll(favoriteIds: ReadonlySet<string>, assetIds: ReadonlySet<string>): boolean {
  for (const assetId of assetIds) if (!favoriteIds.has(assetId)) return false;
  return assetIds.size > 0;
}

/** Adds the target to Favorites, or removes it when all of its assets are there already. */
export function useFavoriteCommand({ assetIds, onAccepted }: CommandTarget): Command {
  const { favorites, status } = useServices();
  const isFavorite = useStore(favorites.store, (favoriteIds) => containsAll(favoriteIds, assetIds));
  return {
    label: isFavorite ? "Unfavorite" : "Favorite",
    icon: isFavorite ? "heart" : "heart-outline",
    onPress() {
      favorites.setFavorite([...assetIds], !isFavorite);
      // For a single asset, the changed heart icon is the feedback.
      if (assetIds.size > 1) {
        const change = isFavorite ? "removed from" : "added to";
        status.showMessage(`${formatCount(assetIds.size)} ${change} Favorites`);
      }
      onAccepted?.();
    },
  };
}
