import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { formatDay, formatMonth } from "../../lib/format/dates";
import { DAY_ROW_HEIGHT, MONTH_ROW_HEIGHT } from "../../lib/grid/grid-layout";
import type { MediaItem } from "../../lib/grid/media-item";
import type { Selection } from "../../lib/grid/selection";
import { Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";
import { useToday } from "../hooks/use-today";
import { size, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";
import { SelectionCheck } from "./SelectionCheck";

const DAY_HIT_SLOP = { top: size.touchTarget - DAY_ROW_HEIGHT };

export function MonthLabel({ time }: { time: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.month}>
      <Text role="heading" variant="micro">
        {formatMonth(time)}
      </Text>
    </View>
  );
}

interface DayLabelProps<Item extends MediaItem> {
  time: number;
  dayItems: readonly Item[];
  selection: Selection<Item>;
}

/** A press selects or deselects the whole day. */
export function DayLabel<Item extends MediaItem>({
  time,
  dayItems,
  selection,
}: DayLabelProps<Item>): ReactNode {
  const styles = useStyles();
  const day = formatDay(time, useToday());
  const isSelecting = useStore(selection.store, (state) => state.isActive);
  const isSelected = useStore(selection.store, ({ selectedIds }) =>
    dayItems.every((item) => selectedIds.has(item.id)),
  );
  return (
    <Touchable
      aria-label={`${isSelected ? "Deselect" : "Select"} ${day}`}
      hitSlop={DAY_HIT_SLOP}
      onPress={() => selection.toggleItems(dayItems)}
      style={styles.day}
    >
      {isSelecting && <SelectionCheck isSelected={isSelected} />}
      <Text variant="note" color="textSecondary">
        {day}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  month: {
    justifyContent: "center",
    height: MONTH_ROW_HEIGHT,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    backgroundColor: palette.background,
  },
  day: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.sm,
    height: DAY_ROW_HEIGHT,
    paddingHorizontal: space.page,
  },
}));
