import type { Page } from "@playwright/test";

import { getVisibleTiles, selectTiles, tapButtons } from "./support/steps";
import { expect, test } from "./support/test";

const GRID_OPENERS = {
  "an album": async (page: Page) => {
    await page.getByRole("tab", { name: "Albums" }).tap();
    await tapButtons(page, "Camera (3)");
  },
  "search results": async (page: Page) => {
    await tapButtons(page, "Search");
    await page.getByRole("textbox", { name: "Search" }).fill("camera");
  },
};

for (const [gridName, openGrid] of Object.entries(GRID_OPENERS)) {
  test(`all five selection actions work in ${gridName} @ios`, async ({ page, phone }) => {
    for (const filename of ["a.jpg", "b.jpg", "c.jpg"]) await phone.controls.addAsset({ filename });
    phone.controls.answerAllPrompts("authenticate", "Authenticate");
    await phone.launch();
    await openGrid(page);

    await test.step("Favorite", async () => {
      await selectTiles(phone, "a.jpg");
      await tapButtons(page, "Favorite");
      await expect(phone.getTile("a.jpg")).toHaveAccessibleName(/favorite/);
    });
    await test.step("Add to album", async () => {
      await selectTiles(phone, "a.jpg");
      await tapButtons(page, "Add to album", "New album");
      await page.getByRole("textbox", { name: "Album name" }).fill("Trip");
      await tapButtons(page, "Create");
      await expect(page.getByText("1 item added to Trip")).toBeVisible();
    });
    await test.step("Share", async () => {
      await selectTiles(phone, "a.jpg");
      await tapButtons(page, "Share");
      await phone.answerSystemDialog("Share");
      await expect(page.getByRole("toolbar")).toBeHidden();
      expect(phone.controls.listOutboxFiles()).toHaveLength(1);
    });
    await test.step("Move to Trash", async () => {
      await selectTiles(phone, "a.jpg");
      await tapButtons(page, "Move to Trash", "Move 1 to Trash");
      await expect(getVisibleTiles(page)).toHaveCount(2);
    });
    await test.step("Move to vault", async () => {
      await selectTiles(phone, "b.jpg");
      await tapButtons(page, "Move to vault");
      await tapButtons(page.getByRole("dialog"), /^Move.* to vault$/);
      await phone.answerSystemDialog("Delete");
      await expect(getVisibleTiles(page)).toHaveCount(1);
    });
  });
}
