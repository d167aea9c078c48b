import type { Page } from "@playwright/test";

import type { Phone } from "./support/phone";
import { getButton } from "./support/steps";
import { expect, test } from "./support/test";
import { addOrderedAssets, getCurrentItem } from "./support/viewer";

const VIEWPORT_WIDTH = 390;
const PHOTOS = ["a.jpg", "b.jpg", "c.jpg"];

/** Waits until `filename` is the current item and rests at `x` and `scale`. */
async function expectItemAtRest(page: Page, filename: string, { x = 0, scale = 1 } = {}) {
  await expect
    .poll(() => getCurrentItem(page, filename).boundingBox())
    .toMatchObject({ x: expect.closeTo(x, 1), width: expect.closeTo(VIEWPORT_WIDTH * scale, 1) });
}

async function openViewer(page: Page, phone: Phone, filenames: string[], filename: string) {
  const assets = await addOrderedAssets(phone, filenames, { width: 1200, height: 900 });
  await phone.launch();
  await phone.getTile(filename).tap();
  await expectItemAtRest(page, filename);
  return assets;
}

test("acceptance 3: a photo favorited in the viewer is the only favorite, also after a restart", async ({
  page,
  phone,
}) => {
  async function expectOnlyFavorite() {
    await page.getByRole("tab", { name: "Favorites" }).tap();
    await expect(page.getByRole("button", { name: /\.jpg/ })).toHaveCount(1);
    await expect(phone.getTile("c.jpg")).toBeVisible();
  }
  await openViewer(page, phone, [...PHOTOS, "d.jpg", "e.jpg"], "c.jpg");

  await getButton(page, "Favorite").tap();
  await expect(getButton(page, "Unfavorite")).toBeVisible();
  await phone.expectAccessible();
  await getButton(page, "Back").tap();

  await expectOnlyFavorite();
  await phone.restart();
  await expectOnlyFavorite();
});

test("swipes move through the list and stop at its ends", async ({ page, phone }) => {
  await openViewer(page, phone, PHOTOS, "b.jpg");

  for (const [direction, filename] of [
    ["left", "c.jpg"],
    ["left", "c.jpg"],
    ["right", "b.jpg"],
    ["right", "a.jpg"],
    ["right", "a.jpg"],
    ["left", "b.jpg"],
  ] as const) {
    await phone.touch.swipe(direction);
    await expectItemAtRest(page, filename);
  }
});

test("a drag released at rest turns the page only when it is long", async ({ page, phone }) => {
  await openViewer(page, phone, PHOTOS, "a.jpg");

  await phone.touch.drag({ x: 350, y: 420 }, { x: 250, y: 420 });
  await expectItemAtRest(page, "a.jpg");
  await phone.touch.drag({ x: 350, y: 420 }, { x: 40, y: 420 });
  await expectItemAtRest(page, "b.jpg");
});

test("a pinch zooms up to 5x, and a drag then pans up to the edge", async ({ page, phone }) => {
  await openViewer(page, phone, PHOTOS, "b.jpg");

  await phone.touch.pinch(20);
  for (let dragIndex = 0; dragIndex < 4; dragIndex++) {
    await phone.touch.drag({ x: 20, y: 420 }, { x: 370, y: 420 });
  }

  await expectItemAtRest(page, "b.jpg", { x: 0, scale: 5 });
});

test("a double tap and the menu each toggle a 2.5x zoom", async ({ page, phone }) => {
  const centeredZoom = { x: -0.75 * VIEWPORT_WIDTH, scale: 2.5 };
  await openViewer(page, phone, PHOTOS, "b.jpg");

  await phone.touch.doubleTap();
  await expectItemAtRest(page, "b.jpg", centeredZoom);
  await getButton(page, "More").tap();
  await getButton(page, "Zoom out").tap();
  await expectItemAtRest(page, "b.jpg");

  await getButton(page, "More").tap();
  await getButton(page, "Zoom in").tap();
  await expectItemAtRest(page, "b.jpg", centeredZoom);
  await phone.touch.doubleTap();
  await expectItemAtRest(page, "b.jpg");
});

