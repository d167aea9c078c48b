import { areColorsEqual, NEUTRAL_COLOR } from "./color-matrix";
import type { ColorSettings } from "./color-matrix";
import { areSizesEqual, centerInRect, getBounds, snapToPixels } from "./geometry";
import type { Rect, Size } from "./geometry";
import type { Mark } from "./marks";
import { UPRIGHT } from "./viewport";
import type { Orientation, Viewport } from "./viewport";

export const ASPECT_NAMES = ["free", "1:1", "4:3", "3:4", "16:9", "9:16"] as const;

export type AspectName = (typeof ASPECT_NAMES)[number];

const ASPECTS: Record<AspectName, { ratio: number | null; rotated: AspectName }> = {
  free: { ratio: null, rotated: "free" },
  "1:1": { ratio: 1, rotated: "1:1" },
  "4:3": { ratio: 4 / 3, rotated: "3:4" },
  "3:4": { ratio: 3 / 4, rotated: "4:3" },
  "16:9": { ratio: 16 / 9, rotated: "9:16" },
  "9:16": { ratio: 9 / 16, rotated: "16:9" },
};

/**
 * A complete edit. `crop` and `marks` are in pixels of the upright source photo, so a change of
 * crop or orientation never moves a mark relative to the photo.
 */
export interface Recipe {
  sourceSize: Size;
  crop: Rect;
  /** The shape that `crop` is locked to, as seen after `orientation`. */
  aspect: AspectName;
  orientation: Orientation;
  color: ColorSettings;
  /** Drawn in order, after `color` is applied. */
  marks: readonly Mark[];
}

export function createRecipe({ width, height }: Size): Recipe {
  const sourceSize = { width, height };
  return {
    sourceSize,
    crop: getBounds(sourceSize),
    aspect: "free",
    orientation: UPRIGHT,
    color: NEUTRAL_COLOR,
    marks: [],
  };
}

export function isCropped({ sourceSize, crop }: Recipe): boolean {
  return !areSizesEqual(crop, sourceSize);
}

export function hasGeometryChanges(recipe: Recipe): boolean {
  const { isMirrored, quarterTurns } = recipe.orientation;
  return isCropped(recipe) || isMirrored || quarterTurns !== 0;
}

export function hasPixelChanges({ color, marks }: Recipe): boolean {
  return marks.length > 0 || !areColorsEqual(color, NEUTRAL_COLOR);
}

export function hasChanges(recipe: Recipe): boolean {
  return hasGeometryChanges(recipe) || hasPixelChanges(recipe);
}

/** Returns the viewport of the saved file. */
export function getFullSizeViewport({ crop, orientation }: Recipe): Viewport {
  return { region: crop, orientation, scale: 1 };
}

/** Returns width divided by height, or null for a free crop. */
export function getAspectRatio(aspect: AspectName): number | null {
  return ASPECTS[aspect].ratio;
}

export function setCrop(recipe: Recipe, crop: Rect): Recipe {
  return { ...recipe, crop: snapToPixels(crop, recipe.sourceSize) };
}

/** Keeps the crop's center and zoom, so that trying several shapes does not shrink it. */
export function setAspect(recipe: Recipe, aspect: AspectName): Recipe {
  const { sourceSize, crop, orientation } = recipe;
  const { ratio } = ASPECTS[orientation.quarterTurns % 2 === 0 ? aspect : ASPECTS[aspect].rotated];
  if (ratio === null) return { ...recipe, aspect };
  const coverage = Math.max(crop.width / sourceSize.width, crop.height / sourceSize.height);
  const width = Math.min(sourceSize.width, sourceSize.height * ratio) * coverage;
  return setCrop({ ...recipe, aspect }, centerInRect({ width, height: width / ratio }, crop));
}

export function rotateClockwise(recipe: Recipe): Recipe {
  const { isMirrored, quarterTurns } = recipe.orientation;
  return {
    ...recipe,
    aspect: ASPECTS[recipe.aspect].rotated,
    orientation: { isMirrored, quarterTurns: (quarterTurns + 1) % 4 },
  };
}

/** Flips the photo as it is displayed, whatever its current orientation. */
export function flipPhoto(recipe: Recipe, axis: "horizontal" | "vertical"): Recipe {
  const { isMirrored, quarterTurns } = recipe.orientation;
  // A mirror reverses earlier turns, and a vertical flip is a mirror plus a half turn.
  const reversedTurns = 4 - quarterTurns + (axis === "vertical" ? 2 : 0);
  return { ...recipe, orientation: { isMirrored: !isMirrored, quarterTurns: reversedTurns % 4 } };
}

export function resetGeometry({ sourceSize, color, marks }: Recipe): Recipe {
  return { ...createRecipe(sourceSize), color, marks };
}

export function setColor(recipe: Recipe, changes: Partial<ColorSettings>): Recipe {
  return { ...recipe, color: { ...recipe.color, ...changes } };
}

export function addMark(recipe: Recipe, mark: Mark): Recipe {
  return { ...recipe, marks: [...recipe.marks, mark] };
}
