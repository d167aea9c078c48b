import { GCM_IV_BYTES } from "../../../device/crypto";
import { createBase64Encoder } from "./base64-stream";
import { deriveBackupKey, HEADER_CONSTANTS, SALT_BYTES } from "./header";
import type { Codecs } from "./header";
import { encryptMeta } from "./item-meta";
import type { ItemMeta } from "./item-meta";
import type { ChunkHandler } from "./item-reader";

export interface BackupEntry {
  /** Called when the entry is written, so that only one thumbnail is in memory at a time. */
  loadMeta: () => Promise<Omit<ItemMeta, "index" | "count">>;
  streamContent: (onChunk: ChunkHandler) => Promise<void>;
}

/** Writes a backup of `entries` to `writeBytes` in one pass and in flat memory. */
export async function writeBackup(
  codecs: Codecs,
  entries: readonly BackupEntry[],
  password: string,
  writeBytes: ChunkHandler,
): Promise<void> {
  if (entries.length === 0) throw new RangeError("entries is empty.");
  const { encodeBase64, encodeLatin1 } = codecs.encoding;
  const salt = await codecs.crypto.getRandomBytes(SALT_BYTES);
  const key = await deriveBackupKey(codecs, password, salt);

  async function writeText(text: string): Promise<void> {
    await writeBytes(encodeLatin1(text));
  }

  async function writeItem(entry: BackupEntry, index: number): Promise<void> {
    const iv = await codecs.crypto.getRandomBytes(GCM_IV_BYTES);
    const meta = { ...(await entry.loadMeta()), index, count: entries.length };
    const metaText = encodeBase64(await encryptMeta(codecs, key, iv, meta));
    const separator = index === 0 ? "\n" : ",\n";
    await writeText(`${separator}{"meta":"${metaText}","iv":"${encodeBase64(iv)}","data":"`);

    const encryptor = await codecs.crypto.createEncryptor({ key, iv });
    const encoder = createBase64Encoder(codecs.encoding);
    await entry.streamContent(async (chunk) => {
      for (const text of encoder.update(await encryptor.update(chunk))) await writeText(text);
    });
    await writeText(`${encoder.final()}","tag":"${encodeBase64(await encryptor.final())}"}`);
  }

  const headerText = JSON.stringify({ ...HEADER_CONSTANTS, salt: encodeBase64(salt) });
  await writeText(`${headerText.slice(0, -"}".length)},"items":[`);
  for (const [index, entry] of entries.entries()) await writeItem(entry, index);
  await writeText("\n]}");
}
