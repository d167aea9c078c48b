import type { ReactNode } from "react";

import { useAlbumName } from "../../actions/albums/use-album-summaries";
import { Chip } from "../../kit/controls/Chip";
import { useToday } from "../../kit/hooks/use-today";
import { formatDateRange } from "../../lib/search/calendar-picker";
import type { SearchFilters } from "../../lib/search/filters";
import { ChipRow } from "./ChipRow";
import { AlbumOptions, DateOptions, TYPE_LABELS, TypeOptions } from "./FilterOptions";
import { SheetChip } from "./SheetChip";

interface FilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const today = useToday();
  const albumName = useAlbumName(filters.album?.albumId);

  function updateFilters(changes: SearchFilters, closeSheet?: () => void): void {
    onChange({ ...filters, ...changes });
    closeSheet?.();
  }

  return (
    <ChipRow>
      <SheetChip
        title="Type"
        valueLabel={filters.mediaType && TYPE_LABELS[filters.mediaType]}
        renderOptions={(closeSheet) => (
          <TypeOptions
            value={filters.mediaType}
            onPick={(mediaType) => updateFilters({ mediaType }, closeSheet)}
          />
        )}
      />
      <SheetChip
        title="Date"
        valueLabel={filters.dateRange && formatDateRange(filters.dateRange, today)}
        renderOptions={(closeSheet) => (
          <DateOptions
            value={filters.dateRange}
            onPick={(dateRange) => updateFilters({ dateRange }, closeSheet)}
            onChange={(dateRange) => updateFilters({ dateRange })}
          />
        )}
      />
      <SheetChip
        title="Album"
        valueLabel={filters.album && (albumName ?? "Deleted album")}
        renderOptions={(closeSheet) => (
          <AlbumOptions
            value={filters.album}
            onPick={(album) => updateFilters({ album }, closeSheet)}
          />
        )}
      />
      <Chip
        role="checkbox"
        label="Favorites"
        isSelected={filters.isFavorite}
        onPress={() => updateFilters({ isFavorite: !filters.isFavorite })}
      />
      <Chip
        role="checkbox"
        label="Screenshots"
        isSelected={filters.isScreenshot}
        onPress={() => updateFilters({ isScreenshot: !filters.isScreenshot })}
      />
    </ChipRow>
  );
}
