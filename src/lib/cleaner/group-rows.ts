import type { MediaRef } from "../../device/media";
import { getTileAspectRatio, TILE_GAP } from "../grid/grid-layout";
import type { AssetGroup } from "./asset-groups";

const TARGET_TILE_HEIGHT = 140;
/** A narrower cell has no room for the text under its tile. */
const MIN_TARGET_WIDTH = 104;
const MAX_TARGET_WIDTH = 180;

export type GroupRow = { key: string; group: AssetGroup } & (
  | { type: "heading" }
  | { type: "cells"; assets: readonly MediaRef[]; cellWidth: number }
);

/** Splits each group into a heading and rows of equal cells, so a large group is virtualized too. */
export function buildGroupRows(groups: readonly AssetGroup[], width: number): GroupRow[] {
  const rows: GroupRow[] = [];
  for (const group of groups) {
    const tileWidth =
      TARGET_TILE_HEIGHT * (group.assets[0] ? getTileAspectRatio(group.assets[0]) : 1);
    const targetWidth = Math.min(MAX_TARGET_WIDTH, Math.max(MIN_TARGET_WIDTH, tileWidth));
    const columnCount = Math.max(2, Math.round(width / targetWidth));
    const cellWidth = (width - TILE_GAP * (columnCount - 1)) / columnCount;
    rows.push({ type: "heading", key: group.key, group });
    for (let index = 0; index < group.assets.length; index += columnCount) {
      const assets = group.assets.slice(index, index + columnCount);
      rows.push({ type: "cells", key: `${group.key}:${index}`, group, assets, cellWidth });
    }
  }
  return rows;
}
