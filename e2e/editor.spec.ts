import { createSolidImage, decodePixels, getColorDistance, getPixel } from "../test/pixels";
import { EditorPage, QUADRANT_COLORS } from "./support/editor-page";
import { expect, test } from "./support/test";

const { topLeft, topRight, bottomLeft, bottomRight } = QUADRANT_COLORS;
const COLOR_TOLERANCE = 5;

/** `x` and `y` are fractions of the image's size. */
async function readColor(file: Buffer, x: number, y: number) {
  const bitmap = await decodePixels(file);
  return getPixel(bitmap, x * bitmap.width, y * bitmap.height);
}

async function expectColor(
  readFile: () => Promise<Buffer> | Buffer,
  x: number,
  y: number,
  expected: readonly number[],
) {
  await expect
    .poll(async () => getColorDistance(await readColor(await readFile(), x, y), expected))
    .toBeLessThanOrEqual(COLOR_TOLERANCE);
}

/** Checks the colors on the screen, then saves and checks them in the copy. */
async function expectPreviewAndCopy(
  editor: EditorPage,
  ...samples: [number, number, readonly number[]][]
) {
  for (const sample of samples) await expectColor(() => editor.photo.screenshot(), ...sample);
  const { bytes } = await editor.saveCopy();
  for (const sample of samples) await expectColor(() => bytes, ...sample);
}

test("acceptance 7: an edit is saved as a copy and the original is unchanged", async ({
  page,
  phone,
}) => {
  const editor = await EditorPage.open(page, phone);
  const originalBytes = phone.controls.readAssetBytes(editor.asset.id);

  await editor.tapButton("Rotate");
  await editor.selectTab("Adjust");
  await editor.dragAdjustment("Brightness", 40);
  const copy = await editor.saveCopy();
  await editor.tapButton("Back");

  await expect(page.getByRole("button", { name: /photo_edit_\d+\.jpg/ })).toBeVisible();
  expect(copy).toMatchObject({ width: 480, height: 640 });
  // Brightness +40 maps the bottom left quadrant's 60 to 81, and its 160 to 196.
  await expectColor(() => copy.bytes, 0.25, 0.25, [81, 81, 196]);
  expect(phone.controls.readAssetBytes(editor.asset.id)).toEqual(originalBytes);
});

test("dragging a corner and then the frame crops to that part", async ({ page, phone }) => {
  const editor = await EditorPage.open(page, phone);
  await editor.dragOnPhoto([1, 1], [0.4, 0.4]);
  await editor.dragOnPhoto([0.2, 0.2], [0.9, 0.2]);
  await expect(page.getByText(/^25\d × 19\d$/)).toBeVisible();
  await editor.selectTab("Adjust");
  await expectPreviewAndCopy(editor, [0.05, 0.05, topRight], [0.95, 0.95, topRight]);
});

test("an edge drag keeps the chosen shape", async ({ page, phone }) => {
  const editor = await EditorPage.open(page, phone);
  await editor.selectOption("1:1");
  await editor.dragOnPhoto([0.5, 1], [0.5, 0.5]);
  const { width, height } = await editor.saveCopy();
  expect(width).toBe(height);
  expect(height).toBeCloseTo(240, -1);
});

for (const [flip, expectedColor] of [
  ["Flip horizontal", topLeft],
  ["Flip vertical", bottomRight],
] as const) {
  test(`${flip} acts on the rotated photo`, async ({ page, phone }) => {
    const editor = await EditorPage.open(page, phone);
    await editor.tapButton("Rotate");
    await editor.tapButton(flip);
    await expectPreviewAndCopy(editor, [0.25, 0.25, expectedColor]);
  });
}

test("a filter colors the preview and the copy alike", async ({ page, phone }) => {
  const editor = await EditorPage.open(page, phone);
  await editor.selectTab("Filters");
  await editor.selectOption("Sepia");
  await expectPreviewAndCopy(editor, [0.25, 0.25, [103, 78, 53]]);
});

test("the contrast and saturation sliders combine", async ({ page, phone }) => {
  const editor = await EditorPage.open(page, phone);
  await editor.selectTab("Adjust");
  await editor.dragAdjustment("Saturation", -100);
  await editor.dragAdjustment("Contrast", 100);
  await expectPreviewAndCopy(editor, [0.25, 0.25, [35, 35, 35]]);
});

