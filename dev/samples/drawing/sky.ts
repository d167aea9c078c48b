import { mixColors, parseColor, smoothstep } from "./color";
import { CLOUD_NOISE } from "./noise";
import type { Scene } from "./scene";

const SUN_COLOR = parseColor("#ffc078", 5);

/** Draws the sky's gradient and the sun above row `horizonY`. */
export function drawClearSky({ canvas, lighting, random }: Scene, horizonY: number): void {
  const { width, height } = canvas;
  const sun = {
    x: width * random.nextFloat(0.3, 0.7),
    y: horizonY - lighting.sunElevation * height,
    radius: height * 0.03,
  };
  for (let y = 0; y < horizonY; y++) {
    const elevation = 1 - y / horizonY;
    const lowerColor = mixColors(
      lighting.horizon,
      lighting.midSky,
      smoothstep(-0.1, 0.5, elevation),
    );
    const color = mixColors(lowerColor, lighting.zenith, smoothstep(0.2, 1.1, elevation));
    for (let x = 0; x < width; x++) {
      const squaredDistance =
        ((x - sun.x) * (x - sun.x) + (y - sun.y) * (y - sun.y)) / (height * height);
      canvas.setPixel(x, y, color);
      canvas.blendPixel(x, y, lighting.sunlight, 0.8 / (1 + 70 * squaredDistance), 1.35);
    }
  }
  canvas.drawDisc(sun, SUN_COLOR, 1, 0.7);
  canvas.drawDisc({ x: sun.x, y: sun.y, radius: sun.radius * 3.5 }, SUN_COLOR, 0.11, 1);
}

/** Draws the sky with a cloud layer in perspective. */
export function drawCloudySky(scene: Scene, horizonY: number): void {
  const { canvas, lighting, random } = scene;
  drawClearSky(scene, horizonY);
  const offset = random.nextFloat(0, 50);
  const threshold = random.nextFloat(-0.1, 0.18);
  const shadeColor = mixColors(lighting.haze, lighting.shadow, 0.4);
  for (let y = 0; y < horizonY; y++) {
    const elevation = (horizonY - y) / canvas.height;
    const depth = 0.16 / (elevation + 0.1);
    const opacity = 0.92 * smoothstep(0, 0.16, elevation);
    const v = depth * 1.5 + offset * 7;
    for (let x = 0; x < canvas.width; x++) {
      const u = ((x - canvas.width / 2) / canvas.height) * depth + offset;
      const density =
        CLOUD_NOISE.getValue(u, v) + 0.16 * CLOUD_NOISE.getValue(u * 5, v * 5) - threshold;
      if (density <= 0) continue;
      const densityTowardSun = CLOUD_NOISE.getValue(u, v + 0.02) - threshold;
      const color = mixColors(
        shadeColor,
        lighting.sunlight,
        smoothstep(-0.5, 0.12, density * 0.55 - densityTowardSun),
      );
      canvas.blendPixel(x, y, color, opacity * smoothstep(0, 0.3, density));
    }
  }
}
