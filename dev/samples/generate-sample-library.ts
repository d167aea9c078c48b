import { mkdir, readFile, utimes, writeFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import {
  type Album,
  ALBUMS,
  type Clip,
  CLIPS,
  type PhotoSeries,
  type RelativeDay,
  type Screenshot,
  SCREENSHOTS,
} from "./catalog";
import { Random } from "./drawing/random";
import { createExif, formatClock, formatFilename, setMp4Date } from "./metadata";
import { renderSeries } from "./render-series";
import { drawScreenshot } from "./scenes/screenshot";

const SECONDS_PER_DAY = 86_400;
const PHOTO_INTERVAL_SECONDS = 47;
const BURST_INTERVAL_SECONDS = 1;
const COPY_DELAY_SECONDS = 600;

interface SampleFile {
  albumName: string;
  filename: string;
  date: Date;
  bytes: Buffer;
}

function addSeconds(date: Date, seconds: number): Date {
  return new Date(date.getTime() + seconds * 1000);
}

/** Returns a local time within `hour` on `day`, early enough that its copies precede `now`. */
function chooseDate(
  { yearsAgo = 0, daysAgo = 0 }: RelativeDay,
  hour: number,
  now: Date,
  random: Random,
): Date {
  // February 29 recurs only in leap years.
  const yearStep = now.getMonth() === 1 && now.getDate() === 29 ? 4 : 1;
  const date = new Date(
    now.getFullYear() - yearsAgo * yearStep,
    now.getMonth(),
    now.getDate() - daysAgo,
  );
  // Today's schedule is compressed into the part of the day that has elapsed.
  const elapsedSeconds = (now.getTime() - date.getTime()) / 1000;
  const seconds =
    random.nextFloat(hour, hour + 1) * 3600 * Math.min(1, elapsedSeconds / SECONDS_PER_DAY);
  date.setSeconds(Math.floor(Math.min(seconds, elapsedSeconds - COPY_DELAY_SECONDS - hour)));
  return date;
}

async function createCopies(original: SampleFile, series: PhotoSeries): Promise<SampleFile[]> {
  const date = addSeconds(original.date, COPY_DELAY_SECONDS);
  const copies = (series.copiedTo ?? []).map((albumName, index) => ({
    albumName,
    filename: original.filename.replace(".jpg", ` (${index + 1}).jpg`),
    date,
    bytes: original.bytes,
  }));
  if (series.resizedTo === undefined) return copies;
  const bytes = await sharp(original.bytes).resize(800).jpeg({ quality: 70 }).toBuffer();
  return [
    ...copies,
    { albumName: series.resizedTo, filename: formatFilename("received", date, "jpg"), date, bytes },
  ];
}

async function createPhotos(
  album: Album,
  series: PhotoSeries,
  now: Date,
  random: Random,
): Promise<SampleFile[]> {
  const startDate = chooseDate(series, series.lighting.hour, now, random);
  const interval = series.mode === "burst" ? BURST_INTERVAL_SECONDS : PHOTO_INTERVAL_SECONDS;
  const prefix = series.mode === "panorama" ? "PANO" : "IMG";
  const files = renderSeries(series, random).map(async (image, index) => {
    const date = addSeconds(startDate, index * interval);
    const exif = createExif(date, series.lighting.sunElevation < 0, album.coordinates);
    const bytes = await image.withExif(exif).toBuffer();
    const photo = {
      albumName: album.name,
      filename: formatFilename(prefix, date, "jpg"),
      date,
      bytes,
    };
    return index === 0 ? [photo, ...(await createCopies(photo, series))] : [photo];
  });
  return (await Promise.all(files)).flat();
}

async function createScreenshot(
  screenshot: Screenshot,
  now: Date,
  random: Random,
): Promise<SampleFile> {
  const date = chooseDate(screenshot, screenshot.hour, now, random);
  const bytes = await drawScreenshot(screenshot, formatClock(date), random).png().toBuffer();
  return {
    albumName: "Screenshots",
    filename: formatFilename("Screenshot", date, "png"),
    date,
    bytes,
  };
}

async function createVideo(clip: Clip, now: Date, random: Random): Promise<SampleFile> {
  const date = chooseDate(clip, clip.hour, now, random);
  const bytes = await readFile(path.join(__dirname, "clips", clip.filename));
  setMp4Date(bytes, date);
  return { albumName: clip.albumName, filename: formatFilename("VID", date, "mp4"), date, bytes };
}

async function writeSampleFile(outputDirectory: string, file: SampleFile): Promise<void> {
  const filePath = path.join(outputDirectory, file.albumName, file.filename);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, file.bytes);
  await utimes(filePath, file.date, file.date);
}

/** Writes a camera roll that ends at `now` into `outputDirectory`, one subdirectory per album. */
export async function generateSampleLibrary(outputDirectory: string, now: Date): Promise<void> {
  const allSeries = ALBUMS.flatMap((album) => album.series.map((series) => ({ album, series })));
  // sharp encodes each series on its own threads while this thread draws the next one.
  const files = await Promise.all([
    ...SCREENSHOTS.map((screenshot, seed) => createScreenshot(screenshot, now, new Random(seed))),
    ...CLIPS.map((clip, seed) => createVideo(clip, now, new Random(seed))),
    ...allSeries.map(({ album, series }, seed) =>
      createPhotos(album, series, now, new Random(seed)),
    ),
  ]);
  await Promise.all(files.flat().map((file) => writeSampleFile(outputDirectory, file)));
}
