import { countCalendarDays } from "../format/calendar";
import { formatDate } from "../format/dates";
import { DAYS_PER_WEEK, findDateRanges, getWeekdayIndex, listRelativePeriods } from "./date-ranges";
import type { DateRange } from "./date-ranges";

/** Every month has this many rows, so that the buttons above them do not move. */
const WEEK_COUNT = 6;

/** Returns the weeks of the month that contains `time`. A day outside that month is undefined. */
export function listCalendarWeeks(time: number): (DateRange | undefined)[][] {
  const date = new Date(time);
  const [year, monthIndex] = [date.getFullYear(), date.getMonth()];
  const firstDay = 1 - getWeekdayIndex(new Date(year, monthIndex));
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = firstDay + weekIndex * DAYS_PER_WEEK + dayIndex;
      return findDateRanges(year, monthIndex, day)[0];
    }),
  );
}

function isSingleDay({ startTime, endTime }: DateRange): boolean {
  return countCalendarDays(startTime, endTime) === 1;
}

/** A tap extends a single selected day to a range, in either direction, or else starts anew. */
export function selectDay(range: DateRange | undefined, day: DateRange): DateRange {
  if (!range || !isSingleDay(range)) return day;
  return {
    startTime: Math.min(range.startTime, day.startTime),
    endTime: Math.max(range.endTime, day.endTime),
  };
}

/** "Last month", "Mar 14, 2021" or "Mar 14, 2021 – Apr 2, 2021" */
export function formatDateRange(range: DateRange, now: number): string {
  const period = listRelativePeriods(now).find(
    ({ range: { startTime, endTime } }) =>
      startTime === range.startTime && endTime === range.endTime,
  );
  if (period) return period.name;
  const startText = formatDate(range.startTime);
  return isSingleDay(range) ? startText : `${startText} – ${formatDate(range.endTime - 1)}`;
}
