import type { MediaRef } from "../../device/media";
import type { Unsubscribe } from "../../device/system";
import { memoizeSelector } from "../memoize";
import type { AlbumItems } from "../organize/album-items";
import type { Favorites } from "../organize/favorites";
import type { Trash } from "../organize/trash";
import { compareNewestFirst } from "./asset-index";
import { isInDeviceAlbum } from "./device-albums";
import type { Library } from "./library";

/** Identifies a list of library assets, so that a route can name it without holding its assets. */
export type AssetListSource =
  | { kind: "all" }
  | { kind: "favorites" }
  | { kind: "trash" }
  | { kind: "userAlbum"; albumId: string }
  | { kind: "deviceAlbum"; albumId: string }
  /** Keeps the order of `assetIds`. Every other list is newest first. */
  | { kind: "ids"; assetIds: readonly string[] };

/** Returns the same array until the list's inputs change. */
type AssetListSelector = () => readonly MediaRef[];

/** Live lists of listed assets. Only the "trash" list contains trashed ones. */
export interface AssetLists {
  createSelector: (source: AssetListSource) => AssetListSelector;
  /** The selector of the "all" list, shared by every caller. */
  getVisibleAssets: AssetListSelector;
  /** Calls `listener` whenever any list may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

interface ListDependencies {
  library: Library;
  favorites: Favorites;
  trash: Trash;
  albumItems: AlbumItems;
}

/** Above this share of the library, one pass over the sorted assets is cheaper than a sort. */
const MAX_SORTED_SHARE = 0.1;

export function createAssetLists(dependencies: ListDependencies): AssetLists {
  const { library, favorites, trash, albumItems } = dependencies;

  function getBaseInputs(): unknown[] {
    return [library.store.getState().assets, trash.store.getState()];
  }

  function excludeTrashed(assets: readonly MediaRef[]): readonly MediaRef[] {
    const trashTimes = trash.store.getState();
    return trashTimes.size === 0 ? assets : assets.filter((asset) => !trashTimes.has(asset.id));
  }

  function findAssets(assetIds: readonly string[]): MediaRef[] {
    return assetIds.map(library.getAsset).filter((asset) => asset !== undefined);
  }

  function findSortedAssets(ids: ReadonlySet<string> | ReadonlyMap<string, unknown>): MediaRef[] {
    const { assets } = library.store.getState();
    return ids.size > assets.length * MAX_SORTED_SHARE
      ? assets.filter((asset) => ids.has(asset.id))
      : findAssets([...ids.keys()]).sort(compareNewestFirst);
  }

  const getVisibleAssets = memoizeSelector(getBaseInputs, () =>
    excludeTrashed(library.store.getState().assets),
  );

  function findDeviceAlbumAssets(albumId: string): MediaRef[] {
    const album = library.store.getState().deviceAlbums.find(({ id }) => id === albumId);
    return album ? getVisibleAssets().filter((asset) => isInDeviceAlbum(asset, album)) : [];
  }

  function createSelector(source: AssetListSource): AssetListSelector {
    switch (source.kind) {
      case "all":
        return getVisibleAssets;
      case "trash":
        return memoizeSelector(getBaseInputs, () => findSortedAssets(trash.store.getState()));
      case "ids":
        return memoizeSelector(getBaseInputs, () => excludeTrashed(findAssets(source.assetIds)));
      case "favorites":
        return memoizeSelector(
          () => [...getBaseInputs(), favorites.store.getState()],
          () => excludeTrashed(findSortedAssets(favorites.store.getState())),
        );
      case "userAlbum":
        return memoizeSelector(
          () => [...getBaseInputs(), albumItems.getMembers(source.albumId)],
          () => excludeTrashed(findSortedAssets(albumItems.getMembers(source.albumId))),
        );
      case "deviceAlbum":
        return memoizeSelector(
          () => [...getBaseInputs(), library.store.getState().deviceAlbums],
          () => findDeviceAlbumAssets(source.albumId),
        );
    }
  }

  function subscribe(listener: () => void): Unsubscribe {
    const subscriptions = [library, favorites, trash, albumItems].map(({ store }) =>
      store.subscribe(listener),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { createSelector, getVisibleAssets, subscribe };
}
