import { expect, test } from "vitest";

import type { MediaRef } from "../../../device/media";
import { buildGroupRows } from "./group-rows";

test.each([
  ["landscape", 400, 300, [0, 2, 4]],
  ["portrait", 300, 400, [0, 3]],
  ["panoramic", 4000, 300, [0, 2, 4]],
  ["unreadable", 0, 0, [0, 3]],
])("five %s photos wrap under one heading on a phone", (_, width, height, startIndexes) => {
  const assets = Array.from({ length: 5 }, () => ({ width, height }) as MediaRef);
  const rows = buildGroupRows([{ key: "group", assets }], 354);
  expect(rows.map((row) => (row.type === "cells" ? row.startIndex : row.type))).toEqual([
    "heading",
    ...startIndexes,
  ]);
});
