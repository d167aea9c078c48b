import { useMemo } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "../../kit/controls/Text";
import { CardList } from "../../kit/grid/CardList";
import { CoverCard } from "../../kit/grid/CoverCard";
import { GridPlaceholder } from "../../kit/grid/GridPlaceholder";
import { useAssetThumbnailSource } from "../../kit/grid/thumbnail-source";
import { ALL_ASSETS, useAssetList } from "../../kit/hooks/use-asset-list";
import { useIsLibraryLoading } from "../../kit/hooks/use-library-state";
import { useToday } from "../../kit/hooks/use-today";
import { EmptyState } from "../../kit/layout/EmptyState";
import { useAppNavigation } from "../../kit/routes";
import { space } from "../../kit/theme/metrics";
import { formatMonthDay } from "../../lib/format/dates";
import { formatCount } from "../../lib/format/quantities";
import { listMemories } from "../../lib/memories/memories";

const MIN_CARD_WIDTH = 280;
const COVER_ASPECT_RATIO = 1.35;

export function MemoriesSegment(): ReactNode {
  const navigation = useAppNavigation();
  const assets = useAssetList(ALL_ASSETS);
  const today = useToday();
  const thumbnailSource = useAssetThumbnailSource();
  const memories = useMemo(() => listMemories(assets, today), [assets, today]);
  const isLoading = useIsLibraryLoading();

  if (memories.length === 0) {
    if (isLoading) return <GridPlaceholder />;
    return (
      <EmptyState
        icon="time-outline"
        title="No memories today"
        message={`Nothing was taken on ${formatMonthDay(today)} in earlier years. Check back tomorrow.`}
      />
    );
  }
  return (
    <CardList
      data={memories}
      minCardWidth={MIN_CARD_WIDTH}
      keyExtractor={(memory) => String(memory.year)}
      ListHeaderComponent={
        <Text role="heading" variant="micro" color="textSecondary" style={styles.heading}>
          On this day · {formatMonthDay(today)}
        </Text>
      }
      renderCard={({ year, yearsAgo, coverItem, itemCount }) => (
        <CoverCard
          title={String(year)}
          detail={`${formatCount(yearsAgo, "year")} ago · ${formatCount(itemCount)}`}
          coverItem={coverItem}
          thumbnailSource={thumbnailSource}
          aspectRatio={COVER_ASPECT_RATIO}
          onPress={() => navigation.navigate("Memory", { year })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md / 2, paddingTop: space.sm },
});
