import type * as Haptics from "expo-haptics";
import type * as KeepAwake from "expo-keep-awake";
import type * as ScreenCapture from "expo-screen-capture";
import type { AppStateStatic, AppStateStatus, Linking } from "react-native";

import { hasErrorCode } from "../errors";
import type { AppState, System } from "../system";
import type { PlatformInfo, PlatformModule } from "./platform";

const KEEP_AWAKE_TAG = "glassine";
const MAX_BLUR_INTENSITY = 1;

interface SystemModules {
  appState: AppStateStatic;
  haptics: typeof Haptics;
  keepAwake: typeof KeepAwake;
  linking: typeof Linking;
  platform: PlatformInfo;
  platformModule: PlatformModule;
  screenCapture: typeof ScreenCapture;
}

export function createSystem(modules: SystemModules): System {
  const { appState, haptics, keepAwake, linking, platform, platformModule, screenCapture } =
    modules;
  return {
    os: platform.os,
    getCurrentTime: () => Date.now(),
    getMonotonicTime: () => platformModule.getMonotonicTime(),
    getAppState: () => convertAppState(appState.currentState),
    addAppStateListener: (listener) => {
      const subscription = appState.addEventListener("change", (status) =>
        listener(convertAppState(status)),
      );
      return () => subscription.remove();
    },
    // On Android `setTimeout` waits for a frame, and does not fire while the activity is paused.
    yieldToEventLoop: () => platformModule.waitForMainQueue(),
    openSettings: () => linking.openSettings(),
    triggerHaptic: (kind) => {
      const feedback =
        kind === "longPress"
          ? haptics.impactAsync(haptics.ImpactFeedbackStyle.Medium)
          : haptics.selectionAsync();
      // Feedback is optional, so a device without a vibrator is not an error.
      feedback.catch(() => undefined);
    },
    setKeepAwake: (isEnabled) =>
      isEnabled
        ? keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG)
        : keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG),
    // Android's FLAG_SECURE also covers the app switcher; iOS needs a second call.
    setScreenCaptureBlocked: async (isBlocked) => {
      if (isBlocked) {
        if (platform.os === "ios")
          await screenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
        await screenCapture.preventScreenCaptureAsync();
      } else {
        await screenCapture.allowScreenCaptureAsync().catch(ignoreMissingActivity);
        if (platform.os === "ios") await screenCapture.disableAppSwitcherProtectionAsync();
      }
    },
  };
}

function convertAppState(status: AppStateStatus): AppState {
  return status === "active" || status === "background" ? status : "inactive";
}

/** FLAG_SECURE belongs to the activity's window, so a destroyed activity has nothing to clear. */
function ignoreMissingActivity(error: unknown): void {
  if (!hasErrorCode(error, "ERR_MISSING_ACTIVITY")) throw error;
}
