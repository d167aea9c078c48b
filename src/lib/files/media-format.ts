import { filetypeinfo } from "magic-bytes.js";

import type { MediaType } from "../../device/media";

/** The number of leading bytes from which `detectFormat` identifies a file. */
export const SIGNATURE_BYTES = 512;
export const MIME_PREFIXES = { photo: "image/", video: "video/" };

/** Both fields are undefined unless `bytes` start a file in a known format of `mediaType`. */
export function detectFormat(
  bytes: Uint8Array,
  mediaType: MediaType,
): { mime?: string; extension?: string } {
  const formats = filetypeinfo(bytes.subarray(0, SIGNATURE_BYTES));
  return formats.find(({ mime }) => mime?.startsWith(MIME_PREFIXES[mediaType])) ?? {};
}
