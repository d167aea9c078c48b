import { expect, onTestFinished, test } from "vitest";

import { createTestPhone } from "../../test/test-phone";
import { answerDialogs, hashVaultContents, hidePhotos } from "../../test/test-vault";
import { startServicesOnce } from "./services";

test("a remount of the app during a hide keeps the vault copy", async () => {
  const { device, controls } = await createTestPhone();
  const app = await startServicesOnce(device);
  onTestFinished(app.stopServices);
  answerDialogs(app);
  const { deleteAssets } = device.media;
  device.media.deleteAssets = async (assetIds) => {
    const remountedApp = await startServicesOnce(device);
    await remountedApp.vault.pendingHides.settleRecords();
    await deleteAssets(assetIds);
  };

  const hashes = await hidePhotos({ app, controls }, [{}]);

  expect(controls.listAssets()).toEqual([]);
  expect(await hashVaultContents(app)).toEqual(hashes);
});
