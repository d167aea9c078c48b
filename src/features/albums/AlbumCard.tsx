import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AlbumCover } from "../../actions/albums/AlbumCover";
import { Text } from "../../kit/controls/Text";
import { Touchable } from "../../kit/controls/Touchable";
import { useAppNavigation } from "../../kit/routes";
import { space } from "../../kit/theme/metrics";
import { formatNumber } from "../../lib/format/quantities";
import type { AlbumSummary } from "../../lib/organize/album-summaries";

export function AlbumCard({ album }: { album: AlbumSummary }): ReactNode {
  const navigation = useAppNavigation();
  const countSuffix = ` (${formatNumber(album.itemCount)})`;
  return (
    <Touchable
      aria-label={album.name + countSuffix}
      onPress={() => navigation.navigate("Album", { source: album.source })}
    >
      <AlbumCover variant="card" asset={album.cover} />
      {/* The count is separate, so that a long name is truncated and the count is not. */}
      <View style={styles.caption}>
        <Text variant="button" numberOfLines={1} style={styles.name}>
          {album.name}
        </Text>
        <Text color="textSecondary" style={styles.count}>
          {countSuffix}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", alignItems: "baseline", paddingTop: space.sm },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
