import type { ReactNode } from "react";

import type { AssetSelectionProps } from "../../actions/AssetSelectionScreen";
import { PlaySlideshowButton } from "../../actions/PlaySlideshowButton";
import { AssetGrid } from "../../kit/grid/AssetGrid";
import { useAssetList } from "../../kit/hooks/use-asset-list";
import { EmptyState } from "../../kit/layout/EmptyState";
import { SummaryBar } from "../../kit/layout/SummaryBar";
import { formatCount } from "../../lib/format/quantities";
import type { AssetListSource } from "../../lib/library/asset-lists";

const FAVORITES: AssetListSource = { kind: "favorites" };

export function FavoritesSegment({ selection }: AssetSelectionProps): ReactNode {
  const itemCount = useAssetList(FAVORITES).length;
  return (
    <>
      {itemCount > 0 && (
        <SummaryBar text={formatCount(itemCount)}>
          <PlaySlideshowButton source={FAVORITES} variant="text" />
        </SummaryBar>
      )}
      <AssetGrid
        source={FAVORITES}
        selection={selection}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title="No favorites yet"
            message="Open a photo and tap the heart to keep it here."
          />
        }
      />
    </>
  );
}
