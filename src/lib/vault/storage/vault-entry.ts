import * as z from "zod";

/** The facts about an item that a vault file and a backup's `meta` both store. */
export const vaultDetailsSchema = z.object({
  originalName: z.string(),
  mediaType: z.enum(["photo", "video"]),
  sizeBytes: z.int().nonnegative(),
  /** Lowercase hex. */
  sha256: z.string(),
  createdAt: z.number(),
  addedAt: z.number(),
  width: z.number().optional(),
  height: z.number().optional(),
  /** Seconds. */
  duration: z.number().optional(),
  favorite: z.boolean().optional(),
  /** Names of user albums. */
  albums: z.array(z.string()).optional(),
  /** For a Live Photo's clip, the `sha256` of its still. */
  partOf: z.string().optional(),
});

export type VaultDetails = z.infer<typeof vaultDetailsSchema>;

export type ContentDigest = Pick<VaultDetails, "sizeBytes" | "sha256">;

/** Identifies a vault file. Neither id says anything about the content. */
export interface VaultFileRef {
  id: string;
  keyId: string;
}

/** A vault file with its decrypted details. Files never change, so neither does an entry. */
export interface VaultEntry extends VaultFileRef {
  details: VaultDetails;
  /** 0 when the file has no thumbnail. */
  thumbnailSizeBytes: number;
}

export interface VaultListing {
  /** Newest first. */
  entries: readonly VaultEntry[];
  /** Files whose details cannot be read. */
  unreadableFiles: readonly VaultFileRef[];
}
