import { afterEach, expect, test, vi } from "vitest";

import { createMediaItem } from "../../../test/media-items";
import { getDayStart } from "../format/calendar";
import { getIds } from "../grid/media-item";
import { findMemoryItems, listMemories } from "./memories";

const LEAP_YEAR_TIMES = ["2024-03-01T00:00", "2024-02-29T12:00", "2024-02-28T12:00"];

function createItems(times: string[]) {
  return times.map((time) => createMediaItem(time));
}

function parseDay(date: string) {
  return getDayStart(new Date(`${date}T12:00`).getTime());
}

function findTimes(times: string[], today: string, year: number) {
  return getIds(findMemoryItems(createItems(times), parseDay(today), year));
}

afterEach(() => {
  vi.unstubAllEnvs();
});

test("each earlier year with items on this day has one memory, newest first", () => {
  const items = createItems([
    "2027-06-15T09:00",
    "2026-06-15T09:00",
    "2025-06-15T18:00",
    "2025-06-15T09:00",
    "2024-07-15T09:00",
    "1965-06-15T09:00",
  ]);

  expect(listMemories(items, parseDay("2026-06-15"))).toMatchObject([
    { year: 2025, yearsAgo: 1, itemCount: 2 },
    { year: 1965, yearsAgo: 61, itemCount: 1 },
  ]);
});

test("an empty library has no memories", () => {
  expect(listMemories([], parseDay("2026-06-15"))).toEqual([]);
});

test("a memory spans exactly one local day", () => {
  const inside = ["2023-06-15T23:59:59.999", "2023-06-15T00:00"];
  const times = ["2023-06-16T00:00", ...inside, "2023-06-14T23:59:59.999"];

  expect(findTimes(times, "2026-06-15", 2023)).toEqual(inside);
});

test.each([
  ["2027-02-28", ["2024-02-29T12:00", "2024-02-28T12:00"]],
  ["2027-03-01", ["2024-03-01T00:00"]],
  ["2028-02-28", ["2024-02-28T12:00"]],
  ["2028-02-29", ["2024-02-29T12:00"]],
])("items around 29 February 2024 that show on %s are %j", (today, expectedTimes) => {
  expect(findTimes(LEAP_YEAR_TIMES, today, 2024)).toEqual(expectedTimes);
});

test("29 February shows nothing from a common year", () => {
  expect(findTimes(["2023-03-01T12:00", "2023-02-28T12:00"], "2028-02-29", 2023)).toEqual([]);
});

test("23:30 on 31 December at UTC-5 belongs to that day and year", () => {
  vi.stubEnv("TZ", "Etc/GMT+5");
  const items = createItems(["2022-01-01T04:30Z"]);

  expect(listMemories(items, parseDay("2026-12-31"))).toMatchObject([{ year: 2021, yearsAgo: 5 }]);
  expect(listMemories(items, parseDay("2027-01-01"))).toEqual([]);
});

test("the 25-hour day that ends daylight saving time is whole", () => {
  vi.stubEnv("TZ", "America/New_York");
  const times = ["2021-11-07T23:30", "2021-11-07T00:30"];

  expect(findTimes(times, "2026-11-07", 2021)).toEqual(times);
});
