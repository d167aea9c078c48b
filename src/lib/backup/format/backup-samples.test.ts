import fs from "node:fs";

import { expect, test } from "vitest";

import { hashBytes, readBackupBytes } from "../../../../test/backup-files";
import { getFixturePath, hasFixtures } from "../../../../test/fixtures";

test.skipIf(!hasFixtures)("reads each sample of an independent writer as expected", async () => {
  const samples = JSON.parse(fs.readFileSync(getFixturePath("backups/expected.json"), "utf8"));
  expect(Object.keys(samples)).not.toEqual([]);
  for (const [filename, { password, whole, items }] of Object.entries<any>(samples)) {
    const backup = fs.readFileSync(getFixturePath("backups", filename));
    const result = await readBackupBytes(backup, { password });
    const actualItems = result.items.map(({ originalName, bytes }) => ({
      originalName,
      sha256: hashBytes(bytes),
    }));
    expect({ filename, whole: result.isWhole, items: actualItems }).toEqual({
      filename,
      whole,
      items,
    });
  }
});
