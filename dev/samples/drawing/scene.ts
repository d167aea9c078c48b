import type { Canvas } from "./canvas";
import type { Lighting } from "./lighting";
import type { Random } from "./random";

export interface Scene {
  canvas: Canvas;
  lighting: Lighting;
  random: Random;
}
