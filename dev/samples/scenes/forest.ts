import { type Color, mixColors, parseColor, smoothstep } from "../drawing/color";
import { CLOUD_NOISE } from "../drawing/noise";
import type { Scene } from "../drawing/scene";

const NEEDLE_COLOR = parseColor("#12291d");
const MIST_COLOR = parseColor("#dde5e4");
const LAYER_COUNT = 7;

interface Conifer {
  x: number;
  topY: number;
  height: number;
  /** Runs from 0 (foreground) to 1 (lost in mist). */
  distance: number;
}

function drawConifer(
  { canvas, random }: Scene,
  tree: Conifer,
  mistColor: Color,
  mistOffset: number,
): void {
  const offset = random.nextFloat();
  const radius = tree.height * random.nextFloat(0.2, 0.28);
  canvas.visitRectangle(
    tree.x - radius,
    tree.topY,
    tree.x + radius,
    tree.topY + tree.height,
    (x, y) => {
      const u = (x - tree.x) / radius;
      const v = (y - tree.topY) / tree.height;
      if (Math.abs(u) > v * 1.5 + 0.02) return;
      const branch =
        CLOUD_NOISE.getValue(u * 0.35 + offset, (v - Math.abs(u) * 0.12) * 4 + offset) +
        0.6 * CLOUD_NOISE.getValue(u * 3, v * 7);
      const opacity =
        smoothstep(0, 0.04, v * (0.85 + branch) + 0.025 - Math.abs(u)) * smoothstep(1, 0.65, v);
      if (opacity === 0) return;
      const drift = CLOUD_NOISE.getValue(x / 3000 + mistOffset, y / 1300 + mistOffset);
      const mist = smoothstep(
        -0.25,
        1.2,
        tree.distance * 0.8 + v * tree.distance * 0.5 + drift * 0.55 + branch * 0.09,
      );
      canvas.blendPixel(x, y, mixColors(NEEDLE_COLOR, mistColor, mist), opacity);
    },
  );
}

export function drawMistyForest(scene: Scene): void {
  const { canvas, lighting, random } = scene;
  const mistColor = mixColors(MIST_COLOR, lighting.horizon, 0.55);
  const mistOffset = random.nextFloat();
  canvas.visitRectangle(0, 0, canvas.width, canvas.height, (x, y) => {
    canvas.blendPixel(
      x,
      y,
      mixColors(mistColor, NEEDLE_COLOR, smoothstep(0.25, 1.1, y / canvas.height)),
    );
  });
  for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex++) {
    const proximity = layerIndex / (LAYER_COUNT - 1);
    const treeHeight = canvas.height * (0.12 + 0.4 * proximity ** 2);
    const hillPhase = random.nextFloat(0, 2 * Math.PI);
    for (let x = 0; x < canvas.width; x += treeHeight * random.nextFloat(0.07, 0.3)) {
      const hillY =
        canvas.height * (0.24 + 0.56 * proximity + 0.07 * Math.sin(x / 330 + hillPhase));
      const rise = treeHeight * random.nextFloat(0, 0.35);
      drawConifer(
        scene,
        { x, topY: hillY - rise, height: treeHeight + rise, distance: 1 - proximity },
        mistColor,
        mistOffset,
      );
    }
  }
}
