import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { MediaRef } from "../../device/media";
import type { Unsubscribe } from "../../device/system";
import { coalesceRuns } from "../async/coalesce";
import { createSerialQueue } from "../async/serial-queue";
import type { CoreServices } from "../core-services";
import type { ReadonlyStore } from "../store";
import type { AssetGroup } from "./asset-groups";
import { sumReclaimableBytes } from "./reclaimable-bytes";
import type { ReclaimableBytes } from "./reclaimable-bytes";
import { createGroupReview } from "./review/group-review";
import type { GroupReview } from "./review/group-review";
import { collectFileResults, isFullyCompared } from "./scan/file-results";
import type { FileResults } from "./scan/file-results";
import { scanFiles } from "./scan/file-scan";
import { createScan } from "./scan/scan";
import type { Scan } from "./scan/scan";
import { collectSimilarGroups } from "./similar/similar-groups";
import { scanPhotos } from "./similar/similar-scan";

/** The state of one visit to the Cleaner. Only the caches and the scan jobs outlast it. */
export interface Cleaner {
  /** Finds duplicates, large files and screenshots. */
  fileScan: Scan<FileResults>;
  /** Runs only when asked. */
  similarScan: Scan<readonly AssetGroup[]>;
  duplicateReview: GroupReview;
  similarReview: GroupReview;
  /** Null until the file scan has results. */
  reclaimableBytes: ReadonlyStore<ReclaimableBytes | null>;
  /**
   * Synchronizes both scans now and after every change of the library or Trash. Resolves when the
   * first synchronization ends.
   */
  open: () => Promise<void>;
  /** Suspends both scans, so that they do not compete with browsing. */
  close: () => Promise<void>;
}

export function createCleaner(core: CoreServices): Cleaner {
  const locatedAssets = new WeakSet<MediaRef>();
  // Concurrent collections would double each time slice and delay the first results.
  const enqueueCollection = createSerialQueue();

  const fileScan = createScan<FileResults>(core, {
    storageKey: "file-scan",
    isAutomatic: true,
    fillCaches: (assets, context) => scanFiles(core, assets, { ...context, locatedAssets }),
    collectResults: (assets, previous) =>
      enqueueCollection(() => collectFileResults(core, assets, previous)),
  });
  const similarScan = createScan<readonly AssetGroup[]>(core, {
    storageKey: "similar-scan",
    isAutomatic: false,
    fillCaches: (assets, context) => scanPhotos(core, assets, context),
    collectResults: (assets) => enqueueCollection(() => collectSimilarGroups(core, assets)),
  });
  const scans = [fileScan, similarScan];
  const { os } = core.device.system;
  const duplicateReview = createGroupReview((asset) => isFullyCompared(asset, os));
  const similarReview = createGroupReview(() => false);
  const reclaimableBytes = createStore<ReclaimableBytes | null>(() => null);
  let previousInputs: unknown[] = [];
  let unsubscribe: Unsubscribe | undefined;

  const refreshTotals = coalesceRuns(async () => {
    await core.device.system.yieldToEventLoop();
    const fileResults = fileScan.results.getState();
    const similarGroups = similarScan.results.getState() ?? [];
    if (!fileResults) return;
    reclaimableBytes.setState(await sumReclaimableBytes(core, fileResults, similarGroups), true);
  });

  fileScan.results.subscribe((results) => {
    duplicateReview.setGroups(results?.duplicateGroups ?? []);
    void refreshTotals();
  });
  similarScan.results.subscribe((groups) => {
    similarReview.setGroups(groups ?? []);
    void refreshTotals();
  });

  async function synchronizeIfChanged(): Promise<void> {
    const { assets, deviceAlbums, listingStatus } = core.library.store.getState();
    const inputs = [assets, deviceAlbums, listingStatus, core.trash.store.getState()];
    if (shallow(inputs, previousInputs)) return;
    previousInputs = inputs;
    await Promise.all(scans.map((scan) => scan.synchronize()));
  }

  return {
    fileScan,
    similarScan,
    duplicateReview,
    similarReview,
    reclaimableBytes,
    open() {
      previousInputs = [];
      unsubscribe = core.assetLists.subscribe(() => void synchronizeIfChanged());
      return synchronizeIfChanged();
    },
    async close() {
      unsubscribe?.();
      await Promise.all(scans.map((scan) => scan.suspend()));
    },
  };
}
