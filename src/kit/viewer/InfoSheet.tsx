import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { MediaItem } from "../../lib/grid/media-item";
import { listInfoRows } from "../../lib/viewer/item-details";
import type { ItemDetails } from "../../lib/viewer/item-details";
import { Text } from "../controls/Text";
import { Sheet } from "../overlays/Sheet";
import { size, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";
import type { ViewerSource } from "./viewer-source";

const LABEL_WIDTH = 96;
const UNREADABLE_DETAILS: ItemDetails = { sizeBytes: null, albumNames: [], metadata: {} };

interface InfoSheetProps<Item> {
  /** Must have the same id for the life of the component. */
  item: Item;
  source: ViewerSource<Item>;
  onDismiss: () => void;
}

export function InfoSheet<Item extends MediaItem>({
  item,
  source,
  onDismiss,
}: InfoSheetProps<Item>): ReactNode {
  const styles = useStyles();
  const [details, setDetails] = useState<ItemDetails>();

  useEffect(() => {
    void source
      .loadDetails(item)
      .catch(() => UNREADABLE_DETAILS)
      .then(setDetails);
  }, [source, item]);

  return (
    <Sheet title={item.filename} onDismiss={onDismiss}>
      {listInfoRows(item, details).map(({ label, value }) => (
        <View key={label} style={styles.row}>
          <Text variant="note" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "baseline",
    marginHorizontal: space.page,
    paddingVertical: space.md,
    borderTopColor: palette.divider,
    borderTopWidth: size.border,
  },
  label: { minWidth: LABEL_WIDTH, paddingEnd: space.xs },
  value: { flex: 1 },
}));
