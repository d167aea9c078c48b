import { useCallback, useEffect, useMemo, useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { MediaRef } from "../../device/media";
import { Button } from "../../kit/controls/Button";
import { Text } from "../../kit/controls/Text";
import { MediaGrid } from "../../kit/grid/MediaGrid";
import { useAssetThumbnailSource } from "../../kit/grid/thumbnail-source";
import { ALL_ASSETS, useAssetList } from "../../kit/hooks/use-asset-list";
import { useServices } from "../../kit/hooks/use-services";
import { EmptyState } from "../../kit/layout/EmptyState";
import { Header } from "../../kit/layout/Header";
import { Screen } from "../../kit/layout/Screen";
import type { ScreenProps } from "../../kit/routes";
import { size, space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";
import { formatCount, formatNumber } from "../../lib/format/quantities";
import { createSelection } from "../../lib/grid/selection";
import { addToAlbum } from "../../lib/organize/album-membership";
import { findAlbum } from "../../lib/organize/albums";

/** Picks library assets for a user album. It lists only those that are not members yet. */
export function AlbumAddScreen({ navigation, route }: ScreenProps<"AlbumAdd">): ReactNode {
  const { albumId } = route.params;
  const styles = useStyles();
  const services = useServices();
  const { albumItems, albums } = services;
  const thumbnailSource = useAssetThumbnailSource();
  const album = useStore(albums.store, (userAlbums) => findAlbum(userAlbums, albumId));
  const visibleAssets = useAssetList(ALL_ASSETS);
  const candidates = useMemo(() => {
    const members = albumItems.getMembers(albumId);
    return visibleAssets.filter((asset) => !members.has(asset.id));
  }, [albumItems, albumId, visibleAssets]);

  const [selection] = useState(createSelection<MediaRef>);
  const selectedIds = useStore(selection.store, (state) => state.selectedIds);
  const selectAsset = useCallback((asset: MediaRef) => selection.selectItems([asset]), [selection]);
  useEffect(() => selection.selectItems([]), [selection]);

  function addSelection(): void {
    if (album) addToAlbum(services, album, [...selectedIds]);
    navigation.goBack();
  }

  const header = <Header title="Add to album" />;
  if (candidates.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="images-outline"
          title="Nothing to add"
          message="Photos and videos that aren't in this album yet appear here."
        />
      </Screen>
    );
  }

  const isEmpty = selectedIds.size === 0;
  const footer = (
    <View style={styles.footer}>
      <Text variant="note" color="textSecondary" style={styles.count}>
        {isEmpty ? "Tap items to select" : `${formatNumber(selectedIds.size)} selected`}
      </Text>
      <Button
        variant="filled"
        label={isEmpty ? "Add items" : `Add ${formatCount(selectedIds.size)}`}
        isDisabled={isEmpty}
        onPress={addSelection}
      />
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <MediaGrid
        items={candidates}
        thumbnailSource={thumbnailSource}
        selection={selection}
        onOpenItem={selectAsset}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
    borderTopColor: palette.divider,
    borderTopWidth: size.border,
  },
  count: { flex: 1 },
}));
