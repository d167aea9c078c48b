import { mixColors, parseColor } from "./color";
import { CLOUD_NOISE } from "./noise";
import type { Scene } from "./scene";

const DEEP_WATER_COLOR = parseColor("#03262c");

/** Reflects everything above `horizonY`. `roughness` is about 0.03 for a lake and 1 for the sea. */
export function drawWater(
  { canvas, lighting, random }: Scene,
  horizonY: number,
  roughness: number,
): void {
  const { width, height } = canvas;
  const offset = random.nextFloat();
  const waterColor = mixColors(DEEP_WATER_COLOR, lighting.zenith, 0.35);
  for (let y = horizonY; y < height; y++) {
    const depression = (y - horizonY) / height;
    const depth = 0.4 / (depression + 0.035);
    const v = depth * 1.8 + offset;
    // A nonlinear shift per row keeps the repeats of the noise from aligning toward the horizon.
    const shift = Math.sin(v * 1.7) * 0.3 + v * v * 0.05;
    for (let x = 0; x < width; x++) {
      const u = ((x - width / 2) / height) * depth * 1.1 + shift;
      const ripple = CLOUD_NOISE.getValue(u * 4.3, v * 5.1);
      const tilt = (CLOUD_NOISE.getValue(u, v) * 0.7 + ripple) * roughness;
      const sourceX = Math.round(x + ripple * roughness * height * (0.06 + depression * 0.5));
      const sourceY = Math.round(
        horizonY -
          1 -
          Math.abs(depression * (1 - roughness * 0.55) + tilt * 0.26 + roughness * 0.06) * height,
      );
      const reflection = canvas.getPixel(
        Math.min(width - 1, Math.max(0, sourceX)),
        Math.max(0, sourceY),
      );
      const absorption = 0.16 + roughness * 0.2 + depression * 0.7 + tilt * 0.35;
      canvas.setPixel(x, y, mixColors(reflection, waterColor, Math.min(1, absorption)));
    }
  }
}
