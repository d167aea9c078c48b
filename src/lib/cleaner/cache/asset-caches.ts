import type { MediaRef } from "../../../device/media";
import type { AssetTable } from "../../library/asset-table";
import { createAssetCache } from "./asset-cache";
import type { AssetCache, CacheDependencies } from "./asset-cache";

const LOCATION_ACCESS_KEY = "cache:location-access";

/** Everything that the app has measured about library files. Each cache loads on demand. */
export interface AssetCaches extends AssetTable {
  /** In bytes, always above 0. */
  sizes: AssetCache<number>;
  /** A digest of the file's first, middle and last bytes. */
  sampleHashes: AssetCache<string>;
  /** The SHA-256 of the whole file. */
  contentHashes: AssetCache<string>;
  /** Perceptual fingerprints, each with its cluster of similar photos. */
  fingerprints: AssetCache<readonly number[]>;
  /** Adds up the cached sizes. An asset that has not been measured counts as 0. */
  sumSizes: (assets: readonly MediaRef[]) => number;
  /** Loads both hash caches, and empties them when Android's location access has changed. */
  loadHashes: () => Promise<void>;
  /** Never rejects. */
  flush: () => Promise<void>;
}

function isNumber(value: unknown): value is number {
  return typeof value === "number";
}

function isString(value: unknown): value is string {
  return typeof value === "string";
}

function isNumberArray(value: unknown): value is readonly number[] {
  return Array.isArray(value) && value.every(isNumber);
}

export function createAssetCaches(dependencies: CacheDependencies): AssetCaches {
  const { device } = dependencies;
  const sizes = createAssetCache(dependencies, "sizes", isNumber);
  const sampleHashes = createAssetCache(dependencies, "sample-hashes", isString);
  const contentHashes = createAssetCache(dependencies, "content-hashes", isString);
  const fingerprints = createAssetCache(dependencies, "fingerprints", isNumberArray);
  const caches = [sizes, sampleHashes, contentHashes, fingerprints];
  let hashedLocationAccess: string | null = null;
  let erasure = Promise.resolve();

  /** Without location access Android zeroes the GPS bytes that the app reads, changing hashes. */
  async function loadHashes(): Promise<void> {
    const locationAccess = String(await device.media.hasLocationAccess());
    hashedLocationAccess ??= await device.storage.getItem(LOCATION_ACCESS_KEY).catch(() => null);
    for (const cache of [sampleHashes, contentHashes]) await cache.load();
    if (locationAccess === hashedLocationAccess) return;

    await device.storage.removeItem(LOCATION_ACCESS_KEY);
    for (const cache of [sampleHashes, contentHashes]) {
      await cache.deleteMatching(() => true);
      await cache.flush();
    }
    hashedLocationAccess = locationAccess;
    // The cleaner must work on a full disk. A missing key only drops the hashes at the next start.
    await device.storage.setItem(LOCATION_ACCESS_KEY, locationAccess).catch(() => undefined);
  }

  async function eraseValues(assetIds: readonly string[]): Promise<void> {
    for (const cache of caches) {
      await cache.load();
      for (const assetId of assetIds) cache.deleteValue(assetId);
      await cache.flush();
    }
  }

  return {
    sizes,
    sampleHashes,
    contentHashes,
    fingerprints,
    sumSizes: (assets) => assets.reduce((total, asset) => total + (sizes.getValue(asset) ?? 0), 0),
    loadHashes,
    async flush() {
      await erasure;
      for (const cache of caches) await cache.flush();
    },
    // Rebuildable rows need no retention period. Scans drop those of unlisted assets.
    listAssetIds: () => [],
    eraseRows(assetIds) {
      if (assetIds.length > 0) erasure = erasure.then(() => eraseValues(assetIds));
    },
  };
}
