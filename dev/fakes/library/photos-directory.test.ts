import fs from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { joinUri } from "../../../src/device/uri";
import { getFixturePath, hasFixtures } from "../../../test/fixtures";
import { createTemporaryDirectory, createTestPhone } from "../../../test/test-phone";
import { generateImage } from "../pictures/generate-image";
import { listFilesRecursively } from "../world/disk";
import { writeFileAtomically } from "../world/json-file";

function createPhotosDirectory(files: Record<string, Uint8Array>) {
  const directory = createTemporaryDirectory();
  for (const [name, bytes] of Object.entries(files)) {
    writeFileAtomically(path.join(directory, name), bytes);
  }
  return directory;
}

function getExpectedTime(entry: any) {
  if (!entry.captureTime) {
    return Math.round(fs.statSync(getFixturePath("media/formats", entry.name)).mtimeMs);
  }
  const [date, time] = entry.captureTime.split(" ");
  const offset = entry.captureOffset ?? (entry.captureTimeField.includes("UTC") ? "Z" : "");
  return Date.parse(`${date.replaceAll(":", "-")}T${time}${offset}`);
}

test.skipIf(!hasFixtures)("real files get the manifest's dimensions and dates", async () => {
  const manifest = JSON.parse(
    fs.readFileSync(getFixturePath("media/formats/manifest.json"), "utf8"),
  );
  const { controls } = await createTestPhone({ photosDirectory: getFixturePath("media/formats") });

  const actual = controls
    .listAssets()
    .map((asset) => [asset.filename, [asset.width, asset.height, asset.creationTime]]);
  const expected = manifest.files.map((entry: any) => [
    entry.name,
    [entry.width, entry.height, getExpectedTime(entry)],
  ]);
  expect(actual).toHaveLength(48);
  expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
});

test("empty and truncated files are listed but do not decode", async () => {
  const jpeg = await generateImage({ seed: "truncated" });
  const photosDirectory = createPhotosDirectory({
    "empty.jpg": new Uint8Array(),
    "empty.mp4": new Uint8Array(),
    "truncated.jpg": jpeg.subarray(0, jpeg.length / 2),
  });
  const { device, controls } = await createTestPhone({ photosDirectory });

  expect(controls.listAssets()).toHaveLength(3);
  for (const asset of controls.listAssets()) {
    await expect(device.imaging.loadImage(asset.uri)).rejects.toThrow(/empty|premature end/i);
  }
});

test("subdirectories are albums", async () => {
  const jpeg = await generateImage({ seed: "album" });
  const photosDirectory = createPhotosDirectory({ "Trip/a.jpg": jpeg, "Café #1/b%20.JPG": jpeg });
  const { device } = await createTestPhone({ photosDirectory });

  const albums = await device.media.listAlbums();

  expect(albums.map((album) => album.name).sort()).toEqual(["Café #1", "Trip"]);
});

test("the photos directory is never written to", async () => {
  const jpeg = await generateImage({ seed: "read-only" });
  const photosDirectory = createPhotosDirectory({ "a.jpg": jpeg, "Trip/b.jpg": jpeg });
  const takeSnapshot = () =>
    listFilesRecursively(photosDirectory).map((file) => [file, fs.statSync(file).ctimeMs]);
  const expected = takeSnapshot();
  const { device, controls } = await createTestPhone({ photosDirectory });
  const [first, second] = controls.listAssets();
  const { uri } = (await device.media.getAssetFile(first!))!;
  const cacheUri = joinUri(device.files.cacheDirectoryUri, "moved.jpg");

  await device.media.createAsset(uri);
  await controls.editAsset(second!.id);
  await expect(device.files.deleteEntry(uri)).rejects.toThrow("outside the app");
  await expect(device.files.moveFile(uri, cacheUri)).rejects.toThrow("outside the app");
  await device.media.deleteAssets([first!.id, second!.id]);

  expect(takeSnapshot()).toEqual(expected);
});

test("ids, additions and deletions survive a restart", async () => {
  const jpeg = await generateImage({ seed: "restart" });
  const photosDirectory = createPhotosDirectory({ "a.jpg": jpeg, "b.jpg": jpeg });
  const phone = await createTestPhone({ photosDirectory, itemCount: 10 });
  phone.controls.deleteAsset(phone.controls.listAssets()[0]!.id);
  await phone.controls.addAsset();

  const restarted = await phone.restart();

  expect(restarted.controls.listAssets()).toEqual(phone.controls.listAssets());
});
