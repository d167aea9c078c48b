/** A set of array indexes, 32 to an element, so that combining two sets is a short loop. */
export type Bitset = Int32Array;

const WORD_BITS = 32;
const FULL_WORD = -1;

export function createBitset(bitCount: number): Bitset {
  return new Int32Array(Math.ceil(bitCount / WORD_BITS));
}

export function addIndex(bitset: Bitset, index: number): void {
  bitset[index >> 5] = (bitset[index >> 5] ?? 0) | (1 << (index & 31));
}

/** `endIndex` is exclusive. */
export function addRange(bitset: Bitset, startIndex: number, endIndex: number): void {
  let start = startIndex;
  let end = endIndex;
  for (; start < end && start % WORD_BITS !== 0; start += 1) addIndex(bitset, start);
  for (; start < end && end % WORD_BITS !== 0; end -= 1) addIndex(bitset, end - 1);
  bitset.fill(FULL_WORD, start >> 5, end >> 5);
}

export function addAll(target: Bitset, other: Bitset): void {
  for (let index = 0; index < target.length; index += 1) {
    target[index] = (target[index] ?? 0) | (other[index] ?? 0);
  }
}

export function retainAll(target: Bitset, other: Bitset): void {
  for (let index = 0; index < target.length; index += 1) {
    target[index] = (target[index] ?? 0) & (other[index] ?? 0);
  }
}

export function removeAll(target: Bitset, other: Bitset): void {
  for (let index = 0; index < target.length; index += 1) {
    target[index] = (target[index] ?? 0) & ~(other[index] ?? 0);
  }
}

/** Returns the elements of `items` whose indexes are in `bitset`, in order. */
export function selectItems<Item>(items: readonly Item[], bitset: Bitset): Item[] {
  const selectedItems: Item[] = [];
  for (let wordIndex = 0; wordIndex < bitset.length; wordIndex += 1) {
    let index = wordIndex * WORD_BITS;
    for (let word = bitset[wordIndex] ?? 0; word !== 0; word >>>= 1) {
      const item = word & 1 ? items[index] : undefined;
      if (item !== undefined) selectedItems.push(item);
      index += 1;
    }
  }
  return selectedItems;
}
