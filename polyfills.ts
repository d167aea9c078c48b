// Globals that dependencies expect and Hermes lacks. index.ts imports this file before the app.
import "expo";
import { install } from "react-native-quick-crypto";

import { addLatin1Support } from "./src/device/native/text-decoder";

// Defines `crypto` for uuid.
install();
globalThis.TextDecoder = addLatin1Support(globalThis.TextDecoder);
