import { expect, test, vi } from "vitest";

import { createNativeFileFixture } from "../../../test/fake-expo-file-system";
import type { MediaRef } from "../media";
import { createAndroidFileAccess, createIosFileAccess } from "./media-files";

const ASSET = { id: "A/L0/001", uri: "ph://A/L0/001", filename: "IMG_1.HEIC" } as MediaRef;

function createIosFixture({ isInCloud = false, content = Uint8Array.of(0, 0, 0, 24) } = {}) {
  const { files, rootUri, writeFile } = createNativeFileFixture("ios");
  const libraryUri = writeFile("library-file", content);
  const readWithDownload = vi.fn(() => libraryUri);
  class Asset {
    getIsInCloud = async () => isInCloud;
    getUri = async () => `${readWithDownload()}#YnBsaXN0`;
    getLivePhotoVideoUri = async () => readWithDownload();
  }
  const legacyFileSystem = {
    copyAsync: ({ to }: { to: string }) => files.copyFile(readWithDownload(), to),
  };
  const access = createIosFileAccess({ files, legacyFileSystem, rootApi: { Asset } } as never);
  return { access, files, libraryUri, readWithDownload, rootUri };
}

test("getAssetFile drops the fragment of an iOS video URL", async () => {
  const { access, libraryUri } = createIosFixture();
  expect(await access.getAssetFile(ASSET)).toEqual({ uri: libraryUri, sizeBytes: 4 });
});

test("getAssetFile starts no iCloud download", async () => {
  const { access, readWithDownload } = createIosFixture({ isInCloud: true });
  expect(await access.getAssetFile(ASSET)).toBeNull();
  expect(readWithDownload).not.toHaveBeenCalled();
});

test.each(["exportAsset", "exportLivePhotoVideo"] as const)(
  "%s starts no iCloud download",
  async (method) => {
    const { access, readWithDownload, rootUri } = createIosFixture({ isInCloud: true });
    await expect(access[method](ASSET, rootUri)).rejects.toMatchObject({ code: "ASSET_IN_CLOUD" });
    expect(readWithDownload).not.toHaveBeenCalled();
  },
);

test("exports two iOS assets with the same filename", async () => {
  const { access, rootUri } = createIosFixture();
  expect(await access.exportAsset(ASSET, rootUri)).toBe(`${rootUri}/A_L0_001/asset.HEIC`);
  expect(await access.exportAsset({ ...ASSET, id: "B" }, rootUri)).toBe(`${rootUri}/B/asset.HEIC`);
});

test.each([
  ["../../a/b.3gp", "asset.3gp"],
  [`${"é".repeat(200)}.mp4`, "asset.mp4"],
  ["Clip 12.05.2024", "asset.MOV"],
])(
  "exports a video with the unsafe filename %# inside its directory",
  async (filename, expected) => {
    const { access, rootUri } = createIosFixture();
    const video = { ...ASSET, filename, mediaType: "video" } as const;
    expect(await access.exportAsset(video, rootUri)).toBe(`${rootUri}/A_L0_001/${expected}`);
  },
);

test("names the JPEG rendition of an edited HEIC for its content", async () => {
  const { access, rootUri } = createIosFixture({ content: Uint8Array.of(0xff, 0xd8, 0xff, 0xe1) });
  expect(await access.exportAsset(ASSET, rootUri)).toMatch(/\/asset\.JPG$/);
});

test("moves a Live Photo's clip out of the temporary directory", async () => {
  const { access, files, libraryUri, rootUri } = createIosFixture();
  expect(await files.getFileSize(await access.exportLivePhotoVideo(ASSET, rootUri))).toBe(4);
  expect(await files.getFileSize(libraryUri)).toBeNull();
});

test("Android exports the library's own file", async () => {
  const { files, rootUri, writeFile } = createNativeFileFixture();
  const uri = writeFile("a #1 %20 é🎂.jpg", "x");
  expect(await createAndroidFileAccess(files).exportAsset({ ...ASSET, uri }, rootUri)).toBe(uri);
});

test("Android rejects the export of a missing file", async () => {
  const { files, rootUri } = createNativeFileFixture();
  const asset = { ...ASSET, uri: `${rootUri}/missing.jpg` };
  await expect(createAndroidFileAccess(files).exportAsset(asset, rootUri)).rejects.toThrow(
    "unreadable",
  );
});
