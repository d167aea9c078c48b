import { findIndexBefore } from "../grid/media-item";
import type { MediaItem } from "../grid/media-item";
import { groupByPeriod } from "../grid/periods";

interface Memory<Item> {
  year: number;
  yearsAgo: number;
  coverItem: Item;
  itemCount: number;
}

function getYear(time: number): number {
  return new Date(time).getFullYear();
}

/** Returns the local midnight of `date`'s month and day, `yearCount` years before it. */
function subtractYears(date: Date, yearCount: number): number {
  return new Date(date.getFullYear() - yearCount, date.getMonth(), date.getDate()).getTime();
}

/**
 * Returns those of `items` (newest first) that were created in `year` on the local month and day of
 * `today`. The range ends at tomorrow's month and day, so 28 February of a common year includes
 * 29 February, and 29 February is empty in a common `year`.
 */
export function findMemoryItems<Item extends MediaItem>(
  items: readonly Item[],
  today: number,
  year: number,
): Item[] {
  const todayDate = new Date(today);
  const tomorrowDate = new Date(new Date(today).setDate(todayDate.getDate() + 1));
  const yearsAgo = getYear(today) - year;
  return items.slice(
    findIndexBefore(items, subtractYears(tomorrowDate, yearsAgo)),
    findIndexBefore(items, subtractYears(todayDate, yearsAgo)),
  );
}

/** Returns one memory for each earlier year with items on the date of `today`, newest first. */
export function listMemories<Item extends MediaItem>(
  items: readonly Item[],
  today: number,
): Memory<Item>[] {
  const currentYear = getYear(today);
  const earlierYears = groupByPeriod(items, "year")
    .map((period) => getYear(period.startTime))
    .filter((year) => year < currentYear);
  const memoryItems = earlierYears.flatMap((year) => findMemoryItems(items, today, year));
  return groupByPeriod(memoryItems, "year").map(({ startTime, coverItem, itemCount }) => {
    const year = getYear(startTime);
    return { year, yearsAgo: currentYear - year, coverItem, itemCount };
  });
}
