import { useRef, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import type { AssetSelectionProps } from "../../actions/AssetSelectionScreen";
import { SegmentedControl } from "../../kit/controls/SegmentedControl";
import { AssetGrid } from "../../kit/grid/AssetGrid";
import { ALL_ASSETS, useAssetList } from "../../kit/hooks/use-asset-list";
import { EmptyState } from "../../kit/layout/EmptyState";
import { space } from "../../kit/theme/metrics";
import { findIndexBefore } from "../../lib/grid/media-item";
import type { PeriodUnit } from "../../lib/grid/periods";
import { PeriodList } from "./PeriodList";

type Grouping = PeriodUnit | "all";

const SWITCH_WIDTH = 196;
const GROUPING_OPTIONS: readonly { value: Grouping; label: string }[] = [
  { value: "year", label: "Years" },
  { value: "month", label: "Months" },
  { value: "all", label: "All" },
];

/** The whole library by date. Changing the grouping keeps the visible date in view. */
export function PhotosSegment({ selection }: AssetSelectionProps): ReactNode {
  const assets = useAssetList(ALL_ASSETS);
  const isSelecting = useStore(selection.store, (state) => state.isActive);
  const [grouping, setGrouping] = useState<Grouping>("all");
  const [initialTime, setInitialTime] = useState(Infinity);
  const visibleTimeRef = useRef(Infinity);

  function setVisibleTime(time: number): void {
    visibleTimeRef.current = time;
  }

  function showGrouping(nextGrouping: Grouping, time: number): void {
    setVisibleTime(time);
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
          onTopItemChange={(asset) => setVisibleTime(asset.creationTime)}
          emptyState={
            <EmptyState
              icon="images-outline"
              title="No photos yet"
              message="Photos and videos that you take or save appear here."
            />
          }
        />
      ) : (
        <PeriodList
          key={grouping}
          assets={assets}
          unit={grouping}
          initialTime={initialTime}
          onVisibleTimeChange={setVisibleTime}
          onOpenPeriod={(time) => showGrouping(grouping === "year" ? "month" : "all", time)}
        />
      )}
      {assets.length > 0 && !isSelecting && (
        <SegmentedControl
          label="Group by"
          options={GROUPING_OPTIONS}
          value={grouping}
          onChange={(nextGrouping) => showGrouping(nextGrouping, visibleTimeRef.current)}
          style={styles.switch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switch: { position: "absolute", bottom: space.md, alignSelf: "center", width: SWITCH_WIDTH },
});
