import { Image } from "expo-image";
import type { ImageProps } from "expo-image";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { MediaItem } from "../../lib/grid/media-item";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { size, space } from "../theme/metrics";
import { usePalette } from "../theme/theme";
import { useResolvedUri } from "./thumbnail-source";
import type { ThumbnailSource } from "./thumbnail-source";

const FAILURE_TEXTS = { photo: "Can't read file", video: "Can't preview" };

interface ThumbnailState {
  /** Undefined unless the picture failed to load. */
  failureText: string | undefined;
  imageProps: ImageProps;
}

export function useThumbnail<Item extends MediaItem>(
  item: Item,
  source: ThumbnailSource<Item>,
): ThumbnailState {
  const uri = useResolvedUri(useMemo(() => source.getThumbnailUri(item), [source, item]));
  // Lists recycle their cells, so a failure is stored with the item that it belongs to.
  const [failedItem, setFailedItem] = useState<Item>();
  const hasFailed = uri === null || failedItem === item;

  return {
    failureText: hasFailed ? FAILURE_TEXTS[item.mediaType] : undefined,
    imageProps: {
      source: uri ? { uri } : null,
      recyclingKey: item.id,
      cachePolicy: source.cachePolicy,
      onError: () => setFailedItem(item),
    },
  };
}

interface ThumbnailViewProps extends ThumbnailState {
  /** Shows only an icon for an unreadable file. */
  isCompact?: boolean;
}

/** Fills its parent, which supplies the size and the placeholder color. */
export function ThumbnailView({
  failureText,
  imageProps,
  isCompact,
}: ThumbnailViewProps): ReactNode {
  const palette = usePalette();
  if (failureText === undefined) {
    return <Image {...imageProps} autoplay={false} accessibilityLabel="" style={styles.image} />;
  }
  return (
    <View style={styles.failure}>
      <Icon name="alert-circle-outline" size={size.smallIcon} color={palette.textSecondary} />
      {!isCompact && (
        <Text variant="caption" color="textSecondary" isCentered>
          {failureText}
        </Text>
      )}
    </View>
  );
}

interface ThumbnailProps<Item> {
  item: Item;
  source: ThumbnailSource<Item>;
}

/** The picture of a cover or a preview, whose parent has its own label. */
export function Thumbnail<Item extends MediaItem>({
  item,
  source,
}: ThumbnailProps<Item>): ReactNode {
  const thumbnail = useThumbnail(item, source);
  return <ThumbnailView {...thumbnail} isCompact />;
}

const styles = StyleSheet.create({
  image: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  failure: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: space.xs,
    overflow: "hidden",
  },
});
