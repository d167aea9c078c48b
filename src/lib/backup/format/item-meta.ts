import * as z from "zod";

import { hasErrorCode } from "../../../device/errors";
import { decryptBytes, encryptBytes } from "../../vault/storage/encrypted-bytes";
import { vaultDetailsSchema } from "../../vault/storage/vault-entry";
import { createDamageError } from "./backup-error";
import type { Codecs } from "./header";
import { parseJson } from "./json-scanner";

/** The limit on the base64 text of `meta`. */
export const MAX_META_LENGTH = 1024 * 1024;

const itemMetaSchema = vaultDetailsSchema.extend({
  index: z.int().nonnegative(),
  count: z.int().positive(),
  sha256: z.string().toLowerCase(),
  partOf: z.string().toLowerCase().optional(),
  /** A JPEG in base64. */
  thumbnail: z.string().optional(),
});

export type ItemMeta = z.infer<typeof itemMetaSchema>;

export function convertTagMismatch(error: unknown): never {
  if (hasErrorCode(error, "TAG_MISMATCH")) throw createDamageError("A GCM tag does not match.");
  throw error;
}

/** Another writer may store null for an optional key that has no value. */
function omitNullValues(json: unknown): unknown {
  return Object.fromEntries(Object.entries(json ?? {}).filter(([, value]) => value !== null));
}

/** `itemIv` is the associated data, which binds `meta` to the item's `data`. */
export function encryptMeta(
  codecs: Codecs,
  key: Uint8Array,
  itemIv: Uint8Array,
  meta: ItemMeta,
): Promise<Uint8Array> {
  return encryptBytes(codecs.crypto, key, new TextEncoder().encode(JSON.stringify(meta)), itemIv);
}

export async function decryptMeta(
  codecs: Codecs,
  key: Uint8Array,
  itemIv: Uint8Array,
  encryptedMeta: Uint8Array,
): Promise<ItemMeta> {
  const bytes = await decryptBytes(codecs.crypto, key, encryptedMeta, itemIv).catch(
    convertTagMismatch,
  );
  const json = omitNullValues(parseJson(new TextDecoder().decode(bytes)));
  const { data: meta } = itemMetaSchema.safeParse(json);
  if (!meta) throw createDamageError("meta does not match its schema.");
  return meta;
}
