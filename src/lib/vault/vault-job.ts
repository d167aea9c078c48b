import type { CoreServices } from "../core-services";
import type { StreamOptions } from "../files/file-io";
import { createId } from "../ids";
import { createKeyring } from "./keys/keyring";
import type { VaultKey } from "./keys/keyring";
import { createCatalog } from "./storage/catalog";
import type { Catalog, CatalogDependencies } from "./storage/catalog";
import { createItemWriter } from "./storage/item-writer";
import type { ItemWriter } from "./storage/item-writer";
import type { VaultEntry, VaultFileRef } from "./storage/vault-entry";
import { readThumbnail, streamContent } from "./storage/vault-file";

/** Access to the vault's files with a keyring of its own, which a lock does not affect. */
export interface VaultJob extends Pick<Catalog, "getFile" | "listEntries"> {
  /** True when files exist and none of their keys does. `createItemWriter` then creates a key. */
  isKeyLost: boolean;
  /** Chunks are unauthenticated until the promise resolves. Test a rejection with `isDamageError`. */
  streamContent: (
    entry: VaultEntry,
    onChunk: (chunk: Uint8Array) => unknown,
    options?: StreamOptions,
  ) => Promise<void>;
  /** Resolves to a JPEG, or to null when the item has none. */
  readThumbnail: (entry: VaultEntry) => Promise<Uint8Array | null>;
  /** A writer that is still open when the job ends is aborted. `itemId` defaults to a new id. */
  createItemWriter: (itemId?: string) => Promise<ItemWriter>;
  deleteFile: (file: VaultFileRef) => Promise<void>;
}

export type VaultTask<Result> = (job: VaultJob) => Promise<Result>;

interface JobDependencies extends CoreServices, CatalogDependencies {
  createKey: () => Promise<VaultKey>;
  onCommit: (entry: VaultEntry) => void;
}

/** Runs `task`, then drops the job's keys and deletes its partial and temporary files. */
export async function runVaultJob<Result>(
  dependencies: JobDependencies,
  keys: readonly VaultKey[],
  task: VaultTask<Result>,
): Promise<Result> {
  const { device, directory, temporaryFiles } = dependencies;
  const keyring = createKeyring(keys);
  const { getFile, listEntries } = createCatalog(dependencies, keyring);
  const openWriters = new Set<ItemWriter>();

  async function getWriteKey(): Promise<VaultKey> {
    const [newestKey] = keyring.listKeys();
    if (newestKey) return newestKey;
    const key = await dependencies.createKey();
    keyring.addKey(key);
    return key;
  }

  async function createTrackedWriter(itemId?: string): Promise<ItemWriter> {
    const id = itemId ?? (await createId(device.crypto));
    const writer = await createItemWriter(dependencies, directory, await getWriteKey(), id);
    const untrackWriter = (): boolean => openWriters.delete(writer);
    openWriters.add(writer);
    return {
      ...writer,
      async commit(description, options) {
        const entry = await writer.commit(description, options).finally(untrackWriter);
        dependencies.onCommit(entry);
        return entry;
      },
      abort: () => writer.abort().finally(untrackWriter),
    };
  }

  try {
    return await task({
      isKeyLost: keys.length === 0,
      getFile,
      listEntries,
      streamContent: async (entry, onChunk, options) =>
        streamContent(getFile(entry), entry.details.sizeBytes, onChunk, options),
      readThumbnail: async (entry) => readThumbnail(getFile(entry), entry),
      createItemWriter: createTrackedWriter,
      deleteFile: directory.deleteFile,
    });
  } finally {
    keyring.dropKeys();
    for (const writer of openWriters) await writer.abort();
    await Promise.allSettled([directory.sweepStagingFiles(), temporaryFiles.sweepFiles()]);
  }
}
