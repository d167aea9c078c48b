import { useState } from "react";
import type { ReactNode } from "react";

import { TextField } from "../../kit/controls/TextField";
import { useServices } from "../../kit/hooks/use-services";
import { Dialog } from "../../kit/overlays/Dialog";
import { parseAlbumName } from "../../lib/organize/album-name";
import type { NamedAlbum } from "../../lib/organize/albums";

interface AlbumNameDialogProps {
  /** The album to rename. Without it, the dialog creates an album. */
  album?: NamedAlbum;
  onCreated?: (album: NamedAlbum) => void;
  onClose: () => void;
}

export function AlbumNameDialog({ album, onCreated, onClose }: AlbumNameDialogProps): ReactNode {
  const { albums, dialogs } = useServices();
  const initialText = album?.name ?? "";
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function handleChange(changedText: string): void {
    setText(changedText);
    setError(null);
  }

  async function saveName(): Promise<void> {
    const otherAlbums = albums.store.getState().filter(({ id }) => id !== album?.id);
    const result = parseAlbumName(text, otherAlbums);
    if (!result.isValid) {
      setError(result.reason);
      return;
    }
    onClose();
    if (album) {
      albums.renameAlbum(album.id, result.name);
    } else {
      const createdAlbum = await albums.createAlbum(result.name);
      onCreated?.(createdAlbum);
    }
  }

  async function confirmDismissal(): Promise<void> {
    const canClose =
      text === initialText ||
      (await dialogs.requestConfirmation({
        title: "Discard this name?",
        message: "The name you typed hasn't been saved.",
        confirmLabel: "Discard",
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Dialog
      title={album ? "Rename album" : "New album"}
      onDismiss={() => void confirmDismissal()}
      buttons={[
        { variant: "bare", label: "Cancel", onPress: onClose },
        { variant: "filled", label: album ? "Rename" : "Create", onPress: () => void saveName() },
      ]}
    >
      {/* Uncontrolled: a portal delivers `value` one render late, which moves the cursor. */}
      <TextField
        label="Album name"
        defaultValue={initialText}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChange}
        onSubmitEditing={() => void saveName()}
      />
    </Dialog>
  );
}
