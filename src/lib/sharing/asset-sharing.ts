import { hasErrorCode } from "../../device/errors";
import type { MediaRef } from "../../device/media";
import type { SharedFile } from "../../device/sharing";
import { isCancellation, throwIfCancelled } from "../async/cancellation";
import { waitForForeground } from "../async/foreground";
import type { CoreServices } from "../core-services";
import type { JobContext } from "../feedback/status";
import { describeLowStorage, LowStorageError } from "../files/free-space";
import { formatCountOfTotal } from "../format/quantities";
import { getIds } from "../grid/media-item";
import { exportFile } from "./exported-file";
import type { ExportedFile } from "./exported-file";
import { requestLocationChoice } from "./location-choice";
import { stageFiles } from "./stage-files";

/** Android passes the URIs in one transaction, which is limited to 1 MB. */
const MAX_SHARE_COUNT = 500;

export interface AssetSharing {
  /** Resolves to whether the share sheet was shown. Failures are reported in the status line. */
  shareAssets: (assets: readonly MediaRef[]) => Promise<boolean>;
}

class UnreadableAssetError extends Error {
  readonly filename: string;

  constructor(asset: MediaRef, cause: unknown) {
    super(`Asset ${asset.id} could not be exported.`, { cause });
    this.filename = asset.filename;
  }
}

function describeFailure(error: unknown): string {
  if (error instanceof LowStorageError) return describeLowStorage(error);
  if (!(error instanceof UnreadableAssetError)) return "Nothing was shared. Try again.";
  return hasErrorCode(error.cause, "ASSET_IN_CLOUD")
    ? `${error.filename} is only in iCloud. Download it in Photos first.`
    : `${error.filename} couldn't be read, so nothing was shared.`;
}

async function exportFiles(
  { device }: CoreServices,
  assets: readonly MediaRef[],
  workDirectoryUri: string,
  { signal, reportProgress }: JobContext,
): Promise<ExportedFile[]> {
  const files: ExportedFile[] = [];
  for (const [index, asset] of assets.entries()) {
    const position = formatCountOfTotal(index + 1, assets.length);
    reportProgress(`Preparing ${position} to share`, index / assets.length);
    try {
      files.push(await exportFile(device, asset, workDirectoryUri, signal));
    } catch (error) {
      if (isCancellation(error) || error instanceof LowStorageError) throw error;
      throw new UnreadableAssetError(asset, error);
    }
    throwIfCancelled(signal);
  }
  return files;
}

/** Resolves to null when the user cancels the question about the location. */
function prepareCopies(
  core: CoreServices,
  assets: readonly MediaRef[],
  directoryUri: string,
): Promise<SharedFile[] | null> {
  const { device, dialogs, status, temporaryFiles } = core;
  return temporaryFiles.runInWorkDirectory(async (workDirectoryUri) => {
    const files = await status.runJob("Preparing to share", (job) =>
      exportFiles(core, assets, workDirectoryUri, job),
    );
    const requests = await requestLocationChoice(dialogs, files);
    if (!requests) return null;
    return status.runJob("Preparing to share", (job) =>
      stageFiles(device, requests, directoryUri, job),
    );
  });
}

async function showShareSheet(core: CoreServices, assets: readonly MediaRef[]): Promise<boolean> {
  const { files, sharing, system } = core.device;
  await core.sharedCopies.sweepShares();
  const directoryUri = await core.sharedCopies.reserveDirectory(getIds(assets));
  let areCopiesInUse = false;
  try {
    const copies = await prepareCopies(core, assets, directoryUri);
    if (!copies) return false;
    await waitForForeground(system);
    await sharing.shareFiles(copies);
    areCopiesInUse = system.os === "android";
    return true;
  } finally {
    if (!areCopiesInUse) await files.deleteEntry(directoryUri);
  }
}

export function createAssetSharing(core: CoreServices): AssetSharing {
  const { status } = core;
  let isSharing = false;
  return {
    async shareAssets(assets) {
      if (isSharing || assets.length === 0) return false;
      if (assets.length > MAX_SHARE_COUNT) {
        status.showError(`You can share up to ${MAX_SHARE_COUNT} items at once. Select fewer.`);
        return false;
      }
      isSharing = true;
      try {
        return await showShareSheet(core, assets);
      } catch (error) {
        if (!isCancellation(error)) status.showError(describeFailure(error));
        return false;
      } finally {
        isSharing = false;
      }
    },
  };
}
