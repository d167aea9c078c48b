// index.ts imports this file first, because fast-png needs a latin1 `TextDecoder` when it is loaded.
import "expo";
import { addLatin1Support } from "./src/device/native/text-decoder";

globalThis.TextDecoder = addLatin1Support(globalThis.TextDecoder);
