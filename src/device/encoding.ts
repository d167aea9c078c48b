/** Native conversions between bytes and text. JavaScript loops are too slow without a JIT. */
export interface Encoding {
  /** Returns padded standard base64. */
  encodeBase64: (bytes: Uint8Array) => string;
  /** May skip invalid characters or throw, so callers check the decoded length. */
  decodeBase64: (text: string) => Uint8Array;
  /** Maps each character (U+0000 to U+00FF) to one byte. */
  encodeLatin1: (text: string) => Uint8Array;
  /** Maps each byte to one character. */
  decodeLatin1: (bytes: Uint8Array) => string;
}
