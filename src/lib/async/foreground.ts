import type { System } from "../../device/system";

/** Resolves once the app is active, which may be at once. */
export function waitForForeground(system: System): Promise<void> {
  if (system.getAppState() === "active") return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = system.addAppStateListener((state) => {
      if (state !== "active") return;
      unsubscribe();
      resolve();
    });
  });
}
