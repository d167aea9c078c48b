import type { JobContext } from "../feedback/status";
import type { StreamOptions } from "../files/file-io";
import { formatCountOfTotal } from "../format/quantities";

/** Each byte is streamed once to copy it and once to verify the copy. */
const PASS_COUNT = 2;

export interface TransferProgress extends Required<StreamOptions> {
  startNextItem: () => void;
}

/** Reports "`verb` 3 of 12", with a fraction measured in bytes. */
export function trackTransfer(
  { signal, reportProgress }: JobContext,
  verb: string,
  itemCount: number,
  totalBytes: number,
): TransferProgress {
  let itemNumber = 0;
  let processedBytes = 0;
  let text = verb;

  function addBytes(byteCount: number): void {
    processedBytes += byteCount;
    reportProgress(text, Math.min(1, processedBytes / Math.max(1, PASS_COUNT * totalBytes)));
  }

  return {
    signal,
    onBytesProcessed: addBytes,
    startNextItem() {
      itemNumber += 1;
      text = `${verb} ${formatCountOfTotal(itemNumber, itemCount)}`;
      addBytes(0);
    },
  };
}
