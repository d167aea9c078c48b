import { useCallback } from "react";
import type { ReactNode } from "react";

import type { MediaRef } from "../../device/media";
import type { AssetListSource } from "../../lib/library/asset-lists";
import { useAssetList } from "../hooks/use-asset-list";
import { useIsLibraryLoading } from "../hooks/use-library-state";
import { useAppNavigation } from "../routes";
import { GridPlaceholder } from "./GridPlaceholder";
import { MediaGrid } from "./MediaGrid";
import type { MediaGridProps } from "./MediaGrid";
import { useAssetThumbnailSource } from "./thumbnail-source";

interface AssetGridProps extends Omit<
  MediaGridProps<MediaRef>,
  "items" | "thumbnailSource" | "onOpenItem"
> {
  /** Must keep its identity between renders. */
  source: AssetListSource;
  emptyState: ReactNode;
}

/** The grid of a live list of library assets. A tap opens the viewer on the same list. */
export function AssetGrid({ source, emptyState, ...gridProps }: AssetGridProps): ReactNode {
  const navigation = useAppNavigation();
  const assets = useAssetList(source);
  const thumbnailSource = useAssetThumbnailSource();
  const isLoading = useIsLibraryLoading();
  const openViewer = useCallback(
    (asset: MediaRef) => navigation.navigate("Viewer", { source, assetId: asset.id }),
    [navigation, source],
  );

  if (assets.length === 0) return isLoading ? <GridPlaceholder /> : emptyState;
  return (
    <MediaGrid
      items={assets}
      thumbnailSource={thumbnailSource}
      onOpenItem={openViewer}
      {...gridProps}
    />
  );
}
