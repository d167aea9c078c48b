import { hasErrorCode } from "../../device/errors";
import { describeLowStorage, LowStorageError } from "../files/free-space";
import { formatNumber } from "../format/quantities";
import { MAX_SIDE_PIXELS, MEGAPIXEL_LIMIT } from "./source-photo";

const MESSAGES_BY_CODE = {
  PHOTO_TOO_LARGE: `This photo is too large. Choose one under ${MEGAPIXEL_LIMIT} megapixels.`,
  PHOTO_TOO_LONG: `This photo is too long. Choose one under ${formatNumber(MAX_SIDE_PIXELS)} pixels a side.`,
  PHOTO_CHANGED: "Another app changed the original. Open it and edit it again.",
  ASSET_IN_CLOUD: "This photo is only in iCloud. Download it in Photos first.",
};

/** Returns the cause and the remedy for the user, or null when the cause is unknown. */
export function describeFailure(error: unknown): string | null {
  if (error instanceof LowStorageError) return describeLowStorage(error);
  const match = Object.entries(MESSAGES_BY_CODE).find(([code]) => hasErrorCode(error, code));
  return match?.[1] ?? null;
}
