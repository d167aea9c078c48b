import { expect, onTestFinished, test, vi } from "vitest";

import { addLatin1Support } from "./text-decoder";

class Utf8OnlyDecoder extends TextDecoder {
  constructor(label?: string) {
    super(label);
    if (this.encoding !== "utf-8") throw new RangeError(`Unknown encoding: ${label}`);
  }
}
const Decoder = addLatin1Support(Utf8OnlyDecoder);

test("decodes UTF-8 by default", () => {
  expect(new Decoder().decode(Uint8Array.of(0xc3, 0xa9))).toBe("é");
});

test("lets fast-png load and read a Latin-1 text chunk", async () => {
  vi.stubGlobal("TextDecoder", Decoder);
  onTestFinished(() => void vi.unstubAllGlobals());
  const { decode, encode } = await import("fast-png");
  const png = encode({ width: 1, height: 1, data: new Uint8Array(4), text: { Title: "café" } });
  expect(decode(png).text).toEqual({ Title: "café" });
});
