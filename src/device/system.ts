export type Unsubscribe = () => void;

export type OperatingSystem = "android" | "ios";

/** A system dialog, picker or share sheet causes "background" on Android and "inactive" on iOS. */
export type AppState = "active" | "inactive" | "background";

export interface System {
  os: OperatingSystem;
  /** Epoch milliseconds from the wall clock, which the user can change. */
  getCurrentTime: () => number;
  /** Milliseconds from an arbitrary origin. Ignores clock changes and counts during sleep. */
  getMonotonicTime: () => number;
  getAppState: () => AppState;
  addAppStateListener: (listener: (state: AppState) => void) => Unsubscribe;
  /** Lets pending input and rendering run. Also resolves while Android has paused its timers. */
  yieldToEventLoop: () => Promise<void>;
  /** Opens this app's page in the system Settings. */
  openSettings: () => Promise<void>;
  triggerHaptic: (kind: "longPress" | "selection") => void;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
  /** Blocks screenshots, screen recording and the app switcher's snapshot. */
  setScreenCaptureBlocked: (isBlocked: boolean) => Promise<void>;
}
