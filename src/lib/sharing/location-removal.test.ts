import fs from "node:fs";
import path from "node:path";

import ExifReader from "exifreader";
import { ALL_FORMATS, BufferSource, Input } from "mediabunny";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import type { AssetInput } from "../../../dev/fakes/library/stored-assets";
import { getFixturePath, hasFixtures } from "../../../test/fixtures";
import { createLocatedPhoto } from "../../../test/located-photo";
import { startAppWithAssets } from "../../../test/test-app";
import { pressDialogButton } from "../../../test/test-dialogs";
import type { OperatingSystem } from "../../device/system";
import { CHUNK_BYTES } from "../files/file-io";

const POSITION = "+48.8577+002.2950/";
const POSITION_PATTERN = /[+-]\d\d\.\d{3,}[+-]\d{1,3}\.\d{3,}/;
const MATROSKA_HEADER = "\x1A\x45\xDF\xA3";

async function shareWithChoice(inputs: AssetInput[], label: string, os?: OperatingSystem) {
  const { app, assets, controls } = await startAppWithAssets(inputs, { os });
  const original = controls.readAssetBytes(assets[0]!.id);
  const sharing = app.assetSharing.shareAssets(assets);
  const dialog = await pressDialogButton(app, label);
  await sharing;
  const sharedPaths = controls.listOutboxFiles();
  return {
    dialog,
    original,
    libraryBytes: controls.readAssetBytes(assets[0]!.id),
    sharedNames: sharedPaths.map((filePath) => path.basename(filePath)).toSorted(),
    readCopy: () => fs.readFileSync(sharedPaths[0]!),
  };
}

async function shareWithoutLocation(input: AssetInput) {
  const { original, readCopy } = await shareWithChoice([input], "Share without location");
  return { original, copy: readCopy() };
}

/** Returns the names of the photo's non-blank EXIF, XMP and IPTC tags that describe a place. */
function listLocationTags(bytes: Buffer) {
  return Object.entries(ExifReader.load(bytes))
    .filter(
      ([name, tag]) => /gps|location|^city|country/i.test(name) && `${tag.description}`.trim(),
    )
    .map(([name]) => name);
}

function createBox(type: string, payload: string) {
  const size = Buffer.alloc(4);
  size.writeUInt32BE(8 + payload.length);
  return size.toString("latin1") + type + payload;
}

function createMovie(metadata: string): AssetInput {
  const boxes = [createBox("ftyp", "isom"), createBox("moov", metadata), createBox("mdat", "av")];
  return { filename: "clip.mp4", bytes: Buffer.from(boxes.join(""), "latin1") };
}

function createWebm(content: string): AssetInput {
  return { filename: "clip.webm", bytes: Buffer.from(MATROSKA_HEADER + content, "latin1") };
}

test.each(["jpeg", "png", "webp"] as const)("EXIF coordinates leave a %s file", async (format) => {
  const { original, copy } = await shareWithoutLocation(await createLocatedPhoto(format));
  expect(listLocationTags(original)).toContain("GPSLatitude");
  expect(listLocationTags(copy)).toEqual([]);
});

