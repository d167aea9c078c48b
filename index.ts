import "./polyfills";
import asyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent, requireNativeModule } from "expo";
import * as expoCrypto from "expo-crypto";
import * as documentPicker from "expo-document-picker";
import * as fileSystem from "expo-file-system";
import * as legacyFileSystem from "expo-file-system/legacy";
import * as haptics from "expo-haptics";
import { Image } from "expo-image";
import * as manipulator from "expo-image-manipulator";
import * as keepAwake from "expo-keep-awake";
import * as localAuthentication from "expo-local-authentication";
import * as mediaLibrary from "expo-media-library";
import * as legacyMediaLibrary from "expo-media-library/legacy";
import * as screenCapture from "expo-screen-capture";
import * as secureStore from "expo-secure-store";
import * as expoSharing from "expo-sharing";
import * as videoThumbnails from "expo-video-thumbnails";
import { createElement } from "react";
import { AppState, Linking, PermissionsAndroid, Platform } from "react-native";
import * as quickBase64 from "react-native-quick-base64";
import quickCrypto from "react-native-quick-crypto";
import reactNativeShare from "react-native-share";

import { App } from "./App";
import type { Device } from "./src/device/device";
import { createAuthenticator } from "./src/device/native/authenticator";
import { createCryptoProvider } from "./src/device/native/crypto";
import { createEncoding } from "./src/device/native/encoding";
import { createFileSystem } from "./src/device/native/files";
import { createImaging } from "./src/device/native/imaging";
import { createKeyStore } from "./src/device/native/keys";
import { createMediaLibrary } from "./src/device/native/media";
import type { PlatformInfo, PlatformModule } from "./src/device/native/platform";
import { createSharing } from "./src/device/native/sharing";
import { createKeyValueStorage } from "./src/device/native/storage";
import { createSystem } from "./src/device/native/system";
import { createThumbnails } from "./src/device/native/thumbnails";

const platform: PlatformInfo =
  Platform.OS === "android"
    ? { os: "android", androidApiLevel: Platform.Version }
    : { os: "ios", androidApiLevel: 0 };
const platformModule = requireNativeModule<PlatformModule>("GlassinePlatform");

const encoding = createEncoding({ quickBase64, quickCrypto });
const files = createFileSystem({ fileSystem, legacyFileSystem, platform, platformModule });
const imaging = createImaging({ encoding, manipulator, videoThumbnails });

const device: Device = {
  authenticator: createAuthenticator({ localAuthentication, platform }),
  crypto: createCryptoProvider({
    nodeCrypto: quickCrypto,
    getRandomValues: expoCrypto.getRandomValues,
    digestSha256: (bytes) => expoCrypto.digest(expoCrypto.CryptoDigestAlgorithm.SHA256, bytes),
  }),
  encoding,
  files,
  imaging,
  keys: createKeyStore(secureStore),
  media: createMediaLibrary({
    files,
    legacyApi: legacyMediaLibrary,
    legacyFileSystem,
    permissionsAndroid: PermissionsAndroid,
    platform,
    rootApi: mediaLibrary,
  }),
  sharing: createSharing({
    documentPicker,
    expoSharing,
    files,
    fileSystem,
    legacyFileSystem,
    platform,
    reactNativeShare,
  }),
  storage: createKeyValueStorage(asyncStorage),
  system: createSystem({
    appState: AppState,
    haptics,
    keepAwake,
    linking: Linking,
    platform,
    platformModule,
    screenCapture,
  }),
  thumbnails: createThumbnails({
    expoImage: Image,
    files,
    fileSystem,
    imaging,
    manipulator,
    platform,
    platformModule,
  }),
};

registerRootComponent(() => createElement(App, { device }));
