// One edit that uses every tool, expressed twice: as the app's recipe and as sharp operations.
import type { Sharp } from "sharp";

import { type Bitmap, openBitmap, renderBitmap } from "../dev/fakes/pictures/bitmap";
import { readRgbProfile } from "../dev/fakes/pictures/icc-profile";
import { openImage } from "../dev/fakes/pictures/open-image";
import type { Size } from "../src/lib/editor/geometry";
import {
  addMark,
  flipPhoto,
  type Recipe,
  rotateClockwise,
  setColor,
  setCrop,
} from "../src/lib/editor/recipe";

function getShapes({ width, height }: Size) {
  const [x, y] = [Math.round(width / 20), Math.round(height / 30)];
  return {
    crop: { x, y, width: width - 3 * x, height: height - 2 * y },
    start: { x: width * 0.2, y: height * 0.3 },
    end: { x: width * 0.3, y: height * 0.45 },
    strokeWidth: width / 50,
  };
}

export function applyReferenceEdit(original: Recipe): Recipe {
  const { crop, start, end, strokeWidth } = getShapes(original.sourceSize);
  let recipe = setColor(original, {
    filter: "warm",
    brightness: 10,
    contrast: 10,
    saturation: -20,
  });
  recipe = addMark(recipe, {
    kind: "stroke",
    ink: "white",
    width: strokeWidth,
    points: [start, end],
  });
  return flipPhoto(rotateClockwise(setCrop(recipe, crop)), "vertical");
}

/** The warm gains, then saturation 0.8, then contrast and brightness as one linear step. */
function applyColor(image: Sharp): Sharp {
  const [red, green, blue] = [1.09, 1.01, 0.87];
  const [redLuma, greenLuma, blueLuma] = [
    0.2 * 0.2126 * red,
    0.2 * 0.7152 * green,
    0.2 * 0.0722 * blue,
  ];
  const contrast = 2 ** 0.1;
  const brightness = 2 ** 0.05;
  return image
    .recomb([
      [redLuma + 0.8 * red, greenLuma, blueLuma],
      [redLuma, greenLuma + 0.8 * green, blueLuma],
      [redLuma, greenLuma, blueLuma + 0.8 * blue],
    ])
    // sharp truncates, so the offset includes a half.
    .linear(contrast * brightness, 127.5 * (1 - contrast) * brightness + 3 + 0.5);
}

/** Starts from the pixels that the imaging fake decodes, and stays in their color space. */
export async function renderReferenceEdit(file: Buffer): Promise<Bitmap> {
  const ignoreIcc = (await readRgbProfile(file)) !== undefined;
  let bitmap = await renderBitmap(await openImage(file, { ignoreIcc }));
  const { crop, start, end, strokeWidth } = getShapes(bitmap);
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${bitmap.width}" height="${bitmap.height}">
    <path d="M${start.x} ${start.y}L${end.x} ${end.y}" stroke="white"
      stroke-width="${strokeWidth}" stroke-linecap="round"/></svg>`;
  const steps: ((image: Sharp) => Sharp)[] = [
    applyColor,
    (image) => image.flatten({ background: "white" }).composite([{ input: Buffer.from(drawing) }]),
    (image) => image.removeAlpha().extract({ left: crop.x, top: crop.y, ...crop }),
    (image) => image.rotate(90),
    (image) => image.flip(),
  ];
  for (const step of steps) bitmap = await renderBitmap(step(openBitmap(bitmap)));
  return bitmap;
}
