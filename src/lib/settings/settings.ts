import * as z from "zod";

import { createPersistedValue } from "../storage/persisted-value";
import type { Persisted, PersistenceDependencies } from "../storage/persisted-value";

export const GRID_ROW_HEIGHTS = [64, 88, 120, 168] as const;
export const SLIDESHOW_INTERVAL_SEC = { min: 2, max: 10 } as const;

/** Every field has a default, so a value stored before the field existed still parses. */
const settingsSchema = z.object({
  autoLockSec: z.literal([0, 60, 300]).default(0),
  isBackupReminderEnabled: z.boolean().default(true),
  lastBackupAt: z.number().nullable().default(null),
  gridRowHeight: z.literal(GRID_ROW_HEIGHTS).default(120),
  slideshowIntervalSec: z
    .int()
    .min(SLIDESHOW_INTERVAL_SEC.min)
    .max(SLIDESHOW_INTERVAL_SEC.max)
    .default(3),
  shuffle: z.boolean().default(false),
  repeat: z.boolean().default(false),
  transition: z.enum(["fade", "slide", "zoom"]).default("fade"),
});

export type SettingsValues = z.infer<typeof settingsSchema>;

export interface Settings extends Persisted<SettingsValues> {
  updateSettings: (changes: Partial<SettingsValues>) => void;
}

export function createSettings(dependencies: PersistenceDependencies): Settings {
  const { setValue, ...persisted } = createPersistedValue(dependencies, {
    key: "settings",
    label: "Settings",
    defaultValue: settingsSchema.parse({}),
    schema: settingsSchema,
  });
  return {
    ...persisted,
    updateSettings: (changes) => setValue({ ...persisted.store.getState(), ...changes }),
  };
}
