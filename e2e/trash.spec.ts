import { MS_PER_DAY } from "../src/lib/format/calendar";
import { getVisibleTiles, selectTiles, tapButtons } from "./support/steps";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page, phone }) => {
  phone.controls.setWallClock(new Date(2024, 5, 10, 12));
  for (const filename of ["a.jpg", "b.jpg", "c.jpg"]) await phone.controls.addAsset({ filename });
  await phone.launch();
  await selectTiles(phone, "a.jpg", "b.jpg");
  await tapButtons(page, "Move to Trash", "Move 2 to Trash");
  await expect(getVisibleTiles(page)).toHaveCount(1);
});

test("acceptance 6: a refused deletion leaves the item in Trash and on the phone", async ({
  page,
  phone,
}) => {
  await tapButtons(page, "Trash");
  await selectTiles(phone, "a.jpg");

  await tapButtons(page, "Delete permanently", "Delete 1 permanently");
  await phone.answerSystemDialog("Cancel");

  await expect(page.getByText("Nothing deleted. 1 item stays in Trash.")).toBeVisible();
  await expect(phone.getTile("a.jpg")).toBeVisible();
  expect(phone.controls.listAssets()).toHaveLength(3);
});

test("Undo returns trashed items to the library", async ({ page }) => {
  await tapButtons(page, "Undo");
  await expect(getVisibleTiles(page)).toHaveCount(3);
});

test("Trash shows the days since trashing and the space waiting", async ({ page, phone }) => {
  await tapButtons(page, "Trash");
  await expect(page.getByText(/^2 items · [\d.]+ KB waiting to be freed$/)).toBeVisible();
  await phone.expectAccessible();

  phone.controls.advanceTime(3 * MS_PER_DAY);
  await phone.restart();
  await tapButtons(page, "Trash");

  await expect(phone.getTile("a.jpg")).toContainText("3 days ago");
});

test("Restore in the viewer returns that item to the library", async ({ page, phone }) => {
  await tapButtons(page, "Trash");
  await phone.getTile("a.jpg").tap();

  await tapButtons(page, "Restore");

  await expect(page.getByRole("img", { name: "b.jpg" })).toBeVisible();
  await tapButtons(page, "Back", "Back");
  await expect(phone.getTile("a.jpg")).toBeVisible();
  await expect(phone.getTile("b.jpg")).toBeHidden();
});

test("Empty Trash deletes the trashed items only @ios", async ({ page, phone }) => {
  await tapButtons(page, "Trash", "Empty Trash", "Delete 2 permanently");
  await phone.answerSystemDialog("Delete");

  await expect(page.getByRole("heading", { name: "Trash is empty" })).toBeVisible();
  expect(phone.controls.listAssets().map((asset) => asset.filename)).toEqual(["c.jpg"]);
});
