import type { Encoding } from "../../device/encoding";
import type { ByteReader } from "./byte-reader";

/** Reads a file as Latin-1 text, which Hermes searches far faster than a byte array. */
export interface TextReader extends ByteReader {
  /** Resolves to fewer than `byteCount` characters at the end of the file. */
  readText: (offset: number, byteCount: number) => Promise<string>;
}

export function createTextReader(encoding: Encoding, reader: ByteReader): TextReader {
  return {
    sizeBytes: reader.sizeBytes,
    read: (offset, byteCount) => reader.read(offset, byteCount),
    readText: async (offset, byteCount) =>
      encoding.decodeLatin1(await reader.read(offset, byteCount)),
  };
}

/** Decodes an unsigned integer from Latin-1 `text`. Returns NaN past the end of `text`. */
export function readInteger(
  text: string,
  offset: number,
  byteCount: number,
  isLittleEndian = false,
): number {
  let value = 0;
  for (let index = 0; index < byteCount; index += 1) {
    value =
      value * 256 + text.charCodeAt(offset + (isLittleEndian ? byteCount - 1 - index : index));
  }
  return value;
}

/** The inverse of `readInteger`, for a `byteCount` of at most 4. */
export function encodeInteger(value: number, byteCount: number, isLittleEndian: boolean): string {
  const bytes = Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);
  return String.fromCharCode(...(isLittleEndian ? bytes : bytes.reverse()));
}
