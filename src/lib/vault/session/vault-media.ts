import { CodedError } from "../../../device/errors";
import { throwIfCancelled } from "../../async/cancellation";
import type { CoreServices } from "../../core-services";
import type { StreamOptions } from "../../files/file-io";
import { runWithFreeSpace } from "../../files/free-space";
import { detectFormat } from "../../files/media-format";
import { createBytesReader } from "../../metadata/byte-reader";
import { readCaptureMetadata } from "../../metadata/capture-metadata";
import type { ItemDetails } from "../../viewer/item-details";
import type { Catalog } from "../storage/catalog";
import { writePlaintextFile } from "../storage/plaintext-file";
import type { VaultEntry } from "../storage/vault-entry";
import { isDamageError, readThumbnail, streamContent } from "../storage/vault-file";
import { createUriCache } from "./uri-cache";
import { getMainEntry } from "./vault-items";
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
  /** Resolves to a `data:` URI. Above `MAX_PHOTO_BYTES` it is that of the thumbnail. */
  loadPhotoUri: (item: VaultItem) => Promise<string>;
  /** Resolves to a temporary file, which is deleted when `signal` aborts or the vault locks. */
  loadVideoUri: (
    item: VaultItem,
    signal: AbortSignal,
    onProgress?: (fraction: number) => void,
  ) => Promise<string>;
  loadDetails: (item: VaultItem) => Promise<ItemDetails>;
  /** Drops every thumbnail, stops every decryption and deletes every temporary video. */
  releaseAll: () => void;
}

export function createVaultMedia(
  { device, temporaryFiles }: CoreServices,
  getFile: Catalog["getFile"],
  markDamaged: (itemId: string) => void,
): VaultMedia {
  const thumbnailCache = createUriCache(THUMBNAIL_CACHE_LENGTH);
  const sessionController = new AbortController();

  function reportDamage(item: VaultItem, error: unknown): never {
    if (isDamageError(error)) markDamaged(item.id);
    throw error;
  }

  /** Resolves to authenticated bytes. */
  async function readPhotoBytes(item: VaultItem, maxBytes: number): Promise<Uint8Array> {
    const entry = getMainEntry(item);
    const { sizeBytes } = entry.details;
    if (item.mediaType !== "photo" || sizeBytes > maxBytes) {
      throw new CodedError("NOT_LOADABLE", `File ${item.id} is no photo within ${maxBytes} bytes.`);
    }
    const bytes = new Uint8Array(sizeBytes);
    let offset = 0;
    function appendChunk(chunk: Uint8Array): void {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    const options = { signal: sessionController.signal };
    await streamContent(getFile(entry), sizeBytes, appendChunk, options).catch((error: unknown) =>
      reportDamage(item, error),
    );
    return bytes;
  }

  async function readPhotoUri(item: VaultItem, maxBytes: number): Promise<string> {
    const bytes = await readPhotoBytes(item, maxBytes);
    return device.imaging.createDataUri(bytes, detectFormat(bytes, "photo").mime ?? "image/jpeg");
  }

  async function loadThumbnailUri(item: VaultItem): Promise<string> {
    const entry = getMainEntry(item);
    const thumbnail = await readThumbnail(getFile(entry), entry).catch(() => null);
    if (thumbnail) return device.imaging.createDataUri(thumbnail, "image/jpeg");
    return readPhotoUri(item, MAX_THUMBNAIL_SUBSTITUTE_BYTES);
  }

  function getThumbnailUri(item: VaultItem): string | Promise<string> {
    return thumbnailCache.getUri(item.id, () => loadThumbnailUri(item));
  }

  async function writeVideoFile(
    entry: VaultEntry,
    options: Required<StreamOptions>,
  ): Promise<string> {
    const { uri: directoryUri, release } = await temporaryFiles.createWorkDirectory();
    try {
      const plaintextOptions = { ...options, directoryUri };
      const fileUri = await writePlaintextFile(getFile(entry), entry.details, plaintextOptions);
      throwIfCancelled(options.signal);
      options.signal.addEventListener("abort", () => void release());
      return fileUri;
    } catch (error) {
      await release();
      throw error;
    }
  }

  return {
    getThumbnailUri,
    loadPhotoUri: async (item) =>
      getMainEntry(item).details.sizeBytes > MAX_PHOTO_BYTES
        ? getThumbnailUri(item)
        : readPhotoUri(item, MAX_PHOTO_BYTES),
    async loadVideoUri(item, callerSignal, onProgress) {
      const entry = getMainEntry(item);
      const { sizeBytes } = entry.details;
      const signal = AbortSignal.any([callerSignal, sessionController.signal]);
      let processedBytes = 0;
      function onBytesProcessed(byteCount: number): void {
        processedBytes += byteCount;
        onProgress?.(processedBytes / sizeBytes);
      }
      return runWithFreeSpace(device.files, sizeBytes, () =>
        writeVideoFile(entry, { signal, onBytesProcessed }),
      ).catch((error: unknown) => reportDamage(item, error));
    },
    async loadDetails(item) {
      const details = item.entries[0]?.details;
      const bytes = await readPhotoBytes(item, MAX_PHOTO_BYTES).catch(() => null);
      return {
        sizeBytes: details?.sizeBytes ?? null,
        albumNames: details?.albums ?? [],
        metadata: bytes ? await readCaptureMetadata(createBytesReader(bytes), "photo") : {},
      };
    },
    releaseAll() {
      thumbnailCache.clearUris();
      sessionController.abort();
    },
  };
}
