import type { OperatingSystem } from "../system";

export const ANDROID_10_API_LEVEL = 29;
export const ANDROID_11_API_LEVEL = 30;

export interface PlatformInfo {
  os: OperatingSystem;
  /** 0 on iOS. */
  androidApiLevel: number;
}

/** The local Expo module in modules/glassine-platform. */
export interface PlatformModule {
  /** iOS only. */
  getTemporaryDirectoryUri: () => string;
  /** iOS only. */
  excludeFromBackup: (directoryUri: string) => Promise<void>;
  /** iOS only. Resolves to a `data:` URI of PhotoKit's own thumbnail, and never uses the network. */
  loadAssetThumbnail: (assetId: string, maxSize: number) => Promise<string>;
  syncFile: (fileUri: string) => Promise<void>;
  /** Milliseconds since boot, including sleep. */
  getMonotonicTime: () => number;
  /** Resolves in a new JavaScript task, after the work already queued on the UI thread. */
  waitForMainQueue: () => Promise<void>;
}
