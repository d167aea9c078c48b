import type { MediaRef } from "../../device/media";
import type { System } from "../../device/system";
import { createTimeSlicer } from "../async/time-slice";
import { getYearStart } from "../format/calendar";
import { findIndexBefore } from "../grid/media-item";
import { createScreenshotMatcher } from "../library/device-albums";
import type { IndexedAlbum } from "../library/device-albums";
import { addIndex, createBitset } from "./bitset";
import type { Bitset } from "./bitset";
import { joinWords, splitWords } from "./text";
import type { SearchableText, TextPattern } from "./text";
import { addMatchingRows, createTextColumn } from "./text-column";
import type { TextColumn } from "./text-column";

/** The assets indexed in one step. One non-ASCII name doubles the memory of its block only. */
const BLOCK_SIZE = 512;
const MAX_CACHED_PATTERN_COUNT = 64;

type FilenameBlock = Record<keyof SearchableText, TextColumn>;
type IdCollection = ReadonlySet<string> | ReadonlyMap<string, unknown>;

export interface LibrarySnapshot {
  /** Newest first, trashed ones included. */
  assets: readonly MediaRef[];
  deviceAlbums: readonly IndexedAlbum[];
}

/**
 * Covers only what the device's library decides, so that a change to favorites, user albums or
 * Trash leaves it valid. Each bitset holds indexes into `assets`, and callers must not change it.
 */
export interface SearchIndex extends LibrarySnapshot {
  /** The local years that have assets, newest first. */
  years: readonly number[];
  kinds: Record<"photo" | "video" | "screenshot", Bitset>;
  findByFilename: (pattern: TextPattern) => Bitset;
  /** The result is cached by the identity of `assetIds`. */
  findByIds: (assetIds: IdCollection) => Bitset;
  findByDeviceAlbum: (album: IndexedAlbum) => Bitset;
}

function listYears(assets: readonly MediaRef[]): number[] {
  const years: number[] = [];
  let index = 0;
  for (let asset = assets[0]; asset; asset = assets[index]) {
    years.push(new Date(asset.creationTime).getFullYear());
    index = Math.max(index + 1, findIndexBefore(assets, getYearStart(asset.creationTime)));
  }
  return years;
}

/** Caches recent patterns, because a keystroke changes only the last word of a query. */
function createFilenameFinder(
  blocks: readonly FilenameBlock[],
  assetCount: number,
): SearchIndex["findByFilename"] {
  const cache = new Map<string, Bitset>();
  return ({ form, substring }) => {
    const key = `${form}:${substring}`;
    const cachedMatches = cache.get(key);
    if (cachedMatches) return cachedMatches;
    const matches = createBitset(assetCount);
    blocks.forEach((block, blockIndex) =>
      addMatchingRows(matches, blockIndex * BLOCK_SIZE, block[form], substring),
    );
    if (cache.size >= MAX_CACHED_PATTERN_COUNT) cache.clear();
    cache.set(key, matches);
    return matches;
  };
}

function createIdFinder(indexesById: ReadonlyMap<string, number>): SearchIndex["findByIds"] {
  const cache = new WeakMap<IdCollection, Bitset>();
  return (assetIds) => {
    const cachedMatches = cache.get(assetIds);
    if (cachedMatches) return cachedMatches;
    const matches = createBitset(indexesById.size);
    for (const assetId of assetIds.keys()) {
      const index = indexesById.get(assetId);
      if (index !== undefined) addIndex(matches, index);
    }
    cache.set(assetIds, matches);
    return matches;
  };
}

export async function buildSearchIndex(
  system: System,
  { assets, deviceAlbums }: LibrarySnapshot,
): Promise<SearchIndex> {
  const yieldIfDue = createTimeSlicer(system);
  const isScreenshot = createScreenshotMatcher(deviceAlbums);
  const createEmptySet = (): Bitset => createBitset(assets.length);
  const kinds = { photo: createEmptySet(), video: createEmptySet(), screenshot: createEmptySet() };
  const membersByAlbumId = new Map<string | null, Bitset>();
  for (const { id, assetIds } of deviceAlbums) {
    if (!assetIds) membersByAlbumId.set(id, createEmptySet());
  }
  const indexesById = new Map<string, number>();
  const blocks: FilenameBlock[] = [];

  function indexAsset(asset: MediaRef, index: number): SearchableText {
    indexesById.set(asset.id, index);
    addIndex(kinds[asset.mediaType], index);
    if (isScreenshot(asset)) addIndex(kinds.screenshot, index);
    const albumMembers = membersByAlbumId.get(asset.albumId);
    if (albumMembers) addIndex(albumMembers, index);
    return joinWords(splitWords(asset.filename));
  }

  for (let firstIndex = 0; firstIndex < assets.length; firstIndex += BLOCK_SIZE) {
    const filenames = assets
      .slice(firstIndex, firstIndex + BLOCK_SIZE)
      .map((asset, offset) => indexAsset(asset, firstIndex + offset));
    blocks.push({
      spaced: createTextColumn(filenames.map((filename) => filename.spaced)),
      compact: createTextColumn(filenames.map((filename) => filename.compact)),
    });
    await yieldIfDue();
  }

  const findByIds = createIdFinder(indexesById);
  return {
    assets,
    deviceAlbums,
    years: listYears(assets),
    kinds,
    findByFilename: createFilenameFinder(blocks, assets.length),
    findByIds,
    findByDeviceAlbum: ({ id, assetIds }) =>
      assetIds ? findByIds(assetIds) : (membersByAlbumId.get(id) ?? createEmptySet()),
  };
}