test.each([
  ["an attribute", '<rdf:Description exif:GPSLatitude="48,51.46N"/>'],
  [
    "an element",
    "<rdf:Description><exif:GPSLatitude>48,51.46N</exif:GPSLatitude></rdf:Description>",
  ],
])("XMP coordinates in %s are removed", async (_, description) => {
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF>${description}</rdf:RDF></x:xmpmeta>`;
  const bytes = await sharp((await createLocatedPhoto()).bytes)
    .withXmp(xmp)
    .toBuffer();
  expect((await shareWithoutLocation({ bytes })).copy.includes("48,51.46N")).toBe(false);
});

test("the clip inside a motion photo loses its coordinates", async () => {
  const clip = createMovie(createBox("udta", createBox("\xA9xyz", POSITION)));
  const bytes = Buffer.concat([(await createLocatedPhoto()).bytes, clip.bytes!]);
  expect((await shareWithoutLocation({ bytes })).copy.includes(POSITION)).toBe(false);
});

test.each([
  ["signature", 6],
  ["value", 16],
])("a location whose %s spans two chunks is removed", async (_, byteCountInFirstChunk) => {
  const precedingHeaderBytes = 28;
  const padding = "\0".repeat(CHUNK_BYTES - precedingHeaderBytes - byteCountInFirstChunk);
  const movie = createMovie(createBox("free", padding) + createBox("\xA9xyz", POSITION));
  expect((await shareWithoutLocation(movie)).copy.toString("latin1")).not.toMatch(/8577|2950/);
});

test.each(["android", "ios"] as const)("the library's file is unchanged on %s", async (os) => {
  const result = await shareWithChoice([await createLocatedPhoto()], "Share without location", os);
  expect(result.libraryBytes).toEqual(result.original);
});

test("sharing with the location sends the original bytes", async () => {
  const result = await shareWithChoice([await createLocatedPhoto()], "Share with location");
  expect(result.readCopy()).toEqual(result.original);
});

test("cancelling the question shares nothing", async () => {
  expect((await shareWithChoice([await createLocatedPhoto()], "Cancel")).sharedNames).toEqual([]);
});

test.each([
  ["a GPS track", createMovie(createBox("gpmd", "\0".repeat(8)))],
  ["a WebM location tag", createWebm(`LOCATION${POSITION}`)],
  ["an unknown container", { filename: "clip.mov", bytes: Buffer.from("RIFF0000AVI LIST") }],
])("a video with %s is not offered as free of location", async (_, video) => {
  const { dialog } = await shareWithChoice([video], "Cancel");
  expect(dialog.buttons.map(({ label }) => label)).toEqual(["Cancel", "Share with location"]);
});

test.each([
  ["omits a video that cannot be cleaned", `LOCATION${POSITION}`, ["located.jpeg"]],
  ["includes a WebM video with no location", "TITLE", ["clip.webm", "located.jpeg"]],
])("sharing several items without location %s", async (_, webmContent, expected) => {
  const inputs = [await createLocatedPhoto(), createWebm(webmContent)];
  expect((await shareWithChoice(inputs, "Share without location")).sharedNames).toEqual(expected);
});

describe.skipIf(!hasFixtures)("files from real cameras", () => {
  const JPEG_NAMES = [
    "canon-600d.jpg",
    "cmyk.jpg",
    "iphone6-hdr-on.jpg",
    "live-photo-iphone6s.jpg",
    "nikon-d5000.jpeg",
    "nokia-wide.jpg",
    "timezone-auckland.jpg",
    "timezone-kathmandu.jpg",
    "timezone-new-york.jpg",
  ];
  const HEIC_NAMES = ["iphone12pro-portrait.heic", "iphone7.heic", "samsung-a32.heic"];
  const VIDEO_NAMES = [
    "android-h264-rotated.mp4",
    "iphone16pro-hevc-rotated.mov",
    "iphone5-h264.mov",
    "live-photo-iphone6s.mov",
  ];
  const getInput = (name: string) => ({ sourcePath: getFixturePath("media/formats", name) });

  async function describeVideo(bytes: Buffer) {
    const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
    const track = (await input.getPrimaryVideoTrack())!;
    return [await track.getRotation(), await track.computePacketStats()];
  }

  test.each([...JPEG_NAMES, ...HEIC_NAMES])("%s loses every location tag", async (name) => {
    const { original, copy } = await shareWithoutLocation(getInput(name));
    expect(listLocationTags(original)).toContain("GPSLatitude");
    expect(listLocationTags(copy)).toEqual([]);
  });

  test.each([...JPEG_NAMES, ...HEIC_NAMES])("%s keeps its date and orientation", async (name) => {
    const { original, copy } = await shareWithoutLocation(getInput(name));
    const [expected, actual] = [original, copy].map((bytes) => {
      const { DateTimeOriginal, Orientation } = ExifReader.load(bytes);
      return { DateTimeOriginal, Orientation };
    });
    expect(actual).toEqual(expected);
  });

  test.each(JPEG_NAMES)("%s keeps its pixels", async (name) => {
    const { original, copy } = await shareWithoutLocation(getInput(name));
    const expected = await sharp(original).raw().toBuffer();
    expect(expected.equals(await sharp(copy).raw().toBuffer())).toBe(true);
  });

  test.each(VIDEO_NAMES)("%s loses its coordinates", async (name) => {
    const { original, copy } = await shareWithoutLocation(getInput(name));
    expect(POSITION_PATTERN.test(original.toString("latin1"))).toBe(true);
    expect(POSITION_PATTERN.test(copy.toString("latin1"))).toBe(false);
  });

  test.each(VIDEO_NAMES)("%s keeps its rotation and frames", async (name) => {
    const { original, copy } = await shareWithoutLocation(getInput(name));
    expect(await describeVideo(copy)).toEqual(await describeVideo(original));
  });

  test.each([
    "alpha.png",
    "animated.gif",
    "canon-r5.jpg",
    "flower.mp4",
    "flower.webm",
    "motion-photo-samsung.heic",
    "no-exif.jpg",
    "pixel4a-small.jpg",
  ])("%s, which has no coordinates, is shared with no question", async (name) => {
    const { app, assets } = await startAppWithAssets([getInput(name)]);
    app.dialogs.store.subscribe(([dialog]) => dialog?.onDismiss());
    expect(await app.assetSharing.shareAssets(assets)).toBe(true);
  });
});
