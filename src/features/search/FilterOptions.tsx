import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AlbumCover } from "../../actions/albums/AlbumCover";
import { AlbumRow } from "../../actions/albums/AlbumRow";
import { useDeviceAlbums, useUserAlbums } from "../../actions/albums/use-album-summaries";
import type { MediaType } from "../../device/media";
import { Chip } from "../../kit/controls/Chip";
import { Icon } from "../../kit/controls/Icon";
import { ListRow } from "../../kit/controls/ListRow";
import { Text } from "../../kit/controls/Text";
import { useToday } from "../../kit/hooks/use-today";
import { space } from "../../kit/theme/metrics";
import type { AlbumSource } from "../../lib/organize/album-summaries";
import { formatDateRange } from "../../lib/search/calendar-picker";
import { listRelativePeriods } from "../../lib/search/date-ranges";
import type { DateRange } from "../../lib/search/date-ranges";
import { ChipRow } from "./ChipRow";
import { RangeCalendar } from "./RangeCalendar";

export const TYPE_LABELS = { photo: "Photos", video: "Videos" };
const TYPE_OPTIONS = [undefined, "photo", "video"] as const;

interface OptionsProps<Value> {
  value: Value | undefined;
  /** Sets or clears the filter, and closes its sheet. */
  onPick: (value: Value | undefined) => void;
}

function getRadioProps(isChecked: boolean): {
  role: "radio";
  "aria-checked": boolean;
  trailing: ReactNode;
} {
  const trailing = isChecked && <Icon name="checkmark-outline" />;
  return { role: "radio", "aria-checked": isChecked, trailing };
}

export function TypeOptions({ value, onPick }: OptionsProps<MediaType>): ReactNode {
  return TYPE_OPTIONS.map((mediaType) => (
    <ListRow
      key={mediaType ?? "any"}
      title={mediaType ? TYPE_LABELS[mediaType] : "Any type"}
      onPress={() => onPick(mediaType)}
      {...getRadioProps(mediaType === value)}
    />
  ));
}

export function AlbumOptions({ value, onPick }: OptionsProps<AlbumSource>): ReactNode {
  const albums = [...useUserAlbums(), ...useDeviceAlbums()];
  return (
    <>
      <ListRow
        title="Any album"
        leading={<AlbumCover variant="row" />}
        onPress={() => onPick(undefined)}
        {...getRadioProps(!value)}
      />
      {albums.map((album) => (
        <AlbumRow
          key={album.id}
          album={album}
          onPress={() => onPick(album.source)}
          {...getRadioProps(album.id === value?.albumId)}
        />
      ))}
    </>
  );
}

interface DateOptionsProps extends OptionsProps<DateRange> {
  /** Sets the filter and leaves its sheet open. */
  onChange: (range: DateRange) => void;
}

export function DateOptions({ value, onPick, onChange }: DateOptionsProps): ReactNode {
  const today = useToday();
  const valueLabel = value && formatDateRange(value, today);
  return (
    <>
      <ChipRow>
        <Chip role="radio" label="Any date" isSelected={!value} onPress={() => onPick(undefined)} />
        {listRelativePeriods(today).map(({ name, range }) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === valueLabel}
            onPress={() => onPick(range)}
          />
        ))}
      </ChipRow>
      <Text variant="note" color="textSecondary" style={styles.hint}>
        {valueLabel ?? "Or tap the first day, then the last."}
      </Text>
      <RangeCalendar initialTime={value?.startTime ?? today} range={value} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.page, paddingVertical: space.md },
});
