import * as z from "zod";
import { createStore } from "zustand/vanilla";

import type { Device } from "../../device/device";
import { CodedError } from "../../device/errors";
import { coalesceRuns } from "../async/coalesce";
import type { Status } from "../feedback/status";
import type { ReadonlyStore } from "../store";
import { quarantineText, readText, writeText } from "./chunked-storage";

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export interface PersistenceDependencies {
  device: Device;
  status: Status;
}

interface PersistedValueOptions<Value> {
  key: string;
  /** Names the data in messages to the user. Null for a rebuildable cache, which reports nothing. */
  label: string | null;
  defaultValue: Value;
  /** Validates the stored JSON and converts it to `Value`. */
  schema: z.ZodType<Value>;
  /** The inverse of `schema`, for a `Value` that is not plain JSON. */
  serialize?: (value: Value) => unknown;
}

export interface Persisted<Value> {
  store: ReadonlyStore<Value>;
  /** Reads the stored value. Never rejects: a failure keeps the default and is reported. */
  load: () => Promise<void>;
  /** Resolves once the current value is stored, and rejects when it cannot be. */
  flush: () => Promise<void>;
}

export interface PersistedValue<Value> extends Persisted<Value> {
  /** Updates the store at once and writes in the background. `load` must have resolved. */
  setValue: (value: Value) => void;
}

/**
 * Creates a zustand store that writes through to one storage key. An unreadable value is never
 * overwritten: it is quarantined first, and writes are blocked when that is impossible.
 */
export function createPersistedValue<Value>(
  { device, status }: PersistenceDependencies,
  { key, label, defaultValue, schema, serialize = (value) => value }: PersistedValueOptions<Value>,
): PersistedValue<Value> {
  const store = createStore<Value>(() => defaultValue);
  let storedValue = defaultValue;
  let isWritable = false;

  function reportFailure(explanation: string): void {
    if (label !== null) status.showError(`${label} ${explanation}`);
  }

  async function restoreValue(text: string): Promise<void> {
    try {
      storedValue = schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
    } catch {
      await quarantineText(device.storage, key, device.system.getCurrentTime());
      reportFailure("had damaged data, now set aside. Your photos are unaffected.");
    }
    store.setState(storedValue, true);
  }

  async function load(): Promise<void> {
    try {
      const text = await readText(device.storage, key);
      if (text !== null) await restoreValue(text);
      isWritable = true;
    } catch {
      reportFailure("couldn't be read, so changes won't be saved. Restart Glassine.");
    }
  }

  const flush = coalesceRuns(async () => {
    const value = store.getState();
    if (value === storedValue) return;
    if (!isWritable) {
      throw new CodedError(
        "WRITE_BLOCKED",
        `Key "${key}" has not been read, so it is not written.`,
      );
    }
    const text = JSON.stringify({ version: FORMAT_VERSION, data: serialize(value) });
    await writeText(device.storage, key, text);
    storedValue = value;
  });

  function setValue(value: Value): void {
    store.setState(value, true);
    flush().catch(() => {
      const remedy = isWritable ? "Free some space and try again." : "Restart Glassine.";
      reportFailure(`couldn't be saved. ${remedy}`);
    });
  }

  return { store, load, flush, setValue };
}
