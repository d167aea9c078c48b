import type { Device } from "../../../device/device";
import type { FileReader } from "../../../device/files";
import type { MediaType } from "../../../device/media";
import { streamChunks } from "../../files/file-io";
import { listBoxes } from "../../metadata/boxes";
import { createTextReader } from "../../metadata/text-reader";
import type { TextReader } from "../../metadata/text-reader";
import { exifDetector } from "./exif";
import { mergeFindings, UNPATCHABLE_FINDING } from "./finding";
import type { Detector, Finding, Patch } from "./finding";
import { iptcDetector } from "./iptc";
import { matroskaDetector, metadataKeysDetector, userDataDetector } from "./movie";
import { extendedXmpDetector, xmpDetector } from "./xmp";

const unpatchableDetector: Detector = {
  signatures: [
    // PNG text chunks that are compressed or written in hexadecimal.
    "Raw profile type exif",
    "Raw profile type APP1",
    "Raw profile type xmp",
    "zTXtXML:com.adobe.xmp",
    "iTXtXML:com.adobe.xmp\0\x01",
    // Tracks that record a route: GoPro, 360° cameras, DJI, dashcams and QuickTime.
    "gpmd\0\0\0\0\0\0",
    "camm\0\0\0\0\0\0",
    "djmd\0\0\0\0\0\0",
    "DJI.Subtitle",
    "gps \0\0\x01\x01",
    "keydmdtacom.apple.quicktime.location",
  ],
  inspectBlock: async () => UNPATCHABLE_FINDING,
};

const DETECTORS = [
  exifDetector,
  xmpDetector,
  extendedXmpDetector,
  iptcDetector,
  userDataDetector,
  metadataKeysDetector,
  unpatchableDetector,
];
const OVERLAP_BYTES = Math.max(
  ...DETECTORS.flatMap(({ signatures }) => signatures.map(({ length }) => length)),
);

const HEADER_BYTES = 12;
/** JPEG, GIF, WebP, and the brands of HEIF and AVIF. */
const PATCHABLE_PHOTO_PATTERN = /^(?:\xFF\xD8|GIF8|RIFF.{4}WEBP|.{4}ftyp(?:he|mif|msf|avi))/s;
const MOVIE_PATTERN = /^.{4}(?:ftyp|moov|mdat|wide|free)/s;
const MATROSKA_SIGNATURE = "\x1A\x45\xDF\xA3";
const PNG_SIGNATURE = "\x89PNG";

export type LocationRemoval =
  | { method: "patch"; patches: readonly Patch[] }
  | { method: "reencode"; format: "jpeg" | "png" }
  | { method: "unsupported" };

export interface LocationScan {
  /** "possible" means that the file has metadata of a kind that is not decoded. */
  presence: "found" | "possible" | "notFound";
  removal: LocationRemoval;
}

interface ByteRange {
  start: number;
  end: number;
}

/** Resolves to everything but the movie's media data, which can be gigabytes. */
async function listMetadataRanges(reader: TextReader): Promise<ByteRange[]> {
  const ranges: ByteRange[] = [];
  let start = 0;
  for (const box of await listBoxes(reader, 0, reader.sizeBytes)) {
    if (box.type !== "mdat") continue;
    ranges.push({ start, end: box.start });
    start = box.end;
  }
  return [...ranges, { start, end: reader.sizeBytes }];
}

async function inspectChunk(
  reader: TextReader,
  { signatures, inspectBlock }: Detector,
  text: string,
  offset: number,
): Promise<Finding> {
  const findings: Finding[] = [];
  for (const signature of signatures) {
    let index = text.indexOf(signature);
    while (index >= 0) {
      findings.push(await inspectBlock(reader, offset + index));
      index = text.indexOf(signature, index + 1);
    }
  }
  return mergeFindings(findings);
}

function chooseRemoval(
  mediaType: MediaType,
  header: string,
  { patches }: Finding,
): LocationRemoval {
  if (mediaType === "video") {
    return patches ? { method: "patch", patches } : { method: "unsupported" };
  }
  if (header.startsWith(PNG_SIGNATURE)) {
    // A patch would invalidate the checksum of its chunk.
    return patches?.length === 0
      ? { method: "patch", patches }
      : { method: "reencode", format: "png" };
  }
  return patches && PATCHABLE_PHOTO_PATTERN.test(header)
    ? { method: "patch", patches }
    : { method: "reencode", format: "jpeg" };
}

function getPresence({ hasCoordinates, patches }: Finding): LocationScan["presence"] {
  if (hasCoordinates) return "found";
  return patches ? "notFound" : "possible";
}

/**
 * Finds location metadata by searching the file for signatures instead of following its container
 * structure, so that embedded previews, gain maps and motion clips are covered too.
 */
export async function scanLocation(
  { encoding, system }: Device,
  fileReader: FileReader,
  mediaType: MediaType,
  signal?: AbortSignal,
): Promise<LocationScan> {
  const reader = createTextReader(encoding, fileReader);
  const header = await reader.readText(0, HEADER_BYTES);
  const isVideo = mediaType === "video";
  const isMovie = isVideo && MOVIE_PATTERN.test(header);
  const isMatroska = header.startsWith(MATROSKA_SIGNATURE);
  if (isVideo && !isMovie && !isMatroska) {
    return { presence: "possible", removal: { method: "unsupported" } };
  }

  const findings: Finding[] = [];
  const detectors = isMatroska ? [matroskaDetector] : DETECTORS;
  const ranges = isMovie ? await listMetadataRanges(reader) : [{ start: 0, end: reader.sizeBytes }];
  for (const range of ranges) {
    let offset = range.start;
    // A signature can span two chunks. One that is found twice yields the same patches twice.
    let overlap = "";
    async function handleChunk(chunk: Uint8Array): Promise<void> {
      const text = overlap + encoding.decodeLatin1(chunk);
      for (const detector of detectors) {
        findings.push(await inspectChunk(reader, detector, text, offset - overlap.length));
      }
      overlap = text.slice(-OVERLAP_BYTES);
      offset += chunk.length;
    }
    await streamChunks(system, fileReader, handleChunk, { ...range, signal });
  }
  const finding = mergeFindings(findings);
  return { presence: getPresence(finding), removal: chooseRemoval(mediaType, header, finding) };
}
