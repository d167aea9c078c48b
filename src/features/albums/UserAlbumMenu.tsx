import { useState } from "react";
import type { ReactNode } from "react";

import { AlbumNameDialog } from "../../actions/albums/AlbumNameDialog";
import { useServices } from "../../kit/hooks/use-services";
import { MenuButton } from "../../kit/overlays/MenuButton";
import type { MenuCommand } from "../../kit/overlays/MenuButton";
import { useAppNavigation } from "../../kit/routes";
import type { NamedAlbum } from "../../lib/organize/albums";

export function UserAlbumMenu({ album }: { album: NamedAlbum }): ReactNode {
  const navigation = useAppNavigation();
  const { albums, dialogs, status } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${album.name}?`,
      message: "Its photos and videos stay in your library.",
      confirmLabel: "Delete album",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    albums.deleteAlbum(album.id);
    status.showMessage(`${album.name} deleted. Its items stay in your library.`);
  }

  const commands: MenuCommand[] = [
    { label: "Rename album", icon: "pencil-outline", onPress: () => setIsRenaming(true) },
    {
      label: "Delete album",
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => void confirmDeletion(),
    },
  ];
  return (
    <>
      <MenuButton label="Album options" commands={commands} />
      {isRenaming && <AlbumNameDialog album={album} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
