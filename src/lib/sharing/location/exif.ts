import {
  createZeroPatch,
  mergeFindings,
  NO_FINDING,
  readInteger,
  UNPATCHABLE_FINDING,
} from "./finding";
import type { Detector, Finding, Patch, TextReader } from "./finding";

const EXIF_DIRECTORY_TAG = 0x8769;
const GPS_DIRECTORY_TAG = 0x8825;
const MAKER_NOTE_TAG = 0x927c;
/** The latitude and longitude of the camera and of the subject. */
const COORDINATE_TAGS = new Set([0x02, 0x04, 0x14, 0x16]);
/** Bytes per value, indexed by TIFF field type. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const COUNT_BYTES = 2;
const ENTRY_BYTES = 12;
const POINTER_BYTES = 4;
const RATIONAL_BYTES = 8;
/** The APP1 marker, the segment's length and "Exif\0\0". */
const JPEG_PREFIX_BYTES = 10;

interface TiffBlock {
  reader: TextReader;
  start: number;
  end: number;
  isLittleEndian: boolean;
}

/** Offsets in `Entry` and `Directory` are relative to the file. */
interface Entry {
  tag: number;
  text: string;
  valueBytes: number;
  /** Meaningful for a directory pointer, and for a value that does not fit in the entry. */
  targetOffset: number;
}

interface Directory {
  offset: number;
  entries: Entry[];
  /** The pointer to the next directory. */
  trailerText: string;
}

async function openBlock(reader: TextReader, start: number): Promise<TiffBlock> {
  const prefixStart = Math.max(0, start - JPEG_PREFIX_BYTES);
  const prefix = await reader.readText(prefixStart, start - prefixStart + 1);
  const isJpegSegment = prefix.startsWith("\xFF\xE1");
  const end = isJpegSegment ? prefixStart + 2 + readInteger(prefix, 2, 2) : reader.sizeBytes;
  return { reader, start, end, isLittleEndian: prefix.endsWith("I") };
}

function parseEntry({ start, isLittleEndian }: TiffBlock, text: string): Entry {
  const type = readInteger(text, 2, 2, isLittleEndian);
  return {
    tag: readInteger(text, 0, 2, isLittleEndian),
    text,
    valueBytes: (VALUE_BYTES[type] ?? 1) * readInteger(text, 4, 4, isLittleEndian),
    targetOffset: start + readInteger(text, 8, POINTER_BYTES, isLittleEndian),
  };
}

/** Resolves to null when the directory does not lie inside the block. */
async function readDirectory(block: TiffBlock, offset: number): Promise<Directory | null> {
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
function findPointer(directory: Directory | null, tag: number): Entry | undefined {
  return directory?.entries.find(
    (entry) => entry.tag === tag && entry.valueBytes === POINTER_BYTES,
  );
}

function removeEntry(block: TiffBlock, directory: Directory, removedEntry: Entry): Patch {
  const entries = directory.entries.filter((entry) => entry !== removedEntry);
  const countBytes = [entries.length >> 8, entries.length & 0xff];
  if (block.isLittleEndian) countBytes.reverse();
  const parts = [
    String.fromCharCode(...countBytes),
    ...entries.map((entry) => entry.text),
    directory.trailerText,
    "\0".repeat(ENTRY_BYTES),
  ];
  return { offset: directory.offset, text: parts.join("") };
}

/** A camera with no fix writes zero degrees, minutes and seconds, and so does Android's redaction. */
async function isNonZeroCoordinate({ reader }: TiffBlock, entry: Entry): Promise<boolean> {
  if (!COORDINATE_TAGS.has(entry.tag)) return false;
  const text = await reader.readText(entry.targetOffset, 3 * RATIONAL_BYTES);
  return [0, 1, 2].some((index) => readInteger(text, index * RATIONAL_BYTES, 4) > 0);
}

async function inspectGps(block: TiffBlock, parent: Directory | null): Promise<Finding> {
  const pointer = findPointer(parent, GPS_DIRECTORY_TAG);
  if (!parent || !pointer || pointer.targetOffset === block.start) return NO_FINDING;
  const directory = await readDirectory(block, pointer.targetOffset);
  if (!directory) return UNPATCHABLE_FINDING;
  const externalEntries = directory.entries.filter((entry) => entry.valueBytes > POINTER_BYTES);
  if (externalEntries.some((entry) => entry.targetOffset + entry.valueBytes > block.end)) {
    return UNPATCHABLE_FINDING;
  }
  const coordinateChecks = externalEntries.map((entry) => isNonZeroCoordinate(block, entry));
  return {
    hasCoordinates: (await Promise.all(coordinateChecks)).includes(true),
    patches: [
      ...externalEntries.map((entry) => createZeroPatch(entry.targetOffset, entry.valueBytes)),
      createZeroPatch(directory.offset, COUNT_BYTES + directory.entries.length * ENTRY_BYTES),
      removeEntry(block, parent, pointer),
    ],
  };
}

/** Some cameras repeat the location in their maker note. Apple's has none, and HDR depends on it. */
async function inspectMakerNote(block: TiffBlock, parent: Directory | null): Promise<Finding> {
  const note = parent?.entries.find((entry) => entry.tag === MAKER_NOTE_TAG);
  if (!note || note.valueBytes <= POINTER_BYTES) return NO_FINDING;
  if (note.targetOffset + note.valueBytes > block.end) return NO_FINDING;
  const vendor = await block.reader.readText(note.targetOffset, "Apple".length);
  if (vendor === "Apple") return NO_FINDING;
  return { hasCoordinates: false, patches: [createZeroPatch(note.targetOffset, note.valueBytes)] };
}

/** EXIF is a TIFF structure in JPEG, HEIF, AVIF, WebP, PNG and raw files alike. */
export const exifDetector: Detector = {
  signatures: ["II*\0", "MM\0*"],
  async inspectBlock(reader, offset) {
    const block = await openBlock(reader, offset);
    const rootPointer = await reader.readText(offset + 4, POINTER_BYTES);
    const rootOffset = offset + readInteger(rootPointer, 0, POINTER_BYTES, block.isLittleEndian);
    const root = await readDirectory(block, rootOffset);
    if (!root) return NO_FINDING;

    const exifPointer = findPointer(root, EXIF_DIRECTORY_TAG);
    const exif = exifPointer ? await readDirectory(block, exifPointer.targetOffset) : null;
    const nextPointer = readInteger(root.trailerText, 0, POINTER_BYTES, block.isLittleEndian);
    const thumbnail = nextPointer > 0 ? await readDirectory(block, offset + nextPointer) : null;
    return mergeFindings([
      await inspectMakerNote(block, exif),
      await inspectGps(block, root),
      await inspectGps(block, exif),
      await inspectGps(block, thumbnail),
    ]);
  },
};