test("the filmstrip leaves a zoomed photo, and swiping works again", async ({ page, phone }) => {
  await openViewer(page, phone, PHOTOS, "a.jpg");
  await phone.touch.pinch(3);

  await getButton(page, "Show c.jpg").tap();
  await expectItemAtRest(page, "c.jpg");

  await phone.touch.swipe("right");
  await expectItemAtRest(page, "b.jpg");
});

test("a tap hides and shows the controls", async ({ page, phone }) => {
  await openViewer(page, phone, PHOTOS, "a.jpg");

  await getCurrentItem(page).tap();
  await expect(page.getByRole("toolbar")).toBeHidden();
  await getCurrentItem(page).tap();
  await expect(page.getByRole("toolbar")).toBeVisible();
});

test("a tap on a video hides the controls", async ({ page, phone }) => {
  await addOrderedAssets(phone, ["clip.mp4"]);
  await phone.launch();
  await phone.getTile("clip.mp4").tap();
  await getButton(page, "Pause").waitFor();

  await page.touchscreen.tap(195, 420);

  await expect(page.getByRole("toolbar")).toBeHidden();
});

test("a drag down moves the photo with the finger and closes", async ({ page, phone }) => {
  await openViewer(page, phone, PHOTOS, "a.jpg");
  const restingBox = await getCurrentItem(page).boundingBox();

  await phone.touch.press({ x: 195, y: 400 });
  await phone.touch.moveTo({ x: 195, y: 620 });
  expect((await getCurrentItem(page).boundingBox())!.y).toBeGreaterThan(restingBox!.y + 150);
  await phone.touch.release();

  await expect(page.getByRole("heading", { name: "Library" })).toBeVisible();
});

test("a drag up and the toolbar each open Info", async ({ page, phone }) => {
  await openViewer(page, phone, PHOTOS, "a.jpg");
  const sheet = page.getByRole("dialog", { name: "a.jpg" });

  await phone.touch.drag({ x: 195, y: 500 }, { x: 195, y: 280 });
  await expect(sheet).toContainText(/Mar 14, 2021 · 4:30\sPM.*1200 × 900.*Size.*KB.*AlbumCamera/);
  await phone.expectAccessible();
  await getButton(page, "Done").tap();
  await expect(sheet).toBeHidden();

  await getButton(page, "Info").tap();
  await expect(sheet).toBeVisible();
});

test("a video plays with controls, and stops when it is swiped away", async ({ page, phone }) => {
  await openViewer(page, phone, ["a.mp4", "b.jpg"], "a.mp4");
  const video = page.locator("video");
  const getPlayedFraction = () =>
    video.evaluate((element: HTMLVideoElement) => element.currentTime / element.duration);

  await expect.poll(getPlayedFraction).toBeGreaterThan(0);
  await getButton(page, "Pause").tap();
  await expect(video).toHaveJSProperty("paused", true);
  await expect(getButton(page, "Edit")).toBeHidden();
  await phone.expectAccessible();

  await page.getByRole("slider", { name: "Position" }).tap();
  await expect.poll(getPlayedFraction).toBeCloseTo(0.5, 1);
  await getButton(page, "Mute").tap();
  await expect(video).toHaveJSProperty("muted", true);
  await getButton(page, "Play").tap();
  await expect.poll(getPlayedFraction).toBeGreaterThan(0.6);

  await phone.touch.swipe("left");
  await expectItemAtRest(page, "b.jpg");
  await expect(video).toHaveCount(0);
});

test("a video that opens in the background stays paused", async ({ page, phone }) => {
  await openViewer(page, phone, ["a.jpg", "b.mp4"], "a.jpg");
  phone.controls.enterBackground();

  await getButton(page, "Show b.mp4").tap();

  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await expect(page.locator("video")).toHaveJSProperty("currentTime", 0);
  await expect(page.locator("video")).toHaveJSProperty("paused", true);
});

test("the viewer keeps its item while other apps change the library", async ({ page, phone }) => {
  const [firstAsset] = await openViewer(page, phone, PHOTOS, "b.jpg");

  await phone.controls.addAsset({ filename: "new.jpg" });
  await expect(getButton(page, "Show new.jpg")).toBeVisible();
  await expectItemAtRest(page, "b.jpg");

  phone.controls.deleteAsset(firstAsset!.id);
  await expect(getButton(page, "Show a.jpg")).toBeHidden();
  await expectItemAtRest(page, "b.jpg");
});

