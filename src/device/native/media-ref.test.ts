import { expect, test } from "vitest";

import { convertLegacyAsset, readRootAsset } from "./media-ref";

const LEGACY_VIDEO = {
  id: "7",
  filename: "VID_1~2 é.mp4",
  uri: "file:///DCIM/VID_1~2 é.mp4",
  mediaType: "video",
  width: 4,
  height: 3,
  creationTime: 0,
  modificationTime: 2000,
  duration: 1.5,
  albumId: "42",
};

const convertAsset = (overrides = {}) =>
  convertLegacyAsset({ ...LEGACY_VIDEO, ...overrides } as never);

const ROOT_VIDEO_GETTERS = {
  getMediaType: async () => "video",
  getShape: async () => ({ width: 4, height: 3 }),
  getCreationTime: async () => null,
  getModificationTime: async () => 2000,
  getFilename: async () => LEGACY_VIDEO.filename,
  getDuration: async () => 1500,
};

test.each([
  ["a #1 %20 é🎂.jpg", "a%20%231%20%2520%20%C3%A9%F0%9F%8E%82.jpg"],
  ["IMG_1~2.jpg", "IMG_1%7E2.jpg"],
  ["why? [1]/it's.jpg", "why%3F%20%5B1%5D/it%27s.jpg"],
])("escapes the Android path %s", (path, expected) => {
  expect(convertAsset({ uri: `file:///DCIM/${path}` }).uri).toBe(`file:///DCIM/${expected}`);
});

test.each([
  [0, 2000],
  [null, 2000],
  [1000.6, 1001],
  [-5000, -5000],
])("maps creation time %s to %i", (creationTime, expected) => {
  expect(convertAsset({ creationTime }).creationTime).toBe(expected);
});

test("reports the negative dimensions of an undecodable file as 0", () => {
  expect(convertAsset({ width: -1, height: -1 })).toMatchObject({ width: 0, height: 0 });
});

test("takes a missing filename from the path", () => {
  expect(convertAsset({ filename: null }).filename).toBe("VID_1~2 é.mp4");
});

test("keeps only the known subtypes", () => {
  expect(convertAsset({ mediaSubtypes: ["hdr", "livePhoto"] }).subtypes).toEqual(["livePhoto"]);
});

test("a created Android asset equals its listing", async () => {
  const asset = {
    ...ROOT_VIDEO_GETTERS,
    id: "content://media/external/video/media/7",
    getUri: async () => "file:///DCIM/VID_1~2%20%C3%A9.mp4",
    getAlbums: async () => [{ id: "42" }],
  };
  expect(await readRootAsset(asset as never, "android")).toEqual(convertAsset());
});

test("a created iOS asset equals its listing", async () => {
  const asset = { ...ROOT_VIDEO_GETTERS, id: "ph://A/L0/001", getMediaSubtypes: async () => [] };
  expect(await readRootAsset(asset as never, "ios")).toEqual(
    convertAsset({ id: "A/L0/001", uri: "ph://A/L0/001", albumId: undefined }),
  );
});
