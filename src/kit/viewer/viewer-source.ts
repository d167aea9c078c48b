import { useMemo } from "react";

import type { MediaRef } from "../../device/media";
import { getPlayableUri, loadAssetDetails } from "../../lib/viewer/asset-content";
import type { ItemDetails } from "../../lib/viewer/item-details";
import { useAssetThumbnailSource } from "../grid/thumbnail-source";
import type { ThumbnailSource } from "../grid/thumbnail-source";
import { useServices } from "../hooks/use-services";

interface OpenVideoOptions {
  /** Aborted when the video is no longer the current item. */
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Supplies the content of one kind of item. It must keep its identity between renders. */
export interface ViewerSource<Item> extends ThumbnailSource<Item> {
  /** Called for the current photo and its two neighbors. The image view never caches the result. */
  getPhotoUri: (item: Item) => string | Promise<string>;
  /** Called for the current video only. Resolves to its URI. */
  openVideo: (item: Item, options: OpenVideoOptions) => Promise<string>;
  /** Called when Info opens. */
  loadDetails: (item: Item) => Promise<ItemDetails>;
  /** Called when an item cannot be shown. */
  isInCloud?: (item: Item) => Promise<boolean>;
}

export function useAssetViewerSource(): ViewerSource<MediaRef> {
  const services = useServices();
  const thumbnailSource = useAssetThumbnailSource();
  return useMemo(
    () => ({
      ...thumbnailSource,
      getPhotoUri: (asset) => asset.uri,
      openVideo: (asset) => getPlayableUri(services.device.media, asset),
      loadDetails: (asset) => loadAssetDetails(services, asset),
      isInCloud: services.device.media.isInCloud,
    }),
    [services, thumbnailSource],
  );
}