test("trashing shows the next item, and Undo returns to the trashed one", async ({
  page,
  phone,
}) => {
  await openViewer(page, phone, PHOTOS, "b.jpg");

  await getButton(page, "Move to Trash").tap();
  await getButton(page, "Move 1 to Trash").tap();
  await expectItemAtRest(page, "c.jpg");

  await getButton(page, "Undo").tap();
  await expectItemAtRest(page, "b.jpg");
});

test("the viewer closes when its only item is deleted", async ({ page, phone }) => {
  const [asset] = await openViewer(page, phone, ["a.jpg"], "a.jpg");

  phone.controls.deleteAsset(asset!.id);

  await expect(page.getByText("No photos yet")).toBeVisible();
});

test("unreadable files say so, and can be swiped past", async ({ page, phone }) => {
  const emptyFile = { sourcePath: undefined, bytes: new Uint8Array() };
  await addOrderedAssets(phone, ["a.jpg", "b.mp4"], emptyFile);
  await phone.launch();

  await phone.getTile("a.jpg").tap();
  await expect(page.getByText("Can't show this photo")).toBeInViewport();
  await phone.touch.swipe("left");
  await expect(page.getByText("Can't play this video")).toBeInViewport();
});

test("an item that iCloud cannot supply is not called damaged", async ({ page, createPhone }) => {
  const phone = await createPhone({ os: "ios" });
  await addOrderedAssets(phone, ["a.jpg"], { bytes: new Uint8Array(), isInCloud: true });
  await phone.launch();

  await phone.getTile("a.jpg").tap();

  await expect(page.getByText("It's stored in iCloud")).toBeVisible();
});

test("rotating keeps the item, and the menu replaces the filmstrip", async ({ page, phone }) => {
  await openViewer(page, phone, PHOTOS, "b.jpg");

  await page.setViewportSize({ width: 844, height: VIEWPORT_WIDTH });
  await expect(page.getByTestId("filmstrip")).toBeHidden();
  await getButton(page, "More").tap();
  await getButton(page, "Next").tap();

  await expect(getCurrentItem(page, "c.jpg")).toBeInViewport({ ratio: 1 });
});

test("a list of 100,000 items mounts only what is near the current one", async ({
  page,
  createPhone,
}) => {
  const phone = await createPhone({ itemCount: 100_000 });
  await phone.launch();
  await phone.touch.drag(page.getByRole("slider", { name: "Scrubber" }), { x: 370, y: 720 });
  // A scroll cancels a press, and the grid can still be following the scrubber.
  await expect(async () => {
    await page.getByTestId("tile").nth(15).tap();
    await expect(getCurrentItem(page)).toBeVisible({ timeout: 5000 });
  }).toPass();

  // More swipes than the pager has slots.
  const shownFilenames = new Set<string>();
  for (let swipeIndex = 0; swipeIndex < 7; swipeIndex++) {
    await expect(getCurrentItem(page)).toBeInViewport({ ratio: 0.99 });
    const filename = (await getCurrentItem(page).getAttribute("aria-label"))!;
    shownFilenames.add(filename);
    await expect(getButton(page, `Show ${filename}, current`)).toBeInViewport();
    await phone.touch.swipe("left");
    await expect(getCurrentItem(page, filename)).toBeHidden();
  }

  expect(shownFilenames.size).toBe(7);
  expect(await page.getByRole("button", { name: /^Show / }).count()).toBeLessThan(40);
  expect(await page.getByTestId("tile").count()).toBeLessThan(150);
});

test("closing the viewer scrolls the grid to the last item viewed", async ({ page, phone }) => {
  await phone.controls.addAssets(12, (index) => ({
    filename: `${index}.jpg`,
    creationTime: new Date(2021, -index),
  }));
  await phone.launch();
  await phone.getTile("2.jpg").tap();

  for (const name of ["Show 4.jpg", "Show 6.jpg", "Back"]) await getButton(page, name).tap();

  await expect(getButton(page, /^6\.jpg/)).toBeInViewport({ ratio: 0.99 });
});
