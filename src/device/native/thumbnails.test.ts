import { expect, test, vi } from "vitest";

import { createNativeFileFixture } from "../../../test/fake-expo-file-system";
import type { MediaRef } from "../media";
import { createThumbnails } from "./thumbnails";

const PHOTO = {
  id: "7",
  uri: "file:///a.jpg",
  mediaType: "photo",
  modificationTime: 5,
} as MediaRef;
const VIDEO = { ...PHOTO, mediaType: "video" } as const;

function createFixture(os: "android" | "ios") {
  const { files, fileSystem, rootUri, writeFile } = createNativeFileFixture(os);
  const createHandle = (size: object): object => ({
    ...size,
    applyOperations: async ([resize]: [object]) => createHandle(resize),
    saveFile: async () => writeFile("resized.jpg", "small"),
    release: vi.fn(),
  });
  const imaging = {
    extractVideoFrame: vi.fn(async () => writeFile("frame.jpg", "large")),
    loadImage: vi.fn(async () => createHandle({ width: 4000, height: 3000 })),
  };
  const expoImage = {
    clearDiskCache: vi.fn(),
    clearMemoryCache: vi.fn(),
    configureCache: vi.fn(),
    loadAsync: vi.fn().mockRejectedValue(new Error("not a bitmap")),
  };
  const platformModule = { loadAssetThumbnail: vi.fn().mockRejectedValue(new Error("no image")) };
  const thumbnails = createThumbnails({
    expoImage,
    files,
    fileSystem,
    imaging,
    platform: { os },
    platformModule,
  } as never);
  return { expoImage, files, imaging, platformModule, rootUri, thumbnails };
}

test("an Android photo uses its MediaStore URI, versioned by modification time", () => {
  expect(createFixture("android").thumbnails.getThumbnailUri(PHOTO)).toBe(
    "content://media/external/images/media/7?modified=5",
  );
});

test("an iOS video uses its PhotoKit URI", () => {
  expect(createFixture("ios").thumbnails.getThumbnailUri({ ...VIDEO, uri: "ph://A/L0/001" })).toBe(
    "ph://A/L0/001?modified=5",
  );
});

test("an Android video leaves only its poster on disk", async () => {
  const { files, rootUri, thumbnails } = createFixture("android");
  expect(await thumbnails.getThumbnailUri(VIDEO)).toBe(`${rootUri}/video-posters/7-5.jpg`);
  expect(await files.listDirectory(rootUri)).toEqual(["video-posters"]);
});

test("a video with no extractable frame falls back to its MediaStore URI", async () => {
  const { imaging, thumbnails } = createFixture("android");
  imaging.extractVideoFrame.mockRejectedValue(new Error("no frame"));
  expect(await thumbnails.getThumbnailUri(VIDEO)).toBe(
    "content://media/external/video/media/7?modified=5",
  );
});

test("iOS decodes PhotoKit's thumbnail instead of the full photo", async () => {
  const { imaging, platformModule, thumbnails } = createFixture("ios");
  platformModule.loadAssetThumbnail.mockResolvedValue("data:image/jpeg;base64,AA==");
  await thumbnails.loadThumbnail(PHOTO, 64);
  expect(imaging.loadImage.mock.calls).toEqual([["data:image/jpeg;base64,AA=="]]);
});

test("iOS does not load the full photo, which may be in iCloud, when there is no thumbnail", async () => {
  const { imaging, thumbnails } = createFixture("ios");
  await expect(thumbnails.loadThumbnail(PHOTO, 64)).rejects.toThrow("no image");
  expect(imaging.loadImage).not.toHaveBeenCalled();
});

test("Android resizes an image that cannot be subsampled", async () => {
  const thumbnail = await createFixture("android").thumbnails.loadThumbnail(PHOTO, 64);
  expect(thumbnail).toMatchObject({ width: 64, height: 48 });
});

test("clearCaches rejects when Android leaves the disk cache in place", async () => {
  const { expoImage, thumbnails } = createFixture("android");
  expoImage.clearDiskCache.mockResolvedValue(false);
  await expect(thumbnails.clearCaches()).rejects.toThrow("no Android activity");
});
