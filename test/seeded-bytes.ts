import { createCipheriv, hash } from "node:crypto";

/** Returns pseudorandom bytes that depend only on `seed`. */
export function createSeededBytes(seed: string | number, byteCount: number): Buffer {
  const key = hash("sha256", String(seed), "buffer");
  return createCipheriv("aes-256-ctr", key, Buffer.alloc(16)).update(Buffer.alloc(byteCount));
}
