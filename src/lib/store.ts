import type { StoreApi } from "zustand/vanilla";

/** A zustand store that only its owner can update. Components read it with `useStore`. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, "setState">;
