import { countCalendarDays, getUtcOffsetMs } from "./calendar";

/**
 * Creating an `Intl.DateTimeFormat` is slow, and a cached one keeps the time zone of its creation.
 * So the cached formatter uses UTC and receives a time shifted by the current local offset.
 */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (time: number) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (time) => {
    formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: "UTC" });
    return formatter.format(time + getUtcOffsetMs(time));
  };
}

/** "2021" */
export const formatYear = createDateFormatter({ year: "numeric" });
/** "March 2021" */
export const formatMonth = createDateFormatter({ month: "long", year: "numeric" });
/** "March 14" */
export const formatMonthDay = createDateFormatter({ day: "numeric", month: "long" });
/** "Mar 14, 2021" */
export const formatDate = createDateFormatter({ day: "numeric", month: "short", year: "numeric" });
/** "Sun" */
export const formatWeekdayName = createDateFormatter({ weekday: "short" });
/** "4:05 PM" */
export const formatTime = createDateFormatter({ hour: "numeric", minute: "2-digit" });

const formatWeekday = createDateFormatter({ weekday: "short", day: "numeric", month: "short" });

/** "Today", "Yesterday" or "Sun, Mar 14" */
export function formatDay(time: number, now: number): string {
  const dayCount = countCalendarDays(time, now);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return formatWeekday(time);
}

/** "2021-03-14T16:05:09", in local time. */
export function formatLocalTimestamp(time: number): string {
  return new Date(time + getUtcOffsetMs(time)).toISOString().slice(0, -".000Z".length);
}
