import type { Encoding } from "../../src/device/encoding";

/** Returns a `Buffer` over the same memory as `bytes`. */
export function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns a plain `Uint8Array` over the same memory, as the phone's native modules do. */
function toUint8Array(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

/** Uses only the global `Buffer`, so it runs in Node and in the page. */
export function createFakeEncoding(): Encoding {
  return {
    encodeBase64: (bytes) => toBuffer(bytes).toString("base64"),
    decodeBase64: (text) => toUint8Array(Buffer.from(text, "base64")),
    encodeLatin1: (text) => toUint8Array(Buffer.from(text, "latin1")),
    decodeLatin1: (bytes) => toBuffer(bytes).toString("latin1"),
  };
}
