import type { ReadonlyStore } from "../src/lib/store";

/** Resolves to the first state of `store`, current or later, that satisfies `predicate`. */
export function waitForState<State>(
  store: ReadonlyStore<State>,
  predicate: (state: State) => boolean,
): Promise<State> {
  return new Promise((resolve) => {
    function checkState(state: State): void {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}
