import type { SecurityLevel } from "../../src/device/authenticator";
import type { MediaAccess, MediaRef } from "../../src/device/media";
import { createAppDirectories } from "./files";
import { type AccessOptions, setAccess } from "./library/access";
import { toMediaRef } from "./library/asset-record";
import {
  addAsset,
  addLightweightAssets,
  type AssetInput,
  type AssetProperties,
  editAsset,
} from "./library/stored-assets";
import { listFilesRecursively } from "./world/disk";
import type { PromptKind, PromptLogEntry, PromptScript } from "./world/prompts";
import type { World } from "./world/world";

/** Changes and inspects the phone from outside the app. */
export interface PhoneControls {
  /** As on a phone, a running app notices at its next query, such as on return to the foreground. */
  setAccess: (level: MediaAccess["level"], options?: AccessOptions) => void;
  setLocationAccess: (isGranted: boolean) => void;

  /** A change of level invalidates "biometric" secure store entries. */
  setSecurityLevel: (level: SecurityLevel) => void;
  /** Invalidates "biometric" secure store entries. */
  addFingerprint: () => void;
  /** Makes approved authentication prompts fail, until it is called with null. */
  setAuthenticationFailure: (failure: World["authenticationFailure"]) => void;

  enterBackground: () => void;
  enterForeground: () => void;
  /** Moves the wall clock and the monotonic clock. JavaScript timers are unaffected. */
  advanceTime: (durationMs: number) => void;
  /** Moves the wall clock only. It keeps running from `time`. */
  setWallClock: (time: number | Date) => void;

  /** A write past `freeBytes` stores what fits and rejects. Null restores the default. */
  setFreeBytes: (freeBytes: number | null) => void;
  /** Erases `app/` and the permission, and on Android the keychain. Restart the app afterwards. */
  clearAppData: () => void;

  addAsset: (input?: AssetInput) => Promise<MediaRef>;
  /** Adds assets that share a few files on disk but differ in size and hash. */
  addAssets: (
    count: number,
    getProperties?: (index: number) => AssetProperties,
  ) => Promise<MediaRef[]>;
  /** Advances the modification time. Without `changes`, replaces the picture with a new one. */
  editAsset: (assetId: string, changes?: AssetInput) => Promise<MediaRef>;
  deleteAsset: (assetId: string) => void;
  /** Returns every asset whatever the access level, most recently inserted first. */
  listAssets: () => MediaRef[];
  readAssetBytes: (assetId: string) => Buffer;
  /** Makes the next approved deletion stop after `deletedCount` assets, then reject by default. */
  failNextDelete: (deletedCount: number, outcome?: "reject" | "resolve") => void;
  /** False emulates Android 10 and earlier. */
  setDeletePrompt: (hasDeletePrompt: boolean) => void;

  answerNextPrompt: (kind: PromptKind, script: PromptScript) => void;
  /** Answers every prompt of `kind`, until it is called with null. */
  answerAllPrompts: (kind: PromptKind, script: PromptScript | null) => void;
  /** Returns the prompts shown so far, oldest first. */
  listPrompts: (kind?: PromptKind) => PromptLogEntry[];
  /** Preselects `filePath` in the document picker. Null restores the newest file in the outbox. */
  setPickerFile: (filePath: string | null) => void;

  /** Returns the absolute paths of all files under `app/`. */
  listAppFiles: () => string[];
  /** Returns the absolute paths of the shared and saved files. */
  listOutboxFiles: () => string[];
  /** Returns the ids of the in-cloud assets that the app has decoded. */
  listCloudDownloads: () => string[];
  isKeptAwake: () => boolean;
  isScreenCaptureBlocked: () => boolean;
}

export function createControls(world: World): PhoneControls {
  const { os, catalog, disk, lifecycle, prompts, settings } = world;

  function enrollSecurityLevel(securityLevel: SecurityLevel): void {
    settings.update({
      securityLevel,
      biometricGeneration: settings.values.biometricGeneration + 1,
    });
  }

  return {
    setAccess: (level, options) => setAccess(world, level, options),
    setLocationAccess: (isGranted) => settings.update({ hasLocationAccess: isGranted }),

    setSecurityLevel: (level) => {
      if (level !== settings.values.securityLevel) enrollSecurityLevel(level);
    },
    addFingerprint: () => enrollSecurityLevel("strongBiometric"),
    setAuthenticationFailure: (failure) => {
      world.authenticationFailure = failure;
    },

    enterBackground: () => lifecycle.setSwitchedAway(true),
    enterForeground: () => lifecycle.setSwitchedAway(false),
    advanceTime: (durationMs) =>
      settings.update({
        wallClockOffsetMs: settings.values.wallClockOffsetMs + durationMs,
        monotonicOffsetMs: settings.values.monotonicOffsetMs + durationMs,
      }),
    setWallClock: (time) => settings.update({ wallClockOffsetMs: time.valueOf() - Date.now() }),

    setFreeBytes: (freeBytes) => {
      disk.setFreeBytes(freeBytes);
      world.events.emit("settings");
    },
    clearAppData: () => {
      disk.deleteEntry(disk.appDirectory);
      if (os === "android") disk.deleteEntry(disk.keychainDirectory);
      createAppDirectories(disk);
      setAccess(world, "undetermined");
    },

    addAsset: (input = {}) => addAsset(world, input),
    addAssets: (count, getProperties = () => ({})) =>
      addLightweightAssets(world, count, getProperties),
    editAsset: (assetId, changes) => editAsset(world, assetId, changes),
    deleteAsset: (assetId) => catalog.deleteRecords([assetId]),
    listAssets: () => catalog.listRecords("insertion").map((record) => toMediaRef(os, record)),
    readAssetBytes: (assetId) => disk.readFile(catalog.getRecord(assetId).fileUri),
    failNextDelete: (deletedCount, outcome = "reject") => {
      world.nextPartialDelete = { deletedCount, outcome };
    },
    setDeletePrompt: (hasDeletePrompt) => settings.update({ hasDeletePrompt }),

    answerNextPrompt: (kind, script) => prompts.queueScript(kind, script),
    answerAllPrompts: (kind, script) => prompts.setStandingScript(kind, script),
    listPrompts: (kind) => prompts.log.filter((entry) => !kind || entry.kind === kind),
    setPickerFile: (filePath) => {
      world.pickerFilePath = filePath;
    },

    listAppFiles: () => listFilesRecursively(disk.appDirectory),
    listOutboxFiles: () => listFilesRecursively(disk.outboxDirectory),
    listCloudDownloads: () => [...world.cloudDownloadIds],
    isKeptAwake: () => world.isKeptAwake,
    isScreenCaptureBlocked: () => world.isScreenCaptureBlocked,
  };
}
