import type { Encoding } from "../../../device/encoding";
import { concatBytes } from "../../bytes";
import { createDamageError } from "./backup-error";

const GROUP_BYTES = 3;
const GROUP_LENGTH = 4;
/**
 * The most text that is converted at a time. V8 maps fresh pages for each string over 128 KiB, which
 * costs more than the conversion itself and raises the peak memory.
 */
export const TEXT_CHUNK_LENGTH = 120 * 1024;

export function getBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / GROUP_BYTES) * GROUP_LENGTH;
}

/** Returns the most bytes that base64 text of `length` characters can hold. */
export function getDecodedBytes(length: number): number {
  return Math.ceil(length / GROUP_LENGTH) * GROUP_BYTES;
}

/** Throws with code "BACKUP_DAMAGED" unless `text` is padded base64. */
export function decodeBase64(encoding: Encoding, text: string): Uint8Array {
  try {
    const bytes = text === "" ? new Uint8Array(0) : encoding.decodeBase64(text);
    if (getBase64Length(bytes.length) === text.length) return bytes;
  } catch {
    // A decoder either throws on an invalid character or skips it. Both are reported below.
  }
  throw createDamageError("A value is not valid base64.");
}

/** Encodes chunks of any length. Bytes that do not fill a group wait for the next chunk. */
export function createBase64Encoder(encoding: Encoding): {
  update: (bytes: Uint8Array) => string[];
  final: () => string;
} {
  const maxByteCount = getDecodedBytes(TEXT_CHUNK_LENGTH);
  let pendingBytes: Uint8Array = new Uint8Array(0);
  return {
    update(chunk) {
      // The first group is encoded on its own, so that the rest of the chunk is not copied.
      const restStart = GROUP_BYTES - pendingBytes.length;
      pendingBytes = concatBytes(pendingBytes, chunk.subarray(0, restStart));
      if (pendingBytes.length < GROUP_BYTES) return [];

      const texts = [encoding.encodeBase64(pendingBytes)];
      const restEnd = chunk.length - ((chunk.length - restStart) % GROUP_BYTES);
      for (let start = restStart; start < restEnd; start += maxByteCount) {
        const end = Math.min(start + maxByteCount, restEnd);
        texts.push(encoding.encodeBase64(chunk.subarray(start, end)));
      }
      pendingBytes = chunk.slice(restEnd);
      return texts;
    },
    final: () => encoding.encodeBase64(pendingBytes),
  };
}

/** Decodes parts of any length. Characters that do not fill a group wait for the next part. */
export function createBase64Decoder(encoding: Encoding): {
  update: (text: string) => Uint8Array;
  final: () => void;
} {
  let pendingText = "";
  return {
    update(part) {
      const text = pendingText + part;
      const end = text.length - (text.length % GROUP_LENGTH);
      pendingText = text.slice(end);
      return decodeBase64(encoding, text.slice(0, end));
    },
    final() {
      if (pendingText !== "") throw createDamageError("Base64 text ends inside a group.");
    },
  };
}
