import fs from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { createBackupBytes, PASSWORD } from "../../../test/backup-files";
import { getFixturePath, hasFixtures } from "../../../test/fixtures";
import { runAtProgress } from "../../../test/run-at-progress";
import {
  corruptVaultFile,
  createAppWithItems,
  createItems,
  exportBackup,
  hashItems,
  importBackup,
  pickBackup,
  RESERVED_BYTES,
} from "../../../test/test-backup";
import {
  computeSha256,
  createVaultApp,
  getStatusText,
  hashVaultContents,
  launchVaultApp,
  listLeftoverFiles,
  listVaultFiles,
  listVaultItems,
} from "../../../test/test-vault";
import type { Services } from "../services";

const ITEMS = createItems(["a.jpg", "b.jpg", "c.jpg"], 300_000);
const STILL = { originalName: "live.jpg", bytes: Buffer.from("still") };
const LIVE_PHOTO = [
  STILL,
  {
    originalName: "live.mov",
    bytes: Buffer.from("clip"),
    mediaType: "video" as const,
    duration: 2.5,
    partOf: computeSha256(STILL.bytes),
  },
];

/** Resolves to each file's details and thumbnail, in the vault's order. */
async function describeVault(app: Services) {
  const entries = (await listVaultItems(app)).flatMap((item) => item.entries);
  return app.vault.runJob((job) =>
    Promise.all(entries.map(async (entry) => [entry.details, await job.readThumbnail(entry)])),
  );
}

async function createPickedImport() {
  const running = await createVaultApp();
  await pickBackup(running, await createBackupBytes(ITEMS));
  return running;
}

describe("merging", () => {
  test("an export and an import preserve every detail and thumbnail", async () => {
    const photo = { ...ITEMS[0]!, favorite: true, albums: ["Été"], width: 40, height: 30 };
    const source = await createAppWithItems([photo, ...LIVE_PHOTO]);
    const target = await createVaultApp({ os: "ios" });
    await importBackup(target, await exportBackup(source));
    expect(await describeVault(target.app)).toEqual(await describeVault(source.app));
  });

  test("an item that the vault has is skipped", async () => {
    const running = await createAppWithItems(ITEMS.slice(0, 1));
    const { result } = await importBackup(running, await createBackupBytes(ITEMS));
    expect(result).toMatchObject({ restoredCount: 2, skippedCount: 1, damagedCount: 0 });
    expect(await hashVaultContents(running.app)).toEqual(hashItems(ITEMS));
  });

  test("two different files that share name, size and date are both kept", async () => {
    const items = ["one", "two"].map((text) => ({
      originalName: "a.jpg",
      createdAt: 5,
      bytes: Buffer.from(text),
    }));
    const running = await createAppWithItems(items.slice(0, 1));
    await importBackup(running, await createBackupBytes(items.slice(1)));
    expect(await hashVaultContents(running.app)).toEqual(hashItems(items));
  });

  test("identical items of one backup are each restored once", async () => {
    const running = await createVaultApp();
    const backup = await createBackupBytes([STILL, STILL]);
    await importBackup(running, backup);
    await importBackup(running, backup);
    expect(await listVaultItems(running.app)).toHaveLength(2);
  });

  test("a damaged vault file is replaced, not skipped", async () => {
    const running = await createAppWithItems(ITEMS);
    const backup = await exportBackup(running);
    await corruptVaultFile(running, "b.jpg");
    const { result } = await importBackup(running, backup);
    expect(result).toMatchObject({ restoredCount: 1, skippedCount: 2 });
    expect(await hashVaultContents(running.app)).toEqual(hashItems(ITEMS));
  });

  test("a Live Photo counts as one item", async () => {
    const { result } = await importBackup(
      await createVaultApp(),
      await createBackupBytes(LIVE_PHOTO),
    );
    expect(result?.restoredCount).toBe(1);
  });

  test("a missing thumbnail is rendered, and no plaintext remains", async () => {
    const running = await createVaultApp();
    const { id } = await running.controls.addAsset({ width: 48, height: 32 });
    const bytes = running.controls.readAssetBytes(id);
    await importBackup(running, await createBackupBytes([{ originalName: "a.jpg", bytes }]));
    const [item] = await listVaultItems(running.app);
    expect(item?.entries[0]?.thumbnailSizeBytes).toBeGreaterThan(0);
    expect(listLeftoverFiles(running.controls)).toEqual([]);
  });

  test("content that does not match meta.sha256 is not stored", async () => {
    const running = await createVaultApp();
    await importBackup(running, await createBackupBytes([{ ...STILL, sha256: "0".repeat(64) }]));
    expect(listVaultFiles(running.controls)).toEqual([]);
  });

  test("a lost key is replaced, and its files stay", async () => {
    const source = await createAppWithItems(ITEMS);
    const backup = await exportBackup(source);
    fs.rmSync(path.join(source.phone.stateDirectory, "keychain"), { recursive: true });
    const running = await launchVaultApp(await source.phone.restart());
    await importBackup(running, backup);
    expect(await hashVaultContents(running.app)).toEqual(hashItems(ITEMS));
    expect(listVaultFiles(running.controls)).toHaveLength(6);
  });
});

