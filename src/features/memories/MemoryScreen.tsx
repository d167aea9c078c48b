import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { AssetSelectionScreen } from "../../actions/AssetSelectionScreen";
import { PlaySlideshowButton } from "../../actions/PlaySlideshowButton";
import type { MediaRef } from "../../device/media";
import { AssetGrid } from "../../kit/grid/AssetGrid";
import { useServices } from "../../kit/hooks/use-services";
import { EmptyState } from "../../kit/layout/EmptyState";
import { Header } from "../../kit/layout/Header";
import type { ScreenProps } from "../../kit/routes";
import { getIds } from "../../lib/grid/media-item";
import { createSelection } from "../../lib/grid/selection";
import type { AssetListSource } from "../../lib/library/asset-lists";
import { findMemoryItems } from "../../lib/memories/memories";

export function MemoryScreen({ route }: ScreenProps<"Memory">): ReactNode {
  const { year } = route.params;
  const { library, today } = useServices();
  const assets = useStore(library.store, (state) => state.assets);
  const [selection] = useState(createSelection<MediaRef>);
  // An open memory keeps its date past midnight.
  const [openingDay] = useState(today.getState);
  const source = useMemo<AssetListSource>(
    () => ({ kind: "ids", assetIds: getIds(findMemoryItems(assets, openingDay, year)) }),
    [assets, openingDay, year],
  );

  const header = (
    <Header title={`On this day in ${year}`}>
      <PlaySlideshowButton source={source} />
    </Header>
  );
  return (
    <AssetSelectionScreen selection={selection} header={header}>
      <AssetGrid
        source={source}
        selection={selection}
        emptyState={
          <EmptyState
            icon="time-outline"
            title="Nothing left from this day"
            message="Its items were moved or deleted. Go back to see other years."
          />
        }
      />
    </AssetSelectionScreen>
  );
}
