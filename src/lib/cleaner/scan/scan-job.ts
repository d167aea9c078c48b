import * as z from "zod";

import type { OperatingSystem } from "../../../device/system";
import { formatCount, formatNumber } from "../../format/quantities";

export const scanJobSchema = z.object({
  status: z.enum(["idle", "running", "paused", "done", "failed"]),
  phase: z.enum(["measuring", "comparing"]),
  /** Counts the assets of `phase`, or every covered asset once `status` is "done". */
  processed: z.number(),
  total: z.number(),
  /** Assets that are unreadable, empty or only in iCloud. Set when the scan is done. */
  skipped: z.number(),
  startedAt: z.number(),
});

export type ScanJob = z.infer<typeof scanJobSchema>;

export type ScanProgress = Pick<ScanJob, "phase" | "processed" | "total">;

export const IDLE_JOB: ScanJob = {
  status: "idle",
  phase: "measuring",
  processed: 0,
  total: 0,
  skipped: 0,
  startedAt: 0,
};

const PHASE_LABELS = { measuring: "Measuring", comparing: "Comparing" };
const SKIP_REASONS = { android: "empty or unreadable", ios: "unreadable or only in iCloud" };

/** `noun` is the singular of what the scan counts, such as "photo". */
export function describeScanJob(job: ScanJob, noun: string, os: OperatingSystem): string {
  const { status, phase, processed, total, skipped } = job;
  const position = `${formatNumber(processed)} of ${formatCount(total, noun)}`;
  switch (status) {
    case "idle":
    case "running":
      return total === 0 ? "Starting the scan" : `${PHASE_LABELS[phase]} ${position}`;
    case "paused":
      return total === 0 ? "Paused" : `Paused at ${position}`;
    case "failed":
      return "The scan stopped. Check that storage isn't full, then try again.";
    case "done": {
      const skipNote =
        skipped > 0 ? `, ${formatNumber(skipped)} skipped (${SKIP_REASONS[os]})` : "";
      return `${formatCount(total - skipped, noun)} checked${skipNote}`;
    }
  }
}
