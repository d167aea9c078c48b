import { expect, test } from "vitest";

import { createCopies, getFilenames, scanLibrary } from "../../../../test/test-cleaner";
import type { MediaRef } from "../../../device/media";
import { createGroupReview } from "./group-review";

function createGroup(...assetIds: string[]) {
  return { key: "group", assets: assetIds.map((id) => ({ id }) as MediaRef) };
}

function createFixture(canPreselect = true) {
  const review = createGroupReview(() => canPreselect);
  const group = createGroup("a", "b", "c");
  review.setGroups([group]);
  const getSelectedIds = () => [...review.selection.store.getState().selectedIds].sort();
  return { review, group, getSelectedIds };
}

test("all but the first member are preselected", () => {
  expect(createFixture().getSelectedIds()).toEqual(["b", "c"]);
});

test("keeping another member selects the rest", () => {
  const { review, group, getSelectedIds } = createFixture();
  review.keepOnly(group, group.assets[1]!);
  expect(getSelectedIds()).toEqual(["a", "c"]);
});

test("the user's choices survive a new member", () => {
  const { review, group, getSelectedIds } = createFixture();
  review.keepOnly(group, group.assets[1]!);
  review.setGroups([createGroup("a", "b", "c", "d")]);
  expect(getSelectedIds()).toEqual(["a", "c", "d"]);
});

test("the next member is kept when the first leaves the group", () => {
  const { review, getSelectedIds } = createFixture();
  review.setGroups([createGroup("b", "c")]);
  expect(getSelectedIds()).toEqual(["c"]);
});

test("deselecting everything survives a refresh of the groups", () => {
  const { review, group, getSelectedIds } = createFixture();
  review.deselectAll();
  review.setGroups([group]);
  expect(getSelectedIds()).toEqual([]);
});

test("selecting the extras leaves one member of each group", () => {
  const { review, getSelectedIds } = createFixture(false);
  review.selectExtras();
  expect(getSelectedIds()).toEqual(["b", "c"]);
});

test.each([
  ["ios", "b.jpg", ["livePhoto"], []],
  ["ios", "b.mov", [], []],
  ["ios", "b.jpg", [], ["b.jpg"]],
  ["android", "b.mp4", [], ["b.mp4"]],
] as const)(
  "on %s a copy %s with subtypes %j preselects %j",
  async (os, filename, subtypes, expected) => {
    const inputs = createCopies(`old-${filename}`, filename).map((input) => ({
      ...input,
      subtypes,
    }));
    const { selection } = (await scanLibrary(inputs, { os })).cleaner.duplicateReview;
    expect(selection.store.getState().itemCount).toBe(2);
    expect(getFilenames(selection.getSelectedItems())).toEqual(expected);
  },
);
