import * as z from "zod";

import { coalesceRuns } from "../../async/coalesce";
import type { CoreServices } from "../../core-services";
import { eraseAssetData } from "../../library/erase-asset-data";
import { createMapSchema, omitKeys } from "../../storage/collections";
import { createPersistedValue } from "../../storage/persisted-value";
import type { VaultDirectory } from "../storage/vault-directory";
import type { VaultFileRef } from "../storage/vault-entry";

/** The id of the original asset, by the id of its vault copy. */
type PendingRecords = ReadonlyMap<string, string>;

/** Tracks vault copies whose originals may still be in the library. Nothing here needs a key. */
export interface PendingHides {
  load: () => Promise<void>;
  /** Stores `records`, runs `task`, and settles them however `task` ends. */
  runWithRecords: (records: PendingRecords, task: () => Promise<void>) => Promise<void>;
  /**
   * Deletes each copy whose original is positively still in the library, and keeps every other one.
   * Skips the records of a running task. Never rejects: a later call retries.
   */
  settleRecords: () => Promise<void>;
  /** Lists the files of `keyIds`, without the copies that may yet be rolled back. */
  listSettledFiles: (keyIds: readonly string[]) => Promise<VaultFileRef[]>;
}

/** Erases what the app stores in plaintext about assets that have left the library. */
async function erasePlaintextData(core: CoreServices, assetIds: readonly string[]): Promise<void> {
  core.library.removeAssets(assetIds);
  // Under limited access a missing asset may only have been deselected, so it keeps its favorite,
  // albums and Trash row.
  if ((await core.device.media.getAccess()).level === "full") {
    for (const table of core.assetTables) table.eraseRows(assetIds);
  }
  await eraseAssetData(core, assetIds);
}

export function createPendingHides(core: CoreServices, directory: VaultDirectory): PendingHides {
  const { media, system } = core.device;
  const { store, load, flush, setValue } = createPersistedValue<PendingRecords>(core, {
    key: "vault-pending",
    label: null,
    defaultValue: new Map(),
    schema: createMapSchema(z.string()),
    serialize: (records) => [...records],
  });
  const runningItemIds = new Set<string>();
  /** Copies whose originals were found by the latest query. */
  let redundantItemIds = new Set<string>();

  async function removeRecords(itemIds: readonly string[]): Promise<void> {
    setValue(omitKeys(store.getState(), itemIds));
    await flush();
  }

  async function listAllFiles(): Promise<VaultFileRef[]> {
    return directory.listFiles(await directory.listKeyIds());
  }

  /** An asset that disappeared before it was copied, as on a removed SD card, keeps its rows. */
  async function keepCopies(records: PendingRecords): Promise<void> {
    if (records.size === 0) return;
    const copiedAssetIds = (await listAllFiles()).flatMap(({ id }) => records.get(id) ?? []);
    await erasePlaintextData(core, copiedAssetIds);
    await removeRecords([...records.keys()]);
  }

  async function deleteCopies(itemIds: ReadonlySet<string>): Promise<void> {
    if (itemIds.size === 0) return;
    for (const file of await listAllFiles()) {
      if (itemIds.has(file.id)) await directory.deleteFile(file);
    }
    await removeRecords([...itemIds]);
  }

  async function settleRecordsOnce(): Promise<void> {
    const records = omitKeys(store.getState(), [...runningItemIds]);
    if (records.size === 0) return;
    // Unless the app is active, the system's delete prompt may be open, even after a restart. An
    // original that exists now could then be deleted a moment later.
    const isQueryFinal = system.getAppState() === "active";
    const [query] = await Promise.allSettled([media.findExistingIds([...records.values()])]);
    redundantItemIds = new Set();
    if (query.status === "rejected") return;

    const existingIds = new Set(query.value);
    for (const [itemId, assetId] of records) {
      if (existingIds.has(assetId)) redundantItemIds.add(itemId);
    }
    if (isQueryFinal) await deleteCopies(redundantItemIds);
    await keepCopies(omitKeys(records, [...redundantItemIds]));
  }

  const settleRecords = coalesceRuns(() => settleRecordsOnce().catch(() => undefined));

  return {
    load,
    async runWithRecords(records, task) {
      await settleRecords();
      for (const itemId of records.keys()) runningItemIds.add(itemId);
      try {
        setValue(new Map([...store.getState(), ...records]));
        await flush();
        await task();
      } finally {
        for (const itemId of records.keys()) runningItemIds.delete(itemId);
        await settleRecords();
      }
    },
    settleRecords,
    async listSettledFiles(keyIds) {
      await settleRecords();
      const files = await directory.listFiles(keyIds);
      return files.filter(({ id }) => !runningItemIds.has(id) && !redundantItemIds.has(id));
    },
  };
}
