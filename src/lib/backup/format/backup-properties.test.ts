import { createDecipheriv, pbkdf2Sync } from "node:crypto";

import fc from "fast-check";
import { expect, test } from "vitest";

import {
  createBackupBytes,
  createFastCodecs,
  hashBytes,
  PASSWORD,
  readBackupBytes,
} from "../../../../test/backup-files";
import { nodeCodecs } from "../../../../tools/open-backup/node-codecs";

const codecs = createFastCodecs(nodeCodecs);
const PROPERTY_OPTIONS = { seed: 3, numRuns: 150 };
const ITEMS = [10, 11, 12].map((byteCount) => ({
  originalName: `${byteCount}.jpg`,
  bytes: Buffer.alloc(byteCount, byteCount),
}));

const itemsArbitrary = fc.array(
  fc.record(
    {
      originalName: fc.string({ unit: "grapheme" }),
      bytes: fc.uint8Array({ maxLength: 200, size: "max" }).map((bytes) => Buffer.from(bytes)),
    },
    { noNullPrototype: true },
  ),
  { minLength: 1, maxLength: 3 },
);
const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 1 });

/** Returns the items of `ITEMS` whose fields lie wholly outside the range `start` to `end`. */
function listUntouchedItems(backup: Buffer, start: number, end: number) {
  const matches = [...backup.toString().matchAll(/"meta"[^}]*/g)];
  return ITEMS.filter((_, itemIndex) => {
    const { index, 0: text } = matches[itemIndex]!;
    return end <= index || start >= index + text.length;
  });
}

/** Reads `backup` with the range `start` to `end` replaced. A refused header yields no items. */
async function readSplicedBackup(backup: Buffer, start: number, end: number, bytes: Uint8Array) {
  const spliced = Buffer.concat([backup.subarray(0, start), bytes, backup.subarray(end)]);
  const isHeaderChanged = start < backup.indexOf(',"items"');
  const { items, isWhole } = await readBackupBytes(spliced, { codecs, chunkSizes: [61] }).catch(
    (error) => {
      if (!isHeaderChanged || !error.userMessage) throw error;
      return { items: [], isWhole: false };
    },
  );
  const isInList = (list: typeof ITEMS, item: (typeof ITEMS)[number]) =>
    list.some(
      (other) => other.originalName === item.originalName && other.bytes.equals(item.bytes),
    );
  const untouchedItems = isHeaderChanged ? [] : listUntouchedItems(backup, start, end);
  return {
    start,
    isWhole,
    wrongItems: items.filter((item) => !isInList(ITEMS, item)),
    lostItems: (isWhole ? ITEMS : untouchedItems).filter((item) => !isInList(items, item)),
  };
}

