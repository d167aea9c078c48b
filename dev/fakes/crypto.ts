import nodeCrypto from "node:crypto";

import type { CryptoProvider } from "../../src/device/crypto";
import { createCryptoProvider } from "../../src/device/native/crypto";

/** The phone's adapter over node:crypto. */
export function createFakeCrypto(): CryptoProvider {
  return createCryptoProvider({
    nodeCrypto,
    getRandomValues: (bytes) => nodeCrypto.randomFillSync(bytes),
    digestSha256: (bytes) => nodeCrypto.webcrypto.subtle.digest("SHA-256", bytes),
  });
}