test("a stroke has the chosen color and width, and turns with the photo", async ({
  page,
  phone,
}) => {
  const editor = await EditorPage.open(page, phone);
  await editor.selectTab("Draw");
  await editor.selectOption("White");
  await editor.dragSlider("Pen width", page.getByText(/^\d+ px$/), 30);
  await editor.dragOnPhoto([0.1, 0.25], [0.4, 0.25]);
  await editor.selectTab("Crop");
  await editor.tapButton("Rotate");
  // The stroke is now at x = 0.75, and 30 points are 0.12 of the photo's width.
  await expectPreviewAndCopy(editor, [0.785, 0.25, [255, 255, 255]], [0.85, 0.25, topLeft]);
});

test("a box blanks out the part that it is dragged over", async ({ page, phone }) => {
  const editor = await EditorPage.open(page, phone);
  await editor.selectTab("Draw");
  await editor.selectTab("Box");
  await editor.selectOption("Black");
  await editor.dragOnPhoto([0.9, 0.9], [0.3, 0.6]);
  await expectPreviewAndCopy(editor, [0.35, 0.65, [0, 0, 0]], [0.25, 0.65, bottomLeft]);
});

test("undo and redo step through the edits of different tools", async ({ page, phone }) => {
  const editor = await EditorPage.open(page, phone);
  await editor.tapButton("Flip horizontal");
  await editor.selectTab("Adjust");
  await editor.dragAdjustment("Brightness", -100);
  await editor.selectTab("Draw");
  await editor.dragOnPhoto([0.1, 0.25], [0.4, 0.25]);
  for (const name of ["Undo", "Undo", "Undo", "Redo"]) await editor.tapButton(name);
  await expectPreviewAndCopy(editor, [0.25, 0.25, topRight]);
});

test("holding the compare button shows the original until it is released", async ({
  page,
  phone,
}) => {
  const editor = await EditorPage.open(page, phone);
  await editor.tapButton("Flip vertical");
  await phone.touch.press(page.getByRole("button", { name: "Hold to compare" }));
  await expectColor(() => editor.photo.screenshot(), 0.25, 0.25, topLeft);
  await phone.touch.release();
  await expectColor(() => editor.photo.screenshot(), 0.25, 0.25, bottomLeft);
});

test("transparency is white in the preview and in the copy", async ({ page, phone }) => {
  const bytes = await createSolidImage(320, 240, "#00000000").png().toBuffer();
  const editor = await EditorPage.open(page, phone, { filename: "logo.png", bytes });
  await editor.tapButton("Rotate");
  await expectPreviewAndCopy(editor, [0.5, 0.5, [255, 255, 255]]);
});

test("Cancel discards an edit only after a confirmation", async ({ page, phone }) => {
  const editor = await EditorPage.open(page, phone);
  await editor.selectTab("Filters");
  await editor.selectOption("Mono");
  await editor.tapButton("Cancel");
  await editor.tapButton("Keep editing");
  await expect(page.getByRole("radio", { name: "Mono" })).toBeChecked();

  await editor.tapButton("Cancel");
  await editor.tapButton("Discard");

  await expect(editor.photo).toBeHidden();
  expect(phone.controls.listAssets()).toEqual([editor.asset]);
  await expect
    .poll(() => phone.controls.listAppFiles().join())
    .not.toMatch(/\/(work|ImageManipulator)\//);
});

test("View in the status line opens the copy", async ({ page, phone }) => {
  const editor = await EditorPage.open(page, phone);
  await editor.tapButton("Rotate");
  await editor.saveCopy();
  await editor.tapButton("View");
  await expect(page.getByRole("img", { name: /photo_edit_\d+\.jpg/ })).toBeInViewport();
});

test("reopening the editor after a failed save restores the edit", async ({ page, phone }) => {
  const editor = await EditorPage.open(page, phone);
  await editor.tapButton("Flip vertical");
  phone.controls.setFreeBytes(0);
  await editor.tapButton("Save");
  await expect(page.getByText("Not enough storage")).toBeVisible();
  phone.controls.setFreeBytes(null);

  await editor.tapButton("Edit");
  await expectPreviewAndCopy(editor, [0.25, 0.25, bottomLeft]);
});

test("a damaged file is explained in place", async ({ page, phone }) => {
  await EditorPage.open(page, phone, { filename: "broken.jpg", bytes: Buffer.from("not a photo") });
  await expect(page.getByRole("heading", { name: "Can't edit this photo" })).toBeVisible();
});

test("every tool passes the accessibility check", async ({ page, phone }) => {
  const editor = await EditorPage.open(page, phone);
  await editor.tapButton("Rotate");
  for (const tool of ["Crop", "Filters", "Adjust", "Draw"]) {
    await editor.selectTab(tool);
    await phone.expectAccessible();
  }
});
