import { listBoxes } from "./boxes";
import type { ByteReader } from "./byte-reader";
import { toCoordinates } from "./coordinates";
import type { Coordinates } from "./coordinates";

/** A fragmented file has thousands of top-level boxes, all of them after "moov". */
const MAX_BOX_COUNT = 64;
const MAX_METADATA_BYTES = 1024 * 1024;
/** ISO 6709 in decimal degrees, such as "+48.8577+002.2950/". */
const LOCATION_PATTERN = /([+-]\d{1,2}\.\d+)([+-]\d{1,3}\.\d+)/;

/** Reads an MP4 or QuickTime file's location: Android writes it in "udta", and iOS in "meta". */
export async function readVideoCoordinates(reader: ByteReader): Promise<Coordinates | undefined> {
  const topLevelBoxes = await listBoxes(reader, 0, reader.sizeBytes, MAX_BOX_COUNT);
  const movie = topLevelBoxes.find((box) => box.type === "moov");
  if (!movie) return undefined;
  const movieBoxes = await listBoxes(reader, movie.payloadStart, movie.end, MAX_BOX_COUNT);
  for (const { type, payloadStart: start, end } of movieBoxes) {
    if (type !== "udta" && type !== "meta") continue;
    const payload = await reader.read(start, Math.min(end - start, MAX_METADATA_BYTES));
    const match = LOCATION_PATTERN.exec(new TextDecoder().decode(payload));
    if (match) return toCoordinates(Number(match[1]), Number(match[2]));
  }
  return undefined;
}
