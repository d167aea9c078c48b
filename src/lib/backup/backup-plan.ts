import { LowStorageError } from "../files/free-space";
import { formatLocalTimestamp } from "../format/dates";
import { getItemBytes } from "../vault/session/vault-items";
import type { VaultItem } from "../vault/session/vault-items";
import type { VaultEntry } from "../vault/storage/vault-entry";
import { getBase64Length } from "./format/base64-stream";

/** Covers an entry's details, IVs, tags and JSON syntax, and the file's header. */
const ENTRY_OVERHEAD_BYTES = 1024;

export function getContentBytes(items: readonly VaultItem[]): number {
  return items.reduce((total, item) => total + getItemBytes(item), 0);
}

/** A thumbnail is encoded twice: inside `meta`, and again with it. */
function estimateEntryBytes({ details, thumbnailSizeBytes }: VaultEntry): number {
  const byteCount = details.sizeBytes + getBase64Length(thumbnailSizeBytes);
  return getBase64Length(byteCount) + ENTRY_OVERHEAD_BYTES;
}

export function estimateBackupBytes(items: readonly VaultItem[]): number {
  const entries = items.flatMap((item) => item.entries);
  return entries.reduce((total, entry) => total + estimateEntryBytes(entry), 0);
}

/**
 * Returns the items of each backup file: one file when it fits in `usableBytes`, or else several
 * that are staged one at a time. Throws `LowStorageError` when an item does not fit on its own.
 */
export function splitIntoParts(items: readonly VaultItem[], usableBytes: number): VaultItem[][] {
  if (estimateBackupBytes(items) <= usableBytes) return [[...items]];

  // The other half is for the copy that a picked directory or a receiving app makes on the same disk.
  const maxPartBytes = usableBytes / 2;
  const parts: VaultItem[][] = [];
  let partBytes = Infinity;
  let largestItemBytes = 0;
  for (const item of items) {
    const itemBytes = estimateBackupBytes([item]);
    largestItemBytes = Math.max(largestItemBytes, itemBytes);
    if (partBytes + itemBytes > maxPartBytes) {
      parts.push([]);
      partBytes = 0;
    }
    parts.at(-1)?.push(item);
    partBytes += itemBytes;
  }
  if (largestItemBytes > usableBytes) throw new LowStorageError(largestItemBytes - usableBytes);
  return parts;
}

/** "glassine-backup-2027-01-08-140509.json" in local time, with "-2-of-3" for one of several files. */
export function createBackupFilename(time: number, partNumber: number, partCount: number): string {
  const timestamp = formatLocalTimestamp(time).replace("T", "-").replaceAll(":", "");
  return `glassine-backup-${timestamp}${partCount > 1 ? `-${partNumber}-of-${partCount}` : ""}.json`;
}
