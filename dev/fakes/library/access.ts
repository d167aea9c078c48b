import { CodedError } from "../../../src/device/errors";
import type { AssetPageRequest, MediaAccess } from "../../../src/device/media";
import { createAssetUri, toThumbnailUri } from "../world/uris";
import type { World } from "../world/world";
import type { AssetRecord } from "./asset-record";

const MAX_PICKER_OPTIONS = 300;

export interface AccessOptions {
  /** The assets that are visible under "limited" access. */
  grantedIds?: readonly string[];
  /** Defaults to true on Android, and on iOS to whether the level is "undetermined". */
  canAskAgain?: boolean;
}

export function setAccess(
  world: World,
  level: MediaAccess["level"],
  options: AccessOptions = {},
): void {
  world.settings.update({
    accessLevel: level,
    grantedIds: options.grantedIds ?? [],
    canAskAgain: options.canAskAgain ?? (world.os === "android" || level === "undetermined"),
  });
  if (world.os === "ios" && level === "limited") world.events.emit("library");
}

/** Throws with code "ERR_PERMISSIONS" unless access is "full" or "limited". */
export function assertAccess({ settings }: World): void {
  const { accessLevel } = settings.values;
  if (accessLevel !== "full" && accessLevel !== "limited") {
    throw new CodedError("ERR_PERMISSIONS", `Media library access is "${accessLevel}"`);
  }
}

export function listVisibleRecords(
  world: World,
  order: AssetPageRequest["order"],
): readonly AssetRecord[] {
  assertAccess(world);
  const records = world.catalog.listRecords(order);
  if (world.settings.values.accessLevel === "full") return records;
  const grantedIds = new Set(world.settings.values.grantedIds);
  return records.filter(({ id }) => grantedIds.has(id));
}

export function findVisibleRecord(world: World, assetId: string): AssetRecord | undefined {
  const { accessLevel, grantedIds } = world.settings.values;
  const isGranted =
    accessLevel === "full" || (accessLevel === "limited" && grantedIds.includes(assetId));
  return isGranted ? world.catalog.findRecord(assetId) : undefined;
}

export function getVisibleRecord(world: World, assetId: string): AssetRecord {
  const record = findVisibleRecord(world, assetId);
  if (!record) throw new Error(`Asset ${assetId} is deleted or not granted`);
  return record;
}

/** Offers the newest assets and those already granted, and grants the user's selection. */
export async function showLimitedPicker(world: World): Promise<void> {
  const grantedIds = new Set(world.settings.values.grantedIds);
  const options = world.catalog
    .listRecords("creationTime")
    .filter(({ id }, index) => index < MAX_PICKER_OPTIONS || grantedIds.has(id))
    .map(({ id, filename, contentId, mediaType }) => ({
      id,
      label: filename,
      isSelected: grantedIds.has(id),
      thumbnailUri:
        mediaType === "photo" ? toThumbnailUri(createAssetUri(id, contentId)) : undefined,
    }));
  const message = "Select the photos and videos that Glassine can access.";
  const { button, selectedIds } = await world.prompts.showPrompt("selectPhotos", message, options);
  if (button === "Done") setAccess(world, "limited", { grantedIds: selectedIds });
}

/** Shows the permission prompt or the app's page in Settings. Android stops asking after two denials. */
export function showAccessPrompt(world: World, kind: "access" | "settings"): Promise<void> {
  const message =
    kind === "access"
      ? "Allow Glassine to access photos and videos on this device?"
      : "Settings: choose Glassine's access to photos and videos.";
  return world.lifecycle.runInterrupted(async () => {
    const { button } = await world.prompts.showPrompt(kind, message);
    if (button === "Allow all") setAccess(world, "full");
    if (button === "Select photos") await showLimitedPicker(world);
    if (button === "Don't allow") {
      const isFirstDenial = world.settings.values.accessLevel !== "denied";
      setAccess(world, "denied", { canAskAgain: world.os === "android" && isFirstDenial });
    }
  });
}
