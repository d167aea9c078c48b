import { addIndex } from "./bitset";
import type { Bitset } from "./bitset";

/** No word contains it, so no match spans two rows. */
const ROW_SEPARATOR = "\n";

/** Many short texts in one string, which the engine's native `indexOf` scans at memory speed. */
export interface TextColumn {
  text: string;
  /** For each row, the offset at which the next row starts. */
  endOffsets: Int32Array;
}

export function createTextColumn(rows: readonly string[]): TextColumn {
  const endOffsets = new Int32Array(rows.length);
  let offset = 0;
  rows.forEach((row, rowIndex) => {
    offset += row.length + ROW_SEPARATOR.length;
    endOffsets[rowIndex] = offset;
  });
  return { text: rows.join(ROW_SEPARATOR), endOffsets };
}

/** Adds `firstIndex` plus the index of each row that contains `substring` to `matches`. */
export function addMatchingRows(
  matches: Bitset,
  firstIndex: number,
  { text, endOffsets }: TextColumn,
  substring: string,
): void {
  let rowIndex = 0;
  let offset = text.indexOf(substring);
  while (offset >= 0) {
    while ((endOffsets[rowIndex] ?? Infinity) <= offset) rowIndex += 1;
    addIndex(matches, firstIndex + rowIndex);
    offset = text.indexOf(substring, endOffsets[rowIndex]);
  }
}
