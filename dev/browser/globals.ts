import { Buffer } from "buffer/";

// The phone entry installs the same global, which jpeg-js's encoder needs.
Object.assign(globalThis, { Buffer });
