import { computeDctHash, getHammingDistance, PLANE_SIZE } from "./dct-hash";
import type { Hash64 } from "./dct-hash";

/** The side of the square thumbnail that a fingerprint is computed from. */
export const THUMBNAIL_SIZE = 2 * PLANE_SIZE;

const COARSE_FREQUENCIES = [0, 1, 2, 3, 4, 5, 6, 7];
const MEDIUM_FREQUENCIES = [6, 7, 8, 9, 10, 11, 12, 13];
const FINE_FREQUENCIES = [14, 16, 18, 20, 22, 24, 26, 28];

/** Below this standard deviation of luminance (0 to 255), a hash would describe only noise. */
const MIN_CONTRAST = 3;
/** Below this sharpness a frame is a plain gradient, such as a wall or a covered lens. */
const MIN_SHARPNESS = 300;
/** Text and interfaces have more flat areas, or more level edges, than photographs. */
const GRAPHIC_PIXEL_SHARES = { flat: 0.42, levelEdge: 0.065 };
const MAX_FLAT_STEP = 0.5;
const MIN_EDGE_STEP = 4;

const COPY_DISTANCES = { coarse: 6, medium: 8, fine: 10 };
/** Allows a shift of a few percent or a turn of about a degree. */
export const VIEW_DISTANCES = { coarse: 10, medium: 20 };
/** Allows more movement, for photos that are known to be consecutive shots. */
export const BURST_DISTANCES = { coarse: 16, medium: 26 };
const MAX_BRIGHTNESS_DIFFERENCE = 40;

export interface Fingerprint {
  /** The composition. It survives a small shift or turn. */
  coarse: Hash64;
  /** Confirms a `coarse` match, which unrelated photos of a large library reach by chance. */
  medium: Hash64;
  /** Survives only resizing and recompression. It tells apart pages that share a layout. */
  fine: Hash64;
  /** The mean luminance, from 0 to 255. */
  brightness: number;
  /** The root mean square of the Laplacian, in hundredths of a luminance level. */
  sharpness: number;
  isGraphic: boolean;
}

function halvePlane(luminance: Float32Array): Float32Array {
  const plane = new Float32Array(PLANE_SIZE * PLANE_SIZE);
  for (let y = 0; y < THUMBNAIL_SIZE; y += 1) {
    for (let x = 0; x < THUMBNAIL_SIZE; x += 1) {
      const index = (y >> 1) * PLANE_SIZE + (x >> 1);
      plane[index] = (plane[index] ?? 0) + (luminance[y * THUMBNAIL_SIZE + x] ?? 0) / 4;
    }
  }
  return plane;
}

function measureDetail(luminance: Float32Array): Pick<Fingerprint, "sharpness" | "isGraphic"> {
  const pixelCount = (THUMBNAIL_SIZE - 2) ** 2;
  let squareSum = 0;
  let flatCount = 0;
  let levelEdgeCount = 0;
  for (let y = 1; y < THUMBNAIL_SIZE - 1; y += 1) {
    for (let x = 1; x < THUMBNAIL_SIZE - 1; x += 1) {
      const index = y * THUMBNAIL_SIZE + x;
      const center = luminance[index] ?? 0;
      const leftStep = center - (luminance[index - 1] ?? 0);
      const rightStep = center - (luminance[index + 1] ?? 0);
      const upStep = center - (luminance[index - THUMBNAIL_SIZE] ?? 0);
      const downStep = center - (luminance[index + THUMBNAIL_SIZE] ?? 0);
      squareSum += (leftStep + rightStep + upStep + downStep) ** 2;
      if (leftStep === 0) flatCount += 1;
      const isLevel = Math.abs(leftStep) < MAX_FLAT_STEP && Math.abs(rightStep) < MAX_FLAT_STEP;
      if (isLevel && Math.abs(upStep) > MIN_EDGE_STEP) levelEdgeCount += 1;
    }
  }
  return {
    sharpness: Math.round(100 * Math.sqrt(squareSum / pixelCount)),
    isGraphic:
      flatCount >= GRAPHIC_PIXEL_SHARES.flat * pixelCount ||
      levelEdgeCount >= GRAPHIC_PIXEL_SHARES.levelEdge * pixelCount,
  };
}

/** Takes `THUMBNAIL_SIZE` squared values from 0 to 255. Returns null for a blank frame. */
export function computeFingerprint(luminance: Float32Array): Fingerprint | null {
  const plane = halvePlane(luminance);
  const mean = plane.reduce((sum, value) => sum + value, 0) / plane.length;
  const variance = plane.reduce((sum, value) => sum + (value - mean) ** 2, 0) / plane.length;
  const { sharpness, isGraphic } = measureDetail(luminance);
  if (variance < MIN_CONTRAST ** 2 || sharpness < MIN_SHARPNESS) return null;
  return {
    coarse: computeDctHash(plane, COARSE_FREQUENCIES),
    medium: computeDctHash(plane, MEDIUM_FREQUENCIES),
    fine: computeDctHash(plane, FINE_FREQUENCIES),
    brightness: Math.round(mean),
    sharpness,
    isGraphic,
  };
}

/** Whether both show the same pixels, at any size or quality. */
export function isResizedCopy(first: Fingerprint, second: Fingerprint): boolean {
  return (
    getHammingDistance(first.coarse, second.coarse) <= COPY_DISTANCES.coarse &&
    getHammingDistance(first.medium, second.medium) <= COPY_DISTANCES.medium &&
    getHammingDistance(first.fine, second.fine) <= COPY_DISTANCES.fine
  );
}

/** Whether both are photographs of nearly the same view. */
export function isSimilarView(
  first: Fingerprint,
  second: Fingerprint,
  maxDistances: { coarse: number; medium: number },
): boolean {
  return (
    !(first.isGraphic && second.isGraphic) &&
    Math.abs(first.brightness - second.brightness) <= MAX_BRIGHTNESS_DIFFERENCE &&
    getHammingDistance(first.coarse, second.coarse) <= maxDistances.coarse &&
    getHammingDistance(first.medium, second.medium) <= maxDistances.medium
  );
}
