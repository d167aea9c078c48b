import { Buffer } from "buffer/";

// For the fake `Encoding`. The phone has no global `Buffer`.
Object.assign(globalThis, { Buffer });
