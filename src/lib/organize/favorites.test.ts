import { expect, test, vi } from "vitest";

import { startAppWithAssets } from "../../../test/test-app";

async function startLargeLibrary() {
  const { app, device } = await startAppWithAssets([], { itemCount: 100_000 });
  const [first, second] = app.assetLists.getVisibleAssets();
  app.albumItems.addAssets((await app.albums.createAlbum("Trip")).id, [first!.id]);
  app.trash.trashAssets([second!.id]);
  await app.flushValues();
  return { app, device, assetId: first!.id };
}

test("at 100,000 items, a favorite toggle writes only the favorites", async () => {
  const { app, device, assetId } = await startLargeLibrary();
  const setItem = vi.spyOn(device.storage, "setItem");

  app.favorites.setFavorite([assetId], true);
  await app.flushValues();

  expect(setItem.mock.calls).toEqual([["favorites", `{"version":1,"data":["${assetId}"]}`]]);
});

test("at 100,000 items, a favorite toggle rebuilds no index, result or count", async () => {
  const { app, assetId } = await startLargeLibrary();
  await app.search.refreshIndex();
  const { getUserAlbums, getDeviceAlbums } = app.albumSummaries;
  const selectors = [getUserAlbums, getDeviceAlbums, app.search.createSelector("trip", {})];
  const previousValues = selectors.map((selector) => selector());

  app.favorites.setFavorite([assetId], true);

  expect(app.search.isIndexCurrent()).toBe(true);
  selectors.forEach((selector, index) => expect(selector()).toBe(previousValues[index]));
});
