import type { Page } from "@playwright/test";

import type { Phone } from "./support/phone";
import { getButton, getVisibleTiles, selectTiles, tapButtons } from "./support/steps";
import { expect, test } from "./support/test";

async function launchWithPhotos(phone: Phone) {
  for (const [index, filename] of ["a.jpg", "b.jpg", "c.jpg"].entries()) {
    await phone.controls.addAsset({ filename, creationTime: new Date(2021, 2, 14, 12, -index) });
  }
  await phone.launch();
}

async function submitName(page: Page, name: string, buttonName = "Create") {
  await page.getByRole("textbox", { name: "Album name" }).fill(name);
  await tapButtons(page, buttonName);
}

/** Ends on the Albums segment, with a.jpg and b.jpg in the album "Trip". */
async function createTripAlbum(page: Page, phone: Phone) {
  await launchWithPhotos(phone);
  await selectTiles(phone, "a.jpg", "b.jpg");
  await tapButtons(page, "Add to album", "New album");
  await submitName(page, "Trip");
  await expect(page.getByText("2 items added to Trip")).toBeVisible();
  await page.getByRole("tab", { name: "Albums" }).tap();
}

test("acceptance 4: an album counts its items, and deleting it keeps them", async ({
  page,
  phone,
}) => {
  await launchWithPhotos(phone);
  await page.getByRole("tab", { name: "Albums" }).tap();
  await tapButtons(page, "New album");
  await submitName(page, " Trip ");
  await tapButtons(page, "Trip (0)", "Add photos");
  await phone.getTile("a.jpg").tap();
  await phone.getTile("b.jpg").tap();
  await phone.expectAccessible();
  await tapButtons(page, "Add 2 items", "Back");
  await expect(page.getByText("Trip (2)")).toBeVisible();
  await phone.expectAccessible();

  await tapButtons(page, "Trip (2)", "Album options", "Delete album", "Delete album");

  await expect(getButton(page, "Camera (3)")).toBeVisible();
  await expect(page.getByText("Trip (2)")).toBeHidden();
  await page.getByRole("tab", { name: "Photos" }).tap();
  await expect(getVisibleTiles(page)).toHaveCount(3);
});

test("an empty library has no albums", async ({ page, phone }) => {
  await phone.launch();
  await page.getByRole("tab", { name: "Albums" }).tap();
  await expect(page.getByRole("heading", { name: "No albums yet" })).toBeVisible();
});

test("a rename explains a bad name and accepts its correction", async ({ page, phone }) => {
  await createTripAlbum(page, phone);
  await tapButtons(page, "Trip (2)", "Album options", "Rename album");
  await submitName(page, "x".repeat(41), "Rename");
  await expect(page.getByRole("alert")).toHaveText("Use 40 characters or fewer. This name has 41.");

  await submitName(page, "東京 🎂", "Rename");

  await expect(page.getByRole("heading", { name: "東京 🎂" })).toBeVisible();
  await phone.expectAccessible();
});

test("a removal from an album can be undone", async ({ page, phone }) => {
  await createTripAlbum(page, phone);
  await tapButtons(page, "Trip (2)");
  await selectTiles(phone, "a.jpg");
  await tapButtons(page, "Remove from album");
  await expect(phone.getTile("a.jpg")).toBeHidden();

  await tapButtons(page, "Undo");

  await expect(phone.getTile("a.jpg")).toBeVisible();
});

test("the chosen cover appears on the album's card", async ({ page, phone }) => {
  await createTripAlbum(page, phone);
  await tapButtons(page, "Trip (2)");
  const expectedUri = await phone.getTile("b.jpg").locator("img").getAttribute("src");
  await selectTiles(phone, "b.jpg");

  await tapButtons(page, "Set as cover", "Back");

  await expect(getButton(page, "Trip (2)").locator("img")).toHaveAttribute("src", expectedUri!);
});
