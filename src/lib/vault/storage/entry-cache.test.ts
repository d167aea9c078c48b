import { expect, test } from "vitest";

import { createTestPhone } from "../../../../test/test-phone";
import { generateKey } from "../keys/key-entries";
import { createEntryCache } from "./entry-cache";
import type { VaultEntry } from "./vault-entry";

const LONG_ENTRY: VaultEntry = {
  id: "item",
  keyId: "key",
  thumbnailSizeBytes: 0,
  details: {
    originalName: "a".repeat(1000),
    mediaType: "photo",
    sizeBytes: 1,
    sha256: "",
    createdAt: 0,
    addedAt: 0,
  },
};

test("a shorter list leaves no chunk of the pages that it dropped", async () => {
  const { device } = await createTestPhone();
  const key = await generateKey(device);
  const cache = createEntryCache(device);
  await cache.writeEntries(
    key,
    Array.from({ length: 300 }, () => LONG_ENTRY),
  );

  await cache.writeEntries(key, []);

  expect(await device.storage.listKeys()).toEqual([`vault-list:v1:${key.id}:0`]);
});
