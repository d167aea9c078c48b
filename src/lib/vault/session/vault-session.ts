import { createStore } from "zustand/vanilla";

import { coalesceRuns } from "../../async/coalesce";
import type { CoreServices } from "../../core-services";
import type { ReadonlyStore } from "../../store";
import type { KeyGrant } from "../keys/key-manager";
import { createKeyring } from "../keys/keyring";
import type { Keyring } from "../keys/keyring";
import { createCatalog } from "../storage/catalog";
import type { CatalogDependencies } from "../storage/catalog";
import type { VaultListing } from "../storage/vault-entry";
import { buildVaultItems } from "./vault-items";
import type { VaultItem } from "./vault-items";
import { createVaultMedia } from "./vault-media";
import type { VaultMedia } from "./vault-media";

interface SessionState {
  /** `items` holds the newest cached items while this is "loading". */
  listingStatus: "loading" | "complete" | "failed";
  items: readonly VaultItem[];
  /** Items whose content has failed authentication in this session. */
  damagedIds: ReadonlySet<string>;
  /** The number of files whose key is lost. */
  lostFileCount: number;
}

/** The unlocked vault. Locking closes the session and drops the only reference to it. */
export interface VaultSession {
  store: ReadonlyStore<SessionState>;
  keyring: Keyring;
  media: VaultMedia;
  /** Reconciles `items` with the directory. Never rejects: a failure sets `listingStatus`. */
  refreshItems: () => Promise<void>;
  markDamaged: (itemId: string) => void;
  /** Deletes the files whose key is lost. The caller obtains the owner's confirmation. */
  deleteLostFiles: () => Promise<void>;
  closeSession: () => void;
}

export function openSession(
  dependencies: CoreServices & CatalogDependencies,
  { keys, lostKeyIds, lostFileCount }: KeyGrant,
): VaultSession {
  const { device, directory } = dependencies;
  const keyring = createKeyring(keys);
  const catalog = createCatalog(dependencies, keyring);
  const media = createVaultMedia(dependencies, catalog.getFile, markDamaged);
  const store = createStore<SessionState>(() => ({
    listingStatus: "loading",
    items: [],
    damagedIds: new Set(),
    lostFileCount,
  }));
  let isClosed = false;

  function markDamaged(itemId: string): void {
    store.setState(({ damagedIds }) => ({ damagedIds: new Set(damagedIds).add(itemId) }));
  }

  function publishItems(listing: VaultListing, listingStatus: SessionState["listingStatus"]): void {
    if (isClosed) return;
    const items = buildVaultItems(listing, store.getState().items, device.system.getCurrentTime());
    store.setState({ items, listingStatus });
  }

  async function synchronizeItems(): Promise<void> {
    if (store.getState().listingStatus === "loading") {
      publishItems({ entries: await catalog.readFirstPage(), unreadableFiles: [] }, "loading");
      await device.system.yieldToEventLoop();
    }
    const listing = await catalog.listEntries();
    await device.system.yieldToEventLoop();
    publishItems(listing, "complete");
    await Promise.allSettled([catalog.updateCache()]);
  }

  const refreshItems = coalesceRuns(() =>
    synchronizeItems().catch(() => store.setState({ listingStatus: "failed" })),
  );
  void refreshItems();

  return {
    store,
    keyring,
    media,
    refreshItems,
    markDamaged,
    async deleteLostFiles() {
      for (const keyId of lostKeyIds) await directory.deleteKeyDirectory(keyId);
      store.setState({ lostFileCount: 0 });
    },
    closeSession() {
      isClosed = true;
      keyring.dropKeys();
      media.releaseAll();
      store.setState({ items: [] });
    },
  };
}
