import type { ReactNode } from "react";

import { useAssetTarget } from "../../actions/command-target";
import type { ScreenProps } from "../../kit/routes";
import { MediaViewer } from "../../kit/viewer/MediaViewer";
import { useViewerPosition } from "../../kit/viewer/use-viewer-position";
import { useAssetViewerSource } from "../../kit/viewer/viewer-source";
import { useTrashedAssetCommands } from "./use-trashed-asset-commands";
import { useTrashedAssets } from "./use-trashed-assets";

export function TrashViewerScreen({ route }: ScreenProps<"TrashViewer">): ReactNode {
  const position = useViewerPosition(useTrashedAssets(), route.params.assetId);
  const viewerSource = useAssetViewerSource();
  const commands = useTrashedAssetCommands(useAssetTarget(position.item));
  return <MediaViewer position={position} source={viewerSource} commands={commands} />;
}
