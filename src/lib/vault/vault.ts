import { createStore } from "zustand/vanilla";

import type { MediaRef } from "../../device/media";
import { waitForForeground } from "../async/foreground";
import { createSharedSwitch } from "../async/shared-switch";
import type { SharedSwitch } from "../async/shared-switch";
import type { CoreServices } from "../core-services";
import { getIds } from "../grid/media-item";
import type { ReadonlyStore } from "../store";
import { createPendingHides } from "./hide/pending-hides";
import type { PendingHides } from "./hide/pending-hides";
import { createKeyManager } from "./keys/key-manager";
import type { UnlockMethod } from "./keys/key-manager";
import { createLockedError } from "./keys/keyring";
import type { VaultKey } from "./keys/keyring";
import { watchAutoLock } from "./session/auto-lock";
import { openSession } from "./session/vault-session";
import type { VaultSession } from "./session/vault-session";
import { createVaultDirectory } from "./storage/vault-directory";
import type { VaultEntry } from "./storage/vault-entry";
import { createVaultFlags } from "./vault-flags";
import type { VaultFlags } from "./vault-flags";
import { runVaultJob } from "./vault-job";
import type { VaultTask } from "./vault-job";

const BIOMETRICS_CHANGED_NOTICE = {
  title: "Biometrics changed",
  message:
    "A fingerprint or face was added or removed since you last used one here. Anyone enrolled on " +
    "this phone can open the vault, so check system Settings if that wasn't you.",
  isDismissedOnLock: true,
};

interface VaultState {
  lockState: "locked" | "unlocking" | "unlocked";
  /** Holds everything that is decrypted. Null unless `lockState` is "unlocked". */
  session: VaultSession | null;
}

export interface Vault {
  store: ReadonlyStore<VaultState>;
  flags: VaultFlags;
  pendingHides: PendingHides;
  /** The asset that an unfinished Unhide has created, by the id of its vault file. */
  pendingUnhides: Map<string, MediaRef>;
  /** Blocks screen capture while any vault screen holds it. */
  captureBlock: SharedSwitch;
  /** Shows one prompt. Rejects like `KeyManager.requestKeys`, and the vault then stays locked. */
  unlock: (method?: UnlockMethod) => Promise<void>;
  lock: () => void;
  /** Needs no key. Includes Live Photo clips and the files of lost keys. */
  listItemIds: () => Promise<string[]>;
  /** Changes whenever a job ends, also while the vault is locked. */
  lastJob: ReadonlyStore<{ addedClipIds: readonly string[] }>;
  /** Rejects with code "VAULT_LOCKED" unless the vault is unlocked at the time of the call. */
  runJob: <Result>(task: VaultTask<Result>) => Promise<Result>;
  /** Like `runJob`, but a locked vault prompts for the job's keys and stays locked. */
  authenticateAndRunJob: <Result>(method: UnlockMethod, task: VaultTask<Result>) => Promise<Result>;
  /** Runs a hide, unhide or delete from start to end, or tells the owner that one is running. */
  runCommand: (command: () => Promise<void>) => Promise<void>;
  /** Loads stored values, then cleans up in the background after an interrupted job. */
  startVault: () => Promise<void>;
  stopVault: () => void;
}

export type VaultServices = CoreServices & { vault: Vault };

export function createVault(core: CoreServices): Vault {
  const { device, dialogs, settings, status } = core;
  const store = createStore<VaultState>(() => ({ lockState: "locked", session: null }));
  const lastJob = createStore(() => ({ addedClipIds: [] as readonly string[] }));
  const directory = createVaultDirectory(device);
  const flags = createVaultFlags(core);
  const pendingHides = createPendingHides(core, directory);
  const keyManager = createKeyManager(core, directory, flags);
  const dependencies = { ...core, directory, pendingHides, createKey };
  const getDelayMs = (): number => settings.store.getState().autoLockSec * 1000;
  const autoLock = watchAutoLock(device.system, getDelayMs, lock);
  const removeAppStateListener = device.system.addAppStateListener((state) => {
    if (state === "active") void pendingHides.settleRecords();
  });
  let isCommandRunning = false;

  function lock(): void {
    const { session } = store.getState();
    if (!session) return;
    store.setState({ lockState: "locked", session: null });
    session.closeSession();
    for (const dialog of dialogs.store.getState()) if (dialog.isDismissedOnLock) dialog.onDismiss();
    void core.temporaryFiles.sweepFiles();
  }

  async function createKey(): Promise<VaultKey> {
    const key = await keyManager.createKey();
    store.getState().session?.keyring.addKey(key);
    return key;
  }

  /** Rejects when the vault locks meanwhile or the owner cancels. The next unlock tries again. */
  async function restoreBiometricUnlock({ keyring }: VaultSession): Promise<void> {
    if (flags.store.getState().hasBiometricEntry) {
      await dialogs.showNotice(BIOMETRICS_CHANGED_NOTICE);
    }
    const [key] = keyring.listKeys();
    if (key) await autoLock.runPrompt(() => keyManager.writeBiometricEntry(key));
  }

  async function unlock(method: UnlockMethod): Promise<void> {
    if (store.getState().lockState !== "locked") return;
    store.setState({ lockState: "unlocking" });
    try {
      const grant = await keyManager.requestKeys(method);
      const session = openSession(dependencies, grant);
      store.setState({ lockState: "unlocked", session });
      if (grant.needsBiometricEntry) void Promise.allSettled([restoreBiometricUnlock(session)]);
    } catch (error) {
      store.setState({ lockState: "locked" });
      throw error;
    }
  }

  async function runJobWithKeys<Result>(
    keys: readonly VaultKey[],
    task: VaultTask<Result>,
  ): Promise<Result> {
    const releaseKeepAwake = core.keepAwake.acquire();
    const addedClipIds: string[] = [];
    function onCommit({ id, details }: VaultEntry): void {
      if (details.partOf) addedClipIds.push(id);
    }
    try {
      return await runVaultJob({ ...dependencies, onCommit }, keys, task);
    } finally {
      releaseKeepAwake();
      lastJob.setState({ addedClipIds });
      await store.getState().session?.refreshItems();
    }
  }

  async function runJob<Result>(task: VaultTask<Result>): Promise<Result> {
    const { session } = store.getState();
    if (!session) throw createLockedError();
    return runJobWithKeys(session.keyring.listKeys(), task);
  }

  async function runCommand(command: () => Promise<void>): Promise<void> {
    if (isCommandRunning) {
      status.showMessage("The vault is busy. Try again when it has finished.");
      return;
    }
    isCommandRunning = true;
    try {
      await command();
    } finally {
      isCommandRunning = false;
    }
  }

  return {
    store,
    flags,
    pendingHides,
    pendingUnhides: new Map(),
    captureBlock: createSharedSwitch((isOn) => device.system.setScreenCaptureBlocked(isOn)),
    unlock: (method = "biometric") => autoLock.runPrompt(() => unlock(method)),
    lock,
    listItemIds: async () =>
      getIds(await pendingHides.listSettledFiles(await directory.listKeyIds())),
    lastJob,
    runJob,
    async authenticateAndRunJob(method, task) {
      if (store.getState().session) return runJob(task);
      await waitForForeground(device.system);
      return runJobWithKeys((await keyManager.requestKeys(method)).keys, task);
    },
    runCommand,
    async startVault() {
      await Promise.all([flags.load(), pendingHides.load()]);
      void Promise.allSettled([pendingHides.settleRecords(), directory.sweepStagingFiles()]);
    },
    stopVault() {
      autoLock.stopWatching();
      removeAppStateListener();
      store.getState().session?.closeSession();
    },
  };
}
