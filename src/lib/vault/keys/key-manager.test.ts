import fs from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import type { TestPhone } from "../../../../test/test-phone";
import {
  createVaultApp,
  hashVaultContents,
  hidePhotos,
  listVaultFiles,
  restartVaultApp,
  unlockVault,
} from "../../../../test/test-vault";
import type { OperatingSystem } from "../../../device/system";
import { requestLostFileRemoval } from "../request-delete";

/** Resolves to a restarted app whose vault holds two photos. */
async function createFilledVault(os: OperatingSystem) {
  const running = await createVaultApp({ os });
  const hashes = await hidePhotos(running, [{}, {}]);
  return { ...(await restartVaultApp(running)), hashes };
}

function listKeyEntries({ stateDirectory }: TestPhone, protection = ""): string[] {
  const directory = path.join(stateDirectory, "keychain");
  const names = fs.readdirSync(directory).filter((name) => name.startsWith(protection));
  return names.map((name) => path.join(directory, name));
}

function deleteKeyEntries(phone: TestPhone, protection?: "device" | "biometric"): void {
  for (const entryPath of listKeyEntries(phone, protection)) fs.rmSync(entryPath);
}

describe.each(["android", "ios"] as const)("on %s", (os) => {
  test.each(["biometric", "passcode"] as const)("a %s unlock is one prompt", async (method) => {
    const { app, controls, hashes } = await createFilledVault(os);

    await unlockVault(app, method);

    expect(await hashVaultContents(app)).toEqual(hashes);
    expect(controls.listPrompts()).toHaveLength(1);
  });

  test.each(["biometric", "passcode"] as const)(
    "a cancelled %s prompt stays locked and never reads the device entry",
    async (method) => {
      const { app, controls } = await createFilledVault(os);
      const { readSecret } = app.device.keys;
      const readProtections: string[] = [];
      app.device.keys.readSecret = (entry) => {
        readProtections.push(entry.protection);
        return readSecret(entry);
      };
      controls.answerNextPrompt("authenticate", "Cancel");

      await expect(app.vault.unlock(method)).rejects.toMatchObject({ code: "PROMPT_CANCELLED" });

      expect(app.vault.store.getState().lockState).toBe("locked");
      expect(readProtections).not.toContain("device");
    },
  );

  test("a phone with only a passcode can use the vault", async () => {
    const running = await createVaultApp({ os });
    running.controls.setSecurityLevel("passcode");

    const hashes = await hidePhotos(running, [{}]);

    expect(await hashVaultContents(running.app)).toEqual(hashes);
  });

  test("an added fingerprint loses nothing, and the owner is told once", async () => {
    const { app, controls, dialogs, hashes } = await createFilledVault(os);
    controls.addFingerprint();

    expect(await hashVaultContents(app)).toEqual(hashes);
    app.vault.lock();
    await unlockVault(app);

    expect(dialogs.shown.map(({ title }) => title)).toEqual(["Biometrics changed"]);
  });

  test("removing biometrics loses nothing", async () => {
    const { app, controls, hashes } = await createFilledVault(os);

    controls.setSecurityLevel("passcode");

    expect(await hashVaultContents(app)).toEqual(hashes);
  });

  test("removing the screen lock closes the vault until one is set again", async () => {
    const { app, controls, hashes } = await createFilledVault(os);

    controls.setSecurityLevel("none");
    await expect(app.vault.unlock()).rejects.toMatchObject({ code: "NO_SCREEN_LOCK" });
    controls.setSecurityLevel("strongBiometric");

    expect(await hashVaultContents(app)).toEqual(hashes);
  });

  test.each(["biometric", "passcode"] as const)(
    "a %s unlock repairs a missing device entry",
    async (method) => {
      const { app, controls, phone, hashes } = await createFilledVault(os);
      deleteKeyEntries(phone, "device");

      await unlockVault(app, method);
      app.vault.lock();
      controls.setSecurityLevel("passcode");

      expect(await hashVaultContents(app)).toEqual(hashes);
    },
  );

  test("a lost key keeps its files and creates no new key", async () => {
    const { app, controls, phone } = await createFilledVault(os);
    deleteKeyEntries(phone);

    const session = await unlockVault(app);

    expect(session.store.getState()).toMatchObject({ items: [], lostFileCount: 2 });
    expect(listVaultFiles(controls)).toHaveLength(2);
    expect(listKeyEntries(phone)).toEqual([]);
  });
});

test("cancelling the prompt that rewrites the biometric entry leaves the vault open", async () => {
  const { app, controls, hashes } = await createFilledVault("android");
  controls.addFingerprint();
  controls.answerNextPrompt("authenticate", "Authenticate");
  controls.answerNextPrompt("authenticate", "Cancel");

  expect(await hashVaultContents(app)).toEqual(hashes);

  expect(controls.listPrompts().map(({ button }) => button)).toEqual(["Authenticate", "Cancel"]);
  expect(app.vault.store.getState().lockState).toBe("unlocked");
});

test("a secure store that fails is not reported as a lost key", async () => {
  const { app } = await createFilledVault("android");
  app.device.keys.readSecret = () => Promise.reject(new Error("Keystore is unavailable"));

  await expect(app.vault.unlock("passcode")).rejects.toThrow("Keystore is unavailable");
});

test("hiding after a lost key needs consent to a new key", async () => {
  const running = await createFilledVault("android");
  deleteKeyEntries(running.phone);
  running.dialogs.cancelledTitle = /key unavailable/;

  await hidePhotos(running, [{}]);

  expect(running.controls.listAssets()).toHaveLength(1);
  expect(listKeyEntries(running.phone)).toEqual([]);
});

test("a new key's missing biometric entry is not reported as changed biometrics", async () => {
  const running = await createFilledVault("android");
  deleteKeyEntries(running.phone);
  await hidePhotos(running, [{}]);

  await unlockVault(running.app);

  expect(running.dialogs.shown.map(({ title }) => title)).toEqual(["Vault key unavailable"]);
});

test("removing the files of a lost key keeps the items under the new key", async () => {
  const running = await createFilledVault("android");
  deleteKeyEntries(running.phone);
  const newHashes = await hidePhotos(running, [{}]);
  expect(listVaultFiles(running.controls)).toHaveLength(3);

  await requestLostFileRemoval(running.app, await unlockVault(running.app));

  expect(listVaultFiles(running.controls)).toHaveLength(1);
  expect(await hashVaultContents(running.app)).toEqual(newHashes);
});
