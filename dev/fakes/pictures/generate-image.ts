import { createHash } from "node:crypto";

import { openBitmap } from "./bitmap";

const GRID_SIZE = 6;

interface GeneratedImageOptions {
  seed: string;
  width?: number;
  height?: number;
  format?: "jpeg" | "png";
}

/** Encodes a smooth color field with no metadata. Different seeds give dissimilar pictures. */
export function generateImage({
  seed,
  width = 320,
  height = 240,
  format = "jpeg",
}: GeneratedImageOptions): Promise<Buffer> {
  const outputLength = GRID_SIZE * GRID_SIZE * 3;
  const pixels = createHash("shake256", { outputLength }).update(seed).digest();
  return openBitmap({ pixels, width: GRID_SIZE, height: GRID_SIZE, channels: 3 })
    .resize(width, height, { fit: "fill" })
    .toFormat(format)
    .toBuffer();
}
