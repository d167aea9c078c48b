import type { Page } from "@playwright/test";

import type { AssetInput } from "../dev/fakes/library/stored-assets";
import { getButton, getVisibleTiles, selectTiles, tapButtons } from "./support/steps";
import { expect, test } from "./support/test";

const LIBRARY: AssetInput[] = [
  { filename: "Screenshot_1.png", creationTime: new Date(2023, 5, 1, 12) },
  { filename: "chat.png", creationTime: new Date(2023, 5, 1, 11), album: "Screenshots" },
  { filename: "IMG_0007.PNG", creationTime: new Date(2023, 5, 1, 10), subtypes: ["screenshot"] },
  { sourcePath: "dev/samples/clips/sea.mp4", creationTime: new Date(2021, 2, 20), album: "Trip" },
  { filename: "pie.jpg", creationTime: new Date(2021, 2, 14), album: "Trip" },
];

function getField(page: Page) {
  return page.getByRole("textbox", { name: "Search" });
}

async function expectResults(page: Page, expected: string[]) {
  const listFilenames = () =>
    getVisibleTiles(page).evaluateAll((tiles) =>
      tiles.map((tile) => tile.ariaLabel!.split(",")[0]!).toSorted(),
    );
  await expect.poll(listFilenames).toEqual(expected.toSorted());
}

test.beforeEach(async ({ page, phone }) => {
  phone.controls.setWallClock(new Date(2024, 3, 10, 12));
  for (const input of LIBRARY) await phone.controls.addAsset(input);
  await phone.launch();
  await tapButtons(page, "Search");
});

test("acceptance 12: searching for screenshot returns only screenshots", async ({
  page,
  phone,
}) => {
  await expect(getField(page)).toBeFocused();
  await page.keyboard.type("screenshot");

  const subtypeMatches = phone.os === "ios" ? ["IMG_0007.PNG"] : [];
  await expectResults(page, ["Screenshot_1.png", "chat.png", ...subtypeMatches]);
  await phone.expectAccessible();
});

test("an example fills the field", async ({ page, phone }) => {
  await phone.expectAccessible();
  await tapButtons(page, "June 2023");
  await expect(getField(page)).toHaveValue("June 2023");
  await expect(page.getByText("3 results")).toBeVisible();
});

test("a result opens in the viewer", async ({ page, phone }) => {
  await getField(page).fill("trip 2021");
  await phone.getTile("pie.jpg").tap();
  await expect(page.getByRole("img", { name: "pie.jpg" })).toBeVisible();
});

test("the album and type chips combine", async ({ page, phone }) => {
  await tapButtons(page, "Album");
  await phone.expectAccessible();
  await page.getByRole("radio", { name: "Trip" }).tap();
  await expectResults(page, ["sea.mp4", "pie.jpg"]);

  await tapButtons(page, "Type");
  await page.getByRole("radio", { name: "Photos" }).tap();

  await expectResults(page, ["pie.jpg"]);
});

test("the date chip takes a range from the calendar", async ({ page, phone }) => {
  await tapButtons(page, "Date", "Previous year", "Previous year", "Previous year");
  await tapButtons(page, "Previous month", "Mar 10, 2021", "Mar 14, 2021");
  await phone.expectAccessible();
  await tapButtons(page, "Done");

  await expect(getButton(page, "Mar 10, 2021 – Mar 14, 2021")).toBeVisible();
  await expectResults(page, ["pie.jpg"]);
});

for (const chipName of ["Favorites", "Screenshots"]) {
  test(`the ${chipName} chip can be cleared when it leaves no results`, async ({ page }) => {
    await getField(page).fill("pie");
    await page.getByRole("checkbox", { name: chipName }).tap();
    await expect(page.getByRole("heading", { name: "No results" })).toBeVisible();

    await tapButtons(page, "Clear filters");

    await expectResults(page, ["pie.jpg"]);
  });
}

test("results follow a change made by another app", async ({ page, phone }) => {
  await getField(page).fill("pie");
  await expectResults(page, ["pie.jpg"]);
  await phone.controls.addAsset({ filename: "apple-pie.jpg" });
  await expectResults(page, ["apple-pie.jpg", "pie.jpg"]);
});

test("a new query starts at the top of its results", async ({ page, phone }) => {
  await phone.controls.addAssets(300, (index) => ({
    filename: `harbor-${index}.jpg`,
    creationTime: new Date(2020, 0, 1, -index),
  }));
  await getField(page).fill("harb");
  await phone.getTile("harbor-0.jpg").waitFor();
  await phone.touch.drag(page.getByRole("slider", { name: "Scrubber" }), { x: 370, y: 600 });
  await expect(phone.getTile("harbor-0.jpg")).not.toBeInViewport();

  await getField(page).fill("harbor");

  await expect(phone.getTile("harbor-0.jpg")).toBeInViewport();
});

test("leaving a selection keeps the query and does not open the keyboard", async ({
  page,
  phone,
}) => {
  await getField(page).fill("pie");
  await selectTiles(phone, "pie.jpg");
  await tapButtons(page, "Exit selection");
  await expect(getField(page)).toHaveValue("pie");
  await expect(getField(page)).not.toBeFocused();
});
