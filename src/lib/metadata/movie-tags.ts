import { ITEM_HEADER_BYTES, KEYS_HEADER_BYTES, listBoxes } from "./boxes";
import type { Box } from "./boxes";
import type { ByteReader } from "./byte-reader";
import { toCoordinates } from "./coordinates";
import type { Coordinates } from "./coordinates";
import { readInteger } from "./text-reader";

/** A fragmented file has thousands of top-level boxes, all of them after "moov". */
const MAX_BOX_COUNT = 64;
const MAX_METADATA_BYTES = 1024 * 1024;
/** The length and language that precede the text of a "udta" entry. */
const USER_TEXT_HEADER_BYTES = 4;
/** ISO 6709 in decimal degrees, such as "+48.8577+002.2950/". */
const LOCATION_PATTERN = /([+-]\d{1,2}\.\d+)([+-]\d{1,3}\.\d+)/;

interface MovieTags {
  make?: string;
  model?: string;
  coordinates?: Coordinates;
}

/** Keyed by the box types of "udta" and the key names of "meta". */
const CAMERA_FIELDS = new Map<string, "make" | "model">([
  ["\xA9mak", "make"],
  ["\xA9mod", "model"],
  ["com.apple.quicktime.make", "make"],
  ["com.apple.quicktime.model", "model"],
  ["com.android.manufacturer", "make"],
  ["com.android.model", "model"],
]);

/** `start` and `end` are the file offsets of the tag's value. */
interface TagRange {
  name: string;
  start: number;
  end: number;
}

async function readText(reader: ByteReader, start: number, end: number): Promise<string> {
  const byteCount = Math.max(0, Math.min(end - start, MAX_METADATA_BYTES));
  return new TextDecoder().decode(await reader.read(start, byteCount));
}

function listChildren(reader: ByteReader, parent: Box): Promise<Box[]> {
  return listBoxes(reader, parent.payloadStart, parent.end, MAX_BOX_COUNT);
}

async function listTagRanges(reader: ByteReader, container: Box): Promise<TagRange[]> {
  const children = await listChildren(reader, container);
  const keysBox = children.find((box) => box.type === "keys");
  const listBox = children.find((box) => box.type === "ilst");
  if (!keysBox || !listBox) {
    return children.map(({ type, payloadStart, end }) => ({
      name: type,
      start: payloadStart + USER_TEXT_HEADER_BYTES,
      end,
    }));
  }

  const keys = await listBoxes(
    reader,
    keysBox.start + KEYS_HEADER_BYTES,
    keysBox.end,
    MAX_BOX_COUNT,
  );
  const ranges: TagRange[] = [];
  for (const item of await listChildren(reader, listBox)) {
    // An item's type is the 1-based index of its key.
    const key = keys[readInteger(item.type, 0, item.type.length) - 1];
    if (!key) continue;
    const name = await readText(reader, key.payloadStart, key.end);
    ranges.push({ name, start: item.start + ITEM_HEADER_BYTES, end: item.end });
  }
  return ranges;
}

/** Reads an MP4 or QuickTime file's tags, which phones write in "udta", in "meta" or in both. */
export async function readMovieTags(reader: ByteReader): Promise<MovieTags> {
  const topLevelBoxes = await listBoxes(reader, 0, reader.sizeBytes, MAX_BOX_COUNT);
  const movie = topLevelBoxes.find((box) => box.type === "moov");
  const tags: MovieTags = {};
  for (const box of movie ? await listChildren(reader, movie) : []) {
    if (box.type !== "udta" && box.type !== "meta") continue;
    const location = LOCATION_PATTERN.exec(await readText(reader, box.payloadStart, box.end));
    if (location) tags.coordinates ??= toCoordinates(Number(location[1]), Number(location[2]));
    for (const { name, start, end } of await listTagRanges(reader, box)) {
      const field = CAMERA_FIELDS.get(name);
      if (field) tags[field] = await readText(reader, start, end);
    }
  }
  return tags;
}