describe("invalid input", () => {
  test("a wrong password keeps the file for another attempt", async () => {
    const { app } = await createPickedImport();
    await app.backupImport.startImport("sunflower8");
    expect(app.backupImport.store.getState().error).toBe("Password incorrect or file damaged");
    await app.backupImport.startImport(PASSWORD);
    expect(await hashVaultContents(app)).toEqual(hashItems(ITEMS));
  });

  test("a damaged first meta shows the error before the later items are restored", async () => {
    const json = JSON.parse((await createBackupBytes(ITEMS)).toString());
    json.items[0].meta = json.items[1].meta;
    const running = await createVaultApp();
    let earlyError;
    runAtProgress(running.app, "Importing 2 of 3", () => {
      earlyError = running.app.backupImport.store.getState().error;
    });
    const { result } = await importBackup(running, JSON.stringify(json));
    expect(earlyError).toBe("Password incorrect or file damaged");
    expect(result).toMatchObject({ restoredCount: 2, damagedCount: 1 });
  });

  test("another kind of file is refused before the password, and its copy is deleted", async () => {
    const running = await createVaultApp();
    await pickBackup(running, '{"name":"notes"}');
    expect(running.app.backupImport.store.getState().error).toContain("not a vault backup");
    expect(listLeftoverFiles(running.controls)).toEqual([]);
  });

  test.skipIf(!hasFixtures)("each sample of an independent writer gives its result", async () => {
    const samples = JSON.parse(fs.readFileSync(getFixturePath("backups/expected.json"), "utf8"));
    expect(Object.keys(samples)).not.toEqual([]);
    for (const [filename, { password, whole, items }] of Object.entries<any>(samples)) {
      const running = await createVaultApp();
      const backup = fs.readFileSync(getFixturePath("backups", filename));
      const { result } = await importBackup(running, backup, password);
      const hashes = await hashVaultContents(running.app);
      expect({ filename, whole: result?.isWhole, hashes }).toEqual({
        filename,
        whole,
        hashes: items.map(({ sha256 }: any) => sha256).sort(),
      });
    }
  });
});

describe("interruption", () => {
  test("a cancelled import finishes without duplicates", async () => {
    const { app } = await createPickedImport();
    runAtProgress(app, "Importing 2 of 3", (job) => job.controller.abort());
    await app.backupImport.startImport(PASSWORD);
    await app.backupImport.startImport(PASSWORD);
    expect(getStatusText(app)).toBe("2 restored, 1 skipped, 0 damaged");
    expect(await hashVaultContents(app)).toEqual(hashItems(ITEMS));
  });

  test("a lock does not stop it", async () => {
    const { app } = await createPickedImport();
    runAtProgress(app, "Importing 2 of 3", () => app.vault.lock());
    await app.backupImport.startImport(PASSWORD);
    expect(await hashVaultContents(app)).toEqual(hashItems(ITEMS));
  });

  test("resetImport stops it and deletes the copy of the file", async () => {
    const { app, controls } = await createPickedImport();
    void app.backupImport.startImport(PASSWORD);
    await new Promise((resolve) => {
      runAtProgress(app, "Importing 2 of 3", () => resolve(app.backupImport.resetImport()));
    });
    expect(listVaultFiles(controls)).toHaveLength(1);
    expect(listLeftoverFiles(controls)).toEqual([]);
  });

  test("a copy that the system has evicted asks for the file again", async () => {
    const { app, controls } = await createPickedImport();
    fs.rmSync(listLeftoverFiles(controls)[0]!);
    await app.backupImport.startImport(PASSWORD);
    expect(getStatusText(app)).toContain("Choose the file again");
  });

  test("Cancel abandons a copy of the picked file that never ends", async () => {
    const running = await createVaultApp();
    running.app.device.sharing.importPickedFile = () => new Promise(() => {});
    runAtProgress(running.app, "Opening the file", (job) => job.controller.abort());
    await pickBackup(running, "{}");
    expect(getStatusText(running.app)).toBe("Import canceled");
  });
});

describe("low storage", () => {
  test("the missing space covers the copy and its items", async () => {
    const running = await createAppWithItems([]);
    await running.app.vault.flags.flush();
    running.controls.setFreeBytes(RESERVED_BYTES);
    await pickBackup(running, await createBackupBytes(ITEMS));
    expect(getStatusText(running.app)).toBe("Not enough storage. Free 2.1 MB and try again.");
  });

  test("freeing the stated space lets the import finish", async () => {
    const { app, controls } = await createPickedImport();
    controls.setFreeBytes(RESERVED_BYTES + 400_000);
    await app.backupImport.startImport(PASSWORD);
    const missingBytes = 1000 * Number(/Free (\d+) KB/.exec(getStatusText(app)!)![1]);
    controls.setFreeBytes((await app.device.files.getFreeBytes()) + missingBytes);
    await app.backupImport.startImport(PASSWORD);
    expect(await hashVaultContents(app)).toEqual(hashItems(ITEMS));
  });

  test("a disk that fills in mid-write leaves no partial file", async () => {
    const { app, controls } = await createPickedImport();
    const unsubscribe = app.status.store.subscribe(() => {
      if (!listLeftoverFiles(controls).some((filePath) => filePath.endsWith(".part"))) return;
      unsubscribe();
      controls.setFreeBytes(0);
    });
    await app.backupImport.startImport(PASSWORD);
    expect(getStatusText(app)).toContain("Not enough storage");
    expect(listLeftoverFiles(controls)).toEqual([expect.stringContaining("backup.json")]);
  });
});
