import type { ViewToken } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";

import type { MediaRef } from "../../device/media";
import { CardList } from "../../kit/grid/CardList";
import { CoverCard } from "../../kit/grid/CoverCard";
import { useAssetThumbnailSource } from "../../kit/grid/thumbnail-source";
import { formatMonth, formatYear } from "../../lib/format/dates";
import { formatCount } from "../../lib/format/quantities";
import { groupByPeriod } from "../../lib/grid/periods";
import type { Period, PeriodUnit } from "../../lib/grid/periods";

const MIN_CARD_WIDTH = 280;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };
const CARD_FORMATS = {
  year: { formatTitle: formatYear, aspectRatio: 1.5 },
  month: { formatTitle: formatMonth, aspectRatio: 2 },
};

interface PeriodListProps {
  assets: readonly MediaRef[];
  unit: PeriodUnit;
  /** The list starts at the period that contains this time. */
  initialTime: number;
  /** Reports `initialTime` while its period is visible, and otherwise the first visible period. */
  onVisibleTimeChange: (time: number) => void;
  /** Receives the time of the period's newest asset. */
  onOpenPeriod: (time: number) => void;
}

/** One cover card for each year or month of the library. */
export function PeriodList({
  assets,
  unit,
  initialTime,
  onVisibleTimeChange,
  onOpenPeriod,
}: PeriodListProps): ReactNode {
  const thumbnailSource = useAssetThumbnailSource();
  const periods = useMemo(() => groupByPeriod(assets, unit), [assets, unit]);
  const [initialIndex] = useState(() =>
    periods.findIndex((period) => period.startTime <= initialTime),
  );
  const { formatTitle, aspectRatio } = CARD_FORMATS[unit];

  function reportVisibleTime({
    viewableItems,
  }: {
    viewableItems: ViewToken<Period<MediaRef>>[];
  }): void {
    const isInitialVisible = viewableItems.some(({ index }) => index === initialIndex);
    const time = isInitialVisible ? initialTime : viewableItems[0]?.item.newestItem.creationTime;
    if (time !== undefined) onVisibleTimeChange(time);
  }

  return (
    <CardList
      data={periods}
      minCardWidth={MIN_CARD_WIDTH}
      keyExtractor={(period) => String(period.startTime)}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleTime}
      renderCard={(period) => (
        <CoverCard
          title={formatTitle(period.startTime)}
          detail={formatCount(period.itemCount)}
          coverItem={period.coverItem}
          thumbnailSource={thumbnailSource}
          aspectRatio={aspectRatio}
          onPress={() => onOpenPeriod(period.newestItem.creationTime)}
        />
      )}
    />
  );
}
