import * as z from "zod";
import { createStore } from "zustand/vanilla";

import type { Unsubscribe } from "../../device/system";
import { coalesceRuns } from "../async/coalesce";
import type { CoreServices } from "../core-services";
import { getDayStart } from "../format/calendar";
import { getIds } from "../grid/media-item";
import { createPersistedValue } from "../storage/persisted-value";
import type { ReadonlyStore } from "../store";
import type { Vault } from "../vault/vault";

/** Stored in plaintext, so it holds nothing about an item but the random id in its filename. */
const coverageSchema = z.object({
  backedUpIds: z.array(z.string()).readonly().default([]),
  /** Files that are part of a Live Photo, and no item of their own. */
  clipIds: z.array(z.string()).readonly().default([]),
  /** The day on which the vault was first seen with an item. */
  firstUseTime: z.number().nullable().default(null),
});

type Coverage = z.infer<typeof coverageSchema>;

export interface ReminderState {
  itemCount: number;
  /** The number of items that are in no backup. */
  unprotectedCount: number;
  firstUseTime: number | null;
  /** Hides the Library's banner until the app starts again. */
  isPostponed: boolean;
}

/** Tracks which vault items are in a backup. Nothing here needs a key. */
export interface BackupReminder {
  store: ReadonlyStore<ReminderState>;
  load: () => Promise<void>;
  /** Keeps `store` current until the returned function is called. */
  watchVault: () => Unsubscribe;
  /** Records that a backup file holds these vault files. */
  markBackedUp: (entryIds: readonly string[]) => void;
  /** Records that a backup of the whole vault, which is `entryIds`, has been saved now. */
  recordBackup: (entryIds: readonly string[]) => void;
  postponeReminder: () => void;
}

export function createBackupReminder(core: CoreServices, vault: Vault): BackupReminder {
  const { system } = core.device;
  const store = createStore<ReminderState>(() => ({
    itemCount: 0,
    unprotectedCount: 0,
    firstUseTime: null,
    isPostponed: false,
  }));
  const coverage = createPersistedValue(core, {
    key: "backup-coverage",
    label: null,
    defaultValue: coverageSchema.parse({}),
    schema: coverageSchema,
  });
  vault.lastJob.subscribe(({ addedClipIds }) => addIds("clipIds", addedClipIds));

  function updateCoverage(changes: Partial<Coverage>): void {
    coverage.setValue({ ...coverage.store.getState(), ...changes });
  }

  function addIds(field: "backedUpIds" | "clipIds", ids: readonly string[]): void {
    const storedIds = coverage.store.getState()[field];
    const mergedIds = [...new Set([...storedIds, ...ids])];
    if (mergedIds.length > storedIds.length) updateCoverage({ [field]: mergedIds });
  }

  async function listItemIds(): Promise<string[]> {
    const listing = vault.store.getState().session?.store.getState();
    if (listing?.listingStatus === "complete") {
      addIds(
        "clipIds",
        listing.items.flatMap((item) => item.entries[1]?.id ?? []),
      );
      return getIds(listing.items.filter((item) => item.entries.length > 0));
    }
    const fileIds = await vault.listItemIds();
    const clipIds = new Set(coverage.store.getState().clipIds);
    return fileIds.filter((id) => !clipIds.has(id));
  }

  async function countItems(): Promise<void> {
    // Listing the directory a second time would delay the first thumbnails of an unlock.
    if (vault.store.getState().session?.store.getState().listingStatus === "loading") return;
    const itemIds = await listItemIds();
    const { backedUpIds, firstUseTime: storedTime } = coverage.store.getState();
    const firstUseTime =
      itemIds.length > 0 ? (storedTime ?? getDayStart(system.getCurrentTime())) : null;
    if (firstUseTime !== storedTime) updateCoverage({ firstUseTime });
    const protectedIds = new Set(backedUpIds);
    const unprotectedCount = itemIds.filter((id) => !protectedIds.has(id)).length;
    store.setState({ itemCount: itemIds.length, unprotectedCount, firstUseTime });
  }

  // A failed listing keeps the previous counts until the vault next changes.
  const refreshCounts = coalesceRuns(() => countItems().catch(() => {}));

  function watchVault(): Unsubscribe {
    const handleChange = (): void => void refreshCounts();
    let unsubscribeSession = vault.store.getState().session?.store.subscribe(handleChange);
    const subscriptions = [
      coverage.store.subscribe(handleChange),
      vault.lastJob.subscribe(handleChange),
      vault.store.subscribe(({ session }) => {
        unsubscribeSession?.();
        unsubscribeSession = session?.store.subscribe(handleChange);
      }),
      () => unsubscribeSession?.(),
    ];
    handleChange();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    store,
    load: coverage.load,
    watchVault,
    markBackedUp: (entryIds) => addIds("backedUpIds", entryIds),
    recordBackup(entryIds) {
      updateCoverage({ backedUpIds: entryIds });
      core.settings.updateSettings({ lastBackupAt: system.getCurrentTime() });
    },
    postponeReminder: () => store.setState({ isPostponed: true }),
  };
}
