import sharp from "sharp";
import { expect, test } from "vitest";

import type { AssetInput } from "../../../../dev/fakes/library/stored-assets";
import {
  createPhotoVariants,
  drawBlankFrame,
  drawListScreen,
  drawTexture,
} from "../../../../test/photo-variants";
import { launchCleaner, listSimilar, scanLibrary } from "../../../../test/test-cleaner";
import type { TestPhoneOptions } from "../../../../test/test-phone";
import { listLeftoverFiles } from "../../../../test/test-vault";

/** The resized copy is the older of the two. */
async function createPair(name: string): Promise<AssetInput[]> {
  const bytes = await drawTexture(name);
  const { resized } = await createPhotoVariants(bytes);
  return [
    { filename: `${name}-small.jpg`, bytes: resized, creationTime: 1000 },
    { filename: `${name}.jpg`, bytes },
  ];
}

async function scanSimilar(inputs: readonly AssetInput[], options?: TestPhoneOptions) {
  const running = await scanLibrary(inputs, options);
  await running.cleaner.similarScan.start();
  return running;
}

test("nothing is scanned until asked", async () => {
  const { cleaner, reads } = await scanLibrary(await createPair("a"));
  expect(cleaner.similarScan.job.getState().status).toBe("idle");
  expect(reads.count).toBe(0);
});

test("the largest photo is suggested first", async () => {
  const { cleaner } = await scanSimilar(await createPair("a"));
  expect(listSimilar(cleaner)).toEqual([["a.jpg", "a-small.jpg"]]);
});

test("the sharpest frame of a burst is suggested first, even when its file is smaller", async () => {
  const bytes = await drawTexture("burst");
  const { cleaner } = await scanSimilar([
    { filename: "blurred.png", bytes: await sharp(bytes).blur(3).png().toBuffer() },
    { filename: "sharp.jpg", bytes },
  ]);
  expect(listSimilar(cleaner)).toEqual([["sharp.jpg", "blurred.png"]]);
});

test("nothing is preselected", async () => {
  const { cleaner } = await scanSimilar(await createPair("a"));
  expect(cleaner.similarReview.selection.store.getState()).toMatchObject({
    itemCount: 2,
    selectedIds: new Set(),
  });
});

test("identical files are left to Duplicates", async () => {
  const bytes = await drawTexture("a");
  expect(listSimilar((await scanSimilar([{ bytes }, { bytes }])).cleaner)).toEqual([]);
});

test("a scan resumed after a restart joins new photos to those already scanned", async () => {
  const first = await scanLibrary([...(await createPair("a")), ...(await createPair("b"))]);
  first.reads.onRead = () => first.reads.count === 2 && first.cleaner.similarScan.pause();
  await first.cleaner.similarScan.start();
  expect(listSimilar(first.cleaner)).toEqual([]);

  const { cleaner, reads } = await launchCleaner(await first.phone.restart());
  await cleaner.similarScan.start();
  expect(listSimilar(cleaner)).toHaveLength(2);
  expect(reads.count).toBe(2);
});

test("an iCloud-only photo is skipped without a download", async () => {
  const { cleaner, controls } = await scanSimilar([{ isInCloud: true }], { os: "ios" });
  expect(cleaner.similarScan.job.getState()).toMatchObject({ status: "done", skipped: 1 });
  expect(controls.listCloudDownloads()).toEqual([]);
});

test("a photo that cannot be decoded is skipped", async () => {
  const { cleaner } = await scanSimilar([{ bytes: Buffer.alloc(100) }, {}]);
  expect(cleaner.similarScan.job.getState()).toMatchObject({ status: "done", skipped: 1 });
});

test("a full disk fails the scan instead of skipping every photo", async () => {
  const { cleaner, controls } = await scanLibrary([{}]);
  controls.setFreeBytes(0);
  await cleaner.similarScan.start();
  expect(cleaner.similarScan.job.getState().status).toBe("failed");
});

test("the scan leaves no thumbnail file", async () => {
  expect(listLeftoverFiles((await scanSimilar([{}])).controls)).toEqual([]);
});

test("blank frames do not form a group", async () => {
  const frames = [5, 5, 128, 128, 250, 250].flatMap((level, seed) =>
    [0, 40].map((vignette) => drawBlankFrame(seed, level, vignette)),
  );
  const { cleaner } = await scanSimilar((await Promise.all(frames)).map((bytes) => ({ bytes })));
  expect(listSimilar(cleaner)).toEqual([]);
});

test.each(["Screenshot", "Received"])(
  "unrelated screens of one app named %s do not form a group",
  async (name) => {
    const screens = await Promise.all(
      Array.from({ length: 20 }, (_, seed) => drawListScreen(seed)),
    );
    const { cleaner } = await scanSimilar(
      screens.map((bytes, index) => ({ bytes, filename: `${name}_${index}.png` })),
    );
    expect(listSimilar(cleaner)).toEqual([]);
  },
);
