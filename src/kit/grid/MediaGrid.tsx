import { useEffect, useMemo } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { buildGridRows } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import { useLayoutSize } from "../hooks/use-layout-size";
import { useServices } from "../hooks/use-services";
import { GridList } from "./GridList";
import type { GridPositionProps } from "./GridList";
import { GridMenu } from "./GridMenu";
import type { TileOptions } from "./Tile";

export interface MediaGridProps<Item extends MediaItem>
  extends TileOptions<Item>, GridPositionProps<Item> {
  items: readonly Item[];
  /** Defaults to true, which requires `items` sorted newest first. False keeps any order. */
  isGroupedByDate?: boolean;
}

/** The grid for every list of items. The caller shows an empty state instead of an empty grid. */
export function MediaGrid<Item extends MediaItem>({
  items,
  isGroupedByDate = true,
  thumbnailSource,
  selection,
  onOpenItem,
  getCaption,
  ...positionProps
}: MediaGridProps<Item>): ReactNode {
  const [viewport, handleLayout] = useLayoutSize();
  const targetRowHeight = useStore(useServices().settings.store, (values) => values.gridRowHeight);
  const isSelecting = useStore(selection.store, (state) => state.isActive);
  const width = viewport?.width;

  const rows = useMemo(
    () => (width ? buildGridRows(items, { width, targetRowHeight, isGroupedByDate }) : []),
    [items, width, targetRowHeight, isGroupedByDate],
  );
  const tileOptions = useMemo(
    () => ({ thumbnailSource, selection, onOpenItem, getCaption }),
    [thumbnailSource, selection, onOpenItem, getCaption],
  );

  useEffect(() => selection.setItems(items), [selection, items]);
  useEffect(() => selection.exitSelection, [selection]);

  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {viewport && (
        <GridList
          items={items}
          rows={rows}
          isGroupedByDate={isGroupedByDate}
          viewportHeight={viewport.height}
          tileOptions={tileOptions}
          {...positionProps}
        />
      )}
      {!isSelecting && <GridMenu onSelect={() => selection.selectItems([])} />}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1, overflow: "hidden" } });
