import type { System } from "../../device/system";

/**
 * Resolves once the app is active, which may be at once. Await it before a system prompt that follows
 * a long job, because Android drops a prompt from the background and never settles its promise.
 */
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
