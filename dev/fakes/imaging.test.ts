import fs from "node:fs";

import sharp from "sharp";
import { expect, test } from "vitest";

import type { ImageOperation } from "../../src/device/imaging";
import { createTestPhone } from "../../test/test-phone";
import { generateImage } from "./pictures/generate-image";

/** Encodes a bottom-up BMP that is one pixel wide: red above blue. */
function encodeRedAboveBlue(bitCount: number) {
  const header = Buffer.alloc(54);
  header.write("BM");
  header.writeUInt32LE(header.length, 10);
  header.writeUInt32LE(40, 14);
  header.writeInt32LE(1, 18);
  header.writeInt32LE(2, 22);
  header.writeUInt16LE(bitCount, 28);
  return Buffer.concat([header, Buffer.from([255, 0, 0, 0, 0, 0, 255, 0])]);
}

async function saveCopy(bytes: Buffer, format: "jpeg" | "png", operations: ImageOperation[] = []) {
  const { device, controls } = await createTestPhone();
  const image = await device.imaging.loadImage((await controls.addAsset({ bytes })).uri);
  await (await image.applyOperations(operations)).saveFile({ format, quality: 1 });
  return sharp(fs.readFileSync(controls.listAppFiles()[0]!));
}

test("a saved copy is upright and has no metadata", async () => {
  const landscape = await generateImage({ seed: "rotated", width: 40, height: 20 });
  const bytes = await sharp(landscape).withMetadata({ orientation: 6 }).toBuffer();

  const { width, height, exif } = await (await saveCopy(bytes, "jpeg")).metadata();

  expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
});

test("JPEG flattens transparency to black", async () => {
  const create = { width: 1, height: 1, channels: 4, background: "#ffffff00" } as const;

  const copy = await saveCopy(await sharp({ create }).png().toBuffer(), "jpeg");

  expect([...(await copy.raw().toBuffer())]).toEqual([0, 0, 0]);
});

test.each([24, 32])("a %i-bit BMP file loads", async (bitCount) => {
  const copy = await saveCopy(encodeRedAboveBlue(bitCount), "png");

  expect([...(await copy.raw().toBuffer())]).toEqual([255, 0, 0, 0, 0, 255]);
});

test("operations apply in the given order", async () => {
  const copy = await saveCopy(encodeRedAboveBlue(24), "png", [
    { type: "rotate", degrees: 90 },
    { type: "flip", axis: "horizontal" },
    { type: "crop", x: 1, y: 0, width: 1, height: 1 },
  ]);

  expect([...(await copy.raw().toBuffer())]).toEqual([0, 0, 255]);
});
