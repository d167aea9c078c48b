import type { ReactNode } from "react";
import type { AccessibilityProps } from "react-native";

import { ListRow } from "../../kit/controls/ListRow";
import { formatCount } from "../../lib/format/quantities";
import type { AlbumSummary } from "../../lib/organize/album-summaries";
import { AlbumCover } from "./AlbumCover";

interface AlbumRowProps extends AccessibilityProps {
  album: AlbumSummary;
  trailing?: ReactNode;
  onPress: () => void;
}

export function AlbumRow({ album, ...rowProps }: AlbumRowProps): ReactNode {
  return (
    <ListRow
      title={album.name}
      description={formatCount(album.itemCount)}
      leading={<AlbumCover variant="row" asset={album.cover} />}
      {...rowProps}
    />
  );
}
