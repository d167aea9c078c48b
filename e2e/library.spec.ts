import type { Locator, Page } from "@playwright/test";

import { getFixturePath, hasFixtures } from "../test/fixtures";
import type { Phone } from "./support/phone";
import { expect, test } from "./support/test";

/** Adds 12 square photos on one day of each month, from December 2023 back to January 2021. */
async function launchWithThreeYears(phone: Phone) {
  await phone.controls.addAssets(36 * 12, (index) => ({
    filename: `${index}.jpg`,
    width: 1000,
    height: 1000,
    creationTime: new Date(2023, 11 - Math.floor(index / 12), 15, 12, -(index % 12)),
  }));
  await phone.launch();
  await phone.getTile("0.jpg").waitFor();
}

async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

async function scrubTo(page: Page, phone: Phone, y: number) {
  await phone.touch.drag(page.getByRole("slider", { name: "Scrubber" }), { x: 370, y });
}

/** Returns the first tile that is wholly below the sticky month label. */
async function findTopTile(page: Page, phone: Phone) {
  const { y, height } = await getBox(page.getByTestId("sticky-month"));
  const tiles = await page.getByTestId("tile").evaluateAll((elements) =>
    elements.map((element) => ({
      label: element.ariaLabel!,
      top: element.getBoundingClientRect().top,
    })),
  );
  const [topTile] = tiles
    .filter((tile) => tile.top >= y + height)
    .toSorted((first, second) => first.top - second.top);
  return phone.getTile(topTile!.label.split(",")[0]!);
}

test("the Library is accessible", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await expect(page.getByRole("heading", { name: "December 2023" })).toBeVisible();
  await phone.expectAccessible();
});

test("the month label stays at the top while scrolling", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await phone.touch.drag({ x: 150, y: 700 }, { x: 150, y: 400 });
  await expect(page.getByTestId("sticky-month")).toHaveText("December 2023");
  await phone.touch.drag({ x: 150, y: 700 }, { x: 150, y: 200 });
  await expect(page.getByTestId("sticky-month")).toHaveText("November 2023");
});

test("the scrubber reaches the oldest item", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await scrubTo(page, phone, 843);
  await expect(phone.getTile("431.jpg")).toBeInViewport({ ratio: 1 });
});

test("holding and dragging selects a range across rows", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await phone.touch.drag(phone.getTile("1.jpg"), phone.getTile("7.jpg"), { longPress: true });
  await expect(page.getByRole("heading", { name: "7 selected" })).toBeVisible();
});

test("dragging a selection to the bottom edge scrolls the grid", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await phone.touch.press(phone.getTile("0.jpg"));
  await page.getByRole("heading", { name: "1 selected" }).waitFor();

  await phone.touch.moveTo({ x: 150, y: 785 });

  const countHeading = page.getByRole("heading", { name: /selected/ });
  await expect.poll(async () => parseInt(await countHeading.innerText())).toBeGreaterThan(40);
});

test("a day label selects its day", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await page.getByRole("button", { name: "Select Fri, Dec 15" }).tap();
  await expect(page.getByRole("heading", { name: "12 selected" })).toBeVisible();
});

test("a pinch changes the row height, which survives a restart", async ({ phone }) => {
  await launchWithThreeYears(phone);
  const getTileHeight = async () => (await getBox(phone.getTile("0.jpg"))).height;

  await phone.touch.pinch(0.5);
  await expect.poll(getTileHeight).toBe(96);

  await expect.poll(() => phone.device.storage.getItem("settings")).toContain('"gridRowHeight":88');
  await phone.restart();
  await expect.poll(getTileHeight).toBe(96);
});

test("changing the row height keeps the top item in view", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await scrubTo(page, phone, 500);
  const tile = await findTopTile(page, phone);

  await page.getByRole("button", { name: "Grid options" }).tap();
  await page.getByRole("button", { name: "Larger tiles" }).tap();

  await expect(tile).toHaveCSS("height", "194px");
  await expect(tile).toBeInViewport();
});

