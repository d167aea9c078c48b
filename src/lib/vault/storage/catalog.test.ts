import fs from "node:fs";

import { expect, test } from "vitest";

import {
  createVaultApp,
  hashVaultContents,
  hidePhotos,
  listVaultFiles,
  listVaultItems,
  restartVaultApp,
} from "../../../../test/test-vault";
import type { KeyValueStorage } from "../../../device/storage";

/** Resolves to an app whose vault holds three photos and has stored its item list. */
async function createListedVault() {
  const running = await createVaultApp();
  const hashes = await hidePhotos(running, [
    { filename: "middle.jpg", creationTime: 2000 },
    { filename: "newest.jpg", creationTime: 3000 },
    { filename: "oldest.jpg", creationTime: 1000 },
  ]);
  return { ...running, hashes, items: await listVaultItems(running.app) };
}

async function wipeStorage(storage: KeyValueStorage) {
  for (const key of await storage.listKeys()) await storage.removeItem(key);
}

async function garbleStorage(storage: KeyValueStorage) {
  for (const key of await storage.listKeys()) await storage.setItem(key, '{"version":1,\u0000');
}

test("items are listed newest first", async () => {
  const { items } = await createListedVault();

  expect(items.map(({ filename }) => filename)).toEqual(["newest.jpg", "middle.jpg", "oldest.jpg"]);
});

test.each([
  ["wiped", wipeStorage],
  ["garbled", garbleStorage],
])("the list is rebuilt from the files after key-value storage is %s", async (_, damageStorage) => {
  const running = await createListedVault();
  await damageStorage(running.app.device.storage);

  const { app } = await restartVaultApp(running);

  expect(await listVaultItems(app)).toEqual(running.items);
  expect(await hashVaultContents(app)).toEqual(running.hashes);
});

test("the vault opens while key-value storage cannot be read", async () => {
  const { app, items } = await createListedVault();
  app.vault.lock();
  app.device.storage.getItem = () => Promise.reject(new Error("Database is locked"));

  expect(await listVaultItems(app)).toEqual(items);
});

test("a stored list lets an unlock skip opening the files", async () => {
  const { app, items } = await createListedVault();
  app.vault.lock();
  app.device.files.openReader = () => Promise.reject(new Error("Unexpected read"));

  expect(await listVaultItems(app)).toEqual(items);
});

test("a truncated file keeps a tile, is not deleted, and leaves the others whole", async () => {
  const running = await createListedVault();
  fs.truncateSync(listVaultFiles(running.controls)[0]!, 300);
  await wipeStorage(running.app.device.storage);

  const { app, controls } = await restartVaultApp(running);

  expect((await listVaultItems(app))[0]?.filename).toMatch(/^Unreadable file/);
  expect(listVaultFiles(controls)).toHaveLength(3);
  const intactHashes = await hashVaultContents(app);
  expect(running.hashes.filter((hash) => intactHashes.includes(hash))).toHaveLength(2);
});
