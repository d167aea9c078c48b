import { useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { MediaItem } from "../../lib/grid/media-item";
import { Icon } from "../controls/Icon";
import { Touchable } from "../controls/Touchable";
import { Thumbnail } from "../grid/Thumbnail";
import type { ThumbnailSource } from "../grid/thumbnail-source";
import { radius, size, space } from "../theme/metrics";
import { onPhotoColors } from "../theme/palettes";
import { createThemedStyles } from "../theme/themed-styles";
import type { ViewerPosition } from "./use-viewer-position";

const FILMSTRIP_HEIGHT = 58;
const CELL_WIDTH = size.touchTarget;

interface FilmstripProps<Item> {
  position: ViewerPosition<Item>;
  source: ThumbnailSource<Item>;
  width: number;
}

/** The offsets leave out the list's side padding, so scrolling to a cell centers it. */
function getItemLayout(
  _items: unknown,
  index: number,
): { index: number; length: number; offset: number } {
  return { index, length: CELL_WIDTH, offset: index * CELL_WIDTH };
}

/** A `FlatList` with fixed cells opens at any index without laying out the cells before it. */
export function Filmstrip<Item extends MediaItem>({
  position: { items, index: currentIndex, moveBy },
  source,
  width,
}: FilmstripProps<Item>): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlatList<Item>>(null);
  const [initialIndex] = useState(currentIndex);
  const centeredIndexRef = useRef(currentIndex);
  const isMotionReduced = useReducedMotion();
  const visibleCellCount = Math.ceil(width / CELL_WIDTH);

  useEffect(() => {
    const distance = Math.abs(currentIndex - centeredIndexRef.current);
    centeredIndexRef.current = currentIndex;
    const animated = !isMotionReduced && distance > 0 && distance < visibleCellCount;
    listRef.current?.scrollToIndex({ index: currentIndex, animated });
  }, [currentIndex, visibleCellCount, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      testID="filmstrip"
      horizontal
      data={items}
      extraData={currentIndex}
      getItemLayout={getItemLayout}
      initialScrollIndex={Math.min(initialIndex, items.length - 1)}
      initialNumToRender={Math.ceil(visibleCellCount / 2)}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={{ paddingHorizontal: (width - CELL_WIDTH) / 2 }}
      renderItem={({ item, index }) => (
        <Touchable
          aria-label={`Show ${item.filename}${index === currentIndex ? ", current" : ""}`}
          onPress={() => moveBy(index - currentIndex)}
          style={[styles.cell, index === currentIndex && styles.currentCell]}
        >
          <View style={[styles.picture, index === currentIndex && styles.currentPicture]}>
            <Thumbnail item={item} source={source} />
            {item.mediaType === "video" && (
              <Icon name="play" size={space.md} color={onPhotoColors.foreground} />
            )}
          </View>
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { flexGrow: 0, height: FILMSTRIP_HEIGHT },
  cell: {
    width: CELL_WIDTH,
    height: FILMSTRIP_HEIGHT,
    paddingHorizontal: size.border,
    paddingVertical: space.sm,
  },
  currentCell: { paddingVertical: space.xs },
  picture: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    padding: space.xs / 2,
    overflow: "hidden",
    backgroundColor: palette.placeholder,
  },
  currentPicture: {
    borderColor: palette.text,
    borderRadius: radius.detail,
    borderWidth: 2 * size.border,
  },
}));
