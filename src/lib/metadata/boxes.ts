import type { ByteReader } from "./byte-reader";
import { readInteger } from "./text-reader";

export const BOX_SIZE_BYTES = 4;
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** The header, version, flags and entry count of a "keys" box. */
export const KEYS_HEADER_BYTES = 16;
/** The headers of a metadata item and its "data" box, then the value's type and locale. */
export const ITEM_HEADER_BYTES = 24;

/** A box of an MP4 or QuickTime file, with its offsets in the file. */
export interface Box {
  type: string;
  start: number;
  payloadStart: number;
  end: number;
}

/** Resolves to null when no valid box header is at `start`. */
export async function readBox(
  reader: ByteReader,
  start: number,
  parentEnd = reader.sizeBytes,
): Promise<Box | null> {
  if (start < 0 || start + HEADER_BYTES > parentEnd) return null;
  const header = String.fromCharCode(...(await reader.read(start, LARGE_HEADER_BYTES)));
  const sizeField = readInteger(header, 0, BOX_SIZE_BYTES);
  // A size of 1 refers to a 64-bit field, and a size of 0 extends the box to its parent's end.
  const isLarge = sizeField === 1;
  const headerBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
  const sizeBytes = isLarge ? readInteger(header, HEADER_BYTES, 8) : sizeField || parentEnd - start;
  const isValid = sizeBytes >= headerBytes;
  if (!isValid) return null;
  return {
    type: header.slice(BOX_SIZE_BYTES, HEADER_BYTES),
    start,
    payloadStart: start + headerBytes,
    end: Math.min(start + sizeBytes, parentEnd),
  };
}

/** Lists consecutive boxes from `start` to `end`, or up to the first invalid header. */
export async function listBoxes(
  reader: ByteReader,
  start: number,
  end: number,
  maxCount = Infinity,
): Promise<Box[]> {
  const boxes: Box[] = [];
  while (boxes.length < maxCount) {
    const box = await readBox(reader, boxes.at(-1)?.end ?? start, end);
    if (!box) break;
    boxes.push(box);
  }
  return boxes;
}
