import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../kit/controls/Button";
import { Text } from "../../kit/controls/Text";
import { useServices } from "../../kit/hooks/use-services";
import { space } from "../../kit/theme/metrics";
import type { AssetGroup } from "../../lib/cleaner/asset-groups";
import type { GroupCategory } from "../../lib/cleaner/reclaimable-bytes";
import { isFullyCompared } from "../../lib/cleaner/scan/file-results";
import { formatBytes, formatNumber } from "../../lib/format/quantities";
import { useOpenViewer } from "./use-open-viewer";

export function GroupHeading({
  category,
  group,
}: {
  category: GroupCategory;
  group: AssetGroup;
}): ReactNode {
  const { device, assetCaches } = useServices();
  const openViewer = useOpenViewer(group.assets);
  const isDuplicates = category === "duplicates";
  const extras = group.assets.slice(1);
  const mayDiffer =
    isDuplicates && extras.some((asset) => !isFullyCompared(asset, device.system.os));

  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant="button">
          {`${formatNumber(group.assets.length)} ${isDuplicates ? "copies" : "photos"}`}
        </Text>
        <Text variant="note" color="textTertiary" numberOfLines={1} style={styles.size}>
          {`${formatBytes(assetCaches.sumSizes(extras))} extra`}
        </Text>
        <Button variant="bare" label={isDuplicates ? "View" : "Compare"} onPress={openViewer} />
      </View>
      {mayDiffer && (
        <Text variant="note" color="warning" style={styles.note}>
          Their motion or edits may differ. View them first.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingStart: space.page,
    paddingEnd: space.page - space.md,
  },
  size: { flex: 1 },
  note: { paddingHorizontal: space.page, paddingBottom: space.sm },
});
