import { parseColor, smoothstep } from "../drawing/color";
import { CLOUD_NOISE, RIDGE_NOISE } from "../drawing/noise";
import type { Scene } from "../drawing/scene";
import { drawCloudySky } from "../drawing/sky";
import { drawWater } from "../drawing/water";

const SAND_COLOR = parseColor("#ead3ac");
const SHALLOW_COLOR = parseColor("#35c2b8");
const DEEP_COLOR = parseColor("#04506e");
const FOAM_COLOR = parseColor("#f8fcfb");

export function drawSea(scene: Scene): void {
  const horizonY = Math.round(scene.canvas.height * scene.random.nextFloat(0.48, 0.62));
  drawCloudySky(scene, horizonY);
  drawWater(scene, horizonY, scene.random.nextFloat(0.7, 1));
}

/** Draws surf on a beach, seen from above. */
export function drawSurf({ canvas, random }: Scene): void {
  const { width, height } = canvas;
  const offset = random.nextFloat();
  const shoreSlope = random.nextFloat(-0.6, 0.6);
  canvas.visitRectangle(0, 0, width, height, (x, y) => {
    const u = (x - width / 2) / height;
    const v = y / height + u * shoreSlope;
    const texture = CLOUD_NOISE.getValue(u * 3, v * 5);
    const depth =
      0.7 - v + 0.13 * CLOUD_NOISE.getValue(u * 0.35 + offset, v * 0.35 + offset) + texture * 0.006;
    canvas.blendPixel(
      x,
      y,
      SAND_COLOR,
      1,
      1 + texture * 0.05 - 0.2 * smoothstep(-0.1, -0.02, depth),
    );
    if (depth <= 0) return;
    const lace = RIDGE_NOISE.getValue(u * 1.7 + texture * 0.03, depth * 2.6 + offset);
    const breaker = Math.max(
      smoothstep(0.13, -0.02, depth),
      smoothstep(0.15, 0.16, depth) * smoothstep(0.36, 0.12, depth),
    );
    canvas.blendPixel(x, y, SHALLOW_COLOR, smoothstep(-0.06, 0.24, depth), 0.85 + lace * 0.2);
    canvas.blendPixel(x, y, DEEP_COLOR, smoothstep(0.15, 0.75, depth), 1 + texture * 0.4);
    canvas.blendPixel(
      x,
      y,
      FOAM_COLOR,
      smoothstep(0.95, 1.35, lace * 0.8 + breaker * 0.72 + texture * 0.2) *
        smoothstep(0, 0.004, depth),
    );
  });
}
