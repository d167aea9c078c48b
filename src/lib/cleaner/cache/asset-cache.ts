import * as z from "zod";

import type { Device } from "../../../device/device";
import type { MediaRef } from "../../../device/media";
import { coalesceRuns } from "../../async/coalesce";
import { visitInSlices } from "../../async/sliced-loop";

const FORMAT_VERSION = 1;
const ROWS_PER_SHARD = 500;

const shardSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  rows: z.custom<unknown[]>(Array.isArray),
});

type AssetVersion = Pick<MediaRef, "id" | "modificationTime">;

type Row<Value> = readonly [assetId: string, modificationTime: number, value: Value];

interface Shard<Value> {
  key: string;
  rows: Map<string, Row<Value>>;
}

export interface CacheDependencies {
  device: Device;
  isListed: (assetId: string) => boolean;
}

/** One rebuildable value per asset. Every other method requires `load` to have resolved. */
export interface AssetCache<Value> {
  /** Reads the stored rows once. Never rejects: an unreadable shard counts as empty. */
  load: () => Promise<void>;
  /** Returns undefined when the asset has been modified since its value was set. */
  getValue: (asset: AssetVersion) => Value | undefined;
  /** Ignores an unlisted asset, which may have been hidden while its value was being computed. */
  setValue: (asset: AssetVersion, value: Value) => void;
  deleteValue: (assetId: string) => void;
  deleteMatching: (predicate: (assetId: string) => boolean) => Promise<void>;
  /** Writes the changed shards. Never rejects: the next call retries a failed write. */
  flush: () => Promise<void>;
}

/**
 * New rows fill one shard at a time, so a scan's checkpoint writes only the shards it added to.
 * `isValue` is a type guard because a schema is too slow for 100,000 rows without a JIT.
 */
export function createAssetCache<Value>(
  { device: { storage, system }, isListed }: CacheDependencies,
  name: string,
  isValue: (value: unknown) => value is Value,
): AssetCache<Value> {
  const keyPrefix = `cache:${name}:`;
  const shardsByKey = new Map<string, Shard<Value>>();
  const shardsByAssetId = new Map<string, Shard<Value>>();
  const dirtyShards = new Set<Shard<Value>>();
  let openShardIndex = 0;
  let loading: Promise<void> | undefined;

  function isRow(row: unknown): row is Row<Value> {
    return Array.isArray(row) && typeof row[0] === "string" && isValue(row[2]);
  }

  function getShard(key: string): Shard<Value> {
    const shard = shardsByKey.get(key) ?? { key, rows: new Map() };
    shardsByKey.set(key, shard);
    return shard;
  }

  function findOpenShard(): Shard<Value> {
    while (getShard(keyPrefix + openShardIndex).rows.size >= ROWS_PER_SHARD) openShardIndex += 1;
    return getShard(keyPrefix + openShardIndex);
  }

  function deleteValue(assetId: string): void {
    const shard = shardsByAssetId.get(assetId);
    if (!shard) return;
    shard.rows.delete(assetId);
    shardsByAssetId.delete(assetId);
    dirtyShards.add(shard);
  }

  async function readShard(key: string): Promise<void> {
    const shard = getShard(key);
    try {
      const { rows } = shardSchema.parse(JSON.parse((await storage.getItem(key)) ?? ""));
      for (const row of rows.filter(isRow)) {
        // An interrupted flush can leave an asset in two shards.
        deleteValue(row[0]);
        shard.rows.set(row[0], row);
        shardsByAssetId.set(row[0], shard);
      }
    } catch {
      dirtyShards.add(shard);
    }
  }

  async function readShards(): Promise<void> {
    const keys = await storage.listKeys().catch(() => []);
    const shardKeys = keys.filter((key) => key.startsWith(keyPrefix));
    await visitInSlices(system, shardKeys, readShard);
  }

  async function writeShard(shard: Shard<Value>): Promise<void> {
    dirtyShards.delete(shard);
    const rows = [...shard.rows.values()];
    try {
      if (rows.length === 0) await storage.removeItem(shard.key);
      else await storage.setItem(shard.key, JSON.stringify({ version: FORMAT_VERSION, rows }));
    } catch {
      dirtyShards.add(shard);
      // The stored shard may hold the row of a hidden asset, which must not outlast a full disk.
      await storage.removeItem(shard.key).catch(() => undefined);
    }
  }

  return {
    load: () => (loading ??= readShards()),
    getValue({ id, modificationTime }) {
      const row = shardsByAssetId.get(id)?.rows.get(id);
      return row?.[1] === modificationTime ? row[2] : undefined;
    },
    setValue({ id, modificationTime }, value) {
      if (!isListed(id)) return;
      const shard = shardsByAssetId.get(id) ?? findOpenShard();
      shard.rows.set(id, [id, modificationTime, value]);
      shardsByAssetId.set(id, shard);
      dirtyShards.add(shard);
    },
    deleteValue,
    deleteMatching: (predicate) =>
      visitInSlices(system, shardsByAssetId.keys(), (assetId) => {
        if (predicate(assetId)) deleteValue(assetId);
      }),
    flush: coalesceRuns(() => visitInSlices(system, [...dirtyShards], writeShard)),
  };
}
