import { formatNumber } from "../format/quantities";

export interface ImportCounts {
  restoredCount: number;
  /** Items that the destination had already. */
  skippedCount: number;
  damagedCount: number;
}

/** "12 restored, 3 skipped, 0 damaged" */
export function describeImportCounts(counts: ImportCounts): string {
  const restored = `${formatNumber(counts.restoredCount)} restored`;
  const skipped = `${formatNumber(counts.skippedCount)} skipped`;
  return `${restored}, ${skipped}, ${formatNumber(counts.damagedCount)} damaged`;
}
