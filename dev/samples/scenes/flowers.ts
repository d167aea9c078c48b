import type { Disc } from "../drawing/canvas";
import { type Color, mixColors, parseColor, smoothstep } from "../drawing/color";
import { CLOUD_NOISE } from "../drawing/noise";
import type { Scene } from "../drawing/scene";

const SHADE_COLOR = parseColor("#10260f");
const LEAF_COLOR = parseColor("#6f9838");
const POLLEN_COLOR = parseColor("#f5b81c");
const SEED_COLOR = parseColor("#5c3208");
const PETAL_COLORS = [
  parseColor("#f078b0"),
  parseColor("#fbf7ee"),
  parseColor("#ffc226"),
  parseColor("#ee5530"),
  parseColor("#ae8cec"),
] as const;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Vertical scale of a flower head, which tilts away from the camera. */
const FORESHORTENING = 0.8;

function drawBlurredMeadow({ canvas, lighting, random }: Scene, petalColor: Color): void {
  const { width, height } = canvas;
  const sunlitColor = mixColors(LEAF_COLOR, lighting.sunlight, 0.2);
  const phase = random.nextFloat(0, 10);
  for (let y = 0; y < height; y++) {
    const rowPhase = phase + 1.4 * Math.sin(y / 190 + phase);
    for (let x = 0; x < width; x++) {
      canvas.setPixel(
        x,
        y,
        mixColors(
          sunlitColor,
          SHADE_COLOR,
          0.2 + (0.6 * y) / height + 0.18 * Math.sin(x / 150 + rowPhase),
        ),
      );
    }
  }
  for (let index = 0; index < 60; index++) {
    const disc = {
      x: random.nextFloat(0, width),
      y: random.nextFloat(0, height),
      radius: random.nextFloat(50, 130),
    };
    if (index < 34)
      canvas.drawDisc(disc, random.pickElement([petalColor, LEAF_COLOR, SHADE_COLOR]), 0.65, 0.9);
    else
      canvas.drawDisc(
        { x: disc.x, y: disc.y * 0.55, radius: disc.radius * 0.35 },
        lighting.sunlight,
        random.nextFloat(0.05, 0.28),
        0.25,
      );
  }
}

function drawStem({ canvas, random }: Scene, head: Disc, blur: number): void {
  const bend = random.nextFloat(-0.0003, 0.0003);
  const color = mixColors(LEAF_COLOR, SHADE_COLOR, 0.25);
  for (let y = head.y; y < canvas.height + 10; y += 3) {
    const x = head.x + bend * (y - head.y) ** 2;
    canvas.drawDisc(
      { x, y, radius: head.radius * (0.035 + blur * 0.08) },
      color,
      0.8 - blur * 0.75,
      0.4 + blur * 0.6,
    );
  }
}

function drawPetal(
  { canvas, random }: Scene,
  head: Disc,
  angle: number,
  color: Color,
  blur: number,
): void {
  const length = head.radius * random.nextFloat(0.86, 1.05);
  const brightness = random.nextFloat(0.92, 1.04) + 0.08 * Math.sin(angle + 1);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const centerX = head.x + (cosine * length) / 2;
  const centerY = head.y + (sine * length * FORESHORTENING) / 2;
  const extent = length * 0.6;
  canvas.visitRectangle(
    centerX - extent,
    centerY - extent,
    centerX + extent,
    centerY + extent,
    (x, y) => {
      const offsetX = (x - head.x) / length;
      const offsetY = (y - head.y) / length / FORESHORTENING;
      const along = offsetX * cosine + offsetY * sine;
      const across = (offsetY * cosine - offsetX * sine - 0.12 * along * along * cosine) / 0.13;
      if (along < 0 || Math.abs(across) > 1.5) return;
      const edgeDistance = 2 * along * (1 - along * along * along) - across * across;
      const vein = CLOUD_NOISE.getValue(across * 0.3 + angle, along * 0.08) * (1 - blur);
      const shading = 0.56 + 0.42 * smoothstep(0.05, 0.7, along) + 0.07 * across + 0.16 * vein;
      canvas.blendPixel(x, y, color, smoothstep(-blur, blur, edgeDistance), shading * brightness);
    },
  );
}

/** `blur` runs from just above 0 (in focus) to 1. */
function drawFlower(scene: Scene, head: Disc, color: Color, blur: number): void {
  const { canvas, random } = scene;
  drawStem(scene, head, blur);
  for (let index = 0; index < 34; index++) {
    drawPetal(scene, head, index * GOLDEN_ANGLE + random.nextFloat(0, 0.12), color, blur);
  }
  canvas.drawDisc(
    { x: head.x, y: head.y, radius: head.radius * 0.26 },
    SEED_COLOR,
    1 - blur * 0.6,
    0.4,
  );
  const floretCount = 260;
  for (let index = 0; index < floretCount; index++) {
    const spread = Math.sqrt(index / floretCount);
    const offsetX = Math.cos(index * GOLDEN_ANGLE) * spread;
    const offsetY = Math.sin(index * GOLDEN_ANGLE) * spread * FORESHORTENING;
    const floret = {
      x: head.x + offsetX * head.radius * 0.22,
      y: head.y + offsetY * head.radius * 0.22,
      radius: head.radius * (0.013 + blur * 0.07),
    };
    const floretColor = mixColors(
      SEED_COLOR,
      POLLEN_COLOR,
      random.nextFloat(0.3, 0.55) + spread * 0.4 - offsetY * 0.35,
    );
    canvas.drawDisc(floret, floretColor, 1 - blur * 0.8, 0.7);
  }
}

export function drawFlowers(scene: Scene): void {
  const { canvas, random } = scene;
  const { width, height } = canvas;
  const color = random.pickElement(PETAL_COLORS);
  drawBlurredMeadow(scene, color);
  for (const [position, blur] of [
    [0.1, 0.95],

    [0.9, 0.6],
    [0.24, 0.4],
  ] as const) {
    const head = {
      x: width * position,
      y: height * random.nextFloat(0.2, 0.85),
      radius: height * (0.2 - blur * 0.1),
    };
    drawFlower(scene, head, color, blur);
  }
  const subject = {
    x: width * random.nextFloat(0.44, 0.6),
    y: height * random.nextFloat(0.4, 0.55),
    radius: height * random.nextFloat(0.24, 0.32),
  };
  drawFlower(scene, subject, color, 0.06);
}
