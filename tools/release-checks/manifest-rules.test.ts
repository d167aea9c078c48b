import { expect, test } from "vitest";

import { listPermissionExplanations } from "../../src/lib/privacy/permissions";
import {
  findAndroidViolations,
  findIosViolations,
  findModuleViolations,
  REQUIRED_APPLICATION_ATTRIBUTES,
} from "./manifest-rules";

const REMOVED = { "tools:node": "remove" };

function createManifest(attributesByPermission: Record<string, object>, applicationOverrides = {}) {
  const permissions = Object.entries(attributesByPermission).map(([name, attributes]) => ({
    $: { "android:name": `android.permission.${name}`, ...attributes },
  }));
  const application = [{ $: { ...REQUIRED_APPLICATION_ATTRIBUTES, ...applicationOverrides } }];
  return { manifest: { "uses-permission": permissions, application } } as never;
}

function createAppManifest(overrides = {}, applicationOverrides = {}) {
  const names = listPermissionExplanations("android").flatMap((entry) => entry.androidPermissions);
  const explained = Object.fromEntries(names.map((name) => [name, {}]));
  return createManifest({ ...explained, INTERNET: REMOVED, ...overrides }, applicationOverrides);
}

function createInfoPlist(overrides: Record<string, string>) {
  const keys = listPermissionExplanations("ios").flatMap((entry) => entry.iosUsageKeys);
  const textByKey = {
    ...Object.fromEntries(keys.map((key) => [key, "Glassine needs it."])),
    ...overrides,
  };
  return Object.entries(textByKey)
    .map(([key, text]) => `<key>${key}</key>\n<string>${text}</string>`)
    .join("\n");
}

test("accepts a library permission that the app removes", () => {
  expect(findAndroidViolations(createAppManifest(), [createManifest({ INTERNET: {} })])).toEqual(
    [],
  );
});

test("reports a permission that only a library declares", () => {
  expect(findAndroidViolations(createAppManifest(), [createManifest({ CAMERA: {} })])).toEqual([
    "CAMERA is declared but not explained on the Privacy screen",
  ]);
});

test.each([
  [{ INTERNET: {} }, 'INTERNET is not marked tools:node="remove"'],
  [{ VIBRATE: REMOVED }, "VIBRATE is explained on the Privacy screen but not declared"],
  [
    { READ_MEDIA_IMAGES: { "android:maxSdkVersion": "33" } },
    "READ_MEDIA_IMAGES is not declared without android:maxSdkVersion",
  ],
])("reports the declaration %j", (overrides, expected) => {
  expect(findAndroidViolations(createAppManifest(overrides), [])).toContain(expected);
});

test.each([
  ["android:allowBackup", "true"],
  ["android:dataExtractionRules", undefined],
  ["android:requestLegacyExternalStorage", undefined],
])("reports %s when it is %s", (name, value) => {
  expect(findAndroidViolations(createAppManifest({}, { [name]: value }), [])).toEqual([
    expect.stringContaining(`${name} is not`),
  ]);
});

test("reports an unexplained iOS usage key", () => {
  expect(
    findIosViolations(createInfoPlist({ NSCameraUsageDescription: "Glassine films." })),
  ).toEqual(["NSCameraUsageDescription is declared but not explained on the Privacy screen"]);
});

test("reports a library's default usage text", () => {
  expect(
    findIosViolations(createInfoPlist({ NSFaceIDUsageDescription: "Allow $(PRODUCT_NAME)" })),
  ).toEqual(["NSFaceIDUsageDescription has an empty or default usage text"]);
});

test("reports update and analytics modules, but not the updates interface", () => {
  expect(
    findModuleViolations(["expo-updates", "expo-updates-interface", "@sentry/react-native"]),
  ).toEqual([
    "expo-updates is an update or analytics module",
    "@sentry/react-native is an update or analytics module",
  ]);
});
