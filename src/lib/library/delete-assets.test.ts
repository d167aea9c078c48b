import { setImmediate } from "node:timers/promises";

import { expect, test, vi } from "vitest";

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

test("the prompt waits until the user returns to the app", async () => {
  const { app, controls, assetIds } = await startWithFavorites();
  controls.enterBackground();

  const deletion = deleteAssetBatch(app, assetIds);
  await setImmediate();
  expect(controls.listPrompts("delete")).toEqual([]);
  controls.enterForeground();

  expect((await deletion).deletedIds).toEqual(assetIds);
});

test("concurrent requests show their prompts one after the other", async () => {
  const { app, controls, assetIds } = await startWithFavorites();
  const openPromptCounts: number[] = [];
  controls.answerAllPrompts("delete", async () => {
    await setImmediate();
    openPromptCounts.push(controls.listPrompts().filter(({ button }) => button === null).length);
    return "Delete" as const;
  });

  await Promise.all(assetIds.map((assetId) => deleteAssetBatch(app, [assetId])));

  expect(openPromptCounts).toEqual([1, 1, 1]);
});

test("a page that was read before the deletion does not bring the assets back", async () => {
  const { app, assetIds } = await startWithFavorites();
  const { listAssets } = app.device.media;
  vi.spyOn(app.device.media, "listAssets").mockImplementationOnce(async (request) => {
    const page = await listAssets(request);
    await deleteAssetBatch(app, assetIds);
    return page;
  });

  await app.library.refreshAssets();

  expect(app.library.store.getState().assets).toEqual([]);
});
