import type { MediaRef } from "../../device/media";
import type { Unsubscribe } from "../../device/system";
import type { CoreServices } from "../core-services";
import { compareNewestFirst } from "../library/asset-index";
import type { AssetListSource } from "../library/asset-lists";
import { memoizeSelector } from "../memoize";
import type { NamedAlbum, UserAlbum } from "./albums";

export type AlbumSource = Extract<AssetListSource, { albumId: string }>;

interface AlbumContent {
  itemCount: number;
  /** The chosen cover while it is a visible member, or else the newest visible member. */
  cover?: MediaRef;
}

export interface AlbumSummary extends NamedAlbum, AlbumContent {
  source: AlbumSource;
}

/** Counts and covers, over visible assets only. Each list keeps its identity until it changes. */
export interface AlbumSummaries {
  /** Most recently created first. */
  getUserAlbums: () => readonly AlbumSummary[];
  /** Largest first. Albums with no visible asset are omitted. */
  getDeviceAlbums: () => readonly AlbumSummary[];
  /** Calls `listener` whenever an album or any list of assets may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

/** `assets` must be sorted newest first. */
function countByAlbumId(assets: readonly MediaRef[]): Map<string | null, AlbumContent> {
  const contentByAlbumId = new Map<string | null, AlbumContent>();
  for (const asset of assets) {
    const content = contentByAlbumId.get(asset.albumId);
    if (content) content.itemCount += 1;
    else contentByAlbumId.set(asset.albumId, { itemCount: 1, cover: asset });
  }
  return contentByAlbumId;
}

export function createAlbumSummaries(core: CoreServices): AlbumSummaries {
  const { albumItems, albums, assetLists, library, trash } = core;

  function countMembers(assetIds: Iterable<string>): AlbumContent {
    const trashTimes = trash.store.getState();
    const content: AlbumContent = { itemCount: 0 };
    for (const assetId of assetIds) {
      const asset = library.getAsset(assetId);
      if (!asset || trashTimes.has(assetId)) continue;
      content.itemCount += 1;
      if (!content.cover || compareNewestFirst(asset, content.cover) < 0) content.cover = asset;
    }
    return content;
  }

  function summarizeUserAlbum({ id, name, coverAssetId }: UserAlbum): AlbumSummary {
    const members = albumItems.getMembers(id);
    const { itemCount, cover: newestMember } = countMembers(members.keys());
    const chosenIds = coverAssetId !== null && members.has(coverAssetId) ? [coverAssetId] : [];
    const cover = countMembers(chosenIds).cover ?? newestMember;
    return { id, name, source: { kind: "userAlbum", albumId: id }, itemCount, cover };
  }

  function summarizeDeviceAlbums(): AlbumSummary[] {
    const contentByAlbumId = countByAlbumId(assetLists.getVisibleAssets());
    const summaries: AlbumSummary[] = [];
    for (const { id, name, assetIds } of library.store.getState().deviceAlbums) {
      const content = assetIds ? countMembers(assetIds) : contentByAlbumId.get(id);
      if (!content?.itemCount) continue;
      summaries.push({ id, name, source: { kind: "deviceAlbum", albumId: id }, ...content });
    }
    return summaries.sort((first, second) => second.itemCount - first.itemCount);
  }

  return {
    getUserAlbums: memoizeSelector(
      () => [assetLists.getVisibleAssets(), albums.store.getState(), albumItems.store.getState()],
      () => albums.store.getState().map(summarizeUserAlbum).reverse(),
    ),
    getDeviceAlbums: memoizeSelector(
      () => [assetLists.getVisibleAssets(), library.store.getState().deviceAlbums],
      summarizeDeviceAlbums,
    ),
    subscribe(listener) {
      const subscriptions = [assetLists.subscribe(listener), albums.store.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
