import type { ReactElement } from "react";

import type { PanelProps } from "./panel-props";

const MEGABYTE = 1_000_000;
const FREE_SPACE_PRESETS = [
  ["Fill the disk", 0],
  ["Leave 5 MB", 5 * MEGABYTE],
  ["Free the disk", null],
] as const;

export function DiskSection({ callHost, snapshot }: PanelProps): ReactElement {
  return (
    <fieldset>
      <legend>Disk</legend>
      <p>{Math.round(snapshot.freeBytes / MEGABYTE).toLocaleString()} MB free</p>
      {FREE_SPACE_PRESETS.map(([label, freeBytes]) => (
        <button key={label} type="button" onClick={() => void callHost("setFreeBytes", freeBytes)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
