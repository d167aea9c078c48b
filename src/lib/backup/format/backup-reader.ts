import { createDamageError, isBackupDamageError } from "./backup-error";
import { TEXT_CHUNK_LENGTH } from "./base64-stream";
import { deriveBackupKey, MAX_FIELD_LENGTH, readHeader } from "./header";
import type { Codecs } from "./header";
import type { ItemMeta } from "./item-meta";
import { BUFFERED_FIELD_KEYS, ItemReader } from "./item-reader";
import type { ContentStream } from "./item-reader";
import { JsonScanner } from "./json-scanner";

interface BackupHandlers {
  /**
   * Called for each item whose `meta` decrypts. It must call `streamContent` once and pass on its
   * rejection, after discarding the chunks. Any other rejection stops the reading.
   */
  onItem: (meta: ItemMeta, streamContent: ContentStream) => Promise<void>;
  /** Called once, as soon as the backup is known not to be whole. Reading continues. */
  onDamage?: () => void;
}

export interface BackupReport {
  /** True when every item is intact and in order, and the JSON is valid. */
  isWhole: boolean;
  intactCount: number;
  /** Counts damaged and missing items. It is 0 when no `meta` decrypted, as with a wrong password. */
  damagedCount: number;
  /** The `originalName` of each damaged item whose `meta` decrypted. */
  damagedNames: string[];
}

export interface OpenedBackup {
  /** Reads the rest of the file. It can be called once. */
  readItems: (password: string, handlers: BackupHandlers) => Promise<BackupReport>;
}

/**
 * Reads a backup's header, and rejects with `BackupError` when it is invalid. `readChunk` resolves
 * to the file's next bytes, and to an empty array at its end.
 */
export async function openBackup(
  codecs: Codecs,
  readChunk: (maxByteCount: number) => Promise<Uint8Array>,
): Promise<OpenedBackup> {
  const scanner = new JsonScanner(async () => {
    const chunk = await readChunk(TEXT_CHUNK_LENGTH);
    return chunk.length === 0 ? "" : codecs.encoding.decodeLatin1(chunk);
  });
  const header = await readHeader(codecs, scanner);
  return {
    async readItems(password, handlers) {
      const key = await deriveBackupKey(codecs, password, header.salt);
      const createItemReader = (): ItemReader => new ItemReader(codecs, scanner, key);
      return readItems(scanner, createItemReader, handlers, header.isIntact);
    },
  };
}

async function readTrailer(scanner: JsonScanner): Promise<void> {
  await scanner.expectToken("]");
  while (await scanner.acceptToken(",")) {
    await scanner.readString(MAX_FIELD_LENGTH);
    await scanner.expectToken(":");
    await scanner.readValue(MAX_FIELD_LENGTH);
  }
  await scanner.expectToken("}");
  if (!(await scanner.isAtEnd())) throw createDamageError("Text follows the root object.");
}

async function readItems(
  scanner: JsonScanner,
  createItemReader: () => ItemReader,
  { onItem, onDamage }: BackupHandlers,
  isHeaderIntact: boolean,
): Promise<BackupReport> {
  const intactIndexes = new Set<number>();
  const damagedNamesByIndex = new Map<number, string>();
  let expectedCount = 0;
  let isWhole = true;

  function markDamaged(): void {
    if (isWhole) onDamage?.();
    isWhole = false;
  }

  async function readItem(): Promise<void> {
    const item = createItemReader();
    const meta = await item.readMeta();
    expectedCount = Math.max(expectedCount, meta.count, meta.index + 1);
    if (intactIndexes.has(meta.index)) throw createDamageError(`index ${meta.index} is repeated.`);
    if (meta.index !== intactIndexes.size || meta.count !== expectedCount) markDamaged();
    damagedNamesByIndex.set(meta.index, meta.originalName);
    await onItem(meta, (onChunk, getSha256) => item.streamContent(meta, onChunk, getSha256));
    damagedNamesByIndex.delete(meta.index);
    intactIndexes.add(meta.index);
    await item.readEnd();
  }

  /** Expects `leadingTokens`, then an item's first key. Resolves to false at the first damage. */
  async function readToEnd(leadingTokens: readonly string[]): Promise<boolean> {
    try {
      for (const token of leadingTokens) await scanner.expectToken(token);
      await readItem();
      while (await scanner.acceptToken(",")) {
        await scanner.expectToken("{");
        await readItem();
      }
      await readTrailer(scanner);
      return true;
    } catch (error) {
      if (!isBackupDamageError(error)) throw error;
      markDamaged();
      return false;
    }
  }

  if (!isHeaderIntact) markDamaged();
  let isAtEnd = await readToEnd([":", "[", "{"]);
  while (!isAtEnd && (await scanner.skipToKey(BUFFERED_FIELD_KEYS))) isAtEnd = await readToEnd([]);

  const damagedCount = expectedCount - intactIndexes.size;
  if (damagedCount > 0) markDamaged();
  const damagedNames = [...damagedNamesByIndex.values()];
  return { isWhole, intactCount: intactIndexes.size, damagedCount, damagedNames };
}
