/** Epoch milliseconds. `endTime` is exclusive. */
export interface DateRange {
  startTime: number;
  endTime: number;
}

export const DAYS_PER_WEEK = 7;

/** In this file dates are local, `monthIndex` starts at 0, and an overflow carries as in `Date`. */
export function getDayRange(
  year: number,
  monthIndex: number,
  day: number,
  dayCount = 1,
): DateRange {
  return {
    startTime: new Date(year, monthIndex, day).getTime(),
    endTime: new Date(year, monthIndex, day + dayCount).getTime(),
  };
}

export function getMonthRange(year: number, monthIndex: number, monthCount = 1): DateRange {
  return {
    startTime: new Date(year, monthIndex).getTime(),
    endTime: new Date(year, monthIndex + monthCount).getTime(),
  };
}

export function getYearRange(year: number): DateRange {
  return getMonthRange(year, 0, 12);
}

/** Returns the month, or its `day`, as one range. Returns none for a date such as 30 February. */
export function findDateRanges(year: number, monthIndex: number, day?: number): DateRange[] {
  const range =
    day === undefined ? getMonthRange(year, monthIndex) : getDayRange(year, monthIndex, day);
  return new Date(range.startTime).getMonth() === monthIndex ? [range] : [];
}

/** Weeks start on Monday, because Hermes does not report the locale's first weekday. */
export function getWeekdayIndex(date: Date): number {
  return (date.getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** The periods that can be typed by name, or picked in the date filter. */
export function listRelativePeriods(now: number): { name: string; range: DateRange }[] {
  const date = new Date(now);
  const [year, monthIndex, day] = [date.getFullYear(), date.getMonth(), date.getDate()];
  const monday = day - getWeekdayIndex(date);
  const getWeekRange = (firstDay: number): DateRange =>
    getDayRange(year, monthIndex, firstDay, DAYS_PER_WEEK);
  return [
    { name: "Today", range: getDayRange(year, monthIndex, day) },
    { name: "Yesterday", range: getDayRange(year, monthIndex, day - 1) },
    { name: "This week", range: getWeekRange(monday) },
    { name: "Last week", range: getWeekRange(monday - DAYS_PER_WEEK) },
    { name: "This month", range: getMonthRange(year, monthIndex) },
    { name: "Last month", range: getMonthRange(year, monthIndex - 1) },
    { name: "This year", range: getYearRange(year) },
    { name: "Last year", range: getYearRange(year - 1) },
  ];
}
