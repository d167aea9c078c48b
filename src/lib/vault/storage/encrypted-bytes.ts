import { GCM_IV_BYTES, GCM_TAG_BYTES } from "../../../device/crypto";
import type { CryptoProvider } from "../../../device/crypto";
import { CodedError } from "../../../device/errors";
import { concatBytes } from "../../bytes";

export const GCM_OVERHEAD_BYTES = GCM_IV_BYTES + GCM_TAG_BYTES;

/** Resolves to a fresh IV, the AES-256-GCM ciphertext and its tag, concatenated. */
export async function encryptBytes(
  cryptoProvider: CryptoProvider,
  key: Uint8Array,
  plaintext: Uint8Array,
  associatedData: Uint8Array,
): Promise<Uint8Array> {
  const iv = await cryptoProvider.getRandomBytes(GCM_IV_BYTES);
  const encryptor = await cryptoProvider.createEncryptor({ key, iv, associatedData });
  return concatBytes(iv, await encryptor.update(plaintext), await encryptor.final());
}

/** The inverse of `encryptBytes`. Rejects with code "TAG_MISMATCH" unless `encrypted` is intact. */
export async function decryptBytes(
  cryptoProvider: CryptoProvider,
  key: Uint8Array,
  encrypted: Uint8Array,
  associatedData: Uint8Array,
): Promise<Uint8Array> {
  if (encrypted.length < GCM_OVERHEAD_BYTES) {
    throw new CodedError("TAG_MISMATCH", `${encrypted.length} bytes cannot hold an IV and a tag.`);
  }
  const iv = encrypted.subarray(0, GCM_IV_BYTES);
  const decryptor = await cryptoProvider.createDecryptor({ key, iv, associatedData });
  const plaintext = await decryptor.update(encrypted.subarray(GCM_IV_BYTES, -GCM_TAG_BYTES));
  await decryptor.final(encrypted.subarray(-GCM_TAG_BYTES));
  return plaintext;
}
