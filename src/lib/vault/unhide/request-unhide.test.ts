import { randomBytes } from "node:crypto";
import fs from "node:fs";

import { describe, expect, test, vi } from "vitest";

import type { RunningApp } from "../../../../test/fault-sweep";
import { getFixturePath, hasFixtures } from "../../../../test/fixtures";
import {
  addPhotos,
  computeSha256,
  corruptFileByte,
  createVaultApp,
  getStatusText,
  hashLibraryContents,
  hashVaultContents,
  hidePhotos,
  listLeftoverFiles,
  listVaultFiles,
  listVaultItems,
  restartVaultApp,
} from "../../../../test/test-vault";
import { requestHide } from "../hide/request-hide";
import { requestUnhide } from "./request-unhide";

const CREATION_TIME = Date.UTC(2019, 4, 17, 9, 30);

async function unhideAll({ app }: RunningApp) {
  await requestUnhide(app, await listVaultItems(app));
}

/** Returns what the app shows of each asset, with the hash of its file. */
function describeLibrary({ app, controls }: RunningApp) {
  return app.library.store
    .getState()
    .assets.map(({ id, filename, creationTime }) =>
      [filename, creationTime, computeSha256(controls.readAssetBytes(id))].join(" "),
    )
    .sort();
}

describe.each(["android", "ios"] as const)("on %s", (os) => {
  test.each([
    "beach.jpg",
    "IMG_1~2.JPG",
    "été à l'île #1 (100%).png",
    "a%20b?.jpeg",
    `${"長".repeat(80)}.jpg`,
    ".hidden.jpg",
    "e\u0301te\u0301 🎂.jpg",
    `${"a".repeat(251)}.jpg`,
    "no extension",
    "Scan 12.05.2024",
    "Letter from Dr.Smith",
  ])("%s keeps its name, date and bytes through restarts", async (filename) => {
    let running = await createVaultApp({ os });
    const assets = await addPhotos(running, [{ filename, creationTime: CREATION_TIME }]);
    const expected = describeLibrary(running);
    await requestHide(running.app, assets);
    running = await restartVaultApp(running);

    await unhideAll(running);

    expect(getStatusText(running.app)).toBe("1 item restored to your library");
    expect(describeLibrary(await restartVaultApp(running))).toEqual(expected);
  });

  test.each([
    ["a date before 1970", { creationTime: Date.UTC(1958, 5, 1) }],
    ["a date in the future", { creationTime: Date.UTC(2099, 5, 1) }],
    ["no content", { bytes: new Uint8Array(0) }],
    ["no extension and content that is no picture", { filename: "a", bytes: Buffer.from("{}") }],
  ])("a file with %s comes back unchanged", async (_description, input) => {
    const running = await createVaultApp({ os });
    const assets = await addPhotos(running, [input]);
    const expected = describeLibrary(running);
    await requestHide(running.app, assets);

    await unhideAll(running);

    expect(getStatusText(running.app)).toBe("1 item restored to your library");
    expect(describeLibrary(running)).toEqual(expected);
  });

  test.skipIf(!hasFixtures)("all 48 format samples survive hide, restart and Unhide", async () => {
    let running = await createVaultApp({ os, photosDirectory: getFixturePath("media/formats") });
    const expected = describeLibrary(running);
    await requestHide(running.app, running.app.library.store.getState().assets);
    running = await restartVaultApp(running);
    expect(running.controls.listAssets()).toEqual([]);

    await unhideAll(running);

    const livePhotoClipCount = os === "ios" ? 1 : 0;
    expect(describeLibrary(running)).toEqual(expect.arrayContaining(expected));
    expect(describeLibrary(running)).toHaveLength(48 + livePhotoClipCount);
    expect(listVaultFiles(running.controls)).toEqual([]);
  });

  test("two files with the same name, size and date both come back", async () => {
    const running = await createVaultApp({ os });
    const shared = { filename: "same.jpg", creationTime: CREATION_TIME };
    const hashes = await hidePhotos(running, [
      { ...shared, bytes: randomBytes(4000) },
      { ...shared, bytes: randomBytes(4000) },
    ]);
    expect(await listVaultItems(running.app)).toHaveLength(2);

    await unhideAll(running);

    expect(hashLibraryContents(running.controls)).toEqual(hashes);
  });

  test("a library copy with other bytes keeps the item in the vault", async () => {
    const running = await createVaultApp({ os });
    const hashes = await hidePhotos(running, [{ bytes: randomBytes(4000) }]);
    running.app.device.media.createAsset = () =>
      running.controls.addAsset({ bytes: randomBytes(4000) });

    await unhideAll(running);

    expect(getStatusText(running.app)).toMatch(/^0 of 1 restored/);
    expect(await hashVaultContents(running.app)).toEqual(hashes);
  });
});

test("an item returns to an album that was renamed meanwhile", async () => {
  const running = await createVaultApp();
  const assets = await addPhotos(running, [{}]);
  const album = await running.app.albums.createAlbum("Trip");
  running.app.albumItems.addAssets(album.id, [assets[0]!.id]);
  await requestHide(running.app, assets);
  running.app.albums.renameAlbum(album.id, "Rome");
  await running.app.flushValues();
  const restarted = await restartVaultApp(running);

  await unhideAll(restarted);

  expect(restarted.app.albums.store.getState().map(({ name }) => name)).toEqual(["Rome"]);
  expect(restarted.app.albumItems.getMembers(album.id).size).toBe(1);
});

