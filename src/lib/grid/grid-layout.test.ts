import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";

import { listBandRows, listBands } from "./grid-bands";
import { findItemIndex, findItemRow, findRowAtOffset } from "./grid-geometry";
import { buildGridRows, getTileAspectRatio, TILE_GAP } from "./grid-layout";
import type { GridRow } from "./grid-layout";
import type { MediaItem } from "./media-item";
import { groupByPeriod } from "./periods";

const OPTIONS = { width: 390, targetRowHeight: 120, isGroupedByDate: true };

function createItem(time: string | number, width = 4, height = 3): MediaItem {
  const creationTime = new Date(time).getTime();
  return {
    id: String(time),
    filename: "a.jpg",
    mediaType: "photo",
    width,
    height,
    creationTime,
    duration: 0,
  };
}

const itemsArbitrary = fc
  .array(fc.tuple(fc.nat(5 * 86_400_000), fc.nat(5000), fc.nat(5000)), { maxLength: 60 })
  .map((tuples) =>
    tuples
      .map((tuple) => createItem(...tuple))
      .toSorted((first, second) => second.creationTime - first.creationTime),
  );
const SAMPLES = fc.sample(itemsArbitrary, { seed: 1, numRuns: 200 });

function listTileRows(items: MediaItem[]) {
  return buildGridRows(items, OPTIONS).filter((row) => row.type === "tiles");
}

function measureRowWidth(items: MediaItem[], row: GridRow) {
  return items
    .slice(row.startIndex, row.endIndex)
    .reduce((width, item) => width + getTileAspectRatio(item) * row.height + TILE_GAP, -TILE_GAP);
}

afterEach(() => vi.unstubAllEnvs());

test("every item is in exactly one row, in order", () => {
  for (const items of SAMPLES) {
    expect(listTileRows(items).flatMap((row) => items.slice(row.startIndex, row.endIndex))).toEqual(
      items,
    );
  }
});

test("a row either fills the width or is a shorter row at the target height", () => {
  for (const items of SAMPLES) {
    const invalidRows = listTileRows(items).filter((row) => {
      const width = measureRowWidth(items, row);
      return Math.abs(width - 390) > 0.001 && !(width < 390 && row.height === 120);
    });
    expect(invalidRows).toEqual([]);
  }
});

test("no row is more than twice the target height", () => {
  const heights = SAMPLES.flatMap(listTileRows).map((row) => row.height);
  expect(Math.max(...heights)).toBeLessThanOrEqual(240);
});

test("rows are stacked with a gap below each tile row", () => {
  const rows = buildGridRows([createItem("2021-06-15"), createItem("2021-06-10")], OPTIONS);
  expect(rows.map((row) => row.top)).toEqual([0, 46, 80, 202, 236]);
});

test("every row is in exactly one band, in order", () => {
  for (const items of SAMPLES) {
    const rows = buildGridRows(items, OPTIONS);
    expect(listBands(rows).flatMap((bandTop) => listBandRows(rows, bandTop))).toEqual(rows);
  }
});

test("findItemRow returns the tile row of each item", () => {
  for (const items of SAMPLES) {
    const rows = buildGridRows(items, OPTIONS);
    const expected = items.map((_, index) =>
      rows.find((row) => row.type === "tiles" && row.endIndex > index),
    );
    expect(items.map((_, index) => findItemRow(rows, index))).toEqual(expected);
  }
});

test.each([
  [-30, "month"],
  [46, "day"],
  [79, "day"],
  [80, "tiles"],
  [5000, "tiles"],
])("findRowAtOffset maps offset %i to the %s row", (offset, expected) => {
  expect(findRowAtOffset(buildGridRows([createItem(1)], OPTIONS), offset)?.type).toBe(expected);
});

test.each([
  [10, 0],
  [170, 1],
  [380, null],
])("findItemIndex maps x = %i to %s", (x, expected) => {
  const items = [createItem(2), createItem(1)];
  expect(findItemIndex(items, listTileRows(items)[0]!, x)).toBe(expected);
});

test("23:30 on 31 December at UTC-5 is grouped with that local day", () => {
  vi.stubEnv("TZ", "America/New_York");
  const items = ["2022-01-01T00:30-05:00", "2021-12-31T23:30-05:00", "2021-12-31T09:00-05:00"].map(
    (time) => createItem(time),
  );

  const rows = buildGridRows(items, OPTIONS).map((row) => `${row.type} ${row.startIndex}`);

  expect(rows).toEqual(["month 0", "day 0", "tiles 0", "month 1", "day 1", "tiles 1"]);
});

test("an ungrouped grid has no label rows", () => {
  const rows = buildGridRows([createItem("2020-06-15"), createItem("2021-06-15")], {
    ...OPTIONS,
    isGroupedByDate: false,
  });
  expect(rows).toEqual([{ type: "tiles", startIndex: 0, endIndex: 2, top: 0, height: 120 }]);
});

test.each([
  ["year", [3, 1]],
  ["month", [2, 1, 1]],
] as const)("groupByPeriod counts the items of each %s", (unit, expected) => {
  const items = ["2021-06-20", "2021-06-10", "2021-02-10", "2019-06-10"].map((time) =>
    createItem(time),
  );
  expect(groupByPeriod(items, unit).map((period) => period.itemCount)).toEqual(expected);
});
