import nodeCrypto from "node:crypto";

import { expect, test } from "vitest";

import { createCryptoProvider } from "./crypto";

const provider = createCryptoProvider({
  nodeCrypto,
  getRandomValues: (bytes) => nodeCrypto.randomFillSync(bytes),
  digestSha256: (bytes) => nodeCrypto.webcrypto.subtle.digest("SHA-256", bytes),
});

const decodeHex = (hex: string) => Uint8Array.from(Buffer.from(hex, "hex"));
const encodeText = (text: string) => new TextEncoder().encode(text);

// Test case 14 of the GCM specification: zero key, zero IV, one zero block.
const PARAMETERS = { key: new Uint8Array(32), iv: new Uint8Array(12) };
const CIPHERTEXT = decodeHex("cea7403d4d606b6e074ec5d3baf39d18");
const TAG = decodeHex("d0d1c8a799996bf0265b98b5d48ab919");
const ABC_SHA256 = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";

async function decryptVector(tag: Uint8Array, associatedData?: Uint8Array) {
  const decryptor = await provider.createDecryptor({ ...PARAMETERS, associatedData });
  const plaintext = await decryptor.update(CIPHERTEXT);
  await decryptor.final(tag);
  return plaintext;
}

test("encrypts the AES-256-GCM test vector", async () => {
  const encryptor = await provider.createEncryptor(PARAMETERS);
  expect(await encryptor.update(new Uint8Array(16))).toStrictEqual(CIPHERTEXT);
  expect(await encryptor.final()).toStrictEqual(TAG);
});

test("decrypts the AES-256-GCM test vector", async () => {
  expect(await decryptVector(TAG)).toStrictEqual(new Uint8Array(16));
});

test("rejects a correct but truncated tag", async () => {
  await expect(decryptVector(TAG.subarray(0, 12))).rejects.toMatchObject({ code: "TAG_MISMATCH" });
});

test("rejects different associated data", async () => {
  await expect(decryptVector(TAG, Uint8Array.of(1))).rejects.toMatchObject({
    code: "TAG_MISMATCH",
  });
});

test("rejects an IV that is not 12 bytes", async () => {
  await expect(provider.createDecryptor({ ...PARAMETERS, iv: new Uint8Array(16) })).rejects.toThrow(
    RangeError,
  );
});

test("hashes only the bytes of a view", async () => {
  expect(await provider.hashBytes(encodeText("_abc_").subarray(1, 4))).toBe(ABC_SHA256);
});

test("hashes a stream of chunks", async () => {
  const hasher = await provider.createHasher();
  await hasher.update(encodeText("a"));
  await hasher.update(encodeText("bc"));
  expect(await hasher.final()).toBe(ABC_SHA256);
});

test("derives the PBKDF2-HMAC-SHA256 test vector of RFC 7914", async () => {
  expect(await provider.deriveKey(encodeText("passwd"), encodeText("salt"), 1)).toStrictEqual(
    decodeHex("55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc"),
  );
});
