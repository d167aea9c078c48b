import fc from "fast-check";
import { expect, test } from "vitest";

import { dragCropFrame, findCropHandle } from "./crop-drag";

const BOUNDS = { width: 400, height: 300 };
const FRAME = { x: 100, y: 60, width: 160, height: 120 };
const FREE = { bounds: BOUNDS, ratio: null };

const edges = fc.constantFrom(-1, 0, 1);
const distances = fc.integer({ min: -600, max: 600 });
const drags = fc.record({
  handle: fc.record({ x: edges, y: edges }),
  delta: fc.record({ x: distances, y: distances }),
});

test.each([
  ["a corner", { x: 90, y: 70 }, { x: -1, y: -1 }],
  ["an edge", { x: 270, y: 120 }, { x: 1, y: 0 }],
  ["the interior", { x: 180, y: 120 }, { x: 0, y: 0 }],
  ["nothing", { x: 20, y: 120 }, null],
])("a touch can grab %s", (_, point, expectedHandle) => {
  expect(findCropHandle(FRAME, point)).toEqual(expectedHandle);
});

test("a corner drag keeps the opposite corner fixed", () => {
  expect(dragCropFrame(FRAME, { x: -1, y: -1 }, { x: 30, y: -20 }, FREE)).toEqual({
    x: 130,
    y: 40,
    width: 130,
    height: 140,
  });
});

test("a moved frame stops at the photo's edge with its size intact", () => {
  expect(dragCropFrame(FRAME, { x: 0, y: 0 }, { x: 900, y: 0 }, FREE)).toEqual({
    ...FRAME,
    x: 240,
  });
});

test("no drag collapses the frame or moves it off the photo", () => {
  const property = fc.property(drags, fc.constantFrom(null, 4 / 3), ({ handle, delta }, ratio) => {
    const { x, y, width, height } = dragCropFrame(FRAME, handle, delta, { bounds: BOUNDS, ratio });
    const margins = [x, y, BOUNDS.width - x - width, BOUNDS.height - y - height];
    expect(Math.min(...margins)).toBeGreaterThan(-1e-9);
    expect(Math.min(width, height)).toBeGreaterThan(30);
  });
  fc.assert(property, { seed: 1 });
});

test("every drag keeps a locked ratio", () => {
  const property = fc.property(drags, ({ handle, delta }) => {
    const { width, height } = dragCropFrame(FRAME, handle, delta, { bounds: BOUNDS, ratio: 4 / 3 });
    expect(width / height).toBeCloseTo(4 / 3);
  });
  fc.assert(property, { seed: 1 });
});
