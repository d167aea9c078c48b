import { expect, test } from "vitest";

import { getIds } from "../../grid/media-item";
import type { VaultDetails, VaultEntry } from "../storage/vault-entry";
import { buildVaultItems } from "./vault-items";

const STILL_HASH = "a".repeat(64);

function createEntry(id: string, details: Partial<VaultDetails>): VaultEntry {
  const defaults = { originalName: id, sizeBytes: 1, sha256: STILL_HASH, createdAt: 0, addedAt: 0 };
  return {
    id,
    keyId: "key",
    thumbnailSizeBytes: 0,
    details: { ...defaults, mediaType: "photo", ...details },
  };
}

function createClip(id: string, addedAt: number): VaultEntry {
  return createEntry(id, {
    mediaType: "video",
    sha256: "b".repeat(64),
    partOf: STILL_HASH,
    addedAt,
  });
}

function listFileIds(entries: VaultEntry[]) {
  return buildVaultItems({ entries, unreadableFiles: [] }, [], 0).map(({ files }) => getIds(files));
}

test("a clip belongs to the still that it was hidden with, not to an identical one", () => {
  const entries = [
    createEntry("plain copy", { addedAt: 1 }),
    createEntry("still", { addedAt: 2 }),
    createClip("clip", 2),
  ];
  expect(listFileIds(entries)).toEqual([["plain copy"], ["still", "clip"]]);
});

test("a clip joins a still that was hidden at another time", () => {
  const entries = [createEntry("still", { addedAt: 1 }), createClip("clip", 2)];
  expect(listFileIds(entries)).toEqual([["still", "clip"]]);
});