test("a backup round-trips at any chunk boundaries", async () => {
  const property = fc.asyncProperty(
    itemsArbitrary,
    chunkSizesArbitrary,
    chunkSizesArbitrary,
    async (items, writeSizes, readSizes) => {
      const backup = await createBackupBytes(items, { codecs, chunkSizes: writeSizes });
      const result = await readBackupBytes(backup, { codecs, chunkSizes: readSizes });
      expect(result).toMatchObject({ isWhole: true, items });
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("JSON.parse and node:crypto open what the writer wrote", async () => {
  const { salt, items, ...header } = JSON.parse((await createBackupBytes(ITEMS)).toString());
  const key = pbkdf2Sync(PASSWORD, Buffer.from(salt, "base64"), 210_000, 32, "sha256");
  const [meta, iv, data, tag] = ["meta", "iv", "data", "tag"].map((field) =>
    Buffer.from(items[1][field], "base64"),
  ) as [Buffer, Buffer, Buffer, Buffer];
  const metaDecipher = createDecipheriv("aes-256-gcm", key, meta.subarray(0, 12))
    .setAAD(iv)
    .setAuthTag(meta.subarray(-16));
  const metaBytes = [metaDecipher.update(meta.subarray(12, -16)), metaDecipher.final()];
  const dataDecipher = createDecipheriv("aes-256-gcm", key, iv).setAuthTag(tag);
  const bytes = Buffer.concat([dataDecipher.update(data), dataDecipher.final()]);

  expect(header).toEqual({
    format: "vault-backup",
    version: 1,
    kdf: "pbkdf2-sha256",
    iterations: 210_000,
  });
  expect(bytes).toEqual(ITEMS[1]!.bytes);
  expect(JSON.parse(Buffer.concat(metaBytes).toString())).toMatchObject({
    index: 1,
    count: 3,
    originalName: "11.jpg",
    sha256: hashBytes(bytes),
  });
});

test("any spelling that JSON.parse reads as the same backup is whole", async () => {
  const json = JSON.parse((await createBackupBytes(ITEMS, { codecs })).toString());
  const property = fc.asyncProperty(
    fc.string({ unit: fc.constantFrom(" ", "\t", "\r", "\n") }),
    fc.jsonValue({ maxDepth: 2 }).filter((value) => JSON.stringify(value).length < 300),
    fc.boolean(),
    chunkSizesArbitrary,
    async (indent, unknownValue, isTagFirst, chunkSizes) => {
      const items = json.items.map(({ meta, iv, data, tag }: any) =>
        isTagFirst ? { unknownValue, tag, iv, meta, data } : { meta, iv, data, unknownValue, tag },
      );
      const text = JSON.stringify(
        { unknownValue, ...json, items, last: unknownValue },
        null,
        indent,
      )
        .replaceAll("/", String.raw`\/`)
        .replaceAll("=", String.raw`\u003d`);
      expect(JSON.parse(text)).toMatchObject(json);
      const result = await readBackupBytes(text, { codecs, chunkSizes });
      expect(result).toMatchObject({ isWhole: true, items: ITEMS });
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("text that JSON.parse rejects is never whole", async () => {
  const text = (await createBackupBytes(ITEMS, { codecs })).toString();
  for (const { index } of text.matchAll(/["{}[\]:,]/g)) {
    for (const replacement of ["", text[index]!.repeat(2)]) {
      const invalidText = text.slice(0, index) + replacement + text.slice(index + 1);
      expect(() => JSON.parse(invalidText)).toThrow(SyntaxError);
      const result = await readBackupBytes(invalidText, { codecs }).catch(() => null);
      expect({ index, isWhole: result?.isWhole ?? false }).toEqual({ index, isWhole: false });
    }
  }
});

test.each(['"', "\\", "}", "A", "\0"])(
  "changing any one byte to %j loses at most its own item",
  async (character) => {
    const backup = await createBackupBytes(ITEMS, { codecs });
    for (let start = 0; start < backup.length; start++) {
      const result = await readSplicedBackup(backup, start, start + 1, Buffer.from(character));
      expect(result).toMatchObject({ start, wrongItems: [], lostItems: [] });
    }
  },
);

test("a backup cut at any byte is not whole and keeps the items before the cut", async () => {
  const backup = await createBackupBytes(ITEMS, { codecs });
  for (let start = 0; start < backup.length; start++) {
    const result = await readSplicedBackup(backup, start, backup.length, Buffer.alloc(0));
    expect(result).toEqual({ start, isWhole: false, wrongItems: [], lostItems: [] });
  }
});

test("replacing any range with any bytes keeps the items outside it", async () => {
  const backup = await createBackupBytes(ITEMS, { codecs });
  const property = fc.asyncProperty(
    fc.nat(backup.length),
    fc.nat(500),
    fc.uint8Array(),
    async (start, length, bytes) => {
      const result = await readSplicedBackup(backup, start, start + length, bytes);
      expect(result).toMatchObject({ wrongItems: [], lostItems: [] });
    },
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1500, unbiased: true });
});
