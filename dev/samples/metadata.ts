import type { Exif } from "sharp";

/** Seconds from the MP4 epoch (1904) to the Unix epoch. */
const MP4_EPOCH_OFFSET_SECONDS = 2_082_844_800;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

function joinPadded(values: number[], separator: string): string {
  return values.map((value) => String(value).padStart(2, "0")).join(separator);
}

function formatDate(date: Date, separator: string): string {
  return joinPadded([date.getFullYear(), date.getMonth() + 1, date.getDate()], separator);
}

function formatTime(date: Date, separator: string): string {
  return joinPadded([date.getHours(), date.getMinutes(), date.getSeconds()], separator);
}

export function formatClock(date: Date): string {
  return joinPadded([date.getHours(), date.getMinutes()], ":");
}

/** Returns a name such as `IMG_20240314_091502.jpg`, in local time. */
export function formatFilename(prefix: string, date: Date, extension: string): string {
  return `${prefix}_${formatDate(date, "")}_${formatTime(date, "")}.${extension}`;
}

function formatUtcOffset(date: Date): string {
  const minutes = Math.abs(date.getTimezoneOffset());
  const sign = date.getTimezoneOffset() > 0 ? "-" : "+";
  return sign + joinPadded([Math.floor(minutes / 60), minutes % 60], ":");
}

/** Formats the magnitude of `degrees` as EXIF rationals: degrees, minutes and seconds. */
function formatAngle(degrees: number): string {
  const seconds = Math.round(Math.abs(degrees) * 3600);
  return `${Math.floor(seconds / 3600)}/1 ${Math.floor(seconds / 60) % 60}/1 ${seconds % 60}/1`;
}

export function createExif(date: Date, isLowLight: boolean, coordinates?: Coordinates): Exif {
  return {
    IFD0: { Make: "Glassine", Model: "Sample Camera" },
    IFD2: {
      DateTimeOriginal: `${formatDate(date, ":")} ${formatTime(date, ":")}`,
      OffsetTimeOriginal: formatUtcOffset(date),
      ExposureTime: isLowLight ? "1/4" : "1/640",
      ISOSpeedRatings: isLowLight ? "1600" : "50",
      FNumber: "18/10",
      FocalLength: "68/10",
    },
    ...(coordinates && {
      IFD3: {
        GPSLatitudeRef: coordinates.latitude < 0 ? "S" : "N",
        GPSLatitude: formatAngle(coordinates.latitude),
        GPSLongitudeRef: coordinates.longitude < 0 ? "W" : "E",
        GPSLongitude: formatAngle(coordinates.longitude),
      },
    }),
  };
}

/** Overwrites the creation and modification times in the version 0 `mvhd` box of `mp4`. */
export function setMp4Date(mp4: Buffer, date: Date): void {
  const seconds = Math.floor(date.getTime() / 1000) + MP4_EPOCH_OFFSET_SECONDS;
  const typeOffset = mp4.indexOf("mvhd");
  mp4.writeUInt32BE(seconds, typeOffset + 8);
  mp4.writeUInt32BE(seconds, typeOffset + 12);
}
