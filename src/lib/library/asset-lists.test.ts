import { expect, test } from "vitest";

import { startTestApp } from "../../../test/test-app";
import { createTestPhone } from "../../../test/test-phone";
import { getIds } from "../grid/media-item";

async function startWithAssets() {
  const { device, controls } = await createTestPhone();
  await controls.addAssets(3);
  const app = await startTestApp(device);
  return { app, assetIds: getIds(app.assetLists.getVisibleAssets()) };
}

test.each(["all", "favorites", "userAlbum", "deviceAlbum", "ids"] as const)(
  "a trashed asset leaves the %s list",
  async (kind) => {
    const { app, assetIds } = await startWithAssets();
    const albumId = app.library.store.getState().deviceAlbums[0]!.id;
    app.favorites.setFavorite(assetIds, true);
    app.albumItems.addAssets(albumId, assetIds);
    const getAssets = app.assetLists.createSelector({ kind, albumId, assetIds });
    expect(getIds(getAssets())).toEqual(assetIds);

    app.trash.trashAssets(assetIds.slice(0, 1));

    expect(getIds(getAssets())).toEqual(assetIds.slice(1));
  },
);

test("the ids list keeps the order of its ids", async () => {
  const { app, assetIds } = await startWithAssets();
  const reversedIds = assetIds.toReversed();
  expect(getIds(app.assetLists.createSelector({ kind: "ids", assetIds: reversedIds })())).toEqual(
    reversedIds,
  );
});

test("a favorite toggle does not recompute the visible list", async () => {
  const { app, assetIds } = await startWithAssets();
  app.trash.trashAssets(assetIds.slice(0, 1));
  const visibleAssets = app.assetLists.getVisibleAssets();
  app.favorites.setFavorite(assetIds, true);
  expect(app.assetLists.getVisibleAssets()).toBe(visibleAssets);
});
