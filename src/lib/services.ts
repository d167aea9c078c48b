import type { Device } from "../device/device";
import { createSerialQueue } from "./async/serial-queue";
import type { SerialQueue } from "./async/serial-queue";
import { createBackupExport } from "./backup/backup-export";
import type { BackupExport } from "./backup/backup-export";
import { createBackupImport } from "./backup/backup-import";
import type { BackupImport } from "./backup/backup-import";
import { createBackupReminder } from "./backup/backup-reminder";
import type { BackupReminder } from "./backup/backup-reminder";
import { createCoreServices } from "./core-services";
import type { CoreServices } from "./core-services";
import { createUnsavedEdits } from "./editor/save/unsaved-edits";
import type { UnsavedEdits } from "./editor/save/unsaved-edits";
import { watchLibrary } from "./library/watch-library";
import { createAlbumPicker } from "./organize/album-picker";
import type { AlbumPicker } from "./organize/album-picker";
import { createAlbumSummaries } from "./organize/album-summaries";
import type { AlbumSummaries } from "./organize/album-summaries";
import { createTrashDeletion } from "./organize/trash-deletion";
import type { TrashDeletion } from "./organize/trash-deletion";
import { createSearch } from "./search/search";
import type { Search } from "./search/search";
import { createAssetSharing } from "./sharing/asset-sharing";
import type { AssetSharing } from "./sharing/asset-sharing";
import type { ReadonlyStore } from "./store";
import { watchToday } from "./today";
import { createVault } from "./vault/vault";
import type { Vault } from "./vault/vault";

/** The app's logic and state, with no user interface. */
export interface Services extends CoreServices {
  albumPicker: AlbumPicker;
  albumSummaries: AlbumSummaries;
  assetSharing: AssetSharing;
  search: Search;
  trashDeletion: TrashDeletion;
  unsavedEdits: UnsavedEdits;
  /** Saves edited copies one at a time, because each holds full-size bitmaps. */
  enqueueExport: SerialQueue;
  vault: Vault;
  backupExport: BackupExport;
  backupImport: BackupImport;
  backupReminder: BackupReminder;
  /** The first instant of the current local day. */
  today: ReadonlyStore<number>;
  /** Removes every device listener and timer. */
  stopServices: () => void;
}

/** Resolves once stored values are loaded. The library's listing continues in the background. */
export async function startServices(device: Device): Promise<Services> {
  const core = createCoreServices(device);
  await Promise.allSettled([core.loadValues(), core.sharedCopies.sweepShares()]);
  void core.library.refreshAssets();
  void core.temporaryFiles.sweepFiles();

  const vault = createVault(core);
  const backupReminder = createBackupReminder(core, vault);
  await Promise.all([vault.startVault(), backupReminder.load()]);

  const today = watchToday(device.system);
  const subscriptions = [
    today.unsubscribe,
    vault.stopVault,
    watchLibrary(device, core.library),
    device.system.addAppStateListener(() => void core.flushValues()),
  ];

  return {
    ...core,
    albumPicker: createAlbumPicker(),
    albumSummaries: createAlbumSummaries(core),
    assetSharing: createAssetSharing(core),
    search: createSearch(core, today.store),
    trashDeletion: createTrashDeletion(core),
    unsavedEdits: createUnsavedEdits(),
    enqueueExport: createSerialQueue(),
    vault,
    backupExport: createBackupExport(core, vault, backupReminder),
    backupImport: createBackupImport(core, vault, backupReminder),
    backupReminder,
    today: today.store,
    stopServices: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}

const startupByDevice = new WeakMap<Device, Promise<Services>>();

/**
 * Android recreates its activity, and so remounts the app, while jobs keep running. A second set of
 * services would treat a running hide as interrupted, and delete its vault copies.
 */
export function startServicesOnce(device: Device): Promise<Services> {
  const startup = startupByDevice.get(device) ?? startServices(device);
  startupByDevice.set(device, startup);
  return startup;
}
