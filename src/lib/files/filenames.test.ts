import { expect, test } from "vitest";

import { sanitizeFilename } from "./filenames";

test.each([
  ["a #1 %20 é🎂.jpg", "a #1 %20 é🎂.jpg"],
  ["../../photo.jpg", "_._.._photo.jpg"],
  ["..", "_."],
  ["", "_"],
  [".jpg", "_.jpg"],
  ["10:30?\n.png", "10_30__.png"],
  ["\ud83c.jpg", "_.jpg"],
])("sanitizeFilename(%j) is %j", (filename, expected) => {
  expect(sanitizeFilename(filename)).toBe(expected);
});

test("a long filename is truncated at a character and keeps its extension", () => {
  expect(sanitizeFilename(`${"🎂".repeat(100)}.jpg`)).toBe(`${"🎂".repeat(59)}.jpg`);
});
