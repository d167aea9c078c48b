import { expect, test } from "vitest";

import { getMonthRange } from "./date-ranges";
import { listKeywords } from "./keywords";
import { parseQuery } from "./query";

test.each([
  ["de", "März", 2],
  ["de", "marz", 2],
  ["de", "october", 9],
  ["fr", "aout", 7],
  ["ru", "МАРТ", 2],
  ["cs", "červen", 5],
  ["ja", "1月", 0],
  ["vi", "tháng 1", 0],
])("with the locale %s, %j is the month at index %i", (locale, text, monthIndex) => {
  const terms = parseQuery(text, { keywords: listKeywords(0, locale), years: [2021] });
  expect(terms.map((term) => term.ranges)).toEqual([[getMonthRange(2021, monthIndex)]]);
});

test("a stop word is searched for when it is the only word", () => {
  expect(parseQuery("the", { keywords: [], years: [] })).toHaveLength(1);
});
