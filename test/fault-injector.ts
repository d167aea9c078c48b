import { setImmediate } from "node:timers/promises";

import type { Device } from "../src/device/device";

/** "error" rejects one call. "kill" leaves that call and every later one pending and unexecuted. */
export type FaultKind = "error" | "kill";

/** Synchronous calls, and the time slicer's yield, whose count depends on the machine's speed. */
const UNCOUNTED_METHODS = new Set([
  "addAppStateListener",
  "addChangeListener",
  "getAppState",
  "getCurrentTime",
  "getMonotonicTime",
  "getThumbnailUri",
  "triggerHaptic",
  "yieldToEventLoop",
]);

type Method = (...args: unknown[]) => unknown;

/** True for a reader, writer, cipher, hasher or image, whose methods are device calls too. */
function isHandle(value: unknown): value is Record<string, Method> {
  return (
    value?.constructor === Object &&
    Object.values(value).some((member) => typeof member === "function")
  );
}

/** Wraps every asynchronous call of a device, and fails the one that `armFault` selects. */
export class FaultInjector {
  readonly device: Device;
  /** Resolves when a "kill" fault fires. */
  readonly killed: Promise<void>;
  /** The name of the call at which the fault fired, such as "files.openWriter.write". */
  faultedCallName: string | null = null;

  private fault: { kind: FaultKind; remainingCallCount: number } | null = null;
  private isKilled = false;
  private resolveKilled = () => {};
  private startedCallCount = 0;
  private readonly pendingCalls = new Set<Promise<unknown>>();
  private readonly closeMethods: Method[] = [];

  constructor({ encoding, ...services }: Device) {
    const wrappedServices = Object.entries(services).map(([name, service]) => [
      name,
      this.wrapObject(name, service),
    ]);
    this.device = { encoding, ...Object.fromEntries(wrappedServices) };
    this.killed = new Promise((resolve) => {
      this.resolveKilled = resolve;
    });
  }

  /** `callIndex` counts from 0 at the next call. */
  armFault(kind: FaultKind, callIndex: number): void {
    this.fault = { kind, remainingCallCount: callIndex };
  }

  disarmFault(): void {
    this.fault = null;
  }

  /** Resolves once the app's background work has stopped calling the device. */
  async waitUntilIdle(): Promise<void> {
    const requiredIdleTurnCount = 5;
    let idleTurnCount = 0;
    while (idleTurnCount < requiredIdleTurnCount) {
      const previousCallCount = this.startedCallCount;
      await Promise.allSettled(this.pendingCalls);
      await setImmediate();
      idleTurnCount = this.startedCallCount === previousCallCount ? idleTurnCount + 1 : 0;
    }
  }

  /** Blocks every later call and closes the open files, as the end of the process would. */
  async killProcess(): Promise<void> {
    this.isKilled = true;
    await Promise.allSettled(this.pendingCalls);
    await Promise.all(this.closeMethods.map((close) => close()));
  }

  private wrapObject(objectName: string, target: object): object {
    const members = Object.entries(target).map(([name, member]) => {
      if (typeof member !== "function" || UNCOUNTED_METHODS.has(name)) return [name, member];
      const callName = `${objectName}.${name}`;
      return [name, (...args: unknown[]) => this.interceptCall(callName, () => member(...args))];
    });
    return Object.fromEntries(members);
  }

  private async interceptCall(callName: string, execute: () => Promise<unknown>): Promise<unknown> {
    if (this.fault && this.fault.remainingCallCount-- === 0) {
      this.faultedCallName = callName;
      if (this.fault.kind === "error") throw new Error(`Injected fault in ${callName}`);
      this.isKilled = true;
      this.resolveKilled();
    }
    if (this.isKilled) return new Promise(() => {});

    this.startedCallCount += 1;
    const call = execute();
    this.pendingCalls.add(call);
    const result = await call.finally(() => this.pendingCalls.delete(call));
    if (!isHandle(result)) return result;
    if (result.close) this.closeMethods.push(result.close);
    return this.wrapObject(callName, result);
  }
}
