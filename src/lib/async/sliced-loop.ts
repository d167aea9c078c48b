import type { System } from "../../device/system";
import { createTimeSlicer } from "./time-slice";

/** Without a JIT an `await` costs more than a cache lookup, so synchronous visits share one. */
const ITEMS_PER_TIME_CHECK = 128;

/** Nested and consecutive loops share one time slice; separate slices would add up. */
const slicersBySystem = new WeakMap<System, () => Promise<void>>();

/** Visits `items` in order, awaits each visit that returns a promise, and yields per time slice. */
export async function visitInSlices<Item>(
  system: System,
  items: Iterable<Item>,
  visitItem: (item: Item, index: number) => Promise<void> | void,
): Promise<void> {
  const yieldIfDue = slicersBySystem.get(system) ?? createTimeSlicer(system);
  slicersBySystem.set(system, yieldIfDue);
  let index = 0;
  for (const item of items) {
    const visit = visitItem(item, index);
    index += 1;
    if (visit) await visit;
    if (visit || index % ITEMS_PER_TIME_CHECK === 0) await yieldIfDue();
  }
}

export async function filterInSlices<Item>(
  system: System,
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Promise<Item[]> {
  const matches: Item[] = [];
  await visitInSlices(system, items, (item) => {
    if (predicate(item)) matches.push(item);
  });
  return matches;
}
