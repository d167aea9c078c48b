import type { MediaRef } from "../../device/media";
import { findIndexBefore } from "../grid/media-item";
import { addAll, addRange, createBitset, removeAll, retainAll, selectItems } from "./bitset";
import type { Bitset } from "./bitset";
import type { DateRange } from "./date-ranges";
import type { SearchFilters } from "./filters";
import type { AssetKind } from "./keywords";
import type { SearchTerm } from "./query";
import type { SearchIndex } from "./search-index";
import type { SearchableText } from "./text";

export interface SearchableAlbum {
  id: string;
  name: SearchableText;
  findMembers: () => Bitset;
}

/** The index, and the current state of everything that it does not cover. */
interface SearchScope {
  index: SearchIndex;
  albums: readonly SearchableAlbum[];
  favoriteIds: ReadonlySet<string>;
  trashTimes: ReadonlyMap<string, number>;
}

/** The assets are sorted by date, so a date range is a range of indexes. */
function findByDate({ assets }: SearchIndex, ranges: readonly DateRange[]): Bitset {
  const matches = createBitset(assets.length);
  for (const { startTime, endTime } of ranges) {
    addRange(matches, findIndexBefore(assets, endTime), findIndexBefore(assets, startTime));
  }
  return matches;
}

function findByKind({ index, favoriteIds }: SearchScope, kind: AssetKind): Bitset {
  return kind === "favorite" ? index.findByIds(favoriteIds) : index.kinds[kind];
}

function findByTerm(scope: SearchScope, { patterns, ranges, kinds }: SearchTerm): Bitset {
  const matches = findByDate(scope.index, ranges);
  for (const kind of kinds) addAll(matches, findByKind(scope, kind));
  for (const pattern of patterns) addAll(matches, scope.index.findByFilename(pattern));
  for (const { name, findMembers } of scope.albums) {
    if (patterns.some(({ form, substring }) => name[form].includes(substring))) {
      addAll(matches, findMembers());
    }
  }
  return matches;
}

function findByFilters(scope: SearchScope, filters: SearchFilters): Bitset[] {
  const { mediaType, dateRange, album, isFavorite, isScreenshot } = filters;
  const matchSets: Bitset[] = [];
  if (mediaType) matchSets.push(findByKind(scope, mediaType));
  if (isFavorite) matchSets.push(findByKind(scope, "favorite"));
  if (isScreenshot) matchSets.push(findByKind(scope, "screenshot"));
  if (dateRange) matchSets.push(findByDate(scope.index, [dateRange]));
  if (album) {
    const members = scope.albums.find(({ id }) => id === album.albumId)?.findMembers();
    matchSets.push(members ?? createBitset(scope.index.assets.length));
  }
  return matchSets;
}

/** Returns the untrashed assets that match every term and every filter, newest first. */
export function findAssets(
  scope: SearchScope,
  terms: readonly SearchTerm[],
  filters: SearchFilters,
): MediaRef[] {
  const { index, trashTimes } = scope;
  const matches = createBitset(index.assets.length);
  addRange(matches, 0, index.assets.length);
  removeAll(matches, index.findByIds(trashTimes));
  for (const term of terms) retainAll(matches, findByTerm(scope, term));
  for (const filterMatches of findByFilters(scope, filters)) retainAll(matches, filterMatches);
  return selectItems(index.assets, matches);
}
