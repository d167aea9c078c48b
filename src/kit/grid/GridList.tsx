import { FlashList } from "@shopify/flash-list";
import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { useCallback, useRef, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";

import { getMonthStart } from "../../lib/format/calendar";
import { formatMonth } from "../../lib/format/dates";
import { findRowIndex, MONTH_ROW_HEIGHT } from "../../lib/grid/grid-layout";
import type { GridRow } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import { size } from "../theme/metrics";
import { MonthLabel } from "./DateLabels";
import { GridRowView } from "./GridRowView";
import { findVisibleRowIndex } from "./list-geometry";
import { Scrubber } from "./Scrubber";
import type { TileOptions } from "./Tile";
import { useGridGesture } from "./use-grid-gesture";
import { useScrollAnchor } from "./use-scroll-anchor";

const DRAW_DISTANCE = 300;
const MIN_SCRUBBER_ROW_COUNT = 30;

export interface GridPositionProps<Item> {
  /** The index of the item to show first. */
  initialItemIndex?: number;
  /** Called while scrolling with the first visible item. */
  onTopItemChange?: (item: Item) => void;
}

interface GridListProps<Item extends MediaItem> extends GridPositionProps<Item> {
  items: readonly Item[];
  rows: readonly GridRow[];
  isGroupedByDate: boolean;
  viewportHeight: number;
  tileOptions: TileOptions<Item>;
}

function getRowType(row: GridRow): string {
  return row.type;
}

/** Starts at the labels above the item's row, or a row earlier, which the sticky month covers. */
function findInitialRowIndex(rows: readonly GridRow[], itemIndex: number): number {
  const rowIndex = findRowIndex(rows, itemIndex);
  const startsMonth = rows[rowIndex - 2]?.type === "month";
  return Math.max(0, rowIndex - (startsMonth ? 2 : 1));
}

/** The virtualized rows, with their gestures, the sticky month label and the scrubber. */
export function GridList<Item extends MediaItem>({
  items,
  rows,
  isGroupedByDate,
  viewportHeight,
  tileOptions,
  initialItemIndex = 0,
  onTopItemChange,
}: GridListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const [initialRowIndex] = useState(() => findInitialRowIndex(rows, initialItemIndex));
  const [stickyMonth, setStickyMonth] = useState<{ time: number; fraction: number } | null>(null);
  const scrollFraction = useSharedValue(0);
  const recordAnchor = useScrollAnchor(listRef, rows, items);
  const { gesture, isGestureActive } = useGridGesture(listRef, rows, items, tileOptions.selection);

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<GridRow>) => (
      <GridRowView row={row} items={items} tileOptions={tileOptions} />
    ),
    [items, tileOptions],
  );

  // FlashList holds the first visible key in position. A constant first key keeps the top at the top.
  const getRowKey = useCallback(
    (row: GridRow, index: number) =>
      index === 0 ? "first" : `${row.type}:${items[row.startIndex]?.id}`,
    [items],
  );

  function getFirstItem(rowIndex: number): Item | undefined {
    return items[rows[rowIndex]?.startIndex ?? 0];
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const fraction = clamp(
      offset / Math.max(1, nativeEvent.contentSize.height - viewportHeight),
      0,
      1,
    );
    scrollFraction.set(fraction);
    recordAnchor();

    const topItem =
      listRef.current && getFirstItem(findVisibleRowIndex(listRef.current, MONTH_ROW_HEIGHT / 2));
    if (!topItem) return;
    onTopItemChange?.(topItem);
    const time = getMonthStart(topItem.creationTime);
    if (offset <= 0) setStickyMonth(null);
    else if (time !== stickyMonth?.time) setStickyMonth({ time, fraction });
  }

  function getScrubbedRowIndex(fraction: number): number {
    return Math.round(fraction * (rows.length - 1));
  }

  function getScrubberLabel(fraction: number): string {
    return formatMonth(getFirstItem(getScrubbedRowIndex(fraction))?.creationTime ?? 0);
  }

  function handleScrub(fraction: number): void {
    void listRef.current?.scrollToIndex({ index: getScrubbedRowIndex(fraction), animated: false });
  }

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.list}>
          <FlashList
            ref={listRef}
            testID="grid"
            data={rows}
            renderItem={renderRow}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            initialScrollIndex={initialRowIndex > 0 ? initialRowIndex : undefined}
            drawDistance={DRAW_DISTANCE}
            scrollEnabled={!isGestureActive}
            showsVerticalScrollIndicator={!isGroupedByDate}
            onScroll={handleScroll}
            scrollEventThrottle={16}
            contentContainerStyle={styles.content}
          />
        </View>
      </GestureDetector>
      {/* FlashList's own sticky headers can crash when the data grows during a scroll. */}
      {isGroupedByDate && stickyMonth && (
        <View aria-hidden testID="sticky-month" style={styles.stickyMonth}>
          <MonthLabel time={stickyMonth.time} />
        </View>
      )}
      {isGroupedByDate && rows.length >= MIN_SCRUBBER_ROW_COUNT && (
        <Scrubber
          viewportHeight={viewportHeight}
          scrollFraction={scrollFraction}
          announcedFraction={stickyMonth?.fraction ?? 0}
          getLabel={getScrubberLabel}
          onScrub={handleScrub}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: size.floatingControlsInset },
  stickyMonth: { position: "absolute", top: 0, start: 0, end: 0 },
});
