// Reads and writes version 1 of the vault file, which docs/formats.md specifies:
// header | content section | thumbnail section | details section | size of the details section.

import { GCM_IV_BYTES, GCM_TAG_BYTES } from "../../../device/crypto";
import type { Device } from "../../../device/device";
import { CodedError, hasErrorCode } from "../../../device/errors";
import type { FileReader, FileWriter } from "../../../device/files";
import { concatBytes, createDataView } from "../../bytes";
import { readExactly, runWithReader, streamChunks } from "../../files/file-io";
import type { StreamOptions } from "../../files/file-io";
import type { VaultKey } from "../keys/keyring";
import { decryptBytes, encryptBytes, GCM_OVERHEAD_BYTES } from "./encrypted-bytes";
import { vaultDetailsSchema } from "./vault-entry";
import type { VaultDetails, VaultEntry } from "./vault-entry";

const SIGNATURE_AND_VERSION = "GLASSINE-VAULT 0001";
const HEADER_BYTES = 95;
const FOOTER_BYTES = 4;
const CONTENT_OFFSET = HEADER_BYTES + GCM_IV_BYTES;
const MAX_DETAILS_SECTION_BYTES = 1024 * 1024;
const DAMAGE_ERROR_CODES = ["TAG_MISMATCH", "UNEXPECTED_EOF", "INVALID_VAULT_FILE"];

type Section = "content" | "thumbnail" | "details";

/** Everything that is needed to read or write one vault file. */
export interface VaultFile {
  device: Device;
  uri: string;
  id: string;
  key: VaultKey;
}

interface VaultFileEncoder {
  writeContent: (chunk: Uint8Array) => Promise<void>;
  finishContent: () => Promise<void>;
  /** Writes everything after the content section. `thumbnail` may be empty. */
  writeTrailer: (details: VaultDetails, thumbnail: Uint8Array) => Promise<void>;
}

