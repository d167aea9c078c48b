/** The side of the luminance plane that `computeDctHash` takes. */
export const PLANE_SIZE = 32;

/** 64 bits as two 32-bit integers. */
export interface Hash64 {
  low: number;
  high: number;
}

/** `COSINES[frequency]` is a DCT-II basis vector. */
const COSINES = Array.from({ length: PLANE_SIZE }, (_, frequency) =>
  Float32Array.from({ length: PLANE_SIZE }, (_, position) =>
    Math.cos((Math.PI * frequency * (position + 0.5)) / PLANE_SIZE),
  ),
);

/** Transforms each `PLANE_SIZE`-long row and transposes, so two calls make a 2D transform. */
function transformRows(rows: Float32Array, frequencies: readonly number[]): Float32Array {
  const rowCount = rows.length / PLANE_SIZE;
  const output = new Float32Array(frequencies.length * rowCount);
  for (const [index, frequency] of frequencies.entries()) {
    const cosines = COSINES[frequency] ?? [];
    for (let row = 0; row < rowCount; row += 1) {
      let sum = 0;
      for (let column = 0; column < PLANE_SIZE; column += 1) {
        sum += (rows[row * PLANE_SIZE + column] ?? 0) * (cosines[column] ?? 0);
      }
      output[index * rowCount + row] = sum;
    }
  }
  return output;
}

/** Sets a bit for each of the 8x8 coefficients at `frequencies` that is above their median. */
export function computeDctHash(plane: Float32Array, frequencies: readonly number[]): Hash64 {
  const coefficients = transformRows(transformRows(plane, frequencies), frequencies);
  const median = coefficients.slice().sort()[31] ?? 0;
  const hash = { low: 0, high: 0 };
  for (let bit = 0; bit < 32; bit += 1) {
    if ((coefficients[2 * bit] ?? 0) > median) hash.low |= 1 << bit;
    if ((coefficients[2 * bit + 1] ?? 0) > median) hash.high |= 1 << bit;
  }
  return hash;
}

function countSetBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export function getHammingDistance(first: Hash64, second: Hash64): number {
  return countSetBits(first.low ^ second.low) + countSetBits(first.high ^ second.high);
}
