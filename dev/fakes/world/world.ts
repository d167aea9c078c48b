import { EventEmitter } from "node:events";

import type { AppState, OperatingSystem } from "../../../src/device/system";
import { Catalog } from "../library/catalog";
import { Disk } from "./disk";
import { Lifecycle } from "./lifecycle";
import { Prompts } from "./prompts";
import { PhoneSettings } from "./settings";

interface WorldEvents {
  appState: [AppState];
  library: [];
  settings: [];
}

/** The state of the phone outside the app. The fakes read it and the controls change it. */
export interface World {
  os: OperatingSystem;
  events: EventEmitter<WorldEvents>;
  settings: PhoneSettings;
  disk: Disk;
  catalog: Catalog;
  lifecycle: Lifecycle;
  prompts: Prompts;
  getCurrentTime: () => number;
  /** Makes the next approved `deleteAssets` call stop after `deletedCount` assets. */
  nextPartialDelete: { deletedCount: number; outcome: "reject" | "resolve" } | null;
  /** Replaces the success of every approved authentication prompt. */
  authenticationFailure: "lockout" | "failed" | null;
  /** The file that the document picker preselects. Defaults to the newest file in the outbox. */
  pickerFilePath: string | null;
  /** The in-cloud assets that the app has decoded, which starts a download on iOS. */
  cloudDownloadIds: string[];
  isKeptAwake: boolean;
  isScreenCaptureBlocked: boolean;
}

export function createWorld(
  os: OperatingSystem,
  stateDirectory: string,
  photosDirectory: string | undefined,
): World {
  const events = new EventEmitter<WorldEvents>().setMaxListeners(0);
  const disk = new Disk(stateDirectory, photosDirectory);
  const settings = new PhoneSettings(stateDirectory, () => events.emit("settings"));
  const lifecycle = new Lifecycle(os, (appState) => events.emit("appState", appState));
  return {
    os,
    events,
    settings,
    disk,
    catalog: new Catalog(os, disk, () => events.emit("library")),
    lifecycle,
    prompts: new Prompts(lifecycle),
    getCurrentTime: () => Date.now() + settings.values.wallClockOffsetMs,
    nextPartialDelete: null,
    authenticationFailure: null,
    pickerFilePath: null,
    cloudDownloadIds: [],
    isKeptAwake: false,
    isScreenCaptureBlocked: false,
  };
}