/** True when `error` proves that a file's bytes are wrong, as opposed to a failed device call. */
export function isDamageError(error: unknown): boolean {
  return DAMAGE_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

function assertValid(isValid: boolean, message: string): void {
  if (!isValid) throw new CodedError("INVALID_VAULT_FILE", message);
}

function formatHeader({ id, key }: VaultFile): string {
  return `${SIGNATURE_AND_VERSION} ${key.id} ${id}\n`;
}

/** Binds a section to the format version, the key, the item and its own role. */
function getAssociatedData(file: VaultFile, section: Section): Uint8Array {
  return file.device.encoding.encodeLatin1(formatHeader(file) + section);
}

function getThumbnailOffset(contentSizeBytes: number): number {
  return HEADER_BYTES + GCM_OVERHEAD_BYTES + contentSizeBytes;
}

function encryptSection(file: VaultFile, section: Section, bytes: Uint8Array): Promise<Uint8Array> {
  return encryptBytes(file.device.crypto, file.key.bytes, bytes, getAssociatedData(file, section));
}

function decryptSection(file: VaultFile, section: Section, bytes: Uint8Array): Promise<Uint8Array> {
  return decryptBytes(file.device.crypto, file.key.bytes, bytes, getAssociatedData(file, section));
}

/** Writes the header to `writer`, which the caller closes. */
export async function createEncoder(
  file: VaultFile,
  writer: FileWriter,
): Promise<VaultFileEncoder> {
  const { device, key } = file;
  const iv = await device.crypto.getRandomBytes(GCM_IV_BYTES);
  const associatedData = getAssociatedData(file, "content");
  const encryptor = await device.crypto.createEncryptor({ key: key.bytes, iv, associatedData });
  await writer.write(concatBytes(device.encoding.encodeLatin1(formatHeader(file)), iv));
  return {
    writeContent: async (chunk) => writer.write(await encryptor.update(chunk)),
    finishContent: async () => writer.write(await encryptor.final()),
    async writeTrailer(details, thumbnail) {
      const detailsJson = new TextEncoder().encode(JSON.stringify(details));
      const thumbnailSection = await encryptSection(file, "thumbnail", thumbnail);
      const detailsSection = await encryptSection(file, "details", detailsJson);
      const footer = new Uint8Array(FOOTER_BYTES);
      createDataView(footer).setUint32(0, detailsSection.length);
      await writer.write(concatBytes(thumbnailSection, detailsSection, footer));
    },
  };
}

async function readDetailsSection(reader: FileReader): Promise<Uint8Array> {
  const footerOffset = reader.sizeBytes - FOOTER_BYTES;
  const footer = await readExactly(reader, footerOffset, FOOTER_BYTES);
  const sectionBytes = createDataView(footer).getUint32(0);
  assertValid(
    sectionBytes <= Math.min(MAX_DETAILS_SECTION_BYTES, footerOffset),
    `The details section cannot be ${sectionBytes} bytes.`,
  );
  return readExactly(reader, footerOffset - sectionBytes, sectionBytes);
}

/** Authenticates the header, the details and the footer. Does not read the content. */
export function readEntry(file: VaultFile): Promise<VaultEntry> {
  return runWithReader(file.device.files, file.uri, async (reader) => {
    const header = file.device.encoding.decodeLatin1(await readExactly(reader, 0, HEADER_BYTES));
    assertValid(header === formatHeader(file), `File ${file.id} has an unexpected header.`);

    const section = await readDetailsSection(reader);
    const detailsJson = new TextDecoder().decode(await decryptSection(file, "details", section));
    const details = vaultDetailsSchema.parse(JSON.parse(detailsJson));

    const detailsOffset = reader.sizeBytes - FOOTER_BYTES - section.length;
    const thumbnailSizeBytes =
      detailsOffset - getThumbnailOffset(details.sizeBytes) - GCM_OVERHEAD_BYTES;
    assertValid(thumbnailSizeBytes >= 0, `File ${file.id} is shorter than its details state.`);
    return { id: file.id, keyId: file.key.id, details, thumbnailSizeBytes };
  });
}

/** Resolves to a JPEG, or to null when the file has no thumbnail. Does not read the content. */
export async function readThumbnail(
  file: VaultFile,
  { details, thumbnailSizeBytes }: VaultEntry,
): Promise<Uint8Array | null> {
  const offset = getThumbnailOffset(details.sizeBytes);
  const section = await runWithReader(file.device.files, file.uri, (reader) =>
    readExactly(reader, offset, GCM_OVERHEAD_BYTES + thumbnailSizeBytes),
  );
  const thumbnail = await decryptSection(file, "thumbnail", section);
  return thumbnail.length > 0 ? thumbnail : null;
}

/**
 * Passes the decrypted content to `onChunk`. The chunks are unauthenticated until the returned
 * promise resolves, so the caller discards all of them when it rejects.
 */
export function streamContent(
  file: VaultFile,
  contentSizeBytes: number,
  onChunk: (chunk: Uint8Array) => unknown,
  options: StreamOptions = {},
): Promise<void> {
  const { device, key } = file;
  const end = CONTENT_OFFSET + contentSizeBytes;
  return runWithReader(device.files, file.uri, async (reader) => {
    const tag = await readExactly(reader, end, GCM_TAG_BYTES);
    const iv = await readExactly(reader, HEADER_BYTES, GCM_IV_BYTES);
    const associatedData = getAssociatedData(file, "content");
    const decryptor = await device.crypto.createDecryptor({ key: key.bytes, iv, associatedData });
    await streamChunks(
      device.system,
      reader,
      async (chunk) => onChunk(await decryptor.update(chunk)),
      { ...options, start: CONTENT_OFFSET, end },
    );
    await decryptor.final(tag);
  });
}

/** Decrypts and authenticates every byte of the file. */
export async function verifyFile(file: VaultFile, options?: StreamOptions): Promise<VaultEntry> {
  const entry = await readEntry(file);
  await streamContent(file, entry.details.sizeBytes, () => undefined, options);
  await readThumbnail(file, entry);
  return entry;
}
