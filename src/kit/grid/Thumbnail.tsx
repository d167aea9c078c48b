import { Image } from "expo-image";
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

interface ThumbnailProps<Item> {
  item: Item;
  source: ThumbnailSource<Item>;
  /** Shows only an icon for an unreadable file, where there is no room for text. */
  isCompact?: boolean;
}

/** Fills its parent, which supplies the size and the placeholder color. */
export function Thumbnail<Item extends MediaItem>({
  item,
  source,
  isCompact,
}: ThumbnailProps<Item>): ReactNode {
  const palette = usePalette();
  const uri = useResolvedUri(useMemo(() => source.getThumbnailUri(item), [source, item]));
  // Lists recycle this component, so a failure is stored with the item that it belongs to.
  const [failedItem, setFailedItem] = useState<Item>();

  if (uri === null || failedItem === item) {
    return (
      <View style={styles.failure}>
        <Icon name="alert-circle-outline" size={size.smallIcon} color={palette.textSecondary} />
        {!isCompact && (
          <Text variant="caption" color="textSecondary" isCentered>
            {item.mediaType === "video" ? "Can't preview" : "Can't read file"}
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      source={uri === undefined ? null : { uri }}
      recyclingKey={item.id}
      cachePolicy={source.cachePolicy}
      autoplay={false}
      accessibilityLabel=""
      onError={() => setFailedItem(item)}
      style={styles.image}
    />
  );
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
