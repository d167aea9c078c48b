import { expect, test } from "vitest";

import { createCursor, moveCursor, updateCursor } from "./list-cursor";
import type { ListCursor } from "./list-cursor";

/** Each character of `ids` is one item. */
function createItems(ids: string) {
  return ids.split("").map((id) => ({ id }));
}

function getCurrentId({ items, index }: ListCursor<{ id: string }>) {
  return items[index]?.id;
}

test.each([
  ["an insertion before it", "xyabcde", "c"],
  ["a removal before it", "cde", "c"],
  ["a reordering", "cedba", "c"],
  ["its removal", "abde", "d"],
  ["the removal of it and all later items", "ab", "b"],
  ["the removal of it and both neighbors", "ae", "e"],
  ["the removal of every item", "", undefined],
])("from c in abcde, %s (%s) leaves the cursor on %s", (_change, ids, expectedId) => {
  const cursor = createCursor(createItems("abcde"), "c");

  expect(getCurrentId(updateCursor(cursor, createItems(ids)))).toBe(expectedId);
});

test("the cursor returns to a removed item that is restored", () => {
  const cursor = updateCursor(createCursor(createItems("abc"), "b"), createItems("ac"));

  expect(getCurrentId(updateCursor(cursor, createItems("abc")))).toBe("b");
});

test("the cursor reaches an initial item that is listed late", () => {
  const cursor = createCursor(createItems("a"), "b");

  expect(getCurrentId(updateCursor(cursor, createItems("ab")))).toBe("b");
});

test("a cursor that has moved ignores a restored item", () => {
  const cursor = updateCursor(createCursor(createItems("abcd"), "b"), createItems("acd"));

  expect(getCurrentId(updateCursor(moveCursor(cursor, 1), createItems("abcd")))).toBe("d");
});

test.each([-1, 2])("a move by %i that leaves the list is ignored", (offset) => {
  const cursor = createCursor(createItems("ab"), "a");

  expect(moveCursor(cursor, offset)).toBe(cursor);
});
