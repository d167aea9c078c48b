import { getMonthStart, getYearStart } from "../format/calendar";
import { findIndexBefore } from "./media-item";
import type { MediaItem } from "./media-item";

export type PeriodUnit = "year" | "month";

const COVER_CANDIDATE_COUNT = 30;

export interface Period<Item> {
  startTime: number;
  newestItem: Item;
  coverItem: Item;
  itemCount: number;
}

/** Covers are wide, and this also passes over phone screenshots. */
function isLandscapePhoto(item: MediaItem): boolean {
  return item.mediaType === "photo" && item.width > item.height;
}

/** Groups `items` (newest first) by local year or month, with one binary search per period. */
export function groupByPeriod<Item extends MediaItem>(
  items: readonly Item[],
  unit: PeriodUnit,
): Period<Item>[] {
  const getPeriodStart = unit === "year" ? getYearStart : getMonthStart;
  const periods: Period<Item>[] = [];
  let index = 0;
  for (let newestItem = items[index]; newestItem; newestItem = items[index]) {
    const startTime = getPeriodStart(newestItem.creationTime);
    const itemCount = Math.max(1, findIndexBefore(items, startTime) - index);
    const candidates = items.slice(index, index + Math.min(itemCount, COVER_CANDIDATE_COUNT));
    const coverItem = candidates.find(isLandscapePhoto) ?? newestItem;
    periods.push({ startTime, newestItem, coverItem, itemCount });
    index += itemCount;
  }
  return periods;
}
