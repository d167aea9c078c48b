import { useStore } from "zustand";

import { useServices } from "./use-services";

/** Returns the first instant of the current local day, and renders again when the day changes. */
export function useToday(): number {
  return useStore(useServices().today);
}
