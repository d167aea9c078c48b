import fs from "node:fs";
import path from "node:path";

import fc from "fast-check";
import { expect, test } from "vitest";

import { createTestPhone } from "../../../../test/test-phone";
import { computeSha256 } from "../../../../test/test-vault";
import { joinUri } from "../../../device/uri";
import { CHUNK_BYTES, runWithWriter } from "../../files/file-io";
import { createId } from "../../ids";
import { generateKey } from "../keys/key-entries";
import type { VaultDetails } from "./vault-entry";
import {
  createEncoder,
  isDamageError,
  readThumbnail,
  streamContent,
  verifyFile,
} from "./vault-file";
import type { VaultFile } from "./vault-file";

const SEED = 20_260_108;

async function createTestFile() {
  const { device, stateDirectory } = await createTestPhone();
  const filePath = path.join(stateDirectory, "app/documents/test.vault");
  const uri = joinUri(device.files.documentDirectoryUri, "test.vault");
  const file = { device, uri, id: await createId(device.crypto), key: await generateKey(device) };

  async function writeFile(chunks: Uint8Array[], thumbnail: Uint8Array, originalName = "a.jpg") {
    const content = Buffer.concat(chunks);
    const details: VaultDetails = {
      originalName,
      mediaType: "photo",
      sizeBytes: content.length,
      sha256: computeSha256(content),
      createdAt: 1,
      addedAt: 2,
    };
    fs.rmSync(filePath, { force: true });
    await runWithWriter(device.files, uri, async (writer) => {
      const encoder = await createEncoder(file, writer);
      for (const chunk of chunks) await encoder.writeContent(chunk);
      await encoder.finishContent();
      await encoder.writeTrailer(details, thumbnail);
    });
    return details;
  }

  await writeFile([Buffer.alloc(40, "content")], Buffer.alloc(20, "thumbnail"));
  return { file, filePath, writeFile, intactBytes: fs.readFileSync(filePath) };
}

function isReportedAsDamaged(file: VaultFile): Promise<boolean> {
  return verifyFile(file).then(() => false, isDamageError);
}

test("content of any size, written in any chunks, reads back with its details", async () => {
  const { file, writeFile } = await createTestFile();
  const sizeNearBoundary = fc
    .tuple(fc.nat(2), fc.integer({ min: -17, max: 17 }))
    .map(([chunkCount, offset]) => Math.max(0, chunkCount * CHUNK_BYTES + offset));

  const property = fc.asyncProperty(
    sizeNearBoundary,
    fc.array(fc.nat(2 * CHUNK_BYTES), { maxLength: 5 }),
    fc.uint8Array(),
    fc.string({ unit: "binary" }),
    async (sizeBytes, splitOffsets, thumbnail, originalName) => {
      const content = Buffer.alloc(sizeBytes, "a pattern of 23 bytes. ");
      const starts = [0, ...splitOffsets].sort((first, second) => first - second);
      const chunks = starts.map((start, index) => content.subarray(start, starts[index + 1]));
      const details = await writeFile(chunks, thumbnail, originalName);

      const entry = await verifyFile(file);
      const readChunks: Uint8Array[] = [];
      await streamContent(file, sizeBytes, (chunk) => readChunks.push(chunk));

      expect(entry.details).toEqual(details);
      expect(Buffer.concat(readChunks).equals(content)).toBe(true);
      expect(await readThumbnail(file, entry)).toEqual(thumbnail.length > 0 ? thumbnail : null);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test("a change to any one byte is reported as damage", async () => {
  const { file, filePath, intactBytes } = await createTestFile();
  const masks = fc.sample(fc.integer({ min: 1, max: 255 }), {
    seed: SEED,
    numRuns: intactBytes.length,
  });

  for (const [offset, mask] of masks.entries()) {
    fs.writeFileSync(filePath, intactBytes.with(offset, intactBytes[offset]! ^ mask));
    expect(await isReportedAsDamaged(file), `offset ${offset}`).toBe(true);
  }
});

test("truncation at any length is reported as damage", async () => {
  const { file, filePath, intactBytes } = await createTestFile();

  for (let length = intactBytes.length - 1; length >= 0; length -= 1) {
    fs.truncateSync(filePath, length);
    expect(await isReportedAsDamaged(file), `length ${length}`).toBe(true);
  }
});

test("bytes inserted or removed at any offset are reported as damage", async () => {
  const { file, filePath, intactBytes } = await createTestFile();

  const property = fc.asyncProperty(
    fc.nat(intactBytes.length),
    fc.nat(64),
    fc.uint8Array({ maxLength: 64 }),
    async (offset, removedCount, inserted) => {
      const tail = intactBytes.subarray(offset + removedCount);
      const bytes = Buffer.concat([intactBytes.subarray(0, offset), inserted, tail]);
      fc.pre(!bytes.equals(intactBytes));
      fs.writeFileSync(filePath, bytes);

      expect(await isReportedAsDamaged(file)).toBe(true);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

test("a file does not open under another item's id", async () => {
  const { file } = await createTestFile();
  const otherFile = { ...file, id: await createId(file.device.crypto) };

  await expect(streamContent(otherFile, 40, () => {})).rejects.toSatisfy(isDamageError);
});
