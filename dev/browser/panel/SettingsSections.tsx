import type { ReactElement } from "react";

import type { PanelProps } from "./panel-props";
import { SelectField } from "./SelectField";

const ACCESS_OPTIONS = [
  ["undetermined", "Not asked yet"],
  ["full", "All photos"],
  ["limited", "Selected photos"],
  ["denied", "Denied"],
] as const;

const SECURITY_OPTIONS = [
  ["strongBiometric", "Passcode and fingerprint"],
  ["weakBiometric", "Passcode and weak face unlock"],
  ["passcode", "Passcode only"],
  ["none", "None"],
] as const;

export function SettingsSections({ callHost, snapshot }: PanelProps): ReactElement {
  return (
    <>
      <fieldset>
        <legend>Permissions</legend>
        <SelectField
          label="Photo access"
          value={snapshot.accessLevel}
          options={ACCESS_OPTIONS}
          onChange={(level) => void callHost("setAccessLevel", level)}
        />
        {snapshot.os === "android" && (
          <>
            <label className="dev-checkbox">
              <input
                type="checkbox"
                checked={snapshot.hasLocationAccess}
                onChange={(event) => void callHost("setLocationAccess", event.target.checked)}
              />
              Access to photo locations
            </label>
            <label className="dev-checkbox">
              <input
                type="checkbox"
                checked={snapshot.hasDeletePrompt}
                onChange={(event) => void callHost("setDeletePrompt", event.target.checked)}
              />
              System asks before deleting
            </label>
          </>
        )}
      </fieldset>
      <fieldset>
        <legend>Security</legend>
        <SelectField
          label="Screen lock"
          value={snapshot.securityLevel}
          options={SECURITY_OPTIONS}
          onChange={(level) => void callHost("setSecurityLevel", level)}
        />
        <button type="button" onClick={() => void callHost("addFingerprint")}>
          Add a fingerprint
        </button>
      </fieldset>
    </>
  );
}
