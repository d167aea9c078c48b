import { hasErrorCode } from "../../device/errors";
import type { CoreServices } from "../core-services";
import { assertFreeSpace } from "../files/free-space";
import { formatBytes } from "../format/quantities";
import type { StagedBackup } from "./stage-backup";

const BACKUP_MIME_TYPE = "application/json";

/** Resolves to true when a copy of the right size is in a directory that the owner picked. */
export async function copyBackupToDirectory(
  { device, status }: CoreServices,
  { uri, sizeBytes }: StagedBackup,
): Promise<boolean> {
  const directoryUri = await device.sharing.pickDirectory();
  if (directoryUri === null) return false;
  try {
    const copySizeBytes = await status.runJob(
      `Copying ${formatBytes(sizeBytes)} to the folder`,
      () => device.sharing.copyToPickedDirectory(uri, directoryUri),
      { isCancellable: false },
    );
    if (copySizeBytes === sizeBytes) return true;
    status.showError("The copy in that folder looks incomplete. Save to another folder.");
    return false;
  } catch (error) {
    if (hasErrorCode(error, "FILE_EXISTS")) {
      status.showError("That folder already has a file with this name. Choose another.");
      return false;
    }
    // The directory may be on another volume, so the free space is checked only after a failure.
    await assertFreeSpace(device.files, sizeBytes);
    throw error;
  }
}

/** The share sheet reports no outcome, so this resolves to the owner's answer. */
export async function shareBackupFile(
  { device, dialogs }: CoreServices,
  { uri }: StagedBackup,
): Promise<boolean> {
  await device.sharing.shareFiles([{ uri, mimeType: BACKUP_MIME_TYPE }]);
  const isSaved = await dialogs.requestChoice({
    title: "Was the backup saved?",
    message: "Glassine can't tell. Check that the other app has the whole file before you answer.",
    choices: [
      { label: "Not saved", variant: "bare", value: false },
      { label: "It was saved", variant: "filled", value: true },
    ],
  });
  return isSaved === true;
}
