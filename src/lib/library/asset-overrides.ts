import * as z from "zod";

import type { MediaRef } from "../../device/media";
import { redactQuarantinedText } from "../storage/chunked-storage";
import { createMapSchema, omitKeys } from "../storage/collections";
import { createPersistedValue } from "../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../storage/persisted-value";
import type { AssetTable } from "./asset-table";

const STORAGE_KEY = "asset-overrides";
/** One serialized row, `["<asset id>",{…}]`, up to the next row or the end of truncated text. */
const ROW_PATTERN = /\["([^"]+)",\{.*?(?=\["[^"]+",\{|$)/gs;

export type AssetDetails = Pick<MediaRef, "filename" | "creationTime">;

type OverridesById = ReadonlyMap<string, Partial<AssetDetails>>;

/** Names and dates of assets that the app created. The system lets it set neither reliably. */
export interface AssetOverrides extends Persisted<OverridesById>, AssetTable {
  /** Stores those of `details` that differ from what the system reports in `asset`. */
  setDetails: (asset: MediaRef, details: AssetDetails) => void;
  applyOverrides: (assets: readonly MediaRef[]) => MediaRef[];
  /** Erases the rows of `assetIds` from the values that could not be parsed. */
  eraseQuarantinedRows: (assetIds: readonly string[]) => Promise<void>;
}

export function createAssetOverrides(dependencies: PersistenceDependencies): AssetOverrides {
  const { setValue, ...persisted } = createPersistedValue<OverridesById>(dependencies, {
    key: STORAGE_KEY,
    label: "Names and dates of restored items",
    defaultValue: new Map(),
    schema: createMapSchema(z.object({ filename: z.string(), creationTime: z.number() }).partial()),
    serialize: (overrides) => [...overrides],
  });
  const { store } = persisted;

  return {
    ...persisted,
    setDetails(asset, { filename, creationTime }) {
      const override: Partial<AssetDetails> = {};
      if (filename !== asset.filename) override.filename = filename;
      if (creationTime !== asset.creationTime) override.creationTime = creationTime;
      if (Object.keys(override).length === 0) return;
      setValue(new Map(store.getState()).set(asset.id, override));
    },
    applyOverrides(assets) {
      const overrides = store.getState();
      return assets.map((asset) => {
        const override = overrides.get(asset.id);
        return override ? { ...asset, ...override } : asset;
      });
    },
    listAssetIds: () => store.getState().keys(),
    eraseRows: (assetIds) => setValue(omitKeys(store.getState(), assetIds)),
    eraseQuarantinedRows: (assetIds) =>
      redactQuarantinedText(dependencies.device.storage, STORAGE_KEY, (text) =>
        text.replace(ROW_PATTERN, (row, assetId: string) =>
          assetIds.includes(assetId) ? "" : row,
        ),
      ),
  };
}
