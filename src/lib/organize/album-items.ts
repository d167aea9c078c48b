import * as z from "zod";

import type { AssetTable } from "../library/asset-table";
import { addMissingKeys, createMapSchema, omitKeys } from "../storage/collections";
import { createPersistedValue } from "../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../storage/persisted-value";

/** The time at which each asset was added to an album, by asset id. */
type AlbumMembers = ReadonlyMap<string, number>;

type MembersByAlbumId = ReadonlyMap<string, AlbumMembers>;

const NO_MEMBERS: AlbumMembers = new Map();

/** The membership of user albums. */
export interface AlbumItems extends Persisted<MembersByAlbumId>, AssetTable {
  /** The result keeps its identity until the album's membership changes. */
  getMembers: (albumId: string) => AlbumMembers;
  addAssets: (albumId: string, assetIds: readonly string[]) => void;
  removeAssets: (albumId: string, assetIds: readonly string[]) => void;
  clearAlbum: (albumId: string) => void;
}

export function createAlbumItems(dependencies: PersistenceDependencies): AlbumItems {
  const { system } = dependencies.device;
  const { setValue, ...persisted } = createPersistedValue<MembersByAlbumId>(dependencies, {
    key: "album-items",
    label: "Album contents",
    defaultValue: new Map(),
    schema: createMapSchema(createMapSchema(z.number())),
    serialize: (albums) => [...albums].map(([albumId, members]) => [albumId, [...members]]),
  });
  const { store } = persisted;

  function getMembers(albumId: string): AlbumMembers {
    return store.getState().get(albumId) ?? NO_MEMBERS;
  }

  function setMembers(albumId: string, members: AlbumMembers): void {
    if (members !== getMembers(albumId)) setValue(new Map(store.getState()).set(albumId, members));
  }

  function removeAssets(albumId: string, assetIds: readonly string[]): void {
    setMembers(albumId, omitKeys(getMembers(albumId), assetIds));
  }

  return {
    ...persisted,
    getMembers,
    addAssets: (albumId, assetIds) =>
      setMembers(albumId, addMissingKeys(getMembers(albumId), assetIds, system.getCurrentTime())),
    removeAssets,
    clearAlbum: (albumId) => setValue(omitKeys(store.getState(), [albumId])),
    listAssetIds: () => [...store.getState().values()].flatMap((members) => [...members.keys()]),
    eraseRows(assetIds) {
      for (const albumId of store.getState().keys()) removeAssets(albumId, assetIds);
    },
  };
}
