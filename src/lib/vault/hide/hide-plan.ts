import type { Device } from "../../../device/device";
import type { MediaLibrary, MediaRef } from "../../../device/media";
import { throwIfCancelled } from "../../async/cancellation";
import { createTimeSlicer } from "../../async/time-slice";
import type { JobContext } from "../../feedback/status";

/** iOS reports no size for a Live Photo's clip before it is exported. */
const ESTIMATED_CLIP_BYTES = 5_000_000;

export interface PlannedAsset {
  asset: MediaRef;
  /** 0 when the library does not report it. */
  fileSizeBytes: number;
  /** Includes a Live Photo's clip. */
  estimatedBytes: number;
}

export interface HidePlan {
  /** The assets that are stored on the phone. */
  plannedAssets: PlannedAsset[];
  cloudOnlyCount: number;
}

export function isLivePhoto(asset: MediaRef): boolean {
  return asset.subtypes.includes("livePhoto");
}

export async function getFileSize(media: MediaLibrary, asset: MediaRef): Promise<number> {
  return (await media.getAssetFile(asset))?.sizeBytes ?? 0;
}

export function sumEstimatedBytes(plannedAssets: readonly PlannedAsset[]): number {
  return plannedAssets.reduce((total, { estimatedBytes }) => total + estimatedBytes, 0);
}

/** Returns the space for the vault copies, plus the one plaintext export that iOS needs at a time. */
export function getRequiredBytes(device: Device, plannedAssets: readonly PlannedAsset[]): number {
  const largestBytes = plannedAssets.reduce(
    (largest, { estimatedBytes }) => Math.max(largest, estimatedBytes),
    0,
  );
  return sumEstimatedBytes(plannedAssets) + (device.system.os === "ios" ? largestBytes : 0);
}

/** Measures `assets` without starting an iCloud download. */
export async function planHide(
  { media, system }: Device,
  assets: readonly MediaRef[],
  { signal, reportProgress }: JobContext,
): Promise<HidePlan> {
  const yieldIfDue = createTimeSlicer(system);
  const plannedAssets: PlannedAsset[] = [];
  for (const [index, asset] of assets.entries()) {
    throwIfCancelled(signal);
    reportProgress("Checking items", index / assets.length);
    await yieldIfDue();
    // A failed query is repeated by the export, which then fails for this asset alone.
    if (await media.isInCloud(asset).catch(() => false)) continue;
    const fileSizeBytes = await getFileSize(media, asset);
    const estimatedBytes = fileSizeBytes + (isLivePhoto(asset) ? ESTIMATED_CLIP_BYTES : 0);
    plannedAssets.push({ asset, fileSizeBytes, estimatedBytes });
  }
  return { plannedAssets, cloudOnlyCount: assets.length - plannedAssets.length };
}
