import type { MediaRef } from "../../device/media";
import { findPartitionIndex } from "../binary-search";

/** What the grid and the viewer need to know about a library asset or a vault item. */
export type MediaItem = Pick<
  MediaRef,
  "id" | "filename" | "mediaType" | "width" | "height" | "creationTime" | "duration"
>;

export interface Identified {
  id: string;
}

export function getIds(items: readonly Identified[]): string[] {
  return items.map((item) => item.id);
}

/** Returns the index of the first of `items` (newest first) created before `time`. */
export function findIndexBefore(items: readonly MediaItem[], time: number): number {
  return findPartitionIndex(items.length, (index) => (items[index]?.creationTime ?? 0) < time);
}
