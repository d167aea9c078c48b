import type { MediaRef } from "../../../device/media";
import type { CoreServices } from "../../core-services";
import { runWithReader, streamChunks } from "../../files/file-io";
import type { StreamOptions } from "../../files/file-io";
import { splitFilename } from "../../files/filenames";
import type { ItemDescription } from "../storage/item-writer";
import { renderAssetThumbnail } from "../storage/render-thumbnail";
import type { VaultEntry } from "../storage/vault-entry";
import type { VaultJob } from "../vault-job";

const NON_JPEG_EXTENSION_PATTERN = /^\.(?!jpe?g$)[a-z]/i;

/** The ids of the vault files that will hold one asset. */
export interface CopyIds {
  itemId: string;
  /** Null unless the asset is a Live Photo. */
  clipId: string | null;
}

/** iOS exports an edited HEIC, PNG or RAW photo as a JPEG, and the name must match the bytes. */
function getOriginalName({ filename }: MediaRef, exportedUri: string): string {
  const { stem, extension } = splitFilename(filename);
  const isConverted = exportedUri.endsWith(".JPG") && NON_JPEG_EXTENSION_PATTERN.test(extension);
  return isConverted ? `${stem}.JPG` : filename;
}

/** Writes verified vault copies of `asset` and its Live Photo clip. Leaves the original alone. */
export function encryptAsset(
  { albums, device, favorites, temporaryFiles }: CoreServices,
  job: VaultJob,
  { asset, itemId, clipId }: CopyIds & { asset: MediaRef },
  options: StreamOptions,
): Promise<void> {
  async function encryptFile(
    id: string,
    fileUri: string,
    description: ItemDescription,
  ): Promise<VaultEntry> {
    const writer = await job.createItemWriter(id);
    try {
      await runWithReader(device.files, fileUri, (reader) =>
        streamChunks(device.system, reader, writer.write, options),
      );
      return await writer.commit(description, options);
    } finally {
      await writer.abort();
    }
  }

  return temporaryFiles.runInWorkDirectory(async (directoryUri) => {
    const fileUri = await device.media.exportAsset(asset, directoryUri);
    const { thumbnail } = await renderAssetThumbnail(device, asset, fileUri);
    const { width, height, creationTime: createdAt } = asset;
    const shared = { thumbnail, width, height, createdAt, addedAt: device.system.getCurrentTime() };
    const { details } = await encryptFile(itemId, fileUri, {
      ...shared,
      originalName: getOriginalName(asset, fileUri),
      mediaType: asset.mediaType,
      duration: asset.duration,
      favorite: favorites.store.getState().has(asset.id),
      albums: albums.listAlbumsWithAsset(asset.id).map((album) => album.name),
    });
    if (clipId === null) return;
    await encryptFile(clipId, await device.media.exportLivePhotoVideo(asset, directoryUri), {
      ...shared,
      originalName: `${splitFilename(asset.filename).stem}.MOV`,
      mediaType: "video",
      partOf: details.sha256,
    });
  });
}
