import type { MediaRef } from "../../device/media";
import { runWithFreeSpace } from "../files/free-space";
import type { Services } from "../services";
import { createEditHistory } from "./history";
import type { EditHistory } from "./history";
import { createPreview } from "./preview/preview";
import type { Preview } from "./preview/preview";
import { createRecipe } from "./recipe";
import { loadSourcePhoto } from "./source-photo";

/** The temporary files of one screen-sized frame. */
const PREVIEW_BYTES = 5_000_000;

/** The state of one open editor. */
export interface EditorSession {
  asset: MediaRef;
  history: EditHistory;
  preview: Preview;
  /** Frees the decoded photo and the preview. */
  release: () => Promise<void>;
}

async function createSession(services: Services, asset: MediaRef): Promise<EditorSession> {
  const { device, temporaryFiles, unsavedEdits } = services;
  const photo = await temporaryFiles.runInWorkDirectory((directoryUri) =>
    loadSourcePhoto(device, asset, directoryUri),
  );
  const preview = await createPreview(services, photo).catch(async (error: unknown) => {
    await photo.image.release();
    throw error;
  });
  const history = createEditHistory(createRecipe(photo.image));
  const unsavedRecipe = unsavedEdits.findRecipe(asset);
  if (unsavedRecipe) history.applyChange(() => unsavedRecipe);
  return {
    asset,
    history,
    preview,
    release: () => preview.release().finally(photo.image.release),
  };
}

/** Decodes a library photo for editing, and restores its unsaved recipe if it has one. */
export async function openEditorSession(
  services: Services,
  assetId: string,
): Promise<EditorSession> {
  const { device, library } = services;
  const asset = library.getAsset(assetId);
  if (asset?.mediaType !== "photo") throw new Error(`assetId ${assetId} is not a library photo.`);
  return runWithFreeSpace(device.files, PREVIEW_BYTES, () => createSession(services, asset));
}
