import type { Bitmap } from "./bitmap";

const BI_RGB = 0;
const BI_BITFIELDS = 3;
/** The shortest info header that has an alpha mask. */
const V3_HEADER_BYTES = 56;

export function isBmp(bytes: Buffer): boolean {
  return bytes.toString("latin1", 0, 2) === "BM";
}

/**
 * Decodes an uncompressed BGR or BGRA file, which phones read and sharp does not. For the editor's
 * files it runs no JavaScript per pixel and holds one bitmap, as a phone's decoder does.
 */
export function decodeBmp(bytes: Buffer): Bitmap {
  const pixelOffset = bytes.readUInt32LE(10);
  const width = bytes.readInt32LE(18);
  const isTopDown = bytes.readInt32LE(22) < 0;
  const height = Math.abs(bytes.readInt32LE(22));
  const bitCount = bytes.readUInt16LE(28);
  const compression = bytes.readUInt32LE(30);
  if (![24, 32].includes(bitCount) || ![BI_RGB, BI_BITFIELDS].includes(compression)) {
    throw new Error(`Unsupported BMP: bitCount=${bitCount}, compression=${compression}`);
  }
  const rowBytes = Math.ceil((width * bitCount) / 32) * 4;
  if (bytes.length < pixelOffset + rowBytes * height) throw new Error("BMP file is truncated");

  const hasAlpha =
    bitCount === 32 && bytes.readUInt32LE(14) >= V3_HEADER_BYTES && bytes.readUInt32LE(66) !== 0;
  const channels = bitCount === 32 ? 4 : 3;
  const rows = Array.from({ length: height }, (_, row) => {
    const start = pixelOffset + (isTopDown ? row : height - 1 - row) * rowBytes;
    return bytes.subarray(start, start + width * channels);
  });
  const isPackedBgr = isTopDown && rowBytes === width * 3;
  const pixels = isPackedBgr ? bytes.subarray(pixelOffset) : Buffer.concat(rows);
  if (channels === 4 && !hasAlpha) {
    const colorSamples = pixels.filter((_, index) => index % 4 !== 3);
    return { pixels: colorSamples, width, height, channels: 3, isBgr: true };
  }
  return { pixels, width, height, channels, isBgr: true };
}
