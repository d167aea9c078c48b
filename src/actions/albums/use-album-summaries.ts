import { useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useServices } from "../../kit/hooks/use-services";
import type { AlbumSummary } from "../../lib/organize/album-summaries";
import { findAlbum } from "../../lib/organize/albums";

export function useUserAlbums(): readonly AlbumSummary[] {
  const { subscribe, getUserAlbums } = useServices().albumSummaries;
  return useSyncExternalStore(subscribe, getUserAlbums);
}

export function useDeviceAlbums(): readonly AlbumSummary[] {
  const { subscribe, getDeviceAlbums } = useServices().albumSummaries;
  return useSyncExternalStore(subscribe, getDeviceAlbums);
}

/** Returns the name of a user or device album, or undefined when it no longer exists. */
export function useAlbumName(albumId: string | undefined): string | undefined {
  const { albums, library } = useServices();
  const userAlbum = useStore(albums.store, (userAlbums) => findAlbum(userAlbums, albumId));
  const deviceAlbum = useStore(library.store, (state) => findAlbum(state.deviceAlbums, albumId));
  return (userAlbum ?? deviceAlbum)?.name;
}
