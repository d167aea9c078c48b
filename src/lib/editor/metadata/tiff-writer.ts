import { encodeInteger } from "../../metadata/text-reader";
import {
  COUNT_BYTES,
  ENTRY_BYTES,
  EXIF_DIRECTORY_TAG,
  GPS_DIRECTORY_TAG,
  POINTER_BYTES,
  TIFF_SIGNATURES,
} from "../../metadata/tiff";

/** A directory entry with its value, which is Latin-1 text in the byte order of its structure. */
export interface Field {
  tag: number;
  type: number;
  count: number;
  value: string;
}

/** The directories that describe the main image. IFD1, which holds the thumbnail, is not one. */
export interface ExifFields {
  isLittleEndian: boolean;
  image: Field[];
  exif: Field[];
  gps: Field[];
}

const HEADER_BYTES = 8;
const FIELD_TYPES = { ascii: 2, short: 3, long: 4 } as const;

export function createTextField(tag: number, text: string): Field {
  return { tag, type: FIELD_TYPES.ascii, count: text.length + 1, value: `${text}\0` };
}

export function createIntegerField(
  tag: number,
  type: "short" | "long",
  integer: number,
  isLittleEndian: boolean,
): Field {
  const value = encodeInteger(integer, type === "short" ? 2 : 4, isLittleEndian);
  return { tag, type: FIELD_TYPES[type], count: 1, value };
}

/** Serializes a directory and its values for position `offset`. It links to no next directory. */
function serializeDirectory(fields: Field[], offset: number, isLittleEndian: boolean): string {
  const encodeShort = (value: number): string => encodeInteger(value, 2, isLittleEndian);
  const encodeLong = (value: number): string => encodeInteger(value, 4, isLittleEndian);
  const valuesOffset = offset + COUNT_BYTES + fields.length * ENTRY_BYTES + POINTER_BYTES;
  const sortedFields = [...fields].sort((first, second) => first.tag - second.tag);
  let entries = "";
  let values = "";
  for (const { tag, type, count, value } of sortedFields) {
    entries += encodeShort(tag) + encodeShort(type) + encodeLong(count);
    if (value.length <= POINTER_BYTES) {
      entries += value.padEnd(POINTER_BYTES, "\0");
    } else {
      entries += encodeLong(valuesOffset + values.length);
      // TIFF requires even offsets.
      values += value.length % 2 === 0 ? value : `${value}\0`;
    }
  }
  return encodeShort(fields.length) + entries + encodeLong(0) + values;
}

/** Returns a TIFF structure as Latin-1 text. `image` must not contain directory pointers. */
export function serializeTiff({ isLittleEndian, image, exif, gps }: ExifFields): string {
  const hasGps = gps.length > 0;

  function serializeRoot(exifOffset: number, gpsOffset: number): string {
    const pointers = [createIntegerField(EXIF_DIRECTORY_TAG, "long", exifOffset, isLittleEndian)];
    if (hasGps)
      pointers.push(createIntegerField(GPS_DIRECTORY_TAG, "long", gpsOffset, isLittleEndian));
    return serializeDirectory([...image, ...pointers], HEADER_BYTES, isLittleEndian);
  }

  // The size of the root directory does not depend on the values of its pointers.
  const exifOffset = HEADER_BYTES + serializeRoot(0, 0).length;
  const exifText = serializeDirectory(exif, exifOffset, isLittleEndian);
  const gpsOffset = exifOffset + exifText.length;
  return [
    TIFF_SIGNATURES[isLittleEndian ? 0 : 1],
    encodeInteger(HEADER_BYTES, POINTER_BYTES, isLittleEndian),
    serializeRoot(exifOffset, gpsOffset),
    exifText,
    hasGps ? serializeDirectory(gps, gpsOffset, isLittleEndian) : "",
  ].join("");
}
