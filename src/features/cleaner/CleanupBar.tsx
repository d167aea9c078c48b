import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import type { MediaRef } from "../../device/media";
import { AlertText } from "../../kit/controls/AlertText";
import { Button } from "../../kit/controls/Button";
import { Text } from "../../kit/controls/Text";
import { useServices } from "../../kit/hooks/use-services";
import { size, space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";
import type { AssetGroup } from "../../lib/cleaner/asset-groups";
import { getWholeGroupWarning } from "../../lib/cleaner/review/cleanup";
import { formatBytes, formatCount } from "../../lib/format/quantities";
import type { Selection } from "../../lib/grid/selection";

/** Below this width, at the default text size, the button has no room for the count and size. */
const MIN_FULL_LABEL_WIDTH = 360;

interface CleanupBarProps {
  selection: Selection<MediaRef>;
  /** The groups that `selection` covers. Empty for a plain list. */
  groups: readonly AssetGroup[];
  onPress: () => void;
}

/** "Move to Trash", with the count and size of the selection. */
export function CleanupBar({ selection, groups, onPress }: CleanupBarProps): ReactNode {
  const styles = useStyles();
  const { assetCaches } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const selectedIds = useStore(selection.store, (state) => state.selectedIds);
  const hasSelection = selectedIds.size > 0;
  const selectedBytes = assetCaches.sumSizes(selection.getSelectedItems());
  const summary = `${formatCount(selectedIds.size)}, ${formatBytes(selectedBytes)}`;
  const warning = hasSelection ? getWholeGroupWarning(groups, selectedIds) : undefined;
  const hasFullLabel = hasSelection && width / fontScale >= MIN_FULL_LABEL_WIDTH;

  return (
    <View style={styles.bar}>
      {warning !== undefined && (
        <AlertText color="warning" isCentered>
          {warning}
        </AlertText>
      )}
      <View style={styles.row}>
        {!hasFullLabel && (
          <Text variant="note" color="textSecondary" style={styles.fill}>
            {hasSelection ? summary : "Tap items to select"}
          </Text>
        )}
        <Button
          variant="filled"
          label={hasFullLabel ? `Move to Trash · ${summary}` : "Move to Trash"}
          isDisabled={!hasSelection}
          onPress={onPress}
          style={hasFullLabel && styles.fill}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
    borderTopColor: palette.divider,
    borderTopWidth: size.border,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    width: "100%",
    maxWidth: size.maxCardWidth,
  },
  fill: { flex: 1 },
}));
