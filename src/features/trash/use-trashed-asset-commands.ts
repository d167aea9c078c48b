import type { CommandTarget } from "../../actions/command-target";
import type { Command } from "../../kit/controls/command";
import { useServices } from "../../kit/hooks/use-services";
import { restoreFromTrash } from "../../lib/organize/trash-list";

export function useTrashedAssetCommands({
  assetIds,
  getAssets,
  onAccepted,
}: CommandTarget): Command[] {
  const services = useServices();
  const isDisabled = assetIds.size === 0;

  function restoreTarget(): void {
    restoreFromTrash(services, [...assetIds]);
    onAccepted?.();
  }

  async function deleteTarget(): Promise<void> {
    if (await services.trashDeletion.deletePermanently(getAssets())) onAccepted?.();
  }

  return [
    { label: "Restore", icon: "arrow-undo-outline", isDisabled, onPress: restoreTarget },
    {
      label: "Delete permanently",
      icon: "trash-outline",
      isDisabled,
      isDestructive: true,
      onPress: () => void deleteTarget(),
    },
  ];
}
