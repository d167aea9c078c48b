import { shallow } from "zustand/vanilla/shallow";

/** Returns a selector that calls `computeValue` again only after one of its inputs has changed. */
export function memoizeSelector<Value>(
  getInputs: () => unknown[],
  computeValue: () => Value,
): () => Value {
  let cache: { inputs: unknown[]; value: Value } | undefined;
  return () => {
    const inputs = getInputs();
    if (!cache || !shallow(cache.inputs, inputs)) cache = { inputs, value: computeValue() };
    return cache.value;
  };
}
