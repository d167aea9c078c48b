import type { Device } from "../../device/device";
import { throwIfCancelled } from "../async/cancellation";
import { createTimeSlicer } from "../async/time-slice";
import { runWithReader } from "../files/file-io";
import type { StreamOptions } from "../files/file-io";
import { openBackup } from "./format/backup-reader";
import type { OpenedBackup } from "./format/backup-reader";

/** Opens a backup for `task`. Reading yields to the event loop and honors `signal`. */
export function runWithBackupFile<Result>(
  device: Device,
  fileUri: string,
  { signal, onBytesProcessed }: StreamOptions,
  task: (backup: OpenedBackup, sizeBytes: number) => Promise<Result>,
): Promise<Result> {
  return runWithReader(device.files, fileUri, async (reader) => {
    const yieldIfDue = createTimeSlicer(device.system);
    let offset = 0;
    const backup = await openBackup(device, async (maxByteCount) => {
      await yieldIfDue();
      throwIfCancelled(signal);
      const chunk = await reader.read(offset, maxByteCount);
      offset += chunk.length;
      onBytesProcessed?.(chunk.length);
      return chunk;
    });
    return task(backup, reader.sizeBytes);
  });
}
