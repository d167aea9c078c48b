import type { Locator, Page } from "@playwright/test";

import type { Phone } from "./phone";

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

/** Taps each named button in turn. */
export async function tapButtons(
  scope: Page | Locator,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) await getButton(scope, name).tap();
}

/** Holds the first tile and taps the others. */
export async function selectTiles(phone: Phone, first: string, ...others: string[]): Promise<void> {
  await phone.touch.longPress(phone.getTile(first));
  for (const filename of others) await phone.getTile(filename).tap();
}

/** Locates the tiles of the screen that is on top. */
export function getVisibleTiles(page: Page): Locator {
  return page.getByTestId("tile").filter({ visible: true });
}
