import { decode, encode, ExtensionCodec } from "@msgpack/msgpack";

import { CodedError } from "../../src/device/errors";

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: 0,
  encode: (value) =>
    value instanceof Error ? encode([value.message, "code" in value ? value.code : null]) : null,
  decode: (bytes) => {
    const [message, code] = decode(bytes) as [string, string | null];
    return code === null ? new Error(message) : new CodedError(code, message);
  },
});

/** The birpc options of both ends: MessagePack that keeps the `code` of an error. */
export const RPC_OPTIONS = {
  serialize: (message: unknown): Uint8Array =>
    encode(message, { extensionCodec, ignoreUndefined: true }),
  deserialize: (data: ArrayBuffer): unknown => decode(data, { extensionCodec }),
  // A call that shows a prompt lasts until the user answers.
  timeout: -1,
};
