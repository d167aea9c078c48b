import * as z from "zod";

import type { AssetTable } from "../library/asset-table";
import { addMissingKeys, createMapSchema, omitKeys } from "../storage/collections";
import { createPersistedValue } from "../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../storage/persisted-value";

/** The time at which each asset was trashed, by asset id. */
export type TrashTimes = ReadonlyMap<string, number>;

/** Trash only hides assets. Their files stay in the device's library. */
export interface Trash extends Persisted<TrashTimes>, AssetTable {
  trashAssets: (assetIds: readonly string[]) => void;
  restoreAssets: (assetIds: readonly string[]) => void;
}

export function createTrash(dependencies: PersistenceDependencies): Trash {
  const { system } = dependencies.device;
  const { setValue, ...persisted } = createPersistedValue<TrashTimes>(dependencies, {
    key: "trash",
    label: "Trash",
    defaultValue: new Map(),
    schema: createMapSchema(z.number()),
    serialize: (trashTimes) => [...trashTimes],
  });
  const { store } = persisted;

  function restoreAssets(assetIds: readonly string[]): void {
    setValue(omitKeys(store.getState(), assetIds));
  }

  return {
    ...persisted,
    trashAssets: (assetIds) =>
      setValue(addMissingKeys(store.getState(), assetIds, system.getCurrentTime())),
    restoreAssets,
    listAssetIds: () => store.getState().keys(),
    eraseRows: restoreAssets,
  };
}
