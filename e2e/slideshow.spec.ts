import type { Page, Route } from "@playwright/test";

import type { Phone } from "./support/phone";
import { getButton } from "./support/steps";
import { expect, test } from "./support/test";
import { addOrderedAssets, getCurrentItem } from "./support/viewer";

const PHOTOS = ["a.jpg", "b.jpg", "c.jpg", "d.jpg"];

async function openSetup(page: Page) {
  await page.getByRole("tab", { name: "Albums" }).tap();
  await getButton(page, /^Trip \(/).tap();
  await getButton(page, "Play slideshow").tap();
}

/** Opens the setup for an album of `filenames` and chooses the shortest interval. */
async function prepareSlideshow(page: Page, phone: Phone, filenames: string[]) {
  const assets = await addOrderedAssets(phone, filenames, { album: "Trip" });
  await phone.launch();
  await openSetup(page);
  await expect(page.getByText("3 seconds")).toBeVisible();
  await page.getByRole("slider", { name: "Interval" }).tap({ position: { x: 2, y: 22 } });
  await expect(page.getByText("2 seconds")).toBeVisible();
  return assets;
}

async function startSlideshow(page: Page) {
  await getButton(page, /^Play [\d,]+ items?$/).tap();
  await expect(getCurrentItem(page)).toBeVisible();
}

/** Samples each frame in the page, so that a busy test process misses no slide. */
function recordSlides(page: Page, slideCount: number) {
  return page.evaluate(async (count) => {
    const filenames: string[] = [];
    while (filenames.length < count) {
      await new Promise(requestAnimationFrame);
      const filename = [...document.querySelectorAll("[role=img][aria-label*='.']")].find(
        (element) => !element.closest("[aria-hidden=true]"),
      )?.ariaLabel;
      if (filename && filename !== filenames.at(-1)) filenames.push(filename);
    }
    return filenames;
  }, slideCount);
}

test("acceptance 11: an album of 4 items plays in order and loops", async ({ page, phone }) => {
  await prepareSlideshow(page, phone, PHOTOS);
  await expect(page.getByRole("switch", { name: "Shuffle" })).not.toBeChecked();
  await page.getByRole("switch", { name: "Repeat" }).tap();
  await phone.expectAccessible();

  const slides = recordSlides(page, 6);
  await startSlideshow(page);

  expect(await slides).toEqual([...PHOTOS, "a.jpg", "b.jpg"]);
});

test("the setup is remembered after a restart", async ({ page, phone }) => {
  await prepareSlideshow(page, phone, PHOTOS);
  await page.getByRole("switch", { name: "Shuffle" }).tap();
  await page.getByRole("tab", { name: "Zoom" }).tap();
  await startSlideshow(page);

  await phone.restart();
  await openSetup(page);

  await expect(page.getByText("2 seconds")).toBeVisible();
  await expect(page.getByRole("switch", { name: "Shuffle" })).toBeChecked();
  await expect(page.getByRole("tab", { name: "Zoom", selected: true })).toBeVisible();
});

test("a tap pauses until Play is pressed", async ({ page, phone }) => {
  await page.clock.install();
  await prepareSlideshow(page, phone, PHOTOS);
  await startSlideshow(page);

  await page.touchscreen.tap(195, 420);
  await expect(page.getByRole("heading", { name: "Paused" })).toBeVisible();
  await page.clock.runFor(5000);
  await phone.expectAccessible();
  await expect(getCurrentItem(page, "a.jpg")).toBeVisible();

  await getButton(page, "Play").tap();
  await expect(getCurrentItem(page, "b.jpg")).toBeVisible();
});

test("a slide stays until the next picture has loaded", async ({ page, phone }) => {
  await page.clock.install();
  await prepareSlideshow(page, phone, PHOTOS);
  const heldRoutes: Route[] = [];
  await page.route("**/*", (route) => heldRoutes.push(route));
  await startSlideshow(page);

  await page.clock.runFor(5000);
  await expect(getCurrentItem(page, "a.jpg")).toBeVisible();
  for (const route of heldRoutes) await route.continue();

  await expect(getCurrentItem(page, "b.jpg")).toBeVisible();
});

test("a paused slideshow steps by button and by swipe", async ({ page, phone }) => {
  await prepareSlideshow(page, phone, PHOTOS);
  await page.getByRole("tab", { name: "Slide" }).tap();
  await startSlideshow(page);
  await getButton(page, "Pause").tap();

  await getButton(page, "Next").tap();
  await expect(getCurrentItem(page, "b.jpg")).toBeInViewport({ ratio: 1 });
  await phone.touch.swipe("left");
  await expect(page.getByText("3 of 4")).toBeVisible();
  await getButton(page, "Previous").tap();
  await expect(page.getByText("2 of 4")).toBeVisible();
});

test("the screen stays awake until a swipe down exits", async ({ page, phone }) => {
  await prepareSlideshow(page, phone, PHOTOS);
  await startSlideshow(page);
  await expect.poll(phone.controls.isKeptAwake).toBe(true);

  await phone.touch.swipe("down");

  await expect(page.getByRole("heading", { name: "Trip" })).toBeVisible();
  await expect.poll(phone.controls.isKeptAwake).toBe(false);
});

test("leaving the app pauses", async ({ page, phone }) => {
  await prepareSlideshow(page, phone, PHOTOS);
  await startSlideshow(page);

  phone.controls.enterBackground();
  phone.controls.enterForeground();

  await expect(page.getByRole("heading", { name: "Paused" })).toBeVisible();
});

test("without repeat it stops on the last slide and can play again", async ({ page, phone }) => {
  await prepareSlideshow(page, phone, ["a.jpg", "b.jpg"]);
  await startSlideshow(page);

  await expect(page.getByRole("heading", { name: "Finished" })).toBeVisible();
  await expect(getCurrentItem(page, "b.jpg")).toBeVisible();
  await getButton(page, "Play again").tap();

  await expect(getCurrentItem(page, "a.jpg")).toBeVisible();
});

test("a single repeated video plays to its end each time", async ({ page, phone }) => {
  await prepareSlideshow(page, phone, ["a.mp4"]);
  await page.getByRole("switch", { name: "Repeat" }).tap();
  const endedEvents = await page.evaluateHandle(() => {
    const events: Event[] = [];
    document.addEventListener("ended", (event) => events.push(event), { capture: true });
    return events;
  });

  await startSlideshow(page);

  for (const endCount of [1, 2]) {
    await expect.poll(() => endedEvents.evaluate((events) => events.length)).toBe(endCount);
  }
});

test("an item deleted by another app is left out", async ({ page, phone }) => {
  const assets = await prepareSlideshow(page, phone, PHOTOS);
  const slides = recordSlides(page, 3);
  await startSlideshow(page);

  phone.controls.deleteAsset(assets[2]!.id);

  expect(await slides).toEqual(["a.jpg", "b.jpg", "d.jpg"]);
});

test("an unplayable video does not stall the slideshow", async ({ page, phone }) => {
  await phone.controls.addAsset({ filename: "empty.mp4", album: "Trip", bytes: new Uint8Array() });
  await prepareSlideshow(page, phone, ["a.jpg"]);

  await startSlideshow(page);

  await expect(getCurrentItem(page, "a.jpg")).toBeVisible();
});

test("10,000 shuffled slides play", async ({ page, phone }) => {
  await phone.controls.addAssets(10_000, (index) => ({ filename: `${index}.jpg`, album: "Trip" }));
  await prepareSlideshow(page, phone, []);
  await page.getByRole("switch", { name: "Shuffle" }).tap();

  const slides = recordSlides(page, 2);
  await startSlideshow(page);
  await slides;
  await getButton(page, "Pause").tap();

  await expect(page.getByText(/^[23] of 10,000/)).toBeVisible();
});

test("Favorites plays a single favorite", async ({ page, phone }) => {
  await addOrderedAssets(phone, PHOTOS);
  await phone.launch();
  await phone.touch.longPress(phone.getTile("b.jpg"));
  await getButton(page, "Favorite").tap();

  await page.getByRole("tab", { name: "Favorites" }).tap();
  await getButton(page, "Play slideshow").tap();
  await startSlideshow(page);

  await expect(getCurrentItem(page, "b.jpg")).toBeVisible();
  await expect(page.getByText("1 of 1")).toBeVisible();
});
