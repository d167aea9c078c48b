import { getHammingDistance } from "./dct-hash";
import type { Hash64 } from "./dct-hash";

const BAND_BITS = 16;
const BUCKETS_PER_BAND = 1 << BAND_BITS;
const BAND_COUNT = 4;
/** Keeps a lookup's cost constant when thousands of hashes share a band. The newest are kept. */
const MAX_EXACT_BUCKET_VISITS = 64;
const MAX_NEIGHBOR_BUCKET_VISITS = 4;
/** Frames of a burst are added consecutively, so the latest entries are always compared. */
const RECENT_ENTRY_COUNT = 8;

interface Entry<Value> extends Hash64 {
  value: Value;
}

interface BucketNode<Value> {
  entry: Entry<Value>;
  next: BucketNode<Value> | undefined;
}

/** Finds nearby hashes without comparing all pairs. */
interface BandIndex<Value> {
  addEntry: (hash: Hash64, value: Value) => void;
  /**
   * Returns values within `maxDistance` of `hash`. It compares the hashes that have a band at most
   * one bit away, which holds for all within distance 7 and for about three quarters at 10.
   */
  findNearby: (hash: Hash64, maxDistance: number) => Set<Value>;
}

function getBucketIndexes({ low, high }: Hash64): number[] {
  return [low, low >>> BAND_BITS, high, high >>> BAND_BITS].map(
    (bits, band) => band * BUCKETS_PER_BAND + (bits & (BUCKETS_PER_BAND - 1)),
  );
}

export function createBandIndex<Value>(): BandIndex<Value> {
  /** The position in `nodes` of each bucket's newest node. Position 0 is the empty bucket. */
  const buckets = new Uint32Array(BAND_COUNT * BUCKETS_PER_BAND);
  const nodes: (BucketNode<Value> | undefined)[] = [undefined];
  const recentEntries: Entry<Value>[] = [];

  return {
    addEntry({ low, high }, value) {
      const entry = { low, high, value };
      for (const bucketIndex of getBucketIndexes(entry)) {
        nodes.push({ entry, next: nodes[buckets[bucketIndex] ?? 0] });
        buckets[bucketIndex] = nodes.length - 1;
      }
      if (recentEntries.push(entry) > RECENT_ENTRY_COUNT) recentEntries.shift();
    },
    findNearby(hash, maxDistance) {
      const values = new Set<Value>();

      function visitEntry(entry: Entry<Value>): void {
        if (getHammingDistance(hash, entry) <= maxDistance) values.add(entry.value);
      }

      function visitBucket(position: number, maxVisitCount: number): void {
        let node = nodes[position];
        for (let count = 0; node && count < maxVisitCount; count += 1) {
          visitEntry(node.entry);
          node = node.next;
        }
      }

      recentEntries.forEach(visitEntry);
      for (const bucketIndex of getBucketIndexes(hash)) {
        visitBucket(buckets[bucketIndex] ?? 0, MAX_EXACT_BUCKET_VISITS);
        for (let bit = 0; bit < BAND_BITS; bit += 1) {
          const position = buckets[bucketIndex ^ (1 << bit)];
          if (position) visitBucket(position, MAX_NEIGHBOR_BUCKET_VISITS);
        }
      }
      return values;
    },
  };
}
