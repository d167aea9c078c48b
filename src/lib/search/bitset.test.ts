import fc from "fast-check";
import { expect, test } from "vitest";

import { addRange, createBitset, selectItems } from "./bitset";

test("a range selects the same items as a slice", () => {
  const items = Array.from({ length: 130 }, (_, index) => index);
  fc.assert(
    fc.property(fc.nat(items.length), fc.nat(items.length), (startIndex, endIndex) => {
      const bitset = createBitset(items.length);
      addRange(bitset, startIndex, endIndex);
      expect(selectItems(items, bitset)).toEqual(items.slice(startIndex, endIndex));
    }),
    { seed: 1, numRuns: 500 },
  );
});
