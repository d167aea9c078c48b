import { findPartitionIndex } from "../binary-search";
import type { GridRow } from "./grid-layout";

/**
 * A band is a horizontal slice of the grid, and one FlashList cell. FlashList accepts no cell
 * heights: it assumes 200 until it has measured a cell. With cells of other heights, its offsets
 * overlap after a few long jumps and it mounts hundreds of them. With this height they are exact.
 */
export const BAND_HEIGHT = 200;

function getRowCenter(row: GridRow | undefined): number {
  return row ? row.top + row.height / 2 : -Infinity;
}

/** Returns the top offset of each band. */
export function listBands(rows: readonly GridRow[]): number[] {
  const lastCenter = getRowCenter(rows.at(-1));
  const bandTops: number[] = [];
  for (let top = 0; top <= lastCenter; top += BAND_HEIGHT) bandTops.push(top);
  return bandTops;
}

function countRowsCenteredAbove(rows: readonly GridRow[], offset: number): number {
  return findPartitionIndex(rows.length, (index) => getRowCenter(rows[index]) >= offset);
}

/** Returns the rows whose center lies in the band. Up to half of such a row overhangs the band. */
export function listBandRows(rows: readonly GridRow[], bandTop: number): GridRow[] {
  return rows.slice(
    countRowsCenteredAbove(rows, bandTop),
    countRowsCenteredAbove(rows, bandTop + BAND_HEIGHT),
  );
}
