import type { MediaRef } from "../../../device/media";
import { joinUri } from "../../../device/uri";
import { isCancellation, throwIfCancelled } from "../../async/cancellation";
import type { JobContext } from "../../feedback/status";
import { sanitizeFilename, splitFilename } from "../../files/filenames";
import { runWithFreeSpace } from "../../files/free-space";
import type { Services } from "../../services";
import { describeFailure } from "../describe-failure";
import type { Recipe } from "../recipe";
import { exportPhoto } from "./export-photo";

/** The BMP takes 3 bytes per pixel. It is deleted before the smaller JPEG files are written. */
const WORK_BYTES_PER_PIXEL = 4;
/** The share of the progress bar before the final encoding, which reports no progress. */
const RENDER_FRACTION = 0.95;
const PROGRESS_TEXT = "Saving a copy";
const MISSING_ORIGINAL_TEXT = "The original has left your library, so no copy was saved.";
const FAILURE_TEXT = "The copy wasn't saved. Your edits are kept for another try.";

interface SaveRequest {
  asset: MediaRef;
  recipe: Recipe;
  /** Called when the user presses View in the status line. */
  onView: (copy: MediaRef) => void;
}

async function createCopy(
  { device, library, temporaryFiles }: Services,
  { asset, recipe }: SaveRequest,
  { signal, reportProgress }: JobContext,
): Promise<MediaRef> {
  throwIfCancelled(signal);
  const { stem } = splitFilename(asset.filename);
  const filename = sanitizeFilename(`${stem}.jpg`, `_edit_${device.system.getCurrentTime()}`);
  const requiredBytes = recipe.crop.width * recipe.crop.height * WORK_BYTES_PER_PIXEL;

  async function exportAndImport(workDirectoryUri: string): Promise<MediaRef> {
    const destinationUri = joinUri(workDirectoryUri, filename);
    await exportPhoto(device, {
      asset,
      recipe,
      workDirectoryUri,
      destinationUri,
      signal,
      onProgress: (fraction) => reportProgress(PROGRESS_TEXT, fraction * RENDER_FRACTION),
    });
    throwIfCancelled(signal);
    return library.importFile(destinationUri, { filename, creationTime: asset.creationTime });
  }

  return runWithFreeSpace(device.files, requiredBytes, () =>
    temporaryFiles.runInWorkDirectory(exportAndImport),
  );
}

/**
 * Adds the edited photo to the library as a new asset, and reports in the status line. Resolves to
 * null after a failure or a cancellation, which keep the recipe in `unsavedEdits`.
 */
export async function saveCopy(services: Services, request: SaveRequest): Promise<MediaRef | null> {
  const { enqueueExport, keepAwake, library, status, unsavedEdits } = services;
  const { asset, recipe, onView } = request;
  unsavedEdits.discardRecipe(asset);
  const releaseKeepAwake = keepAwake.acquire();
  try {
    const copy = await status.runJob(PROGRESS_TEXT, (job) =>
      enqueueExport(() => createCopy(services, request, job)),
    );
    status.showMessage("Saved as a new copy", { label: "View", onPress: () => onView(copy) });
    return copy;
  } catch (error) {
    unsavedEdits.keepRecipe(asset, recipe);
    const retry = { label: "Try again", onPress: () => void saveCopy(services, request) };
    if (isCancellation(error)) status.showMessage("Saving canceled. Your edits are kept.", retry);
    else if (!library.getAsset(asset.id)) status.showError(MISSING_ORIGINAL_TEXT);
    else status.showError(describeFailure(error) ?? FAILURE_TEXT, retry);
    return null;
  } finally {
    releaseKeepAwake();
  }
}
