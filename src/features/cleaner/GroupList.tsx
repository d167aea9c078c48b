import { FlashList } from "@shopify/flash-list";
import type { ListRenderItemInfo } from "@shopify/flash-list";
import { useCallback, useMemo } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../kit/controls/Button";
import { useLayoutSize } from "../../kit/hooks/use-layout-size";
import { space } from "../../kit/theme/metrics";
import type { AssetGroup } from "../../lib/cleaner/asset-groups";
import type { GroupCategory } from "../../lib/cleaner/reclaimable-bytes";
import type { GroupReview } from "../../lib/cleaner/review/group-review";
import { buildGroupRows } from "../../lib/cleaner/review/group-rows";
import type { GroupRow } from "../../lib/cleaner/review/group-rows";
import { TILE_GAP } from "../../lib/grid/grid-layout";
import { GroupCell } from "./GroupCell";
import { GroupHeading } from "./GroupHeading";

/** The header button of a `GroupList`. */
export function GroupListButton({ review }: { review: GroupReview }): ReactNode {
  const hasSelection = useStore(review.selection.store, (state) => state.selectedIds.size > 0);
  return (
    <Button
      variant="bare"
      label={hasSelection ? "Deselect all" : "Select extras"}
      onPress={hasSelection ? review.deselectAll : review.selectExtras}
    />
  );
}

/** FlashList holds the first visible key in position. A constant first key keeps the top at the top. */
function getRowKey(row: GroupRow, index: number): string {
  if (index === 0) return "first";
  return row.type === "heading" ? row.group.key : `${row.group.key}:${row.startIndex}`;
}

function getRowType(row: GroupRow): string {
  return row.type;
}

interface GroupListProps {
  category: GroupCategory;
  groups: readonly AssetGroup[];
  review: GroupReview;
}

export function GroupList({ category, groups, review }: GroupListProps): ReactNode {
  const [viewport, handleLayout] = useLayoutSize();
  const width = viewport?.width;
  const rows = useMemo(
    () => (width ? buildGroupRows(groups, width - 2 * space.page) : null),
    [groups, width],
  );

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<GroupRow>) => {
      if (row.type === "heading") return <GroupHeading category={category} group={row.group} />;
      const assets = row.group.assets.slice(row.startIndex, row.startIndex + row.columnCount);
      return (
        <View style={styles.cells}>
          {/* Keyed by column, so that a recycled row reuses its native image views. */}
          {assets.map((asset, column) => (
            <GroupCell
              key={column}
              category={category}
              group={row.group}
              asset={asset}
              review={review}
              width={row.cellWidth}
            />
          ))}
        </View>
      );
    },
    [category, review],
  );

  return (
    <View onLayout={handleLayout} style={styles.list}>
      {rows && (
        <FlashList
          testID="groups"
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: "hidden" },
  cells: {
    flexDirection: "row",
    gap: TILE_GAP,
    paddingHorizontal: space.page,
    paddingBottom: space.md,
  },
});
