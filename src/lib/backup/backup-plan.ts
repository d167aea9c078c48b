import { LowStorageError } from "../files/free-space";
import type { VaultEntry } from "../vault/vault-entry";
import type { VaultItem } from "../vault/vault-items";
import { getBase64Length } from "./format/base64-stream";

/** Covers an entry's details, IVs, tags and JSON syntax, and the file's header. */
const ENTRY_OVERHEAD_BYTES = 1024;

function sumEntries(items: readonly VaultItem[], getValue: (entry: VaultEntry) => number): number {
  return items.flatMap((item) => item.entries).reduce((sum, entry) => sum + getValue(entry), 0);
}

export function getContentBytes(items: readonly VaultItem[]): number {
  return sumEntries(items, (entry) => entry.details.sizeBytes);
}

export function estimateBackupBytes(items: readonly VaultItem[]): number {
  // A thumbnail is encoded twice: inside `meta`, and again with it.
  return sumEntries(
    items,
    ({ details, thumbnailSizeBytes }) =>
      getBase64Length(details.sizeBytes + getBase64Length(thumbnailSizeBytes)) +
      ENTRY_OVERHEAD_BYTES,
  );
}

/**
 * Returns the items of each backup file: one file when it fits in `usableBytes`, or else several
 * that are staged one at a time. Throws `LowStorageError` when an item does not fit on its own.
 */
export function splitIntoParts(items: readonly VaultItem[], usableBytes: number): VaultItem[][] {
  if (estimateBackupBytes(items) <= usableBytes) return [[...items]];

  // The other half is for the copy that a folder or a receiving app makes on the same disk.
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
  const localTime = new Date(time);
  localTime.setUTCMinutes(localTime.getUTCMinutes() - localTime.getTimezoneOffset());
  const timestamp = localTime
    .toISOString()
    .replace("T", "-")
    .replace(/:|\..*/g, "");
  return `glassine-backup-${timestamp}${partCount > 1 ? `-${partNumber}-of-${partCount}` : ""}.json`;
}
