import { describe, expect, test } from "vitest";

import { startAppWithAssets, startTestApp } from "../../../test/test-app";
import { answerDialogs } from "../../../test/test-vault";
import type { OperatingSystem } from "../../device/system";
import { getIds } from "../grid/media-item";
import { requestHide } from "../vault/hide/request-hide";
import { addToAlbum, removeFromAlbum } from "./album-membership";

/** Three assets, newest first, in the device album "Camera" and the user album "Trip". */
async function createFixture(os?: OperatingSystem) {
  const inputs = ["new.jpg", "middle.jpg", "old.jpg"].map((filename, index) => ({
    filename,
    creationTime: new Date(2021, 2, 20 - index),
  }));
  const fixture = await startAppWithAssets(inputs, { os });
  const { app, assets } = fixture;
  const album = await app.albums.createAlbum("Trip");
  app.albumItems.addAssets(album.id, getIds(assets));
  await app.search.refreshIndex();
  return { ...fixture, album, newestId: assets[0]!.id, oldestId: assets[2]!.id };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

function describeAlbums({ albumSummaries }: Fixture["app"]) {
  return [...albumSummaries.getUserAlbums(), ...albumSummaries.getDeviceAlbums()].map(
    ({ name, itemCount, cover }) => `${name} ${itemCount} ${cover?.filename}`,
  );
}

const REMOVALS = {
  trashed: async ({ app, newestId }: Fixture) => app.trash.trashAssets([newestId]),
  hidden: async ({ app, assets }: Fixture) => {
    answerDialogs(app);
    await requestHide(app, assets.slice(0, 1));
  },
  "externally deleted": async ({ app, controls, newestId }: Fixture) => {
    controls.deleteAsset(newestId);
    await app.library.refreshAssets();
  },
};

describe.each(["android", "ios"] as const)("on %s", (os) => {
  describe.each(Object.entries(REMOVALS))("a %s asset", (_, removeNewest) => {
    test("leaves every count and cover", async () => {
      const fixture = await createFixture(os);
      const { album, app, newestId } = fixture;
      app.albums.setCover(album.id, newestId);
      expect(describeAlbums(app)).toEqual(["Trip 3 new.jpg", "Camera 3 new.jpg"]);

      await removeNewest(fixture);

      expect(describeAlbums(app)).toEqual(["Trip 2 middle.jpg", "Camera 2 middle.jpg"]);
    });

    test("leaves the search results before the index is rebuilt", async () => {
      const fixture = await createFixture(os);
      const getResults = fixture.app.search.createSelector("trip", {});
      expect(getResults()).toHaveLength(3);

      await removeNewest(fixture);

      expect(getResults().map((asset) => asset.filename)).toEqual(["middle.jpg", "old.jpg"]);
    });
  });

  test("only a user album is listed when all of its assets are trashed", async () => {
    const { app, assets } = await createFixture(os);
    app.trash.trashAssets(getIds(assets));
    expect(describeAlbums(app)).toEqual(["Trip 0 undefined"]);
  });

  test("limited access loses no member of a user album", async () => {
    const { app, controls, oldestId } = await createFixture(os);
    controls.setAccess("limited", { grantedIds: [oldestId] });
    await app.library.refreshAssets();
    expect(describeAlbums(app)).toContain("Trip 1 old.jpg");

    controls.setAccess("full");
    await app.library.refreshAssets();

    expect(describeAlbums(app)).toContain("Trip 3 new.jpg");
  });
});

test("an album's name, members and cover survive a restart", async () => {
  const { album, app, oldestId, restart } = await createFixture();
  app.albums.renameAlbum(album.id, "Rome");
  app.albums.setCover(album.id, oldestId);
  await app.flushValues();
  expect(describeAlbums(await startTestApp((await restart()).device))).toContain("Rome 3 old.jpg");
});

test("a cover that is removed from the album is replaced by the newest member", async () => {
  const { album, app, oldestId } = await createFixture();
  app.albums.setCover(album.id, oldestId);
  removeFromAlbum(app, album, [oldestId]);
  expect(describeAlbums(app)).toContain("Trip 2 new.jpg");
});

test("undoing an addition keeps the earlier members", async () => {
  const { album, app, assets, newestId } = await createFixture();
  app.albumItems.removeAssets(album.id, [newestId]);
  addToAlbum(app, album, getIds(assets));

  app.status.store.getState().message!.action!.onPress();

  expect(describeAlbums(app)).toContain("Trip 2 middle.jpg");
});

test("deleting an album keeps its assets", async () => {
  const { album, app } = await createFixture();
  app.albums.deleteAlbum(album.id);
  expect(describeAlbums(app)).toEqual(["Camera 3 new.jpg"]);
});
