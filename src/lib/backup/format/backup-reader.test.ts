import { describe, expect, test } from "vitest";

import {
  createBackupBytes,
  createFastCodecs,
  hashBytes,
  readBackupBytes,
} from "../../../../test/backup-files";
import type { TestItem } from "../../../../test/backup-files";
import { nodeCodecs } from "../../../../tools/open-backup/node-codecs";

const codecs = createFastCodecs(nodeCodecs);
const ITEMS = ["a.jpg", "b.jpg", "c.jpg"].map((originalName) => ({
  originalName,
  bytes: Buffer.alloc(2000, originalName),
}));
const [FIRST_ITEM, SECOND_ITEM, THIRD_ITEM] = ITEMS as [TestItem, TestItem, TestItem];

/** Reads a backup of `items` after `editJson` has changed its parsed JSON. */
async function readEditedBackup(editJson: (json: any) => unknown, items: TestItem[] = ITEMS) {
  const json = JSON.parse((await createBackupBytes(items, { codecs })).toString());
  editJson(json);
  return readBackupBytes(JSON.stringify(json), { codecs });
}

describe("header", () => {
  test.each([
    ["format", "photo-archive", "NOT_A_BACKUP"],
    ["version", 2, "BACKUP_TOO_NEW"],
    ["version", 0, "BACKUP_DAMAGED"],
    ["kdf", "scrypt", "BACKUP_DAMAGED"],
    ["iterations", 2_000_000_000, "BACKUP_DAMAGED"],
    ["salt", "AAAA", "BACKUP_DAMAGED"],
  ])("rejects %s %s with %s", async (key, value, code) => {
    await expect(readEditedBackup((json) => (json[key] = value))).rejects.toMatchObject({ code });
  });

  test("rejects an empty file, as a failed download leaves, with a code of its own", async () => {
    await expect(readBackupBytes("")).rejects.toMatchObject({ code: "EMPTY_FILE" });
  });

  test.each(["[]", "{}", "\u00FF\u00D8\u00FF"])("rejects %j as not a backup", async (text) => {
    await expect(readBackupBytes(text)).rejects.toMatchObject({ code: "NOT_A_BACKUP" });
  });

  test("recognizes a newer version whose other fields are unreadable", async () => {
    const text = `{"format":"vault-backup","version":2,"keys":"${"A".repeat(5000)}"}`;
    await expect(readBackupBytes(text)).rejects.toMatchObject({ code: "BACKUP_TOO_NEW" });
  });

  test("accepts a byte order mark", async () => {
    const backup = await createBackupBytes(ITEMS, { codecs });
    expect(await readBackupBytes(`\uFEFF${backup.toString()}`, { codecs })).toMatchObject({
      isWhole: true,
    });
  });
});

describe("password", () => {
  test("is compared after NFKC normalization", async () => {
    const backup = await createBackupBytes(ITEMS, { codecs, password: "caf\u00E9 \uFB01ne" });
    const result = await readBackupBytes(backup, { codecs, password: "cafe\u0301 fine" });
    expect(result.isWhole).toBe(true);
  });

  test("is reported as wrong before the first item's data is read", async () => {
    const backup = await createBackupBytes([{ ...FIRST_ITEM, bytes: Buffer.alloc(1e6) }], {
      codecs,
    });
    const result = await readBackupBytes(backup, { codecs, password: "wrong", chunkSizes: [4096] });
    expect(result).toMatchObject({ isWhole: false, items: [], damageOffset: 4096 });
  });
});

