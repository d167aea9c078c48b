import fc from "fast-check";
import { expect, test } from "vitest";

import type { PhoneControls } from "../../../../dev/fakes/controls";
import { FAULT_KINDS, SWEEP_TIMEOUT_MS, sweepFaults } from "../../../../test/fault-sweep";
import { createSeededBytes } from "../../../../test/seeded-bytes";
import {
  createCopies,
  createPhoneWithAssets,
  launchCleaner,
  listDuplicates,
} from "../../../../test/test-cleaner";
import type { TestPhone } from "../../../../test/test-phone";
import { computeSha256 } from "../../../../test/test-vault";
import { createCleaner } from "../cleaner";

/** Three pairs of files that take one read each, in the order in which the scan reaches them. */
const PAIRS = [300, 200, 100].flatMap((byteCount) =>
  [1, 2].map((copy) => ({
    filename: `${byteCount}-${copy}.jpg`,
    bytes: Buffer.alloc(byteCount),
    creationTime: copy,
  })),
);

/** Opens the Cleaner, makes a checkpoint due at every read, and interrupts at read `readCount`. */
async function interruptScan(
  phone: TestPhone,
  readCount: number,
  interruption: "pause" | "close" | "kill",
) {
  const running = await launchCleaner(phone);
  const { app, controls, reads } = running;
  // A killed scan never settles, so it cannot be the cleaner that the test closes at its end.
  const cleaner = interruption === "kill" ? createCleaner(app) : running.cleaner;
  await new Promise<void>((resolve) => {
    reads.onRead = async () => {
      controls.advanceTime(60_000);
      if (reads.count !== readCount) return;
      if (interruption === "pause") cleaner.fileScan.pause();
      if (interruption === "close") void cleaner.close();
      if (interruption === "kill") await new Promise(() => resolve());
    };
    void cleaner.fileScan.start().then(resolve);
  });
  return running;
}

test("pausing stops reading and records the position", async () => {
  const { cleaner, reads } = await interruptScan(await createPhoneWithAssets(PAIRS), 3, "pause");
  expect(reads.count).toBe(3);
  expect(cleaner.fileScan.job.getState()).toMatchObject({
    status: "paused",
    processed: 3,
    total: 6,
  });
});

test("groups are published while the scan runs", async () => {
  const { cleaner, controls, reads } = await launchCleaner(await createPhoneWithAssets(PAIRS));
  const groupCounts: number[] = [];
  reads.onRead = () => {
    controls.advanceTime(60_000);
    groupCounts.push(listDuplicates(cleaner).length);
  };
  await cleaner.open();
  expect(groupCounts).toEqual([0, 0, 1, 1, 2, 2]);
});

test("resuming reads no file twice", async () => {
  const { cleaner, reads } = await interruptScan(await createPhoneWithAssets(PAIRS), 3, "pause");
  await cleaner.fileScan.start();
  expect(listDuplicates(cleaner)).toHaveLength(3);
  expect(reads.count).toBe(6);
});

test("a paused scan stays paused after a restart", async () => {
  const { phone } = await interruptScan(await createPhoneWithAssets(PAIRS), 3, "pause");
  const { cleaner, reads } = await launchCleaner(await phone.restart());
  await cleaner.open();
  expect(cleaner.fileScan.job.getState()).toMatchObject({ status: "paused", processed: 3 });
  expect(reads.count).toBe(0);
});

test("resuming after a restart reads only the remaining files", async () => {
  const { phone } = await interruptScan(await createPhoneWithAssets(PAIRS), 4, "pause");
  const { cleaner, reads } = await launchCleaner(await phone.restart());
  await cleaner.fileScan.start();
  expect(listDuplicates(cleaner)).toHaveLength(3);
  expect(reads.count).toBe(2);
});

test.each([
  ["close", 2],
  ["kill", 3],
] as const)(
  "after a %s the scan continues when the Cleaner opens",
  async (interruption, readCount) => {
    const { phone } = await interruptScan(await createPhoneWithAssets(PAIRS), 4, interruption);
    const { cleaner, reads } = await launchCleaner(await phone.restart());
    await cleaner.open();
    expect(listDuplicates(cleaner)).toHaveLength(3);
    expect(reads.count).toBe(readCount);
  },
);

function normalizeGroups(groups: string[][]): string[] {
  return groups.map((filenames) => filenames.sort().join()).sort();
}

function groupByFullHash(controls: PhoneControls): string[][] {
  const filenamesByHash = new Map<string, string[]>();
  for (const { id, filename } of controls.listAssets()) {
    const hash = computeSha256(controls.readAssetBytes(id));
    filenamesByHash.set(hash, [...(filenamesByHash.get(hash) ?? []), filename]);
  }
  return [...filenamesByHash.values()].filter((filenames) => filenames.length > 1);
}

/** The sizes lie on both sides of the sampling and streaming thresholds. */
const fileArbitrary = fc.record({
  byteCount: fc.constantFrom(12_288, 12_289, 300_000),
  seed: fc.nat(1),
  changedPosition: fc.constantFrom(null, null, null, 0.25, 1),
});
const interruptionArbitrary = fc.tuple(
  fc.integer({ min: 1, max: 20 }),
  fc.constantFrom("pause", "kill"),
);

test("the groups equal those from hashing every file, wherever the scan is interrupted", async () => {
  const property = fc.asyncProperty(
    fc.array(fileArbitrary, { minLength: 8, maxLength: 20 }),
    fc.array(interruptionArbitrary, { minLength: 1, maxLength: 3 }),
    async (files, interruptions) => {
      let phone = await createPhoneWithAssets(
        files.map(({ byteCount, seed, changedPosition }) => {
          const bytes = createSeededBytes(seed, byteCount);
          if (changedPosition !== null) bytes[Math.floor(changedPosition * (byteCount - 1))]! ^= 1;
          return { bytes };
        }),
      );
      for (const [readCount, interruption] of interruptions) {
        await interruptScan(phone, readCount, interruption);
        phone = await phone.restart();
      }
      const { cleaner, controls } = await launchCleaner(phone);
      await cleaner.fileScan.start();
      expect(normalizeGroups(listDuplicates(cleaner))).toEqual(
        normalizeGroups(groupByFullHash(controls)),
      );
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 25 });
});

test.each(FAULT_KINDS)(
  'a fault of kind "%s" at any device call leaves a scan that completes correctly',
  async (kind) => {
    const faultCount = await sweepFaults({
      phone: await createPhoneWithAssets([
        ...createCopies("a.jpg", "b.jpg"),
        ...createCopies("c.jpg"),
      ]),
      kind,
      operate: ({ app }) => createCleaner(app).fileScan.synchronize(),
      async verify({ app }) {
        const cleaner = createCleaner(app);
        await cleaner.fileScan.synchronize();
        expect(listDuplicates(cleaner)).toEqual([["a.jpg", "b.jpg"]]);
      },
    });
    expect(faultCount).toBeGreaterThan(20);
  },
  SWEEP_TIMEOUT_MS,
);
