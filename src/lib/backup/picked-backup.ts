import type { Device } from "../../device/device";
import type { PickedFile } from "../../device/sharing";
import { joinUri } from "../../device/uri";
import { isCancellation, throwIfCancelled } from "../async/cancellation";
import type { CoreServices } from "../core-services";
import type { JobContext } from "../feedback/status";
import { getUsableBytes, LowStorageError } from "../files/free-space";
import { runWithBackupFile } from "./backup-file";
import { BackupError } from "./format/backup-error";
import { getDecodedBytes } from "./format/base64-stream";

export const COPY_PROGRESS_TEXT = "Opening the file";
const POLL_INTERVAL_MS = 250;

/** A copy in the cache of a picked file whose header is valid. */
export interface PickedBackup {
  uri: string;
  filename: string;
  sizeBytes: number;
  /** Deletes the copy. Never rejects. */
  release: () => Promise<void>;
}

/** Rejects unless the copy fits. The missing space includes that of the restored items. */
async function assertCopyFits({ files }: Device, sizeBytes: number): Promise<void> {
  const missingBytes = sizeBytes - (await getUsableBytes(files));
  if (missingBytes > 0) throw new LowStorageError(missingBytes + getDecodedBytes(sizeBytes));
}

/** The native copy has no progress and cannot be interrupted, so it is polled or abandoned. */
async function copyWithProgress(
  { files, sharing }: Device,
  file: PickedFile,
  destinationUri: string,
  { signal, reportProgress }: JobContext,
): Promise<void> {
  const copy = sharing.importPickedFile(file, destinationUri).then(() => true);
  for (;;) {
    const timeout = new Promise((resolve) => setTimeout(() => resolve(false), POLL_INTERVAL_MS));
    if (await Promise.race([copy, timeout])) return;
    throwIfCancelled(signal);
    const copiedBytes = (await files.getFileSize(destinationUri)) ?? 0;
    if (file.sizeBytes) reportProgress(COPY_PROGRESS_TEXT, copiedBytes / file.sizeBytes);
  }
}

/**
 * Copies `file` to the cache, because Android can close a picked document's handle in mid-read.
 * Rejects with `BackupError` when its header is invalid. A failure leaves no copy.
 */
export async function copyPickedBackup(
  { device, temporaryFiles }: CoreServices,
  file: PickedFile,
  context: JobContext,
): Promise<PickedBackup> {
  // The iOS picker has made its copy already, and moving that one takes no space.
  if (device.system.os === "android") await assertCopyFits(device, file.sizeBytes ?? 0);
  const { uri: directoryUri, release } = await temporaryFiles.createWorkDirectory();
  const uri = joinUri(directoryUri, "backup.json");
  try {
    await copyWithProgress(device, file, uri, context);
    const sizeBytes = await runWithBackupFile(device, uri, context, async (_, size) => size);
    return { uri, filename: file.name, sizeBytes, release };
  } catch (error) {
    await release();
    const isCauseKnown = error instanceof BackupError || isCancellation(error);
    if (!isCauseKnown) await assertCopyFits(device, file.sizeBytes ?? 0);
    throw error;
  }
}
