import { useCallback, useEffect } from "react";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { MediaRef } from "../../device/media";
import { Button } from "../../kit/controls/Button";
import { IconButton } from "../../kit/controls/IconButton";
import { MediaGrid } from "../../kit/grid/MediaGrid";
import { useAssetThumbnailSource } from "../../kit/grid/thumbnail-source";
import { useServices } from "../../kit/hooks/use-services";
import { formatBytes } from "../../lib/format/quantities";
import type { Selection } from "../../lib/grid/selection";
import { useOpenViewer } from "./use-open-viewer";

interface FileListProps {
  assets: readonly MediaRef[];
  selection: Selection<MediaRef>;
}

/** The header buttons of a `FileGrid`. */
export function FileGridButtons({ assets, selection }: FileListProps): ReactNode {
  const openViewer = useOpenViewer(assets);
  const isAllSelected = useStore(
    selection.store,
    (state) => state.selectedIds.size === assets.length,
  );
  return (
    <>
      <IconButton
        icon="expand-outline"
        label="View full screen"
        onPress={() => openViewer(selection.getSelectedItems()[0])}
      />
      <Button
        variant="bare"
        label={isAllSelected ? "Deselect all" : "Select all"}
        onPress={selection.toggleAll}
      />
    </>
  );
}

/** A grid that stays in selection mode, so a tap toggles a tile as it does in a group. */
export function FileGrid({
  category,
  assets,
  selection,
}: FileListProps & { category: "largeFiles" | "screenshots" }): ReactNode {
  const { sizes } = useServices().assetCaches;
  const thumbnailSource = useAssetThumbnailSource();
  const openViewer = useOpenViewer(assets);
  const formatSize = useCallback(
    (asset: MediaRef) => formatBytes(sizes.getValue(asset) ?? 0),
    [sizes],
  );

  useEffect(() => selection.selectItems([]), [selection]);

  return (
    <MediaGrid
      items={assets}
      isGroupedByDate={false}
      thumbnailSource={thumbnailSource}
      selection={selection}
      onOpenItem={openViewer}
      getCaption={category === "largeFiles" ? formatSize : undefined}
    />
  );
}
