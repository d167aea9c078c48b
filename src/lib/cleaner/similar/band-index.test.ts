import fc from "fast-check";
import { expect, test } from "vitest";

import { Random } from "../../../../dev/samples/drawing/random";
import { createBandIndex } from "./band-index";

test("a hash within distance 7 is found among 10,000 others", () => {
  const random = new Random(1);
  const createWord = () => random.nextFloat(0, 2 ** 32) | 0;
  const hashes = Array.from({ length: 10_000 }, () => ({ low: createWord(), high: createWord() }));
  const index = createBandIndex<number>();
  hashes.forEach((hash, position) => index.addEntry(hash, position));

  const bitsArbitrary = fc.uniqueArray(fc.nat(63), { maxLength: 7 });
  const property = fc.property(
    fc.nat(hashes.length - 1),
    bitsArbitrary,
    (position, flippedBits) => {
      const query = { ...hashes[position]! };
      for (const bit of flippedBits) query[bit < 32 ? "low" : "high"] ^= 1 << (bit % 32);
      expect([...index.findNearby(query, 7)]).toEqual([position]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
