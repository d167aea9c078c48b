import type { MediaLibrary, MediaRef } from "../../device/media";
import type { CoreServices } from "../core-services";
import { runWithReader } from "../files/file-io";
import { isInDeviceAlbum } from "../library/device-albums";
import { readCaptureMetadata } from "../metadata/capture-metadata";
import type { ItemDetails } from "./item-details";

function listAlbumNames({ library, albums }: CoreServices, asset: MediaRef): string[] {
  const { deviceAlbums } = library.store.getState();
  return [
    ...deviceAlbums.filter((album) => isInDeviceAlbum(asset, album)),
    ...albums.listAlbumsWithAsset(asset.id),
  ].map((album) => album.name);
}

/** Starts no iCloud download: an asset that is not on the device has no size or metadata. */
export async function loadAssetDetails(core: CoreServices, asset: MediaRef): Promise<ItemDetails> {
  const { files, media } = core.device;
  const albumNames = listAlbumNames(core, asset);
  const file = await media.getAssetFile(asset);
  if (!file) return { sizeBytes: null, albumNames, metadata: {} };
  const metadata = await runWithReader(files, file.uri, (reader) =>
    readCaptureMetadata(reader, asset.mediaType),
  ).catch(() => ({}));
  return { sizeBytes: file.sizeBytes, albumNames, metadata };
}

/** iOS supplies slow motion as a composition, which the player rejects, so its file is played. */
export async function getPlayableUri(media: MediaLibrary, asset: MediaRef): Promise<string> {
  if (!asset.subtypes.includes("highFrameRate")) return asset.uri;
  return (await media.getAssetFile(asset))?.uri ?? asset.uri;
}
