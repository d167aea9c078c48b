import { Image } from "expo-image";
import { useEffect, useMemo } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "../../lib/viewer/geometry";
import { useResolvedUri } from "../grid/thumbnail-source";
import type { ThumbnailSource } from "../grid/thumbnail-source";

/** The longer side in points at which a thumbnail is decoded. */
const THUMBNAIL_SIDE = 160;

interface ImageLayerProps {
  uri: string;
  /** The displayed size. */
  size: Size;
  /** The decoded size as a multiple of `size`. */
  resolution?: number;
  cachePolicy?: ThumbnailSource<unknown>["cachePolicy"];
  onLoad?: () => void;
  onError?: () => void;
}

/**
 * The image view decodes at its layout size and ignores transforms. So it is laid out at
 * `resolution` times `size`, then scaled to `size`.
 */
export function ImageLayer({
  uri,
  size,
  resolution = 1,
  cachePolicy = "none",
  onLoad,
  onError,
}: ImageLayerProps): ReactNode {
  const width = size.width * resolution;
  const height = size.height * resolution;
  const frameStyle = {
    width,
    height,
    left: (size.width - width) / 2,
    top: (size.height - height) / 2,
    transform: [{ scale: 1 / resolution }],
  };
  return (
    <View style={[styles.layer, frameStyle]}>
      <Image
        source={{ uri }}
        contentFit="contain"
        cachePolicy={cachePolicy}
        accessibilityLabel=""
        onLoad={onLoad}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface ThumbnailLayerProps<Item> extends Pick<ImageLayerProps, "size" | "onError"> {
  item: Item;
  source: ThumbnailSource<Item>;
}

export function ThumbnailLayer<Item>({
  item,
  source,
  size,
  onError,
}: ThumbnailLayerProps<Item>): ReactNode {
  const uri = useResolvedUri(useMemo(() => source.getThumbnailUri(item), [source, item]));
  useEffect(() => {
    if (uri === null) onError?.();
  }, [uri, onError]);
  if (!uri) return null;
  return (
    <ImageLayer
      uri={uri}
      size={size}
      resolution={THUMBNAIL_SIDE / Math.max(size.width, size.height)}
      cachePolicy={source.cachePolicy}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({ layer: { position: "absolute", pointerEvents: "none" } });
