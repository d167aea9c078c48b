import { expect, test } from "./support/test";

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

test("the Phone panel changes the library that the app shows", async ({ page, phone }) => {
  await page.goto(phone.url);
  const panel = page.getByRole("region", { name: "Phone" });
  const app = page.frameLocator("iframe");
  const tile = app.getByRole("button", { name: /IMG_\w+\.jpg/ });
  await expect(app.getByText("No photos yet")).toBeVisible();

  await panel.getByRole("button", { name: "Add a photo" }).click();
  await expect(tile).toBeVisible();

  await panel.getByLabel("Photo access").selectOption("Denied");
  await expect(tile).toBeHidden();
  await panel.getByLabel("Photo access").selectOption("All photos");
  await expect(tile).toBeVisible();

  await panel.getByRole("button", { name: "Delete from outside" }).click();
  await expect(app.getByText("No photos yet")).toBeVisible();
});
