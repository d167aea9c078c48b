import { useEffect, useMemo, useState } from "react";

import type { MediaRef } from "../../device/media";
import { useServices } from "../hooks/use-services";

/** Supplies the thumbnails of one kind of item. It must keep its identity between renders. */
export interface ThumbnailSource<Item> {
  getThumbnailUri: (item: Item) => string | Promise<string>;
  /** Vault items use "none", because the image view would otherwise write them to disk. */
  cachePolicy: "memory-disk" | "none";
}

export function useAssetThumbnailSource(): ThumbnailSource<MediaRef> {
  const { getThumbnailUri } = useServices().device.thumbnails;
  return useMemo(() => ({ getThumbnailUri, cachePolicy: "memory-disk" }), [getThumbnailUri]);
}

/** Returns the URI of `request`: undefined while it is pending, and null after it has rejected. */
export function useResolvedUri(request: string | Promise<string>): string | null | undefined {
  const [result, setResult] = useState<{ request: Promise<string>; uri: string | null }>();

  useEffect(() => {
    if (typeof request === "string") return undefined;
    let isCurrent = true;
    void request
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setResult({ request, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [request]);

  if (typeof request === "string") return request;
  return result?.request === request ? result.uri : undefined;
}
