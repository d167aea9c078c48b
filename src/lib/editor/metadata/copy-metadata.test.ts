import ExifReader from "exifreader";
import sharp from "sharp";
import { expect, test } from "vitest";

import { createSolidImage } from "../../../../test/pixels";
import { createEditorApp, type Edit, saveEditedFile } from "../../../../test/test-editor";
import { createTestPhone } from "../../../../test/test-phone";
import { joinUri } from "../../../device/uri";
import { readFile, runWithWriter } from "../../files/file-io";
import { rotateClockwise, setColor } from "../recipe";
import { writeJpeg } from "./write-jpeg";

function createCameraPhoto(format: "jpeg" | "png" | "webp" | "avif" = "jpeg") {
  return createSolidImage(64, 48, "teal")
    .removeAlpha()
    .withIccProfile("p3")
    .withExif({
      IFD0: { Make: "Acme", Model: "Snap 3", ImageDescription: "card 4111" },
      IFD2: { DateTimeOriginal: "2021:06:05 14:30:00", OffsetTimeOriginal: "+05:45" },
      IFD3: {
        GPSLatitudeRef: "N",
        GPSLatitude: "27/1 30/1 0/1",
        GPSLongitudeRef: "W",
        GPSLongitude: "85/1 15/1 0/1",
      },
    })
    .toFormat(format)
    .toBuffer();
}

function readTags(file: Buffer) {
  return ExifReader.load(file, { expanded: true });
}

test.each(["jpeg", "png", "webp", "avif"] as const)(
  "the copy of a %s file keeps its date, offset, camera and location",
  async (format) => {
    const input = { filename: `photo.${format}`, bytes: await createCameraPhoto(format) };
    expect(readTags(await saveEditedFile(input, rotateClockwise))).toMatchObject({
      exif: {
        Make: { description: "Acme" },
        Model: { description: "Snap 3" },
        DateTimeOriginal: { description: "2021:06:05 14:30:00" },
        OffsetTimeOriginal: { description: "+05:45" },
      },
      gps: { Latitude: 27.5, Longitude: -85.25 },
    });
  },
);

test.each<[string, "jpeg" | "png", Edit]>([
  ["a rotation", "jpeg", rotateClockwise],
  ["JPEG tiles", "jpeg", (recipe) => setColor(recipe, { contrast: 20 })],
  ["PNG tiles", "png", rotateClockwise],
])("the color profile survives %s", async (_, format, edit) => {
  const bytes = await createCameraPhoto(format);
  const copy = await saveEditedFile({ filename: `photo.${format}`, bytes }, edit);
  expect((await sharp(copy).metadata()).icc).toEqual((await sharp(bytes).metadata()).icc);
});

test("the copy omits tags that may describe the unedited picture", async () => {
  const copy = await saveEditedFile({ bytes: await createCameraPhoto() }, rotateClockwise);
  expect(copy.includes("card 4111")).toBe(false);
});

test("the copy of a sideways photo is stored upright", async () => {
  const bytes = await createSolidImage(64, 48, "teal")
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const copy = await saveEditedFile({ bytes }, (recipe) => setColor(recipe, { filter: "mono" }));
  expect(await sharp(copy).metadata()).toMatchObject({ width: 48, height: 64, orientation: 1 });
});

test("the system dates the copy of a photo with no EXIF like its original", async () => {
  const creationTime = Date.UTC(2019, 2, 4, 5, 6, 7);
  const { controls, saveEdit } = await createEditorApp({ creationTime });
  await saveEdit(rotateClockwise);
  expect(controls.listAssets()).toMatchObject([{ creationTime }, { creationTime }]);
});

test("coordinates that Android has zeroed are left out of the copy", async () => {
  const { controls, saveEdit } = await createEditorApp({ bytes: await createCameraPhoto() });
  controls.setLocationAccess(false);
  const copy = await saveEdit(rotateClockwise);
  expect(readTags(controls.readAssetBytes(copy!.id)).gps).toBeUndefined();
});

test("a photo with a damaged EXIF directory is still saved", async () => {
  const bytes = await createCameraPhoto();
  const rootPointerOffset = bytes.indexOf("Exif\0\0") + 10;
  bytes.fill(0xee, rootPointerOffset, rootPointerOffset + 4);
  const { saveEdit } = await createEditorApp({ bytes });
  expect(await saveEdit(rotateClockwise)).toMatchObject({ width: 48, height: 64 });
});

test("a gain map and XMP that the native encoder adds are removed", async () => {
  const { device } = await createTestPhone();
  const { files, imaging } = device;
  const [encodedUri, copyUri] = [
    joinUri(files.cacheDirectoryUri, "encoded.jpg"),
    joinUri(files.cacheDirectoryUri, "copy.jpg"),
  ];
  const primaryImage = await createSolidImage(64, 48, "teal")
    .withXmp("<x>hdrgm</x>")
    .jpeg()
    .toBuffer();
  const gainMap = await createSolidImage(16, 12, "gray").jpeg().toBuffer();
  await runWithWriter(files, encodedUri, (writer) =>
    writer.write(Buffer.concat([primaryImage, gainMap])),
  );
  const image = { ...(await imaging.loadImage(encodedUri)), saveFile: async () => encodedUri };

  await writeJpeg(device, image, { exif: null, iccProfile: null }, copyUri);

  const plainImage = await createSolidImage(64, 48, "teal").jpeg().toBuffer();
  expect(Buffer.from(await readFile(files, copyUri))).toEqual(plainImage);
});
