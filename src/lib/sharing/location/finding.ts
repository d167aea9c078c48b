import type { TextReader } from "../../metadata/text-reader";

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

/** Finds one kind of metadata block by its signature, in any container and at any depth. */
export interface Detector {
  signatures: readonly string[];
  /** `offset` is that of a signature, which may be a coincidence in compressed data. */
  inspectBlock: (reader: TextReader, offset: number) => Promise<Finding>;
}

export function createZeroPatch(offset: number, byteCount: number): Patch {
  return { offset, text: "\0".repeat(Math.max(0, byteCount)) };
}

export function mergeFindings(findings: readonly Finding[]): Finding {
  const isPatchable = findings.every((finding) => finding.patches !== null);
  return {
    hasCoordinates: findings.some((finding) => finding.hasCoordinates),
    patches: isPatchable ? findings.flatMap((finding) => finding.patches ?? []) : null,
  };
}
