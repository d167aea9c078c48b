import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

import type { MediaItem } from "../../lib/grid/media-item";
import { fitSize } from "../../lib/viewer/geometry";
import type { Size } from "../../lib/viewer/geometry";
import { space } from "../theme/metrics";
import { usePagerGesture } from "./use-pager-gesture";
import type { ViewerPosition } from "./use-viewer-position";
import { getZoom } from "./use-zoom";
import type { ZoomValues } from "./use-zoom";

const PAGE_GAP = space.lg;
const MOUNTED_OFFSETS = [-1, 0, 1];
/** The share of its size that the content loses when it is pulled down the whole viewport. */
const PULL_SHRINK = 0.5;

interface PageMotion {
  viewport: Size;
  zoomValues: ZoomValues;
  pullDistance: SharedValue<number>;
}

interface PageProps extends PageMotion {
  itemId: string;
  page: number;
  isCurrent: boolean;
  scrollPosition: SharedValue<number>;
  children: ReactNode;
}

function Page({
  itemId,
  page,
  isCurrent,
  viewport,
  zoomValues,
  scrollPosition,
  pullDistance,
  children,
}: PageProps): ReactNode {
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (page - scrollPosition.get()) * (viewport.width + PAGE_GAP) }],
  }));
  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = getZoom(zoomValues, itemId);
    const pullScale = 1 - (PULL_SHRINK * Math.max(0, pullDistance.get())) / viewport.height;
    return {
      transform: [
        { translateX: x },
        { translateY: y + pullDistance.get() },
        { scale: scale * pullScale },
      ],
    };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.clip, pageStyle]}>
      <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}

interface PagerProps<Item> extends PageMotion {
  item: Item;
  position: ViewerPosition<Item>;
  renderItem: (item: Item) => ReactNode;
  onTap: () => void;
  onPullDown: () => void;
  onPullUp: () => void;
}

/**
 * Mounts the current item and its two neighbors. Pages are numbered by swipes from the opening
 * page and not by list index, so nothing has to scroll when the list changes.
 */
export function Pager<Item extends MediaItem>({
  item,
  position: { items, index, setIndex },
  renderItem,
  onTap,
  onPullDown,
  onPullUp,
  ...motion
}: PagerProps<Item>): ReactNode {
  const [currentPage, setCurrentPage] = useState(0);
  const scrollPosition = useSharedValue(0);
  const firstPage = currentPage - index;

  const gesture = usePagerGesture({
    itemId: item.id,
    frame: { viewport: motion.viewport, content: fitSize(item, motion.viewport) },
    zoomValues: motion.zoomValues,
    pullDistance: motion.pullDistance,
    scrollPosition,
    firstPage,
    lastPage: firstPage + items.length - 1,
    onPageChange: (page) => {
      setCurrentPage(page);
      setIndex(page - firstPage);
    },
    onTap,
    onPullDown,
    onPullUp,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View testID="pager" collapsable={false} style={styles.clip}>
        {MOUNTED_OFFSETS.map((offset) => {
          const pageItem = items[index + offset];
          if (!pageItem) return null;
          return (
            <Page
              key={pageItem.id}
              itemId={pageItem.id}
              page={currentPage + offset}
              isCurrent={offset === 0}
              scrollPosition={scrollPosition}
              {...motion}
            >
              {renderItem(pageItem)}
            </Page>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
});
