import type { Page } from "@playwright/test";

import { listPermissionExplanations } from "../src/lib/privacy/permissions";
import { expect, test } from "./support/test";

function openSettings(page: Page) {
  return page.getByRole("button", { name: "Settings", exact: true }).tap();
}

test("the auto-lock delay starts at Immediately, and a choice survives a restart", async ({
  page,
  phone,
}) => {
  await phone.launch();
  await openSettings(page);
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Immediately");
  await phone.expectAccessible();

  await page.getByRole("tab", { name: "5 min" }).tap();
  await expect.poll(() => phone.device.storage.getItem("settings")).not.toBeNull();
  await phone.restart();
  await openSettings(page);

  await expect(page.getByRole("tab", { selected: true })).toHaveText("5 min");
});

test("the backup reminder can be turned off", async ({ page, phone }) => {
  await phone.launch();
  await openSettings(page);
  const reminderSwitch = page.getByRole("switch", { name: "Backup reminder" });
  await expect(reminderSwitch).toBeChecked();

  await reminderSwitch.tap();

  await expect(reminderSwitch).not.toBeChecked();
});

test("the access level follows a change in system Settings @ios", async ({ page, createPhone }) => {
  const phone = await createPhone({ access: "limited" });
  await phone.launch();
  await openSettings(page);
  await expect(page.getByText("Selected photos only")).toBeVisible();

  await page.getByRole("button", { name: "Change in system Settings" }).tap();
  await phone.answerSystemDialog("Allow all");

  await expect(page.getByText("All photos", { exact: true })).toBeVisible();
});

test("Privacy explains each permission and what destroys the vault @ios", async ({
  page,
  phone,
}) => {
  await phone.launch();
  await openSettings(page);
  await page.getByRole("button", { name: "Privacy" }).tap();

  await expect(page.getByText("clearing its data destroys the vault")).toBeVisible();
  for (const { explanation } of listPermissionExplanations(phone.os)) {
    await expect(page.getByText(explanation)).toBeVisible();
  }
  await phone.expectAccessible();
});