test("photos added outside the app do not move a scrolled grid", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await scrubTo(page, phone, 500);
  const tile = await findTopTile(page, phone);
  const { y } = await getBox(tile);
  const getContentHeight = () => page.getByTestId("grid").evaluate((grid) => grid.scrollHeight);
  const contentHeight = await getContentHeight();

  await phone.controls.addAssets(60);

  await expect.poll(getContentHeight).toBeGreaterThan(contentHeight + 1000);
  await expect.poll(async () => Math.abs((await getBox(tile)).y - y)).toBeLessThan(2);
});

test("a photo added outside the app comes into view at the top", async ({ phone }) => {
  await launchWithThreeYears(phone);
  await phone.controls.addAsset({ filename: "new.jpg" });
  await expect(phone.getTile("new.jpg")).toBeInViewport({ ratio: 1 });
});

test("a year opens its months, and a month opens its photos", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await page.getByRole("tab", { name: "Years" }).tap();
  await page.getByRole("button", { name: "2022, 144 items" }).tap();
  await page.getByRole("button", { name: "November 2022, 12 items" }).tap();

  await expect(page.getByTestId("sticky-month")).toHaveText("November 2022");
  await expect(phone.getTile("156.jpg")).toBeInViewport({ ratio: 1 });
});

test("switching to Months and back keeps the date in view", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await scrubTo(page, phone, 500);
  const tile = await findTopTile(page, phone);
  const month = await page.getByTestId("sticky-month").textContent();

  await page.getByRole("tab", { name: "Months" }).tap();
  await expect(page.getByRole("button", { name: month! })).toBeInViewport();
  await page.getByRole("tab", { name: "All", exact: true }).tap();

  await expect(tile).toBeInViewport();
});

test("switching to Albums and back keeps the date in view", async ({ page, phone }) => {
  await launchWithThreeYears(phone);
  await scrubTo(page, phone, 500);
  const tile = await findTopTile(page, phone);

  await page.getByRole("tab", { name: "Albums" }).tap();
  await page.getByRole("tab", { name: "Photos" }).tap();

  await expect(tile).toBeInViewport();
});

test("empty and truncated files get tiles that say so", async ({ phone }) => {
  const bytes = phone.controls.readAssetBytes((await phone.controls.addAsset()).id);
  await phone.controls.addAsset({ filename: "empty.jpg", bytes: new Uint8Array() });
  await phone.controls.addAsset({
    filename: "truncated.jpg",
    bytes: bytes.subarray(0, bytes.length / 2),
  });
  await phone.launch();

  await expect(phone.getTile("empty.jpg")).toContainText("Can't read file");
  await expect(phone.getTile("truncated.jpg")).toContainText("Can't read file");
  await phone.expectAccessible();
});

test("100,000 items scroll and scrub with fewer than 150 tiles mounted", async ({
  page,
  createPhone,
}) => {
  const phone = await createPhone({ itemCount: 100_000 });
  const oldestTile = phone.getTile(phone.controls.listAssets().at(-1)!.filename);
  await phone.launch();
  await expect(async () => {
    await scrubTo(page, phone, 400);
    await scrubTo(page, phone, 843);
    await expect(oldestTile).toBeInViewport({ timeout: 2000 });
  }).toPass();

  for (const y of [650, 400, 200]) {
    await scrubTo(page, phone, y);
    await phone.touch.swipe("up");
    expect(await page.getByTestId("tile").count()).toBeLessThan(150);
  }
});

test.describe("with real camera files", () => {
  test.skip(!hasFixtures);

  test("all 48 files get a tile, and every photo loads", async ({ page, createPhone }) => {
    await page.setViewportSize({ width: 390, height: 9000 });
    const phone = await createPhone({ photosDirectory: getFixturePath("media/formats") });
    await phone.launch();

    await expect(page.getByTestId("tile")).toHaveCount(48);
    await page.waitForFunction(() => [...document.images].every((image) => image.complete), null, {
      timeout: 60_000,
    });
    await expect(page.getByText("Can't read file")).toHaveCount(0);
  });
});
