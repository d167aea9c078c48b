import type * as QuickBase64 from "react-native-quick-base64";
import type QuickCrypto from "react-native-quick-crypto";

import type { Encoding } from "../encoding";

interface EncodingModules {
  quickBase64: typeof QuickBase64;
  quickCrypto: typeof QuickCrypto;
}

export function createEncoding({ quickBase64, quickCrypto }: EncodingModules): Encoding {
  return {
    encodeBase64: (bytes) => quickBase64.fromByteArray(bytes),
    decodeBase64: (text) => quickBase64.toByteArray(text),
    encodeLatin1: (text) => new Uint8Array(quickCrypto.stringToBuffer(text, "latin1")),
    decodeLatin1: ({ buffer, byteOffset, byteLength }) =>
      quickCrypto.bufferToString(
        buffer as ArrayBuffer,
        "latin1",
        byteOffset,
        byteOffset + byteLength,
      ),
  };
}
