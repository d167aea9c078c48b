import type { MediaItem } from "../src/lib/grid/media-item";

/** Returns a 4:3 photo whose id is `time`. A `time` without an offset is local. */
export function createMediaItem(time: string, overrides: Partial<MediaItem> = {}): MediaItem {
  const creationTime = new Date(time).getTime();
  const photo = {
    filename: "a.jpg",
    mediaType: "photo",
    width: 4,
    height: 3,
    duration: 0,
  } as const;
  return { ...photo, id: time, creationTime, ...overrides };
}
