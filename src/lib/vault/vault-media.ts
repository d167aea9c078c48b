import { CodedError } from "../../device/errors";
import { throwIfCancelled } from "../async/cancellation";
import type { CoreServices } from "../core-services";
import type { StreamOptions } from "../files/file-io";
import { runWithFreeSpace } from "../files/free-space";
import type { Catalog } from "./catalog";
import { detectFormat, writePlaintextFile } from "./plaintext-file";
import { createUriCache } from "./uri-cache";
import type { VaultEntry } from "./vault-entry";
import { isDamageError, readThumbnail, streamContent } from "./vault-file";
import type { VaultItem } from "./vault-items";

/** About 500 thumbnails. */
const THUMBNAIL_CACHE_LENGTH = 24_000_000;
/** A photo is displayed from a `data:` URI, so several copies of it are in memory at once. */
const MAX_PHOTO_BYTES = 100_000_000;
/** A photo up to this size serves as its own thumbnail when its file has no readable one. */
const MAX_THUMBNAIL_SUBSTITUTE_BYTES = 6_000_000;

/** Decrypts items for display. Only a video is ever written to the disk. */
export interface VaultMedia {
  getThumbnailUri: (item: VaultItem) => string | Promise<string>;
  /** Resolves to authenticated bytes. Rejects with code "PHOTO_TOO_LARGE" above 100 MB. */
  readPhotoBytes: (item: VaultItem, options?: StreamOptions) => Promise<Uint8Array>;
  /**
   * Resolves to a `data:` URI for a photo and to a temporary file for a video. Aborting
   * `controller` stops the decryption and deletes the file.
   */
  loadUri: (
    item: VaultItem,
    controller: AbortController,
    onBytesProcessed?: StreamOptions["onBytesProcessed"],
  ) => Promise<string>;
  /** Drops every thumbnail and aborts every controller that was passed to `loadUri`. */
  releaseAll: () => void;
}

function getEntry({ id, entries: [entry] }: VaultItem): VaultEntry {
  if (!entry) throw new CodedError("INVALID_VAULT_FILE", `File ${id} has no readable details.`);
  return entry;
}

export function createVaultMedia(
  { device, temporaryFiles }: CoreServices,
  getFile: Catalog["getFile"],
  markDamaged: (itemId: string) => void,
): VaultMedia {
  const thumbnailCache = createUriCache(THUMBNAIL_CACHE_LENGTH);
  const controllers = new Set<AbortController>();

  function reportDamage(item: VaultItem, error: unknown): never {
    if (isDamageError(error)) markDamaged(item.id);
    throw error;
  }

  async function readPhotoBytes(item: VaultItem, options?: StreamOptions): Promise<Uint8Array> {
    const entry = getEntry(item);
    const { sizeBytes } = entry.details;
    if (sizeBytes > MAX_PHOTO_BYTES) {
      throw new CodedError("PHOTO_TOO_LARGE", `${sizeBytes} bytes exceed ${MAX_PHOTO_BYTES}.`);
    }
    const bytes = new Uint8Array(sizeBytes);
    let offset = 0;
    function appendChunk(chunk: Uint8Array): void {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    await streamContent(getFile(entry), sizeBytes, appendChunk, options);
    return bytes;
  }

  async function loadPhotoUri(item: VaultItem, options?: StreamOptions): Promise<string> {
    const bytes = await readPhotoBytes(item, options);
    return device.imaging.createDataUri(bytes, detectFormat(bytes).mime ?? "image/jpeg");
  }

  async function loadThumbnailUri(item: VaultItem): Promise<string> {
    const entry = getEntry(item);
    const thumbnail = await readThumbnail(getFile(entry), entry).catch(() => null);
    if (thumbnail) return device.imaging.createDataUri(thumbnail, "image/jpeg");
    if (item.mediaType === "video" || entry.details.sizeBytes > MAX_THUMBNAIL_SUBSTITUTE_BYTES) {
      throw new Error(`File ${item.id} has no readable thumbnail.`);
    }
    return loadPhotoUri(item).catch((error: unknown) => reportDamage(item, error));
  }

  async function loadVideoUri(item: VaultItem, options: StreamOptions): Promise<string> {
    const entry = getEntry(item);
    const { uri: directoryUri, release } = await temporaryFiles.createWorkDirectory();
    try {
      const fileUri = await runWithFreeSpace(device.files, entry.details.sizeBytes, () =>
        writePlaintextFile(getFile(entry), entry.details, { ...options, directoryUri }),
      );
      throwIfCancelled(options.signal);
      options.signal?.addEventListener("abort", () => void release());
      return fileUri;
    } catch (error) {
      await release();
      throw error;
    }
  }

  return {
    getThumbnailUri: (item) => thumbnailCache.getUri(item.id, () => loadThumbnailUri(item)),
    readPhotoBytes,
    loadUri(item, controller, onBytesProcessed) {
      const { signal } = controller;
      controllers.add(controller);
      signal.addEventListener("abort", () => controllers.delete(controller));
      const load = item.mediaType === "video" ? loadVideoUri : loadPhotoUri;
      return load(item, { signal, onBytesProcessed }).catch((error: unknown) =>
        reportDamage(item, error),
      );
    },
    releaseAll() {
      thumbnailCache.clearUris();
      for (const controller of controllers) controller.abort();
    },
  };
}
