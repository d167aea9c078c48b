import type { Device } from "../../device/device";
import type { SharedFile } from "../../device/sharing";
import { joinUri } from "../../device/uri";
import { throwIfCancelled } from "../async/cancellation";
import type { JobContext } from "../feedback/status";
import { consumeImage } from "../files/disposal";
import { runWithReader, runWithWriter, streamChunks } from "../files/file-io";
import type { StreamOptions } from "../files/file-io";
import { sanitizeFilename, splitFilename } from "../files/filenames";
import { assertFreeSpace, runWithFreeSpace } from "../files/free-space";
import { formatCountOfTotal } from "../format/quantities";
import type { ExportedFile } from "./exported-file";
import type { Patch } from "./location/finding";
import type { LocationRemoval } from "./location/scan-location";

const REENCODE_QUALITY = 0.95;
const EXTENSIONS = { jpeg: ".jpg", png: ".png" };

export interface StagingRequest {
  file: ExportedFile;
  /** Null keeps the file as it is. */
  removal: Exclude<LocationRemoval, { method: "unsupported" }> | null;
}

function applyPatches(
  { encoding }: Device,
  chunk: Uint8Array,
  chunkOffset: number,
  patches: readonly Patch[],
): void {
  for (const patch of patches) {
    const start = Math.max(patch.offset, chunkOffset);
    const end = Math.min(patch.offset + patch.text.length, chunkOffset + chunk.length);
    if (start >= end) continue;
    const text = patch.text.slice(start - patch.offset, end - patch.offset);
    chunk.set(encoding.encodeLatin1(text), start - chunkOffset);
  }
}

function writePatchedCopy(
  device: Device,
  sourceUri: string,
  destinationUri: string,
  patches: readonly Patch[],
  options: StreamOptions,
): Promise<void> {
  return runWithReader(device.files, sourceUri, (reader) =>
    runWithWriter(device.files, destinationUri, (writer) => {
      let offset = 0;
      function writeChunk(chunk: Uint8Array): Promise<void> {
        applyPatches(device, chunk, offset, patches);
        offset += chunk.length;
        return writer.write(chunk);
      }
      return streamChunks(device.system, reader, writeChunk, options);
    }),
  );
}

/** The imaging device writes upright pixels and no metadata. */
async function writeReencodedCopy(
  { files, imaging }: Device,
  sourceUri: string,
  destinationUri: string,
  format: "jpeg" | "png",
): Promise<void> {
  const savedUri = await consumeImage(await imaging.loadImage(sourceUri), (image) =>
    image.saveFile({ format, quality: REENCODE_QUALITY }),
  );
  await files.moveFile(savedUri, destinationUri);
}

function writeCopy(
  device: Device,
  { file, removal }: StagingRequest,
  destinationUri: string,
  options: StreamOptions,
): Promise<void> {
  if (removal?.method === "reencode") {
    return writeReencodedCopy(device, file.uri, destinationUri, removal.format);
  }
  if (removal && removal.patches.length > 0) {
    return writePatchedCopy(device, file.uri, destinationUri, removal.patches, options);
  }
  return file.isTemporary
    ? device.files.moveFile(file.uri, destinationUri)
    : device.files.copyFile(file.uri, destinationUri);
}

function getRequiredBytes({ file, removal }: StagingRequest): number {
  return file.isTemporary && !removal ? 0 : file.sizeBytes;
}

/** The name that the app shows, with the extension of the copy's format. */
function getCopyFilename({ file, removal }: StagingRequest): string {
  const { stem, extension } = splitFilename(sanitizeFilename(file.asset.filename));
  if (removal?.method === "reencode") return stem + EXTENSIONS[removal.format];
  // On iOS, the edited rendition of a HEIC, PNG or raw photo is a JPEG.
  const isMisnamedJpeg = file.mimeType === "image/jpeg" && !/^\.jpe?g$/i.test(extension);
  return stem + (isMisnamedJpeg ? EXTENSIONS.jpeg : extension);
}

/** Returns a function that numbers a repeated filename, ignoring case and Unicode form. */
function createFilenameAllocator(): (filename: string) => string {
  const usedKeys = new Set<string>();
  const getKey = (filename: string): string => filename.normalize("NFC").toLowerCase();
  return (filename) => {
    const { stem, extension } = splitFilename(filename);
    let candidate = filename;
    for (let suffix = 1; usedKeys.has(getKey(candidate)); suffix += 1) {
      candidate = `${stem} (${suffix})${extension}`;
    }
    usedKeys.add(getKey(candidate));
    return candidate;
  };
}

/** Writes one copy per request into `directoryUri`, which the caller deletes on failure. */
export async function stageFiles(
  device: Device,
  requests: readonly StagingRequest[],
  directoryUri: string,
  { signal, reportProgress }: JobContext,
): Promise<SharedFile[]> {
  const totalBytes = requests.reduce((sum, request) => sum + getRequiredBytes(request), 0);
  await assertFreeSpace(device.files, totalBytes);
  await device.files.createDirectory(directoryUri);
  const allocateFilename = createFilenameAllocator();
  const sharedFiles: SharedFile[] = [];

  for (const [index, request] of requests.entries()) {
    const { file, removal } = request;
    const text = `Copying ${formatCountOfTotal(index + 1, requests.length)} to share`;
    let completedCount = index;
    function onBytesProcessed(byteCount: number): void {
      completedCount += byteCount / file.sizeBytes;
      reportProgress(text, completedCount / requests.length);
    }
    reportProgress(text, index / requests.length);

    const uri = joinUri(directoryUri, allocateFilename(getCopyFilename(request)));
    await runWithFreeSpace(device.files, getRequiredBytes(request), () =>
      writeCopy(device, request, uri, { signal, onBytesProcessed }),
    );
    throwIfCancelled(signal);
    const mimeType = removal?.method === "reencode" ? `image/${removal.format}` : file.mimeType;
    sharedFiles.push({ uri, mimeType });
  }
  return sharedFiles;
}
