import { filetypeinfo } from "magic-bytes.js";

import type { FileSystem } from "../../../device/files";
import { joinUri } from "../../../device/uri";
import { runWithReader, runWithWriter } from "../../files/file-io";
import type { StreamOptions } from "../../files/file-io";
import { sanitizeFilename, splitFilename } from "../../files/filenames";
import type { VaultDetails } from "./vault-entry";
import { streamContent } from "./vault-file";
import type { VaultFile } from "./vault-file";

const SIGNATURE_BYTES = 512;
const DEFAULT_EXTENSIONS = { photo: "jpg", video: "mp4" };

interface PlaintextOptions extends StreamOptions {
  /** A work directory, because a failure leaves a partial file. */
  directoryUri: string;
  /** Defaults to false, which keeps the item's name off the disk. */
  usesOriginalName?: boolean;
}

/** Identifies a file format by its first bytes. */
export function detectFormat(bytes: Uint8Array): { mime?: string; extension?: string } {
  return filetypeinfo(bytes.subarray(0, SIGNATURE_BYTES))[0] ?? {};
}

async function appendDetectedExtension(
  files: FileSystem,
  fileUri: string,
  defaultExtension: string,
): Promise<string> {
  const bytes = await runWithReader(files, fileUri, (reader) => reader.read(0, SIGNATURE_BYTES));
  const renamedUri = `${fileUri}.${detectFormat(bytes).extension ?? defaultExtension}`;
  await files.moveFile(fileUri, renamedUri);
  return renamedUri;
}

/**
 * Decrypts the content to a new file and resolves to its URI. The file always has an extension,
 * from which the media library and the video player take its format.
 */
export async function writePlaintextFile(
  file: VaultFile,
  { originalName, mediaType, sizeBytes }: VaultDetails,
  { directoryUri, usesOriginalName, ...streamOptions }: PlaintextOptions,
): Promise<string> {
  const { files } = file.device;
  const { extension } = splitFilename(originalName);
  const filename = usesOriginalName ? sanitizeFilename(originalName) : mediaType + extension;
  const fileUri = joinUri(directoryUri, filename);
  await runWithWriter(files, fileUri, (writer) =>
    streamContent(file, sizeBytes, (chunk) => writer.write(chunk), streamOptions),
  );
  // Digits alone, as in "Scan 12.05.2024", are not an extension.
  if (/[a-z]/i.test(extension)) return fileUri;
  return appendDetectedExtension(files, fileUri, DEFAULT_EXTENSIONS[mediaType]);
}
