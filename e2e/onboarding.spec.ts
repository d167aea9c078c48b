import { expect, test } from "./support/test";

test.use({ phoneOptions: { access: "undetermined" } });

test("acceptance 1: a fresh install with no media shows No photos yet", async ({ page, phone }) => {
  await phone.launch();
  await page.getByRole("button", { name: "Allow access" }).tap();
  await phone.answerSystemDialog("Allow all");

  await expect(page.getByText("No photos yet")).toBeVisible();
  await expect(page.getByRole("status")).toHaveCount(0);
});

test("acceptance 2: limited access to 3 items shows them and Select more", async ({
  page,
  phone,
}) => {
  await phone.controls.addAssets(6, (index) => ({ filename: `${index}.jpg` }));
  await phone.launch();
  await page.getByRole("button", { name: "Allow access" }).tap();
  await phone.answerSystemDialog("Select photos");
  await phone.selectSystemPhotos(["0.jpg", "2.jpg", "4.jpg"]);

  await expect(page.getByTestId("tile")).toHaveCount(3);
  await expect(phone.getTile("2.jpg")).toBeVisible();
  await expect(page.getByRole("button", { name: "Select more" })).toBeVisible();
});

test("Select more adds the picked items @ios", async ({ page, phone }) => {
  await phone.controls.addAssets(2, (index) => ({ filename: `${index}.jpg` }));
  phone.controls.setAccess("limited");
  await phone.launch();

  await page.getByRole("button", { name: "Select more" }).tap();
  await phone.selectSystemPhotos(["1.jpg"]);

  await expect(phone.getTile("1.jpg")).toBeVisible();
});

test("Allow all opens Settings when the system will not ask again", async ({ page, phone }) => {
  await phone.controls.addAssets(2);
  phone.controls.setAccess("limited", { canAskAgain: false });
  await phone.launch();

  await page.getByRole("button", { name: "Allow all" }).tap();
  await phone.answerSystemDialog("Allow all");

  await expect(page.getByTestId("tile")).toHaveCount(2);
  expect(phone.controls.listPrompts().map((prompt) => prompt.kind)).toEqual(["settings"]);
});

test("denied access offers Settings, and granting it there opens the Library @ios", async ({
  page,
  phone,
}) => {
  await phone.launch();
  await page.getByRole("button", { name: "Allow access" }).tap();
  await phone.answerSystemDialog("Don't allow");

  await page.getByRole("button", { name: "Open Settings" }).tap();
  await phone.answerSystemDialog("Allow all");

  await expect(page.getByRole("heading", { name: "Library" })).toBeVisible();
});

test("onboarding is accessible", async ({ page, phone }) => {
  await phone.launch();
  await expect(page.getByText("Welcome to Glassine")).toBeVisible();
  await phone.expectAccessible();
});
