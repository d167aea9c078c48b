import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { SegmentedControl } from "../../kit/controls/SegmentedControl";
import { AssetGrid } from "../../kit/grid/AssetGrid";
import { ALL_ASSETS, useAssetList } from "../../kit/hooks/use-asset-list";
import { useIsAccessLimited } from "../../kit/hooks/use-library-state";
import { EmptyState } from "../../kit/layout/EmptyState";
import { space } from "../../kit/theme/metrics";
import { findIndexBefore } from "../../lib/grid/media-item";
import type { PeriodUnit } from "../../lib/grid/periods";
import type { LibrarySegmentProps } from "./LibraryScreen";
import { PeriodList } from "./PeriodList";

type Grouping = PeriodUnit | "all";

const SWITCH_WIDTH = 196;
const GROUPING_OPTIONS: readonly { value: Grouping; label: string }[] = [
  { value: "year", label: "Years" },
  { value: "month", label: "Months" },
  { value: "all", label: "All" },
];

/** The whole library by date. Changing the grouping keeps the visible date in view. */
export function PhotosSegment({ selection, visibleTime }: LibrarySegmentProps): ReactNode {
  const assets = useAssetList(ALL_ASSETS);
  const isLimited = useIsAccessLimited();
  const isSelecting = useStore(selection.store, (state) => state.isActive);
  const [grouping, setGrouping] = useState<Grouping>("all");
  const [initialTime, setInitialTime] = useState(visibleTime.getState);

  function showGrouping(nextGrouping: Grouping, time: number): void {
    visibleTime.setState(time);
    setInitialTime(time);
    setGrouping(nextGrouping);
  }

  return (
    <>
      {grouping === "all" || assets.length === 0 ? (
        <AssetGrid
          source={ALL_ASSETS}
          selection={selection}
          initialItemIndex={findIndexBefore(assets, initialTime + 1)}
          onTopItemChange={(asset) =>
            visibleTime.setState(asset === assets[0] ? Infinity : asset.creationTime)
          }
          emptyState={
            <EmptyState
              icon="images-outline"
              title="No photos yet"
              message={
                isLimited
                  ? "Tap Select more to choose what Glassine can show."
                  : "Photos and videos you take or save appear here."
              }
            />
          }
        />
      ) : (
        <PeriodList
          key={grouping}
          assets={assets}
          unit={grouping}
          initialTime={initialTime}
          onVisibleTimeChange={visibleTime.setState}
          onOpenPeriod={(time) => showGrouping(grouping === "year" ? "month" : "all", time)}
        />
      )}
      {assets.length > 0 && !isSelecting && (
        <SegmentedControl
          label="Group by"
          options={GROUPING_OPTIONS}
          value={grouping}
          onChange={(nextGrouping) => showGrouping(nextGrouping, visibleTime.getState())}
          style={styles.switch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switch: { position: "absolute", bottom: space.md, alignSelf: "center", width: SWITCH_WIDTH },
});
