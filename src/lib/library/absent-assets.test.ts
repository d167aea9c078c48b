import { expect, test } from "vitest";

import { startTestApp } from "../../../test/test-app";
import { createTestPhone } from "../../../test/test-phone";
import { MS_PER_DAY } from "../format/calendar";
import { getIds } from "../grid/media-item";

async function startWithFiveFavorites() {
  const { device, controls } = await createTestPhone();
  const assetIds = getIds(await controls.addAssets(5));
  const app = await startTestApp(device);
  app.favorites.setFavorite(assetIds, true);

  async function refreshAfterDays(dayCount: number) {
    controls.advanceTime(dayCount * MS_PER_DAY);
    await app.library.refreshAssets();
  }
  const getFavorites = app.assetLists.createSelector({ kind: "favorites" });
  return { app, controls, firstId: assetIds[0]!, getFavorites, refreshAfterDays };
}

test("favorites survive limited access of any duration", async () => {
  const { controls, firstId, getFavorites, refreshAfterDays } = await startWithFiveFavorites();
  controls.setAccess("limited", { grantedIds: [firstId] });
  await refreshAfterDays(0);
  await refreshAfterDays(90);
  expect(getFavorites()).toHaveLength(1);

  controls.setAccess("full");
  await refreshAfterDays(0);

  expect(getFavorites()).toHaveLength(5);
});

test("an unlisted asset leaves its lists at once", async () => {
  const { controls, firstId, getFavorites, refreshAfterDays } = await startWithFiveFavorites();
  controls.deleteAsset(firstId);
  await refreshAfterDays(0);
  expect(getFavorites()).toHaveLength(4);
});

test.each([
  [29, true],
  [30, false],
])("after %i days of absence, an asset's rows exist: %s", async (dayCount, expected) => {
  const { app, controls, firstId, refreshAfterDays } = await startWithFiveFavorites();
  app.trash.trashAssets([firstId]);
  app.albumItems.addAssets("album", [firstId]);
  controls.deleteAsset(firstId);
  await refreshAfterDays(0);

  await refreshAfterDays(dayCount);

  const tables = [
    app.favorites.store.getState(),
    app.trash.store.getState(),
    app.albumItems.getMembers("album"),
  ];
  expect(tables.map((table) => table.has(firstId))).toEqual([expected, expected, expected]);
});
