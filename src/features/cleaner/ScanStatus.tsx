import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../kit/controls/Button";
import { ProgressBar } from "../../kit/controls/ProgressBar";
import { useServices } from "../../kit/hooks/use-services";
import { SummaryBar } from "../../kit/layout/SummaryBar";
import { space } from "../../kit/theme/metrics";
import type { Scan } from "../../lib/cleaner/scan/scan";
import { describeScanJob } from "../../lib/cleaner/scan/scan-job";

const BUTTON_LABELS = {
  running: "Pause",
  paused: "Resume",
  done: "Scan again",
  failed: "Try again",
};

/** The progress of a scan, with the button that pauses, resumes or repeats it. */
export function ScanStatus({ scan, noun }: { scan: Scan; noun: string }): ReactNode {
  const { os } = useServices().device.system;
  const job = useStore(scan.job);
  if (job.status === "idle") return null;
  return (
    <View>
      <SummaryBar text={describeScanJob(job, noun, os)} isLive={job.status !== "running"}>
        <Button
          variant="bare"
          label={BUTTON_LABELS[job.status]}
          onPress={job.status === "running" ? scan.pause : () => void scan.start()}
        />
      </SummaryBar>
      {(job.status === "running" || job.status === "paused") && (
        <View style={styles.progress}>
          <ProgressBar label="Scan progress" fraction={job.processed / job.total} />
        </View>
      )}
    </View>
  );
}

// The bar takes no height, so the tiles do not move under a finger when the scan ends.
const styles = StyleSheet.create({
  progress: { position: "absolute", bottom: 0, start: space.page, end: space.page },
});
