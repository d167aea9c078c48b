import type { Page } from "@playwright/test";

import type { AssetInput } from "../dev/fakes/library/stored-assets";
import { createPhotoVariants, drawTexture } from "../test/photo-variants";
import type { Phone } from "./support/phone";
import { getButton, getVisibleTiles, tapButtons } from "./support/steps";
import { expect, test } from "./support/test";
import { getCurrentItem } from "./support/viewer";

const MOVE_TO_TRASH = /^Move to Trash/;

/** Adds "old.jpg" and its copy "new.jpg", of 200 KB each. */
async function addCopies({ controls }: Phone, input: AssetInput = {}) {
  const bytes = Buffer.concat([await drawTexture("copy")], 200_000);
  return [
    await controls.addAsset({
      ...input,
      bytes,
      filename: "old.jpg",
      creationTime: new Date(2021, 2, 14),
    }),
    await controls.addAsset({ ...input, bytes, filename: "new.jpg" }),
  ] as const;
}

async function openCleaner(page: Page, phone: Phone, tabName?: string) {
  await phone.launch();
  await tapButtons(page, "Cleaner");
  if (tabName) await page.getByRole("tab", { name: tabName }).tap();
}

test("acceptance 5: one of two copies stays visible and Trash holds the other", async ({
  page,
  phone,
}) => {
  await addCopies(phone);
  await openCleaner(page, phone);
  await expect(page.getByRole("tab", { name: "Duplicates" })).toContainText("200 KB");
  await phone.expectAccessible();

  await tapButtons(page, "Move to Trash · 1 item, 200 KB", "Move 1 to Trash");

  await expect(page.getByRole("heading", { name: "No duplicates", exact: true })).toBeVisible();
  await tapButtons(page, "200 KB waiting in Trash");
  await expect(getVisibleTiles(page)).toHaveAccessibleName(/^new\.jpg/);
  await tapButtons(page, "Back", "Back");
  await expect(getVisibleTiles(page)).toHaveAccessibleName(/^old\.jpg/);
});

test("the owner can keep the newer copy", async ({ page, phone }) => {
  await addCopies(phone);
  await openCleaner(page, phone);

  await page.getByRole("radio", { name: "Keep this" }).tap();
  await tapButtons(page, MOVE_TO_TRASH, "Move 1 to Trash", "Back");

  await expect(getVisibleTiles(page)).toHaveAccessibleName(/^new\.jpg/);
});

test("selecting a whole group shows a warning", async ({ page, phone }) => {
  await addCopies(phone);
  await openCleaner(page, phone, "Duplicates");

  await phone.getTile("old.jpg").tap();

  await expect(page.getByRole("alert")).toContainText("no copy would be kept");
});

test("Trash warns before deleting a duplicate whose kept copy is gone", async ({ page, phone }) => {
  const [keptCopy] = await addCopies(phone);
  await openCleaner(page, phone);
  await tapButtons(page, MOVE_TO_TRASH, "Move 1 to Trash", /waiting in Trash/);
  phone.controls.deleteAsset(keptCopy.id);

  await tapButtons(page, "Empty Trash");

  await expect(page.getByRole("dialog", { name: "Delete the last copy?" })).toContainText(
    "new.jpg",
  );
});

test("copies of a Live Photo are not preselected", async ({ page, createPhone }) => {
  const phone = await createPhone({ os: "ios" });
  await addCopies(phone, { subtypes: ["livePhoto"] });
  await openCleaner(page, phone);

  await expect(page.getByText("Their motion or edits may differ")).toBeVisible();
  await expect(getButton(page, MOVE_TO_TRASH)).toBeDisabled();
});

test("Large files shows sizes and totals the selection", async ({ page, phone }) => {
  const bytes = Buffer.concat([await drawTexture("large")], 12_000_000);
  await phone.controls.addAsset({ bytes, filename: "large.jpg" });
  await phone.controls.addAsset({ filename: "small.jpg" });
  await openCleaner(page, phone, "Large files");
  await expect(getVisibleTiles(page)).toHaveText(["12 MB"]);

  await phone.getTile("large.jpg").tap();

  await expect(getButton(page, "Move to Trash · 1 item, 12 MB")).toBeEnabled();
  await phone.expectAccessible();
});

