import { expect, type Page } from "@playwright/test";

import type { Phone } from "./phone";
import { getButton, selectTiles } from "./steps";

/** Taps "Move to vault" in the visible toolbar, for a first hide while the vault is locked. */
export async function startHide(page: Page, phone: Phone): Promise<void> {
  await getButton(page, "Move to vault").tap();
  await getButton(page.getByRole("dialog"), "Move to vault").tap();
  await phone.answerSystemDialog("Authenticate");
}

/** Hides library tiles. It is the first hide on `phone`. */
export async function hideTiles(
  page: Page,
  phone: Phone,
  filenames: [string, ...string[]],
): Promise<void> {
  await selectTiles(phone, ...filenames);
  await startHide(page, phone);
  await phone.answerSystemDialog("Delete");
  await expect(page.getByRole("status")).toHaveText(/^\d+ items? moved to the vault/);
}

/** Opens the locked vault from the Library. */
export async function openVault(page: Page, phone: Phone): Promise<void> {
  await getButton(page, "Vault").tap();
  await phone.answerSystemDialog("Authenticate");
}
