import type { CoreServices } from "../core-services";
import { formatCount, formatNumber } from "../format/quantities";

interface MoveOptions {
  /** Replaces the confirmation's sentence. */
  message?: string;
  onUndo?: () => void;
}

/** Asks for confirmation, trashes the assets and offers Undo. Resolves to false when cancelled. */
export async function requestMoveToTrash(
  { dialogs, status, trash }: Pick<CoreServices, "dialogs" | "status" | "trash">,
  assetIds: readonly string[],
  { message = "Items stay in Trash until you restore or delete them.", onUndo }: MoveOptions = {},
): Promise<boolean> {
  const itemCount = formatCount(assetIds.length);
  const isConfirmed = await dialogs.requestConfirmation({
    title: `Move ${itemCount} to Trash?`,
    message,
    confirmLabel: `Move ${formatNumber(assetIds.length)} to Trash`,
  });
  if (!isConfirmed) return false;

  trash.trashAssets(assetIds);
  status.showMessage(`${itemCount} moved to Trash`, {
    label: "Undo",
    onPress() {
      trash.restoreAssets(assetIds);
      onUndo?.();
    },
  });
  return true;
}
