import { CodedError, hasErrorCode } from "../../device/errors";

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CodedError("CANCELLED", "The operation's signal was aborted.");
}

export function isCancellation(error: unknown): boolean {
  return hasErrorCode(error, "CANCELLED");
}
