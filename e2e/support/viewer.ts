import path from "node:path";

import type { Locator, Page } from "@playwright/test";

import type { AssetInput } from "../../dev/fakes/library/stored-assets";
import { PROJECT_DIRECTORY } from "../../dev/host/expo-cli";
import type { MediaRef } from "../../src/device/media";
import type { Phone } from "./phone";

export const SAMPLE_VIDEO_PATH = path.join(PROJECT_DIRECTORY, "dev/samples/clips/sea.mp4");

/** Locates the item that a viewer or a slideshow shows. Its neighbors are hidden from roles. */
export function getCurrentItem(page: Page, filename?: string): Locator {
  return page.getByRole("img", { name: filename ?? /\.\w+$/, exact: true });
}

/** Adds one asset for each of `filenames`, which are then in the grid's order. */
export async function addOrderedAssets(
  phone: Phone,
  filenames: readonly string[],
  input: AssetInput = {},
): Promise<MediaRef[]> {
  const assets: MediaRef[] = [];
  for (const [index, filename] of filenames.entries()) {
    const creationTime = new Date(2021, 2, 14, 16, 30 - index);
    const sourcePath = filename.endsWith(".mp4") ? SAMPLE_VIDEO_PATH : undefined;
    assets.push(await phone.controls.addAsset({ filename, creationTime, sourcePath, ...input }));
  }
  return assets;
}
