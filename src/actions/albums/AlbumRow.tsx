import type { ReactNode } from "react";

import { ListRow } from "../../kit/controls/ListRow";
import { formatCount } from "../../lib/format/quantities";
import type { AlbumSummary } from "../../lib/organize/album-summaries";
import { AlbumCover } from "./AlbumCover";

interface AlbumRowProps {
  album: AlbumSummary;
  trailing?: ReactNode;
  onPress: () => void;
}

export function AlbumRow({ album, trailing, onPress }: AlbumRowProps): ReactNode {
  return (
    <ListRow
      title={album.name}
      description={formatCount(album.itemCount)}
      leading={<AlbumCover variant="row" asset={album.cover} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
