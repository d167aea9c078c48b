import type { Device } from "../../../device/device";
import type { MediaRef } from "../../../device/media";
import { isCancellation } from "../../async/cancellation";
import { visitInSlices } from "../../async/sliced-loop";
import type { CoreServices } from "../../core-services";
import { hashFile, readExactly, runWithReader } from "../../files/file-io";
import { groupByKey } from "../asset-groups";
import type { AssetCache } from "../cache/asset-cache";
import { measureAssetSize } from "../cache/asset-sizes";
import type { ScanContext } from "./scan";

const SAMPLE_BYTES = 4096;
const SAMPLE_POSITIONS = [0, 0.5, 1];
const TOTAL_SAMPLE_BYTES = SAMPLE_POSITIONS.length * SAMPLE_BYTES;

interface FileScanContext extends ScanContext {
  /** Assets whose file has been found on the phone with its cached size. */
  locatedAssets: WeakSet<MediaRef>;
}

interface HashStage {
  cache: AssetCache<string>;
  computeHash: (fileUri: string) => Promise<string>;
}

function hashSamples({ files, crypto }: Device, fileUri: string): Promise<string> {
  return runWithReader(files, fileUri, async (reader) => {
    const hasher = await crypto.createHasher();
    for (const position of SAMPLE_POSITIONS) {
      const offset = Math.floor(position * (reader.sizeBytes - SAMPLE_BYTES));
      await hasher.update(await readExactly(reader, offset, SAMPLE_BYTES));
    }
    return hasher.final();
  });
}

/** Skips an asset that has no readable file of its cached size, and voids its cached values. */
async function cacheHash(
  { device, assetCaches }: CoreServices,
  asset: MediaRef,
  { cache, computeHash }: HashStage,
  { skippedAssets, locatedAssets }: FileScanContext,
): Promise<void> {
  const { sizes, sampleHashes, contentHashes } = assetCaches;
  try {
    const file = await device.media.getAssetFile(asset);
    if (!file || file.sizeBytes !== sizes.getValue(asset)) {
      throw new Error(`Asset ${asset.id} has no local file of its cached size.`);
    }
    if (cache.getValue(asset) === undefined) cache.setValue(asset, await computeHash(file.uri));
    locatedAssets.add(asset);
  } catch (error) {
    if (isCancellation(error)) throw error;
    for (const voidCache of [sizes, sampleHashes, contentHashes]) voidCache.deleteValue(asset.id);
    skippedAssets.add(asset);
  }
}

function measureSizes(
  core: CoreServices,
  assets: readonly MediaRef[],
  { skippedAssets, reportProgress }: ScanContext,
): Promise<void> {
  async function measureAsset(asset: MediaRef, index: number): Promise<void> {
    if ((await measureAssetSize(core, asset)) === 0) skippedAssets.add(asset);
    await reportProgress({ phase: "measuring", processed: index + 1, total: assets.length });
  }

  return visitInSlices(core.device.system, assets, (asset, index) => {
    const isKnown = core.assetCaches.sizes.getValue(asset) !== undefined;
    return isKnown || skippedAssets.has(asset) ? undefined : measureAsset(asset, index);
  });
}

/** Hashes the samples of same-size files, largest first, then whole files with equal samples. */
async function compareFiles(
  core: CoreServices,
  assets: readonly MediaRef[],
  context: FileScanContext,
): Promise<void> {
  const { device, assetCaches } = core;
  const { system } = device;
  const sampleStage: HashStage = {
    cache: assetCaches.sampleHashes,
    computeHash: (fileUri) => hashSamples(device, fileUri),
  };
  const contentStage: HashStage = {
    cache: assetCaches.contentHashes,
    computeHash: (fileUri) => hashFile(device, fileUri, { signal: context.signal }),
  };
  const assetsBySize = await groupByKey(system, assets, assetCaches.sizes.getValue);
  const total = [...assetsBySize.values()].reduce((count, group) => count + group.length, 0);
  let processed = 0;

  async function runStage(stage: HashStage, asset: MediaRef): Promise<void> {
    await cacheHash(core, asset, stage, context);
    await context.reportProgress({ phase: "comparing", processed, total });
  }

  async function filterBySamples(candidates: readonly MediaRef[]): Promise<MediaRef[]> {
    await visitInSlices(system, candidates, (asset) =>
      sampleStage.cache.getValue(asset) ? undefined : runStage(sampleStage, asset),
    );
    return [...(await groupByKey(system, candidates, sampleStage.cache.getValue)).values()].flat();
  }

  const descendingSizes = Float64Array.from(assetsBySize.keys()).sort().reverse();
  await visitInSlices(system, descendingSizes, async (sizeBytes) => {
    const sameSize = assetsBySize.get(sizeBytes) ?? [];
    const remaining = sizeBytes > TOTAL_SAMPLE_BYTES ? await filterBySamples(sameSize) : sameSize;
    processed += sameSize.length - remaining.length;
    await visitInSlices(system, remaining, (asset) => {
      processed += 1;
      // A file with a cached hash is located once, because iOS may have moved it to iCloud since.
      const isCurrent = contentStage.cache.getValue(asset) && context.locatedAssets.has(asset);
      return isCurrent ? undefined : runStage(contentStage, asset);
    });
  });
}

async function dropUnlistedValues({ library, assetCaches }: CoreServices): Promise<void> {
  const { sizes, sampleHashes, contentHashes, fingerprints } = assetCaches;

  function isUnlisted(assetId: string): boolean {
    if (library.getAsset(assetId)) return false;
    const { access, listingStatus } = library.store.getState();
    return access?.level === "full" && listingStatus === "complete";
  }

  for (const cache of [sizes, sampleHashes, contentHashes, fingerprints]) {
    await cache.load();
    await cache.deleteMatching(isUnlisted);
  }
}

/** Caches every size, and the hashes needed to tell duplicates. Resolves to `assets`. */
export async function scanFiles(
  core: CoreServices,
  assets: readonly MediaRef[],
  context: FileScanContext,
): Promise<readonly MediaRef[]> {
  await measureSizes(core, assets, context);
  await compareFiles(core, assets, context);
  await dropUnlistedValues(core);
  return assets;
}
