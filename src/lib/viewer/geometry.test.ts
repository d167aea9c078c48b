import { expect, test } from "vitest";

import { fitSize, getDetailResolution, getReleaseDirection } from "./geometry";

const VIEWPORT = { width: 400, height: 800 };
const CONTENT = { width: 400, height: 300 };

test.each([
  [{ width: 4000, height: 3000 }, CONTENT],
  [
    { width: 10, height: 40 },
    { width: 200, height: 800 },
  ],
  [{ width: 0, height: 0 }, VIEWPORT],
])("%j fits the viewport at %j", (source, expectedSize) => {
  expect(fitSize(source, VIEWPORT)).toEqual(expectedSize);
});

test("a zoomed photo is decoded at no more than its own size", () => {
  expect(getDetailResolution({ width: 2400, height: 1800 }, CONTENT, 3)).toBe(2);
});

test("a zoomed 200 MP photo is decoded at 16 MP", () => {
  const resolution = getDetailResolution({ width: 16_320, height: 12_240 }, CONTENT, 3);

  expect(CONTENT.width * CONTENT.height * (3 * resolution) ** 2).toBeCloseTo(16_000_000);
});

test.each([
  ["a long drag down", 150, 0, 1],
  ["a long drag up", -150, 0, -1],
  ["a short drag", 60, 0, 0],
  ["a short flick", 30, 1000, 1],
  ["a long drag that is flicked back", 150, -2000, 0],
])("%s (%i points at %i per second) has direction %i", (_name, distance, velocity, expected) => {
  expect(getReleaseDirection(distance, velocity, 100)).toBe(expected);
});
