import { expect, test } from "vitest";

import type { MediaRef } from "../../device/media";
import { buildGroupRows } from "./group-rows";

test.each([
  ["landscape", 400, 300, [2, 2, 1]],
  ["portrait", 300, 400, [3, 2]],
  ["panoramic", 4000, 300, [2, 2, 1]],
  ["unreadable", 0, 0, [3, 2]],
])("five %s photos wrap under one heading on a phone", (_, width, height, cellCounts) => {
  const assets = Array.from({ length: 5 }, () => ({ width, height }) as MediaRef);
  const rows = buildGroupRows([{ key: "group", assets }], 354);
  expect(rows.map((row) => (row.type === "cells" ? row.assets.length : row.type))).toEqual([
    "heading",
    ...cellCounts,
  ]);
});
