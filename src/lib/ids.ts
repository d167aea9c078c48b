import { v4 as createUuid } from "uuid";

import type { CryptoProvider } from "../device/crypto";

const UUID_BYTES = 16;

/** Passes the random bytes explicitly, because Hermes has no global `crypto`. */
export async function createId(cryptoProvider: CryptoProvider): Promise<string> {
  return createUuid({ random: await cryptoProvider.getRandomBytes(UUID_BYTES) });
}
