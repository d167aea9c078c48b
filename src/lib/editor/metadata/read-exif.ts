import type { Encoding } from "../../../device/encoding";
import type { ByteReader } from "../../metadata/byte-reader";
import { readExifTags } from "../../metadata/exif-tags";
import { createTextReader } from "../../metadata/text-reader";
import {
  EXIF_DIRECTORY_TAG,
  GPS_DIRECTORY_TAG,
  isNonZeroCoordinate,
  openBlock,
  POINTER_BYTES,
  readLinkedDirectory,
  readRootDirectory,
  TIFF_SIGNATURES,
} from "../../metadata/tiff";
import type { Directory, Entry, TiffBlock } from "../../metadata/tiff";
import type { ExifFields, Field } from "./tiff-writer";

/** A container puts its own chunk header, and often "Exif\0\0", before the TIFF structure. */
const BLOCK_PREFIX_BYTES = 32;
/** Longer than any descriptive field, and small enough that all fields fit one JPEG segment. */
const MAX_VALUE_BYTES = 512;
const NO_FIELDS: ExifFields = { isLittleEndian: false, image: [], exif: [], gps: [] };

/** A TIFF or DNG file has no separate EXIF block, so its structure starts at offset 0. */
async function findTiffBlock(encoding: Encoding, reader: ByteReader): Promise<TiffBlock | null> {
  const { metadataRange } = await readExifTags(reader);
  const blockStart = metadataRange?.blocks.find(({ type }) => type === "exif")?.start ?? 0;
  const textReader = createTextReader(encoding, reader);
  const prefix = await textReader.readText(blockStart, BLOCK_PREFIX_BYTES);
  const signature = TIFF_SIGNATURES.find((candidate) => prefix.includes(candidate));
  return signature ? openBlock(textReader, blockStart + prefix.indexOf(signature)) : null;
}

/** Resolves to null for a value that is empty, oversized or out of bounds. */
async function readValue({ reader, end }: TiffBlock, entry: Entry): Promise<string | null> {
  const { text, valueBytes, targetOffset } = entry;
  if (valueBytes === 0 || valueBytes > MAX_VALUE_BYTES) return null;
  if (valueBytes <= POINTER_BYTES) return text.slice(-POINTER_BYTES).slice(0, valueBytes);
  return targetOffset + valueBytes <= end ? reader.readText(targetOffset, valueBytes) : null;
}

async function readFields(block: TiffBlock, directory: Directory | null): Promise<Field[]> {
  const fieldsByTag = new Map<number, Field>();
  for (const entry of directory?.entries ?? []) {
    const { tag, type, count } = entry;
    const value = fieldsByTag.has(tag) ? null : await readValue(block, entry);
    if (value !== null) fieldsByTag.set(tag, { tag, type, count, value });
  }
  return [...fieldsByTag.values()];
}

async function readGpsFields(block: TiffBlock, directory: Directory | null): Promise<Field[]> {
  const checks = directory?.entries.map((entry) => isNonZeroCoordinate(block, entry)) ?? [];
  return (await Promise.all(checks)).includes(true) ? readFields(block, directory) : [];
}

/** Reads the EXIF of a JPEG, HEIC, AVIF, WebP, PNG or TIFF file. A damaged directory is empty. */
export async function readExifFields(encoding: Encoding, reader: ByteReader): Promise<ExifFields> {
  const block = await findTiffBlock(encoding, reader);
  if (!block) return NO_FIELDS;
  const root = await readRootDirectory(block);
  return {
    isLittleEndian: block.isLittleEndian,
    image: await readFields(block, root),
    exif: await readFields(block, await readLinkedDirectory(block, root, EXIF_DIRECTORY_TAG)),
    gps: await readGpsFields(block, await readLinkedDirectory(block, root, GPS_DIRECTORY_TAG)),
  };
}
