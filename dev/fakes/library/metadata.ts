import fs from "node:fs";
import path from "node:path";

import ExifReader from "exifreader";
import sharp from "sharp";

import type { MediaType } from "../../../src/device/media";
import { decodeBmp } from "../pictures/bmp";
import { readMovieHeader } from "./movie-header";

export interface MediaMetadata {
  mediaType: MediaType;
  /** Pixels after rotation, or 0 when the file is unreadable. */
  width: number;
  height: number;
  /** Seconds. */
  duration: number;
  /** Epoch milliseconds, or null when the file has no embedded date. */
  captureTime: number | null;
}

// sharp caches by path, and a deleted asset's path can be reused for another picture.
sharp.cache(false);

const PHOTO_EXTENSION = /^\.(jpe?g|png|gif|webp|avif|hei[cf]|bmp|tiff?|dng)$/i;
const VIDEO_EXTENSION = /^\.(mp4|m4v|mov|webm|mkv|3gp)$/i;

/** Returns null when the extension of `filename` is not one that a media library indexes. */
export function getMediaType(filename: string): MediaType | null {
  const extension = path.extname(filename);
  if (PHOTO_EXTENSION.test(extension)) return "photo";
  return VIDEO_EXTENSION.test(extension) ? "video" : null;
}

/** A date without a UTC offset is in the local time zone. */
function readExifTime(exifBlock: Buffer): number | null {
  const tiffOffset = exifBlock.toString("latin1").search(/II|MM/);
  try {
    const { exif } = ExifReader.load(exifBlock.subarray(tiffOffset), { expanded: true });
    const [date = "", time = ""] = (exif?.DateTimeOriginal?.description ?? "").split(" ");
    const offset = /^[+-]\d\d:\d\d$/.exec(exif?.OffsetTimeOriginal?.description ?? "")?.[0] ?? "";
    const captureTime = Date.parse(`${date.replaceAll(":", "-")}T${time}${offset}`);
    return Number.isNaN(captureTime) ? null : captureTime;
  } catch {
    return null;
  }
}

async function readPhotoMetadata(filePath: string): Promise<MediaMetadata> {
  if (/\.bmp$/i.test(filePath)) {
    const { width, height } = decodeBmp(fs.readFileSync(filePath));
    return { mediaType: "photo", width, height, duration: 0, captureTime: null };
  }
  const image = sharp(filePath, { failOn: "none", limitInputPixels: false });
  const { autoOrient, exif } = await image.metadata();
  const captureTime = exif ? readExifTime(exif) : null;
  return { mediaType: "photo", ...autoOrient, duration: 0, captureTime };
}

async function readVideoMetadata(filePath: string): Promise<MediaMetadata> {
  const { ALL_FORMATS, FilePathSource, Input, Logging, LogLevel } = await import("mediabunny");
  // Its warnings concern audio codecs, which are not read here.
  Logging.level = LogLevel.Errors;
  const input = new Input({ source: new FilePathSource(filePath), formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error(`No video track in ${filePath}`);
    const { date } = await input.getMetadataTags();
    const header = readMovieHeader(filePath);
    return {
      mediaType: "video",
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      duration: header?.duration || (await track.computeDuration()),
      captureTime: date?.getTime() ?? header?.creationTime ?? null,
    };
  } finally {
    input.dispose();
  }
}

/** An unreadable file gets zero dimensions and stays listed, as in a phone's media database. */
export async function readMediaMetadata(
  filePath: string,
  mediaType = getMediaType(filePath) ?? "photo",
): Promise<MediaMetadata> {
  try {
    return await (mediaType === "video" ? readVideoMetadata : readPhotoMetadata)(filePath);
  } catch {
    return { mediaType, width: 0, height: 0, duration: 0, captureTime: null };
  }
}
