import fs from "node:fs";

import ExifReader from "exifreader";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { type Bitmap, openBitmap } from "../../../../dev/fakes/pictures/bitmap";
import { readRgbProfile } from "../../../../dev/fakes/pictures/icc-profile";
import { getFixturePath, hasFixtures } from "../../../../test/fixtures";
import { decodePixels, getMeanSquaredError, getPsnr, resizeBitmap } from "../../../../test/pixels";
import { applyReferenceEdit, renderReferenceEdit } from "../../../../test/reference-edit";
import { saveEditedFile } from "../../../../test/test-editor";
import { parseJpegHeader } from "../metadata/jpeg-segments";
import { setColor, setCrop } from "../recipe";
import { listTileRects } from "../render/tile-source";

const filenames = hasFixtures ? fs.readdirSync(getFixturePath("media/formats")) : [];
const stillFilenames = filenames.filter((name) => /\.(avif|gif|heic|jpe?g|png|webp)$/.test(name));

/** Returns the error on the rows beside strip boundaries, divided by that between them. */
function getStripEdgeErrorRatio(actual: Bitmap, expected: Bitmap) {
  const stripHeight = listTileRects(actual)[0]!.height;
  const isEdgeRow = (y: number) => (y + 1) % stripHeight < 2;
  const edgeError = getMeanSquaredError(actual, expected, (_, y) => isEdgeRow(y));
  const middleError = getMeanSquaredError(actual, expected, (_, y) => !isEdgeRow(y));
  return Math.sqrt(edgeError / middleError);
}

function readCaptureTags(file: Buffer) {
  const { exif, gps } = ExifReader.load(file, { expanded: true });
  const tags = {
    date: exif?.DateTimeOriginal?.description,
    offset: exif?.OffsetTimeOriginal?.description,
    make: exif?.Make?.description,
    model: exif?.Model?.description,
    lens: exif?.LensModel?.description,
    latitude: gps?.Latitude,
    longitude: gps?.Longitude,
  };
  return Object.fromEntries(Object.entries(tags).filter(([, value]) => value));
}

describe.skipIf(!hasFixtures)("real files", () => {
  test("the fixtures include every still format", () => {
    const extensions = new Set(stillFilenames.map((name) => name.split(".").at(-1)));
    expect(extensions).toEqual(new Set(["avif", "gif", "heic", "jpeg", "jpg", "png", "webp"]));
  });

  test.each(stillFilenames)("the copy of %s matches sharp's rendering", async (filename) => {
    const bytes = fs.readFileSync(getFixturePath("media/formats", filename));
    const actual = await decodePixels(
      await saveEditedFile({ filename, bytes }, applyReferenceEdit),
    );
    const expected = await renderReferenceEdit(bytes);
    const eighthSizePsnr = getPsnr(
      await resizeBitmap(actual, 1 / 8),
      await resizeBitmap(expected, 1 / 8),
    );
    // Encoding alone takes a small, saturated GIF below 35 dB, so no renderer can do better there.
    const encodedReference = await openBitmap(expected).jpeg({ quality: 92 }).toBuffer();
    const encodingPsnr = getPsnr(await decodePixels(encodedReference), expected);
    const minPsnr = encodingPsnr < 35 ? encodingPsnr - 0.1 : 35;

    expect([actual.width, actual.height]).toEqual([expected.width, expected.height]);
    expect(getPsnr(actual, expected)).toBeGreaterThanOrEqual(minPsnr);
    expect(eighthSizePsnr).toBeGreaterThanOrEqual(44);
    expect(getStripEdgeErrorRatio(actual, expected)).toBeLessThanOrEqual(1.5);
  });

  test.each(stillFilenames)("the copy of %s has its capture metadata only", async (filename) => {
    const bytes = fs.readFileSync(getFixturePath("media/formats", filename));
    const copy = await saveEditedFile({ filename, bytes }, (recipe) =>
      setColor(setCrop(recipe, { x: 0, y: 0, width: 64, height: 48 }), { contrast: 10 }),
    );
    const { icc, orientation } = await sharp(copy).metadata();
    const metadataIdentifiers = parseJpegHeader(copy)
      .segments.filter(({ marker }) => marker >= 0xe0)
      .map(({ payload }) => Buffer.from(payload).toString("latin1").split("\0")[0]);

    expect(readCaptureTags(copy)).toMatchObject(readCaptureTags(bytes));
    expect(icc).toEqual(await readRgbProfile(bytes));
    expect(orientation).toBe(1);
    expect(metadataIdentifiers).toEqual(icc ? ["Exif", "ICC_PROFILE"] : ["Exif"]);
    // A thumbnail or a gain map would be a second JPEG, and a motion clip would follow the first.
    expect(copy.lastIndexOf("ffd8ff", undefined, "hex")).toBe(0);
    expect(copy.subarray(-2).toString("hex")).toBe("ffd9");
  });
});
