import type { MediaType } from "../../device/media";
import type { AlbumSource } from "../organize/album-summaries";
import type { DateRange } from "./date-ranges";

/** The filter chips. An unset or false field does not filter. */
export interface SearchFilters {
  mediaType?: MediaType;
  dateRange?: DateRange;
  album?: AlbumSource;
  isFavorite?: boolean;
  isScreenshot?: boolean;
}

export function hasActiveFilter(filters: SearchFilters): boolean {
  return Object.values(filters).some(Boolean);
}
