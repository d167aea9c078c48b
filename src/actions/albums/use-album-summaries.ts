import { useMemo, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useServices } from "../../kit/hooks/use-services";
import { summarizeAlbums } from "../../lib/organize/album-summaries";
import type { AlbumSummaries } from "../../lib/organize/album-summaries";

export function useAlbumSummaries(): AlbumSummaries {
  const { albums, albumItems, assetLists, library } = useServices();
  const visibleAssets = useSyncExternalStore(assetLists.subscribe, assetLists.getVisibleAssets);
  const userAlbums = useStore(albums.store);
  const membersByAlbumId = useStore(albumItems.store);
  const deviceAlbums = useStore(library.store, (state) => state.deviceAlbums);
  return useMemo(
    () => summarizeAlbums({ visibleAssets, userAlbums, membersByAlbumId, deviceAlbums }),
    [visibleAssets, userAlbums, membersByAlbumId, deviceAlbums],
  );
}
