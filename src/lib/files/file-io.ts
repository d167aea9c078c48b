import type { Device } from "../../device/device";
import { CodedError } from "../../device/errors";
import type { FileReader, FileSystem, FileWriter } from "../../device/files";
import type { System } from "../../device/system";
import { throwIfCancelled } from "../async/cancellation";
import { createTimeSlicer } from "../async/time-slice";

/** Native reads, writes and ciphers block the JavaScript thread, so files stream in small chunks. */
export const CHUNK_BYTES = 256 * 1024;

export interface StreamOptions {
  signal?: AbortSignal;
  /** Called with the size of each chunk after it is processed. */
  onBytesProcessed?: (byteCount: number) => void;
}

interface RangeOptions extends StreamOptions {
  start?: number;
  /** Exclusive. Defaults to the end of the file. */
  end?: number;
}

export async function runWithReader<Result>(
  files: FileSystem,
  fileUri: string,
  task: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(fileUri);
  try {
    return await task(reader);
  } finally {
    await reader.close();
  }
}

/** Creates `fileUri`. A failure leaves a partial file, so write inside a work directory. */
export async function runWithWriter<Result>(
  files: FileSystem,
  fileUri: string,
  task: (writer: FileWriter) => Promise<Result>,
): Promise<Result> {
  const writer = await files.openWriter(fileUri);
  try {
    return await task(writer);
  } finally {
    await writer.close();
  }
}

/** Rejects with code "UNEXPECTED_EOF" when the file has fewer than `byteCount` bytes at `offset`. */
export async function readExactly(
  reader: FileReader,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  const bytes = await reader.read(offset, byteCount);
  if (bytes.length !== byteCount) {
    const message = `Read ${bytes.length} of ${byteCount} bytes at offset ${offset}.`;
    throw new CodedError("UNEXPECTED_EOF", message);
  }
  return bytes;
}

/** Passes a byte range to `onChunk` in order, yielding to the event loop and honoring `signal`. */
export async function streamChunks(
  system: System,
  reader: FileReader,
  onChunk: (chunk: Uint8Array) => Promise<unknown>,
  { start = 0, end = reader.sizeBytes, signal, onBytesProcessed }: RangeOptions = {},
): Promise<void> {
  const yieldIfDue = createTimeSlicer(system);
  for (let offset = start; offset < end; offset += CHUNK_BYTES) {
    throwIfCancelled(signal);
    const chunk = await readExactly(reader, offset, Math.min(CHUNK_BYTES, end - offset));
    await onChunk(chunk);
    onBytesProcessed?.(chunk.length);
    await yieldIfDue();
  }
}

/** Reads a whole file in one call. For small files only. */
export function readFile(files: FileSystem, fileUri: string): Promise<Uint8Array> {
  return runWithReader(files, fileUri, (reader) => readExactly(reader, 0, reader.sizeBytes));
}

/** Resolves to the file's SHA-256 in lowercase hex. */
export function hashFile(
  device: Device,
  fileUri: string,
  options: StreamOptions = {},
): Promise<string> {
  return runWithReader(device.files, fileUri, async (reader) => {
    if (reader.sizeBytes <= CHUNK_BYTES) {
      const bytes = await readExactly(reader, 0, reader.sizeBytes);
      options.onBytesProcessed?.(bytes.length);
      return device.crypto.hashBytes(bytes);
    }
    const hasher = await device.crypto.createHasher();
    await streamChunks(device.system, reader, (chunk) => hasher.update(chunk), options);
    return hasher.final();
  });
}
