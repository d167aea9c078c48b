import { expect, test } from "vitest";

import { startTestApp } from "../../../test/test-app";
import { createTestPhone } from "../../../test/test-phone";
import { getIds } from "../grid/media-item";
import { deleteAssetBatch } from "./delete-assets";

async function startWithFavorites() {
  const { device, controls } = await createTestPhone({ itemCount: 3 });
  const app = await startTestApp(device);
  const assetIds = getIds(controls.listAssets());
  app.favorites.setFavorite(assetIds, true);
  return { app, controls, assetIds };
}

test("a confirmed deletion erases the assets' rows", async () => {
  const { app, assetIds } = await startWithFavorites();
  await deleteAssetBatch(app, assetIds.slice(1));
  expect([...app.favorites.store.getState()]).toEqual(assetIds.slice(0, 1));
});

test("a refusal reports every asset as remaining", async () => {
  const { app, controls, assetIds } = await startWithFavorites();
  controls.answerNextPrompt("delete", "Cancel");
  expect(await deleteAssetBatch(app, assetIds)).toEqual({ deletedIds: [], remainingIds: assetIds });
});

test.each(["resolve", "reject"] as const)(
  "a partial deletion is detected when the call would %s",
  async (outcome) => {
    const { app, controls, assetIds } = await startWithFavorites();
    controls.failNextDelete(1, outcome);
    expect(await deleteAssetBatch(app, assetIds)).toEqual({
      deletedIds: assetIds.slice(0, 1),
      remainingIds: assetIds.slice(1),
    });
  },
);

test("a stale id does not fail the request", async () => {
  const { app, controls, assetIds } = await startWithFavorites();
  controls.deleteAsset(assetIds[0]!);
  expect((await deleteAssetBatch(app, assetIds)).deletedIds).toEqual(assetIds.slice(1));
});

test("access that narrows during a refused prompt erases no rows", async () => {
  const { app, controls, assetIds } = await startWithFavorites();
  controls.answerNextPrompt("delete", () => {
    controls.setAccess("limited");
    return "Cancel";
  });
  await deleteAssetBatch(app, assetIds);
  expect(app.favorites.store.getState().size).toBe(3);
});
