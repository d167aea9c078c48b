import { expect, type Page } from "@playwright/test";

import type { Phone } from "./phone";

/** Taps "Move to vault" in the visible toolbar, for a first hide while the vault is locked. */
export async function startHide(page: Page, phone: Phone): Promise<void> {
  await page.getByRole("button", { name: "Move to vault" }).tap();
  await page.getByRole("dialog").getByRole("button", { name: "Move to vault" }).tap();
  await phone.answerSystemDialog("Authenticate");
}

export async function selectTiles(phone: Phone, filenames: readonly string[]): Promise<void> {
  const [firstFilename = "", ...otherFilenames] = filenames;
  await phone.touch.longPress(phone.getTile(firstFilename));
  for (const filename of otherFilenames) await phone.getTile(filename).tap();
}

/** Hides library tiles. It is the first hide on `phone`. */
export async function hideTiles(
  page: Page,
  phone: Phone,
  filenames: readonly string[],
): Promise<void> {
  await selectTiles(phone, filenames);
  await startHide(page, phone);
  await phone.answerSystemDialog("Delete");
  await expect(page.getByRole("status")).toHaveText(/^\d+ items? moved to the vault/);
}

/** Opens the locked vault from the Library. */
export async function openVault(page: Page, phone: Phone): Promise<void> {
  await page.getByRole("button", { name: "Vault", exact: true }).tap();
  await phone.answerSystemDialog("Authenticate");
}
