import { joinUri } from "../../device/uri";
import { throwIfCancelled } from "../async/cancellation";
import { createTimeSlicer } from "../async/time-slice";
import type { CoreServices } from "../core-services";
import type { JobContext } from "../feedback/status";
import { runWithWriter } from "../files/file-io";
import type { StreamOptions } from "../files/file-io";
import { runWithFreeSpace } from "../files/free-space";
import { formatCountOfTotal } from "../format/quantities";
import { getIds } from "../grid/media-item";
import type { VaultItem } from "../vault/session/vault-items";
import type { VaultEntry } from "../vault/storage/vault-entry";
import type { VaultJob } from "../vault/vault-job";
import { runWithBackupFile } from "./backup-file";
import { estimateBackupBytes } from "./backup-plan";
import { writeBackup } from "./format/backup-writer";
import type { BackupEntry } from "./format/backup-writer";
import { MAX_META_LENGTH } from "./format/item-meta";

/** Encoded twice, a thumbnail of this size leaves over 100 KB of `meta` for the details. */
const MAX_THUMBNAIL_BYTES = MAX_META_LENGTH / 2;

/** A verified backup file in the cache. */
export interface StagedBackup {
  uri: string;
  filename: string;
  sizeBytes: number;
  itemCount: number;
  entryIds: readonly string[];
  /** Deletes the file. Never rejects. */
  release: () => Promise<void>;
}

interface StagingRequest {
  items: readonly VaultItem[];
  password: string;
  filename: string;
}

export interface BackupStager {
  /**
   * Decrypts every file, because a backup states its item count from the first item on. A Live Photo
   * with one unreadable file keeps the other one.
   */
  authenticateItems: (
    items: readonly VaultItem[],
  ) => Promise<{ intactItems: VaultItem[]; omittedNames: string[] }>;
  /** Writes a backup and reads it back. A failure leaves no file. */
  stageBackup: (request: StagingRequest) => Promise<StagedBackup>;
}

interface TrackedEntry {
  entry: VaultEntry;
  options: Required<StreamOptions>;
}

/** Progress is the share of `totalBytes` processed. Each pass over an item counts its size. */
export function createBackupStager(
  { device, temporaryFiles }: CoreServices,
  job: VaultJob,
  { signal, reportProgress }: JobContext,
  totalBytes: number,
): BackupStager {
  const yieldIfDue = createTimeSlicer(device.system);
  let processedBytes = 0;

  function trackEntries(verb: string, items: readonly VaultItem[]): TrackedEntry[] {
    return items.flatMap((item, index) => {
      let text: string | undefined;
      function onBytesProcessed(byteCount: number): void {
        text ??= `${verb} ${formatCountOfTotal(index + 1, items.length)}`;
        processedBytes += byteCount;
        reportProgress(text, processedBytes / totalBytes);
      }
      return item.entries.map((entry) => ({ entry, options: { signal, onBytesProcessed } }));
    });
  }

  function createBackupEntry({ entry, options }: TrackedEntry): BackupEntry {
    return {
      async loadMeta() {
        await yieldIfDue();
        // An import renders a missing thumbnail, so an unreadable one does not cost the item.
        const thumbnail = await job.readThumbnail(entry).catch(() => null);
        if (!thumbnail || thumbnail.length > MAX_THUMBNAIL_BYTES) return entry.details;
        return { ...entry.details, thumbnail: device.encoding.encodeBase64(thumbnail) };
      },
      streamContent: (onChunk) => job.streamContent(entry, onChunk, options),
    };
  }

  function writeFile(uri: string, { items, password }: StagingRequest): Promise<void> {
    const entries = trackEntries("Encrypting", items).map(createBackupEntry);
    return runWithWriter(device.files, uri, (writer) =>
      writeBackup(device, entries, password, (bytes) => writer.write(bytes)),
    );
  }

  /** Reads the file as an import would, and resolves to its size. */
  function verifyFile(uri: string, { items, password }: StagingRequest): Promise<number> {
    const entries = trackEntries("Verifying", items);
    return runWithBackupFile(device, uri, { signal }, async (backup, sizeBytes) => {
      const { isWhole, intactCount } = await backup.readItems(password, {
        onItem: ({ index }, streamContent) =>
          streamContent(async (chunk) => entries[index]?.options.onBytesProcessed(chunk.length)),
      });
      if (isWhole && intactCount === entries.length) return sizeBytes;
      throw new Error(`The staged backup has ${intactCount} of ${entries.length} items intact.`);
    });
  }

  async function stageBackup(request: StagingRequest): Promise<StagedBackup> {
    const { items, filename } = request;
    const { uri: directoryUri, release } = await temporaryFiles.createWorkDirectory();
    const uri = joinUri(directoryUri, filename);
    try {
      await writeFile(uri, request);
      const sizeBytes = await verifyFile(uri, request);
      const entryIds = items.flatMap((item) => getIds(item.entries));
      return { uri, filename, sizeBytes, itemCount: items.length, entryIds, release };
    } catch (error) {
      await release();
      throw error;
    }
  }

  return {
    async authenticateItems(items) {
      const omittedNames = items.flatMap((item) => (item.entries.length > 0 ? [] : item.filename));
      const intactEntries = new Set<VaultEntry>();
      for (const { entry, options } of trackEntries("Checking", items)) {
        await job
          .streamContent(entry, () => {}, options)
          .then(
            () => intactEntries.add(entry),
            () => omittedNames.push(entry.details.originalName),
          );
        await yieldIfDue();
        throwIfCancelled(signal);
      }
      const intactItems = items.flatMap((item) => {
        const entries = item.entries.filter((entry) => intactEntries.has(entry));
        return entries.length > 0 ? { ...item, entries } : [];
      });
      return { intactItems, omittedNames };
    },
    stageBackup: (request) =>
      runWithFreeSpace(device.files, estimateBackupBytes(request.items), () =>
        stageBackup(request),
      ),
  };
}
