import { describe, expect, onTestFinished, test } from "vitest";

import { createBackupBytes } from "../../../test/backup-files";
import {
  addVaultItems,
  createAppWithItems,
  createItems,
  exportBackup,
  importBackup,
} from "../../../test/test-backup";
import {
  computeSha256,
  createVaultApp,
  hidePhotos,
  launchVaultApp,
} from "../../../test/test-vault";
import type { Services } from "../services";
import { getReminderText } from "./reminder-text";

const ITEMS = createItems(["a.jpg", "b.jpg"]);

function watchCounts({ backupReminder }: Services) {
  onTestFinished(backupReminder.watchVault());
  return backupReminder.store.getState;
}

describe("counts", () => {
  test("an item added after the backup is in none, also after a restart", async () => {
    const running = await createAppWithItems(ITEMS);
    await exportBackup(running);
    await addVaultItems(running.app, createItems(["c.jpg"]));
    const { app } = await launchVaultApp(await running.phone.restart());
    await expect.poll(watchCounts(app)).toMatchObject({ itemCount: 3, unprotectedCount: 1 });
  });

  test("an imported item is in a backup", async () => {
    const running = await createVaultApp();
    const getCounts = watchCounts(running.app);
    await importBackup(running, await createBackupBytes(ITEMS));
    await expect.poll(getCounts).toMatchObject({ itemCount: 2, unprotectedCount: 0 });
  });

  test("an item hidden while the vault stays locked is counted", async () => {
    const running = await createVaultApp();
    const getCounts = watchCounts(running.app);
    await hidePhotos(running, [{}]);
    await expect.poll(getCounts).toMatchObject({ itemCount: 1, unprotectedCount: 1 });
  });

  test("a locked vault counts a Live Photo once", async () => {
    const [still, clip] = ITEMS;
    const { app } = await createAppWithItems([
      still!,
      { ...clip!, partOf: computeSha256(still!.bytes) },
    ]);
    app.vault.lock();
    await expect.poll(watchCounts(app)).toMatchObject({ itemCount: 1 });
  });
});

describe("getReminderText", () => {
  const getPastTime = (dayCount: number) => new Date(2027, 2, 31 - dayCount, 12).getTime();
  const OVERDUE = {
    itemCount: 5,
    unprotectedCount: 2,
    firstUseTime: getPastTime(90),
    isPostponed: false,
    isBackupReminderEnabled: true,
    lastBackupAt: getPastTime(30),
    placement: "library" as const,
    now: getPastTime(0),
  };
  const NEW_VAULT = { lastBackupAt: null, firstUseTime: getPastTime(1) };

  test.each([
    ["after 30 days", {}, "No vault backup for 30 days. 2 items aren't backed up."],
    ["after 29 days", { lastBackupAt: getPastTime(29), placement: "vault" }, null],
    [
      "with every item in a backup",
      { unprotectedCount: 0 },
      "No vault backup for 30 days. Every item is in an earlier backup.",
    ],
    [
      "with no backup ever",
      { lastBackupAt: null },
      "No vault backup for 90 days. 2 items aren't backed up.",
    ],
    ["in a new vault", { ...NEW_VAULT, placement: "vault" }, "2 items aren't backed up."],
    ["in the Library, for a new vault", NEW_VAULT, null],
    ["for an empty vault", { itemCount: 0 }, null],
    ["when turned off", { isBackupReminderEnabled: false }, null],
    ["when postponed", { isPostponed: true }, null],
  ] as const)("%s", (_, changes, expected) => {
    expect(getReminderText({ ...OVERDUE, ...changes })).toBe(expected);
  });
});
