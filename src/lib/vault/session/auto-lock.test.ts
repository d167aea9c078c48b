import { describe, expect, test } from "vitest";

import { createVaultApp, unlockVault } from "../../../../test/test-vault";
import type { OperatingSystem } from "../../../device/system";
import type { SettingsValues } from "../../settings/settings";

async function openVault(autoLockSec: SettingsValues["autoLockSec"], os?: OperatingSystem) {
  const { app, controls } = await createVaultApp({ os });
  app.settings.updateSettings({ autoLockSec });
  await unlockVault(app);
  return { app, controls, getLockState: () => app.vault.store.getState().lockState };
}

test("the default delay locks as soon as the app is in the background", async () => {
  const { app, controls } = await createVaultApp();
  await unlockVault(app);

  controls.enterBackground();

  expect(app.vault.store.getState()).toEqual({ lockState: "locked", session: null });
});

test.each([
  { delaySec: 60, elapsedSec: 59, expected: "unlocked" },
  { delaySec: 60, elapsedSec: 61, expected: "locked" },
  { delaySec: 300, elapsedSec: 299, expected: "unlocked" },
  { delaySec: 300, elapsedSec: 301, expected: "locked" },
] as const)(
  "with a delay of $delaySec s, $elapsedSec s in the background leaves it $expected",
  async ({ delaySec, elapsedSec, expected }) => {
    const { controls, getLockState } = await openVault(delaySec);

    controls.enterBackground();
    controls.advanceTime(elapsedSec * 1000);
    controls.enterForeground();

    expect(getLockState()).toBe(expected);
  },
);

test("each return to the app restarts the delay", async () => {
  const { controls, getLockState } = await openVault(60);

  for (let visit = 0; visit < 2; visit += 1) {
    controls.enterBackground();
    controls.advanceTime(40_000);
    controls.enterForeground();
  }

  expect(getLockState()).toBe("unlocked");
});

test.each([-3_600_000, 10_000])(
  "setting the clock to %d ms after leaving does not extend the delay",
  async (offsetMs) => {
    const { app, controls, getLockState } = await openVault(60);
    const leaveTime = app.device.system.getCurrentTime();

    controls.enterBackground();
    controls.advanceTime(120_000);
    controls.setWallClock(leaveTime + offsetMs);
    controls.enterForeground();

    expect(getLockState()).toBe("locked");
  },
);

describe.each(["android", "ios"] as const)("on %s", (os) => {
  test("the unlock prompt neither locks the vault nor causes another prompt", async () => {
    const { controls, getLockState } = await openVault(0, os);

    expect(getLockState()).toBe("unlocked");
    expect(controls.listPrompts()).toHaveLength(1);
  });

  test("leaving the app during the unlock prompt starts the delay", async () => {
    const { app, controls } = await createVaultApp({ os });
    controls.answerNextPrompt("authenticate", () => {
      controls.enterBackground();
      return "Authenticate";
    });
    await app.vault.unlock();

    controls.advanceTime(5000);
    controls.enterForeground();

    expect(app.vault.store.getState().lockState).toBe("locked");
  });
});
