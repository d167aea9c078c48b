import { createHash } from "node:crypto";
import { mkdtemp, readdir, readFile, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import ExifReader from "exifreader";
import { beforeAll, expect, test } from "vitest";

import { generateSampleLibrary } from "./generate-sample-library";

/** Just after midnight on a leap day: the hardest time for "today" and for anniversaries. */
const NOW = new Date(2028, 1, 29, 0, 3);
const files: { filename: string; date: Date; bytes: Buffer }[] = [];

beforeAll(async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "glassine-samples-"));
  await generateSampleLibrary(outputDirectory, NOW);
  for (const albumName of await readdir(outputDirectory)) {
    for (const filename of await readdir(path.join(outputDirectory, albumName))) {
      const filePath = path.join(outputDirectory, albumName, filename);
      files.push({ filename, date: (await stat(filePath)).mtime, bytes: await readFile(filePath) });
    }
  }
  await rm(outputDirectory, { recursive: true });
}, 180_000);

test("dates no file after now", () => {
  expect(files.filter(({ date }) => date > NOW).map(({ filename }) => filename)).toEqual([]);
});

test("includes today's month and day in three earlier years", () => {
  const anniversaries = files.filter(({ date }) => date.getMonth() === 1 && date.getDate() === 29);
  expect(new Set(anniversaries.map(({ date }) => date.getFullYear()))).toEqual(
    new Set([2024, 2020, 2016]),
  );
});

test("writes the same capture time to a photo's EXIF and its filename", () => {
  const photo = files.find(({ filename }) => filename.startsWith("PANO_"))!;
  const captureTime = ExifReader.load(photo.bytes).DateTimeOriginal!.description;
  expect(photo.filename).toBe(`PANO_${captureTime.replaceAll(":", "").replace(" ", "_")}.jpg`);
});

test("includes five exact copies", () => {
  const hashes = new Set(
    files.map(({ bytes }) => createHash("sha256").update(bytes).digest("hex")),
  );
  expect(files.length - hashes.size).toBe(5);
});

test("includes one photo of at least 10 MiB", () => {
  expect(files.filter(({ bytes }) => bytes.length >= 10 * 2 ** 20).length).toBe(1);
});
