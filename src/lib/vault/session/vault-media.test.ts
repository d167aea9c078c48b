import { randomBytes } from "node:crypto";
import fs from "node:fs";

import { expect, test } from "vitest";

import type { AssetInput } from "../../../../dev/fakes/library/stored-assets";
import {
  computeSha256,
  corruptFileByte,
  createVaultApp,
  hidePhotos,
  listLeftoverFiles,
  listVaultFiles,
  restartVaultApp,
  unlockVault,
} from "../../../../test/test-vault";

const VIDEO = { filename: "secret.mp4", bytes: randomBytes(600_000) };

async function openVaultWith(input: AssetInput) {
  const running = await createVaultApp();
  const [hash] = await hidePhotos(running, [input]);
  const session = await unlockVault(running.app);
  return { ...running, hash, session, item: session.store.getState().items[0]! };
}

test("a photo and its thumbnail are decrypted in memory only", async () => {
  const { controls, hash, session, item } = await openVaultWith({ filename: "a.png" });

  const [prefix, base64] = (await session.media.loadPhotoUri(item)).split(",");

  expect(prefix).toBe("data:image/png;base64");
  expect(computeSha256(Buffer.from(base64!, "base64"))).toBe(hash);
  expect(await session.media.getThumbnailUri(item)).toMatch(/^data:image\/jpeg/);
  expect(listLeftoverFiles(controls)).toEqual([]);
});

test("a lock drops the keys and the cached thumbnails", async () => {
  const { app, session, item } = await openVaultWith({});
  await session.media.getThumbnailUri(item);

  app.vault.lock();

  await expect(session.media.getThumbnailUri(item)).rejects.toMatchObject({ code: "VAULT_LOCKED" });
});

test("a photo that fails authentication is marked as damaged and not shown", async () => {
  const { controls, session, item } = await openVaultWith({});
  corruptFileByte(listVaultFiles(controls)[0]!, 200);

  await expect(session.media.loadPhotoUri(item)).rejects.toMatchObject({ code: "TAG_MISMATCH" });

  expect([...session.store.getState().damagedIds]).toEqual([item.id]);
});

test("a video plays from a temporary file that does not carry its name", async () => {
  const { controls, hash, session, item } = await openVaultWith(VIDEO);

  await session.media.loadVideoUri(item, new AbortController().signal);

  const [filePath] = listLeftoverFiles(controls);
  expect(filePath).toMatch(/\/video\.mp4$/);
  expect(computeSha256(fs.readFileSync(filePath!))).toBe(hash);
});

test.each(["close", "lock"])("the temporary video is deleted on %s", async (event) => {
  const { app, controls, session, item } = await openVaultWith(VIDEO);
  const controller = new AbortController();
  await session.media.loadVideoUri(item, controller.signal);

  if (event === "close") controller.abort();
  else app.vault.lock();

  await expect.poll(() => listLeftoverFiles(controls)).toEqual([]);
});

test("a lock during a video's decryption leaves no partial file", async () => {
  const { app, controls, session, item } = await openVaultWith(VIDEO);

  const loading = session.media.loadVideoUri(item, new AbortController().signal, app.vault.lock);

  await expect(loading).rejects.toMatchObject({ code: "CANCELLED" });
  expect(listLeftoverFiles(controls)).toEqual([]);
});

test("the temporary video of a killed app is deleted at the next start", async () => {
  const running = await openVaultWith(VIDEO);
  await running.session.media.loadVideoUri(running.item, new AbortController().signal);
  running.app.device.files.deleteEntry = () => new Promise(() => {});

  const { controls } = await restartVaultApp(running);

  await expect.poll(() => listLeftoverFiles(controls)).toEqual([]);
});