test("Select all moves every screenshot to Trash", async ({ page, phone }) => {
  for (const filename of ["Screenshot_1.png", "Screenshot_2.png", "photo.jpg"]) {
    await phone.controls.addAsset({ filename });
  }
  await openCleaner(page, phone, "Screenshots");

  await tapButtons(page, "Select all", MOVE_TO_TRASH, "Move 2 to Trash", "Back");

  await expect(getVisibleTiles(page)).toHaveAccessibleName(/^photo\.jpg/);
});

test("Similar scans when asked and opens a group in the viewer", async ({ page, phone }) => {
  const bytes = await drawTexture("similar");
  await phone.controls.addAsset({ bytes, filename: "original.jpg" });
  await phone.controls.addAsset({
    bytes: (await createPhotoVariants(bytes)).resized,
    filename: "resized.jpg",
  });
  await openCleaner(page, phone, "Similar");

  await tapButtons(page, "Scan photos");

  await expect(phone.getTile("original.jpg")).toContainText("Best");
  await expect(getButton(page, MOVE_TO_TRASH)).toBeDisabled();
  await phone.expectAccessible();
  await tapButtons(page, "Compare");
  await expect(getCurrentItem(page, "original.jpg")).toBeVisible();
  await phone.touch.swipe("left");
  await expect(getCurrentItem(page, "resized.jpg")).toBeVisible();
});

test("under limited access a note says that only selected items are covered @ios", async ({
  page,
  phone,
}) => {
  const [grantedCopy] = await addCopies(phone);
  phone.controls.setAccess("limited", { grantedIds: [grantedCopy.id] });
  await openCleaner(page, phone);

  await expect(page.getByText("These results cover only the items you selected.")).toBeVisible();
  await expect(page.getByText("1 item checked")).toBeVisible();
});

test("a paused scan resumes from its position after a restart", async ({ page, phone }) => {
  const [oldCopy] = await addCopies(phone);
  await phone.controls.addAssets(3, () => ({ creationTime: new Date(2020, 0, 1) }));
  const { media, storage } = phone.device;
  const { getAssetFile } = media;
  let releaseScan = () => {};
  const barrier = new Promise<void>((resolve) => (releaseScan = resolve));
  media.getAssetFile = async (asset) => {
    if (asset.id === oldCopy.id) await barrier;
    return getAssetFile(asset);
  };
  await openCleaner(page, phone);
  await expect(page.getByText("Measuring 1 of 5 items")).toBeVisible();
  await expect.poll(phone.controls.isKeptAwake).toBe(true);

  await tapButtons(page, "Pause");
  releaseScan();
  await expect.poll(() => storage.getItem("file-scan")).toContain('"processed":2');
  await phone.restart();
  await tapButtons(page, "Cleaner");

  await expect(page.getByText("Paused at 2 of 5 items")).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Scan progress" })).toHaveAttribute(
    "aria-valuenow",
    "40",
  );
  await tapButtons(page, "Resume");
  await expect(page.getByRole("heading", { name: "2 copies" })).toBeVisible();
});

test("the Cleaner answers taps while it scans 100,000 items", async ({ page, createPhone }) => {
  test.slow();
  const phone = await createPhone({ itemCount: 99_999 });
  await phone.controls.addAsset({ filename: "Screenshot_1.png" });
  await openCleaner(page, phone, "Screenshots");
  await expect(page.getByText(/^Measuring [\d,]+ of 100,000 items$/)).toBeVisible({
    timeout: 60_000,
  });

  await phone.getTile("Screenshot_1.png").tap();
  await tapButtons(page, "Pause");

  await expect(getButton(page, /^Move to Trash · 1 item/)).toBeEnabled();
  await expect(page.getByText(/^Paused at/)).toBeVisible();
});
