import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { MONTH_ROW_HEIGHT, TILE_GAP } from "../../lib/grid/grid-layout";
import { useServices } from "../hooks/use-services";
import { createThemedStyles } from "../theme/themed-styles";

const TILE_RATIOS_BY_ROW = [
  [1.33, 0.75, 1.33],
  [0.75, 1.78, 0.75],
  [1, 1.33, 0.75],
  [1.78, 1.33],
  [0.75, 1, 1.33],
  [1.33, 1.33, 0.75],
];

/** Still, tile-shaped blocks for a grid whose items are loading. */
export function GridPlaceholder(): ReactNode {
  const styles = useStyles();
  const height = useStore(useServices().settings.store, (values) => values.gridRowHeight);
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.grid}>
      {TILE_RATIOS_BY_ROW.map((ratios, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {ratios.map((flex, column) => (
            <View key={column} style={[styles.tile, { flex, height }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flex: 1, gap: TILE_GAP, paddingTop: MONTH_ROW_HEIGHT, overflow: "hidden" },
  row: { flexDirection: "row", gap: TILE_GAP },
  tile: { backgroundColor: palette.placeholder },
}));
