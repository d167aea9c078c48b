import { getUtcOffsetMs } from "../../format/calendar";
import { formatLocalTimestamp } from "../../format/dates";
import type { Size } from "../geometry";
import { createIntegerField, createTextField, serializeTiff } from "./tiff-writer";
import type { ExifFields, Field } from "./tiff-writer";

// Only the tags listed here reach a copy. Others, such as MakerNote, can hold the unedited picture.
const COPIED_IMAGE_TAGS = { make: 0x010f, model: 0x0110, artist: 0x013b, copyright: 0x8298 };

const COPIED_EXIF_TAGS = {
  exposureTime: 0x829a,
  fNumber: 0x829d,
  exposureProgram: 0x8822,
  isoSpeed: 0x8827,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  dateTimeDigitized: 0x9004,
  offsetTime: 0x9010,
  offsetTimeOriginal: 0x9011,
  offsetTimeDigitized: 0x9012,
  shutterSpeed: 0x9201,
  aperture: 0x9202,
  exposureBias: 0x9204,
  meteringMode: 0x9207,
  flash: 0x9209,
  focalLength: 0x920a,
  subSecTimeOriginal: 0x9291,
  subSecTimeDigitized: 0x9292,
  colorSpace: 0xa001,
  exposureMode: 0xa402,
  whiteBalance: 0xa403,
  focalLengthIn35mmFilm: 0xa405,
  lensSpecification: 0xa432,
  lensMake: 0xa433,
  lensModel: 0xa434,
};

/** Every standard GPS tag, from GPSVersionID (0) to GPSHPositioningError, is copied. */
const LAST_GPS_TAG = 0x001f;
const ORIENTATION_TAG = 0x0112;
const PIXEL_WIDTH_TAG = 0xa002;
const PIXEL_HEIGHT_TAG = 0xa003;
const EXIF_DATE_PATTERN = /^[1-9]\d{3}\D\d\d\D\d\d/;

function selectFields(fields: Field[], allowedTags: Record<string, number>): Field[] {
  const tags = Object.values(allowedTags);
  return fields.filter(({ tag }) => tags.includes(tag));
}

function createDateFields(time: number): Field[] {
  const offsetMs = getUtcOffsetMs(time);
  const localTime = formatLocalTimestamp(time);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  const { dateTimeOriginal, offsetTimeOriginal } = COPIED_EXIF_TAGS;
  return [
    createTextField(dateTimeOriginal, localTime.replaceAll("-", ":").replace("T", " ")),
    createTextField(offsetTimeOriginal, `${offsetMs < 0 ? "-" : "+"}${offset}`),
  ];
}

/** The system dates a file with no capture date at its import, away from its original. */
function ensureCaptureDate(fields: Field[], creationTime: number): Field[] {
  const date = fields.find(({ tag }) => tag === COPIED_EXIF_TAGS.dateTimeOriginal);
  if (date && EXIF_DATE_PATTERN.test(date.value)) return fields;
  const dateFields = createDateFields(creationTime);
  const dateTags = dateFields.map(({ tag }) => tag);
  return [...fields.filter(({ tag }) => !dateTags.includes(tag)), ...dateFields];
}

/**
 * Returns the EXIF of an upright copy, as Latin-1 text. `creationTime` is used when `source` has no
 * capture date.
 */
export function buildCopyExif(
  source: ExifFields,
  { width, height }: Size,
  creationTime: number,
): string {
  const { isLittleEndian } = source;
  return serializeTiff({
    isLittleEndian,
    image: [
      ...selectFields(source.image, COPIED_IMAGE_TAGS),
      createIntegerField(ORIENTATION_TAG, "short", 1, isLittleEndian),
    ],
    exif: [
      ...ensureCaptureDate(selectFields(source.exif, COPIED_EXIF_TAGS), creationTime),
      createIntegerField(PIXEL_WIDTH_TAG, "long", width, isLittleEndian),
      createIntegerField(PIXEL_HEIGHT_TAG, "long", height, isLittleEndian),
    ],
    gps: source.gps.filter(({ tag }) => tag <= LAST_GPS_TAG),
  });
}
