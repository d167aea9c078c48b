import type { Device } from "../device/device";
import { createCoreServices } from "./core-services";
import type { CoreServices } from "./core-services";
import { watchLibrary } from "./library/watch-library";

/** The app's logic and state, with no user interface. */
export interface Services extends CoreServices {
  /** Removes every device listener. */
  stopServices: () => void;
}

/** Resolves once stored values are loaded. The library's listing continues in the background. */
export async function startServices(device: Device): Promise<Services> {
  const core = createCoreServices(device);
  await Promise.all([core.loadValues(), core.temporaryFiles.deleteSharedCopies()]);
  void core.library.refreshAssets();
  void core.temporaryFiles.sweepFiles();

  const subscriptions = [
    watchLibrary(device, core.library),
    device.system.addAppStateListener(() => void core.flushValues()),
  ];

  return {
    ...core,
    stopServices: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
