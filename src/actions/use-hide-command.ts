import type { Command } from "../kit/controls/command";
import { useServices } from "../kit/hooks/use-services";
import { requestHide } from "../lib/vault/hide/request-hide";
import type { CommandTarget } from "./command-target";

export function useHideCommand({ getAssets, onAccepted }: CommandTarget): Command {
  const services = useServices();
  return {
    label: "Move to vault",
    icon: "lock-closed-outline",
    onPress: () => void requestHide(services, getAssets(), onAccepted),
  };
}
