import { type ReactElement, useEffect, useState } from "react";

import type { PanelProps } from "./panel-props";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const TIME_STEPS = [
  ["+30 s", MINUTE_MS / 2],
  ["+5 min", 5 * MINUTE_MS],
  ["+1 day", 24 * HOUR_MS],
  ["+30 days", 30 * 24 * HOUR_MS],
] as const;

export function ClockSection({ callHost, snapshot }: PanelProps): ReactElement {
  const [realTime, setRealTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setRealTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const phoneTime = realTime + snapshot.wallClockOffsetMs;

  return (
    <fieldset>
      <legend>Clock</legend>
      <p>{new Date(phoneTime).toLocaleString([], { dateStyle: "medium", timeStyle: "medium" })}</p>
      {TIME_STEPS.map(([label, durationMs]) => (
        <button key={label} type="button" onClick={() => void callHost("advanceTime", durationMs)}>
          {label}
        </button>
      ))}
      <button type="button" onClick={() => void callHost("setWallClock", phoneTime - HOUR_MS)}>
        Set back 1 hour
      </button>
      <button type="button" onClick={() => void callHost("setWallClock", Date.now())}>
        Set to real time
      </button>
    </fieldset>
  );
}
