/**
 * Extends Expo's UTF-8-only `TextDecoder` with the "latin1" label. fast-png constructs such a
 * decoder when it is imported, for the short text chunks of a PNG.
 */
export function addLatin1Support(Utf8Decoder: typeof TextDecoder): typeof TextDecoder {
  return class extends Utf8Decoder {
    private readonly isLatin1: boolean;

    constructor(label?: string, options?: TextDecoderOptions) {
      super(label === "latin1" ? "utf-8" : label, options);
      this.isLatin1 = label === "latin1";
    }

    override decode(input?: AllowSharedBufferSource, options?: TextDecodeOptions): string {
      if (!this.isLatin1 || !input) return super.decode(input, options);
      const bytes = ArrayBuffer.isView(input)
        ? new Uint8Array(input.buffer, input.byteOffset, input.byteLength)
        : new Uint8Array(input);
      return Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
    }
  };
}
