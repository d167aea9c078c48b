import { expect, test } from "vitest";

import { createSelection } from "./selection";

const ITEMS = ["a", "b", "c", "d"].map((id) => ({ id }));

function createFilledSelection() {
  const selection = createSelection();
  selection.setItems(ITEMS);
  const getSelectedText = () => [...selection.store.getState().selectedIds].toSorted().join("");
  return { ...selection, getSelectedText };
}

test("a range extends backward from its anchor", () => {
  const selection = createFilledSelection();
  selection.startRange(2)(0);
  expect(selection.getSelectedText()).toBe("abc");
});

test("shrinking a range keeps what was selected before it", () => {
  const selection = createFilledSelection();
  selection.selectItems(ITEMS.slice(3));
  const extendRange = selection.startRange(0);
  extendRange(3);
  extendRange(1);
  expect(selection.getSelectedText()).toBe("abd");
});

test("toggling a partly selected group selects all of it", () => {
  const selection = createFilledSelection();
  selection.selectItems(ITEMS.slice(0, 1));
  selection.toggleItems(ITEMS.slice(0, 3));
  expect(selection.getSelectedText()).toBe("abc");
});

test("an item that leaves the list is deselected", () => {
  const selection = createFilledSelection();
  selection.toggleAll();
  selection.setItems(ITEMS.slice(1));
  expect(selection.getSelectedText()).toBe("bcd");
});
