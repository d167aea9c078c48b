import type { ReactNode } from "react";

import type { MediaRef } from "../device/media";
import type { ScreenLayoutProps } from "../kit/layout/Screen";
import { SelectionScreen } from "../kit/layout/SelectionScreen";
import { Toolbar } from "../kit/layout/Toolbar";
import type { Selection } from "../lib/grid/selection";
import { useSelectionTarget } from "./command-target";
import { useAddToAlbumCommand } from "./use-add-to-album-command";
import { useFavoriteCommand } from "./use-favorite-command";
import { useHideCommand } from "./use-hide-command";
import { useShareCommand } from "./use-share-command";
import { useTrashCommand } from "./use-trash-command";

export interface AssetSelectionProps {
  selection: Selection<MediaRef>;
}

function AssetToolbar({ selection }: AssetSelectionProps): ReactNode {
  const target = useSelectionTarget(selection);
  const commands = [
    useFavoriteCommand(target),
    useAddToAlbumCommand(target),
    useShareCommand(target),
    useHideCommand(target),
    useTrashCommand(target),
  ];
  const isDisabled = target.assetIds.size === 0;
  return <Toolbar commands={commands.map((command) => ({ ...command, isDisabled }))} />;
}

/** The frame of every screen that lists library assets. It offers the selection commands. */
export function AssetSelectionScreen(props: ScreenLayoutProps & AssetSelectionProps): ReactNode {
  return (
    <SelectionScreen {...props} selectionToolbar={<AssetToolbar selection={props.selection} />} />
  );
}
