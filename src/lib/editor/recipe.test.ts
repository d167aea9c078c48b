import fc from "fast-check";
import { expect, test } from "vitest";

import type { Point, Size } from "./geometry";
import {
  createRecipe,
  flipPhoto,
  getFullSizeViewport,
  hasChanges,
  type Recipe,
  resetGeometry,
  rotateClockwise,
  setAspect,
  setColor,
  setCrop,
} from "./recipe";
import { getOutputSize, projectPoint, unprojectPoint } from "./viewport";

const ORIGINAL = createRecipe({ width: 4000, height: 3000 });

/** Each command, and what it does to a point of the displayed picture. */
const COMMANDS = [
  {
    apply: rotateClockwise,
    move: ({ x, y }: Point, { height }: Size) => ({ x: height - y, y: x }),
  },
  {
    apply: (recipe: Recipe) => flipPhoto(recipe, "horizontal"),
    move: ({ x, y }: Point, { width }: Size) => ({ x: width - x, y }),
  },
  {
    apply: (recipe: Recipe) => flipPhoto(recipe, "vertical"),
    move: ({ x, y }: Point, { height }: Size) => ({ x, y: height - y }),
  },
];
const commandSequences = fc.array(fc.constantFrom(...COMMANDS));

function getSavedSize(recipe: Recipe) {
  return getOutputSize(getFullSizeViewport(recipe));
}

test("turns and flips act on the picture as it is displayed", () => {
  const sourcePoint = { x: 100, y: 700 };
  const property = fc.property(commandSequences, (commands) => {
    let recipe = ORIGINAL;
    let expectedPoint = sourcePoint;
    for (const { apply, move } of commands) {
      expectedPoint = move(expectedPoint, getSavedSize(recipe));
      recipe = apply(recipe);
    }
    expect(projectPoint(getFullSizeViewport(recipe), sourcePoint)).toEqual(expectedPoint);
  });
  fc.assert(property, { seed: 1 });
});

test("unprojectPoint inverts projectPoint in every orientation", () => {
  const cropped = setCrop(ORIGINAL, { x: 50, y: 80, width: 900, height: 700 });
  const point = { x: 100, y: 700 };
  const property = fc.property(commandSequences, (commands) => {
    const recipe = commands.reduce((current, { apply }) => apply(current), cropped);
    const viewport = { ...getFullSizeViewport(recipe), scale: 0.25 };
    expect(unprojectPoint(viewport, projectPoint(viewport, point))).toEqual(point);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ["1:1", 3000, 3000],
  ["4:3", 4000, 3000],
  ["3:4", 2250, 3000],
  ["16:9", 4000, 2250],
  ["9:16", 1688, 3000],
] as const)("aspect %s crops to %ix%i", (aspect, width, height) => {
  expect(getSavedSize(setAspect(ORIGINAL, aspect))).toEqual({ width, height });
});

test("an aspect applies to the rotated picture", () => {
  expect(getSavedSize(setAspect(rotateClockwise(ORIGINAL), "4:3"))).toEqual({
    width: 3000,
    height: 2250,
  });
});

test("a turn makes a locked aspect upright", () => {
  expect(rotateClockwise(setAspect(ORIGINAL, "16:9")).aspect).toBe("9:16");
});

test("trying several aspects does not shrink the crop", () => {
  const recipe = setAspect(setAspect(setAspect(ORIGINAL, "9:16"), "16:9"), "4:3");
  expect(recipe.crop).toEqual(ORIGINAL.crop);
});

test("a crop is snapped to whole pixels inside the photo", () => {
  const { crop } = setCrop(ORIGINAL, { x: 3900.6, y: -0.7, width: 100.2, height: 0.1 });
  expect(crop).toEqual({ x: 3900, y: 0, width: 100, height: 1 });
});

test("two flips are no change", () => {
  expect(hasChanges(flipPhoto(flipPhoto(ORIGINAL, "vertical"), "vertical"))).toBe(false);
});

test("resetGeometry keeps the color", () => {
  const sepia = setColor(ORIGINAL, { filter: "sepia" });
  expect(resetGeometry(rotateClockwise(setAspect(sepia, "1:1")))).toEqual(sepia);
});
