import { mixColors, parseColor } from "../drawing/color";
import { CLOUD_NOISE } from "../drawing/noise";
import type { Scene } from "../drawing/scene";
import { drawClearSky, drawCloudySky } from "../drawing/sky";
import { drawWater } from "../drawing/water";

const WALL_COLOR = parseColor("#0b101c");
const WINDOW_COLORS = [
  parseColor("#ffcf87", 1.2),
  parseColor("#ffe9c4"),
  parseColor("#b5dcff"),
] as const;
const LAMP_COLORS = [
  parseColor("#ffa63d", 1.5),
  parseColor("#ffc877", 1.5),
  parseColor("#ff5240", 1.3),
  parseColor("#56bfe8", 1.2),
] as const;

/** `distance` runs from 0 (the waterfront) to 1 (lost in haze). */
function drawBuilding(
  { canvas, lighting, random }: Scene,
  groundY: number,
  distance: number,
): void {
  const left = random.nextFloat(-20, canvas.width);
  const width = random.nextFloat(24, 64);
  const centrality = Math.sin((Math.PI * left) / canvas.width) ** 2;
  const top =
    groundY -
    canvas.height * (0.04 + distance * 0.08 + random.nextFloat() ** 3 * (0.06 + centrality * 0.3));
  const wallColor = mixColors(
    WALL_COLOR,
    lighting.haze,
    distance * 0.7 + random.nextFloat(0, 0.15),
  );
  const windowColor = random.pickElement(WINDOW_COLORS);
  const roofInset = width * random.nextFloat(0.15, 0.49);
  canvas.visitRectangle(
    left + roofInset,
    top - roofInset ** 2 / 18,
    left + width - roofInset,
    top,
    (x, y) => canvas.blendPixel(x, y, wallColor),
  );
  canvas.visitRectangle(left, top, left + width, groundY, (x, y) => {
    const brightness = x - left < width * 0.3 ? 0.65 : 1;
    canvas.blendPixel(x, y, wallColor, 1, brightness);
    canvas.blendPixel(x, y, LAMP_COLORS[0], 3 / (groundY - y + 10));
    const isWindow = x % 4 > 0 && y % 6 > 2 && y > top + 5;
    if (!isWindow) return;
    const glow =
      CLOUD_NOISE.getValue(Math.floor(x / 4) * 0.07 + left, Math.floor(y / 6) * 0.37) * 2.4 - 0.15;
    canvas.blendPixel(x, y, windowColor, Math.min(1, glow) * (1 - distance * 0.7), brightness);
  });
}

export function drawSkyline(scene: Scene): void {
  const { canvas, random } = scene;
  const groundY = Math.round(canvas.height * 0.64);
  drawCloudySky(scene, groundY);
  for (let distance = 1; distance > 0; distance -= 1 / 130) drawBuilding(scene, groundY, distance);
  for (let x = 0; x < canvas.width; x += random.nextFloat(3, 22)) {
    const lamp = { x, y: groundY - random.nextFloat(3, 14), radius: random.nextFloat(2, 6) };
    canvas.drawDisc(lamp, random.pickElement(LAMP_COLORS), 1, 1);
  }
  drawWater(scene, groundY, 0.16);
}

/** Draws street lights far out of focus. */
export function drawStreetBokeh(scene: Scene): void {
  const { canvas, random } = scene;
  drawClearSky(scene, canvas.height);
  for (let index = 0; index < 110; index++) {
    const x = random.nextFloat(0, canvas.width);
    const y = canvas.height * (0.55 + random.nextFloat(-0.5, 0.4) * random.nextFloat());
    const color = random.pickElement(LAMP_COLORS);
    if (index < 6) canvas.drawDisc({ x, y, radius: 340 }, color, 0.16, 1);
    else
      canvas.drawDisc(
        { x, y, radius: random.nextFloat(24, 62) },
        color,
        0.06 + random.nextFloat() ** 3 * 0.55,
        0.12,
      );
  }
}