describe("item sequence", () => {
  test("no items is damage", async () => {
    const result = await readEditedBackup((json) => (json.items = []));
    expect(result).toMatchObject({ isWhole: false, items: [] });
  });

  test("a missing item is counted", async () => {
    const result = await readEditedBackup((json) => json.items.splice(1, 1));
    expect(result).toMatchObject({ isWhole: false, damagedCount: 1, damagedNames: [] });
    expect(result.items).toEqual([FIRST_ITEM, THIRD_ITEM]);
  });

  test("a repeated item is restored once", async () => {
    const result = await readEditedBackup((json) => json.items.splice(1, 0, json.items[0]));
    expect(result).toMatchObject({ isWhole: false, damagedCount: 0, items: ITEMS });
  });

  test("reordered items are all restored", async () => {
    const result = await readEditedBackup((json) => json.items.reverse());
    expect(result).toMatchObject({ isWhole: false, items: [THIRD_ITEM, SECOND_ITEM, FIRST_ITEM] });
  });

  test("a second backup appended to the first is damage", async () => {
    const backup = await createBackupBytes(ITEMS, { codecs });
    const result = await readBackupBytes(Buffer.concat([backup, backup]), { codecs });
    expect(result).toMatchObject({ isWhole: false, items: ITEMS });
  });
});

describe("a damaged second item", () => {
  test.each<[string, (item: any, other: any) => unknown]>([
    ["a truncated tag", (item) => (item.tag = item.tag.slice(0, 16))],
    ["no tag", (item) => delete item.tag],
    ["no data", (item) => delete item.data],
    ["another item's data", (item, { data, tag }) => Object.assign(item, { data, tag })],
    ["a tag over 1 KiB", (item) => (item.tag = "A".repeat(1028))],
  ])("is named when it has %s", async (_, damageItem) => {
    const result = await readEditedBackup((json) => damageItem(json.items[1], json.items[0]));
    expect(result).toMatchObject({ isWhole: false, damagedCount: 1, damagedNames: ["b.jpg"] });
    expect(result.items).toEqual([FIRST_ITEM, THIRD_ITEM]);
  });

  test.each<[string, (item: any, other: any) => unknown]>([
    ["a short iv", (item) => (item.iv = "AAAA")],
    ["another item's meta", (item, other) => (item.meta = other.meta)],
    ["an empty meta", (item) => (item.meta = "")],
    ["a null meta", (item) => (item.meta = null)],
  ])("is counted when it has %s", async (_, damageItem) => {
    const result = await readEditedBackup((json) => damageItem(json.items[1], json.items[0]));
    expect(result).toMatchObject({ isWhole: false, damagedCount: 1, damagedNames: [] });
    expect(result.items).toEqual([FIRST_ITEM, THIRD_ITEM]);
  });

  test.each([{ sha256: "0".repeat(64) }, { sizeBytes: 1999 }, { sizeBytes: 2001 }])(
    "is refused when its meta has %j",
    async (meta) => {
      const result = await readEditedBackup(() => {}, [FIRST_ITEM, { ...SECOND_ITEM, ...meta }]);
      expect(result).toMatchObject({ damagedNames: ["b.jpg"], items: [FIRST_ITEM] });
    },
  );
});

test("a meta over 1 MiB is refused before the rest of it is read", async () => {
  const json = JSON.parse((await createBackupBytes(ITEMS, { codecs })).toString());
  json.items[0].meta = "A".repeat(4 * 1024 * 1024);
  const result = await readBackupBytes(JSON.stringify(json), { codecs });
  expect(result.damageOffset).toBeLessThan(1.1 * 1024 * 1024);
  expect(result.items).toEqual([SECOND_ITEM, THIRD_ITEM]);
});

test("an unknown key in meta is ignored", async () => {
  const result = await readEditedBackup(() => {}, [{ ...FIRST_ITEM, rating: 5 } as TestItem]);
  expect(result.isWhole).toBe(true);
});

test("null is accepted for an optional key in meta", async () => {
  const result = await readEditedBackup(() => {}, [{ ...FIRST_ITEM, duration: null as any }]);
  expect(result.isWhole).toBe(true);
});

test("sha256 is accepted in uppercase", async () => {
  const sha256 = hashBytes(FIRST_ITEM.bytes).toUpperCase();
  expect((await readEditedBackup(() => {}, [{ ...FIRST_ITEM, sha256 }])).isWhole).toBe(true);
});
