import type { ReactNode } from "react";

import type { AssetSelectionProps } from "../../actions/AssetSelectionScreen";
import { AssetGrid } from "../../kit/grid/AssetGrid";
import { EmptyState } from "../../kit/layout/EmptyState";
import type { AssetListSource } from "../../lib/library/asset-lists";

const FAVORITES: AssetListSource = { kind: "favorites" };

export function FavoritesSegment({ selection }: AssetSelectionProps): ReactNode {
  return (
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
  );
}
