import { smoothstep } from "./color";
import { Random } from "./random";

const TEXTURE_SIZE = 512;
const INDEX_MASK = TEXTURE_SIZE - 1;
const OCTAVE_CELL_COUNTS = [4, 7, 15, 29, 59, 113, 211];

/** Returns one octave of tileable Perlin noise, with values in about [-0.7, 0.7]. */
function createOctave(cellCount: number, random: Random): Float32Array {
  const angles = Float32Array.from({ length: cellCount ** 2 }, () =>
    random.nextFloat(0, 2 * Math.PI),
  );
  const gradientsX = angles.map(Math.cos);
  const gradientsY = angles.map(Math.sin);

  function projectGradient(column: number, row: number, x: number, y: number): number {
    const index = (row % cellCount) * cellCount + (column % cellCount);
    return (gradientsX[index] ?? 0) * (x - column) + (gradientsY[index] ?? 0) * (y - row);
  }

  return new Float32Array(TEXTURE_SIZE ** 2).map((_, index) => {
    const x = ((index & INDEX_MASK) / TEXTURE_SIZE) * cellCount;
    const y = (Math.floor(index / TEXTURE_SIZE) / TEXTURE_SIZE) * cellCount;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const weightX = smoothstep(0, 1, x - column);
    const top =
      projectGradient(column, row, x, y) * (1 - weightX) +
      projectGradient(column + 1, row, x, y) * weightX;
    const bottom =
      projectGradient(column, row + 1, x, y) * (1 - weightX) +
      projectGradient(column + 1, row + 1, x, y) * weightX;
    return top + (bottom - top) * smoothstep(0, 1, y - row);
  });
}

/** Fractal noise, precomputed so that a sample costs one bilinear lookup. Its period is 1. */
class NoiseTexture {
  private readonly values: Float32Array;

  constructor(seed: number, addOctave: (sum: number, value: number, amplitude: number) => number) {
    const random = new Random(seed);
    this.values = OCTAVE_CELL_COUNTS.reduce(
      (sums, cellCount, octaveIndex) => {
        const octave = createOctave(cellCount, random);
        const amplitude = 0.52 ** octaveIndex;
        return sums.map((sum, index) => addOctave(sum, octave[index] ?? 0, amplitude));
      },
      new Float32Array(TEXTURE_SIZE ** 2),
    );
  }

  getValue(x: number, y: number): number {
    const { values } = this;
    const column = Math.floor(x * TEXTURE_SIZE);
    const row = Math.floor(y * TEXTURE_SIZE);
    const weightX = x * TEXTURE_SIZE - column;
    const left = column & INDEX_MASK;
    const right = (column + 1) & INDEX_MASK;
    const topOffset = (row & INDEX_MASK) * TEXTURE_SIZE;
    const bottomOffset = ((row + 1) & INDEX_MASK) * TEXTURE_SIZE;
    const top =
      (values[topOffset + left] ?? 0) * (1 - weightX) + (values[topOffset + right] ?? 0) * weightX;
    const bottom =
      (values[bottomOffset + left] ?? 0) * (1 - weightX) +
      (values[bottomOffset + right] ?? 0) * weightX;
    return top + (bottom - top) * (y * TEXTURE_SIZE - row);
  }
}

/** Soft noise centered on 0, mostly within [-0.6, 0.6]. */
export const CLOUD_NOISE = new NoiseTexture(1, (sum, value, amplitude) => sum + value * amplitude);

/** Sharp-crested noise in about [0, 1], rougher on the crests than in the valleys. */
export const RIDGE_NOISE = new NoiseTexture(
  2,
  (sum, value, amplitude) =>
    sum + (1 - 1.5 * Math.abs(value)) ** 2 * amplitude * (0.45 + 0.3 * sum),
);
