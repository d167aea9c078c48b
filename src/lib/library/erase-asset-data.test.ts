import fs from "node:fs";
import path from "node:path";

import { describe, expect, test, vi } from "vitest";

import type { RunningApp } from "../../../test/fault-sweep";
import {
  addPhotos,
  createVaultApp,
  listLeftoverFiles,
  restartVaultApp,
} from "../../../test/test-vault";
import type { MediaRef } from "../../device/media";
import type { Services } from "../services";
import { requestHide } from "../vault/hide/request-hide";

function hideAsset(app: Services, asset: MediaRef) {
  return requestHide(app, [asset]);
}

async function deleteAsset(app: Services, asset: MediaRef) {
  app.trash.trashAssets([asset.id]);
  await app.trashDeletion.deletePermanently([asset]);
}

function isTextStored({ controls }: RunningApp, text: string) {
  return controls.listAppFiles().some((filePath) => fs.readFileSync(filePath).includes(text));
}

/** Adds two photos whose names the app stores, and resolves to the one named "secret.jpg". */
async function addNamedPhotos(running: RunningApp) {
  const { assetOverrides } = running.app;
  const [asset, otherAsset] = await addPhotos(running, [{}, {}]);
  assetOverrides.setDetails(asset!, { ...asset!, filename: "secret.jpg" });
  assetOverrides.setDetails(otherAsset!, { ...otherAsset!, filename: "other.jpg" });
  await assetOverrides.flush();
  return asset!;
}

describe.each([
  ["hiding", hideAsset],
  ["deleting permanently", deleteAsset],
])("%s", (_operation, removeAsset) => {
  test("clears the thumbnail caches after the asset is gone", async () => {
    const running = await createVaultApp();
    const [asset] = await addPhotos(running, [{}]);
    const assetCountsAtClear: number[] = [];
    vi.spyOn(running.app.device.thumbnails, "clearCaches").mockImplementation(async () => {
      assetCountsAtClear.push(running.controls.listAssets().length);
    });

    await removeAsset(running.app, asset!);

    expect(assetCountsAtClear).toEqual([0]);
  });

  test("deletes the asset's shared copy, and not that of another share", async () => {
    const running = await createVaultApp();
    const assets = await addPhotos(running, [
      { filename: "secret.jpg" },
      { filename: "other.jpg" },
    ]);
    for (const asset of assets) await running.app.assetSharing.shareAssets([asset]);

    await removeAsset(running.app, assets[0]!);

    const filePaths = listLeftoverFiles(running.controls);
    expect(filePaths.map((filePath) => path.basename(filePath))).toEqual(["other.jpg"]);
  });

  test("erases the asset's name, and no other, from a quarantined value", async () => {
    let running = await createVaultApp();
    const asset = await addNamedPhotos(running);
    const { storage } = running.app.device;
    await storage.setItem(
      "asset-overrides",
      (await storage.getItem("asset-overrides"))!.slice(0, -1),
    );
    running = await restartVaultApp(running);

    await removeAsset(running.app, asset);

    expect(isTextStored(running, "secret.jpg")).toBe(false);
    expect(isTextStored(running, "other.jpg")).toBe(true);
  });
});

test("a hide that is settled later under limited access erases the stored name", async () => {
  const running = await createVaultApp();
  const { app, controls } = running;
  const asset = await addNamedPhotos(running);
  controls.answerNextPrompt("delete", () => {
    controls.setAccess("denied");
    return "Delete";
  });
  await hideAsset(app, asset);
  controls.setAccess("limited");

  await app.vault.pendingHides.settleRecords();

  expect(isTextStored(running, "secret.jpg")).toBe(false);
});
