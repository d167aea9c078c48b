import { joinUri } from "../../../device/uri";
import { runWithReader, runWithWriter } from "../../files/file-io";
import type { StreamOptions } from "../../files/file-io";
import { sanitizeFilename, splitFilename } from "../../files/filenames";
import { detectFormat, SIGNATURE_BYTES } from "../../files/media-format";
import type { VaultDetails } from "./vault-entry";
import { streamContent } from "./vault-file";
import type { VaultFile } from "./vault-file";

/** Omits TIFF, because RAW formats share its signature and need their own extensions. */
const COMMON_EXTENSION_PATTERN = /^\.(jpe?g|png|gif|webp|avif|hei[cf]|hif|mp4|m4v|mov|3gpp?|3g2)$/i;
const DEFAULT_EXTENSIONS = { photo: "jpg", video: "mp4" };

interface PlaintextOptions extends StreamOptions {
  /** A work directory, because a failure leaves a partial file. */
  directoryUri: string;
  /** Defaults to false, which keeps the item's name off the disk. */
  usesOriginalName?: boolean;
}

/** False for no extension, and for other text after a dot, as in a JPEG named "Dr.Smith". */
function isMediaExtension(extension: string, detectedExtension = ""): boolean {
  const hasCommonFormat = COMMON_EXTENSION_PATTERN.test(`.${detectedExtension}`);
  return hasCommonFormat ? COMMON_EXTENSION_PATTERN.test(extension) : extension !== "";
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
  const header = await runWithReader(files, fileUri, (reader) => reader.read(0, SIGNATURE_BYTES));
  const detectedExtension = detectFormat(header, mediaType).extension;
  if (isMediaExtension(extension, detectedExtension)) return fileUri;
  const renamedUri = `${fileUri}.${detectedExtension ?? DEFAULT_EXTENSIONS[mediaType]}`;
  await files.moveFile(fileUri, renamedUri);
  return renamedUri;
}
