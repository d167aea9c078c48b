import type { Page } from "@playwright/test";

import type { Phone } from "./support/phone";
import { expect, test } from "./support/test";
import { getCurrentItem } from "./support/viewer";

test.use({ timezoneId: "Etc/GMT+5" });

function parseLocalTime(time: string) {
  return new Date(`${time}-05:00`);
}

/** `creationTimes` maps filenames to local times. */
async function openMemories(
  page: Page,
  phone: Phone,
  now: string,
  creationTimes: Record<string, string>,
) {
  for (const [filename, time] of Object.entries(creationTimes)) {
    await phone.controls.addAsset({ filename, creationTime: parseLocalTime(time) });
  }
  phone.controls.setWallClock(parseLocalTime(now));
  await phone.launch();
  await page.getByRole("tab", { name: "Memories" }).tap();
}

function getCards(page: Page) {
  return page.getByRole("button", { name: /years? ago/ });
}

test("acceptance 10: a photo from this day three years ago has a card for its year", async ({
  page,
  phone,
}) => {
  await openMemories(page, phone, "2026-06-15T12:00", {
    "memory.jpg": "2023-06-15T09:00",
    "other-day.jpg": "2023-06-16T09:00",
    "today.jpg": "2026-06-15T09:00",
  });

  await expect(getCards(page)).toHaveAccessibleName("2023, 3 years ago · 1 item");
  const coverUri = await getCards(page).locator("img").getAttribute("src");
  await phone.expectAccessible();
  await getCards(page).tap();

  await expect(phone.getTile("memory.jpg").locator("img")).toHaveAttribute("src", coverUri!);
  await expect(page.getByRole("button", { name: /\.jpg/ })).toHaveCount(1);
  await phone.expectAccessible();
});

test("a memory plays as a slideshow", async ({ page, phone }) => {
  await openMemories(page, phone, "2026-06-15T12:00", {
    "memory.jpg": "2023-06-15T09:00",
    "other-day.jpg": "2023-06-16T09:00",
  });

  await getCards(page).tap();
  await page.getByRole("button", { name: "Play slideshow" }).tap();
  await page.getByRole("button", { name: "Play 1 item" }).tap();

  await expect(getCurrentItem(page, "memory.jpg")).toBeVisible();
});

test("the cards roll over at local midnight", async ({ page, phone }) => {
  await openMemories(page, phone, "2026-12-31T23:50", {
    "eve.jpg": "2021-12-31T23:30",
    "new-year.jpg": "2026-01-01T00:30",
  });
  await expect(getCards(page)).toHaveAccessibleName("2021, 5 years ago · 1 item");

  phone.controls.advanceTime(10 * 60_000);

  await expect(getCards(page)).toHaveAccessibleName("2026, 1 year ago · 1 item");
});

test("trashing a memory's only item leaves no memories", async ({ page, phone }) => {
  await openMemories(page, phone, "2026-06-15T12:00", { "memory.jpg": "2023-06-15T09:00" });
  await getCards(page).tap();

  await phone.touch.longPress(phone.getTile("memory.jpg"));
  await page.getByRole("button", { name: "Move to Trash" }).tap();
  await page.getByRole("button", { name: "Move 1 to Trash" }).tap();
  await expect(page.getByText("Nothing left from this day")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).tap();

  await expect(page.getByText("No memories today")).toBeVisible();
});
