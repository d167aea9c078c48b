import fs from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import {
  createBackupBytes,
  createFastCodecs,
  PASSWORD,
  readBackupBytes,
} from "../../../test/backup-files";
import {
  FAULT_KINDS,
  type RunningApp,
  SWEEP_TIMEOUT_MS,
  sweepFaults,
} from "../../../test/fault-sweep";
import { createAppWithItems, createItems, hashItems } from "../../../test/test-backup";
import { hashVaultContents, listLeftoverFiles, unlockVault } from "../../../test/test-vault";
import { nodeCodecs } from "../../../tools/open-backup/node-codecs";

const codecs = createFastCodecs(nodeCodecs);
const ITEMS = createItems(["a.jpg", "b.jpg"]);

async function prepareApp({ app }: RunningApp) {
  const { deriveKey } = app.device.crypto;
  app.device.crypto.deriveKey = (password, salt) => deriveKey(password, salt, 1);
  // Otherwise each picker locks the vault, and the sweep would cover the next unlock too.
  app.settings.updateSettings({ autoLockSec: 60 });
  await unlockVault(app);
}

async function runExport({ app }: RunningApp) {
  await app.backupExport.startExport(PASSWORD);
  await app.backupExport.saveToDirectory();
  await app.backupExport.resetExport();
}

async function runImport({ app }: RunningApp) {
  await app.backupImport.pickFile();
  await app.backupImport.startImport(PASSWORD);
  await app.backupImport.resetImport();
}

describe.each(FAULT_KINDS)("%s at each device call", { timeout: SWEEP_TIMEOUT_MS }, (kind) => {
  test("export keeps the vault, and records only a whole backup", async ({ annotate }) => {
    const { phone } = await createAppWithItems(ITEMS);
    async function verify({ app, controls }: RunningApp) {
      expect(listLeftoverFiles(controls)).toEqual([]);
      expect(await hashVaultContents(app)).toEqual(hashItems(ITEMS));
      const backups = await Promise.all(
        controls
          .listOutboxFiles()
          .map((file) => readBackupBytes(fs.readFileSync(file), { codecs })),
      );
      const recordedCount = app.settings.store.getState().lastBackupAt === null ? 0 : 1;
      expect(backups.filter(({ isWhole }) => !isWhole)).toEqual([]);
      expect(backups.length).toBeGreaterThanOrEqual(recordedCount);
    }
    const pointCount = await sweepFaults({
      phone,
      kind,
      prepare: prepareApp,
      operate: runExport,
      verify,
    });
    await annotate(`${pointCount} fault points`);
  });

  test("import keeps the vault, and a second run finishes without duplicates", async ({
    annotate,
  }) => {
    const { phone, controls } = await createAppWithItems(ITEMS.slice(0, 1));
    const photo = await controls.addAsset({ width: 48, height: 32 });
    // One item is skipped, one has a thumbnail, and one needs its thumbnail rendered.
    const items = [
      ITEMS[0]!,
      { ...ITEMS[1]!, thumbnail: "AAAA" },
      { originalName: "c.jpg", bytes: controls.readAssetBytes(photo.id) },
    ];
    const backup = await createBackupBytes(items, { codecs });
    fs.writeFileSync(path.join(phone.stateDirectory, "outbox", "backup.json"), backup);

    async function verify(running: RunningApp) {
      expect(listLeftoverFiles(running.controls)).toEqual([]);
      expect(await hashVaultContents(running.app)).toEqual(
        expect.arrayContaining(hashItems(ITEMS.slice(0, 1))),
      );
      await prepareApp(running);
      await runImport(running);
      expect(await hashVaultContents(running.app)).toEqual(hashItems(items));
    }
    const pointCount = await sweepFaults({
      phone,
      kind,
      prepare: prepareApp,
      operate: runImport,
      verify,
    });
    await annotate(`${pointCount} fault points`);
  });
});
