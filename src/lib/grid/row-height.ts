import { GRID_ROW_HEIGHTS } from "../settings/settings";
import type { SettingsValues } from "../settings/settings";

type RowHeight = SettingsValues["gridRowHeight"];

/** A pinch that changes the distance between the fingers by less than this factor is ignored. */
const MIN_PINCH_FACTOR = 1.15;

/** Returns the next larger (1) or smaller (-1) row height, or undefined when there is none. */
export function getAdjacentRowHeight(rowHeight: RowHeight, step: 1 | -1): RowHeight | undefined {
  return GRID_ROW_HEIGHTS[GRID_ROW_HEIGHTS.indexOf(rowHeight) + step];
}

export function getPinchedRowHeight(rowHeight: RowHeight, scale: number): RowHeight {
  if (Math.max(scale, 1 / scale) < MIN_PINCH_FACTOR) return rowHeight;
  return getAdjacentRowHeight(rowHeight, scale > 1 ? 1 : -1) ?? rowHeight;
}
