import { FlashList } from "@shopify/flash-list";
import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";

import { getMonthStart } from "../../lib/format/calendar";
import { formatMonth } from "../../lib/format/dates";
import { BAND_HEIGHT, listBands } from "../../lib/grid/grid-bands";
import { findRowAtOffset } from "../../lib/grid/grid-geometry";
import { getContentHeight, MONTH_ROW_HEIGHT } from "../../lib/grid/grid-layout";
import type { GridRow } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import { size } from "../theme/metrics";
import { MonthLabel } from "./DateLabels";
import { BandCell, GridBand } from "./GridBand";
import { Scrubber } from "./Scrubber";
import type { TileOptions } from "./Tile";
import { useGridGesture } from "./use-grid-gesture";
import { useScrollAnchor } from "./use-scroll-anchor";

/** Keeps a band mounted while a row that overhangs it is still visible. */
const DRAW_DISTANCE = 300;
const MIN_SCRUBBER_ROW_COUNT = 30;
/** Bands never move, so `useScrollAnchor` keeps the position instead of FlashList. */
const NO_POSITION_MAINTENANCE = { disabled: true };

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
  const listRef = useRef<FlashListRef<number>>(null);
  const bands = useMemo(() => listBands(rows), [rows]);
  const [stickyMonth, setStickyMonth] = useState<{ time: number; fraction: number } | null>(null);
  const scrollFraction = useSharedValue(0);
  const { recordAnchor, retryScroll } = useScrollAnchor(
    listRef,
    rows,
    items,
    initialItemIndex,
    viewportHeight,
  );
  const { gesture, isGestureActive } = useGridGesture(listRef, rows, items, tileOptions.selection);
  const bandsHeight = bands.length * BAND_HEIGHT;
  const contentHeight = Math.max(bandsHeight, getContentHeight(rows) + size.floatingControlsInset);
  const maxOffset = Math.max(1, contentHeight - viewportHeight);

  const renderBand = useCallback(
    ({ item: bandTop }: ListRenderItemInfo<number>) => (
      <GridBand bandTop={bandTop} rows={rows} items={items} tileOptions={tileOptions} />
    ),
    [rows, items, tileOptions],
  );

  function findTopItem(offset: number): Item | undefined {
    return items[findRowAtOffset(rows, offset + MONTH_ROW_HEIGHT / 2)?.startIndex ?? 0];
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const fraction = clamp(offset / maxOffset, 0, 1);
    scrollFraction.set(fraction);
    recordAnchor(offset);

    const topItem = findTopItem(offset);
    if (!topItem) return;
    onTopItemChange?.(topItem);
    const time = getMonthStart(topItem.creationTime);
    if (offset <= 0) setStickyMonth(null);
    else if (time !== stickyMonth?.time) setStickyMonth({ time, fraction });
  }

  function getScrubberLabel(fraction: number): string {
    return formatMonth(findTopItem(fraction * maxOffset)?.creationTime ?? 0);
  }

  function handleScrub(fraction: number): void {
    listRef.current?.scrollToOffset({ offset: fraction * maxOffset, animated: false });
  }

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.list}>
          <FlashList
            ref={listRef}
            testID="grid"
            data={bands}
            renderItem={renderBand}
            CellRendererComponent={BandCell}
            maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
            drawDistance={DRAW_DISTANCE}
            scrollEnabled={!isGestureActive}
            showsVerticalScrollIndicator={!isGroupedByDate}
            onScroll={handleScroll}
            onContentSizeChange={retryScroll}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            contentContainerStyle={{ paddingBottom: contentHeight - bandsHeight }}
          />
        </View>
      </GestureDetector>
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
  stickyMonth: { position: "absolute", top: 0, start: 0, end: 0 },
});
