import type { Device } from "../../device/device";
import { groupBy } from "../arrays";
import { throwIfCancelled } from "../async/cancellation";
import type { JobContext } from "../feedback/status";
import { LowStorageError, runWithFreeSpace } from "../files/free-space";
import { formatCountOfTotal } from "../format/quantities";
import type { VaultDetails, VaultEntry } from "../vault/storage/vault-entry";
import { isDamageError, verifyFile } from "../vault/storage/vault-file";
import type { VaultJob } from "../vault/vault-job";
import { runWithBackupFile } from "./backup-file";
import type { BackupReport } from "./format/backup-reader";
import { decodeBase64, getDecodedBytes, TEXT_CHUNK_LENGTH } from "./format/base64-stream";
import type { ItemMeta } from "./format/item-meta";
import type { ContentStream } from "./format/item-reader";

interface RestoreRequest extends JobContext {
  file: { uri: string; sizeBytes: number };
  password: string;
  /** Called once an item of the backup is known to be intact in the vault. */
  onEntry: (entry: VaultEntry, outcome: "restored" | "skipped") => void;
  onDamage: () => void;
}

function getIdentity({ originalName, sizeBytes, createdAt, sha256 }: VaultDetails): string {
  return `${sha256} ${sizeBytes} ${createdAt} ${originalName}`;
}

/** Returns undefined for a missing or invalid thumbnail, which makes the vault render one. */
function decodeThumbnail({ encoding }: Device, { thumbnail }: ItemMeta): Uint8Array | undefined {
  try {
    return thumbnail ? decodeBase64(encoding, thumbnail) : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Adds the backup's items that the vault lacks. Each vault file matches at most one item, so
 * identical items are all restored, and a second run adds only what the first one did not.
 */
export async function restoreItems(
  device: Device,
  job: VaultJob,
  { file, password, signal, reportProgress, onEntry, onDamage }: RestoreRequest,
): Promise<BackupReport> {
  const unmatchedEntries = groupBy((await job.listEntries()).entries, ({ details }) =>
    getIdentity(details),
  );
  let progressText = "Reading the backup";
  let readBytes = 0;

  function onBytesProcessed(byteCount: number): void {
    readBytes += byteCount;
    reportProgress(progressText, readBytes / file.sizeBytes);
  }

  async function checkEntry(entry: VaultEntry): Promise<boolean> {
    try {
      await verifyFile(job.getFile(entry), { signal });
      return true;
    } catch (error) {
      if (isDamageError(error)) return false;
      throw error;
    }
  }

  async function writeEntry(meta: ItemMeta, streamContent: ContentStream): Promise<VaultEntry> {
    const writer = await job.createItemWriter();
    try {
      await streamContent(writer.write, async () => (await writer.finishContent()).sha256);
      return await writer.commit({ ...meta, thumbnail: decodeThumbnail(device, meta) }, { signal });
    } finally {
      await writer.abort();
    }
  }

  /** Checks the space for this item, but reports what the rest of the file needs too. */
  async function addEntry(meta: ItemMeta, streamContent: ContentStream): Promise<VaultEntry> {
    // The reader has buffered up to one chunk that it has not parsed yet.
    const unparsedBytes = file.sizeBytes - readBytes + TEXT_CHUNK_LENGTH;
    const laterBytes = Math.max(0, getDecodedBytes(unparsedBytes) - meta.sizeBytes);
    try {
      return await runWithFreeSpace(device.files, meta.sizeBytes, () =>
        writeEntry(meta, streamContent),
      );
    } catch (error) {
      if (!(error instanceof LowStorageError)) throw error;
      throw new LowStorageError(error.missingBytes + laterBytes);
    }
  }

  async function mergeItem(meta: ItemMeta, streamContent: ContentStream): Promise<void> {
    throwIfCancelled(signal);
    progressText = `Importing ${formatCountOfTotal(meta.index + 1, meta.count)}`;
    onBytesProcessed(0);

    const candidates = unmatchedEntries.get(getIdentity(meta)) ?? [];
    for (const [index, entry] of candidates.entries()) {
      if (!(await checkEntry(entry))) continue;
      await streamContent(async () => {});
      candidates.splice(index, 1);
      onEntry(entry, "skipped");
      return;
    }

    onEntry(await addEntry(meta, streamContent), "restored");
    // A candidate that is left has failed authentication, and its verified replacement is stored.
    const damagedEntry = candidates.pop();
    if (damagedEntry) await job.deleteFile(damagedEntry);
  }

  return runWithBackupFile(device, file.uri, { signal, onBytesProcessed }, (backup) =>
    backup.readItems(password, { onItem: mergeItem, onDamage }),
  );
}
