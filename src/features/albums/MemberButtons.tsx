import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import type { AssetSelectionProps } from "../../actions/AssetSelectionScreen";
import { Button } from "../../kit/controls/Button";
import { useServices } from "../../kit/hooks/use-services";
import { removeFromAlbum } from "../../lib/organize/album-membership";
import type { NamedAlbum } from "../../lib/organize/albums";

interface MemberButtonsProps extends AssetSelectionProps {
  album: NamedAlbum;
}

/** The selection commands that only a user album has. */
export function MemberButtons({ album, selection }: MemberButtonsProps): ReactNode {
  const services = useServices();
  const selectedIds = useStore(selection.store, (state) => state.selectedIds);

  function setCover(): void {
    const [coverAssetId = null] = selectedIds;
    services.albums.setCover(album.id, coverAssetId);
    services.status.showMessage("Album cover changed");
    selection.exitSelection();
  }

  function removeMembers(): void {
    removeFromAlbum(services, album, [...selectedIds]);
    selection.exitSelection();
  }

  return (
    <>
      {selectedIds.size === 1 && (
        <Button variant="bare" label="Set as cover" onPress={setCover} style={styles.button} />
      )}
      <Button
        variant="bare"
        label="Remove from album"
        onPress={removeMembers}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
