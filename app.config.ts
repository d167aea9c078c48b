// Lets this file import the TypeScript plugins.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { withAsyncStorageSize } from "./plugins/with-async-storage-size";
import { withNoLocalNetwork } from "./plugins/with-no-local-network";

/** A development build loads its code from Metro, so it keeps network access and has its own id. */
const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = isDevelopment ? "app.glassine.gallery.dev" : "app.glassine.gallery";

const LIGHT_BACKGROUND = "#FDFDFC";
const DARK_BACKGROUND = "#0E0E0E";
const FACE_ID_USAGE = "Glassine uses Face ID to unlock your vault.";

const DEVELOPMENT_PERMISSIONS = ["INTERNET", "ACCESS_NETWORK_STATE", "SYSTEM_ALERT_WINDOW"];
const UNUSED_PERMISSIONS = ["READ_MEDIA_AUDIO", "WAKE_LOCK"];
const blockedPermissions = [
  ...UNUSED_PERMISSIONS,
  ...(isDevelopment ? [] : DEVELOPMENT_PERMISSIONS),
];

const config: ExpoConfig = {
  name: isDevelopment ? "Glassine Dev" : "Glassine",
  slug: "glassine",
  version,
  platforms: ["android", "ios"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: "1",
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          // Reason 35F9.1: measures the time between in-app events, for the auto-lock delay.
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategorySystemBootTime",
          NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
        },
      ],
    },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: LIGHT_BACKGROUND,
    },
  },
  plugins: [
    [
      "expo-media-library",
      {
        photosPermission:
          "Glassine shows and organizes the photos and videos on this phone. Nothing is uploaded.",
        savePhotosPermission: "Glassine saves edited copies and unhidden items to your library.",
        granularPermissions: ["photo", "video"],
        // Without it, Android zeroes the GPS bytes of every file that the vault reads.
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: FACE_ID_USAGE }],
    ["expo-secure-store", { faceIDPermission: FACE_ID_USAGE }],
    ["expo-video", { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    [
      "expo-build-properties",
      {
        android: { usesCleartextTraffic: isDevelopment },
        // The iOS 27 SDK requires the UIKit scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        // Android crops the splash icon to a circle of 192 dp.
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: "./assets/splash-icon-dark.png", backgroundColor: DARK_BACKGROUND },
      },
    ],
    "react-native-quick-crypto",
  ],
};

const variantConfig = isDevelopment ? config : withNoLocalNetwork(config);

export default withAsyncStorageSize(variantConfig, { megabytes: 256 });
