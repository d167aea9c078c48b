import { expect, test } from "vitest";

import { formatDateRange, listCalendarWeeks, selectDay } from "./calendar-picker";
import { getDayRange, getMonthRange } from "./date-ranges";

const getMarchDays = (day: number, dayCount?: number) => getDayRange(2021, 2, day, dayCount);

test("a month's days fall under their weekdays", () => {
  const weeks = listCalendarWeeks(new Date(2024, 1, 10).getTime()).map((week) =>
    week.map((day) => (day ? new Date(day.startTime).getDate() : "-")).join(" "),
  );
  expect([weeks[0], weeks[4]]).toEqual(["- - - 1 2 3 4", "26 27 28 29 - - -"]);
});

test.each([
  ["extends a single day forward", getMarchDays(10), getMarchDays(10, 5)],
  ["extends a single day backward", getMarchDays(20), getMarchDays(14, 7)],
  ["replaces a longer range", getMarchDays(1, 2), getMarchDays(14)],
])("a tapped day %s", (_, range, expected) => {
  expect(selectDay(range, getMarchDays(14))).toEqual(expected);
});

test.each([
  ["Last month", getMonthRange(2021, 2)],
  ["Mar 14, 2021", getMarchDays(14)],
  ["Mar 14, 2021 – Mar 15, 2021", getMarchDays(14, 2)],
])("a range is labelled %j", (expected, range) => {
  expect(formatDateRange(range, new Date(2021, 3, 20).getTime())).toBe(expected);
});
