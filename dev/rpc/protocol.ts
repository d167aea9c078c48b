import type { SecurityLevel } from "../../src/device/authenticator";
import type { Device } from "../../src/device/device";
import type { MediaAccess, MediaRef } from "../../src/device/media";
import type { AppState, OperatingSystem } from "../../src/device/system";
import type { PhoneControls } from "../fakes/controls";
import type { PromptAnswer, SystemPrompt } from "../fakes/world/prompts";

/** Gives the app the whole viewport at any window size. */
export const APP_PAGE_PATH = "/app";
export const DEVICE_SOCKET_PATH = "/phone/rpc/device";
export const PANEL_SOCKET_PATH = "/phone/rpc/panel";

/** Pushed to pages on every change, so that they can answer synchronous calls. */
export interface PhoneSnapshot {
  os: OperatingSystem;
  appState: AppState;
  isSwitchedAway: boolean;
  accessLevel: MediaAccess["level"];
  hasLocationAccess: boolean;
  hasDeletePrompt: boolean;
  securityLevel: SecurityLevel;
  wallClockOffsetMs: number;
  monotonicOffsetMs: number;
  freeBytes: number;
  assetCount: number;
}

/** Describes an object that stays in the host: a device service, or a file, cipher or image handle. */
export interface RemoteObject {
  objectId: number;
  fields: Record<string, unknown>;
  methodNames: string[];
}

export type CallResult = { value: unknown } | { remoteObject: RemoteObject };

export interface DeviceHostFunctions {
  getSnapshot: () => PhoneSnapshot;
  getService: (name: keyof Device) => RemoteObject;
  callMethod: (objectId: number, methodName: string, args: unknown[]) => Promise<CallResult>;
  saveVideoFrame: (jpegBytes: Uint8Array) => string;
  /** Stores a file chosen on the computer, and returns its option id for the "pickFile" prompt. */
  uploadPickerFile: (filename: string, bytes: Uint8Array) => string;
}

export interface DevicePageFunctions {
  updateSnapshot: (snapshot: PhoneSnapshot) => void;
  notifyLibraryChange: () => void;
  presentPrompt: (prompt: SystemPrompt) => Promise<PromptAnswer>;
}

export interface PanelHostFunctions extends Pick<
  PhoneControls,
  | "addFingerprint"
  | "advanceTime"
  | "clearAppData"
  | "deleteAsset"
  | "enterBackground"
  | "enterForeground"
  | "setDeletePrompt"
  | "setFreeBytes"
  | "setLocationAccess"
  | "setSecurityLevel"
> {
  getSnapshot: () => PhoneSnapshot;
  setAccessLevel: (level: MediaAccess["level"]) => void;
  setWallClock: (time: number) => void;
  listNewestAssets: () => MediaRef[];
  addGeneratedPhoto: () => Promise<MediaRef>;
  addFile: (filename: string, bytes: Uint8Array) => Promise<MediaRef>;
}

export type PanelPageFunctions = Pick<DevicePageFunctions, "updateSnapshot">;
