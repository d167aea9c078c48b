import { CodedError } from "../../../device/errors";
import type { CoreServices } from "../../core-services";
import { runWithWriter } from "../../files/file-io";
import { runWithFreeSpace } from "../../files/free-space";
import type { VaultDirectory } from "../storage/vault-directory";
import type { VaultFlags } from "../vault-flags";
import {
  deleteKeyEntry,
  generateKey,
  readKeyEntry,
  UNLOCK_PROMPT,
  writeKeyEntry,
} from "./key-entries";
import type { VaultKey } from "./keyring";

const PROBE_BYTES = 16 * 1024;
const ENROLL_PROMPT = "Turn on biometric unlock for your vault";
const AUTHENTICATION_ERROR_CODES = {
  cancelled: "PROMPT_CANCELLED",
  lockout: "AUTHENTICATION_LOCKOUT",
  failed: "AUTHENTICATION_FAILED",
};

/** "biometric" uses the passcode prompt too when the phone has no strong biometrics. */
export type UnlockMethod = "biometric" | "passcode";

export interface KeyGrant {
  /** Newest first. Empty when files exist and all of their keys are lost. */
  keys: VaultKey[];
  /** Keys that have a directory, and that the secure store reports as missing. */
  lostKeyIds: string[];
  lostFileCount: number;
  /** True when biometrics are enrolled and no key has a valid biometric entry. */
  needsBiometricEntry: boolean;
}

/**
 * Each key has two secure store entries. The "biometric" one is the usual unlock. The "device" one
 * survives a change of biometrics, and is read only after a prompt has succeeded.
 */
export interface KeyManager {
  /**
   * Shows one prompt. Rejects with code "NO_SCREEN_LOCK", "PROMPT_CANCELLED",
   * "AUTHENTICATION_LOCKOUT" or "AUTHENTICATION_FAILED", or with a device error.
   */
  requestKeys: (method: UnlockMethod) => Promise<KeyGrant>;
  /** Creates a key without a prompt. The owner must have authenticated. */
  createKey: () => Promise<VaultKey>;
  /** Replaces the biometric entry of `key`. Android shows a prompt. */
  writeBiometricEntry: (key: VaultKey) => Promise<void>;
}

