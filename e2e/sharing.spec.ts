import fs from "node:fs";
import path from "node:path";

import ExifReader from "exifreader";

import { createLocatedPhoto } from "../test/located-photo";
import type { Phone } from "./support/phone";
import { selectTiles, tapButtons } from "./support/steps";
import { expect, test } from "./support/test";

async function expectSharedNames({ controls }: Phone, expected: string[]) {
  const listNames = () => controls.listOutboxFiles().map((filePath) => path.basename(filePath));
  await expect.poll(() => listNames().toSorted()).toEqual(expected);
}

test("several items are shared in one sheet @ios", async ({ page, phone }) => {
  for (const filename of ["a.jpg", "b.jpg"]) await phone.controls.addAsset({ filename });
  await phone.launch();
  await selectTiles(phone, "a.jpg", "b.jpg");

  await tapButtons(page, "Share");
  await phone.answerSystemDialog("Share");

  await expectSharedNames(phone, ["a.jpg", "b.jpg"]);
});

test("the viewer shares a photo without its location @ios", async ({ page, phone }) => {
  const { filename } = await phone.controls.addAsset(await createLocatedPhoto());
  await phone.launch();
  await phone.getTile(filename).tap();

  await tapButtons(page, "Share", "Share without location");
  await phone.answerSystemDialog("Share");

  await expectSharedNames(phone, [filename]);
  const copy = fs.readFileSync(phone.controls.listOutboxFiles()[0]!);
  expect(ExifReader.load(copy)).not.toHaveProperty("GPSLatitude");
});

test("a file with an odd name is found, shared and deleted @ios", async ({ page, phone }) => {
  const filename = "a #1 %20 é🎂.jpg";
  const otherAsset = await phone.controls.addAsset({ filename: "a #1   e.jpg" });
  await phone.controls.addAsset({ filename });
  await phone.launch();

  await tapButtons(page, "Search");
  await page.getByRole("textbox", { name: "Search" }).fill(filename);
  await expect(page.getByText("1 result", { exact: true })).toBeVisible();

  await selectTiles(phone, filename);
  await tapButtons(page, "Share");
  await phone.answerSystemDialog("Share");
  await expectSharedNames(phone, [filename]);
  await expect(page.getByRole("toolbar")).toBeHidden();

  await selectTiles(phone, filename);
  await tapButtons(page, "Move to Trash", "Move 1 to Trash", "Back");
  await tapButtons(page, "Trash", "Empty Trash", "Delete 1 permanently");
  await phone.answerSystemDialog("Delete");
  await expect.poll(() => phone.controls.listAssets()).toEqual([otherAsset]);
});
