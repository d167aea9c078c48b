import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ViewProps } from "react-native";

import { BAND_HEIGHT, listBandRows } from "../../lib/grid/grid-bands";
import { TILE_GAP } from "../../lib/grid/grid-layout";
import type { GridRow } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import { DayLabel, MonthLabel } from "./DateLabels";
import { Tile } from "./Tile";
import type { TileOptions } from "./Tile";

interface GridBandProps<Item extends MediaItem> {
  bandTop: number;
  rows: readonly GridRow[];
  items: readonly Item[];
  tileOptions: TileOptions<Item>;
}

/** Rows and tiles are keyed by position, so that a recycled band reuses its native image views. */
export function GridBand<Item extends MediaItem>({
  bandTop,
  rows,
  items,
  tileOptions,
}: GridBandProps<Item>): ReactNode {
  function renderContent(row: GridRow): ReactNode {
    const time = items[row.startIndex]?.creationTime ?? 0;
    const rowItems = items.slice(row.startIndex, row.endIndex);
    switch (row.type) {
      case "month":
        return <MonthLabel time={time} />;
      case "day":
        return <DayLabel time={time} dayItems={rowItems} selection={tileOptions.selection} />;
      case "tiles":
        return rowItems.map((item, column) => (
          <Tile key={column} item={item} height={row.height} {...tileOptions} />
        ));
    }
  }

  function renderRow(row: GridRow, _index: number, bandRows: GridRow[]): ReactNode {
    const indexInType = bandRows.filter(({ type }) => type === row.type).indexOf(row);
    return (
      <View key={`${row.type}:${indexInType}`} style={[styles.row, { top: row.top - bandTop }]}>
        {renderContent(row)}
      </View>
    );
  }

  return <View style={styles.band}>{listBandRows(rows, bandTop).map(renderRow)}</View>;
}

/** FlashList's container for a band. It passes touches through to the rows that overhang it. */
export function BandCell({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[style, styles.cell]} />;
}

const styles = StyleSheet.create({
  cell: { pointerEvents: "box-none" },
  band: { height: BAND_HEIGHT, pointerEvents: "box-none" },
  row: { position: "absolute", start: 0, end: 0, flexDirection: "row", gap: TILE_GAP },
});
