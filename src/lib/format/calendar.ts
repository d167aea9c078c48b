const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** Returns the first instant of the local day that contains `time`. */
export function getDayStart(time: number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** Returns the first instant of the local month that contains `time`. */
export function getMonthStart(time: number): number {
  return getDayStart(new Date(time).setDate(1));
}

/** Returns the first instant of the local year that contains `time`. */
export function getYearStart(time: number): number {
  return getDayStart(new Date(time).setMonth(0, 1));
}

/** Counts local midnights from `startTime` to `endTime`. Rounding absorbs daylight saving time. */
export function countCalendarDays(startTime: number, endTime: number): number {
  return Math.round((getDayStart(endTime) - getDayStart(startTime)) / MS_PER_DAY);
}

/** Returns how far the local clock is ahead of UTC at `time`. */
export function getUtcOffsetMs(time: number): number {
  return -new Date(time).getTimezoneOffset() * MS_PER_MINUTE;
}
