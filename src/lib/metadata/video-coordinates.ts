import type { ByteReader } from "./byte-reader";
import { toCoordinates } from "./coordinates";
import type { Coordinates } from "./coordinates";

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** A fragmented file has thousands of top-level boxes, all of them after "moov". */
const MAX_BOX_COUNT = 64;
const MAX_METADATA_BYTES = 1024 * 1024;
/** ISO 6709 in decimal degrees, such as "+48.8577+002.2950/". */
const LOCATION_PATTERN = /([+-]\d{1,2}\.\d+)([+-]\d{1,3}\.\d+)/;

/** An ISO BMFF box. `start` and `end` are the file offsets of its payload. */
interface Box {
  type: string;
  start: number;
  end: number;
}

async function listBoxes(reader: ByteReader, start: number, end: number): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = start;
  while (offset + LARGE_HEADER_BYTES <= end && boxes.length < MAX_BOX_COUNT) {
    const header = await reader.read(offset, LARGE_HEADER_BYTES);
    const view = new DataView(header.buffer, header.byteOffset, header.length);
    const isLarge = view.getUint32(0) === 1;
    const headerBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
    // A size of 0 extends the box to the end of its parent.
    const sizeBytes = isLarge ? Number(view.getBigUint64(8)) : view.getUint32(0) || end - offset;
    if (sizeBytes < headerBytes) break;
    boxes.push({
      type: new TextDecoder().decode(header.subarray(4, HEADER_BYTES)),
      start: offset + headerBytes,
      end: Math.min(offset + sizeBytes, end),
    });
    offset += sizeBytes;
  }
  return boxes;
}

/** Reads an MP4 or QuickTime file's location: Android writes it in "udta", and iOS in "meta". */
export async function readVideoCoordinates(reader: ByteReader): Promise<Coordinates | undefined> {
  const movie = (await listBoxes(reader, 0, reader.sizeBytes)).find((box) => box.type === "moov");
  if (!movie) return undefined;
  for (const { type, start, end } of await listBoxes(reader, movie.start, movie.end)) {
    if (type !== "udta" && type !== "meta") continue;
    const payload = await reader.read(start, Math.min(end - start, MAX_METADATA_BYTES));
    const match = LOCATION_PATTERN.exec(new TextDecoder().decode(payload));
    if (match) return toCoordinates(Number(match[1]), Number(match[2]));
  }
  return undefined;
}
