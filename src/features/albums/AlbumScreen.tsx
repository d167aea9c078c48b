import { useState } from "react";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useAlbumName } from "../../actions/albums/use-album-summaries";
import { AssetSelectionScreen } from "../../actions/AssetSelectionScreen";
import { PlaySlideshowButton } from "../../actions/PlaySlideshowButton";
import type { MediaRef } from "../../device/media";
import { Button } from "../../kit/controls/Button";
import { AssetGrid } from "../../kit/grid/AssetGrid";
import { useAssetList } from "../../kit/hooks/use-asset-list";
import { useServices } from "../../kit/hooks/use-services";
import { EmptyState } from "../../kit/layout/EmptyState";
import { Header } from "../../kit/layout/Header";
import { SummaryBar } from "../../kit/layout/SummaryBar";
import type { ScreenProps } from "../../kit/routes";
import { formatCount } from "../../lib/format/quantities";
import { createSelection } from "../../lib/grid/selection";
import { findAlbum } from "../../lib/organize/albums";
import { MemberButtons } from "./MemberButtons";
import { UserAlbumMenu } from "./UserAlbumMenu";

export function AlbumScreen({ navigation, route }: ScreenProps<"Album">): ReactNode {
  const { source } = route.params;
  const { albumId } = source;
  const { albums } = useServices();
  const userAlbum = useStore(albums.store, (userAlbums) => findAlbum(userAlbums, albumId));
  const name = useAlbumName(albumId);
  const itemCount = useAssetList(source).length;
  const [selection] = useState(createSelection<MediaRef>);
  const hasSelection = useStore(selection.store, (state) => state.selectedIds.size > 0);

  function renderAddButton(variant: "bare" | "filled"): ReactNode {
    const openPicker = (): void => navigation.navigate("AlbumAdd", { albumId });
    return userAlbum && <Button variant={variant} label="Add photos" onPress={openPicker} />;
  }

  const header = (
    <Header title={name ?? "Album"}>
      <PlaySlideshowButton source={source} />
      {userAlbum && <UserAlbumMenu album={userAlbum} />}
    </Header>
  );
  const summaryBar =
    userAlbum && hasSelection ? (
      <SummaryBar text="">
        <MemberButtons album={userAlbum} selection={selection} />
      </SummaryBar>
    ) : (
      <SummaryBar text={formatCount(itemCount)}>{renderAddButton("bare")}</SummaryBar>
    );
  const emptyState = (
    <EmptyState
      icon="albums-outline"
      title="This album is empty"
      message={
        userAlbum
          ? "Add photos and videos from your library."
          : "Photos that other apps save to this album appear here."
      }
    >
      {renderAddButton("filled")}
    </EmptyState>
  );
  return (
    <AssetSelectionScreen selection={selection} header={header}>
      {itemCount > 0 && summaryBar}
      <AssetGrid source={source} selection={selection} emptyState={emptyState} />
    </AssetSelectionScreen>
  );
}
