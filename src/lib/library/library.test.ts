import { describe, expect, test } from "vitest";

import { startTestApp } from "../../../test/test-app";
import { createTestPhone } from "../../../test/test-phone";
import type { Device } from "../../device/device";
import type { AssetPageRequest } from "../../device/media";
import { joinUri } from "../../device/uri";
import { createCoreServices } from "../core-services";
import type { CoreServices } from "../core-services";
import { runWithWriter } from "../files/file-io";
import { getIds } from "../grid/media-item";

function listFilenames({ assetLists }: CoreServices) {
  return assetLists.getVisibleAssets().map((asset) => asset.filename);
}

function interceptPages(device: Device, beforePage: (request: AssetPageRequest) => void): Device {
  async function listAssets(request: AssetPageRequest) {
    beforePage(request);
    return device.media.listAssets(request);
  }
  return { ...device, media: { ...device.media, listAssets } };
}

test("assets are ordered by creation time, not by insertion", async () => {
  const { device, controls } = await createTestPhone();
  const years = [2020, 2024, 2022];
  await controls.addAssets(3, (index) => ({
    filename: `${years[index]}.jpg`,
    creationTime: new Date(years[index]!, 0),
  }));
  expect(listFilenames(await startTestApp(device))).toEqual(["2024.jpg", "2022.jpg", "2020.jpg"]);
});

test("the first page is published before the rest is requested", async () => {
  const phone = await createTestPhone({ itemCount: 500 });
  const publishedCounts: number[] = [];
  const app: CoreServices = createCoreServices(
    interceptPages(phone.device, () => publishedCounts.push(listFilenames(app).length)),
  );

  await app.library.refreshAssets();

  expect(publishedCounts).toEqual([0, 120]);
});

test("a refresh publishes a new asset with an old date before its last page", async () => {
  const { device, controls } = await createTestPhone({ itemCount: 6000 });
  let countBeforeLatestPage = 0;
  const app: CoreServices = createCoreServices(
    interceptPages(device, () => (countBeforeLatestPage = listFilenames(app).length)),
  );
  await app.library.refreshAssets();
  await controls.addAsset({ creationTime: new Date(2001, 0) });

  await app.library.refreshAssets();

  expect(countBeforeLatestPage).toBe(6001);
});

test("a refresh with no change keeps the same array", async () => {
  const app = await startTestApp((await createTestPhone({ itemCount: 500 })).device);
  const assets = app.assetLists.getVisibleAssets();
  await app.library.refreshAssets();
  expect(app.assetLists.getVisibleAssets()).toBe(assets);
});

test("a failed listing keeps the assets that are known", async () => {
  const { device } = await createTestPhone({ itemCount: 5 });
  const app = await startTestApp(device);
  device.media.listAssets = () => Promise.reject(new Error("Injected listing failure"));

  await app.library.refreshAssets();

  expect(app.library.store.getState().listingStatus).toBe("failed");
  expect(listFilenames(app)).toHaveLength(5);
});

test("denied access empties the library", async () => {
  const { device, controls } = await createTestPhone({ itemCount: 5 });
  const app = await startTestApp(device);
  controls.setAccess("denied");
  await app.library.refreshAssets();
  expect(listFilenames(app)).toEqual([]);
});

describe.each(["android", "ios"] as const)("on %s", (os) => {
  test("a deletion between pages skips no other asset", async () => {
    const { device, controls } = await createTestPhone({ os, itemCount: 5100 });
    const lastAssetOfPage = controls.listAssets()[4999]!;
    const app = createCoreServices(
      interceptPages(device, ({ cursor }) => {
        if (cursor) controls.deleteAsset(lastAssetOfPage.id);
      }),
    );

    await app.library.refreshAssets();

    const missingIds = getIds(controls.listAssets()).filter((id) => !app.library.getAsset(id));
    expect(missingIds).toEqual([]);
  });

  test("an asset added outside the app appears", async () => {
    const { device, controls } = await createTestPhone({ os });
    const app = await startTestApp(device);
    await controls.addAsset({ filename: "new.jpg" });
    await expect.poll(() => listFilenames(app), { timeout: 10_000 }).toEqual(["new.jpg"]);
  });

  test("a rename outside the app appears on return to the foreground", async () => {
    const { device, controls } = await createTestPhone({ os });
    const asset = await controls.addAsset({ filename: "old.jpg" });
    const app = await startTestApp(device);

    controls.enterBackground();
    await controls.editAsset(asset.id, { filename: "new.jpg" });
    controls.enterForeground();

    await expect.poll(() => listFilenames(app), { timeout: 10_000 }).toEqual(["new.jpg"]);
  });

  test("an imported file keeps its name and date across a restart", async () => {
    const phone = await createTestPhone({ os });
    const { files } = phone.device;
    const bytes = phone.controls.readAssetBytes((await phone.controls.addAsset()).id);
    const details = { filename: "a #1 %20 é🎂.jpg", creationTime: Date.UTC(2015, 5, 1) };
    const fileUri = joinUri(files.cacheDirectoryUri, details.filename);
    await runWithWriter(files, fileUri, (writer) => writer.write(bytes));
    const app = await startTestApp(phone.device);

    const { id } = await app.library.importFile(fileUri, details);
    await app.flushValues();

    const restartedApp = await startTestApp((await phone.restart()).device);
    expect(restartedApp.library.getAsset(id)).toMatchObject(details);
  });
});
