import { createStore } from "zustand/vanilla";

import type { ReadonlyStore } from "../store";
import { coalesceRuns } from "./coalesce";

interface SwitchState {
  holderCount: number;
  /** The outcome of the latest device call. It is "pending" while one is in flight. */
  deviceState: "on" | "off" | "pending" | "failed";
}

/** A reference-counted device setting: it is on while at least one holder has acquired it. */
export interface SharedSwitch {
  store: ReadonlyStore<SwitchState>;
  /** Returns the function that releases the switch. */
  acquire: () => () => void;
}

export function createSharedSwitch(applyValue: (isOn: boolean) => Promise<void>): SharedSwitch {
  const store = createStore<SwitchState>(() => ({ holderCount: 0, deviceState: "off" }));

  const synchronizeDevice = coalesceRuns(async () => {
    const { holderCount, deviceState } = store.getState();
    const targetState = holderCount > 0 ? "on" : "off";
    if (deviceState === targetState) return;
    store.setState({ deviceState: "pending" });
    const [call] = await Promise.allSettled([applyValue(targetState === "on")]);
    store.setState({ deviceState: call.status === "fulfilled" ? targetState : "failed" });
  });

  function changeHolderCount(change: 1 | -1): void {
    const previousCount = store.getState().holderCount;
    const holderCount = previousCount + change;
    store.setState({ holderCount });
    if (previousCount === 0 || holderCount === 0) void synchronizeDevice();
  }

  return {
    store,
    acquire() {
      changeHolderCount(1);
      return () => changeHolderCount(-1);
    },
  };
}
