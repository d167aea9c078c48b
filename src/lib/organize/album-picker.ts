import { createStore } from "zustand/vanilla";

import type { ReadonlyStore } from "../store";
import type { NamedAlbum } from "./albums";

export interface AlbumRequest {
  onClose: (album: NamedAlbum | null) => void;
}

/** The state of the "Add to album" sheet, which is open while the store holds a request. */
export interface AlbumPicker {
  store: ReadonlyStore<AlbumRequest | null>;
  /** Resolves to the picked or newly created user album, or to null when dismissed. */
  requestAlbum: () => Promise<NamedAlbum | null>;
}

export function createAlbumPicker(): AlbumPicker {
  const store = createStore<AlbumRequest | null>(() => null);
  return {
    store,
    requestAlbum: () =>
      new Promise((resolve) => {
        function onClose(album: NamedAlbum | null): void {
          store.setState(null, true);
          resolve(album);
        }
        store.getState()?.onClose(null);
        store.setState({ onClose }, true);
      }),
  };
}
