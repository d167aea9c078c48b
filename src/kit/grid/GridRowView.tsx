import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TILE_GAP } from "../../lib/grid/grid-layout";
import type { GridRow } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import { DayLabel, MonthLabel } from "./DateLabels";
import { Tile } from "./Tile";
import type { TileOptions } from "./Tile";

interface GridRowViewProps<Item extends MediaItem> {
  row: GridRow;
  items: readonly Item[];
  tileOptions: TileOptions<Item>;
}

export function GridRowView<Item extends MediaItem>({
  row,
  items,
  tileOptions,
}: GridRowViewProps<Item>): ReactNode {
  const time = items[row.startIndex]?.creationTime ?? 0;
  const rowItems = items.slice(row.startIndex, row.endIndex);
  switch (row.type) {
    case "month":
      return <MonthLabel time={time} />;
    case "day":
      return <DayLabel time={time} dayItems={rowItems} selection={tileOptions.selection} />;
    case "tiles":
      return (
        <View style={styles.tiles}>
          {/* Keyed by column, so that a recycled row reuses its native image views. */}
          {rowItems.map((item, column) => (
            <Tile key={column} item={item} height={row.height} {...tileOptions} />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP },
});