export function createKeyManager(
  { device }: CoreServices,
  directory: VaultDirectory,
  flags: VaultFlags,
): KeyManager {
  const promptsOnBiometricWrite = device.system.os === "android";

  /** Android's secure store ignores a failed disk write, so the disk is tested first. */
  async function probeDisk(name: string): Promise<void> {
    const probe = await directory.reserveStagingFile(name);
    await runWithFreeSpace(device.files, PROBE_BYTES, () =>
      runWithWriter(device.files, probe.uri, (writer) => writer.write(new Uint8Array(PROBE_BYTES))),
    ).finally(probe.release);
  }

  async function writeBiometricEntry(key: VaultKey, promptMessage = ENROLL_PROMPT): Promise<void> {
    await deleteKeyEntry(device, key.id, "biometric");
    flags.setFlag("hasBiometricEntry", false);
    await writeKeyEntry(device, key, "biometric", promptMessage);
    flags.setFlag("hasBiometricEntry", true);
  }

  /** The key's directory is created last, so no file can depend on a key that was not stored. */
  async function storeNewKey(enrollKey: (key: VaultKey) => Promise<unknown>): Promise<VaultKey> {
    const [newestKeyId] = await directory.listKeyIds();
    const key = await generateKey(device, newestKeyId);
    await probeDisk(key.id);
    try {
      await writeKeyEntry(device, key, "device");
      await enrollKey(key);
      const storedKey = await readKeyEntry(device, key.id, "device");
      if (!storedKey) throw new Error(`The secure store did not keep key ${key.id}.`);
    } catch (error) {
      await deleteKeyEntry(device, key.id, "device");
      throw error;
    }
    await directory.createKeyDirectory(key.id);
    return key;
  }

  function createKey(): Promise<VaultKey> {
    flags.setFlag("hasBiometricEntry", false);
    // The biometric write fails on a phone without biometrics. A later unlock adds the entry.
    return storeNewKey((key) =>
      Promise.allSettled(promptsOnBiometricWrite ? [] : [writeBiometricEntry(key)]),
    );
  }

  async function authenticateOwner(): Promise<void> {
    const result = await device.authenticator.authenticateOwner(UNLOCK_PROMPT);
    if (result === "success") return;
    throw new CodedError(AUTHENTICATION_ERROR_CODES[result], `Authentication result: ${result}.`);
  }

  /** A missing or invalidated entry shows no prompt, so this prompts at most once. */
  async function readBiometricKey(keyIds: readonly string[]): Promise<VaultKey | null> {
    for (const keyId of keyIds) {
      const key = await readKeyEntry(device, keyId, "biometric");
      if (key) return key;
    }
    return null;
  }

  /**
   * Reads the device entry, and repairs a missing one from the biometric entry. Resolves to null
   * only when both are gone. The owner must have authenticated.
   */
  async function readKey(keyId: string, biometricKey: VaultKey | null): Promise<VaultKey | null> {
    const knownKey = biometricKey?.id === keyId ? biometricKey : null;
    const [deviceRead] = await Promise.allSettled([readKeyEntry(device, keyId, "device")]);
    if (deviceRead.status === "fulfilled" && deviceRead.value) return deviceRead.value;
    if (deviceRead.status === "rejected" && !knownKey) throw deviceRead.reason;

    const hasBiometrics = (await device.authenticator.getSecurityLevel()) === "strongBiometric";
    const key = knownKey ?? (hasBiometrics ? await readBiometricKey([keyId]) : null);
    if (key) await Promise.allSettled([writeKeyEntry(device, key, "device")]);
    return key;
  }

  async function readKeys(
    keyIds: readonly string[],
    biometricKey: VaultKey | null,
  ): Promise<Pick<KeyGrant, "keys" | "lostKeyIds">> {
    const keys: VaultKey[] = [];
    const lostKeyIds: string[] = [];
    const errors: unknown[] = [];
    for (const keyId of keyIds) {
      const [read] = await Promise.allSettled([readKey(keyId, biometricKey)]);
      if (read.status === "rejected") errors.push(read.reason);
      else if (read.value) keys.push(read.value);
      else lostKeyIds.push(keyId);
    }
    // A rejected read never means that the key is lost.
    if (keys.length === 0 && errors.length > 0) throw errors[0];
    return { keys, lostKeyIds };
  }

  async function requestKeys(method: UnlockMethod): Promise<KeyGrant> {
    const securityLevel = await device.authenticator.getSecurityLevel();
    if (securityLevel === "none") throw new CodedError("NO_SCREEN_LOCK", "No screen lock is set.");
    const usesBiometrics = method === "biometric" && securityLevel === "strongBiometric";
    const keyIds = await directory.listKeyIds();

    if (keyIds.length === 0 && usesBiometrics && promptsOnBiometricWrite) {
      // The prompt of the write authenticates the owner, so the first unlock is one prompt too.
      const key = await storeNewKey((newKey) => writeBiometricEntry(newKey, UNLOCK_PROMPT));
      return { keys: [key], lostKeyIds: [], lostFileCount: 0, needsBiometricEntry: false };
    }

    const biometricKey = usesBiometrics ? await readBiometricKey(keyIds) : null;
    if (!biometricKey) await authenticateOwner();
    const { keys, lostKeyIds } = await readKeys(keyIds, biometricKey);
    const lostFileCount = (await directory.listFiles(lostKeyIds)).length;
    const needsBiometricEntry = usesBiometrics && !biometricKey && keys.length > 0;
    if (keys.length === 0 && lostFileCount === 0) keys.push(await createKey());
    return { keys, lostKeyIds, lostFileCount, needsBiometricEntry };
  }

  return { requestKeys, createKey, writeBiometricEntry };
}
