import { createStore } from "zustand/vanilla";

import type { MediaRef } from "../../device/media";
import type { Unsubscribe } from "../../device/system";
import { reuseIfEqual } from "../arrays";
import { coalesceRuns } from "../async/coalesce";
import type { CoreServices } from "../core-services";
import { memoizeSelector } from "../memoize";
import type { NamedAlbum } from "../organize/albums";
import type { ReadonlyStore } from "../store";
import type { Bitset } from "./bitset";
import type { SearchFilters } from "./filters";
import { findAssets } from "./find-assets";
import type { SearchableAlbum } from "./find-assets";
import { listKeywords } from "./keywords";
import { parseQuery } from "./query";
import { buildSearchIndex } from "./search-index";
import type { SearchIndex } from "./search-index";
import { joinWords, splitWords } from "./text";

/** Returns the same array until its content changes. It covers indexed assets only. */
type ResultSelector = () => readonly MediaRef[];

export interface Search {
  isIndexCurrent: () => boolean;
  /** Indexes the library in the background, unless the index is current. */
  refreshIndex: () => Promise<void>;
  createSelector: (text: string, filters: SearchFilters) => ResultSelector;
  /** Calls `listener` whenever any result may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

function createSearchableAlbum(album: NamedAlbum, findMembers: () => Bitset): SearchableAlbum {
  return { id: album.id, name: joinWords(splitWords(album.name)), findMembers };
}

export function createSearch(core: CoreServices, today: ReadonlyStore<number>): Search {
  const { albumItems, albums, favorites, library, trash } = core;
  const store = createStore<SearchIndex | null>(() => null);
  const inputStores: ReadonlyStore<unknown>[] = [
    store,
    today,
    ...[library, favorites, trash, albums, albumItems].map((service) => service.store),
  ];

  const getKeywords = memoizeSelector(
    () => [today.getState()],
    () => listKeywords(today.getState()),
  );
  const getAlbums = memoizeSelector(() => [store.getState(), albums.store.getState()], listAlbums);

  function listAlbums(): SearchableAlbum[] {
    const index = store.getState();
    if (!index) return [];
    const userAlbums = albums.store.getState();
    return [
      ...userAlbums.map((album) =>
        createSearchableAlbum(album, () => index.findByIds(albumItems.getMembers(album.id))),
      ),
      ...index.deviceAlbums.map((album) =>
        createSearchableAlbum(album, () => index.findByDeviceAlbum(album)),
      ),
    ];
  }

  function isIndexCurrent(): boolean {
    const { assets, deviceAlbums } = library.store.getState();
    const index = store.getState();
    return index?.assets === assets && index.deviceAlbums === deviceAlbums;
  }

  function runQuery(text: string, filters: SearchFilters): MediaRef[] {
    const index = store.getState();
    if (!index) return [];
    const scope = {
      index,
      albums: getAlbums(),
      favoriteIds: favorites.store.getState(),
      trashTimes: trash.store.getState(),
    };
    const terms = parseQuery(text, { keywords: getKeywords(), years: index.years });
    const assets = findAssets(scope, terms, filters);
    // A hidden or deleted asset must leave the results before the next index is ready.
    return isIndexCurrent() ? assets : assets.filter((asset) => library.getAsset(asset.id));
  }

  return {
    isIndexCurrent,
    refreshIndex: coalesceRuns(async () => {
      if (isIndexCurrent()) return;
      // Loading the month names is slow, and would otherwise delay the first keystroke.
      getKeywords();
      await core.device.system.yieldToEventLoop();
      store.setState(await buildSearchIndex(core.device.system, library.store.getState()), true);
    }),
    createSelector(text, filters) {
      let results: readonly MediaRef[] = [];
      return memoizeSelector(
        () => inputStores.map((inputStore) => inputStore.getState()),
        () => {
          results = reuseIfEqual(runQuery(text, filters), results);
          return results;
        },
      );
    },
    subscribe(listener) {
      const subscriptions = inputStores.map((inputStore) => inputStore.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
