import { onTestFinished } from "vitest";

import type { AssetInput } from "../dev/fakes/library/stored-assets";
import type { Device } from "../src/device/device";
import { startServices } from "../src/lib/services";
import { createTestPhone, type TestPhoneOptions } from "./test-phone";

/** Starts the app's services on `device` and waits for the library's listing. */
export async function startTestApp(device: Device) {
  const app = await startServices(device);
  onTestFinished(async () => {
    app.stopServices();
    await app.flushValues();
  });
  await app.library.refreshAssets();
  return app;
}

/** Starts the app on a new phone whose library holds one small asset for each of `inputs`. */
export async function startAppWithAssets(
  inputs: readonly AssetInput[],
  options?: TestPhoneOptions,
) {
  const phone = await createTestPhone(options);
  const assets = [];
  for (const input of inputs) {
    assets.push(await phone.controls.addAsset({ width: 48, height: 32, ...input }));
  }
  return { ...phone, assets, app: await startTestApp(phone.device) };
}
