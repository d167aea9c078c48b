import { useCallback, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import type { AssetSelectionProps } from "../../actions/AssetSelectionScreen";
import { useSelectionTarget } from "../../actions/command-target";
import type { MediaRef } from "../../device/media";
import { Button } from "../../kit/controls/Button";
import { GridPlaceholder } from "../../kit/grid/GridPlaceholder";
import { MediaGrid } from "../../kit/grid/MediaGrid";
import { useAssetThumbnailSource } from "../../kit/grid/thumbnail-source";
import { useIsLibraryLoading } from "../../kit/hooks/use-library-state";
import { useServices } from "../../kit/hooks/use-services";
import { useToday } from "../../kit/hooks/use-today";
import { useTotalSize } from "../../kit/hooks/use-total-size";
import { EmptyState } from "../../kit/layout/EmptyState";
import { Header } from "../../kit/layout/Header";
import { SelectionScreen } from "../../kit/layout/SelectionScreen";
import { SummaryBar } from "../../kit/layout/SummaryBar";
import { Toolbar } from "../../kit/layout/Toolbar";
import { useAppNavigation } from "../../kit/routes";
import { space } from "../../kit/theme/metrics";
import { formatBytes, formatCount } from "../../lib/format/quantities";
import { createSelection } from "../../lib/grid/selection";
import { formatTrashAge } from "../../lib/organize/trash-list";
import { useTrashedAssetCommands } from "./use-trashed-asset-commands";
import { useTrashedAssets } from "./use-trashed-assets";

function TrashToolbar({ selection }: AssetSelectionProps): ReactNode {
  return <Toolbar commands={useTrashedAssetCommands(useSelectionTarget(selection))} />;
}

interface TrashGridProps extends AssetSelectionProps {
  assets: readonly MediaRef[];
}

function TrashGrid({ assets, selection }: TrashGridProps): ReactNode {
  const navigation = useAppNavigation();
  const thumbnailSource = useAssetThumbnailSource();
  const trashTimes = useStore(useServices().trash.store);
  const isSelecting = useStore(selection.store, (state) => state.isActive);
  const today = useToday();
  const totalBytes = useTotalSize(assets);
  const sizeText =
    totalBytes === null ? "measuring space" : `${formatBytes(totalBytes)} waiting to be freed`;

  const getCaption = useCallback(
    (asset: MediaRef) => formatTrashAge(trashTimes.get(asset.id) ?? today, today),
    [trashTimes, today],
  );
  const openViewer = useCallback(
    (asset: MediaRef) => navigation.navigate("TrashViewer", { assetId: asset.id }),
    [navigation],
  );

  return (
    <>
      <SummaryBar text={`${formatCount(assets.length)} · ${sizeText}`}>
        {!isSelecting && (
          <Button variant="bare" label="Select" onPress={() => selection.selectItems([])} />
        )}
      </SummaryBar>
      <MediaGrid
        items={assets}
        isGroupedByDate={false}
        thumbnailSource={thumbnailSource}
        selection={selection}
        getCaption={getCaption}
        onOpenItem={openViewer}
      />
    </>
  );
}

function EmptyTrash(): ReactNode {
  const isLoading = useIsLibraryLoading();
  if (isLoading) return <GridPlaceholder />;
  return (
    <EmptyState
      icon="trash-outline"
      title="Trash is empty"
      message="Items you move here stay until you restore or delete them."
    />
  );
}

export function TrashScreen(): ReactNode {
  const { trashDeletion } = useServices();
  const assets = useTrashedAssets();
  const [selection] = useState(createSelection<MediaRef>);
  const hasAssets = assets.length > 0;

  const header = (
    <Header title="Trash">
      {hasAssets && (
        <Button
          variant="destructive"
          label="Empty Trash"
          onPress={() => void trashDeletion.deletePermanently(assets)}
          style={styles.emptyButton}
        />
      )}
    </Header>
  );
  return (
    <SelectionScreen
      selection={selection}
      header={header}
      selectionToolbar={<TrashToolbar selection={selection} />}
    >
      {hasAssets ? <TrashGrid assets={assets} selection={selection} /> : <EmptyTrash />}
    </SelectionScreen>
  );
}

const styles = StyleSheet.create({ emptyButton: { marginEnd: space.page - space.xs } });
