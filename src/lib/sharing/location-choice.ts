import type { Dialogs } from "../feedback/dialogs";
import { formatCount, formatNumber } from "../format/quantities";
import type { ExportedFile } from "./exported-file";
import type { StagingRequest } from "./stage-files";

const CANCEL = { label: "Cancel", variant: "bare", value: null } as const;

function describeLocations(files: readonly ExportedFile[]): string {
  const foundCount = files.filter((file) => file.location.presence === "found").length;
  if (files.length === 1) {
    const verb = foundCount > 0 ? "records" : "may record";
    return `This ${files[0]?.asset.mediaType} ${verb} where it was taken.`;
  }
  if (foundCount === 0) return "Some of these items may record where they were taken.";
  if (foundCount === 1) return "1 of these items records where it was taken.";
  return `${formatNumber(foundCount)} of these items record where they were taken.`;
}

function describeUnsupported(unsupportedCount: number, fileCount: number): string {
  if (unsupportedCount === 0) return "Anyone you share with could see that.";
  if (unsupportedCount === fileCount) return "Glassine can't remove that from this kind of video.";
  const videoCount = formatCount(unsupportedCount, "video");
  const pronoun = unsupportedCount === 1 ? "it" : "them";
  return `Location can't be removed from ${videoCount}, so sharing without location leaves ${pronoun} out.`;
}

/**
 * Asks whether to keep the location when any of `files` may have one. Resolves to the copies to
 * make, or to null when the user cancels. "Without location" omits files that cannot be cleaned.
 */
export async function requestLocationChoice(
  dialogs: Dialogs,
  files: readonly ExportedFile[],
): Promise<readonly StagingRequest[] | null> {
  const unchanged = files.map((file): StagingRequest => ({ file, removal: null }));
  if (files.every((file) => file.location.presence === "notFound")) return unchanged;

  const cleaned = files.flatMap((file): StagingRequest[] => {
    const { removal } = file.location;
    return removal.method === "unsupported" ? [] : [{ file, removal }];
  });
  const keep = { label: "Share with location", variant: "outlined", value: unchanged } as const;
  const remove = { label: "Share without location", variant: "filled", value: cleaned } as const;
  const unsupportedCount = files.length - cleaned.length;
  return dialogs.requestChoice<StagingRequest[] | null>({
    title: "Include location?",
    message: `${describeLocations(files)} ${describeUnsupported(unsupportedCount, files.length)}`,
    choices: cleaned.length > 0 ? [CANCEL, keep, remove] : [CANCEL, keep],
  });
}
