import path from "node:path";

import type { SecurityLevel } from "../../../src/device/authenticator";
import type { MediaAccess } from "../../../src/device/media";
import { readJsonFile, writeJsonFile } from "./json-file";

interface SettingValues {
  accessLevel: MediaAccess["level"];
  canAskAgain: boolean;
  /** The assets that are visible under "limited" access. */
  grantedIds: readonly string[];
  hasLocationAccess: boolean;
  hasDeletePrompt: boolean;
  securityLevel: SecurityLevel;
  /** Incremented whenever the enrolled biometrics change. */
  biometricGeneration: number;
  wallClockOffsetMs: number;
  monotonicOffsetMs: number;
}

const DEFAULT_VALUES: SettingValues = {
  accessLevel: "undetermined",
  canAskAgain: true,
  grantedIds: [],
  hasLocationAccess: true,
  hasDeletePrompt: true,
  securityLevel: "strongBiometric",
  biometricGeneration: 0,
  wallClockOffsetMs: 0,
  monotonicOffsetMs: 0,
};

/** The operating system's settings, persisted in the state directory. */
export class PhoneSettings {
  values: Readonly<SettingValues>;
  private readonly filePath: string;

  constructor(
    stateDirectory: string,
    private readonly onChange: () => void,
  ) {
    this.filePath = path.join(stateDirectory, "settings.json");
    this.values = readJsonFile(this.filePath, DEFAULT_VALUES);
  }

  update(changes: Partial<SettingValues>): void {
    this.values = { ...this.values, ...changes };
    writeJsonFile(this.filePath, this.values);
    this.onChange();
  }
}
