import fc from "fast-check";
import { expect, test } from "vitest";

import { listKeywords } from "./keywords";
import { parseQuery } from "./query";
import { joinWords, splitWords } from "./text";

const CONTEXT = { keywords: listKeywords(0), years: [2021] };

function isFound(text: string, name: string) {
  const searchable = joinWords(splitWords(name));
  return parseQuery(text, CONTEXT).every(({ patterns }) =>
    patterns.some(({ form, substring }) => searchable[form].includes(substring)),
  );
}

test.each([
  ["cafe", "Café.jpg"],
  ["CAFÉ", "cafe\u0301.jpg"],
  ["strasse", "Straße"],
  ["tromso", "TROMSØ"],
  ["istanbul", "İstanbul"],
  ["αθηνα", "Αθήνα"],
  ["москва", "МОСКВА 2019"],
  ["東京", "夏の東京旅行"],
  ["ｉｍｇ１", "IMG_1.jpg"],
  ["❤", "us ❤️.jpg"],
  ["newyork", "New York"],
  ["new york", "NewYork.jpg"],
  ["new-york", "new_york_01.jpg"],
  ["moms", "Mom’s birthday"],
  ["cats", "my_cat.jpg"],
  ["cat", "MyOldCats.jpg"],
  ["beaches", "Beach"],
  ["parties", "Party"],
  ["party", "Parties"],
  ["urlaub", "Sommerurlaub"],
  ["42", "IMG_0042.JPG"],
  ["screen shot", "Screen Shot 2020-01-05.png"],
  ["jan 2", "jan_party_2.jpg"],
  ["4th of july", "4th of July"],
])("%j finds %j", (text, name) => {
  expect(isFound(text, name)).toBe(true);
});

test.each([
  ["cat", "Vacation"],
  ["cats", "Cathedral"],
  ["12", "IMG_1_2.jpg"],
  ["new york", "New Delhi"],
])("%j does not find %j", (text, name) => {
  expect(isFound(text, name)).toBe(false);
});

test("any name is found by typing it in full", () => {
  const part = fc.constantFrom(
    ..."a Ab of may last year 1 14 2021 é 東 🎂 # _ - .".split(" "),
    " ",
    " ",
  );
  const name = fc.oneof(fc.string({ unit: part }), fc.string({ unit: "grapheme" }));
  fc.assert(
    fc.property(name, (text) => {
      expect(isFound(text, text)).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
