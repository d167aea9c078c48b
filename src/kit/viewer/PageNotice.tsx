import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { MediaItem } from "../../lib/grid/media-item";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { size, space } from "../theme/metrics";
import type { ViewerSource } from "./viewer-source";

export const UNREADABLE_FILE_MESSAGE =
  "The file is damaged or unsupported. Another app may open it.";
const IN_CLOUD_MESSAGE = "It's stored in iCloud. Open it in Photos to download it.";
const TITLES = { photo: "Can't show this photo", video: "Can't play this video" };

interface PageNoticeProps<Item> {
  item: Item;
  source: ViewerSource<Item>;
  message?: string;
}

/** Explains why a page has no picture. It does not scroll, so gestures on it still turn the page. */
export function PageNotice<Item extends MediaItem>({
  item,
  source,
  message = UNREADABLE_FILE_MESSAGE,
}: PageNoticeProps<Item>): ReactNode {
  // Calling an undownloaded item damaged could lead the owner to delete it.
  const [isInCloud, setIsInCloud] = useState(false);
  useEffect(() => {
    source.isInCloud?.(item).then(setIsInCloud, () => setIsInCloud(false));
  }, [source, item]);

  return (
    <View style={styles.notice}>
      <Icon name={isInCloud ? "cloud-offline-outline" : "alert-circle-outline"} />
      <Text variant="title" isCentered>
        {TITLES[item.mediaType]}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {isInCloud ? IN_CLOUD_MESSAGE : message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.xxl,
  },
  message: { maxWidth: size.maxCardWidth },
});
