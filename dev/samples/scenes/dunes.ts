import { type Color, mixColors, parseColor } from "../drawing/color";
import { CLOUD_NOISE } from "../drawing/noise";
import type { Scene } from "../drawing/scene";
import { drawClearSky } from "../drawing/sky";
import { drawTerrain } from "../drawing/terrain";

const LIGHT_SAND_COLOR = parseColor("#ffb56b", 1.1);
const DARK_SAND_COLOR = parseColor("#d9843f");

export function drawDunes(scene: Scene): void {
  const { height } = scene.canvas;
  const offset = scene.random.nextFloat(0, 100);

  function getHeight(x: number, z: number): number {
    const phase = x * 1.1 + z * 0.75 + 0.6 * Math.sin(z * 1.7 - x * 0.6 + offset) + offset;
    const crest = 1 - Math.abs(Math.sin(phase));
    return (crest + 0.5) * (0.36 + 0.16 * Math.sin(z * 0.9 - x * 0.8 + offset * 3));
  }

  function getColor(x: number, z: number): Color {
    const variation = CLOUD_NOISE.getValue(x * 0.4, z * 0.4);
    const windRipple = Math.sin(x * 150 + z * 110 + variation * 24) / (1 + z * z * 0.5);
    return mixColors(LIGHT_SAND_COLOR, DARK_SAND_COLOR, 0.5 + variation * 0.3 + windRipple * 0.6);
  }

  drawClearSky(scene, height * 0.4);
  drawTerrain(
    scene,
    {
      cameraHeight: 1.2,
      nearDistance: 0.5,
      farDistance: 24,
      hazeDensity: 0.03,
      getHeight,
      getColor,
    },
    height * 0.34,
    height,
  );
}
