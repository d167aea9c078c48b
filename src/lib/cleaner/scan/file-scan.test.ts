import fs from "node:fs";
import path from "node:path";

import { expect, test, vi } from "vitest";

import { createSeededBytes } from "../../../../test/seeded-bytes";
import {
  createCopies,
  createPhoneWithAssets,
  FILE_BYTES,
  getFilenames,
  launchCleaner,
  listDuplicates,
  scanLibrary,
} from "../../../../test/test-cleaner";
import { computeSha256 } from "../../../../test/test-vault";

const SAMPLED_BYTES = 3 * 4096;

test("identical files form a group, oldest first", async () => {
  const { cleaner } = await scanLibrary([
    ...createCopies("a.jpg", "b.jpg").reverse(),
    ...createCopies("c.jpg"),
  ]);
  expect(listDuplicates(cleaner)).toEqual([["a.jpg", "b.jpg"]]);
});

test("copies with equal dates are ordered by id", async () => {
  const inputs = createCopies("b.jpg", "c.jpg", "a.jpg").map((input) => ({
    ...input,
    creationTime: 1000,
  }));
  expect(listDuplicates((await scanLibrary(inputs)).cleaner)).toEqual([
    ["b.jpg", "c.jpg", "a.jpg"],
  ]);
});

test.each([100, 600_000])("the hash of a %i-byte file is its SHA-256", async (byteCount) => {
  const bytes = createSeededBytes(1, byteCount);
  const { app, getAsset } = await scanLibrary([{ bytes, filename: "a.jpg" }, { bytes }]);
  expect(app.assetCaches.contentHashes.getValue(getAsset("a.jpg"))).toBe(computeSha256(bytes));
});

test.each([0, 10_000, FILE_BYTES / 2, FILE_BYTES - 1])(
  "files that differ only at offset %i are not grouped",
  async (offset) => {
    const { cleaner } = await scanLibrary([
      { bytes: Buffer.alloc(FILE_BYTES) },
      { bytes: Buffer.alloc(FILE_BYTES).fill(1, offset, offset + 1) },
    ]);
    expect(listDuplicates(cleaner)).toEqual([]);
  },
);

test("files of different sizes are not read", async () => {
  const { reads } = await scanLibrary([{ bytes: Buffer.alloc(100) }, { bytes: Buffer.alloc(101) }]);
  expect(reads.byteCount).toBe(0);
});

test("same-size files with different samples are not read in full", async () => {
  const { reads } = await scanLibrary([...createCopies("a.jpg"), ...createCopies("b.jpg")]);
  expect(reads.byteCount).toBe(2 * SAMPLED_BYTES);
});

test("a rescan after a restart reads nothing", async () => {
  const { phone } = await scanLibrary([
    ...createCopies("a.jpg", "b.jpg"),
    ...createCopies("c.jpg"),
  ]);
  const { cleaner, reads } = await launchCleaner(await phone.restart());
  await cleaner.fileScan.start();
  expect(listDuplicates(cleaner)).toEqual([["a.jpg", "b.jpg"]]);
  expect(reads.byteCount).toBe(0);
});

test("a file edited since it was hashed leaves its group", async () => {
  const { cleaner, controls, getAsset } = await scanLibrary(
    createCopies("a.jpg", "b.jpg", "c.jpg"),
  );
  await controls.editAsset(getAsset("a.jpg").id, { bytes: Buffer.alloc(FILE_BYTES) });
  await cleaner.fileScan.start();
  expect(listDuplicates(cleaner)).toEqual([["b.jpg", "c.jpg"]]);
});

test("a change of Android's location access voids the hashes", async () => {
  const { cleaner, controls, reads } = await scanLibrary(createCopies("a.jpg", "b.jpg"));
  const firstScanBytes = reads.byteCount;
  controls.setLocationAccess(false);
  await cleaner.fileScan.start();
  expect(reads.byteCount).toBe(2 * firstScanBytes);
});

test("a copy added while the Cleaner is open is found", async () => {
  const [original, copy] = createCopies("a.jpg", "b.jpg");
  const { app, cleaner, controls } = await scanLibrary([original!]);
  await controls.addAsset(copy);
  await app.library.refreshAssets();
  await vi.waitFor(() => expect(listDuplicates(cleaner)).toEqual([["a.jpg", "b.jpg"]]), 10_000);
});

