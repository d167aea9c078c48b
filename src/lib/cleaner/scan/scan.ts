import { createStore } from "zustand/vanilla";

import type { MediaRef } from "../../../device/media";
import { isCancellation, throwIfCancelled } from "../../async/cancellation";
import { coalesceRuns } from "../../async/coalesce";
import { filterInSlices } from "../../async/sliced-loop";
import type { CoreServices } from "../../core-services";
import { createPersistedValue } from "../../storage/persisted-value";
import type { ReadonlyStore } from "../../store";
import { IDLE_JOB, scanJobSchema } from "./scan-job";
import type { ScanJob, ScanProgress } from "./scan-job";

const CHECKPOINT_INTERVAL_MS = 250;
/** Collecting results visits the whole library, so a scan reads this many times as long between. */
const READ_TO_COLLECT_RATIO = 10;

export interface ScanContext {
  signal: AbortSignal;
  /** Assets that could not be read. Only a new scan retries them. */
  skippedAssets: WeakSet<MediaRef>;
  /** Await it after each read. It saves a checkpoint when due, and rejects after a pause. */
  reportProgress: (progress: ScanProgress) => Promise<void>;
}

/** The caches hold all of a scan's state, so running it again resumes it. */
interface ScanOptions<Results> {
  storageKey: string;
  /** Whether `synchronize` scans without a call to `start`, unless the scan is paused. */
  isAutomatic: boolean;
  /** Reads and caches whatever is missing for `assets`. Resolves to those that it covers. */
  fillCaches: (assets: readonly MediaRef[], context: ScanContext) => Promise<readonly MediaRef[]>;
  /** Loads the caches and derives the results from them. Reads no library file. */
  collectResults: (assets: readonly MediaRef[], previous: Results | null) => Promise<Results>;
}

export interface Scan<Results = unknown> {
  job: ReadonlyStore<ScanJob>;
  /** Covers only assets outside Trash. Null until `job` and the caches are loaded. */
  results: ReadonlyStore<Results | null>;
  /** Refreshes `results`, then continues an interrupted or automatic scan. Never rejects. */
  synchronize: () => Promise<void>;
  /** Starts or resumes, and resolves when the scan has ended or paused. Never rejects. */
  start: () => Promise<void>;
  /** Stops until the next `start`, even across a restart. */
  pause: () => void;
  /** Stops until the next `synchronize`. Resolves once the last checkpoint is stored. */
  suspend: () => Promise<void>;
}

export function createScan<Results>(
  core: CoreServices,
  { storageKey, isAutomatic, fillCaches, collectResults }: ScanOptions<Results>,
): Scan<Results> {
  const { library, assetLists, assetCaches } = core;
  const { system } = core.device;
  const job = createPersistedValue(core, {
    key: storageKey,
    label: null,
    defaultValue: IDLE_JOB,
    schema: scanJobSchema,
  });
  const results = createStore<Results | null>(() => null);
  let jobLoading: Promise<void> | undefined;
  let controller = new AbortController();
  let skippedAssets = new WeakSet<MediaRef>();
  let isReading = false;
  let isSuspended = false;
  let nextCheckpointTime = 0;
  let nextCollectionTime = 0;

  function loadJob(): Promise<void> {
    return (jobLoading ??= job.load());
  }

  function getStatus(): ScanJob["status"] {
    return job.store.getState().status;
  }

  function updateJob(changes: Partial<ScanJob>): void {
    job.setValue({ ...job.store.getState(), ...changes });
  }

  function beginJob(): void {
    skippedAssets = new WeakSet();
    updateJob({ ...IDLE_JOB, status: "running", startedAt: system.getCurrentTime() });
  }

  const refreshResults = coalesceRuns(async () => {
    const startTime = system.getMonotonicTime();
    const latestResults = await collectResults(assetLists.getVisibleAssets(), results.getState());
    // Subscribers lay out every group, which takes a time slice of its own.
    await system.yieldToEventLoop();
    results.setState(latestResults, true);
    const endTime = system.getMonotonicTime();
    nextCollectionTime = endTime + READ_TO_COLLECT_RATIO * (endTime - startTime);
  });

  async function saveCheckpoint(progress: ScanProgress): Promise<void> {
    updateJob({ ...progress, status: "running" });
    await assetCaches.flush();
    if (system.getMonotonicTime() >= nextCollectionTime) await refreshResults();
    nextCheckpointTime = system.getMonotonicTime() + CHECKPOINT_INTERVAL_MS;
  }

  async function readAssets(): Promise<void> {
    controller = new AbortController();
    // A finished scan that only catches up with a few new assets never shows as running.
    const delayMs = getStatus() === "done" ? CHECKPOINT_INTERVAL_MS : 0;
    nextCheckpointTime = system.getMonotonicTime() + delayMs;
    let progress: ScanProgress | undefined;
    const context: ScanContext = {
      signal: controller.signal,
      skippedAssets,
      async reportProgress(latestProgress) {
        progress = latestProgress;
        throwIfCancelled(context.signal);
        if (system.getMonotonicTime() >= nextCheckpointTime) await saveCheckpoint(progress);
      },
    };

    try {
      const assets = await fillCaches(assetLists.getVisibleAssets(), context).finally(async () => {
        await assetCaches.flush();
        if (progress && !isSuspended) await refreshResults();
      });
      const skipped = await filterInSlices(system, assets, (asset) => skippedAssets.has(asset));
      const total = assets.length;
      updateJob({ status: "done", processed: total, total, skipped: skipped.length });
    } catch (error) {
      if (!isCancellation(error)) throw error;
      updateJob({ ...progress });
    }
  }

  function shouldRead(): boolean {
    if (isSuspended || library.store.getState().listingStatus === "loading") return false;
    return getStatus() === "running" || (isAutomatic && getStatus() !== "paused");
  }

  const runPass = coalesceRuns(async () => {
    if (isSuspended) return;
    await loadJob();
    if (isAutomatic && getStatus() === "idle") beginJob();
    try {
      await refreshResults();
      isReading = shouldRead();
      if (isReading) await readAssets();
    } catch {
      updateJob({ status: "failed" });
    }
    isReading = false;
    await Promise.allSettled([job.flush()]);
  });

  return {
    job: job.store,
    results,
    async synchronize() {
      isSuspended = false;
      // A running pass delays the next one, but the results must follow the library at once.
      await Promise.allSettled(isReading ? [runPass(), refreshResults()] : [runPass()]);
    },
    async start() {
      await loadJob();
      if (getStatus() === "paused") {
        updateJob({ status: "running" });
      } else {
        beginJob();
        // Android reports no edits, so only a new listing shows which cached values are void.
        await library.refreshAssets();
      }
      await runPass();
    },
    pause() {
      controller.abort();
      updateJob({ status: "paused" });
    },
    suspend() {
      isSuspended = true;
      controller.abort();
      return runPass();
    },
  };
}
