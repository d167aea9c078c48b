import { expect, test } from "vitest";

import { formatBytes, formatDuration } from "./quantities";

test.each([
  [0, "0 B"],
  [999, "999 B"],
  [999_999, "1 MB"],
  [123_456_789, "123 MB"],
  [5e9, "5 GB"],
])("formatBytes(%i) is %s", (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [7.2, "0:07"],
  [59.6, "1:00"],
  [3723, "1:02:03"],
])("formatDuration(%d) is %s", (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
