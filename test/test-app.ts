import { onTestFinished } from "vitest";

import type { Device } from "../src/device/device";
import { startServices } from "../src/lib/services";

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
