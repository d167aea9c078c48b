import * as z from "zod";

import { createId } from "../ids";
import { createPersistedValue } from "../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../storage/persisted-value";
import type { AlbumItems } from "./album-items";

const userAlbumSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Ignored while the asset is not a visible member of the album. */
  coverAssetId: z.string().nullable(),
  createdAt: z.number(),
});

export type UserAlbum = z.infer<typeof userAlbumSchema>;

export type NamedAlbum = Pick<UserAlbum, "id" | "name">;

export interface Albums extends Persisted<readonly UserAlbum[]> {
  createAlbum: (name: string) => Promise<UserAlbum>;
  updateAlbum: (
    albumId: string,
    changes: Partial<Pick<UserAlbum, "name" | "coverAssetId">>,
  ) => void;
  /** Deletes the album and its membership rows, never its assets. */
  deleteAlbum: (albumId: string) => void;
  listAlbumsWithAsset: (assetId: string) => UserAlbum[];
}

export function findAlbum<Album extends NamedAlbum>(
  albums: readonly Album[],
  albumId: string | undefined,
): Album | undefined {
  return albums.find((album) => album.id === albumId);
}

/** Ignores case. */
export function findAlbumByName(
  albums: readonly NamedAlbum[],
  name: string,
): NamedAlbum | undefined {
  return albums.find((album) => album.name.toLowerCase() === name.toLowerCase());
}

export function createAlbums(
  dependencies: PersistenceDependencies,
  albumItems: AlbumItems,
): Albums {
  const { device } = dependencies;
  const { setValue, ...persisted } = createPersistedValue<readonly UserAlbum[]>(dependencies, {
    key: "albums",
    label: "Albums",
    defaultValue: [],
    schema: z.array(userAlbumSchema),
  });
  const { store } = persisted;

  return {
    ...persisted,
    async createAlbum(name) {
      const id = await createId(device.crypto);
      const album = { id, name, coverAssetId: null, createdAt: device.system.getCurrentTime() };
      setValue([...store.getState(), album]);
      return album;
    },
    updateAlbum: (albumId, changes) =>
      setValue(
        store.getState().map((album) => (album.id === albumId ? { ...album, ...changes } : album)),
      ),
    deleteAlbum(albumId) {
      setValue(store.getState().filter((album) => album.id !== albumId));
      albumItems.clearAlbum(albumId);
    },
    listAlbumsWithAsset: (assetId) =>
      store.getState().filter((album) => albumItems.getMembers(album.id).has(assetId)),
  };
}
