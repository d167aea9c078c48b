import { expect, test } from "vitest";

import { SWEEP_TIMEOUT_MS, sweepFaults } from "../../../../test/fault-sweep";
import { drawTexture } from "../../../../test/photo-variants";
import {
  createCopies,
  createPhoneWithAssets,
  launchCleaner,
  scanLibrary,
} from "../../../../test/test-cleaner";
import { answerDialogs } from "../../../../test/test-vault";
import type { Device } from "../../../device/device";
import { getIds } from "../../grid/media-item";
import { requestHide } from "../../vault/hide/request-hide";

/** Resolves to the names of the caches that store any row. */
async function listStoredCaches({ storage }: Device) {
  const keys = await storage.listKeys();
  return keys.flatMap((key) => /^cache:(.+):\d+$/.exec(key)?.[1] ?? []).sort();
}

/** Fills every cache for two copies of a photo. */
async function createFixture() {
  const bytes = await drawTexture("secret");
  const running = await scanLibrary([{ bytes }, { bytes }]);
  await running.cleaner.similarScan.start();
  await running.cleaner.close();
  expect(await listStoredCaches(running.app.device)).toEqual([
    "content-hashes",
    "fingerprints",
    "sample-hashes",
    "sizes",
  ]);
  return running;
}

test("hiding erases every cached value, although no cache is loaded", async () => {
  const { app, controls } = await launchCleaner(await (await createFixture()).phone.restart());
  await requestHide(app, controls.listAssets());
  expect(await listStoredCaches(app.device)).toEqual([]);
});

test(
  "a kill during a hide under limited access leaves no cached value of a hidden item",
  async () => {
    const { phone, controls } = await createFixture();
    controls.setAccess("limited", { grantedIds: getIds(controls.listAssets()) });
    let hiddenRunCount = 0;
    await sweepFaults({
      phone,
      kind: "kill",
      prepare: ({ app }) => answerDialogs(app),
      operate: ({ app }) => requestHide(app, controls.listAssets()),
      async verify(running) {
        if (running.controls.listAssets().length > 0) return;
        hiddenRunCount += 1;
        expect(await listStoredCaches(running.app.device)).toEqual([]);
      },
    });
    expect(hiddenRunCount).toBeGreaterThan(1);
  },
  SWEEP_TIMEOUT_MS,
);

test("a hash that finishes after its item was hidden is not stored", async () => {
  const { app, cleaner, controls, reads } = await launchCleaner(
    await createPhoneWithAssets(createCopies("a.jpg", "b.jpg")),
  );
  reads.onRead = () =>
    reads.count === 1 && requestHide(app, controls.listAssets()).then(cleaner.fileScan.pause);
  await cleaner.open();
  expect(controls.listAssets()).toEqual([]);
  expect(await listStoredCaches(app.device)).toEqual([]);
});

test("an erased value leaves a full disk", async () => {
  const { app, controls } = await createFixture();
  const [erasedId] = getIds(controls.listAssets());
  controls.setFreeBytes(0);
  app.assetCaches.eraseRows([erasedId!]);
  await app.assetCaches.flush();
  const { storage } = app.device;
  const values = await Promise.all((await storage.listKeys()).map(storage.getItem));
  expect(values.join()).not.toContain(`"${erasedId}"`);
});

test("a scan drops the values of items deleted by another app", async () => {
  const { app, cleaner, controls } = await createFixture();
  getIds(controls.listAssets()).forEach(controls.deleteAsset);
  await app.library.refreshAssets();
  await cleaner.open();
  expect(await listStoredCaches(app.device)).toEqual([]);
});

test("a damaged shard is rebuilt", async () => {
  const { phone } = await createFixture();
  await phone.device.storage.setItem("cache:content-hashes:0", '{"version":1,"rows":[["10');
  const { cleaner } = await launchCleaner(await phone.restart());
  await cleaner.open();
  expect(cleaner.fileScan.results.getState()!.duplicateGroups).toHaveLength(1);
});
