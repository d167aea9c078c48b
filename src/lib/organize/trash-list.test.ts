import { expect, test } from "vitest";

import { startAppWithAssets } from "../../../test/test-app";
import { MS_PER_DAY } from "../format/calendar";
import { getIds } from "../grid/media-item";
import { formatTrashAge, sortByTrashTime } from "./trash-list";

test.each([
  ["2021-03-14T00:01", "Today"],
  ["2021-03-13T23:59", "1 day ago"],
  ["2021-01-13T12:00", "60 days ago"],
  ["2022-01-01T12:00", "Today"],
])("on 14 March 2021, an asset trashed at %s is labelled %j", (trashTime, expected) => {
  expect(formatTrashAge(Date.parse(trashTime), Date.parse("2021-03-14T09:00"))).toBe(expected);
});

test("the most recently trashed asset is first, and ties keep their order", async () => {
  const { assets } = await startAppWithAssets([{}, {}, {}]);
  const trashTimes = new Map(assets.map(({ id }, index) => [id, index === 2 ? 200 : 100]));
  expect(sortByTrashTime(assets, trashTimes)).toEqual([assets[2], assets[0], assets[1]]);
});

test("Trash is never purged automatically", async () => {
  const { app, assets, controls } = await startAppWithAssets([{}]);
  app.trash.trashAssets(getIds(assets));
  await app.library.refreshAssets();

  controls.advanceTime(400 * MS_PER_DAY);
  await app.library.refreshAssets();

  expect(app.assetLists.createSelector({ kind: "trash" })()).toEqual(assets);
});
