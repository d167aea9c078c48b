import * as z from "zod";

import { createPersistedValue } from "../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../storage/persisted-value";

const flagsSchema = z.object({
  hasHiddenBefore: z.boolean().default(false),
  /** Distinguishes an invalidated biometric entry from one that was never written. */
  hasBiometricEntry: z.boolean().default(false),
});

type FlagValues = z.infer<typeof flagsSchema>;

/** These flags only decide which notices are shown, so losing them loses no item. */
export interface VaultFlags extends Persisted<FlagValues> {
  setFlag: (name: keyof FlagValues, value: boolean) => void;
}

export function createVaultFlags(dependencies: PersistenceDependencies): VaultFlags {
  const { setValue, ...persisted } = createPersistedValue(dependencies, {
    key: "vault-flags",
    label: null,
    defaultValue: flagsSchema.parse({}),
    schema: flagsSchema,
  });
  return {
    ...persisted,
    setFlag(name, value) {
      const values = persisted.store.getState();
      if (values[name] !== value) setValue({ ...values, [name]: value });
    },
  };
}
