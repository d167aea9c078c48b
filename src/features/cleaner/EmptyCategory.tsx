import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "../../kit/controls/Button";
import { GridPlaceholder } from "../../kit/grid/GridPlaceholder";
import { EmptyState } from "../../kit/layout/EmptyState";
import type { CleanerCategory } from "../../lib/cleaner/reclaimable-bytes";
import type { Scan } from "../../lib/cleaner/scan/scan";

const CATEGORY_TEXTS = {
  duplicates: {
    icon: "copy-outline",
    plural: "duplicates",
    message: "Exact copies appear here. Try Similar for bursts and resized copies.",
  },
  similar: {
    icon: "albums-outline",
    plural: "similar photos",
    message: "Scan again after you take or receive more photos.",
  },
  largeFiles: {
    icon: "film-outline",
    plural: "large files",
    message: "Videos from 50 MB and photos from 10 MB appear here.",
  },
  screenshots: {
    icon: "phone-portrait-outline",
    plural: "screenshots",
    message: "Screenshots you take appear here, ready to clear out.",
  },
} as const;

/** Explains why a tab has no results, which depends on the state of its scan. */
export function EmptyCategory({
  category,
  scan,
}: {
  category: CleanerCategory;
  scan: Scan;
}): ReactNode {
  const status = useStore(scan.job, (job) => job.status);
  const isLoading = useStore(scan.results, (results) => results === null);
  const { icon, plural, message } = CATEGORY_TEXTS[category];

  if (isLoading && status !== "failed") return <GridPlaceholder />;
  switch (status) {
    case "idle":
      return (
        <EmptyState
          icon={icon}
          title={`Find ${plural}`}
          message="Glassine groups bursts and resized copies, and suggests the best of each."
        >
          <Button variant="filled" label="Scan photos" onPress={() => void scan.start()} />
        </EmptyState>
      );
    case "running":
      return (
        <EmptyState
          icon={icon}
          title={`Looking for ${plural}`}
          message="They appear here as the scan finds them."
        />
      );
    case "paused":
    case "failed":
      return (
        <EmptyState
          icon={icon}
          title={`No ${plural} so far`}
          message="Continue the scan to check the remaining items."
        />
      );
    case "done":
      return <EmptyState icon={icon} title={`No ${plural}`} message={message} />;
  }
}
