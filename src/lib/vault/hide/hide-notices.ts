import type { Device } from "../../../device/device";
import { formatCount } from "../../format/quantities";
import { isLivePhoto } from "./hide-plan";
import type { HidePlan } from "./hide-plan";

const FIRST_HIDE_NOTICE =
  "Hidden items are encrypted and exist only on this phone. Uninstalling Glassine or clearing " +
  "its data destroys the vault, so export a backup first.";
const DEVICE_ALBUM_NOTICE =
  "Unhidden items return to the albums you made in Glassine, but not to your phone's own albums.";
const LOCATION_NOTICE =
  "Android is withholding photo locations from Glassine, so any saved location will be lost. " +
  "To keep it, allow all photo access in system Settings first.";
/** No iOS API that the app can call reports which assets have these parts. */
const IOS_RENDITION_NOTICE =
  "The vault keeps each item as it looks now. Edit history, the second file of a RAW pair and " +
  "extra burst frames will be lost.";

/** Resolves to the paragraphs that the owner confirms before anything is encrypted or deleted. */
export async function listHideNotices(
  { media, system }: Device,
  { plannedAssets, cloudOnlyCount }: HidePlan,
  isFirstHide: boolean,
): Promise<string[]> {
  const livePhotoCount = plannedAssets.filter(({ asset }) => isLivePhoto(asset)).length;
  const notices: string[] = [];
  if (isFirstHide) notices.push(FIRST_HIDE_NOTICE, DEVICE_ALBUM_NOTICE);
  if (!(await media.hasLocationAccess())) notices.push(LOCATION_NOTICE);
  if (system.os === "ios") notices.push(IOS_RENDITION_NOTICE);
  if (livePhotoCount > 0) {
    const subject = formatCount(livePhotoCount, "Live Photo");
    notices.push(`${subject} will come back as a separate photo and video when unhidden.`);
  }
  if (cloudOnlyCount > 0) {
    notices.push(`${formatCount(cloudOnlyCount)} stored only in iCloud will stay in your library.`);
  }
  return notices;
}
