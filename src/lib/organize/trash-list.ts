import type { MediaRef } from "../../device/media";
import type { CoreServices } from "../core-services";
import { countCalendarDays } from "../format/calendar";
import { formatCount } from "../format/quantities";
import type { TrashTimes } from "./trash";

/** Most recently trashed first. Assets that were trashed together keep their order. */
export function sortByTrashTime(assets: readonly MediaRef[], trashTimes: TrashTimes): MediaRef[] {
  return assets
    .map((asset) => ({ asset, trashTime: trashTimes.get(asset.id) ?? 0 }))
    .sort((first, second) => second.trashTime - first.trashTime)
    .map(({ asset }) => asset);
}

/** "Today", "1 day ago", "30 days ago". A clock that was set back gives "Today". */
export function formatTrashAge(trashTime: number, now: number): string {
  const dayCount = countCalendarDays(trashTime, now);
  return dayCount <= 0 ? "Today" : `${formatCount(dayCount, "day")} ago`;
}

export function restoreFromTrash(
  { status, trash }: Pick<CoreServices, "status" | "trash">,
  assetIds: readonly string[],
): void {
  trash.restoreAssets(assetIds);
  status.showMessage(`${formatCount(assetIds.length)} restored`);
}
