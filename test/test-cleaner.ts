import { onTestFinished } from "vitest";

import type { AssetInput } from "../dev/fakes/library/stored-assets";
import type { AssetGroup } from "../src/lib/cleaner/asset-groups";
import { type Cleaner, createCleaner } from "../src/lib/cleaner/cleaner";
import { observeReads } from "./read-observer";
import { createSeededBytes } from "./seeded-bytes";
import { startTestApp } from "./test-app";
import { createTestPhone, type TestPhone, type TestPhoneOptions } from "./test-phone";
import { answerDialogs } from "./test-vault";

export const FILE_BYTES = 40_000;

/** Describes identical files, oldest first. */
export function createCopies(...filenames: string[]): AssetInput[] {
  const bytes = createSeededBytes(filenames.join(), FILE_BYTES);
  return filenames.map((filename, index) => ({
    filename,
    bytes,
    creationTime: 1000 * (index + 1),
  }));
}

export async function createPhoneWithAssets(
  inputs: readonly AssetInput[],
  options?: TestPhoneOptions,
) {
  const phone = await createTestPhone(options);
  for (const input of inputs) await phone.controls.addAsset(input);
  return phone;
}

/** Starts the app on `phone`, with a cleaner that is not open yet. */
export async function launchCleaner(phone: TestPhone) {
  const reads = { count: 0, byteCount: 0, onRead: (): unknown => undefined };
  const app = await startTestApp(
    observeReads(phone.device, (byteCount) => {
      reads.count += 1;
      reads.byteCount += byteCount;
      return reads.onRead();
    }),
  );
  const cleaner = createCleaner(app);
  onTestFinished(cleaner.close);
  const getAsset = (filename: string) =>
    app.library.store.getState().assets.find((asset) => asset.filename === filename)!;
  return {
    phone,
    controls: phone.controls,
    app,
    cleaner,
    reads,
    getAsset,
    dialogs: answerDialogs(app),
  };
}

/** Resolves once the file scan of a library of `inputs` is done. */
export async function scanLibrary(inputs: readonly AssetInput[], options?: TestPhoneOptions) {
  const running = await launchCleaner(await createPhoneWithAssets(inputs, options));
  await running.cleaner.open();
  return running;
}

export function getFilenames(assets: readonly { filename: string }[]): string[] {
  return assets.map((asset) => asset.filename);
}

function getGroupFilenames(groups: readonly AssetGroup[]): string[][] {
  return groups.map((group) => getFilenames(group.assets));
}

export function listDuplicates({ fileScan }: Cleaner): string[][] {
  return getGroupFilenames(fileScan.results.getState()!.duplicateGroups);
}

export function listSimilar({ similarScan }: Cleaner): string[][] {
  return getGroupFilenames(similarScan.results.getState()!);
}
