import nodeCrypto from "node:crypto";

import { createCryptoProvider } from "../../src/device/native/crypto";
import type { Codecs } from "../../src/lib/backup/format/header";

/** The backup format's dependencies on Node. */
export const nodeCodecs: Codecs = {
  crypto: createCryptoProvider({
    nodeCrypto,
    getRandomValues: nodeCrypto.randomFillSync,
    digestSha256: (bytes) => nodeCrypto.subtle.digest("SHA-256", bytes),
  }),
  encoding: {
    encodeBase64: (bytes) => Buffer.from(bytes).toString("base64"),
    decodeBase64: (text) => Buffer.from(text, "base64"),
    encodeLatin1: (text) => Buffer.from(text, "latin1"),
    decodeLatin1: (bytes) => Buffer.from(bytes).toString("latin1"),
  },
};
