// The encrypted item list in key-value storage. It only saves reading every file at unlock: the
// directory decides which items exist, so a missing, stale or corrupt page loses nothing.

import type { Device } from "../../../device/device";
import { createTimeSlicer } from "../../async/time-slice";
import { quarantineText, readText, writeText } from "../../storage/chunked-storage";
import type { VaultKey } from "../keys/keyring";
import { decryptBytes, encryptBytes } from "./encrypted-bytes";
import type { VaultEntry } from "./vault-entry";

/** About one screen of the smallest tiles, so that unlocking takes constant time. */
const FIRST_PAGE_SIZE = 64;
const PAGE_SIZE = 250;

function getKeyPrefix(key: VaultKey): string {
  return `vault-list:v1:${key.id}:`;
}

function splitIntoPages(entries: readonly VaultEntry[]): VaultEntry[][] {
  const pages = [entries.slice(0, FIRST_PAGE_SIZE)];
  for (let start = FIRST_PAGE_SIZE; start < entries.length; start += PAGE_SIZE) {
    pages.push(entries.slice(start, start + PAGE_SIZE));
  }
  return pages;
}

export interface EntryCache {
  /** Resolves to null after the last page, and at a page that cannot be read. Never rejects. */
  readPage: (key: VaultKey, pageIndex: number) => Promise<VaultEntry[] | null>;
  /** Replaces the list with `entries`, which are sorted newest first. */
  writeEntries: (key: VaultKey, entries: readonly VaultEntry[]) => Promise<void>;
}

export function createEntryCache(device: Device): EntryCache {
  const { encoding, storage, system } = device;
  let isWritable = true;

  /** A page that fails to decrypt is quarantined, like every other unreadable stored value. */
  async function readPage(key: VaultKey, pageIndex: number): Promise<VaultEntry[] | null> {
    const storageKey = getKeyPrefix(key) + pageIndex;
    const text = await readText(storage, storageKey);
    if (text === null) return null;
    try {
      const associatedData = encoding.encodeLatin1(storageKey);
      const encrypted = encoding.decodeBase64(text);
      const json = await decryptBytes(device.crypto, key.bytes, encrypted, associatedData);
      // The tag proves that `writePage` wrote this JSON under this versioned storage key.
      return JSON.parse(new TextDecoder().decode(json)) as VaultEntry[];
    } catch {
      await quarantineText(storage, storageKey, system.getCurrentTime());
      return [];
    }
  }

  async function writePage(key: VaultKey, pageIndex: number, page: VaultEntry[]): Promise<void> {
    const storageKey = getKeyPrefix(key) + pageIndex;
    const json = new TextEncoder().encode(JSON.stringify(page));
    const associatedData = encoding.encodeLatin1(storageKey);
    const encrypted = await encryptBytes(device.crypto, key.bytes, json, associatedData);
    await writeText(storage, storageKey, encoding.encodeBase64(encrypted));
  }

  async function removePages(key: VaultKey, firstPageIndex: number): Promise<void> {
    const keyPrefix = getKeyPrefix(key);
    for (const storedKey of await storage.listKeys()) {
      if (!storedKey.startsWith(keyPrefix)) continue;
      // The key of a chunk has a suffix after the page index.
      const pageIndex = Number.parseInt(storedKey.slice(keyPrefix.length), 10);
      if (pageIndex >= firstPageIndex) await storage.removeItem(storedKey);
    }
  }

  return {
    readPage: (key, pageIndex) =>
      readPage(key, pageIndex).catch(() => {
        isWritable = false;
        return null;
      }),
    async writeEntries(key, entries) {
      if (!isWritable) return;
      const yieldIfDue = createTimeSlicer(system);
      const pages = splitIntoPages(entries);
      for (const [pageIndex, page] of pages.entries()) {
        await writePage(key, pageIndex, page);
        await yieldIfDue();
      }
      await removePages(key, pages.length);
    },
  };
}
