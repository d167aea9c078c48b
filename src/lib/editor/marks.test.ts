import { expect, test } from "vitest";

import { appendPoint, type Brush, createMark, unprojectMark } from "./marks";
import { UPRIGHT } from "./viewport";

const PHOTO_SIZE = { width: 300, height: 200 };
const PEN: Brush = { kind: "stroke", ink: "red", width: 8 };
const BOX: Brush = { ...PEN, kind: "box" };

test("a stroke beside the photo is no mark", () => {
  expect(createMark(PEN, [{ x: 10, y: -20 }], PHOTO_SIZE)).toBeNull();
});

test("a tap with the box is no mark", () => {
  expect(createMark(BOX, [{ x: 10, y: 20 }], PHOTO_SIZE)).toBeNull();
});

test("a box dragged backward past the photo's edge stops at the edge", () => {
  const mark = createMark(
    BOX,
    [
      { x: 100, y: 80 },
      { x: -50, y: 30 },
    ],
    PHOTO_SIZE,
  );
  expect(mark).toMatchObject({ rect: { x: 0, y: 30, width: 100, height: 50 } });
});

test("a stroke's width scales from screen points to source pixels", () => {
  const viewport = {
    region: { x: 400, y: 0, width: 3000, height: 2000 },
    orientation: UPRIGHT,
    scale: 0.1,
  };
  const mark = createMark(PEN, [{ x: 10, y: 20 }], PHOTO_SIZE)!;
  expect(unprojectMark(viewport, mark)).toMatchObject({ width: 80, points: [{ x: 500, y: 200 }] });
});

test("a finger at rest adds no points", () => {
  expect(appendPoint([{ x: 10, y: 20 }], { x: 10.5, y: 20.5 })).toHaveLength(1);
});
