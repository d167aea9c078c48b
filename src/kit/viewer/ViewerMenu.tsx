import type { ReactNode } from "react";

import type { MediaItem } from "../../lib/grid/media-item";
import { MenuButton } from "../overlays/MenuButton";
import type { MenuCommand } from "../overlays/MenuButton";
import type { ViewerPosition } from "./use-viewer-position";

interface ViewerMenuProps {
  commands: readonly MenuCommand[];
  position: ViewerPosition<MediaItem>;
  hasPagingCommands: boolean;
  isZoomed: boolean;
  onToggleZoom: () => void;
  onHideBars: () => void;
}

/** The overflow menu: `commands`, then an equivalent for each gesture that has no other button. */
export function ViewerMenu({
  commands,
  position: { items, index, item, moveBy },
  hasPagingCommands,
  isZoomed,
  onToggleZoom,
  onHideBars,
}: ViewerMenuProps): ReactNode {
  const allCommands = [...commands];
  if (hasPagingCommands && index > 0) {
    allCommands.push({ label: "Previous", icon: "arrow-back-outline", onPress: () => moveBy(-1) });
  }
  if (hasPagingCommands && index < items.length - 1) {
    allCommands.push({ label: "Next", icon: "arrow-forward-outline", onPress: () => moveBy(1) });
  }
  if (item?.mediaType === "photo") {
    allCommands.push({
      label: isZoomed ? "Zoom out" : "Zoom in",
      icon: isZoomed ? "contract-outline" : "expand-outline",
      onPress: onToggleZoom,
    });
  }
  allCommands.push({ label: "Full screen", icon: "scan-outline", onPress: onHideBars });
  return <MenuButton isFloating commands={allCommands} />;
}
