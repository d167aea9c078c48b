import type { Command } from "../kit/controls/command";
import { useServices } from "../kit/hooks/use-services";
import { requestMoveToTrash } from "../lib/organize/move-to-trash";
import type { CommandTarget } from "./command-target";

export function useTrashCommand({ assetIds, onAccepted }: CommandTarget): Command {
  const services = useServices();

  async function moveToTrash(): Promise<void> {
    if (await requestMoveToTrash(services, [...assetIds])) onAccepted?.();
  }

  return { label: "Move to Trash", icon: "trash-outline", onPress: () => void moveToTrash() };
}
