import fs from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import type { PromptButton } from "../dev/fakes/world/prompts";
import { MS_PER_DAY } from "../src/lib/format/calendar";
import { createBackupBytes, PASSWORD, readBackupBytes } from "../test/backup-files";
import type { Phone } from "./support/phone";
import { getButton, tapButtons } from "./support/steps";
import { expect, test } from "./support/test";
import { hideTiles, openVault } from "./support/vault";

const FILENAMES = ["beach.jpg", "party.jpg"];
const DAMAGE_TEXT = "Password incorrect or file damaged";

/** Puts a backup of two photos where the file picker lists it. */
async function addBackupFile(phone: Phone, editBackup = (backup: Buffer) => backup) {
  const items = [];
  for (const originalName of FILENAMES) {
    const { id } = await phone.controls.addAsset();
    const bytes = Buffer.concat([phone.controls.readAssetBytes(id)], 300_000);
    items.push({ originalName, bytes });
    phone.controls.deleteAsset(id);
  }
  const backup = editBackup(await createBackupBytes(items));
  fs.writeFileSync(path.join(phone.stateDirectory, "outbox", "backup.json"), backup);
}

/** An Android picker or share sheet sends the app to the background, which locks the vault. */
async function unlockAfterSystemUi(page: Page, phone: Phone) {
  if (phone.os !== "android") return;
  await getButton(page, "Unlock").tap();
  await phone.answerSystemDialog("Authenticate");
}

async function answerPicker(page: Page, phone: Phone, button: PromptButton) {
  await phone.answerSystemDialog(button);
  await unlockAfterSystemUi(page, phone);
}

async function submitExport(page: Page, password = PASSWORD, confirmation = password) {
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByLabel("Confirm password").fill(confirmation);
  await getButton(page, "Export").tap();
}

async function pickBackupFile(page: Page, phone: Phone) {
  await openVault(page, phone);
  await getButton(page, "Import backup").tap();
  await getButton(page, "Choose file").tap();
  await answerPicker(page, phone, "Open");
}

async function submitImport(page: Page, password = PASSWORD) {
  await page.getByLabel("Password", { exact: true }).fill(password);
  await getButton(page, "Import").tap();
}

/** Opens a vault that holds "beach.jpg", and resolves to that photo's bytes. */
async function openVaultWithPhoto(page: Page, phone: Phone) {
  const { id } = await phone.controls.addAsset({ filename: "beach.jpg" });
  const bytes = phone.controls.readAssetBytes(id);
  await phone.launch();
  await hideTiles(page, phone, ["beach.jpg"]);
  await openVault(page, phone);
  await expect(phone.getTile("beach.jpg")).toBeVisible();
  return bytes;
}

test("acceptance 9: a backup restores the vault after the app's data is cleared", async ({
  page,
  phone,
}) => {
  const bytes = await openVaultWithPhoto(page, phone);
  await tapButtons(page, "More", "Export backup");
  await submitExport(page, "sunflower9");
  await getButton(page, "Save to folder").tap();
  await answerPicker(page, phone, "Use this folder");
  await expect(page.getByRole("heading", { name: "Backup saved" })).toBeVisible();
  const backup = await readBackupBytes(fs.readFileSync(phone.controls.listOutboxFiles()[0]!));
  expect(backup.items).toEqual([{ originalName: "beach.jpg", bytes }]);

  await phone.clearAppData();
  await phone.launch();
  await getButton(page, "Allow access").tap();
  await phone.answerSystemDialog("Allow all");
  await pickBackupFile(page, phone);
  await submitImport(page, "sunflower8");
  await expect(page.getByText(DAMAGE_TEXT)).toBeVisible();
  await phone.expectAccessible();

  await submitImport(page, "sunflower9");
  await getButton(page, "View vault").tap();
  await expect(phone.getTile("beach.jpg")).toBeVisible();
});

test("the export form shows each error beside its field", async ({ page, phone }) => {
  await openVaultWithPhoto(page, phone);
  await tapButtons(page, "More", "Export backup");

  await submitExport(page, "short");
  await expect(page.getByRole("alert")).toHaveText("Use 8 characters or more.");
  await submitExport(page, PASSWORD, "sunflower8");
  await expect(page.getByRole("alert")).toContainText("The passwords don't match.");
  await phone.expectAccessible();
});

