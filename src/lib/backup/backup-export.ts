import { createStore } from "zustand/vanilla";

import type { CoreServices } from "../core-services";
import type { JobContext } from "../feedback/status";
import { getUsableBytes } from "../files/free-space";
import { formatBytes, formatCount } from "../format/quantities";
import type { ReadonlyStore } from "../store";
import { buildVaultItems } from "../vault/session/vault-items";
import type { VaultItem } from "../vault/session/vault-items";
import type { Vault } from "../vault/vault";
import type { VaultJob } from "../vault/vault-job";
import {
  createBackupFilename,
  estimateBackupBytes,
  getContentBytes,
  splitIntoParts,
} from "./backup-plan";
import type { BackupReminder } from "./backup-reminder";
import { copyBackupToDirectory, shareBackupFile } from "./save-backup";
import { createBackupStager } from "./stage-backup";
import type { BackupStager, StagedBackup } from "./stage-backup";
import { createTaskQueue } from "./task-queue";

const FAILURE_TEXTS = {
  cancelled: "Export canceled",
  failed: "The backup couldn't be written. Your vault is unchanged. Try again.",
};
const SAVE_FAILURE_TEXT = "The backup couldn't be saved there. Try another place.";
/** Staging passes over the content twice: to write it and to verify it. */
const STAGING_PASS_COUNT = 2;

export interface ExportState {
  /** The number of files in the backup. It is 0 until the first one is staged. */
  partCount: number;
  savedParts: readonly Pick<StagedBackup, "filename" | "sizeBytes" | "itemCount" | "entryIds">[];
  /** The file that waits to be saved. */
  stagedPart: StagedBackup | null;
  /** Files that could not be read, and are left out. */
  omittedNames: readonly string[];
}

/**
 * The state of an export. It outlives the screen's content, which the lock unmounts whenever
 * Android shows a picker. No method rejects: each reports its failure in the status line.
 */
export interface BackupExport {
  store: ReadonlyStore<ExportState>;
  taskCount: ReadonlyStore<number>;
  /** Stages the first file. The vault must be unlocked. */
  startExport: (password: string) => Promise<void>;
  /** The vault must be unlocked. */
  stageNextPart: () => Promise<void>;
  saveToDirectory: () => Promise<void>;
  shareFile: () => Promise<void>;
  /** Cancels the running job, deletes the staged file and forgets the password. */
  resetExport: () => Promise<void>;
}

/** What the files that are not staged yet need. */
interface ExportPlan {
  parts: readonly (readonly VaultItem[])[];
  password: string;
  startTime: number;
}

