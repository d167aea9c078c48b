import { readInteger } from "./text-reader";
import type { TextReader } from "./text-reader";

/** Little-endian and big-endian. */
export const TIFF_SIGNATURES = ["II*\0", "MM\0*"] as const;
export const EXIF_DIRECTORY_TAG = 0x8769;
export const GPS_DIRECTORY_TAG = 0x8825;
export const COUNT_BYTES = 2;
export const ENTRY_BYTES = 12;
export const POINTER_BYTES = 4;

const SIGNATURE_BYTES = 4;
const RATIONAL_BYTES = 8;
/** The latitude and longitude of the camera and of the subject. */
const COORDINATE_TAGS = new Set([0x02, 0x04, 0x14, 0x16]);
/** Bytes per value, indexed by TIFF field type. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
/** The APP1 marker, the segment's length and "Exif\0\0". */
const JPEG_PREFIX_BYTES = 10;

export interface TiffBlock {
  reader: TextReader;
  start: number;
  end: number;
  isLittleEndian: boolean;
}

/** Offsets in `Entry` and `Directory` are relative to the file. */
export interface Entry {
  tag: number;
  type: number;
  count: number;
  text: string;
  valueBytes: number;
  /** Meaningful for a directory pointer, and for a value that does not fit in the entry. */
  targetOffset: number;
}

export interface Directory {
  offset: number;
  entries: Entry[];
  /** The pointer to the next directory. */
  trailerText: string;
}

export async function openBlock(reader: TextReader, start: number): Promise<TiffBlock> {
  const prefixStart = Math.max(0, start - JPEG_PREFIX_BYTES);
  const prefix = await reader.readText(prefixStart, start - prefixStart + 1);
  const isJpegSegment = prefix.startsWith("\xFF\xE1");
  const end = isJpegSegment ? prefixStart + 2 + readInteger(prefix, 2, 2) : reader.sizeBytes;
  return { reader, start, end, isLittleEndian: prefix.endsWith("I") };
}

function parseEntry({ start, isLittleEndian }: TiffBlock, text: string): Entry {
  const type = readInteger(text, 2, 2, isLittleEndian);
  const count = readInteger(text, 4, 4, isLittleEndian);
  return {
    tag: readInteger(text, 0, 2, isLittleEndian),
    type,
    count,
    text,
    valueBytes: (VALUE_BYTES[type] ?? 1) * count,
    targetOffset: start + readInteger(text, 8, POINTER_BYTES, isLittleEndian),
  };
}

/** Resolves to null when the directory does not lie inside the block. */
export async function readDirectory(block: TiffBlock, offset: number): Promise<Directory | null> {
  const { reader, end, isLittleEndian } = block;
  const entriesStart = offset + COUNT_BYTES;
  const isCountInside = entriesStart <= end;
  if (!isCountInside) return null;
  const countText = await reader.readText(offset, COUNT_BYTES);
  const entryCount = readInteger(countText, 0, COUNT_BYTES, isLittleEndian);
  const entriesBytes = entryCount * ENTRY_BYTES;
  const areEntriesInside = entriesStart + entriesBytes <= end;
  if (!areEntriesInside) return null;

  const text = await reader.readText(entriesStart, entriesBytes + POINTER_BYTES);
  const entries = Array.from({ length: entryCount }, (_, index) =>
    parseEntry(block, text.slice(index * ENTRY_BYTES, (index + 1) * ENTRY_BYTES)),
  );
  return { offset, entries, trailerText: text.slice(entriesBytes, end - entriesStart) };
}

/** Checking the size rules out compressed data that follows a coincidental signature. */
export function findPointer(directory: Directory | null, tag: number): Entry | undefined {
  return directory?.entries.find(
    (entry) => entry.tag === tag && entry.valueBytes === POINTER_BYTES,
  );
}

export async function readRootDirectory(block: TiffBlock): Promise<Directory | null> {
  const { reader, start, isLittleEndian } = block;
  const pointerText = await reader.readText(start + SIGNATURE_BYTES, POINTER_BYTES);
  return readDirectory(block, start + readInteger(pointerText, 0, POINTER_BYTES, isLittleEndian));
}

export async function readLinkedDirectory(
  block: TiffBlock,
  parent: Directory | null,
  tag: number,
): Promise<Directory | null> {
  const pointer = findPointer(parent, tag);
  return pointer ? readDirectory(block, pointer.targetOffset) : null;
}

/** A camera with no fix writes zero degrees, minutes and seconds, and so does Android's redaction. */
export async function isNonZeroCoordinate({ reader }: TiffBlock, entry: Entry): Promise<boolean> {
  if (!COORDINATE_TAGS.has(entry.tag)) return false;
  const text = await reader.readText(entry.targetOffset, 3 * RATIONAL_BYTES);
  return [0, 1, 2].some((index) => readInteger(text, index * RATIONAL_BYTES, 4) > 0);
}
