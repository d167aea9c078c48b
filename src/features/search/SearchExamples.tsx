import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useUserAlbums } from "../../actions/albums/use-album-summaries";
import { Icon } from "../../kit/controls/Icon";
import type { IconName } from "../../kit/controls/Icon";
import { ListRow } from "../../kit/controls/ListRow";
import { Text } from "../../kit/controls/Text";
import { ALL_ASSETS, useAssetList } from "../../kit/hooks/use-asset-list";
import { ScrollContent } from "../../kit/layout/ScrollContent";
import { space } from "../../kit/theme/metrics";
import { usePalette } from "../../kit/theme/theme";
import { formatMonthQuery } from "../../lib/search/keywords";

/** What the screen shows before anything is typed. The month and the album are the user's own. */
export function SearchExamples({ onPick }: { onPick: (query: string) => void }): ReactNode {
  const palette = usePalette();
  const [newestAsset] = useAssetList(ALL_ASSETS);
  const album = useUserAlbums().find(({ itemCount }) => itemCount > 0);
  const examples: { icon: IconName; query: string | undefined }[] = [
    { icon: "videocam-outline", query: "Videos last year" },
    { icon: "phone-portrait-outline", query: "Screenshots last month" },
    { icon: "calendar-outline", query: newestAsset && formatMonthQuery(newestAsset.creationTime) },
    { icon: "time-outline", query: "Yesterday" },
    { icon: "albums-outline", query: album?.name },
  ];
  return (
    <ScrollContent contentStyle={styles.content}>
      <Text role="heading" variant="micro" style={styles.text}>
        Try a search
      </Text>
      {examples.map(
        ({ icon, query }) =>
          query !== undefined && (
            <ListRow
              key={icon}
              title={query}
              leading={<Icon name={icon} color={palette.textSecondary} />}
              onPress={() => onPick(query)}
            />
          ),
      )}
      <Text variant="note" color="textSecondary" style={styles.text}>
        Combine filenames, albums, months, years and dates such as 2021-03-14.
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: "flex-start" },
  text: { paddingHorizontal: space.page, paddingTop: space.lg, paddingBottom: space.xs },
});
