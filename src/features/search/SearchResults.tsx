import { memo, useCallback, useMemo, useState, useSyncExternalStore } from "react";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import type { AssetSelectionProps } from "../../actions/AssetSelectionScreen";
import { PlaySlideshowButton } from "../../actions/PlaySlideshowButton";
import type { MediaRef } from "../../device/media";
import { Button } from "../../kit/controls/Button";
import { GridPlaceholder } from "../../kit/grid/GridPlaceholder";
import { MediaGrid } from "../../kit/grid/MediaGrid";
import { useAssetThumbnailSource } from "../../kit/grid/thumbnail-source";
import { useIsAccessLimited, useIsLibraryLoading } from "../../kit/hooks/use-library-state";
import { useServices } from "../../kit/hooks/use-services";
import { EmptyState } from "../../kit/layout/EmptyState";
import { SummaryBar } from "../../kit/layout/SummaryBar";
import { useAppNavigation } from "../../kit/routes";
import { formatCount } from "../../lib/format/quantities";
import { getIds } from "../../lib/grid/media-item";
import type { AssetListSource } from "../../lib/library/asset-lists";
import { hasActiveFilter } from "../../lib/search/filters";
import type { SearchFilters } from "../../lib/search/filters";

/**
 * Returns a key that restarts the grid at the top for a new query, and the grid's scroll handler.
 * The key is stable until the user scrolls, because remounting on each keystroke would flicker.
 */
function useGridKey(queryKey: string): [number, () => void] {
  const [gridKey, setGridKey] = useState(0);
  const [scrolledQueryKey, setScrolledQueryKey] = useState<string | null>(null);
  if (scrolledQueryKey !== null && scrolledQueryKey !== queryKey) {
    setScrolledQueryKey(null);
    setGridKey(gridKey + 1);
  }
  return [gridKey, () => setScrolledQueryKey(queryKey)];
}

interface ResultGridProps extends AssetSelectionProps {
  assets: readonly MediaRef[];
  queryKey: string;
}

function ResultGrid({ assets, queryKey, selection }: ResultGridProps): ReactNode {
  const navigation = useAppNavigation();
  const thumbnailSource = useAssetThumbnailSource();
  const [gridKey, handleScroll] = useGridKey(queryKey);
  const source = useMemo<AssetListSource>(
    () => ({ kind: "ids", assetIds: getIds(assets) }),
    [assets],
  );
  const openViewer = useCallback(
    (asset: MediaRef) => {
      Keyboard.dismiss();
      navigation.navigate("Viewer", { source, assetId: asset.id });
    },
    [navigation, source],
  );
  return (
    <>
      <SummaryBar text={formatCount(assets.length, "result")}>
        <PlaySlideshowButton source={source} variant="text" />
      </SummaryBar>
      <MediaGrid
        key={gridKey}
        items={assets}
        thumbnailSource={thumbnailSource}
        selection={selection}
        onOpenItem={openViewer}
        onTopItemChange={handleScroll}
      />
    </>
  );
}

interface SearchResultsProps extends AssetSelectionProps {
  text: string;
  filters: SearchFilters;
  onFiltersChange: (filters: SearchFilters) => void;
}

export const SearchResults = memo(function SearchResults({
  text,
  filters,
  selection,
  onFiltersChange,
}: SearchResultsProps): ReactNode {
  const { search } = useServices();
  const selector = useMemo(() => search.createSelector(text, filters), [search, text, filters]);
  const assets = useSyncExternalStore(search.subscribe, selector);
  const isIndexCurrent = useSyncExternalStore(search.subscribe, search.isIndexCurrent);
  const isLoading = useIsLibraryLoading();
  const isLimited = useIsAccessLimited();

  if (assets.length > 0) {
    const queryKey = JSON.stringify([text, filters]);
    return <ResultGrid assets={assets} queryKey={queryKey} selection={selection} />;
  }
  if (!isIndexCurrent || isLoading) return <GridPlaceholder />;
  const message = isLimited
    ? "Search covers only the photos you selected for Glassine."
    : "Try fewer words, or search by filename, album, month or year.";
  return (
    <EmptyState icon="search-outline" title="No results" message={message}>
      {hasActiveFilter(filters) && (
        <Button label="Clear filters" onPress={() => onFiltersChange({})} />
      )}
    </EmptyState>
  );
});
