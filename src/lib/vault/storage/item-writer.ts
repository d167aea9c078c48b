import type { FileWriter } from "../../../device/files";
import type { CoreServices } from "../../core-services";
import type { StreamOptions } from "../../files/file-io";
import type { VaultKey } from "../keys/keyring";
import { writePlaintextFile } from "./plaintext-file";
import { renderFileThumbnail } from "./render-thumbnail";
import type { RenderedThumbnail } from "./render-thumbnail";
import type { VaultDirectory } from "./vault-directory";
import { vaultDetailsSchema } from "./vault-entry";
import type { ContentDigest, VaultDetails, VaultEntry } from "./vault-entry";
import { createEncoder, verifyFile } from "./vault-file";
import type { VaultFile } from "./vault-file";

export interface ItemDescription extends Omit<VaultDetails, keyof ContentDigest> {
  /** A JPEG, or no bytes to store none. When undefined, it is rendered from the content. */
  thumbnail?: Uint8Array;
}

/** Adds one item. Nothing is in the vault until `commit` resolves. Calls must not overlap. */
export interface ItemWriter {
  write: (chunk: Uint8Array) => Promise<void>;
  /** Ends the content. Optional: `commit` calls it too. */
  finishContent: () => Promise<ContentDigest>;
  /** Verifies the file by decrypting it, moves it into the vault and flushes it to the disk. */
  commit: (description: ItemDescription, options?: StreamOptions) => Promise<VaultEntry>;
  /** Deletes the partial file. Never rejects, and has no effect after `commit` has resolved. */
  abort: () => Promise<void>;
}

/** A failure, such as no space for the plaintext copy, costs the thumbnail and not the item. */
function renderContentThumbnail(
  { device, temporaryFiles }: CoreServices,
  file: VaultFile,
  details: VaultDetails,
  signal: AbortSignal | undefined,
): Promise<Partial<RenderedThumbnail>> {
  return temporaryFiles
    .runInWorkDirectory(async (directoryUri) => {
      const fileUri = await writePlaintextFile(file, details, { directoryUri, signal });
      return renderFileThumbnail(device, fileUri, details.mediaType);
    })
    .catch(() => ({}));
}

export async function createItemWriter(
  core: CoreServices,
  directory: VaultDirectory,
  key: VaultKey,
  id: string,
): Promise<ItemWriter> {
  const { device } = core;
  const hasher = await device.crypto.createHasher();
  const stagingFile = await directory.reserveStagingFile(id);
  const file: VaultFile = { device, uri: stagingFile.uri, id, key };
  let openWriter: FileWriter | null = null;
  let digest: ContentDigest | null = null;
  let isReleased = false;

  async function closeWriter(): Promise<void> {
    await openWriter?.close();
    openWriter = null;
  }

  async function releaseFile(): Promise<void> {
    if (isReleased) return;
    isReleased = true;
    await Promise.allSettled([closeWriter()]);
    await stagingFile.release();
  }

  async function releaseAndRethrow(error: unknown): Promise<never> {
    await releaseFile();
    throw error;
  }

  openWriter = await device.files.openWriter(file.uri).catch(releaseAndRethrow);
  const encoder = await createEncoder(file, openWriter).catch(releaseAndRethrow);
  let sizeBytes = 0;

  async function finishContent(): Promise<ContentDigest> {
    if (digest) return digest;
    await encoder.finishContent();
    digest = { sizeBytes, sha256: await hasher.final() };
    return digest;
  }

  async function commit(description: ItemDescription, options: StreamOptions): Promise<VaultEntry> {
    const details = vaultDetailsSchema.parse({ ...description, ...(await finishContent()) });
    const { thumbnail, width, height } = description.thumbnail
      ? description
      : await renderContentThumbnail(core, file, details, options.signal);
    const dimensions = details.width && details.height ? {} : { width, height };
    await encoder.writeTrailer({ ...details, ...dimensions }, thumbnail ?? new Uint8Array(0));
    await closeWriter();
    const entry = await verifyFile(file, options);
    await directory.commitFile(file.uri, entry);
    return entry;
  }

  return {
    async write(chunk) {
      sizeBytes += chunk.length;
      await hasher.update(chunk);
      await encoder.writeContent(chunk);
    },
    finishContent,
    commit: (description, options = {}) => commit(description, options).finally(releaseFile),
    abort: releaseFile,
  };
}
