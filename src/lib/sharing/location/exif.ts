import { encodeInteger, readInteger } from "../../metadata/text-reader";
import {
  COUNT_BYTES,
  ENTRY_BYTES,
  EXIF_DIRECTORY_TAG,
  findPointer,
  GPS_DIRECTORY_TAG,
  isNonZeroCoordinate,
  openBlock,
  POINTER_BYTES,
  readDirectory,
  readLinkedDirectory,
  readRootDirectory,
  TIFF_SIGNATURES,
} from "../../metadata/tiff";
import type { Directory, Entry, TiffBlock } from "../../metadata/tiff";
import { createZeroPatch, mergeFindings, NO_FINDING, UNPATCHABLE_FINDING } from "./finding";
import type { Detector, Finding, Patch } from "./finding";

const MAKER_NOTE_TAG = 0x927c;

function removeEntry(block: TiffBlock, directory: Directory, removedEntry: Entry): Patch {
  const entries = directory.entries.filter((entry) => entry !== removedEntry);
  const parts = [
    encodeInteger(entries.length, COUNT_BYTES, block.isLittleEndian),
    ...entries.map((entry) => entry.text),
    directory.trailerText,
    "\0".repeat(ENTRY_BYTES),
  ];
  return { offset: directory.offset, text: parts.join("") };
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
  signatures: TIFF_SIGNATURES,
  async inspectBlock(reader, offset) {
    const block = await openBlock(reader, offset);
    const root = await readRootDirectory(block);
    if (!root) return NO_FINDING;

    const exif = await readLinkedDirectory(block, root, EXIF_DIRECTORY_TAG);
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
