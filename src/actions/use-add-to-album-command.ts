import type { Command } from "../kit/controls/command";
import { useServices } from "../kit/hooks/use-services";
import { addToAlbum } from "../lib/organize/album-membership";
import type { CommandTarget } from "./command-target";

export function useAddToAlbumCommand({ assetIds, onAccepted }: CommandTarget): Command {
  const services = useServices();

  async function addTarget(): Promise<void> {
    const album = await services.albumPicker.requestAlbum();
    if (!album) return;
    addToAlbum(services, album, [...assetIds]);
    onAccepted?.();
  }

  return { label: "Add to album", icon: "albums-outline", onPress: () => void addTarget() };
}
