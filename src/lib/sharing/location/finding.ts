/** Replaces bytes of a file without changing its length, so every internal offset stays valid. */
export interface Patch {
  offset: number;
  /** One byte per character. */
  text: string;
}

/** What one block of metadata reveals about where the file was made. */
export interface Finding {
  hasCoordinates: boolean;
  /** Null when the block may hold coordinates that no patch can erase. */
  patches: Patch[] | null;
}

export const NO_FINDING: Finding = { hasCoordinates: false, patches: [] };
export const UNPATCHABLE_FINDING: Finding = { hasCoordinates: false, patches: null };

/** Reads a file as Latin-1 text, which Hermes searches far faster than a byte array. */
export interface TextReader {
  sizeBytes: number;
  /** Resolves to fewer than `byteCount` characters at the end of the file. */
  readText: (offset: number, byteCount: number) => Promise<string>;
}

/** Finds one kind of metadata block by its signature, in any container and at any depth. */
export interface Detector {
  signatures: readonly string[];
  /** `offset` is that of a signature, which may be a coincidence in compressed data. */
  inspectBlock: (reader: TextReader, offset: number) => Promise<Finding>;
}

export function createZeroPatch(offset: number, byteCount: number): Patch {
  return { offset, text: "\0".repeat(Math.max(0, byteCount)) };
}

/** Decodes an unsigned integer from Latin-1 `text`. Returns NaN past the end of `text`. */
export function readInteger(
  text: string,
  offset: number,
  byteCount: number,
  isLittleEndian = false,
): number {
  let value = 0;
  for (let index = 0; index < byteCount; index += 1) {
    value =
      value * 256 + text.charCodeAt(offset + (isLittleEndian ? byteCount - 1 - index : index));
  }
  return value;
}

export function mergeFindings(findings: readonly Finding[]): Finding {
  const isPatchable = findings.every((finding) => finding.patches !== null);
  return {
    hasCoordinates: findings.some((finding) => finding.hasCoordinates),
    patches: isPatchable ? findings.flatMap((finding) => finding.patches ?? []) : null,
  };
}
