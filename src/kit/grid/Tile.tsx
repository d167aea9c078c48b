import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { formatDate } from "../../lib/format/dates";
import { formatDuration } from "../../lib/format/quantities";
import { getTileAspectRatio } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import type { Selection } from "../../lib/grid/selection";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";
import { useServices } from "../hooks/use-services";
import { radius, size, space } from "../theme/metrics";
import { onPhotoColors } from "../theme/palettes";
import { createThemedStyles } from "../theme/themed-styles";
import { SelectionCheck } from "./SelectionCheck";
import { ThumbnailView, useThumbnail } from "./Thumbnail";
import type { ThumbnailSource } from "./thumbnail-source";
import { LONG_PRESS_MS } from "./use-grid-gesture";

const SELECT_ACTIONS = [{ name: "longpress", label: "Select" }];

/** The tile settings that a whole grid shares. Each keeps its identity between renders. */
export interface TileOptions<Item extends MediaItem> {
  thumbnailSource: ThumbnailSource<Item>;
  selection: Selection<Item>;
  onOpenItem: (item: Item) => void;
  /** Returns a short text for the tile's bottom edge, such as a file size. */
  getCaption?: (item: Item) => string | undefined;
}

interface TileProps<Item extends MediaItem> extends TileOptions<Item> {
  item: Item;
  height: number;
}

export function Tile<Item extends MediaItem>({
  item,
  height,
  thumbnailSource,
  selection,
  onOpenItem,
  getCaption,
}: TileProps<Item>): ReactNode {
  const styles = useStyles();
  const thumbnail = useThumbnail(item, thumbnailSource);
  const isFavorite = useStore(useServices().favorites.store, (assetIds) => assetIds.has(item.id));
  const isSelecting = useStore(selection.store, (state) => state.isActive);
  const isSelected = useStore(selection.store, (state) => state.selectedIds.has(item.id));
  const duration = item.mediaType === "video" ? formatDuration(item.duration) : undefined;
  const caption = getCaption?.(item);
  const hasLabels = isFavorite || caption !== undefined || duration !== undefined;
  const labelParts = [
    item.filename,
    duration && "video",
    formatDate(item.creationTime),
    // Voice control matches the visible texts, in their order.
    thumbnail.failureText,
    caption,
    duration,
    isFavorite && "favorite",
    isSelected && "selected",
  ];

  return (
    <Touchable
      testID="tile"
      aria-label={labelParts.filter(Boolean).join(", ")}
      accessibilityActions={SELECT_ACTIONS}
      onAccessibilityAction={() => selection.toggleItems([item])}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={() => selection.selectItems([item])}
      onPress={() => (isSelecting ? selection.toggleItems([item]) : onOpenItem(item))}
      style={[styles.tile, { width: getTileAspectRatio(item) * height, height }]}
    >
      <ThumbnailView {...thumbnail} />
      {isSelected && <View style={styles.selectedOverlay} />}
      {hasLabels && (
        <View style={styles.labels}>
          {isFavorite && (
            <View style={styles.favorite}>
              <Icon name="heart" size={space.md} color={onPhotoColors.foreground} />
            </View>
          )}
          {caption !== undefined && (
            <Text variant="caption" numberOfLines={2} style={styles.label}>
              {caption}
            </Text>
          )}
          {duration !== undefined && (
            <Text variant="caption" numberOfLines={1} style={[styles.label, styles.duration]}>
              {duration}
            </Text>
          )}
        </View>
      )}
      {isSelecting && <SelectionCheck isSelected={isSelected} isOnPhoto />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: { overflow: "hidden", backgroundColor: palette.placeholder },
  selectedOverlay: {
    ...StyleSheet.absoluteFill,
    backgroundColor: onPhotoColors.faintBackground,
    borderColor: palette.text,
    borderWidth: 2 * size.border,
  },
  labels: {
    position: "absolute",
    bottom: space.xs,
    start: space.xs,
    end: space.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    gap: space.xs / 2,
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: space.xs,
    overflow: "hidden",
    color: onPhotoColors.foreground,
    backgroundColor: onPhotoColors.background,
    borderRadius: radius.detail,
  },
  duration: { marginStart: "auto" },
  favorite: {
    padding: space.xs / 2,
    backgroundColor: onPhotoColors.background,
    borderRadius: radius.detail,
  },
}));
