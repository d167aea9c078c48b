import type { MediaRef } from "../../../device/media";
import { throwIfCancelled } from "../../async/cancellation";
import { visitInSlices } from "../../async/sliced-loop";
import type { CoreServices } from "../../core-services";

type SizeDependencies = Pick<CoreServices, "device" | "assetCaches">;

/** Measures and caches the size. Resolves to 0 for an unreadable, empty or iCloud-only asset. */
export async function measureAssetSize(
  { device, assetCaches }: SizeDependencies,
  asset: MediaRef,
): Promise<number> {
  const file = await device.media.getAssetFile(asset).catch(() => null);
  if (!file?.sizeBytes) return 0;
  assetCaches.sizes.setValue(asset, file.sizeBytes);
  return file.sizeBytes;
}

/** Resolves to the bytes that `assets` occupy on the phone, measuring only uncached ones. */
export async function measureTotalSize(
  dependencies: SizeDependencies,
  assets: readonly MediaRef[],
  signal?: AbortSignal,
): Promise<number> {
  const { sizes } = dependencies.assetCaches;
  let totalBytes = 0;
  await sizes.load();
  await visitInSlices(dependencies.device.system, assets, async (asset) => {
    throwIfCancelled(signal);
    totalBytes += sizes.getValue(asset) ?? (await measureAssetSize(dependencies, asset));
  });
  await sizes.flush();
  return totalBytes;
}
