import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "../../kit/controls/Icon";
import { SegmentedControl } from "../../kit/controls/SegmentedControl";
import { Text } from "../../kit/controls/Text";
import { Touchable } from "../../kit/controls/Touchable";
import { TRASHED_ASSETS, useAssetList } from "../../kit/hooks/use-asset-list";
import { useTotalSize } from "../../kit/hooks/use-total-size";
import { useAppNavigation } from "../../kit/routes";
import { size, space } from "../../kit/theme/metrics";
import type { Cleaner } from "../../lib/cleaner/cleaner";
import type { CleanerCategory } from "../../lib/cleaner/reclaimable-bytes";
import { formatBytes, formatCount } from "../../lib/format/quantities";

/** The totals and the tabs share one row on a screen that is wide enough for both. */
const MIN_WIDTHS = { totals: 250, tabs: 340 };

const TABS = [
  { value: "duplicates", label: "Duplicates" },
  { value: "largeFiles", label: "Large files" },
  { value: "screenshots", label: "Screenshots" },
  { value: "similar", label: "Similar" },
] as const;

function TrashLink(): ReactNode {
  const navigation = useAppNavigation();
  const assets = useAssetList(TRASHED_ASSETS);
  const totalBytes = useTotalSize(assets);
  if (assets.length === 0) return null;
  return (
    <Touchable onPress={() => navigation.navigate("Trash")} style={styles.trashLink}>
      <View style={styles.trashText}>
        <Text variant="button">
          {totalBytes ? formatBytes(totalBytes) : formatCount(assets.length)}
        </Text>
        <Text variant="note" color="textSecondary">
          waiting in Trash
        </Text>
      </View>
      <Icon name="chevron-forward-outline" size={size.smallIcon} />
    </Touchable>
  );
}

interface CleanerOverviewProps {
  cleaner: Cleaner;
  category: CleanerCategory;
  onChangeCategory: (category: CleanerCategory) => void;
}

/** The space to gain in total, in Trash and in each tab. */
export function CleanerOverview({
  cleaner,
  category,
  onChangeCategory,
}: CleanerOverviewProps): ReactNode {
  const isNarrow = useWindowDimensions().width < MIN_WIDTHS.tabs;
  const reclaimableBytes = useStore(cleaner.reclaimableBytes);
  const isSimilarIdle = useStore(cleaner.similarScan.job, (job) => job.status === "idle");

  function formatReclaimable(key: CleanerCategory | "total"): string {
    const isUnknown = !reclaimableBytes || (key === "similar" && isSimilarIdle);
    return isUnknown ? "–" : formatBytes(reclaimableBytes[key]);
  }

  return (
    <View style={styles.overview}>
      <View style={styles.totals}>
        <View accessible>
          <Text variant="display">{formatReclaimable("total")}</Text>
          <Text variant="note" color="textSecondary">
            could be freed
          </Text>
        </View>
        <TrashLink />
      </View>
      <SegmentedControl
        label="Cleaner sections"
        options={TABS.map((tab) => ({ ...tab, detail: formatReclaimable(tab.value) }))}
        value={category}
        onChange={onChangeCategory}
        style={[styles.tabs, isNarrow && styles.narrowTabs]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: space.md,
    columnGap: space.xl,
    paddingHorizontal: space.page,
  },
  totals: {
    flexDirection: "row",
    flexGrow: 1,
    flexBasis: MIN_WIDTHS.totals,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  tabs: { flexGrow: 2, flexShrink: 1, flexBasis: MIN_WIDTHS.tabs },
  narrowTabs: { marginHorizontal: space.xs - space.page },
  trashLink: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.touchTarget,
  },
  trashText: { alignItems: "flex-end", alignSelf: "flex-end" },
});
