import { useEffect, useMemo, useState } from "react";
import type { ReactNode } from "react";
import { PixelRatio, View } from "react-native";

import type { MediaItem } from "../../lib/grid/media-item";
import { fitSize, getDetailResolution } from "../../lib/viewer/geometry";
import type { Size } from "../../lib/viewer/geometry";
import { useResolvedUri } from "../grid/thumbnail-source";
import { ImageLayer, ThumbnailLayer } from "./ImageLayer";
import { PageNotice } from "./PageNotice";
import type { ViewerSource } from "./viewer-source";
import { Zoomable } from "./Zoomable";
import type { ZoomControl } from "./Zoomable";

export interface PhotoPageProps<Item> {
  item: Item;
  source: ViewerSource<Item>;
  viewport: Size;
  isZoomable?: boolean;
  /** Given to the current page only. While zoomed, the page adds a sharper copy of the photo. */
  zoomControl?: ZoomControl;
  /** Called once the photo has loaded or failed. */
  onSettled?: (itemId: string) => void;
}

/** Shows the thumbnail until the photo has loaded. The parent has the `viewport` size and centers it. */
export function PhotoPage<Item extends MediaItem>({
  item,
  source,
  viewport,
  isZoomable,
  zoomControl,
  onSettled,
}: PhotoPageProps<Item>): ReactNode {
  const uri = useResolvedUri(useMemo(() => source.getPhotoUri(item), [source, item]));
  const [imageStatus, setImageStatus] = useState<"loading" | "loaded" | "failed">("loading");
  const status = uri === null ? "failed" : imageStatus;

  useEffect(() => {
    if (status !== "loading") onSettled?.(item.id);
  }, [status, onSettled, item.id]);

  if (status === "failed") return <PageNotice item={item} source={source} />;

  const size = fitSize(item, viewport);
  const detailResolution = getDetailResolution(item, size, PixelRatio.get());
  const photo = (
    <View accessible role="img" aria-label={item.filename} style={size}>
      {status === "loading" && <ThumbnailLayer item={item} source={source} size={size} />}
      {uri && (
        <ImageLayer
          uri={uri}
          size={size}
          onLoad={() => setImageStatus("loaded")}
          onError={() => setImageStatus("failed")}
        />
      )}
      {uri && zoomControl?.isZoomed && detailResolution > 1 && (
        <ImageLayer uri={uri} size={size} resolution={detailResolution} />
      )}
    </View>
  );
  if (!isZoomable) return photo;
  return (
    <Zoomable viewport={viewport} size={size} {...zoomControl}>
      {photo}
    </Zoomable>
  );
}
