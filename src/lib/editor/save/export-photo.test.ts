import sharp from "sharp";
import { expect, test, vi } from "vitest";

import { generateImage } from "../../../../dev/fakes/pictures/generate-image";
import {
  createSolidImage,
  decodePixels,
  getColorDistance,
  getPixel,
  getPsnr,
} from "../../../../test/pixels";
import { applyReferenceEdit, renderReferenceEdit } from "../../../../test/reference-edit";
import { createEditorApp, type Edit, saveEditedFile } from "../../../../test/test-editor";
import { INK_COLORS } from "../marks";
import { addMark, flipPhoto, rotateClockwise, setColor, setCrop } from "../recipe";

const JPEG_TOLERANCE = 4;

test("an edit with every tool matches sharp's rendering across tile boundaries", async () => {
  const bytes = await generateImage({ seed: "tiles", width: 150, height: 1801 });
  const copy = await saveEditedFile({ bytes }, applyReferenceEdit);
  expect(getPsnr(await decodePixels(copy), await renderReferenceEdit(bytes))).toBeGreaterThan(38);
});

test("a dot stays on its part of the photo through a crop, a turn and a flip", async () => {
  const bytes = await createSolidImage(200, 100, "white").jpeg().toBuffer();
  const copy = await saveEditedFile({ bytes }, (recipe) => {
    const drawn = addMark(recipe, {
      kind: "stroke",
      ink: "blue",
      width: 24,
      points: [{ x: 60, y: 30 }],
    });
    const cropped = setCrop(drawn, { x: 20, y: 10, width: 150, height: 80 });
    return flipPhoto(rotateClockwise(cropped), "vertical");
  });
  // (60, 30) is (40, 20) after the crop, (60, 40) after the turn and (60, 110) after the flip.
  const pixel = getPixel(await decodePixels(copy), 60, 110);
  expect(getColorDistance(pixel, INK_COLORS.blue)).toBeLessThanOrEqual(JPEG_TOLERANCE);
});

test("photos that differ only under a box give identical copies", async () => {
  // The secret fills whole 8-pixel blocks of the source, and parts of the tiles' 16-pixel blocks.
  const secretRect = { x: 24, y: 24, width: 48, height: 32 };
  async function saveWithSecret(seed: string) {
    const input = await generateImage({ seed, ...secretRect });
    const bytes = await createSolidImage(128, 96, "tan")
      .composite([{ input, left: secretRect.x, top: secretRect.y }])
      .jpeg({ chromaSubsampling: "4:4:4" })
      .toBuffer();
    const rect = { x: 24.6, y: 24.6, width: 46.8, height: 30.8 };
    return saveEditedFile({ bytes, creationTime: 1_700_000_000_000 }, (recipe) =>
      addMark(recipe, { kind: "box", ink: "black", rect }),
    );
  }
  expect(await saveWithSecret("first")).toEqual(await saveWithSecret("second"));
});

test.each<[string, Edit]>([
  ["a rotation", rotateClockwise],
  ["a darkening edit", (recipe) => setColor(recipe, { filter: "sepia", brightness: -80 })],
])("transparency becomes white after %s", async (_, edit) => {
  const bytes = await createSolidImage(40, 30, "#00000000").png().toBuffer();
  const copy = await saveEditedFile({ filename: "logo.png", bytes }, edit);
  expect(getPixel(await decodePixels(copy), 10, 10)).toEqual([255, 255, 255]);
});

test.each(["png", "webp", "avif", "gif"] as const)(
  "transparency is detected in a %s file that is named .jpg",
  async (format) => {
    const bytes = await createSolidImage(40, 30, "#00000000").toFormat(format).toBuffer();
    const copy = await saveEditedFile({ filename: "download.jpg", bytes }, rotateClockwise);
    expect(getPixel(await decodePixels(copy), 10, 10)).toEqual([255, 255, 255]);
  },
);

test.each(["jpeg", "avif"] as const)(
  "a geometry edit of an opaque %s file writes no pixels from JavaScript",
  async (format) => {
    const bytes = await sharp(await generateImage({ seed: format }))
      .toFormat(format)
      .toBuffer();
    const { app, saveEdit } = await createEditorApp({ filename: `photo.${format}`, bytes });
    const openWriter = vi.spyOn(app.device.files, "openWriter");

    expect(await saveEdit(rotateClockwise)).toMatchObject({ width: 240, height: 320 });
    expect(openWriter).not.toHaveBeenCalledWith(expect.stringMatching(/\.bmp$/));
  },
);

test.each([
  [1, 1],
  [3, 5],
  [1025, 17],
])("a color edit fills every pixel of a %ix%i photo", async (width, height) => {
  const bytes = await createSolidImage(width, height, "#646464").jpeg().toBuffer();
  const copy = await decodePixels(
    await saveEditedFile({ bytes }, (recipe) => setColor(recipe, { brightness: 40 })),
  );
  expect(copy).toMatchObject({ width, height });
  expect(new Set(copy.pixels)).toEqual(new Set([127]));
});
