import { concatBytes, createDataView } from "../../bytes";

export interface JpegSegment {
  marker: number;
  /** Excludes the marker and the length field. */
  payload: Uint8Array;
}

interface JpegHeader {
  segments: JpegSegment[];
  /** The offset of the first start-of-scan marker. */
  scanOffset: number;
}

export interface JpegMetadata {
  /** A TIFF structure. */
  exif: Uint8Array | null;
  /** Null keeps the profile that the file already has. */
  iccProfile: Uint8Array | null;
}

const START_OF_IMAGE = Uint8Array.of(0xff, 0xd8);
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const START_OF_SCAN = 0xda;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const APP14_ADOBE = 0xee;
const COMPONENT_COUNT_OFFSET = 5;

const EXIF_PREFIX = new TextEncoder().encode("Exif\0\0");
const ICC_PREFIX = new TextEncoder().encode("ICC_PROFILE\0");
/** The prefix, a sequence number and a segment count. */
const ICC_HEADER_BYTES = ICC_PREFIX.length + 2;
const MAX_ICC_CHUNK_BYTES = 65_533 - ICC_HEADER_BYTES;

function startsWithBytes(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

export function isJpeg(bytes: Uint8Array): boolean {
  return startsWithBytes(bytes, START_OF_IMAGE);
}

/** Parses the segments before the image data in the output of a native JPEG encoder. */
export function parseJpegHeader(bytes: Uint8Array): JpegHeader {
  const view = createDataView(bytes);
  const segments: JpegSegment[] = [];
  let offset = START_OF_IMAGE.length;
  while (offset + 4 <= bytes.length && bytes[offset] === 0xff) {
    const marker = view.getUint8(offset + 1);
    if (marker === START_OF_SCAN) return { segments, scanOffset: offset };
    const end = offset + 2 + view.getUint16(offset + 2);
    segments.push({ marker, payload: bytes.subarray(offset + 4, end) });
    offset = end;
  }
  throw new Error(`Expected a JPEG marker at offset ${offset} of ${bytes.length} bytes.`);
}

/** False for grayscale and CMYK, and when an Adobe segment declares the color transform. */
export function isPlainYCbCr(segments: readonly JpegSegment[]): boolean {
  const frame = segments.find(({ marker }) => START_OF_FRAME_MARKERS.includes(marker));
  const hasAdobeSegment = segments.some(({ marker }) => marker === APP14_ADOBE);
  return frame?.payload[COMPONENT_COUNT_OFFSET] === 3 && !hasAdobeSegment;
}

function isIccSegment({ marker, payload }: JpegSegment): boolean {
  return marker === APP2 && startsWithBytes(payload, ICC_PREFIX);
}

export function extractIccProfile(segments: readonly JpegSegment[]): Uint8Array | null {
  const chunks = segments
    .filter(isIccSegment)
    .map(({ payload }) => payload.subarray(ICC_HEADER_BYTES));
  return chunks.length > 0 ? concatBytes(...chunks) : null;
}

function createIccSegments(profile: Uint8Array): JpegSegment[] {
  const count = Math.ceil(profile.length / MAX_ICC_CHUNK_BYTES);
  return Array.from({ length: count }, (_, index) => {
    const chunk = profile.subarray(index * MAX_ICC_CHUNK_BYTES, (index + 1) * MAX_ICC_CHUNK_BYTES);
    const payload = concatBytes(ICC_PREFIX, Uint8Array.of(index + 1, count), chunk);
    return { marker: APP2, payload };
  });
}

function serializeSegment({ marker, payload }: JpegSegment): Uint8Array {
  const length = payload.length + 2;
  return concatBytes(Uint8Array.of(0xff, marker, length >> 8, length & 0xff), payload);
}

/** Returns the bytes before the image data, with `metadata` in place of every metadata segment. */
export function buildJpegHeader(
  segments: readonly JpegSegment[],
  { exif, iccProfile }: JpegMetadata,
): Uint8Array {
  const outputSegments = [
    ...(exif ? [{ marker: APP1, payload: concatBytes(EXIF_PREFIX, exif) }] : []),
    ...(iccProfile ? createIccSegments(iccProfile) : segments.filter(isIccSegment)),
    ...segments.filter(({ marker }) => marker < APP0 || marker === APP14_ADOBE),
  ];
  return concatBytes(START_OF_IMAGE, ...outputSegments.map(serializeSegment));
}
