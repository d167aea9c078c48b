import * as z from "zod";

import type { AssetTable } from "../library/asset-table";
import { createPersistedValue } from "../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../storage/persisted-value";

/** The store holds the ids of favorite assets, including those that are unlisted or trashed. */
export interface Favorites extends Persisted<ReadonlySet<string>>, AssetTable {
  setFavorite: (assetIds: readonly string[], isFavorite: boolean) => void;
}

export function createFavorites(dependencies: PersistenceDependencies): Favorites {
  const { setValue, ...persisted } = createPersistedValue<ReadonlySet<string>>(dependencies, {
    key: "favorites",
    label: "Favorites",
    defaultValue: new Set(),
    schema: z.array(z.string()).transform((assetIds) => new Set(assetIds)),
    serialize: (assetIds) => [...assetIds],
  });
  const { store } = persisted;

  function setFavorite(assetIds: readonly string[], isFavorite: boolean): void {
    if (assetIds.every((assetId) => store.getState().has(assetId) === isFavorite)) return;
    const favoriteIds = new Set(store.getState());
    for (const assetId of assetIds) {
      if (isFavorite) favoriteIds.add(assetId);
      else favoriteIds.delete(assetId);
    }
    setValue(favoriteIds);
  }

  return {
    ...persisted,
    setFavorite,
    listAssetIds: () => store.getState(),
    eraseRows: (assetIds) => setFavorite(assetIds, false),
  };
}
