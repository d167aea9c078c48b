import fs from "node:fs";
import path from "node:path";

import type { Services } from "../src/lib/services";
import { PASSWORD, type TestItem } from "./backup-files";
import type { RunningApp } from "./fault-sweep";
import { createTemporaryDirectory, type TestPhoneOptions } from "./test-phone";
import { computeSha256, createVaultApp, unlockVault } from "./test-vault";

/** The free space that the app always leaves unused. */
export const RESERVED_BYTES = 50_000_000;

export function createItems(names: readonly string[], sizeBytes = 1000): TestItem[] {
  return names.map((name) => ({ originalName: name, bytes: Buffer.alloc(sizeBytes, name) }));
}

export function hashItems(items: readonly TestItem[]) {
  return items.map(({ bytes }) => computeSha256(bytes)).sort();
}

/** Writes `items` straight to the vault, dated so that they are listed in the same order. */
export async function addVaultItems(app: Services, items: readonly TestItem[]) {
  await unlockVault(app);
  await app.vault.runJob(async (job) => {
    for (const [index, { bytes, ...details }] of items.entries()) {
      const writer = await job.createItemWriter();
      await writer.write(bytes);
      await writer.commit({
        mediaType: "photo",
        createdAt: Date.UTC(2020, 4, 17) - index,
        addedAt: Date.UTC(2021, 0, 2),
        ...details,
        thumbnail: Buffer.from(`thumbnail of ${details.originalName}`),
      });
    }
  });
}

/** Starts the app with an unlocked vault that holds `items`. */
export async function createAppWithItems(items: readonly TestItem[], options?: TestPhoneOptions) {
  const running = await createVaultApp(options);
  await addVaultItems(running.app, items);
  return running;
}

/** Flips a bit of the vault file of `originalName`, by default in its content section. */
export async function corruptVaultFile(running: RunningApp, originalName: string, offset = 200) {
  const { items } = (await unlockVault(running.app)).store.getState();
  const { id } = items
    .flatMap((item) => item.entries)
    .find(({ details }) => details.originalName === originalName)!;
  const filePath = running.controls.listAppFiles().find((name) => name.endsWith(`${id}.vault`))!;
  const bytes = fs.readFileSync(filePath);
  bytes[offset]! ^= 1;
  fs.writeFileSync(filePath, bytes);
}

/** Exports the vault, saves the file to the outbox, and resolves to its bytes. */
export async function exportBackup({ app, controls }: RunningApp) {
  await unlockVault(app);
  await app.backupExport.startExport(PASSWORD);
  await app.backupExport.saveToDirectory();
  return fs.readFileSync(controls.listOutboxFiles().at(-1)!);
}

/** Picks a file with the content `backup`, then unlocks the vault, which the picker may lock. */
export async function pickBackup({ app, controls }: RunningApp, backup: Buffer | string) {
  const filePath = path.join(createTemporaryDirectory(), "backup.json");
  fs.writeFileSync(filePath, backup);
  controls.setPickerFile(filePath);
  await app.backupImport.pickFile();
  await unlockVault(app);
}

/** Resolves to the import's final state. */
export async function importBackup(
  running: RunningApp,
  backup: Buffer | string,
  password = PASSWORD,
) {
  await pickBackup(running, backup);
  await running.app.backupImport.startImport(password);
  return running.app.backupImport.store.getState();
}
