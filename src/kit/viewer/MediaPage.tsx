import type { ReactNode } from "react";

import type { MediaItem } from "../../lib/grid/media-item";
import { PhotoPage } from "./PhotoPage";
import type { PhotoPageProps } from "./PhotoPage";
import { VideoPage } from "./VideoPage";
import type { VideoPageProps } from "./VideoPage";

/** The content of one page of a `Pager`. Its key must be the id of `item`. */
export function MediaPage<Item extends MediaItem>(
  props: PhotoPageProps<Item> & VideoPageProps<Item>,
): ReactNode {
  return props.item.mediaType === "video" ? <VideoPage {...props} /> : <PhotoPage {...props} />;
}
