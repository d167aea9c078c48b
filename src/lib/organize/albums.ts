import * as z from "zod";

import { createId } from "../ids";
import { createPersistedValue } from "../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../storage/persisted-value";
import type { AlbumItems } from "./album-items";

const userAlbumSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The vault stores albums by name, so an unhidden item finds a renamed album through these. */
  formerNames: z.array(z.string()).optional(),
  /** Ignored while the asset is not a visible member of the album. */
  coverAssetId: z.string().nullable(),
  createdAt: z.number(),
});

export type UserAlbum = z.infer<typeof userAlbumSchema>;

export type NamedAlbum = Pick<UserAlbum, "id" | "name">;

export interface Albums extends Persisted<readonly UserAlbum[]> {
  createAlbum: (name: string) => Promise<UserAlbum>;
  renameAlbum: (albumId: string, name: string) => void;
  setCover: (albumId: string, coverAssetId: string | null) => void;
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

  function updateAlbum(albumId: string, update: (album: UserAlbum) => UserAlbum): void {
    setValue(store.getState().map((album) => (album.id === albumId ? update(album) : album)));
  }

  return {
    ...persisted,
    async createAlbum(name) {
      const id = await createId(device.crypto);
      const album = { id, name, coverAssetId: null, createdAt: device.system.getCurrentTime() };
      setValue([...store.getState(), album]);
      return album;
    },
    renameAlbum: (albumId, name) =>
      updateAlbum(albumId, (album) => ({
        ...album,
        name,
        formerNames: [...new Set(album.formerNames).add(album.name)],
      })),
    setCover: (albumId, coverAssetId) =>
      updateAlbum(albumId, (album) => ({ ...album, coverAssetId })),
    deleteAlbum(albumId) {
      setValue(store.getState().filter((album) => album.id !== albumId));
      albumItems.clearAlbum(albumId);
    },
    listAlbumsWithAsset: (assetId) =>
      store.getState().filter((album) => albumItems.getMembers(album.id).has(assetId)),
  };
}
