import { CodedError } from "../../../device/errors";
import type { MediaRef } from "../../../device/media";
import type { CoreServices } from "../../core-services";
import { hashFile } from "../../files/file-io";
import type { StreamOptions } from "../../files/file-io";
import { findAlbumByName } from "../../organize/albums";
import { getMainEntry } from "../session/vault-items";
import type { VaultItem } from "../session/vault-items";
import { writePlaintextFile } from "../storage/plaintext-file";
import type { VaultDetails, VaultEntry } from "../storage/vault-entry";
import type { VaultServices } from "../vault";
import type { VaultJob } from "../vault-job";

interface RestoreOptions extends StreamOptions {
  onAssetCreated: (asset: MediaRef) => void;
}

/** Reads the new asset back from the library, because Android's copy can fail without an error. */
function verifyAsset(
  { device, temporaryFiles }: CoreServices,
  asset: MediaRef,
  { sha256, sizeBytes }: VaultDetails,
  options?: StreamOptions,
): Promise<void> {
  return temporaryFiles.runInWorkDirectory(async (directoryUri) => {
    const fileUri = await device.media.exportAsset(asset, directoryUri);
    if ((await hashFile(device, fileUri, options)) === sha256) return;
    // Without location access Android zeroes the GPS bytes of each read, and keeps the length.
    const isRedacted = !(await device.media.hasLocationAccess());
    if (isRedacted && (await device.files.getFileSize(fileUri)) === sizeBytes) return;
    throw new CodedError("ASSET_MISMATCH", `Asset ${asset.id} differs from its vault copy.`);
  });
}

/** An album that was deleted meanwhile is created again. */
async function restoreMembership(
  { albumItems, albums, favorites }: CoreServices,
  assetId: string,
  details: VaultDetails,
): Promise<void> {
  if (details.favorite) {
    favorites.setFavorite([assetId], true);
    await favorites.flush();
  }
  for (const name of details.albums ?? []) {
    const album =
      findAlbumByName(albums.store.getState(), name) ??
      albums.store.getState().find(({ formerNames }) => formerNames?.includes(name)) ??
      (await albums.createAlbum(name));
    albumItems.addAssets(album.id, [assetId]);
    await Promise.all([albums.flush(), albumItems.flush()]);
  }
}

/** Resolves to the asset that a failed Unhide of `entry` created, if it is intact and not trashed. */
async function findEarlierAsset(
  services: VaultServices,
  entry: VaultEntry,
): Promise<MediaRef | null> {
  const { library, trash, vault } = services;
  const asset = vault.pendingUnhides.get(entry.id);
  if (!asset || !library.getAsset(asset.id) || trash.store.getState().has(asset.id)) return null;
  return verifyAsset(services, asset, entry.details).then(
    () => asset,
    () => null,
  );
}

function createAsset(
  { device, temporaryFiles }: CoreServices,
  job: VaultJob,
  entry: VaultEntry,
  options: StreamOptions,
): Promise<MediaRef> {
  return temporaryFiles.runInWorkDirectory(async (directoryUri) => {
    const plaintextOptions = { ...options, directoryUri, usesOriginalName: true };
    const fileUri = await writePlaintextFile(job.getFile(entry), entry.details, plaintextOptions);
    return device.media.createAsset(fileUri);
  });
}

async function restoreEntry(
  services: VaultServices,
  job: VaultJob,
  entry: VaultEntry,
  { onAssetCreated, ...options }: RestoreOptions,
): Promise<void> {
  const { assetOverrides, device, vault } = services;
  const { details } = entry;
  const asset =
    (await findEarlierAsset(services, entry)) ?? (await createAsset(services, job, entry, options));
  vault.pendingUnhides.set(entry.id, asset);
  const { originalName: filename, createdAt: creationTime } = details;
  assetOverrides.setDetails(asset, { filename, creationTime });
  onAssetCreated(asset);
  await assetOverrides.flush();
  await verifyAsset(services, asset, details, { onBytesProcessed: options.onBytesProcessed });
  await restoreMembership(services, asset.id, details);
  // Shared storage may refuse the flush, which must not keep the item in the vault. iOS exposes no
  // file of the library.
  if (device.system.os === "android") await Promise.allSettled([device.files.syncFile(asset.uri)]);
  await job.deleteFile(entry);
  vault.pendingUnhides.delete(entry.id);
}

/**
 * Puts each file of `item` back in the library, and deletes it from the vault once it is verified.
 * `options.signal` is ignored after the first asset exists, so that Cancel leaves no duplicate.
 */
export async function restoreItem(
  services: VaultServices,
  job: VaultJob,
  item: VaultItem,
  options: RestoreOptions,
): Promise<void> {
  const [, clip] = item.entries;
  await restoreEntry(services, job, getMainEntry(item), options);
  if (clip) await restoreEntry(services, job, clip, { ...options, signal: undefined });
}
