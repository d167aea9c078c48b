import { expect, test } from "vitest";

import { createEncoding } from "./encoding";

const quickCrypto = {
  bufferToString: (buffer: ArrayBuffer, name: BufferEncoding, start: number, end: number) =>
    Buffer.from(buffer).toString(name, start, end),
  stringToBuffer: (text: string, name: BufferEncoding) =>
    Uint8Array.from(Buffer.from(text, name)).buffer,
};
const encoding = createEncoding({ quickCrypto } as never);

test("decodeLatin1 reads only the bytes of a view", () => {
  expect(encoding.decodeLatin1(Uint8Array.of(0, 0x61, 0xff, 0).subarray(1, 3))).toBe("aÿ");
});

test("encodeLatin1 writes one byte for each character", () => {
  expect(encoding.encodeLatin1("aÿ")).toEqual(Uint8Array.of(0x61, 0xff));
});
