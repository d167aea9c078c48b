import fs from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import type { AssetInput } from "../../../dev/fakes/library/stored-assets";
import { runAtProgress } from "../../../test/run-at-progress";
import { startAppWithAssets } from "../../../test/test-app";
import type { TestPhoneOptions } from "../../../test/test-phone";
import { getStatusText, listLeftoverFiles } from "../../../test/test-vault";

const HOUR_MS = 3_600_000;

async function createFixture(inputs: AssetInput[], options?: TestPhoneOptions) {
  const fixture = await startAppWithAssets(inputs, options);
  const { app, assets, controls } = fixture;
  return {
    ...fixture,
    shareAll: () => app.assetSharing.shareAssets(assets),
    listSharedNames: () => controls.listOutboxFiles().map((filePath) => path.basename(filePath)),
  };
}

describe.each(["android", "ios"] as const)("on %s", (os) => {
  test("a file is shared under its own name with its own bytes", async () => {
    const filename = "a #1 %20 é🎂.jpg";
    const { assets, controls, listSharedNames, shareAll } = await createFixture([{ filename }], {
      os,
    });

    await shareAll();

    expect(listSharedNames()).toEqual([filename]);
    const sharedBytes = fs.readFileSync(controls.listOutboxFiles()[0]!);
    expect(sharedBytes).toEqual(controls.readAssetBytes(assets[0]!.id));
  });

  test("several files use one share sheet", async () => {
    const { controls, shareAll } = await createFixture([{}, {}, {}], { os });
    await shareAll();
    expect(controls.listPrompts("share")).toHaveLength(1);
    expect(controls.listOutboxFiles()).toHaveLength(3);
  });

  test("files with the same name are all shared", async () => {
    const inputs = ["Camera", "Download"].map((album) => ({ filename: "a.jpg", album }));
    const { listSharedNames, shareAll } = await createFixture(inputs, { os });
    await shareAll();
    expect(listSharedNames().toSorted()).toEqual(["a (1).jpg", "a.jpg"]);
  });

  test("low storage is reported and leaves no partial copy", async () => {
    const { app, controls, shareAll } = await createFixture([{}], { os });
    controls.setFreeBytes(100);

    expect(await shareAll()).toBe(false);

    expect(getStatusText(app)).toMatch(/^Not enough storage/);
    expect(listLeftoverFiles(controls)).toEqual([]);
  });

  test("a file that was deleted outside the app is named in the error", async () => {
    const { app, assets, controls, shareAll } = await createFixture([{}, { filename: "b.jpg" }], {
      os,
    });
    controls.deleteAsset(assets[1]!.id);

    await shareAll();

    expect(getStatusText(app)).toBe("b.jpg couldn't be read, so nothing was shared.");
    expect(controls.listPrompts("share")).toEqual([]);
  });
});

test("iOS deletes the copies when the sheet closes", async () => {
  const { controls, shareAll } = await createFixture([{}], { os: "ios" });
  await shareAll();
  expect(listLeftoverFiles(controls)).toEqual([]);
});

test.each([
  [0.5, 2],
  [1.5, 1],
])("after %f hours, a second share on Android leaves %i copies", async (hourCount, expected) => {
  const { controls, shareAll } = await createFixture([{}]);
  await shareAll();
  controls.advanceTime(hourCount * HOUR_MS);

  await shareAll();

  expect(listLeftoverFiles(controls)).toHaveLength(expected);
});

test("an asset that is only in iCloud is not downloaded", async () => {
  const { app, controls, shareAll } = await createFixture(
    [{ filename: "a.jpg", isInCloud: true }],
    { os: "ios" },
  );
  await shareAll();
  expect(getStatusText(app)).toBe("a.jpg is only in iCloud. Download it in Photos first.");
  expect(controls.listCloudDownloads()).toEqual([]);
});

test("a JPEG rendition of a HEIC photo gets the JPEG extension", async () => {
  const { listSharedNames, shareAll } = await createFixture([{ filename: "IMG_1.HEIC" }], {
    os: "ios",
  });
  await shareAll();
  expect(listSharedNames()).toEqual(["IMG_1.jpg"]);
});

test("a second request during a share is ignored", async () => {
  const { shareAll } = await createFixture([{}]);
  expect(await Promise.all([shareAll(), shareAll()])).toEqual([true, false]);
});

test("more than 500 items are refused before any is copied", async () => {
  const { app, controls } = await createFixture([]);
  await app.assetSharing.shareAssets(await controls.addAssets(501));
  expect(getStatusText(app)).toBe("You can share up to 500 items at once. Select fewer.");
  expect(listLeftoverFiles(controls)).toEqual([]);
});

test("the share sheet waits until the user returns to the app", async () => {
  const { app, controls, shareAll } = await createFixture([{}]);
  runAtProgress(app, "Preparing to share", controls.enterBackground);

  const sharing = shareAll();
  await expect.poll(() => listLeftoverFiles(controls)).toHaveLength(1);
  expect(controls.listPrompts("share")).toEqual([]);
  controls.enterForeground();

  expect(await sharing).toBe(true);
});

test("a name that ends in a date is shared whole", async () => {
  const { listSharedNames, shareAll } = await createFixture([{ filename: "Scan 12.05.2024" }]);
  await shareAll();
  expect(listSharedNames()).toEqual(["Scan 12.05.2024.jpg"]);
});
