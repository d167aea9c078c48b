import * as z from "zod";

import type { AssetTable } from "../library/asset-table";
import { createMapSchema, omitKeys } from "../storage/collections";
import { createPersistedValue } from "../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../storage/persisted-value";

/** The id of the copy that was kept, by the id of a trashed duplicate. Null when none was kept. */
export type KeptIds = ReadonlyMap<string, string | null>;

export interface KeptCopies extends Persisted<KeptIds>, AssetTable {
  /** Adds `keptIds`. A stored row whose kept copy is now trashed follows it to the new one. */
  recordCopies: (keptIds: KeptIds) => void;
}

export function createKeptCopies(dependencies: PersistenceDependencies): KeptCopies {
  const { setValue, ...persisted } = createPersistedValue<KeptIds>(dependencies, {
    key: "kept-copies",
    label: "The record of kept copies",
    defaultValue: new Map(),
    schema: createMapSchema(z.string().nullable()),
    serialize: (keptIds) => [...keptIds],
  });
  const { store } = persisted;

  return {
    ...persisted,
    recordCopies(keptIds) {
      const merged = new Map(keptIds);
      store.getState().forEach((keptId, duplicateId) => {
        const successorId = keptId === null ? null : keptIds.get(keptId);
        if (!merged.has(duplicateId)) merged.set(duplicateId, successorId ?? keptId);
      });
      setValue(merged);
    },
    listAssetIds: () => store.getState().keys(),
    eraseRows: (assetIds) => setValue(omitKeys(store.getState(), assetIds)),
  };
}
