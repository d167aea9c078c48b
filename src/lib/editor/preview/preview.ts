import { createStore } from "zustand/vanilla";

import { isCancellation } from "../../async/cancellation";
import { coalesceRuns } from "../../async/coalesce";
import type { CoreServices } from "../../core-services";
import type { ReadonlyStore } from "../../store";
import { areColorsEqual, FILTER_NAMES, NEUTRAL_COLOR } from "../color-matrix";
import type { ColorSettings, FilterName } from "../color-matrix";
import { areRectsEqual, getBounds } from "../geometry";
import type { Rect } from "../geometry";
import type { SourcePhoto } from "../source-photo";
import { createRegionCopy } from "./region-copy";
import type { PreviewFrame, RegionCopy } from "./region-copy";

/** A request that lasts this long is rendered at screen size. */
const DEBOUNCE_MS = 100;

interface PreviewRequest {
  region: Rect;
  color: ColorSettings;
  /** Also renders `filterFrames`, and decodes the pixels that the next color will need. */
  isEditingColor: boolean;
}

interface PreviewState {
  frame: PreviewFrame;
  /** A small frame for each filter, without adjustments. */
  filterFrames: Partial<Record<FilterName, PreviewFrame>>;
  /** "ready" means that all work for the latest request is done. */
  renderStatus: "rendering" | "ready" | "failed";
}

export interface Preview {
  store: ReadonlyStore<PreviewState>;
  /** The whole photo with no edits. */
  originalFrame: PreviewFrame;
  /** Publishes a draft frame at once, and a screen-sized one unless another request follows. */
  requestFrame: (request: PreviewRequest) => void;
  /** Resolves when rendering has stopped and its temporary files are deleted. */
  release: () => Promise<void>;
}

interface RenderJob extends PreviewRequest {
  resolution: "draft" | "screen";
  controller: AbortController;
}

/** The caller keeps `photo.image` alive until the preview is released. */
export async function createPreview(
  { device, temporaryFiles }: CoreServices,
  photo: SourcePhoto,
): Promise<Preview> {
  const wholeCopy = await temporaryFiles.runInWorkDirectory(() =>
    createRegionCopy(device, photo, getBounds(photo.image)),
  );
  const store = createStore<PreviewState>(() => ({
    frame: wholeCopy.neutralFrame,
    filterFrames: {},
    renderStatus: "ready",
  }));
  let croppedCopy: RegionCopy | undefined;
  let latestJob: RenderJob | undefined;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  /** The latest screen-sized frame, which a request that changes no pixel reuses. */
  let screenResult: { frame: PreviewFrame; color: ColorSettings } | undefined;

  async function loadRegionCopy(region: Rect): Promise<RegionCopy> {
    const existingCopy = [wholeCopy, croppedCopy].find(
      (copy) => copy && areRectsEqual(copy.neutralFrame.region, region),
    );
    if (existingCopy) return existingCopy;
    const previousCopy = croppedCopy;
    croppedCopy = await createRegionCopy(device, photo, region);
    await previousCopy?.release();
    return croppedCopy;
  }

  function findScreenFrame(copy: RegionCopy, { region, color }: RenderJob): PreviewFrame | null {
    if (areColorsEqual(color, NEUTRAL_COLOR)) return copy.neutralFrame;
    if (!screenResult || !areColorsEqual(screenResult.color, color)) return null;
    return areRectsEqual(screenResult.frame.region, region) ? screenResult.frame : null;
  }

  async function renderJob(job: RenderJob, workDirectoryUri: string): Promise<void> {
    const { region, color, resolution, isEditingColor, controller } = job;
    const copy = await loadRegionCopy(region);
    // A draft always finishes, or a slider that never rests would show no frame.
    const signal = resolution === "screen" ? controller.signal : undefined;
    const options = { workDirectoryUri, signal };
    const frame =
      findScreenFrame(copy, job) ?? (await copy.renderFrame({ resolution, color, ...options }));
    store.setState({ frame });
    if (resolution === "draft") return;
    screenResult = { frame, color };
    if (!isEditingColor) return;

    for (const filter of FILTER_NAMES) {
      const { filterFrames } = store.getState();
      if (filterFrames[filter]?.region === frame.region) continue;
      const filterFrame = await copy.renderFrame({
        resolution: "draft",
        color: { ...NEUTRAL_COLOR, filter },
        ...options,
      });
      store.setState({ filterFrames: { ...filterFrames, [filter]: filterFrame } });
    }
    await copy.preloadPixels(controller.signal);
  }

  const runLatestJob = coalesceRuns(async () => {
    const job = latestJob;
    if (!job) return;
    try {
      await temporaryFiles.runInWorkDirectory((directoryUri) => renderJob(job, directoryUri));
    } catch (error) {
      if (!isCancellation(error)) store.setState({ renderStatus: "failed" });
      return;
    }
    if (job !== latestJob) return;
    if (job.resolution === "screen") store.setState({ renderStatus: "ready" });
    else debounceTimer = setTimeout(() => startJob(job, "screen"), DEBOUNCE_MS);
  });

  function cancelJob(): void {
    clearTimeout(debounceTimer);
    latestJob?.controller.abort();
    latestJob = undefined;
  }

  function startJob(request: PreviewRequest, resolution: RenderJob["resolution"]): void {
    cancelJob();
    latestJob = { ...request, resolution, controller: new AbortController() };
    store.setState({ renderStatus: "rendering" });
    void runLatestJob();
  }

  return {
    store,
    originalFrame: wholeCopy.neutralFrame,
    requestFrame: (request) => startJob(request, "draft"),
    async release() {
      cancelJob();
      await runLatestJob();
      await Promise.all([wholeCopy.release(), croppedCopy?.release()]);
    },
  };
}
