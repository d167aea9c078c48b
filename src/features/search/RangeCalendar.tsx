import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "../../kit/controls/Icon";
import { IconButton } from "../../kit/controls/IconButton";
import { Text } from "../../kit/controls/Text";
import { Touchable } from "../../kit/controls/Touchable";
import { radius, size, space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";
import { formatDate, formatMonth, formatWeekdayName } from "../../lib/format/dates";
import { listCalendarWeeks, selectDay } from "../../lib/search/calendar-picker";
import { getMonthRange } from "../../lib/search/date-ranges";
import type { DateRange } from "../../lib/search/date-ranges";

interface RangeProps {
  range: DateRange | undefined;
  onChange: (range: DateRange) => void;
}

function DayCell({ day, range, onChange }: RangeProps & { day?: DateRange }): ReactNode {
  const styles = useStyles();
  if (!day) return <View style={styles.cell} />;
  const isEdge = day.startTime === range?.startTime || day.endTime === range?.endTime;
  const isSelected = range && day.startTime >= range.startTime && day.endTime <= range.endTime;
  return (
    <Touchable
      aria-label={formatDate(day.startTime) + (isSelected ? ", selected" : "")}
      onPress={() => onChange(selectDay(range, day))}
      style={[styles.cell, isSelected && styles.selectedCell, isEdge && styles.edgeCell]}
    >
      <Text color={isEdge ? "background" : "text"}>{new Date(day.startTime).getDate()}</Text>
    </Touchable>
  );
}

/** One month at a time. The first tap picks a day, and the second extends it to a range. */
export function RangeCalendar({
  initialTime,
  ...rangeProps
}: RangeProps & { initialTime: number }): ReactNode {
  const styles = useStyles();
  const [monthTime, setMonthTime] = useState(initialTime);
  const weeks = listCalendarWeeks(monthTime);
  const fullWeek = weeks[1] ?? [];

  function renderStepButton(label: string, icon: IconName, monthCount: number): ReactNode {
    const date = new Date(monthTime);
    const { startTime } = getMonthRange(date.getFullYear(), date.getMonth() + monthCount);
    return <IconButton label={label} icon={icon} onPress={() => setMonthTime(startTime)} />;
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        {renderStepButton("Previous year", "play-back-outline", -12)}
        {renderStepButton("Previous month", "chevron-back-outline", -1)}
        <Text variant="button" accessibilityLiveRegion="polite" isCentered style={styles.fill}>
          {formatMonth(monthTime)}
        </Text>
        {renderStepButton("Next month", "chevron-forward-outline", 1)}
        {renderStepButton("Next year", "play-forward-outline", 12)}
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {fullWeek.map((day, index) => (
          <Text key={index} variant="micro" color="textTertiary" isCentered style={styles.fill}>
            {day && formatWeekdayName(day.startTime)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((day, index) => (
            <DayCell key={index} day={day} {...rangeProps} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  calendar: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.maxCardWidth,
    paddingHorizontal: space.xs,
  },
  row: { flexDirection: "row", alignItems: "center" },
  weekdays: { paddingVertical: space.sm },
  fill: { flex: 1 },
  cell: { flex: 1, alignItems: "center", justifyContent: "center", height: size.touchTarget },
  selectedCell: { backgroundColor: palette.selection },
  edgeCell: { backgroundColor: palette.text, borderRadius: radius.detail },
}));
