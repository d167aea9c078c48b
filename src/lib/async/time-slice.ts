import type { System } from "../../device/system";

const TIME_SLICE_MS = 12;

/** Returns a function for long loops to await. It yields to the event loop once per time slice. */
export function createTimeSlicer(system: System): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
    await system.yieldToEventLoop();
    sliceStartTime = performance.now();
  };
}
