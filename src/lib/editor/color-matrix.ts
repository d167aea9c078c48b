/** Three input weights and an offset, for encoded (not linear) samples from 0 to 255. */
export type MatrixRow = readonly [number, number, number, number];

/** The rows that compute red, green and blue. */
export type ColorMatrix = readonly [MatrixRow, MatrixRow, MatrixRow];

export const FILTER_NAMES = ["none", "mono", "sepia", "warm", "cool", "vivid"] as const;

export type FilterName = (typeof FILTER_NAMES)[number];

export const MAX_ADJUSTMENT = 100;

/** Each adjustment is from -`MAX_ADJUSTMENT` to `MAX_ADJUSTMENT`. */
export interface ColorSettings {
  filter: FilterName;
  brightness: number;
  contrast: number;
  saturation: number;
}

export const NEUTRAL_COLOR: ColorSettings = {
  filter: "none",
  brightness: 0,
  contrast: 0,
  saturation: 0,
};

const MID_GRAY = 127.5;
const MAX_BRIGHTNESS_OFFSET = 30;

/** The full-range conversion that JFIF defines. */
export const YCBCR_TO_RGB: ColorMatrix = [
  [1, 0, 1.402, -1.402 * 128],
  [1, -0.344136, -0.714136, (0.344136 + 0.714136) * 128],
  [1, 1.772, 0, -1.772 * 128],
];

/** Returns the matrix that applies `first`, then `second`. */
export function composeMatrices(first: ColorMatrix, second: ColorMatrix): ColorMatrix {
  const [redRow, greenRow, blueRow] = first;
  function composeRow([red, green, blue, offset]: MatrixRow): MatrixRow {
    const sumColumn = (column: 0 | 1 | 2 | 3): number =>
      red * redRow[column] + green * greenRow[column] + blue * blueRow[column];
    return [sumColumn(0), sumColumn(1), sumColumn(2), sumColumn(3) + offset];
  }
  return [composeRow(second[0]), composeRow(second[1]), composeRow(second[2])];
}

function createGainMatrix(red: number, green: number, blue: number, offset = 0): ColorMatrix {
  return [
    [red, 0, 0, offset],
    [0, green, 0, offset],
    [0, 0, blue, offset],
  ];
}

/** Interpolates between Rec. 709 luma, at `factor` 0, and the input, at `factor` 1. */
function createSaturationMatrix(factor: number): ColorMatrix {
  const red = 0.2126 * (1 - factor);
  const green = 0.7152 * (1 - factor);
  const blue = 0.0722 * (1 - factor);
  return [
    [red + factor, green, blue, 0],
    [red, green + factor, blue, 0],
    [red, green, blue + factor, 0],
  ];
}

function createContrastMatrix(factor: number): ColorMatrix {
  return createGainMatrix(factor, factor, factor, MID_GRAY * (1 - factor));
}

/** `amount` is from -1 to 1. A gain alone barely lifts shadows, and an offset alone looks hazy. */
function createBrightnessMatrix(amount: number): ColorMatrix {
  const gain = 2 ** (amount / 2);
  return createGainMatrix(gain, gain, gain, amount * MAX_BRIGHTNESS_OFFSET);
}

const FILTER_MATRICES: Record<FilterName, ColorMatrix> = {
  none: createGainMatrix(1, 1, 1),
  mono: createSaturationMatrix(0),
  sepia: composeMatrices(createSaturationMatrix(0), [
    [1, 0, 0, 22],
    [0, 0.98, 0, -2],
    [0, 0, 0.92, -22],
  ]),
  warm: createGainMatrix(1.09, 1.01, 0.87),
  cool: createGainMatrix(0.9, 1, 1.1),
  vivid: composeMatrices(createSaturationMatrix(1.35), createContrastMatrix(1.1)),
};

/** Combines the filter, saturation, contrast and brightness, applied in that order. */
export function createColorMatrix(color: ColorSettings): ColorMatrix {
  return [
    FILTER_MATRICES[color.filter],
    createSaturationMatrix(1 + color.saturation / MAX_ADJUSTMENT),
    createContrastMatrix(2 ** (color.contrast / MAX_ADJUSTMENT)),
    createBrightnessMatrix(color.brightness / MAX_ADJUSTMENT),
  ].reduce(composeMatrices);
}

export function areColorsEqual(first: ColorSettings, second: ColorSettings): boolean {
  return (
    first.filter === second.filter &&
    first.brightness === second.brightness &&
    first.contrast === second.contrast &&
    first.saturation === second.saturation
  );
}
