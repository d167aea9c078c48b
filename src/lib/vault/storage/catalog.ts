import type { Device } from "../../../device/device";
import { createTimeSlicer } from "../../async/time-slice";
import type { PendingHides } from "../hide/pending-hides";
import type { Keyring } from "../keys/keyring";
import { createEntryCache } from "./entry-cache";
import type { VaultDirectory } from "./vault-directory";
import type { VaultEntry, VaultFileRef, VaultListing } from "./vault-entry";
import { readEntry } from "./vault-file";
import type { VaultFile } from "./vault-file";

export interface CatalogDependencies {
  device: Device;
  directory: VaultDirectory;
  pendingHides: PendingHides;
}

/** The files that one keyring can open. Calls must not overlap. */
export interface Catalog {
  getFile: (file: VaultFileRef) => VaultFile;
  /** Resolves to the newest cached entries in constant time, without checking the directory. */
  readFirstPage: () => Promise<readonly VaultEntry[]>;
  /** Lists the directory, and reads the details of each file that the cache lacks. */
  listEntries: () => Promise<VaultListing>;
  /** Stores the latest listing if the cache differs from it. */
  updateCache: () => Promise<void>;
}

function compareEntries(first: VaultEntry, second: VaultEntry): number {
  return second.details.createdAt - first.details.createdAt || (first.id < second.id ? 1 : -1);
}

export function createCatalog(
  { device, directory, pendingHides }: CatalogDependencies,
  keyring: Keyring,
): Catalog {
  const cache = createEntryCache(device);
  let entriesById = new Map<string, VaultEntry>();
  let sortedEntries: readonly VaultEntry[] = [];
  let nextPageIndex: number | null = 0;
  let isCacheStale = false;

  function getFile(file: VaultFileRef): VaultFile {
    const key = keyring.getKey(file.keyId);
    return { device, uri: directory.getFileUri(file), id: file.id, key };
  }

  async function readNextPage(): Promise<VaultEntry[] | null> {
    const [key] = keyring.listKeys();
    if (!key || nextPageIndex === null) return null;
    const page = await cache.readPage(key, nextPageIndex);
    nextPageIndex = page ? nextPageIndex + 1 : null;
    for (const entry of page ?? []) entriesById.set(entry.id, entry);
    return page;
  }

  async function listEntries(): Promise<VaultListing> {
    const yieldIfDue = createTimeSlicer(device.system);
    while (await readNextPage()) await yieldIfDue();

    const listedEntries = new Map<string, VaultEntry>();
    const unreadableFiles: VaultFileRef[] = [];
    for (const file of await pendingHides.listSettledFiles(
      keyring.listKeys().map(({ id }) => id),
    )) {
      let entry = entriesById.get(file.id);
      if (!entry) {
        entry = await readEntry(getFile(file)).catch(() => undefined);
        isCacheStale ||= entry !== undefined;
        await yieldIfDue();
      }
      if (entry) listedEntries.set(entry.id, entry);
      else unreadableFiles.push(file);
    }

    isCacheStale ||= listedEntries.size !== entriesById.size;
    entriesById = listedEntries;
    await yieldIfDue();
    sortedEntries = [...listedEntries.values()].sort(compareEntries);
    return { entries: sortedEntries, unreadableFiles };
  }

  return {
    getFile,
    readFirstPage: async () => (await readNextPage()) ?? [],
    listEntries,
    async updateCache() {
      const [key] = keyring.listKeys();
      if (!key || !isCacheStale) return;
      await cache.writeEntries(key, sortedEntries);
      isCacheStale = false;
    },
  };
}
