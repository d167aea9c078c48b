import type * as LocalAuthentication from "expo-local-authentication";

import type { AuthenticationResult, Authenticator, SecurityLevel } from "../authenticator";
import { ANDROID_11_API_LEVEL } from "./platform";
import type { PlatformInfo } from "./platform";

/** Indexed by expo-local-authentication's numeric `SecurityLevel`. */
const SECURITY_LEVELS: readonly SecurityLevel[] = [
  "none",
  "passcode",
  "weakBiometric",
  "strongBiometric",
];

const RESULT_BY_ERROR: Partial<Record<string, AuthenticationResult>> = {
  user_cancel: "cancelled",
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  lockout: "lockout",
};

interface AuthenticatorModules {
  localAuthentication: typeof LocalAuthentication;
  platform: PlatformInfo;
}

export function createAuthenticator(modules: AuthenticatorModules): Authenticator {
  const { localAuthentication, platform } = modules;
  return {
    getSecurityLevel: async () =>
      SECURITY_LEVELS[await localAuthentication.getEnrolledLevelAsync()] ?? "none",
    authenticateOwner: async (promptMessage) => {
      try {
        // An Android prompt that never settled makes every later one fail with "app_cancel".
        if (platform.os === "android") await localAuthentication.cancelAuthenticate();
        const result = await localAuthentication.authenticateAsync({
          promptMessage,
          // "strong" combined with the passcode fallback crashes Android 9 and 10.
          biometricsSecurityLevel:
            platform.androidApiLevel >= ANDROID_11_API_LEVEL ? "strong" : "weak",
        });
        return result.success ? "success" : (RESULT_BY_ERROR[result.error] ?? "failed");
      } catch {
        return "failed";
      }
    },
  };
}
