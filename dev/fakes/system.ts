import { setImmediate } from "node:timers/promises";

import type { System } from "../../src/device/system";
import { showAccessPrompt } from "./library/access";
import type { World } from "./world/world";

export function createFakeSystem(world: World): System {
  return {
    os: world.os,
    getCurrentTime: world.getCurrentTime,
    getMonotonicTime: () => performance.now() + world.settings.values.monotonicOffsetMs,
    getAppState: () => world.lifecycle.appState,
    addAppStateListener: (listener) => {
      world.events.on("appState", listener);
      return () => world.events.off("appState", listener);
    },
    yieldToEventLoop: () => setImmediate(),
    openSettings: () => showAccessPrompt(world, "settings"),
    triggerHaptic: () => {},
    setKeepAwake: async (isEnabled) => {
      world.isKeptAwake = isEnabled;
    },
    setScreenCaptureBlocked: async (isBlocked) => {
      world.isScreenCaptureBlocked = isBlocked;
    },
  };
}
