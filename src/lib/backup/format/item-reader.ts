import { GCM_IV_BYTES } from "../../../device/crypto";
import type { Sha256Hasher } from "../../../device/crypto";
import { createDamageError } from "./backup-error";
import { createBase64Decoder, decodeBase64 } from "./base64-stream";
import { MAX_FIELD_LENGTH } from "./header";
import type { Codecs } from "./header";
import { convertTagMismatch, decryptMeta, MAX_META_LENGTH } from "./item-meta";
import type { ItemMeta } from "./item-meta";
import type { JsonScanner } from "./json-scanner";

export type ChunkHandler = (chunk: Uint8Array) => Promise<unknown>;
/**
 * Passes a file's bytes to `onChunk` in order. They are unauthenticated until it resolves. A caller
 * that hashes the chunks anyway passes `getSha256`, so that they are not hashed twice.
 */
export type ContentStream = (
  onChunk: ChunkHandler,
  getSha256?: () => Promise<string>,
) => Promise<void>;

/** The fields that are read whole. An item starts with one of them. */
export const BUFFERED_FIELD_KEYS = ["meta", "iv", "tag"];

/**
 * Reads the fields of one item, from its first key. Call `readMeta`, `streamContent` and `readEnd`
 * in that order. Each rejects with code "BACKUP_DAMAGED" when the item is invalid.
 */
export class ItemReader {
  private readonly codecs: Codecs;
  private readonly scanner: JsonScanner;
  private readonly key: Uint8Array;
  private readonly fields = new Map<string, Uint8Array>();
  private isFirstField = true;

  constructor(codecs: Codecs, scanner: JsonScanner, key: Uint8Array) {
    this.codecs = codecs;
    this.scanner = scanner;
    this.key = key;
  }

  async readMeta(): Promise<ItemMeta> {
    const encryptedMeta = await this.readField("meta");
    const iv = await this.readField("iv");
    if (iv.length !== GCM_IV_BYTES) throw createDamageError(`iv is not ${GCM_IV_BYTES} bytes.`);
    return decryptMeta(this.codecs, this.key, iv, encryptedMeta);
  }

  /** Resolves only when the tag, the size and the hash of the content all match. */
  async streamContent(
    meta: ItemMeta,
    onChunk: ChunkHandler,
    getSha256?: () => Promise<string>,
  ): Promise<void> {
    for (let key = await this.readKey(); key !== "data"; key = await this.readKey()) {
      await this.readValue(key);
    }
    const iv = await this.readField("iv");
    const decryptor = await this.codecs.crypto.createDecryptor({ key: this.key, iv });
    const hasher: Sha256Hasher = getSha256
      ? { update: async () => {}, final: getSha256 }
      : await this.codecs.crypto.createHasher();
    const decoder = createBase64Decoder(this.codecs.encoding);
    let byteCount = 0;
    await this.scanner.streamString(async (text) => {
      const chunk = await decryptor.update(decoder.update(text));
      byteCount += chunk.length;
      if (byteCount > meta.sizeBytes) throw createDamageError("data exceeds meta.sizeBytes.");
      await hasher.update(chunk);
      await onChunk(chunk);
    });
    decoder.final();
    await decryptor.final(await this.readField("tag")).catch(convertTagMismatch);
    if (byteCount !== meta.sizeBytes || (await hasher.final()) !== meta.sha256) {
      throw createDamageError("data does not match meta.sizeBytes and meta.sha256.");
    }
  }

  async readEnd(): Promise<void> {
    while (!(await this.scanner.acceptToken("}"))) await this.readValue(await this.readKey());
  }

  /** Reads further fields until `key` is among them. */
  private async readField(key: string): Promise<Uint8Array> {
    for (;;) {
      const value = this.fields.get(key);
      if (value) return value;
      await this.readValue(await this.readKey());
    }
  }

  private async readKey(): Promise<string> {
    if (!this.isFirstField) await this.scanner.expectToken(",");
    this.isFirstField = false;
    const key = await this.scanner.readString(MAX_FIELD_LENGTH);
    if (this.fields.has(key)) throw createDamageError(`The key ${key} is repeated.`);
    await this.scanner.expectToken(":");
    return key;
  }

  /** Buffers the value of a known key, and discards the value of an unknown one. */
  private async readValue(key: string): Promise<void> {
    if (key === "data") throw createDamageError("data is repeated, or precedes meta or iv.");
    if (BUFFERED_FIELD_KEYS.includes(key)) {
      const maxLength = key === "meta" ? MAX_META_LENGTH : MAX_FIELD_LENGTH;
      const text = await this.scanner.readString(maxLength);
      this.fields.set(key, decodeBase64(this.codecs.encoding, text));
    } else {
      await this.scanner.readValue(MAX_FIELD_LENGTH);
    }
  }
}
