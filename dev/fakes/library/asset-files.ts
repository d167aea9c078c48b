import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { CodedError } from "../../../src/device/errors";
import { joinUri } from "../../../src/device/uri";
import { createPaddedUri, findUnusedFilename } from "../world/disk";
import { writeFileAtomically } from "../world/json-file";
import { LIBRARY_URI } from "../world/uris";
import type { World } from "../world/world";
import type { AssetRecord } from "./asset-record";
import { zeroGpsValues } from "./gps-redaction";

/** An "ftyp" box: the clip of a Live Photo that was added without a real one. */
const EMPTY_QUICKTIME_MOVIE = Buffer.from("\0\0\0\x14ftypqt  \0\0\0\0qt  ", "latin1");

export function isInCloud(world: World, record: AssetRecord): boolean {
  return world.os === "ios" && record.isInCloud === true;
}

function assertIsLocal(world: World, record: AssetRecord): void {
  if (isInCloud(world, record)) {
    throw new CodedError("ASSET_IN_CLOUD", `Asset ${record.id} is stored in iCloud only`);
  }
}

/** Returns the file as the app sees it: without GPS values when Android denies location access. */
export function getReadableFileUri({ os, disk, settings }: World, record: AssetRecord): string {
  const isRedacted = os === "android" && !settings.values.hasLocationAccess;
  if (!isRedacted || record.mediaType !== "photo") return record.fileUri;
  const { filePath, paddingBytes } = disk.resolveUri(record.fileUri);
  const bytes = fs.readFileSync(filePath);
  if (!zeroGpsValues(bytes)) return record.fileUri;
  const redactedUri = joinUri(`${LIBRARY_URI}/.redacted/${record.contentId}`, record.filename);
  writeFileAtomically(disk.resolveUri(redactedUri).filePath, bytes);
  return paddingBytes > 0 ? createPaddedUri(redactedUri, paddingBytes) : redactedUri;
}

function copyToWorkDirectory({ disk }: World, sourceUri: string, workDirectoryUri: string): string {
  const source = disk.resolveUri(sourceUri);
  const workDirectory = disk.resolveWritableUri(workDirectoryUri);
  const filename = findUnusedFilename(workDirectory, path.basename(source.filePath));
  const copyUri = joinUri(workDirectoryUri, filename);
  disk.copyFile(source, disk.resolveWritableUri(copyUri));
  return copyUri;
}

export function exportAsset(world: World, record: AssetRecord, workDirectoryUri: string): string {
  assertIsLocal(world, record);
  return world.os === "android"
    ? getReadableFileUri(world, record)
    : copyToWorkDirectory(world, record.fileUri, workDirectoryUri);
}

export function exportLivePhotoVideo(
  world: World,
  record: AssetRecord,
  workDirectoryUri: string,
): string {
  if (world.os !== "ios" || !record.subtypes.includes("livePhoto")) {
    throw new Error(`Asset ${record.id} is not a Live Photo`);
  }
  assertIsLocal(world, record);
  if (record.livePhotoVideoUri) {
    return copyToWorkDirectory(world, record.livePhotoVideoUri, workDirectoryUri);
  }
  const clipUri = joinUri(workDirectoryUri, `${randomUUID()}.mov`);
  fs.writeFileSync(world.disk.resolveWritableUri(clipUri), EMPTY_QUICKTIME_MOVIE);
  return clipUri;
}
