import { useCallback, useImperativeHandle, useState } from "react";
import type { ReactNode, Ref } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import { clamp, useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import type { WithTimingConfig } from "react-native-reanimated";
import { Carousel } from "react-native-reanimated-carousel";
import type { CarouselItemAnimation, CarouselPanGesture } from "react-native-reanimated-carousel";
import { scheduleOnRN } from "react-native-worklets";

import { getReleaseDirection } from "../../lib/viewer/geometry";
import type { Size } from "../../lib/viewer/geometry";
import { space } from "../theme/metrics";
import { DRAG_ACTIVATION_OFFSETS, SETTLE_TIMING } from "./motion";

const PAGE_GAP = space.lg;
const PAGE_TURN_THRESHOLD = 120;
/** The sign of a drag toward the next page. */
const NEXT_PAGE_DIRECTION = I18nManager.isRTL ? 1 : -1;
/** The two spare slots stay empty, so a swipe that outruns React never shows a stale page. */
const SLOTS = [0, 1, 2, 3, 4];
const MOUNTED_OFFSETS = [-1, 0, 1];

/** Each method animates, and does nothing at that end of the list. */
export interface PagerHandle {
  showPreviousPage: () => void;
  showNextPage: () => void;
}

interface PagerProps {
  ref: Ref<PagerHandle>;
  viewport: Size;
  /** The numbers of pages before and after the current one. */
  previousCount: number;
  nextCount: number;
  /** `offset` is -1, 0 or 1, relative to the current page. The result is centered in the viewport. */
  renderPage: (offset: number) => ReactNode;
  /** Called halfway to another page, with that page's offset. */
  onMove: (offset: number) => void;
  isSwipeEnabled?: boolean;
  /** Defaults to sliding. */
  itemAnimation?: CarouselItemAnimation;
  timing?: WithTimingConfig;
}

function FixedWidthPager({
  ref,
  viewport,
  previousCount,
  nextCount,
  renderPage,
  onMove,
  isSwipeEnabled = true,
  itemAnimation,
  timing = SETTLE_TIMING,
}: PagerProps): ReactNode {
  const [currentPage, setCurrentPage] = useState(0);
  const scrollOffset = useSharedValue(0);
  const targetPage = useSharedValue(0);
  const pageWidth = viewport.width + PAGE_GAP;
  const firstPage = currentPage - previousCount;
  const lastPage = currentPage + nextCount;

  function showPage(page: number): void {
    "worklet";
    const existingPage = clamp(page, firstPage, lastPage);
    targetPage.set(existingPage);
    scrollOffset.set(withTiming(-existingPage * pageWidth, timing));
  }

  useImperativeHandle(ref, () => ({
    showPreviousPage: () => showPage(targetPage.get() - 1),
    showNextPage: () => showPage(targetPage.get() + 1),
  }));

  const changePage = useCallback(
    (page: number, previousPage: number) => {
      setCurrentPage(page);
      onMove(page - previousPage);
    },
    [onMove],
  );
  useAnimatedReaction(
    () => Math.round(-scrollOffset.get() / pageWidth),
    (page, previousPage) => {
      if (previousPage !== null && page !== previousPage) {
        scheduleOnRN(changePage, page, previousPage);
      }
    },
  );

  /**
   * These run after the carousel's own handlers, and replace its choice of page. A looping carousel
   * has no ends, undoes any drag released at rest, and drops a flick made during its animation.
   */
  function configurePanGesture(gesture: CarouselPanGesture): void {
    gesture
      .activeOffsetX(DRAG_ACTIVATION_OFFSETS)
      .maxPointers(1)
      .onUpdate(() => {
        "worklet";
        scrollOffset.set(clamp(scrollOffset.get(), -lastPage * pageWidth, -firstPage * pageWidth));
      })
      .onEnd(({ translationX, velocityX }) => {
        "worklet";
        const direction = getReleaseDirection(translationX, velocityX, PAGE_TURN_THRESHOLD);
        showPage(targetPage.get() + direction * NEXT_PAGE_DIRECTION);
      });
  }

  return (
    <Carousel
      loop
      data={SLOTS}
      itemSize={pageWidth}
      scrollOffsetValue={scrollOffset}
      scrollEnabled={isSwipeEnabled}
      itemAnimation={itemAnimation}
      onConfigurePanGesture={configurePanGesture}
      style={viewport}
      renderItem={({ item: slot }) => {
        const pageOffset = MOUNTED_OFFSETS.find(
          (offset) => (currentPage + offset - slot) % SLOTS.length === 0,
        );
        return (
          <View style={[styles.page, viewport]}>
            {pageOffset !== undefined && renderPage(pageOffset)}
          </View>
        );
      }}
    />
  );
}

/**
 * The pager of every viewer and of the slideshow. The carousel maps all of its data on each render,
 * so it loops over a fixed ring of slots, and the cost is the same for a list of any length. Pages
 * are relative to the current one, so nothing scrolls when the list changes.
 */
export function Pager(props: PagerProps): ReactNode {
  // The scroll offset is in points, so it is valid for one width only.
  return <FixedWidthPager key={props.viewport.width} {...props} />;
}

const styles = StyleSheet.create({
  page: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
