import fs from "node:fs";
import path from "node:path";

import type { PhoneControls } from "../dev/fakes/controls";
import { createFakePhone } from "../dev/fakes/phone";
import type { OperatingSystem } from "../src/device/system";
import { type Services, startServices } from "../src/lib/services";
import { FaultInjector, type FaultKind } from "./fault-injector";
import { createTemporaryDirectory, type TestPhone } from "./test-phone";

export const FAULT_KINDS: readonly FaultKind[] = ["error", "kill"];
export const SWEEP_TIMEOUT_MS = 300_000;

export interface RunningApp {
  app: Services;
  controls: PhoneControls;
}

interface FaultSweep {
  /** Holds the initial state, in assets added through `controls`. Each run gets a copy of it. */
  phone: TestPhone;
  kind: FaultKind;
  /** Runs before the fault is armed, for example to unlock the vault. */
  prepare?: (running: RunningApp) => unknown;
  /** The operation under test. A rejection fails the sweep, so catch those that are expected. */
  operate: (running: RunningApp) => Promise<unknown>;
  /** Asserts the invariant: on the same app after an error, and on a restarted one after a kill. */
  verify: (running: RunningApp) => Promise<void>;
}

async function launchApp(os: OperatingSystem, stateDirectory: string) {
  const { device, controls } = await createFakePhone({ os, stateDirectory });
  const injector = new FaultInjector(device);
  const app = await startServices(injector.device);
  await injector.waitUntilIdle();
  async function terminateApp() {
    await injector.killProcess();
    app.stopServices();
  }
  return { app, controls, injector, terminateApp };
}

/** Resolves to false when the operation ends before call `callIndex`. */
async function runWithFault(sweep: FaultSweep, stateDirectory: string, callIndex: number) {
  const { os } = sweep.phone.device.system;
  let running = await launchApp(os, stateDirectory);
  const { injector } = running;
  try {
    await sweep.prepare?.(running);
    await injector.waitUntilIdle();

    injector.armFault(sweep.kind, callIndex);
    await Promise.race([sweep.operate(running), injector.killed]);
    await injector.waitUntilIdle();
    injector.disarmFault();

    if (sweep.kind === "kill") {
      await running.terminateApp();
      running = await launchApp(os, stateDirectory);
    }
    await sweep.verify(running);
    return injector.faultedCallName !== null;
  } catch (cause) {
    const fault = `"${sweep.kind}" at call ${callIndex} (${injector.faultedCallName})`;
    throw new Error(`The sweep failed after ${fault}.`, { cause });
  } finally {
    await running.terminateApp();
  }
}

/**
 * Runs the operation once for each device call that it makes, with a fault at that call, and once
 * without a fault. Resolves to the number of fault points.
 */
export async function sweepFaults(sweep: FaultSweep): Promise<number> {
  const stateDirectory = path.join(createTemporaryDirectory(), "state");
  for (let callIndex = 0; ; callIndex += 1) {
    fs.rmSync(stateDirectory, { recursive: true, force: true });
    fs.cpSync(sweep.phone.stateDirectory, stateDirectory, { recursive: true });
    if (!(await runWithFault(sweep, stateDirectory, callIndex))) return callIndex;
  }
}
