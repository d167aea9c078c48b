import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { MediaRef } from "../../device/media";
import { Icon } from "../../kit/controls/Icon";
import { Text } from "../../kit/controls/Text";
import { Touchable } from "../../kit/controls/Touchable";
import { useAssetThumbnailSource } from "../../kit/grid/thumbnail-source";
import { Tile } from "../../kit/grid/Tile";
import { useServices } from "../../kit/hooks/use-services";
import { size, space } from "../../kit/theme/metrics";
import { usePalette } from "../../kit/theme/theme";
import { fontFamily } from "../../kit/theme/typography";
import type { AssetGroup } from "../../lib/cleaner/asset-groups";
import type { GroupCategory } from "../../lib/cleaner/reclaimable-bytes";
import type { GroupReview } from "../../lib/cleaner/review/group-review";
import { formatDate } from "../../lib/format/dates";
import { formatBytes } from "../../lib/format/quantities";
import { getTileAspectRatio } from "../../lib/grid/grid-layout";
import { isInDeviceAlbum } from "../../lib/library/device-albums";
import type { Services } from "../../lib/services";
import { useOpenViewer } from "./use-open-viewer";

const MIN_TWO_DETAILS_WIDTH = 150;
const SUGGESTION_CAPTIONS = { duplicates: () => "Oldest", similar: () => "Best" };

/** Returns what tells `asset` apart from the rest of its group, most telling first. */
function describeMember(
  { library, assetCaches }: Services,
  category: GroupCategory,
  asset: MediaRef,
): string[] {
  if (category === "similar") {
    return [formatBytes(assetCaches.sumSizes([asset])), `${asset.width}×${asset.height}`];
  }
  const album = library.store
    .getState()
    .deviceAlbums.find((deviceAlbum) => isInDeviceAlbum(asset, deviceAlbum));
  return [album?.name, formatDate(asset.creationTime)].filter((detail) => detail !== undefined);
}

interface GroupCellProps {
  category: GroupCategory;
  group: AssetGroup;
  asset: MediaRef;
  review: GroupReview;
  width: number;
}

/** A tile that a tap toggles, above the button that keeps only this member of the group. */
export function GroupCell({ category, group, asset, review, width }: GroupCellProps): ReactNode {
  const services = useServices();
  const palette = usePalette();
  const thumbnailSource = useAssetThumbnailSource();
  const openViewer = useOpenViewer(group.assets);
  const isKept = useStore(
    review.selection.store,
    ({ selectedIds }) =>
      selectedIds.size > 0 &&
      !selectedIds.has(asset.id) &&
      group.assets.some(({ id }) => selectedIds.has(id)),
  );
  const color = isKept ? "success" : "text";
  const details = describeMember(services, category, asset)
    .slice(0, width < MIN_TWO_DETAILS_WIDTH ? 1 : 2)
    .join(" · ");

  return (
    <View style={{ width }}>
      <Tile
        item={asset}
        height={width / getTileAspectRatio(asset)}
        thumbnailSource={thumbnailSource}
        selection={review.selection}
        onOpenItem={openViewer}
        getCaption={asset === group.assets[0] ? SUGGESTION_CAPTIONS[category] : undefined}
      />
      <Touchable
        role="radio"
        aria-checked={isKept}
        accessibilityHint="Selects the rest of the group"
        onPress={() => review.keepOnly(group, asset)}
        style={styles.details}
      >
        <View style={styles.choice}>
          <Icon
            name={isKept ? "bookmark" : "bookmark-outline"}
            size={size.smallIcon}
            color={palette[color]}
          />
          <Text variant="note" color={color} numberOfLines={1} style={styles.label}>
            {isKept ? "Kept" : "Keep this"}
          </Text>
        </View>
        <Text variant="note" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {asset.filename}
        </Text>
        <Text variant="note" color="textTertiary" numberOfLines={1}>
          {details}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: space.sm, paddingEnd: space.sm },
  choice: { flexDirection: "row", alignItems: "center", gap: space.xs },
  label: { flexShrink: 1, fontFamily: fontFamily.semibold },
});
