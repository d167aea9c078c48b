import type { Device } from "../../../device/device";
import { BackupError, createDamageError, isBackupDamageError } from "./backup-error";
import { decodeBase64 } from "./base64-stream";
import type { JsonScanner } from "./json-scanner";

/** The part of the device that the backup format needs. */
export type Codecs = Pick<Device, "crypto" | "encoding">;

export const HEADER_CONSTANTS = {
  format: "vault-backup",
  version: 1,
  kdf: "pbkdf2-sha256",
  iterations: 210_000,
};
export const SALT_BYTES = 16;
/** The limit on the text of every field except `meta` and `data`. */
export const MAX_FIELD_LENGTH = 1024;
/** Windows editors add it on saving. The scanner's text has one character per byte. */
const UTF8_BYTE_ORDER_MARK = "\u00EF\u00BB\u00BF";

export function deriveBackupKey(
  codecs: Codecs,
  password: string,
  salt: Uint8Array,
): Promise<Uint8Array> {
  const passwordBytes = new TextEncoder().encode(password.normalize("NFKC"));
  return codecs.crypto.deriveKey(passwordBytes, salt, HEADER_CONSTANTS.iterations);
}

/** Reads the fields before `items`. `hasItems` is false when invalid syntax comes first. */
async function readHeaderFields(
  scanner: JsonScanner,
): Promise<{ fields: Map<string, unknown>; hasItems: boolean }> {
  const fields = new Map<string, unknown>();
  try {
    await scanner.acceptToken(UTF8_BYTE_ORDER_MARK);
    await scanner.expectToken("{");
    for (;;) {
      const key = await scanner.readString(MAX_FIELD_LENGTH);
      if (key === "items") return { fields, hasItems: true };
      await scanner.expectToken(":");
      const value = await scanner.readValue(MAX_FIELD_LENGTH);
      if (key === "salt" || key in HEADER_CONSTANTS) fields.set(key, value);
      await scanner.expectToken(",");
    }
  } catch (error) {
    if (!isBackupDamageError(error)) throw error;
    return { fields, hasItems: false };
  }
}

/**
 * Reads up to and including the `items` key. Rejects with `BackupError` unless the five header
 * fields are valid. `isIntact` is false when the text after them is damaged.
 */
export async function readHeader(
  codecs: Codecs,
  scanner: JsonScanner,
): Promise<{ salt: Uint8Array; isIntact: boolean }> {
  if (await scanner.isAtEnd()) throw new BackupError("EMPTY_FILE", "The file has no content.");
  const { fields, hasItems } = await readHeaderFields(scanner);
  if (fields.get("format") !== HEADER_CONSTANTS.format) {
    throw new BackupError("NOT_A_BACKUP", `format is not "${HEADER_CONSTANTS.format}".`);
  }
  const version = fields.get("version");
  if (typeof version === "number" && version > HEADER_CONSTANTS.version) {
    throw new BackupError("BACKUP_TOO_NEW", `version ${version} is not supported.`);
  }
  for (const [key, expected] of Object.entries(HEADER_CONSTANTS)) {
    if (fields.get(key) !== expected) throw createDamageError(`${key} is not ${expected}.`);
  }
  const saltText = fields.get("salt");
  const salt = typeof saltText === "string" ? decodeBase64(codecs.encoding, saltText) : null;
  if (salt?.length !== SALT_BYTES) throw createDamageError(`salt is not ${SALT_BYTES} bytes.`);
  return { salt, isIntact: hasItems };
}
