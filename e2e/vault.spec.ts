import fs from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import type { Phone } from "./support/phone";
import { getButton, selectTiles } from "./support/steps";
import { expect, test } from "./support/test";
import { hideTiles, openVault, startHide } from "./support/vault";
import { getCurrentItem, SAMPLE_VIDEO_PATH } from "./support/viewer";

/** Launches the app, hides "secret.jpg" and leaves "public.jpg" in the library. */
async function launchWithHiddenPhoto(page: Page, phone: Phone) {
  const asset = await phone.controls.addAsset({ filename: "secret.jpg" });
  const bytes = phone.controls.readAssetBytes(asset.id);
  await phone.controls.addAsset({ filename: "public.jpg" });
  await phone.launch();
  await hideTiles(page, phone, ["secret.jpg"]);
  return bytes;
}

async function setAutoLockDelay(phone: Phone, autoLockSec: number) {
  await phone.device.storage.setItem(
    "settings",
    JSON.stringify({ version: 1, data: { autoLockSec } }),
  );
}

function leaveApp({ controls }: Phone, durationMs: number) {
  controls.enterBackground();
  controls.advanceTime(durationMs);
  controls.enterForeground();
}

function listFilesContaining({ controls }: Phone, content: string | Buffer) {
  return controls
    .listAppFiles()
    .filter((filePath) =>
      Buffer.concat([Buffer.from(filePath), fs.readFileSync(filePath)]).includes(content),
    );
}

test("acceptance 8: a hidden photo leaves the Library, and the vault locks in the background", async ({
  page,
  phone,
}) => {
  await launchWithHiddenPhoto(page, phone);
  await expect(phone.getTile("public.jpg")).toBeVisible();
  await expect(phone.getTile("secret.jpg")).toBeHidden();
  await openVault(page, phone);
  await expect(phone.getTile("secret.jpg")).toBeVisible();
  await phone.expectAccessible();
  await getButton(page, "Back").tap();

  leaveApp(phone, 1000);
  await getButton(page, "Vault").tap();
  await phone.answerSystemDialog("Cancel");

  await expect(page.getByText("Vault is locked")).toBeVisible();
  await expect(page.getByLabel("secret.jpg")).toHaveCount(0);
  await phone.expectAccessible();
  await getButton(page, "Unlock").tap();
  await phone.answerSystemDialog("Authenticate");
  await expect(phone.getTile("secret.jpg")).toBeVisible();
});

test("with a 1 minute delay, 59 s in the background stays open and 61 s locks", async ({
  page,
  phone,
}) => {
  await setAutoLockDelay(phone, 60);
  await launchWithHiddenPhoto(page, phone);
  await openVault(page, phone);
  await expect(phone.getTile("secret.jpg")).toBeVisible();

  leaveApp(phone, 59_000);
  await phone.getTile("secret.jpg").tap();
  await expect(getCurrentItem(page, "secret.jpg")).toBeVisible();
  leaveApp(phone, 61_000);

  await expect(getButton(page, "Unlock")).toBeVisible();
  await expect(page.getByLabel("secret.jpg")).toHaveCount(0);
});

test("an open vault is covered in the app switcher and blocks screen capture", async ({
  page,
  phone,
}) => {
  await setAutoLockDelay(phone, 300);
  await phone.launch();
  await openVault(page, phone);
  await getButton(page, "More").tap();
  expect(phone.controls.isScreenCaptureBlocked()).toBe(true);

  phone.controls.enterBackground();

  // A trial tap fails when anything, such as the open sheet, is above the cover.
  await page.getByTestId("app-switcher-cover").tap({ trial: true, position: { x: 195, y: 800 } });
  phone.controls.enterForeground();
  await getButton(page, "Done").tap();
  await getButton(page, "Back").tap();
  await expect.poll(phone.controls.isScreenCaptureBlocked).toBe(false);
});

test("neither a cancelled prompt nor a lock prompts again @ios", async ({ page, phone }) => {
  await phone.launch();
  await getButton(page, "Vault").tap();
  await phone.answerSystemDialog("Cancel");
  leaveApp(phone, 1000);
  await getButton(page, "Unlock").tap();
  await phone.answerSystemDialog("Authenticate");

  await getButton(page, "More").tap();
  await getButton(page, "Lock now").tap();
  await expect(page.getByText("Vault is locked")).toBeVisible();
  leaveApp(phone, 1000);
  await getButton(page, "Back").tap();

  expect(phone.controls.listPrompts("authenticate")).toHaveLength(2);
});

test("the passcode opens the vault after biometrics fail", async ({ page, phone }) => {
  await launchWithHiddenPhoto(page, phone);
  phone.controls.setAuthenticationFailure("failed");
  await openVault(page, phone);
  await expect(page.getByRole("alert")).toContainText("use your passcode");
  phone.controls.setAuthenticationFailure(null);

  await getButton(page, "Use passcode").tap();
  await phone.answerSystemDialog("Authenticate");

  await expect(phone.getTile("secret.jpg")).toBeVisible();
});

