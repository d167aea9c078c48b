/** Channels run from 0 to 255. A light source may exceed 255, so its reflections stay bright. */
export interface Color {
  readonly red: number;
  readonly green: number;
  readonly blue: number;
}

/** Parses `#rrggbb` and multiplies each channel by `intensity`. */
export function parseColor(hex: string, intensity = 1): Color {
  const value = Number.parseInt(hex.slice(1), 16);
  return {
    red: (value >> 16) * intensity,
    green: ((value >> 8) & 255) * intensity,
    blue: (value & 255) * intensity,
  };
}

export function mixColors(from: Color, to: Color, fraction: number): Color {
  return {
    red: from.red + (to.red - from.red) * fraction,
    green: from.green + (to.green - from.green) * fraction,
    blue: from.blue + (to.blue - from.blue) * fraction,
  };
}

/** Eases from 0 at `start` to 1 at `end`, like the GLSL function. `start` may exceed `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = (value - start) / (end - start);
  if (fraction <= 0) return 0;
  if (fraction >= 1) return 1;
  return fraction * fraction * (3 - 2 * fraction);
}
