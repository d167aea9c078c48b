import type { AndroidManifest } from "expo/config-plugins";

import { listPermissionExplanations } from "../../src/lib/privacy/permissions";

const PERMISSION_PREFIX = "android.permission.";
const REMOTE_SERVICE_PATTERN =
  /^expo-(updates|insights|observe|notifications)$|code-?push|analytics|crashlytics|firebase|sentry|bugsnag|datadog|amplitude|mixpanel|posthog|appsflyer|segment\//;

export const REQUIRED_APPLICATION_ATTRIBUTES = {
  "android:allowBackup": "false",
  // Device-to-device transfer ignores `allowBackup` on Android 12 and later.
  "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
  // Without it, Android 10 refuses to open a library file by its path.
  "android:requestLegacyExternalStorage": "true",
};

interface PermissionDeclaration {
  name: string;
  isRemoved: boolean;
  isCapped: boolean;
}

function listDeclarations({ manifest }: AndroidManifest): PermissionDeclaration[] {
  const elements = [
    ...(manifest["uses-permission"] ?? []),
    ...(manifest["uses-permission-sdk-23"] ?? []),
  ];
  return elements.map(({ $: attributes }) => ({
    name: attributes["android:name"].replace(PERMISSION_PREFIX, ""),
    isRemoved: attributes["tools:node"] === "remove",
    isCapped: "android:maxSdkVersion" in attributes,
  }));
}

/** Returns the permissions that remain after Gradle merges the libraries' manifests into the app's. */
export function mergePermissions(app: AndroidManifest, libraries: AndroidManifest[]): string[] {
  const names = new Set([app, ...libraries].flatMap(listDeclarations).map(({ name }) => name));
  for (const { name, isRemoved } of listDeclarations(app)) {
    if (isRemoved) names.delete(name);
  }
  return [...names].sort();
}

export function findAndroidViolations(
  app: AndroidManifest,
  libraries: AndroidManifest[],
): string[] {
  const explainedNames = listPermissionExplanations("android").flatMap(
    (entry) => entry.androidPermissions,
  );
  const violations = compareWithPrivacyScreen(mergePermissions(app, libraries), explainedNames);
  const declarations = listDeclarations(app);
  // Only an explicit removal also covers Maven dependencies, whose manifests are not in `libraries`.
  if (!declarations.some(({ name, isRemoved }) => name === "INTERNET" && isRemoved)) {
    violations.push('INTERNET is not marked tools:node="remove"');
  }
  // expo-screen-capture caps it at API 33, which hides the library on Android 14 and later.
  if (!declarations.some(({ name, isCapped }) => name === "READ_MEDIA_IMAGES" && !isCapped)) {
    violations.push("READ_MEDIA_IMAGES is not declared without android:maxSdkVersion");
  }
  const attributes = app.manifest.application?.[0]?.$;
  for (const [name, value] of Object.entries(REQUIRED_APPLICATION_ATTRIBUTES)) {
    if (attributes?.[name] !== value) violations.push(`${name} is not "${value}"`);
  }
  return violations;
}

export function findIosViolations(infoPlistXml: string): string[] {
  const matches = [
    ...infoPlistXml.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string\/?>([^<]*)/g),
  ];
  const explainedKeys = listPermissionExplanations("ios").flatMap((entry) => entry.iosUsageKeys);
  const violations = compareWithPrivacyScreen(
    matches.map(([, key = ""]) => key),
    explainedKeys,
  );
  for (const [, key, text] of matches) {
    if (!text?.includes("Glassine")) violations.push(`${key} has an empty or default usage text`);
  }
  return violations;
}

export function findModuleViolations(linkedPackageNames: string[]): string[] {
  return linkedPackageNames
    .filter((name) => REMOTE_SERVICE_PATTERN.test(name))
    .map((name) => `${name} is an update or analytics module`);
}

function compareWithPrivacyScreen(declaredNames: string[], explainedNames: string[]): string[] {
  return [
    ...declaredNames
      .filter((name) => !explainedNames.includes(name))
      .map((name) => `${name} is declared but not explained on the Privacy screen`),
    ...explainedNames
      .filter((name) => !declaredNames.includes(name))
      .map((name) => `${name} is explained on the Privacy screen but not declared`),
  ];
}
