import { convertIndexedToRgb, decode as decodePng } from "fast-png";
import type { DecodedPng } from "fast-png";
import { decode as decodeJpeg } from "jpeg-js";

import type { Size } from "../geometry";
import {
  extractIccProfile,
  isJpeg,
  isPlainYCbCr,
  parseJpegHeader,
} from "../metadata/jpeg-segments";

/** Interleaved 8-bit samples. Alpha is not premultiplied. */
export interface DecodedTile extends Size {
  layout: "ycbcr" | "rgb" | "rgba";
  samples: Uint8Array;
  /** The RGB color space of `samples`, or null for sRGB. */
  iccProfile: Uint8Array | null;
}

const ICC_COLOR_SPACE_OFFSET = 16;

/** A gray or CMYK profile does not describe the RGB samples that decoding produces. */
function selectRgbProfile(profile: Uint8Array | null | undefined): Uint8Array | null {
  if (!profile) return null;
  const colorSpace = profile.subarray(ICC_COLOR_SPACE_OFFSET, ICC_COLOR_SPACE_OFFSET + 4);
  return String.fromCharCode(...colorSpace) === "RGB " ? profile : null;
}

/** Keeps YCbCr samples unconverted, because the color matrix converts them at no extra cost. */
function decodeJpegTile(bytes: Uint8Array): DecodedTile {
  const { segments } = parseJpegHeader(bytes);
  const isYCbCr = isPlainYCbCr(segments);
  const { width, height, data } = decodeJpeg(bytes, {
    useTArray: true,
    formatAsRGBA: false,
    colorTransform: isYCbCr ? false : undefined,
  });
  const iccProfile = selectRgbProfile(extractIccProfile(segments));
  return { width, height, layout: isYCbCr ? "ycbcr" : "rgb", samples: data, iccProfile };
}

/** Converts grayscale or 16-bit samples, which iOS writes for some bitmaps, to 8-bit RGBA. */
function convertToRgba({ width, height, data, depth, channels }: DecodedPng): Uint8Array {
  if (depth < 8) throw new Error(`Unsupported PNG tile: depth=${depth}, channels=${channels}.`);
  const rgba = new Uint8Array(width * height * 4);
  const shift = depth - 8;
  const colorStep = channels >= 3 ? 1 : 0;
  const hasAlpha = channels % 2 === 0;
  for (let source = 0, target = 0; target < rgba.length; source += channels, target += 4) {
    rgba[target] = (data[source] as number) >> shift;
    rgba[target + 1] = (data[source + colorStep] as number) >> shift;
    rgba[target + 2] = (data[source + 2 * colorStep] as number) >> shift;
    rgba[target + 3] = hasAlpha ? (data[source + channels - 1] as number) >> shift : 255;
  }
  return rgba;
}

function getColorSamples(png: DecodedPng): Uint8Array {
  if (png.palette && png.channels === 1) return convertIndexedToRgb(png);
  return png.data instanceof Uint8Array && png.channels >= 3 ? png.data : convertToRgba(png);
}

function decodePngTile(bytes: Uint8Array): DecodedTile {
  const png = decodePng(bytes);
  const { width, height } = png;
  const samples = getColorSamples(png);
  const layout = samples.length === width * height * 4 ? "rgba" : "rgb";
  const iccProfile = selectRgbProfile(png.iccEmbeddedProfile?.profile);
  return { width, height, layout, samples, iccProfile };
}

/** Decodes a JPEG or PNG file that the native encoder wrote. */
export function decodeTile(bytes: Uint8Array): DecodedTile {
  return isJpeg(bytes) ? decodeJpegTile(bytes) : decodePngTile(bytes);
}
