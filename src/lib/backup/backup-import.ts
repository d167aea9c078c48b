import { createStore } from "zustand/vanilla";

import type { CoreServices } from "../core-services";
import { getIds } from "../grid/media-item";
import type { ReadonlyStore } from "../store";
import { buildVaultItems } from "../vault/session/vault-items";
import type { VaultEntry } from "../vault/storage/vault-entry";
import type { Vault } from "../vault/vault";
import type { BackupReminder } from "./backup-reminder";
import { BackupError, DAMAGED_BACKUP_TEXT } from "./format/backup-error";
import type { BackupReport } from "./format/backup-reader";
import { describeImportCounts } from "./import-counts";
import type { ImportCounts } from "./import-counts";
import { COPY_PROGRESS_TEXT, copyPickedBackup } from "./picked-backup";
import type { PickedBackup } from "./picked-backup";
import { restoreItems } from "./restore-items";
import { createTaskQueue } from "./task-queue";

const FAILURE_TEXTS = {
  cancelled: "Import canceled",
  failed: "The import stopped early. Import again to add the rest.",
};
const PICK_FAILURE_TEXT = "That file couldn't be opened. Copy it to this phone and try again.";

export type ImportResult = ImportCounts & Pick<BackupReport, "isWhole" | "damagedNames">;

interface ImportState {
  file: PickedBackup | null;
  /** What is wrong with the file or the password. It is set while the reading continues. */
  error: string | null;
  result: ImportResult | null;
}

/**
 * The state of an import. It outlives the screen's content, which the lock unmounts whenever
 * Android shows a picker. No method rejects: each reports its failure in the status line.
 */
export interface BackupImport {
  store: ReadonlyStore<ImportState>;
  taskCount: ReadonlyStore<number>;
  pickFile: () => Promise<void>;
  /** The vault must be unlocked. Unless an item opens, the file stays picked for another attempt. */
  startImport: (password: string) => Promise<void>;
  /** Cancels the running job and deletes the copy of the picked file. */
  resetImport: () => Promise<void>;
}

/** Counts a Live Photo once, as the vault's grid does. */
function countItems(entries: readonly VaultEntry[]): number {
  return buildVaultItems({ entries, unreadableFiles: [] }, [], 0).length;
}

export function createBackupImport(
  core: CoreServices,
  vault: Vault,
  reminder: BackupReminder,
): BackupImport {
  const { device, status } = core;
  const store = createStore<ImportState>(() => ({ file: null, error: null, result: null }));
  const { taskCount, runTask, runJob } = createTaskQueue(status, FAILURE_TEXTS);

  async function releaseFile(result: ImportResult | null): Promise<void> {
    const { file } = store.getState();
    store.setState({ file: null, error: null, result });
    await file?.release();
  }

  async function pickFile(): Promise<void> {
    const pickedFile = await device.sharing.pickFile();
    if (!pickedFile) return;
    await releaseFile(null);
    try {
      const file = await runJob(COPY_PROGRESS_TEXT, (context) =>
        copyPickedBackup(core, pickedFile, context),
      );
      store.setState({ file });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      store.setState({ error: error.userMessage });
    }
  }

  async function importFile(password: string): Promise<void> {
    const { file } = store.getState();
    if (!file) return;
    // The system may empty the cache at any time.
    if ((await device.files.getFileSize(file.uri)) !== file.sizeBytes) {
      status.showError("The phone removed Glassine's copy to free space. Choose the file again.");
      await releaseFile(null);
      return;
    }

    store.setState({ error: null });
    const entries = { restored: [] as VaultEntry[], skipped: [] as VaultEntry[] };
    const { intactCount, ...report } = await runJob("Reading the backup", (context) =>
      vault.runJob((job) =>
        restoreItems(device, job, {
          ...context,
          file,
          password,
          onEntry: (entry, outcome) => entries[outcome].push(entry),
          onDamage: () => store.setState({ error: DAMAGED_BACKUP_TEXT }),
        }).finally(() => reminder.markBackedUp(getIds([...entries.restored, ...entries.skipped]))),
      ),
    );
    if (intactCount + report.damagedCount === 0) return;

    const restoredCount = countItems(entries.restored);
    const result = { ...report, restoredCount, skippedCount: countItems(entries.skipped) };
    status.showMessage(describeImportCounts(result));
    await releaseFile(result);
  }

  return {
    store,
    taskCount,
    pickFile: () => runTask(pickFile, PICK_FAILURE_TEXT),
    startImport: (password) => runTask(() => vault.runCommand(() => importFile(password))),
    resetImport: () => runTask(() => releaseFile(null)),
  };
}
