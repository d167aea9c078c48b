import { crc32, deflateSync } from "node:zlib";

import sharp from "sharp";

const JPEG_SIGNATURE_BYTES = 2;
/** The signature and the IHDR chunk. */
const PNG_HEADER_BYTES = 33;
const MAX_PROFILE_BYTES = 65_000;

/** A phone's decoder keeps an RGB profile with the pixels, and converts any other to sRGB. */
export async function readRgbProfile(bytes: Buffer): Promise<Buffer | undefined> {
  const { icc } = await sharp(bytes).metadata();
  const isKept = icc?.toString("latin1", 16, 20) === "RGB " && icc.length <= MAX_PROFILE_BYTES;
  return isKept ? icc : undefined;
}

function encodeUint(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function insertBytes(file: Buffer, offset: number, parts: Buffer[]): Buffer {
  return Buffer.concat([file.subarray(0, offset), ...parts, file.subarray(offset)]);
}

/** Unlike sharp's `withIccProfile`, it leaves the pixels as they are. */
export function embedProfile(file: Buffer, format: "jpeg" | "png", profile: Buffer): Buffer {
  if (format === "jpeg") {
    const payload = Buffer.concat([Buffer.from("ICC_PROFILE\0\x01\x01"), profile]);
    const segment = [encodeUint(0xffe2, 2), encodeUint(payload.length + 2, 2), payload];
    return insertBytes(file, JPEG_SIGNATURE_BYTES, segment);
  }
  const body = Buffer.concat([Buffer.from("iCCPicc\0\0"), deflateSync(profile)]);
  const chunk = [encodeUint(body.length - "iCCP".length, 4), body, encodeUint(crc32(body), 4)];
  return insertBytes(file, PNG_HEADER_BYTES, chunk);
}
