import { useStore } from "zustand";

import { useServices } from "./use-services";

/** While this is true, an empty list means "not listed yet". */
export function useIsLibraryLoading(): boolean {
  return useStore(useServices().library.store, (state) => state.listingStatus === "loading");
}

export function useIsAccessLimited(): boolean {
  return useStore(useServices().library.store, (state) => state.access?.level === "limited");
}
