import { type Color, mixColors, parseColor, smoothstep } from "../drawing/color";
import { CLOUD_NOISE, RIDGE_NOISE } from "../drawing/noise";
import type { Scene } from "../drawing/scene";
import { drawCloudySky } from "../drawing/sky";
import { drawTerrain } from "../drawing/terrain";
import { drawWater } from "../drawing/water";

const FOREST_COLOR = parseColor("#0c1c14");
const MEADOW_COLOR = parseColor("#566e3a");
const ROCK_COLOR = parseColor("#857b74");
const SNOW_COLOR = parseColor("#ffffff", 1.25);

/** Draws a snow-capped range that stands on row `baseY`. `peakHeight` is in world units. */
function drawRange(scene: Scene, baseY: number, peakHeight: number): void {
  const offsetX = scene.random.nextFloat();
  const offsetZ = scene.random.nextFloat();
  const snowLine = peakHeight * scene.random.nextFloat(0.1, 0.36);

  function getHeight(x: number, z: number): number {
    const u = x * 0.028 + offsetX;
    const v = z * 0.028 + offsetZ;
    const relief = RIDGE_NOISE.getValue(u, v) + 0.05 * RIDGE_NOISE.getValue(v * 9, u * 9);
    return relief * peakHeight * Math.min(0.8, (z - 5) * 0.16);
  }

  function getColor(x: number, z: number, height: number, steepness: number): Color {
    const variation = CLOUD_NOISE.getValue(x * 1.3, height * 2 + z);
    const ground = mixColors(MEADOW_COLOR, ROCK_COLOR, smoothstep(0.3, 1.1, height + steepness));
    const snowCover = smoothstep(
      0,
      0.25,
      height - snowLine + 0.7 + variation * 0.4 - steepness * 3,
    );
    return mixColors(ground, SNOW_COLOR, snowCover + variation * 0.1);
  }

  drawTerrain(
    scene,
    { cameraHeight: 0, nearDistance: 5, farDistance: 15, hazeDensity: 0.07, getHeight, getColor },
    baseY,
    baseY,
  );
}

interface Ridge {
  /** The mean row of the crest. */
  crestY: number;
  bottomY: number;
  amplitude: number;
  /** Runs from 0 (foreground) to 1 (lost in haze). */
  distance: number;
}

function drawWoodedRidge({ canvas, lighting, random }: Scene, ridge: Ridge): void {
  const offset = random.nextFloat();
  const treeHeight = 34 * (1 - ridge.distance) ** 3;
  const foliageContrast = 0.75 * (1 - ridge.distance) ** 5;
  const airColor = mixColors(lighting.shadow, lighting.haze, ridge.distance);
  const color = mixColors(FOREST_COLOR, airColor, Math.sqrt(ridge.distance));
  for (let x = 0; x < canvas.width; x++) {
    const groundY =
      ridge.crestY + CLOUD_NOISE.getValue(x / 2300 + offset, offset * 9) * ridge.amplitude;
    const topY = groundY - Math.abs(CLOUD_NOISE.getValue(x / 70, offset + x / 900)) * treeHeight;
    for (let y = Math.floor(topY); y < Math.min(ridge.bottomY, canvas.height); y++) {
      // Warping the lookup hides the repeats of the noise texture.
      const warp = CLOUD_NOISE.getValue(x / 700 + offset, y / 500);
      const foliage = CLOUD_NOISE.getValue(x / 37 + warp, y / 71 + warp * 2) * foliageContrast;
      const mist = Math.min(1, Math.max(0, y - groundY) / 190) * Math.sqrt(ridge.distance);
      canvas.blendPixel(
        x,
        y,
        mixColors(color, lighting.haze, mist),
        Math.min(1, y + 1 - topY),
        1 + foliage + warp * 0.2 * (1 - ridge.distance) * (1 - mist) + mist * 0.12,
      );
    }
  }
}

/** Draws mountains and a tree line as seen across water, standing on row `shoreY`. */
export function drawFarShore(scene: Scene, shoreY: number, peakHeight: number): void {
  drawRange(scene, shoreY, peakHeight);
  drawWoodedRidge(scene, { crestY: shoreY - 34, bottomY: shoreY, amplitude: 90, distance: 0.25 });
  drawWoodedRidge(scene, { crestY: shoreY - 12, bottomY: shoreY, amplitude: 40, distance: 0.03 });
}

export function drawPeaks(scene: Scene): void {
  const { height } = scene.canvas;
  const baseY = Math.round(height * 0.86);
  drawCloudySky(scene, baseY);
  drawRange(scene, baseY, 6);
  drawWoodedRidge(scene, { crestY: height * 0.76, bottomY: height, amplitude: 110, distance: 0.3 });
  drawWoodedRidge(scene, { crestY: height * 0.9, bottomY: height, amplitude: 170, distance: 0.02 });
}

export function drawHazyRidges(scene: Scene): void {
  const { height } = scene.canvas;
  drawCloudySky(scene, height * 0.46);
  for (const distance of [0.95, 0.78, 0.58, 0.38, 0.18, 0.02]) {
    const crestY = height * (0.4 + 0.48 * (1 - distance) ** 1.5);
    drawWoodedRidge(scene, {
      crestY,
      bottomY: crestY + height * 0.32,
      amplitude: 190 - distance * 120,
      distance,
    });
  }
}

export function drawLake(scene: Scene): void {
  const shoreY = Math.round(scene.canvas.height * scene.random.nextFloat(0.52, 0.62));
  drawCloudySky(scene, shoreY);
  drawFarShore(scene, shoreY, 4);
  drawWater(scene, shoreY, 0.05);
}
