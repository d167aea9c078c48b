import { createStore } from "zustand/vanilla";

import type { System, Unsubscribe } from "../device/system";
import { getDayStart } from "./format/calendar";
import type { ReadonlyStore } from "./store";

/** Polling also notices a changed clock or time zone, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 2000;

/** Keeps the first instant of the current local day in a store. */
export function watchToday(system: System): {
  store: ReadonlyStore<number>;
  unsubscribe: Unsubscribe;
} {
  const store = createStore(() => getDayStart(system.getCurrentTime()));
  const timer = setInterval(
    () => store.setState(getDayStart(system.getCurrentTime())),
    POLL_INTERVAL_MS,
  );
  return { store, unsubscribe: () => clearInterval(timer) };
}