test("a trashed item is never the kept copy", async () => {
  const { app, cleaner, getAsset } = await scanLibrary(createCopies("a.jpg", "b.jpg", "c.jpg"));
  app.trash.trashAssets([getAsset("a.jpg").id]);
  await cleaner.fileScan.synchronize();
  expect(getFilenames(cleaner.duplicateReview.selection.getSelectedItems())).toEqual(["c.jpg"]);
});

test.each([
  ["empty", { bytes: Buffer.alloc(0) }],
  ["iCloud-only", { bytes: Buffer.alloc(100), isInCloud: true }],
])("%s items are skipped and never duplicates", async (_, input) => {
  const { cleaner } = await scanLibrary([input, input], { os: "ios" });
  expect(listDuplicates(cleaner)).toEqual([]);
  expect(cleaner.fileScan.job.getState()).toMatchObject({ status: "done", skipped: 2 });
});

test("a listed item without a file is skipped", async () => {
  const phone = await createPhoneWithAssets(createCopies("a.jpg", "b.jpg"));
  fs.rmSync(path.join(phone.stateDirectory, "library/Camera/a.jpg"));
  const { cleaner } = await launchCleaner(phone);
  await cleaner.open();
  expect(cleaner.fileScan.job.getState()).toMatchObject({ status: "done", skipped: 1 });
});

test("items whose reads fail are skipped and never duplicates", async () => {
  const { cleaner, reads } = await launchCleaner(
    await createPhoneWithAssets(createCopies("a.jpg", "b.jpg")),
  );
  reads.onRead = () => Promise.reject(new Error("I/O error"));
  await cleaner.open();
  expect(listDuplicates(cleaner)).toEqual([]);
  expect(cleaner.fileScan.job.getState()).toMatchObject({ status: "done", skipped: 2 });
});

test("a hashed item that moves to iCloud leaves its group", async () => {
  const { phone, app, getAsset } = await scanLibrary(createCopies("a.jpg", "b.jpg"), { os: "ios" });
  const { media } = app.device;
  const getAssetFile: typeof media.getAssetFile = async (asset) =>
    asset.id === getAsset("a.jpg").id ? null : media.getAssetFile(asset);
  const { cleaner } = await launchCleaner({
    ...phone,
    device: { ...phone.device, media: { ...media, getAssetFile } },
  });
  await cleaner.open();
  expect(listDuplicates(cleaner)).toEqual([]);
});

test("the scan finds duplicates on a full disk", async () => {
  const { cleaner, controls } = await launchCleaner(
    await createPhoneWithAssets(createCopies("a.jpg", "b.jpg")),
  );
  controls.setFreeBytes(0);
  await cleaner.open();
  expect(listDuplicates(cleaner)).toEqual([["a.jpg", "b.jpg"]]);
});

test("large files start at 10 MB for photos and 50 MB for videos, largest first", async () => {
  const sizes = {
    "a.jpg": 9_999_999,
    "b.mp4": 50_000_000,
    "c.jpg": 10_000_000,
    "d.mp4": 49_999_999,
  };
  const phone = await createPhoneWithAssets(Object.keys(sizes).map((filename) => ({ filename })));
  const { app, cleaner, getAsset } = await launchCleaner(phone);
  for (const [filename, sizeBytes] of Object.entries(sizes)) {
    app.assetCaches.sizes.setValue(getAsset(filename), sizeBytes);
  }
  await cleaner.open();
  expect(getFilenames(cleaner.fileScan.results.getState()!.largeFiles)).toEqual(["b.mp4", "c.jpg"]);
});

test("screenshots are detected by filename, album or iOS subtype", async () => {
  const { cleaner } = await scanLibrary(
    [
      { filename: "a-SCREENSHOT.png" },
      { filename: "b.png", album: "Screenshots" },
      { filename: "c.png", subtypes: ["screenshot"] },
      { filename: "d.png" },
    ],
    { os: "ios" },
  );
  const { screenshots } = cleaner.fileScan.results.getState()!;
  expect(getFilenames(screenshots).sort()).toEqual(["a-SCREENSHOT.png", "b.png", "c.png"]);
});

test("the total counts a duplicate screenshot once", async () => {
  const { cleaner } = await scanLibrary(createCopies("Screenshot_1.png", "Screenshot_2.png"));
  await expect
    .poll(cleaner.reclaimableBytes.getState)
    .toMatchObject({ duplicates: FILE_BYTES, screenshots: 2 * FILE_BYTES, total: 2 * FILE_BYTES });
});
