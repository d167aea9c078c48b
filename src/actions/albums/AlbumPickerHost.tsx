import { useState } from "react";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { ListRow } from "../../kit/controls/ListRow";
import { useServices } from "../../kit/hooks/use-services";
import { Sheet } from "../../kit/overlays/Sheet";
import type { AlbumRequest } from "../../lib/organize/album-picker";
import { AlbumCover } from "./AlbumCover";
import { AlbumNameDialog } from "./AlbumNameDialog";
import { AlbumRow } from "./AlbumRow";
import { useUserAlbums } from "./use-album-summaries";

function AlbumPickerSheet({ onClose }: AlbumRequest): ReactNode {
  const userAlbums = useUserAlbums();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    return <AlbumNameDialog onCreated={onClose} onClose={() => setIsCreating(false)} />;
  }
  return (
    <Sheet title="Add to album" onDismiss={() => onClose(null)}>
      <ListRow
        title="New album"
        leading={<AlbumCover variant="row" icon="add-outline" />}
        onPress={() => setIsCreating(true)}
      />
      {userAlbums.map((album) => (
        <AlbumRow key={album.id} album={album} onPress={() => onClose(album)} />
      ))}
    </Sheet>
  );
}

/** Renders the pending request of `services.albumPicker`. */
export function AlbumPickerHost(): ReactNode {
  const request = useStore(useServices().albumPicker.store);
  return request && <AlbumPickerSheet onClose={request.onClose} />;
}
