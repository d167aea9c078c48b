import ExifReader from "exifreader";
import sharp from "sharp";
import { expect, test } from "vitest";

import type { Device } from "../../src/device/device";
import type { MediaRef } from "../../src/device/media";
import { createTestPhone } from "../../test/test-phone";
import { generateImage } from "./pictures/generate-image";

async function readAsApp({ media, files }: Device, asset: MediaRef) {
  const reader = await files.openReader((await media.getAssetFile(asset))!.uri);
  const bytes = await reader.read(0, reader.sizeBytes);
  await reader.close();
  return Buffer.from(bytes);
}

test("limited access lists only the granted assets", async () => {
  const { device, controls } = await createTestPhone();
  const [granted] = await controls.addAssets(3);
  controls.setAccess("limited", { grantedIds: [granted!.id] });

  const page = await device.media.listAssets({ order: "insertion", pageSize: 10 });

  expect(page).toEqual({ assets: [granted], nextCursor: null, totalCount: 1 });
});

test("an insertion between Android pages repeats an asset", async () => {
  const { device, controls } = await createTestPhone({ itemCount: 4 });
  const request = { order: "insertion", pageSize: 2 } as const;
  const firstPage = await device.media.listAssets(request);
  await controls.addAsset();

  const secondPage = await device.media.listAssets({ ...request, cursor: firstPage.nextCursor! });

  expect(secondPage.assets[0]).toEqual(firstPage.assets[1]);
});

test("an iOS cursor is invalid once its asset is deleted", async () => {
  const { device, controls } = await createTestPhone({ os: "ios", itemCount: 4 });
  const request = { order: "insertion", pageSize: 2 } as const;
  const { assets, nextCursor } = await device.media.listAssets(request);
  controls.deleteAsset(assets[1]!.id);

  await expect(device.media.listAssets({ ...request, cursor: nextCursor! })).rejects.toThrow(
    "cursor",
  );
});

test("a refused deletion rejects and keeps the asset", async () => {
  const { device, controls } = await createTestPhone();
  const asset = await controls.addAsset();
  controls.answerNextPrompt("delete", "Cancel");

  await expect(device.media.deleteAssets([asset.id])).rejects.toThrow("refused");
  expect(controls.listAssets()).toEqual([asset]);
});

test("a partial deletion rejects after deleting some assets", async () => {
  const { device, controls } = await createTestPhone();
  const ids = (await controls.addAssets(3)).map(({ id }) => id);
  controls.failNextDelete(1);

  await expect(device.media.deleteAssets(ids)).rejects.toThrow("after 1");
  expect(await device.media.findExistingIds(ids)).toEqual(ids.slice(1));
});

test.each([
  ["android", "background"],
  ["ios", "inactive"],
] as const)("a prompt on %s sends the %s state", async (os, expectedState) => {
  const { device } = await createTestPhone({ os, access: "undetermined" });
  const states: string[] = [];
  device.system.addAppStateListener((state) => states.push(state));

  await device.media.requestAccess();

  expect(states).toEqual([expectedState, "active"]);
});

test.each([
  ["android", /^Café #1\.jpg$/],
  ["ios", /^IMG_\d{4}\.JPG$/],
] as const)("%s names a created asset %s", async (os, expectedName) => {
  const { device, controls } = await createTestPhone({ os });
  const file = await device.media.getAssetFile(
    await controls.addAsset({ filename: "Café #1.jpg" }),
  );

  expect((await device.media.createAsset(file!.uri)).filename).toMatch(expectedName);
});

test("Android zeroes GPS values and keeps the length without location access", async () => {
  const { device, controls } = await createTestPhone();
  const bytes = await sharp(await generateImage({ seed: "gps" }))
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .toBuffer();
  const asset = await controls.addAsset({ bytes });
  controls.setLocationAccess(false);

  const redactedBytes = await readAsApp(device, asset);

  expect(redactedBytes).toHaveLength(bytes.length);
  expect(ExifReader.load(redactedBytes).GPSLatitude?.value).toEqual(Array(3).fill([0, 0]));
});

test("padding assets are not duplicates of each other", async () => {
  const { device, controls } = await createTestPhone({ itemCount: 50 });

  const contents = await Promise.all(
    controls.listAssets().map((asset) => readAsApp(device, asset)),
  );

  expect(new Set(contents.map((bytes) => bytes.toString("base64"))).size).toBe(50);
});
