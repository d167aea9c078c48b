import { mixColors, parseColor, smoothstep } from "../drawing/color";
import { CLOUD_NOISE } from "../drawing/noise";
import type { Scene } from "../drawing/scene";
import { drawClearSky } from "../drawing/sky";
import { drawWater } from "../drawing/water";
import { drawFarShore } from "./mountains";

const STAR_COLORS = [parseColor("#ffffff"), parseColor("#bcd2ff"), parseColor("#ffe2bd")] as const;
const AURORA_BASE_COLOR = parseColor("#4dffa0");
const AURORA_TOP_COLOR = parseColor("#8a48d8");
const GALAXY_COLOR = parseColor("#dcc0cf");

/** Draws stars over a lake. `drawGlowPixel` is called for each pixel of the sky. */
function drawNightLake(scene: Scene, drawGlowPixel: (x: number, y: number) => void): void {
  const { canvas, random } = scene;
  const shoreY = Math.round(canvas.height * 0.74);
  drawClearSky(scene, shoreY);
  canvas.visitRectangle(0, 0, canvas.width, shoreY, drawGlowPixel);
  for (let index = 0; index < 3500; index++) {
    const brightness = random.nextFloat() ** 7;
    const star = {
      x: random.nextFloat(0, canvas.width),
      y: random.nextFloat(0, shoreY),
      radius: 1.1 + brightness * 1.1,
    };
    canvas.drawDisc(star, random.pickElement(STAR_COLORS), 0.25 + brightness * 0.75, 0.9);
  }
  drawFarShore(scene, shoreY, 2.2);
  drawWater(scene, shoreY, 0.06);
}

export function drawAurora(scene: Scene): void {
  const { canvas, random } = scene;
  const offset = random.nextFloat(0, 10);
  drawNightLake(scene, (x, y) => {
    const v = y / canvas.height;
    const u = (x - canvas.width / 2) / canvas.height / (0.7 + v * 0.6) + offset;
    const ray = CLOUD_NOISE.getValue(u * 0.8, v * 0.015);
    const altitude =
      0.42 + 0.1 * Math.sin(u * 3.1) + 0.04 * Math.sin(u * 8 + v * 9) + ray * 0.02 - v;
    const opacity =
      (smoothstep(-0.05, 0.04, altitude) * (0.75 + ray * 0.55) + 0.14) /
      (1 + 36 * altitude * altitude);
    canvas.blendPixel(
      x,
      y,
      mixColors(AURORA_BASE_COLOR, AURORA_TOP_COLOR, smoothstep(0.05, 0.38, altitude)),
      opacity * 0.85,
    );
  });
}

export function drawMilkyWay(scene: Scene): void {
  const { canvas, random } = scene;
  const slope = random.nextFloat(0.4, 0.9);
  drawNightLake(scene, (x, y) => {
    const u = (x - canvas.width / 2) / canvas.height;
    const v = y / canvas.height;
    const dust = CLOUD_NOISE.getValue(u + slope, v) + 0.4 * CLOUD_NOISE.getValue(u * 4, v * 4);
    const distance = u + (v - 0.35) * slope;
    const dustLane = 0.3 + 0.7 * smoothstep(0, 0.07, Math.abs(distance + dust * 0.1));
    canvas.blendPixel(
      x,
      y,
      GALAXY_COLOR,
      (dustLane * (0.3 + v * 0.5 + dust * 0.22)) / (1 + 70 * distance * distance),
    );
  });
}
