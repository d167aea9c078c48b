import { expect, test } from "vitest";

import {
  createCopies,
  FILE_BYTES,
  getFilenames,
  launchCleaner,
  scanLibrary,
} from "../../../../test/test-cleaner";
import { requestCleanup } from "./cleanup";
import { findLastCopies } from "./last-copies";

/** Scans three copies. "b.jpg" is a favorite and in the album "trip". */
async function createFixture() {
  const running = await scanLibrary(createCopies("a.jpg", "b.jpg", "c.jpg"));
  const { app, cleaner, getAsset } = running;
  app.favorites.setFavorite([getAsset("b.jpg").id], true);
  app.albumItems.addAssets("trip", [getAsset("b.jpg").id]);

  async function trashCopies(...filenames: string[]) {
    const { duplicateGroups } = cleaner.fileScan.results.getState()!;
    await requestCleanup(app, {
      assets: filenames.map(getAsset),
      duplicateGroups,
      reviewedGroups: duplicateGroups,
    });
    await cleaner.fileScan.synchronize();
  }
  async function listLastCopies(...filenames: string[]) {
    return getFilenames(await findLastCopies(app, filenames.map(getAsset)));
  }
  function getMemberships(filename: string) {
    const { id } = getAsset(filename);
    return {
      isFavorite: app.favorites.store.getState().has(id),
      isInAlbum: app.albumItems.getMembers("trip").has(id),
    };
  }
  return { ...running, trashCopies, listLastCopies, getMemberships };
}

test("the kept copy takes over the favorite and albums", async () => {
  const { trashCopies, getMemberships } = await createFixture();
  await trashCopies("a.jpg", "b.jpg");
  expect(getMemberships("c.jpg")).toEqual({ isFavorite: true, isInAlbum: true });
});

test("the kept copy takes over an album's cover until Undo", async () => {
  const { app, getAsset, trashCopies } = await createFixture();
  const getCoverId = () => app.albums.store.getState()[0]!.coverAssetId;
  const album = await app.albums.createAlbum("Family");
  app.albums.setCover(album.id, getAsset("b.jpg").id);

  await trashCopies("b.jpg");
  expect(getCoverId()).toBe(getAsset("a.jpg").id);

  app.status.store.getState().message!.action!.onPress();
  expect(getCoverId()).toBe(getAsset("b.jpg").id);
});

test("Undo takes them back from the kept copy", async () => {
  const { app, trashCopies, getMemberships } = await createFixture();
  await trashCopies("b.jpg", "c.jpg");
  app.status.store.getState().message!.action!.onPress();
  expect(getMemberships("a.jpg")).toEqual({ isFavorite: false, isInAlbum: false });
});

test("cancelling changes nothing", async () => {
  const { app, dialogs, trashCopies, getMemberships } = await createFixture();
  dialogs.cancelledTitle = /Trash/;
  await trashCopies("b.jpg", "c.jpg");
  expect(app.trash.store.getState().size).toBe(0);
  expect(getMemberships("a.jpg")).toEqual({ isFavorite: false, isInAlbum: false });
});

test("the confirmation warns about a whole group", async () => {
  const { dialogs, trashCopies } = await createFixture();
  await trashCopies("a.jpg", "b.jpg", "c.jpg");
  expect(dialogs.shown[0]!.message).toContain("no copy would be kept");
});

test("a duplicate whose kept copy is intact is not a last copy", async () => {
  const { trashCopies, listLastCopies } = await createFixture();
  await trashCopies("b.jpg", "c.jpg");
  expect(await listLastCopies("b.jpg", "c.jpg")).toEqual([]);
});

type Fixture = Awaited<ReturnType<typeof createFixture>>;

test.each<[string, (fixture: Fixture, keptId: string) => unknown]>([
  ["deleted", ({ controls }, keptId) => controls.deleteAsset(keptId)],
  [
    "edited",
    ({ controls }, keptId) => controls.editAsset(keptId, { bytes: Buffer.alloc(FILE_BYTES) }),
  ],
  ["trashed", ({ app }, keptId) => app.trash.trashAssets([keptId])],
])("a duplicate whose kept copy was %s is a last copy", async (_, changeKeptCopy) => {
  const fixture = await createFixture();
  await fixture.trashCopies("b.jpg", "c.jpg");
  await changeKeptCopy(fixture, fixture.getAsset("a.jpg").id);
  expect(await fixture.listLastCopies("b.jpg", "c.jpg")).toEqual(["b.jpg", "c.jpg"]);
});

test("a third copy in the library replaces a deleted kept copy", async () => {
  const { app, controls, getAsset, trashCopies, listLastCopies } = await createFixture();
  await trashCopies("b.jpg");
  controls.deleteAsset(getAsset("a.jpg").id);
  await app.library.refreshAssets();
  expect(await listLastCopies("b.jpg")).toEqual([]);
});

test("the members of a wholly trashed group are last copies, also after a restart", async () => {
  const fixture = await createFixture();
  await fixture.trashCopies("a.jpg", "b.jpg", "c.jpg");
  await fixture.app.flushValues();
  const { app } = await launchCleaner(await fixture.phone.restart());
  expect(await findLastCopies(app, app.library.store.getState().assets)).toHaveLength(3);
});

test("restoring one member of a wholly trashed group ends the warning", async () => {
  const { app, getAsset, trashCopies, listLastCopies } = await createFixture();
  await trashCopies("a.jpg", "b.jpg", "c.jpg");
  app.trash.restoreAssets([getAsset("c.jpg").id]);
  expect(await listLastCopies("a.jpg", "b.jpg")).toEqual([]);
});
