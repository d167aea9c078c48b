/**
 * Returns the lowest index below `length` for which `predicate` is true, or `length` when there is
 * none. `predicate` must be false for a prefix of the indexes and true for the rest.
 */
export function findPartitionIndex(length: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
