/** File systems allow 255 bytes. The rest is left for a suffix such as " (1)". */
const MAX_FILENAME_BYTES = 240;
/** Digits alone, as in "Scan 12.05.2024", are not an extension. */
const EXTENSION_PATTERN = /\.(?!\d+$)[A-Za-z\d]{1,8}$/;
/** Path separators, characters that FAT forbids, control characters and unpaired surrogates. */
const FORBIDDEN_PATTERN = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;

/** `extension` includes its dot, and is empty when `filename` has none. */
export function splitFilename(filename: string): { stem: string; extension: string } {
  const extension = EXTENSION_PATTERN.exec(filename)?.[0] ?? "";
  return { stem: filename.slice(0, filename.length - extension.length), extension };
}

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let truncated = "";
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    truncated += character;
  }
  return truncated;
}

/**
 * Converts any text to one visible path segment that every file system accepts. `stemSuffix` is
 * inserted before the extension and is never truncated.
 */
export function sanitizeFilename(filename: string, stemSuffix = ""): string {
  const { stem, extension } = splitFilename(filename);
  const safeStem = stem.replace(FORBIDDEN_PATTERN, "_").replace(/^\./, "_");
  const ending = stemSuffix + extension;
  return (truncateToBytes(safeStem, MAX_FILENAME_BYTES - ending.length) || "_") + ending;
}
