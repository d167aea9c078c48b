import type { ReactNode } from "react";
import { View } from "react-native";

import type { MediaItem } from "../../lib/grid/media-item";
import { Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";
import { radius, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";
import { Thumbnail } from "./Thumbnail";
import type { ThumbnailSource } from "./thumbnail-source";

interface CoverCardProps<Item> {
  title: string;
  detail: string;
  coverItem: Item;
  thumbnailSource: ThumbnailSource<Item>;
  aspectRatio: number;
  onPress: () => void;
}

/** A wide picture with a title and a detail beneath it, for a year, a month or a memory. */
export function CoverCard<Item extends MediaItem>({
  title,
  detail,
  coverItem,
  thumbnailSource,
  aspectRatio,
  onPress,
}: CoverCardProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={onPress}>
      <View style={[styles.cover, { aspectRatio }]}>
        <Thumbnail item={coverItem} source={thumbnailSource} />
      </View>
      <View style={styles.caption}>
        <Text variant="title">{title}</Text>
        <Text variant="note" color="textSecondary">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cover: {
    overflow: "hidden",
    backgroundColor: palette.placeholder,
    borderRadius: radius.container,
  },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: space.md,
    paddingTop: space.sm,
  },
}));
