import type { Command } from "../kit/controls/command";
import { useServices } from "../kit/hooks/use-services";
import type { CommandTarget } from "./command-target";

export function useShareCommand({ getAssets, onAccepted }: CommandTarget): Command {
  const { assetSharing } = useServices();

  async function shareTarget(): Promise<void> {
    if (await assetSharing.shareAssets(getAssets())) onAccepted?.();
  }

  return { label: "Share", icon: "share-outline", onPress: () => void shareTarget() };
}
