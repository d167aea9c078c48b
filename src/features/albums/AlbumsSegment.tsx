import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AlbumNameDialog } from "../../actions/albums/AlbumNameDialog";
import { useDeviceAlbums, useUserAlbums } from "../../actions/albums/use-album-summaries";
import { Button } from "../../kit/controls/Button";
import { Text } from "../../kit/controls/Text";
import { CardList } from "../../kit/grid/CardList";
import { GridPlaceholder } from "../../kit/grid/GridPlaceholder";
import { useIsLibraryLoading } from "../../kit/hooks/use-library-state";
import { EmptyState } from "../../kit/layout/EmptyState";
import { space } from "../../kit/theme/metrics";
import type { AlbumSummary } from "../../lib/organize/album-summaries";
import { AlbumCard } from "./AlbumCard";

/** Two columns on the narrowest phone. */
const MIN_CARD_WIDTH = 160;
const EMPTY_TITLE = "No albums yet";
const EMPTY_MESSAGE = "Make one to keep a trip or an event together.";

type ListEntry = AlbumSummary | "userHeading" | "deviceHeading";

interface AlbumListProps {
  onCreateAlbum: () => void;
}

function AlbumList({ onCreateAlbum }: AlbumListProps): ReactNode {
  const userAlbums = useUserAlbums();
  const deviceAlbums = useDeviceAlbums();
  const isLoading = useIsLibraryLoading();

  if (userAlbums.length === 0 && deviceAlbums.length === 0) {
    if (isLoading) return <GridPlaceholder />;
    return (
      <EmptyState icon="albums-outline" title={EMPTY_TITLE} message={EMPTY_MESSAGE}>
        <Button variant="filled" label="New album" onPress={onCreateAlbum} />
      </EmptyState>
    );
  }

  function renderEntry(entry: ListEntry): ReactNode {
    if (typeof entry !== "string") return <AlbumCard album={entry} />;
    const isUserHeading = entry === "userHeading";
    return (
      <>
        <View style={styles.heading}>
          <Text role="heading" variant="micro">
            {isUserHeading ? "My albums" : "On this phone"}
          </Text>
          {isUserHeading && <Button label="New album" onPress={onCreateAlbum} />}
        </View>
        {isUserHeading && userAlbums.length === 0 && (
          <Text color="textSecondary" style={styles.hint}>
            {EMPTY_TITLE}. {EMPTY_MESSAGE}
          </Text>
        )}
      </>
    );
  }

  const entries: ListEntry[] = ["userHeading", ...userAlbums];
  if (deviceAlbums.length > 0) entries.push("deviceHeading", ...deviceAlbums);
  return (
    <CardList
      data={entries}
      minCardWidth={MIN_CARD_WIDTH}
      keyExtractor={(entry) => (typeof entry === "string" ? entry : entry.id)}
      getItemType={(entry) => (typeof entry === "string" ? entry : "album")}
      overrideItemLayout={(layout, entry, _index, columnCount) => {
        layout.span = typeof entry === "string" ? columnCount : 1;
      }}
      renderCard={renderEntry}
    />
  );
}

export function AlbumsSegment(): ReactNode {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <AlbumList onCreateAlbum={() => setIsCreating(true)} />
      {isCreating && <AlbumNameDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: -space.md,
  },
  hint: { marginTop: space.xl },
});
