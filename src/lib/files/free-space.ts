import { CodedError } from "../../device/errors";
import type { FileSystem } from "../../device/files";
import { isCancellation } from "../async/cancellation";
import { formatBytes } from "../format/quantities";

/** Android reports space that apps cannot use, and stored values need room too. */
const RESERVED_BYTES = 50_000_000;

export class LowStorageError extends CodedError {
  readonly missingBytes: number;

  constructor(missingBytes: number) {
    super("LOW_STORAGE", `The operation needs ${missingBytes} more bytes of free space.`);
    this.missingBytes = missingBytes;
  }
}

/** Resolves to the free space less a safety margin. The result can be negative. */
export async function getUsableBytes(files: FileSystem): Promise<number> {
  return (await files.getFreeBytes()) - RESERVED_BYTES;
}

/** Rejects with `LowStorageError` unless `requiredBytes` are usable. */
export async function assertFreeSpace(files: FileSystem, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes - (await getUsableBytes(files));
  if (missingBytes > 0) throw new LowStorageError(missingBytes);
}

/**
 * Runs `task` if `requiredBytes` are usable. A write to a full disk has no error code of its own,
 * so a failure checks the space again and becomes a `LowStorageError` when that is the cause.
 */
export async function runWithFreeSpace<Result>(
  files: FileSystem,
  requiredBytes: number,
  task: () => Promise<Result>,
): Promise<Result> {
  await assertFreeSpace(files, requiredBytes);
  try {
    return await task();
  } catch (error) {
    if (!isCancellation(error)) await assertFreeSpace(files, requiredBytes);
    throw error;
  }
}

export function describeLowStorage({ missingBytes }: LowStorageError): string {
  return `Not enough storage. Free ${formatBytes(missingBytes)} and try again.`;
}
