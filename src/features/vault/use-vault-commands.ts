import type { Command } from "../../kit/controls/command";
import { useServices } from "../../kit/hooks/use-services";
import { requestDelete } from "../../lib/vault/request-delete";
import type { VaultItem } from "../../lib/vault/session/vault-items";
import { requestUnhide } from "../../lib/vault/unhide/request-unhide";

/** The commands for a selection of vault items, or for the viewer's current one. */
export function useVaultCommands(
  getItems: () => readonly VaultItem[],
  onAccepted?: () => void,
): Command[] {
  const services = useServices();
  return [
    {
      label: "Unhide",
      icon: "lock-open-outline",
      onPress: () => void requestUnhide(services, getItems(), onAccepted),
    },
    {
      label: "Delete",
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => void requestDelete(services, getItems(), onAccepted),
    },
  ];
}
