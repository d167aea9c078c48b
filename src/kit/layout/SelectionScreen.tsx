import type { ReactNode } from "react";
import { useStore } from "zustand";

import { formatNumber } from "../../lib/format/quantities";
import type { MediaItem } from "../../lib/grid/media-item";
import type { Selection } from "../../lib/grid/selection";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { useAndroidBack } from "../hooks/use-android-back";
import { Header } from "./Header";
import { Screen } from "./Screen";
import type { ScreenLayoutProps } from "./Screen";

function SelectionHeader<Item extends MediaItem>({
  selection,
}: {
  selection: Selection<Item>;
}): ReactNode {
  const { selectedIds, itemCount } = useStore(selection.store);
  return (
    <Header
      title={selectedIds.size === 0 ? "Select items" : `${formatNumber(selectedIds.size)} selected`}
      leading={
        <IconButton icon="close-outline" label="Exit selection" onPress={selection.exitSelection} />
      }
    >
      <Button
        variant="bare"
        label={selectedIds.size === itemCount ? "Deselect all" : "Select all"}
        onPress={selection.toggleAll}
      />
    </Header>
  );
}

interface SelectionScreenProps<Item extends MediaItem> extends ScreenLayoutProps {
  selection: Selection<Item>;
  selectionToolbar: ReactNode;
}

/** A `Screen` that shows the selected count and `selectionToolbar` while in selection mode. */
export function SelectionScreen<Item extends MediaItem>({
  selection,
  selectionToolbar,
  header,
  footer,
  children,
}: SelectionScreenProps<Item>): ReactNode {
  const isSelecting = useStore(selection.store, (state) => state.isActive);
  useAndroidBack(isSelecting, selection.exitSelection);
  return (
    <Screen
      header={isSelecting ? <SelectionHeader selection={selection} /> : header}
      footer={isSelecting ? selectionToolbar : footer}
    >
      {children}
    </Screen>
  );
}
