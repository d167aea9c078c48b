import { useSyncExternalStore } from "react";

import { useServices } from "../../kit/hooks/use-services";
import type { AlbumSummary } from "../../lib/organize/album-summaries";

export function useUserAlbums(): readonly AlbumSummary[] {
  const { subscribe, getUserAlbums } = useServices().albumSummaries;
  return useSyncExternalStore(subscribe, getUserAlbums);
}

export function useDeviceAlbums(): readonly AlbumSummary[] {
  const { subscribe, getDeviceAlbums } = useServices().albumSummaries;
  return useSyncExternalStore(subscribe, getDeviceAlbums);
}
