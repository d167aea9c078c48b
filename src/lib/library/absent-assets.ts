import * as z from "zod";

import { MS_PER_DAY } from "../format/calendar";
import { createMapSchema } from "../storage/collections";
import { createPersistedValue } from "../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../storage/persisted-value";
import type { AssetTable } from "./asset-table";

const RETENTION_MS = 30 * MS_PER_DAY;

/** The time of the first complete listing that lacked each asset, by asset id. */
type AbsenceTimes = ReadonlyMap<string, number>;

/**
 * Delays erasing the rows of unlisted assets, because a deleted asset is indistinguishable from one
 * on an unmounted SD card or in the iOS Hidden album.
 */
export interface AbsentAssets extends Persisted<AbsenceTimes> {
  /** Call only after a complete listing under full access. */
  recordListing: (listedIds: ReadonlySet<string>) => void;
}

export function createAbsentAssets(
  dependencies: PersistenceDependencies,
  tables: readonly AssetTable[],
): AbsentAssets {
  const { setValue, ...persisted } = createPersistedValue<AbsenceTimes>(dependencies, {
    key: "absent-assets",
    label: null,
    defaultValue: new Map(),
    schema: createMapSchema(z.number()),
    serialize: (absenceTimes) => [...absenceTimes],
  });

  function recordListing(listedIds: ReadonlySet<string>): void {
    const now = dependencies.device.system.getCurrentTime();
    const previousTimes = persisted.store.getState();
    const absenceTimes = new Map<string, number>();
    const expiredIds: string[] = [];
    for (const table of tables) {
      for (const assetId of table.listAssetIds()) {
        if (listedIds.has(assetId)) continue;
        const absentSince = previousTimes.get(assetId) ?? now;
        if (now - absentSince >= RETENTION_MS) expiredIds.push(assetId);
        else absenceTimes.set(assetId, absentSince);
      }
    }
    for (const table of tables) table.eraseRows(expiredIds);
    if (absenceTimes.size > 0 || previousTimes.size > 0) setValue(absenceTimes);
  }

  return { ...persisted, recordListing };
}