test("the favorite and the albums come back, including an album deleted meanwhile", async () => {
  const running = await createVaultApp();
  const { albumItems, albums, favorites } = running.app;
  const assets = await addPhotos(running, [{}]);
  const createdAlbums = [await albums.createAlbum("Trip"), await albums.createAlbum("Family")];
  for (const album of createdAlbums) albumItems.addAssets(album.id, [assets[0]!.id]);
  favorites.setFavorite([assets[0]!.id], true);
  await requestHide(running.app, assets);
  albums.deleteAlbum(createdAlbums[1]!.id);

  await unhideAll(running);

  const restoredId = running.controls.listAssets()[0]!.id;
  const membership = albums.store
    .getState()
    .map(({ id, name }) => [name, ...albumItems.getMembers(id).keys()]);
  expect([...favorites.store.getState()]).toEqual([restoredId]);
  expect(membership).toEqual([
    ["Trip", restoredId],
    ["Family", restoredId],
  ]);
});

test("a Live Photo is one vault item, and comes back as a photo and a video", async () => {
  const running = await createVaultApp({ os: "ios" });
  await hidePhotos(running, [{ filename: "IMG_7.JPG", subtypes: ["livePhoto"] }]);
  expect(await listVaultItems(running.app)).toHaveLength(1);

  await unhideAll(running);

  const filenames = running.app.library.store.getState().assets.map(({ filename }) => filename);
  expect(filenames.sort()).toEqual(["IMG_7.JPG", "IMG_7.MOV"]);
});

test("hiding an unhidden item again erases the name that was stored for it", async () => {
  const running = await createVaultApp({ os: "ios" });
  const { app, controls } = running;
  const isNameStored = () =>
    controls.listAppFiles().some((filePath) => fs.readFileSync(filePath).includes("secret"));
  await hidePhotos(running, [{ filename: "secret.jpg" }]);
  await unhideAll(running);
  expect(isNameStored()).toBe(true);

  await requestHide(app, app.library.store.getState().assets);

  expect(isNameStored()).toBe(false);
  expect(await listVaultItems(app)).toMatchObject([{ filename: "secret.jpg" }]);
});

test("a damaged file stays in the vault, adds no asset and does not stop the others", async () => {
  const running = await createVaultApp();
  const { app, controls } = running;
  await hidePhotos(running, [{}, {}, {}]);
  const [damagedPath] = listVaultFiles(controls);
  corruptFileByte(damagedPath!, 200);

  await unhideAll(running);

  expect(getStatusText(app)).toBe("2 of 3 restored. 1 file damaged. Import a backup.");
  expect(controls.listAssets()).toHaveLength(2);
  expect(listVaultFiles(controls)).toEqual([damagedPath]);
  expect(listLeftoverFiles(controls)).toEqual([]);
});

test("without photo access the item stays and the status line offers access", async () => {
  const running = await createVaultApp();
  await hidePhotos(running, [{}]);
  running.controls.setAccess("denied");
  await running.app.library.refreshAssets();

  await unhideAll(running);

  expect(running.app.status.store.getState().message?.action?.label).toBe("Allow access");
  expect(listVaultFiles(running.controls)).toHaveLength(1);
});

test("low storage is reported and the item stays", async () => {
  const running = await createVaultApp();
  await hidePhotos(running, [{}]);
  running.controls.setFreeBytes(1_000_000);

  await unhideAll(running);

  expect(getStatusText(running.app)).toMatch(/Not enough storage\. Free 49 MB/);
  expect(listVaultFiles(running.controls)).toHaveLength(1);
});

test("a lock in the middle of Unhide does not stop it", async () => {
  const running = await createVaultApp();
  const hashes = await hidePhotos(running, [{}, {}]);
  const unhiding = requestUnhide(running.app, await listVaultItems(running.app));

  running.app.vault.lock();
  await unhiding;

  expect(hashLibraryContents(running.controls)).toEqual(hashes);
});

test("the library's copy is flushed to the disk before the vault file is deleted", async () => {
  const running = await createVaultApp();
  const { app, controls } = running;
  await hidePhotos(running, [{}]);
  const flushes: { uri: string; vaultFileCount: number }[] = [];
  app.device.files.syncFile = async (uri) => {
    flushes.push({ uri, vaultFileCount: listVaultFiles(controls).length });
  };

  await unhideAll(running);

  expect(flushes).toEqual([{ uri: controls.listAssets()[0]!.uri, vaultFileCount: 1 }]);
});

describe("after an Unhide that failed once the library had its copy", () => {
  async function failUnhide() {
    const running = await createVaultApp();
    const hashes = await hidePhotos(running, [{}]);
    vi.spyOn(running.app.device.media, "exportAsset").mockRejectedValueOnce(new Error("I/O error"));
    await unhideAll(running);
    return { ...running, hashes, copyId: running.controls.listAssets()[0]!.id };
  }

  test("the next one adds no second copy", async () => {
    const running = await failUnhide();

    await unhideAll(running);

    expect(hashLibraryContents(running.controls)).toEqual(running.hashes);
    expect(listVaultFiles(running.controls)).toEqual([]);
  });

  test.each<[string, (running: RunningApp, copyId: string) => unknown]>([
    ["edited", ({ controls }, copyId) => controls.editAsset(copyId)],
    ["deleted", ({ controls }, copyId) => controls.deleteAsset(copyId)],
    ["trashed", ({ app }, copyId) => app.trash.trashAssets([copyId])],
  ])("the next one adds a new copy if that one was %s", async (_change, changeCopy) => {
    const running = await failUnhide();
    await changeCopy(running, running.copyId);

    await unhideAll(running);

    const { id } = running.controls.listAssets()[0]!;
    expect(id).not.toBe(running.copyId);
    expect([computeSha256(running.controls.readAssetBytes(id))]).toEqual(running.hashes);
  });
});
