import fs from "node:fs";

import { describe, expect, test } from "vitest";

import { PASSWORD, readBackupBytes } from "../../../test/backup-files";
import { runAtProgress } from "../../../test/run-at-progress";
import {
  corruptVaultFile,
  createAppWithItems,
  createItems,
  exportBackup,
  hashItems,
  RESERVED_BYTES,
} from "../../../test/test-backup";
import { getStatusText, listLeftoverFiles, unlockVault } from "../../../test/test-vault";
import type { Services } from "../services";

const ITEMS = createItems(["a.jpg", "b.jpg", "c.jpg"], 300_000);

function getLastBackupTime({ settings }: Services) {
  return settings.store.getState().lastBackupAt;
}

async function createStagedExport(os: "android" | "ios" = "android") {
  const running = await createAppWithItems(ITEMS, { os });
  await running.app.backupExport.startExport(PASSWORD);
  return running;
}

describe("staging", () => {
  test("the file holds every item", async () => {
    const backup = await exportBackup(await createAppWithItems(ITEMS));
    const { isWhole, items } = await readBackupBytes(backup);
    expect({ isWhole, hashes: hashItems(items) }).toEqual({
      isWhole: true,
      hashes: hashItems(ITEMS),
    });
  });

  test("the file reveals no name", async () => {
    expect((await exportBackup(await createAppWithItems(ITEMS))).includes(".jpg")).toBe(false);
  });

  test("a damaged vault file is named, and the rest form a whole backup", async () => {
    const running = await createAppWithItems(ITEMS);
    await corruptVaultFile(running, "b.jpg");
    const result = await readBackupBytes(await exportBackup(running));
    expect(result).toMatchObject({ isWhole: true, intactCount: 2 });
    expect(running.app.backupExport.store.getState().omittedNames).toEqual(["b.jpg"]);
  });

  test("a damaged thumbnail does not cost its item", async () => {
    const running = await createAppWithItems(ITEMS);
    await corruptVaultFile(running, "b.jpg", 300_140);
    expect((await readBackupBytes(await exportBackup(running))).intactCount).toBe(3);
  });

  test("a vault with no readable item has no backup", async () => {
    const { app } = await createAppWithItems([]);
    await app.backupExport.startExport(PASSWORD);
    expect(getStatusText(app)).toBe("No vault item could be read, so no backup was made.");
  });

  test("a lock does not interrupt it", async () => {
    const running = await createAppWithItems(ITEMS);
    runAtProgress(running.app, "Checking 1 of 3", () => running.app.vault.lock());
    expect((await readBackupBytes(await exportBackup(running))).intactCount).toBe(3);
  });

  test.each(["Checking", "Encrypting", "Verifying"])(
    "Cancel while %s leaves no file",
    async (verb) => {
      const { app, controls } = await createAppWithItems(ITEMS);
      runAtProgress(app, `${verb} 2 of 3`, (job) => job.controller.abort());
      await app.backupExport.startExport(PASSWORD);
      expect(getStatusText(app)).toBe("Export canceled");
      expect(listLeftoverFiles(controls)).toEqual([]);
    },
  );

  test("a file that does not read back is never offered", async () => {
    const { app, controls } = await createAppWithItems(ITEMS);
    runAtProgress(app, "Encrypting 3 of 3", () => {
      const descriptor = fs.openSync(listLeftoverFiles(controls)[0]!, "r+");
      fs.writeSync(descriptor, "AAAAAAAA", 5000);
      fs.closeSync(descriptor);
    });
    await app.backupExport.startExport(PASSWORD);
    expect(app.backupExport.store.getState().stagedPart).toBeNull();
    expect(listLeftoverFiles(controls)).toEqual([]);
  });

  test("resetExport deletes the staged file", async () => {
    const { app, controls } = await createStagedExport();
    await app.backupExport.resetExport();
    expect(listLeftoverFiles(controls)).toEqual([]);
  });
});

