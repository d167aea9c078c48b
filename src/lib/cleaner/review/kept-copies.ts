import * as z from "zod";

import type { AssetTable } from "../../library/asset-table";
import { createMapSchema, omitKeys } from "../../storage/collections";
import { createPersistedValue } from "../../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../../storage/persisted-value";

/** The id of the copy that was kept, by the id of a trashed duplicate. Null when none was kept. */
export type KeptIds = ReadonlyMap<string, string | null>;

export interface KeptCopies extends Persisted<KeptIds>, AssetTable {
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
    recordCopies: (keptIds) => setValue(new Map([...store.getState(), ...keptIds])),
    listAssetIds: () => store.getState().keys(),
    eraseRows: (assetIds) => setValue(omitKeys(store.getState(), assetIds)),
  };
}
