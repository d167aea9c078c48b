import { expect, test } from "vitest";

import { parseAlbumName } from "./album-name";

test.each(["a", "x".repeat(40), "夏".repeat(40), "👨‍👩‍👧".repeat(40), "🇳🇿".repeat(40), "رحلة"])(
  "%j is a valid name",
  (name) => {
    expect(parseAlbumName(`  ${name}\n`, [])).toEqual({ isValid: true, name });
  },
);

test.each([
  ["", "Enter a name for the album."],
  [" \u200B ", "Enter a name for the album."],
  ["x".repeat(41), "Use 40 characters or fewer. This name has 41."],
  ["TRIP", "You already have an album with this name."],
])("%j is refused with a reason", (text, reason) => {
  expect(parseAlbumName(text, [{ id: "1", name: "Trip" }])).toEqual({ isValid: false, reason });
});