export function createBackupExport(
  core: CoreServices,
  vault: Vault,
  reminder: BackupReminder,
): BackupExport {
  const { device, dialogs, status } = core;
  const store = createStore<ExportState>(() => ({
    partCount: 0,
    savedParts: [],
    stagedPart: null,
    omittedNames: [],
  }));
  const { taskCount, runTask, runJob } = createTaskQueue(status, FAILURE_TEXTS);
  let pendingPlan: ExportPlan | null = null;
  /** An Android app may read a shared file after the sheet has closed, so it is deleted late. */
  let sharedPart: StagedBackup | null = null;

  function runStagingJob(
    task: (job: VaultJob, context: JobContext) => Promise<void>,
  ): Promise<void> {
    async function runWithKeys(job: VaultJob, context: JobContext): Promise<void> {
      if (store.getState().stagedPart) return;
      await sharedPart?.release();
      sharedPart = null;
      await task(job, context);
    }
    const startJob = (): Promise<void> =>
      runJob("Preparing the backup", (context) => vault.runJob((job) => runWithKeys(job, context)));
    return runTask(() => vault.runCommand(startJob));
  }

  async function stagePart(stager: BackupStager, plan: ExportPlan): Promise<void> {
    const { parts, password, startTime } = plan;
    const partIndex = store.getState().savedParts.length;
    const filename = createBackupFilename(startTime, partIndex + 1, parts.length);
    const items = parts[partIndex] ?? [];
    const stagedPart = await stager.stageBackup({ items, password, filename });
    pendingPlan = partIndex + 1 < parts.length ? plan : null;
    store.setState({ partCount: parts.length, stagedPart });
  }

  function confirmParts(partCount: number, missingBytes: number): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: `Export as ${formatCount(partCount, "file")}?`,
      message:
        `A single file would need ${formatBytes(missingBytes)} more free space. Glassine can prepare ` +
        "smaller ones in turn, each a whole backup of its items. Save each one off this phone.",
      confirmLabel: `Export ${formatCount(partCount, "file")}`,
      isDismissedOnLock: true,
    });
  }

  async function stageFirstPart(
    job: VaultJob,
    context: JobContext,
    password: string,
  ): Promise<void> {
    const startTime = device.system.getCurrentTime();
    const items = buildVaultItems(await job.listEntries(), [], startTime);
    const usableBytes = await getUsableBytes(device.files);
    const [firstPart = [], ...laterParts] = splitIntoParts(items, usableBytes);
    const missingBytes = estimateBackupBytes(items) - usableBytes;
    if (laterParts.length > 0 && !(await confirmParts(laterParts.length + 1, missingBytes))) return;

    const totalBytes = getContentBytes(items) + STAGING_PASS_COUNT * getContentBytes(firstPart);
    const stager = createBackupStager(core, job, context, totalBytes);
    const { intactItems, omittedNames } = await stager.authenticateItems(items);
    if (intactItems.length === 0) {
      status.showError("No vault item could be read, so no backup was made.");
      return;
    }
    store.setState({ savedParts: [], omittedNames });
    await stagePart(stager, {
      parts: splitIntoParts(intactItems, usableBytes),
      password,
      startTime,
    });
  }

  async function stageNextPart(job: VaultJob, context: JobContext): Promise<void> {
    const items = pendingPlan?.parts[store.getState().savedParts.length];
    if (!pendingPlan || !items) return;
    const totalBytes = STAGING_PASS_COUNT * getContentBytes(items);
    await stagePart(createBackupStager(core, job, context, totalBytes), pendingPlan);
  }

  async function resetState(): Promise<void> {
    const { stagedPart } = store.getState();
    pendingPlan = null;
    store.setState(store.getInitialState());
    await stagedPart?.release();
  }

  async function savePart(saveFile: (part: StagedBackup) => Promise<boolean>): Promise<void> {
    const { stagedPart, partCount, savedParts: earlierParts } = store.getState();
    if (!stagedPart) return;
    // The system may empty the cache at any time.
    if ((await device.files.getFileSize(stagedPart.uri)) !== stagedPart.sizeBytes) {
      status.showError("The phone removed the prepared file to free space. Export again.");
      await resetState();
      return;
    }
    if (!(await saveFile(stagedPart))) return;

    const savedParts = [...earlierParts, stagedPart];
    if (savedParts.length < partCount) {
      reminder.markBackedUp(stagedPart.entryIds);
      status.showMessage(`Saved file ${savedParts.length} of ${partCount}`);
    } else {
      reminder.recordBackup(savedParts.flatMap((part) => part.entryIds));
      const itemCount = savedParts.reduce((count, part) => count + part.itemCount, 0);
      status.showMessage(`${formatCount(itemCount)} backed up`);
    }
    store.setState({ stagedPart: null, savedParts });
    if (stagedPart !== sharedPart) await stagedPart.release();
  }

  async function sharePart(part: StagedBackup): Promise<boolean> {
    const isSaved = await shareBackupFile(core, part);
    if (isSaved && device.system.os === "android") sharedPart = part;
    return isSaved;
  }

  return {
    store,
    taskCount,
    startExport: (password) =>
      runStagingJob((job, context) => stageFirstPart(job, context, password)),
    stageNextPart: () => runStagingJob(stageNextPart),
    saveToDirectory: () =>
      runTask(() => savePart((part) => copyBackupToDirectory(core, part)), SAVE_FAILURE_TEXT),
    shareFile: () => runTask(() => savePart(sharePart), SAVE_FAILURE_TEXT),
    resetExport: () => runTask(resetState),
  };
}
