import { createDataView } from "../../bytes";
import type { Size } from "../geometry";

/** Consecutive full rows of a 24-bit BMP: blue, green and red, with each row padded to 4 bytes. */
export interface Strip extends Size {
  /** The index of the first row in the whole image. */
  top: number;
  rowBytes: number;
  pixels: Uint8ClampedArray;
}

export const BMP_PIXEL_BYTES = 3;

const SIGNATURE = 0x424d;
const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 40;

function getRowBytes(width: number): number {
  return Math.ceil((width * BMP_PIXEL_BYTES) / 4) * 4;
}

export function createStrip(top: number, { width, height }: Size): Strip {
  const rowBytes = getRowBytes(width);
  return { top, width, height, rowBytes, pixels: new Uint8ClampedArray(rowBytes * height) };
}

export function createBmpHeader({ width, height }: Size): Uint8Array {
  const header = new Uint8Array(FILE_HEADER_BYTES + INFO_HEADER_BYTES);
  const view = createDataView(header);
  const pixelBytes = getRowBytes(width) * height;
  view.setUint16(0, SIGNATURE);
  view.setUint32(2, header.length + pixelBytes, true); // bfSize
  view.setUint32(10, header.length, true); // bfOffBits
  view.setUint32(14, INFO_HEADER_BYTES, true); // biSize
  view.setInt32(18, width, true); // biWidth
  view.setInt32(22, -height, true); // biHeight, negative for top-down rows
  view.setUint16(26, 1, true); // biPlanes
  view.setUint16(28, BMP_PIXEL_BYTES * 8, true); // biBitCount
  view.setUint32(34, pixelBytes, true); // biSizeImage
  return header;
}
