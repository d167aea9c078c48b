import fs from "node:fs";

import { describe, expect, test } from "vitest";

import type { AssetInput } from "../../../dev/fakes/library/stored-assets";
import { getFixturePath, hasFixtures } from "../../../test/fixtures";
import { createMediaItem } from "../../../test/media-items";
import { startTestApp } from "../../../test/test-app";
import { createTestPhone } from "../../../test/test-phone";
import type { OperatingSystem } from "../../device/system";
import { formatBytes, formatDuration } from "../format/quantities";
import type { MediaItem } from "../grid/media-item";
import { loadAssetDetails } from "./asset-content";
import { listInfoRows } from "./item-details";
import type { ItemDetails } from "./item-details";

const PHOTO = createMediaItem("2021-03-14T16:05", { width: 4032, height: 3024 });
const NO_DETAILS: ItemDetails = { sizeBytes: null, albumNames: [], metadata: {} };

function getInfo(item: MediaItem, details?: ItemDetails) {
  return Object.fromEntries(listInfoRows(item, details).map((row) => [row.label, row.value]));
}

async function loadInfo(input: AssetInput, os: OperatingSystem = "android") {
  const { device, controls } = await createTestPhone({ os });
  const asset = await controls.addAsset(input);
  const info = getInfo(asset, await loadAssetDetails(await startTestApp(device), asset));
  return { info, controls };
}

test("the date and dimensions show before the file is read", () => {
  expect(getInfo(PHOTO)).toEqual({
    Date: expect.stringContaining("2021"),
    Dimensions: "4032 × 3024 · 12.2 MP",
  });
});

test("a filename too long for the heading has a row", () => {
  const filename = `${"holiday ".repeat(20)}.jpg`;

  expect(getInfo({ ...PHOTO, filename }).Filename).toBe(filename);
});

test("a video shows its duration", () => {
  expect(getInfo({ ...PHOTO, mediaType: "video", duration: 67 }).Duration).toBe("1:07");
});

test.each([
  [0.003125, "1/320 s"],
  [0.25, "1/4 s"],
  [0.4, "0.4 s"],
  [30, "30 s"],
])("an exposure of %d seconds shows as %s", (exposureSeconds, expectedText) => {
  const details = { ...NO_DETAILS, metadata: { exposureSeconds } };

  expect(getInfo(PHOTO, details).Exposure).toBe(expectedText);
});

test.each(["android", "ios"] as const)("the device album is named on %s", async (os) => {
  expect((await loadInfo({ album: "Trip" }, os)).info.Album).toBe("Trip");
});

test("an empty file has unknown dimensions and no camera rows", async () => {
  const { info } = await loadInfo({ filename: "empty.jpg", bytes: new Uint8Array() });

  expect(Object.keys(info)).toEqual(["Date", "Dimensions", "Size", "Album"]);
  expect(info.Dimensions).toBe("Unknown");
});

test("an item in iCloud is not downloaded to be measured", async () => {
  const { info, controls } = await loadInfo({ isInCloud: true }, "ios");

  expect(info.Size).toBe("Unknown");
  expect(controls.listCloudDownloads()).toEqual([]);
});

describe.skipIf(!hasFixtures)("real files", () => {
  test.each(["android", "ios"] as const)("each agrees with its manifest on %s", async (os) => {
    const photosDirectory = getFixturePath("media/formats");
    const { files } = JSON.parse(fs.readFileSync(`${photosDirectory}/manifest.json`, "utf8"));
    const app = await startTestApp((await createTestPhone({ os, photosDirectory })).device);

    for (const { name, mediaType, width, height, bytes, durationSeconds, hasGps } of files) {
      const asset = app.assetLists.getVisibleAssets().find(({ filename }) => filename === name)!;
      const info = getInfo(asset, await loadAssetDetails(app, asset));
      expect.soft(info.Dimensions, name).toContain(`${width} × ${height}`);
      expect.soft(info.Size, name).toBe(formatBytes(bytes));
      const isVideo = mediaType.startsWith("video/");
      expect.soft(info.Duration, name).toBe(isVideo ? formatDuration(durationSeconds) : undefined);
      // These two files record 0° N, 0° E, which means that the camera had no fix.
      expect.soft("Coordinates" in info, name).toBe(hasGps && !name.startsWith("pixel4a-small"));
    }
  });

  // The expected values are ExifTool's.
  test.each([
    ["canon-600d.jpg", "Canon EOS 600D", "1/320 s · f/11 · ISO 100 · 15 mm"],
    ["nikon-d5000.jpeg", "NIKON D5000", "1/640 s · f/13 · ISO 200 · 44 mm"],
    ["iphone7.heic", "Apple iPhone 7", "1/887 s · f/1.8 · ISO 20 · 4 mm"],
    ["samsung-a32.heic", "samsung SM-A326B", "1/25 s · f/1.8 · ISO 500 · 4.6 mm"],
    ["motion-photo-samsung.heic", "samsung SM-S906U", "1/10 s · f/1.8 · ISO 200 · 5.4 mm"],
    ["pixel4a-small.avif", "Google Pixel 4a", "1/1067 s · f/1.7 · ISO 47 · 4.4 mm"],
    ["still.webp", "Canon EOS 7D", "1/400 s · f/11 · ISO 200 · 60 mm"],
    ["iphone16pro-hevc-rotated.mov", "Apple iPhone 16 Pro", undefined],
    ["iphone5-h264.mov", "Apple iPhone 5", undefined],
    ["no-exif.jpg", undefined, undefined],
  ])("%s has camera %s and exposure %s", async (filename, camera, exposure) => {
    const { info } = await loadInfo({
      filename,
      sourcePath: getFixturePath("media/formats", filename),
    });

    expect([info.Camera, info.Exposure]).toEqual([camera, exposure]);
  });

  test.each([
    ["timezone-auckland.jpg", "36.85435° S, 174.75540° E"],
    ["timezone-new-york.jpg", "40.71273° N, 74.00602° W"],
    ["samsung-a32.heic", "41.72606° N, 1.82612° E"],
    ["android-h264-rotated.mp4", "27.29390° N, 112.69320° E"],
    ["iphone5-h264.mov", "38.18930° N, 119.95580° W"],
    ["iphone16pro-hevc-rotated.mov", "48.42700° N, 123.36030° W"],
  ])("%s was taken at %s", async (filename, coordinates) => {
    const { info } = await loadInfo({
      filename,
      sourcePath: getFixturePath("media/formats", filename),
    });

    expect(info.Coordinates).toBe(coordinates);
  });
});
