import { getTileAspectRatio, TILE_GAP } from "../../grid/grid-layout";
import type { AssetGroup } from "../asset-groups";

const TARGET_TILE_HEIGHT = 140;
/** A narrower cell has no room for the text under its tile. */
const MIN_TARGET_WIDTH = 120;
const MAX_TARGET_WIDTH = 180;

export type GroupRow =
  | { type: "heading"; group: AssetGroup }
  | {
      type: "cells";
      group: AssetGroup;
      startIndex: number;
      columnCount: number;
      cellWidth: number;
    };

/** Splits each group into a heading and rows of equal cells, so a large group is virtualized too. */
export function buildGroupRows(groups: readonly AssetGroup[], width: number): GroupRow[] {
  const rows: GroupRow[] = [];
  for (const group of groups) {
    const tileWidth =
      TARGET_TILE_HEIGHT * (group.assets[0] ? getTileAspectRatio(group.assets[0]) : 1);
    const targetWidth = Math.min(MAX_TARGET_WIDTH, Math.max(MIN_TARGET_WIDTH, tileWidth));
    const columnCount = Math.max(2, Math.round(width / targetWidth));
    const cellWidth = (width - TILE_GAP * (columnCount - 1)) / columnCount;
    rows.push({ type: "heading", group });
    for (let startIndex = 0; startIndex < group.assets.length; startIndex += columnCount) {
      rows.push({ type: "cells", group, startIndex, columnCount, cellWidth });
    }
  }
  return rows;
}