test("a shared backup counts once the owner says that it was saved @ios", async ({
  page,
  phone,
}) => {
  await openVaultWithPhoto(page, phone);
  await expect(page.getByText("1 item isn't backed up.")).toBeVisible();
  await getButton(page, "Back up now").tap();
  await submitExport(page);
  await expect(getButton(page, "Share")).toBeEnabled();
  await phone.expectAccessible();

  await getButton(page, "Share").tap();
  await phone.answerSystemDialog("Share");
  await getButton(page, "It was saved").tap();
  await unlockAfterSystemUi(page, phone);
  await getButton(page, "Done").tap();

  await expect(phone.getTile("beach.jpg")).toBeVisible();
  await expect(getButton(page, "Back up now")).toBeHidden();
});

test("leaving an unsaved backup asks first, then deletes the file", async ({ page, phone }) => {
  const listStagedFiles = () =>
    phone.controls.listAppFiles().filter((filePath) => filePath.includes("glassine-backup-"));
  await openVaultWithPhoto(page, phone);
  await tapButtons(page, "More", "Export backup");
  await submitExport(page);
  await expect(getButton(page, "Save to folder")).toBeEnabled();
  expect(listStagedFiles()).toHaveLength(1);

  await getButton(page, "Back").tap();
  await getButton(page, "Leave").tap();

  await expect(phone.getTile("beach.jpg")).toBeVisible();
  await expect.poll(listStagedFiles).toEqual([]);
});

test("a vault too large for the free space is saved as several files", async ({ page, phone }) => {
  await addBackupFile(phone);
  await phone.launch();
  await pickBackupFile(page, phone);
  await submitImport(page);
  await getButton(page, "View vault").tap();
  await tapButtons(page, "More", "Export backup");
  phone.controls.setFreeBytes(50_600_000);

  await submitExport(page);
  await getButton(page, "Export 2 files").tap();
  await getButton(page, "Save to folder").tap();
  await answerPicker(page, phone, "Use this folder");
  await getButton(page, "Export file 2").tap();
  await expect(page.getByRole("status")).toContainText("Not enough storage");
  phone.controls.setFreeBytes(50_600_000);
  await getButton(page, "Export file 2").tap();
  await getButton(page, "Save to folder").tap();
  await answerPicker(page, phone, "Use this folder");

  await expect(page.getByRole("heading", { name: "Backup saved" })).toBeVisible();
  expect(
    phone.controls.listOutboxFiles().filter((name) => name.endsWith("-of-2.json")),
  ).toHaveLength(2);
});

test("a truncated backup restores its intact item and names the lost one", async ({
  page,
  phone,
}) => {
  await addBackupFile(phone, (backup) => backup.subarray(0, -1000));
  await phone.launch();
  await pickBackupFile(page, phone);
  await submitImport(page);

  await expect(page.getByRole("status")).toHaveText("1 restored, 0 skipped, 1 damaged");
  await expect(page.getByText(DAMAGE_TEXT)).toBeVisible();
  await expect(page.getByText("party.jpg")).toBeVisible();
  await phone.expectAccessible();
});

test("locking hides the names of damaged items", async ({ page, phone }) => {
  await addBackupFile(phone, (backup) => backup.subarray(0, -1000));
  await phone.launch();
  await pickBackupFile(page, phone);
  await submitImport(page);
  await expect(page.getByText("party.jpg")).toBeVisible();

  phone.controls.enterBackground();
  phone.controls.enterForeground();

  await expect(getButton(page, "Unlock")).toBeVisible();
  expect(await page.content()).not.toContain("party.jpg");
});

test("another kind of file is refused before the password", async ({ page, phone }) => {
  await addBackupFile(phone, () => Buffer.from("shopping list"));
  await phone.launch();
  await pickBackupFile(page, phone);

  await expect(page.getByRole("alert")).toContainText("not a vault backup");
  await phone.expectAccessible();
});

test("the Library reminds of a backup after 30 days, with counts only", async ({ page, phone }) => {
  await openVaultWithPhoto(page, phone);
  await getButton(page, "Back").tap();
  await expect(getButton(page, "Back up now")).toBeHidden();

  phone.controls.advanceTime(31 * MS_PER_DAY);
  await phone.restart();

  await expect(
    page.getByText(/^No vault backup for 3\d days\. 1 item isn't backed up\.$/),
  ).toBeVisible();
  await phone.expectAccessible();
});
