import { AES_KEY_BYTES } from "../../../device/crypto";
import type { Device } from "../../../device/device";
import type { SecretEntry } from "../../../device/keys";
import type { VaultKey } from "./keyring";

const SEQUENCE_DIGITS = 4;
const FINGERPRINT_LENGTH = 32;
const VALUE_PREFIX = "v1:";

export const UNLOCK_PROMPT = "Unlock your vault";

type Protection = SecretEntry["protection"];

function getSecretEntry(keyId: string, protection: Protection): SecretEntry {
  return { name: `vault-key-${keyId}`, protection, promptMessage: UNLOCK_PROMPT };
}

function formatValue(device: Device, keyBytes: Uint8Array): string {
  return VALUE_PREFIX + device.encoding.encodeBase64(keyBytes);
}

/** A key id ends in this fingerprint, so a corrupt entry is never used or copied over a good one. */
async function computeFingerprint(device: Device, value: string): Promise<string> {
  const hash = await device.crypto.hashBytes(new TextEncoder().encode(value));
  return hash.slice(0, FINGERPRINT_LENGTH);
}

/** Generates a key whose id sorts after `newestKeyId`. Stores nothing. */
export async function generateKey(device: Device, newestKeyId = "0"): Promise<VaultKey> {
  const bytes = await device.crypto.getRandomBytes(AES_KEY_BYTES);
  const sequence = String(Number.parseInt(newestKeyId, 10) + 1).padStart(SEQUENCE_DIGITS, "0");
  const fingerprint = await computeFingerprint(device, formatValue(device, bytes));
  return { id: `${sequence}-${fingerprint}`, bytes };
}

/** Resolves to null when the entry is missing, invalidated or corrupt. */
export async function readKeyEntry(
  device: Device,
  keyId: string,
  protection: Protection,
): Promise<VaultKey | null> {
  const value = await device.keys.readSecret(getSecretEntry(keyId, protection));
  if (value === null || !keyId.endsWith(await computeFingerprint(device, value))) return null;
  return { id: keyId, bytes: device.encoding.decodeBase64(value.slice(VALUE_PREFIX.length)) };
}

export function writeKeyEntry(
  device: Device,
  key: VaultKey,
  protection: Protection,
  promptMessage = UNLOCK_PROMPT,
): Promise<void> {
  const entry = { ...getSecretEntry(key.id, protection), promptMessage };
  return device.keys.writeSecret(entry, formatValue(device, key.bytes));
}

export function deleteKeyEntry(
  device: Device,
  keyId: string,
  protection: Protection,
): Promise<void> {
  return device.keys.deleteSecret(getSecretEntry(keyId, protection));
}