describe("Save to folder", () => {
  test("counts as a backup and deletes the staged file", async () => {
    const { app, controls } = await createStagedExport();
    await app.backupExport.saveToDirectory();
    expect(getLastBackupTime(app)).not.toBeNull();
    expect(listLeftoverFiles(controls)).toEqual([]);
  });

  test("a cancelled picker keeps the staged file and is no backup", async () => {
    const { app, controls } = await createStagedExport();
    controls.answerNextPrompt("pickDirectory", "Cancel");
    await app.backupExport.saveToDirectory();
    expect(getLastBackupTime(app)).toBeNull();
    expect(listLeftoverFiles(controls)).toHaveLength(1);
  });

  test("a staged file that the system has evicted restarts the export", async () => {
    const { app, controls } = await createStagedExport();
    fs.rmSync(listLeftoverFiles(controls)[0]!);
    await app.backupExport.saveToDirectory();
    expect(getStatusText(app)).toContain("Export again");
    expect(app.backupExport.store.getState().partCount).toBe(0);
  });

  test.each([5, null])("a copy whose size is %s is no backup", async (sizeBytes) => {
    const { app } = await createStagedExport();
    app.device.sharing.copyToPickedDirectory = async () => sizeBytes;
    await app.backupExport.saveToDirectory();
    expect(getLastBackupTime(app)).toBeNull();
    expect(getStatusText(app)).toContain("incomplete");
  });
});

describe("Share", () => {
  test("counts as a backup when the owner says that it was saved", async () => {
    const { app } = await createStagedExport();
    await app.backupExport.shareFile();
    expect(getLastBackupTime(app)).not.toBeNull();
  });

  test("is no backup without that answer", async () => {
    const { app, dialogs } = await createStagedExport();
    dialogs.cancelledTitle = /saved/;
    await app.backupExport.shareFile();
    expect(getLastBackupTime(app)).toBeNull();
  });

  test.each([
    ["android", 1],
    ["ios", 0],
  ] as const)("on %s keeps %i file for a late reader", async (os, fileCount) => {
    const { app, controls } = await createStagedExport(os);
    await app.backupExport.shareFile();
    await app.backupExport.resetExport();
    expect(listLeftoverFiles(controls)).toHaveLength(fileCount);
  });
});

describe("low storage", () => {
  test("an item that cannot be staged is refused with the missing space", async () => {
    const { app, controls } = await createAppWithItems(ITEMS);
    controls.setFreeBytes(RESERVED_BYTES + 100_000);
    await app.backupExport.startExport(PASSWORD);
    expect(getStatusText(app)).toBe("Not enough storage. Free 301 KB and try again.");
  });

  test("a disk that fills in mid-write leaves no partial file", async () => {
    const { app, controls } = await createAppWithItems(ITEMS);
    runAtProgress(app, "Encrypting 2 of 3", () => controls.setFreeBytes(0));
    await app.backupExport.startExport(PASSWORD);
    expect(getStatusText(app)).toContain("Not enough storage");
    expect(listLeftoverFiles(controls)).toEqual([]);
  });

  test("a copy that does not fit keeps the staged file for Share", async () => {
    const { app, controls } = await createStagedExport();
    controls.setFreeBytes(1000);
    await app.backupExport.saveToDirectory();
    expect(getStatusText(app)).toContain("Not enough storage");
    expect(app.backupExport.store.getState().stagedPart).not.toBeNull();
  });

  test("a vault too large to stage becomes several whole backups", async () => {
    const running = await createAppWithItems(ITEMS);
    const { app, controls } = running;
    controls.setFreeBytes(RESERVED_BYTES + 1_000_000);
    await app.backupExport.startExport(PASSWORD);
    while (app.backupExport.store.getState().stagedPart) {
      await app.backupExport.shareFile();
      await unlockVault(app);
      await app.backupExport.stageNextPart();
    }
    const results = await Promise.all(
      controls.listOutboxFiles().map((filePath) => readBackupBytes(fs.readFileSync(filePath))),
    );
    expect(results.map(({ isWhole }) => isWhole)).toEqual([true, true, true]);
    expect(hashItems(results.flatMap(({ items }) => items))).toEqual(hashItems(ITEMS));
  });

  test("one saved file of several is no backup of the vault", async () => {
    const running = await createAppWithItems(ITEMS);
    running.controls.setFreeBytes(RESERVED_BYTES + 1_000_000);
    await exportBackup(running);
    expect(getStatusText(running.app)).toBe("Saved file 1 of 3");
    expect(getLastBackupTime(running.app)).toBeNull();
  });
});
