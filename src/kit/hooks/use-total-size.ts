import { useEffect, useState } from "react";

import type { MediaRef } from "../../device/media";
import { measureTotalSize } from "../../lib/cleaner/cache/asset-sizes";
import { useServices } from "./use-services";

/**
 * Returns the bytes that `assets` occupy on the phone, or null while they are being measured.
 * `assets` must keep its identity between renders.
 */
export function useTotalSize(assets: readonly MediaRef[]): number | null {
  const services = useServices();
  const [result, setResult] = useState<{ assets: readonly MediaRef[]; totalBytes: number }>();

  useEffect(() => {
    const controller = new AbortController();
    measureTotalSize(services, assets, controller.signal).then(
      (totalBytes) => {
        if (!controller.signal.aborted) setResult({ assets, totalBytes });
      },
      // Only cancellation rejects.
      () => undefined,
    );
    return () => controller.abort();
  }, [services, assets]);

  return result?.assets === assets ? result.totalBytes : null;
}