test("a phone with no screen lock explains why, until one is set", async ({ page, phone }) => {
  phone.controls.setSecurityLevel("none");
  await phone.launch();

  await getButton(page, "Vault").tap();

  await expect(page.getByText("Set a screen lock first")).toBeVisible();
  await expect(getButton(page, "Unlock")).toBeHidden();
  phone.controls.setSecurityLevel("passcode");
  leaveApp(phone, 1000);
  await expect(getButton(page, "Unlock")).toBeVisible();
});

test("the empty vault opens from Onboarding and offers Import", async ({ page, createPhone }) => {
  const phone = await createPhone({ access: "denied" });
  await phone.launch();

  await getButton(page, "Open vault").tap();
  await phone.answerSystemDialog("Authenticate");

  await expect(page.getByText("Your vault is empty")).toBeVisible();
  await expect(getButton(page, "Import backup")).toBeVisible();
  await phone.expectAccessible();
});

test("refusing the system's delete from the viewer changes nothing @ios", async ({
  page,
  phone,
}) => {
  await phone.controls.addAsset({ filename: "secret.jpg" });
  await phone.launch();
  await phone.getTile("secret.jpg").tap();

  await startHide(page, phone);
  await phone.answerSystemDialog("Cancel");

  await expect(page.getByRole("status")).toHaveText("Nothing was moved to the vault");
  await getButton(page, "Back").tap();
  await expect(phone.getTile("secret.jpg")).toBeVisible();
  await openVault(page, phone);
  await expect(page.getByText("Your vault is empty")).toBeVisible();
});

test("Unhide in the viewer restores the same bytes after a restart @ios", async ({
  page,
  phone,
}) => {
  const bytes = await launchWithHiddenPhoto(page, phone);
  await phone.restart();
  await openVault(page, phone);
  await phone.getTile("secret.jpg").tap();
  await expect(getCurrentItem(page, "secret.jpg")).toBeVisible();
  await phone.expectAccessible();

  await getButton(page, "Unhide").tap();

  await expect(page.getByText("Your vault is empty")).toBeVisible();
  await getButton(page, "Back").tap();
  await expect(phone.getTile("secret.jpg")).toBeVisible();
  expect(phone.controls.readAssetBytes(phone.controls.listAssets()[0]!.id)).toEqual(bytes);
});

test("Delete removes the selected item after a confirmation", async ({ page, phone }) => {
  for (const filename of ["kept.jpg", "deleted.jpg"]) await phone.controls.addAsset({ filename });
  await phone.launch();
  await hideTiles(page, phone, ["kept.jpg", "deleted.jpg"]);
  await openVault(page, phone);
  await selectTiles(phone, "deleted.jpg");

  await getButton(page, "Delete").tap();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).tap();

  await expect(page.getByRole("status")).toHaveText("1 item deleted");
  await expect(phone.getTile("deleted.jpg")).toBeHidden();
  await expect(phone.getTile("kept.jpg")).toBeVisible();
});

test("after viewing and locking, no app file holds a hidden name, content or thumbnail @ios", async ({
  page,
  phone,
}) => {
  const assets = [
    await phone.controls.addAsset({ filename: "secret.jpg" }),
    await phone.controls.addAsset({
      filename: "secret.mp4",
      sourcePath: SAMPLE_VIDEO_PATH,
      creationTime: 1,
    }),
  ];
  const excerpts = assets.map(({ id }) => phone.controls.readAssetBytes(id).subarray(900, 948));
  await phone.launch();
  await hideTiles(page, phone, ["secret.jpg", "secret.mp4"]);
  await openVault(page, phone);
  await phone.getTile("secret.jpg").tap();
  await expect(getCurrentItem(page, "secret.jpg")).toBeVisible();
  await phone.touch.swipe("left");
  await expect
    .poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);

  phone.controls.enterBackground();

  const isUnexpected = (filePath: string) => !/\.vault$|\/app\/storage\//.test(filePath);
  await expect.poll(() => phone.controls.listAppFiles().filter(isUnexpected)).toEqual([]);
  const base64JpegSignature = "/9j/2wBD";
  for (const content of ["secret", base64JpegSignature, ...excerpts]) {
    expect(listFilesContaining(phone, content)).toEqual([]);
  }
});

test("a lost key is explained and offers only Import", async ({ page, phone }) => {
  await launchWithHiddenPhoto(page, phone);
  const keychainDirectory = path.join(phone.stateDirectory, "keychain");
  for (const name of fs.readdirSync(keychainDirectory))
    fs.rmSync(path.join(keychainDirectory, name));

  await openVault(page, phone);

  await expect(page.getByText("Vault key unavailable. Import a backup.")).toBeVisible();
  await expect(page.getByRole("button").filter({ hasText: /\w/ })).toHaveText(["Import backup"]);
  await phone.expectAccessible();
});
