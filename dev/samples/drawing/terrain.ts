import { type Color, mixColors } from "./color";
import type { Scene } from "./scene";

const SLOPE_STEP = 0.006;

/** A height field in world units. The camera is at x = 0, z = 0 and looks along z. */
interface Terrain {
  cameraHeight: number;
  nearDistance: number;
  farDistance: number;
  hazeDensity: number;
  getHeight: (x: number, z: number) => number;
  getColor: (x: number, z: number, height: number, steepness: number) => Color;
}

/** Returns the lit, hazy color of the ground. `sunDirection` is -1 (left) or 1 (right). */
function shadeGround(
  { lighting }: Scene,
  terrain: Terrain,
  sunDirection: number,
  x: number,
  z: number,
): Color {
  const height = terrain.getHeight(x, z);
  const slopeX = (terrain.getHeight(x + SLOPE_STEP, z) - height) / SLOPE_STEP;
  const slopeZ = (terrain.getHeight(x, z + SLOPE_STEP) - height) / SLOPE_STEP;
  const normalLength = Math.sqrt(1 + slopeX * slopeX + slopeZ * slopeZ);
  const diffuse = Math.max(0, (0.5 - 0.9 * slopeX * sunDirection) / normalLength);
  const light = mixColors(lighting.shadow, lighting.sunlight, diffuse * 1.3);
  const ground = terrain.getColor(x, z, height, 1 - 1 / normalLength);
  const litGround = {
    red: (ground.red * light.red) / 255,
    green: (ground.green * light.green) / 255,
    blue: (ground.blue * light.blue) / 255,
  };
  const opticalDepth = (terrain.hazeDensity * z * z) / (4 + 14 * height * height);
  return mixColors(litGround, lighting.haze, opticalDepth / (1 + opticalDepth));
}

/** Ray-marches each column from near to far, drawing upward from row `bottomY`. */
export function drawTerrain(
  scene: Scene,
  terrain: Terrain,
  horizonY: number,
  bottomY: number,
): void {
  const { canvas, random } = scene;
  const sunDirection = random.pickElement([-1, 1]);
  for (let column = 0; column < canvas.width; column++) {
    const rayX = (column - canvas.width / 2) / canvas.height;
    let row = bottomY - 1;
    let previousY = bottomY + 1;
    let step = 0;
    for (let z = terrain.nearDistance; z < terrain.farDistance; z += step) {
      const y =
        horizonY + ((terrain.cameraHeight - terrain.getHeight(rayX * z, z)) / z) * canvas.height;
      for (; row >= y && row >= 0; row--) {
        const hitZ = z - (step * (row - y)) / (previousY - y);
        canvas.setPixel(column, row, shadeGround(scene, terrain, sunDirection, rayX * hitZ, hitZ));
      }
      previousY = y;
      // Ground far below the rows already drawn is occluded, so the ray takes longer steps there.
      step = z * (0.006 + (0.5 * Math.max(0, y - row)) / canvas.height);
    }
  }
}
