import { expect, test, vi } from "vitest";

import { CodedError } from "../errors";
import { createSystem } from "./system";

const createTestSystem = (os: string, modules: object) =>
  createSystem({ platform: { os }, ...modules } as never);

test.each([
  ["active", "active"],
  ["background", "background"],
  ["unknown", "inactive"],
])("maps app state %s to %s", (currentState, expected) => {
  expect(createTestSystem("ios", { appState: { currentState } }).getAppState()).toBe(expected);
});

test.each([
  ["android", 0],
  ["ios", 1],
])("blocking capture on %s makes %i app switcher calls", async (os, callCount) => {
  const screenCapture = {
    preventScreenCaptureAsync: vi.fn(),
    enableAppSwitcherProtectionAsync: vi.fn(),
  };
  await createTestSystem(os, { screenCapture }).setScreenCaptureBlocked(true);
  expect(screenCapture.preventScreenCaptureAsync).toHaveBeenCalledOnce();
  expect(screenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(callCount);
});

test("unblocking capture succeeds after Android has destroyed the activity", async () => {
  const error = new CodedError("ERR_MISSING_ACTIVITY", "no activity");
  const screenCapture = { allowScreenCaptureAsync: () => Promise.reject(error) };
  const system = createTestSystem("android", { screenCapture });
  await expect(system.setScreenCaptureBlocked(false)).resolves.toBeUndefined();
});

test("releases the keep-awake tag that it acquired", async () => {
  const activeTags = new Set<string>();
  const keepAwake = {
    activateKeepAwakeAsync: (tag: string) => activeTags.add(tag),
    deactivateKeepAwake: (tag: string) => activeTags.delete(tag),
  };
  const system = createTestSystem("android", { keepAwake });
  await system.setKeepAwake(true);
  expect(activeTags.size).toBe(1);
  await system.setKeepAwake(false);
  expect(activeTags.size).toBe(0);
});
