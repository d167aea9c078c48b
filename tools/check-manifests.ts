// Generates the release variant's native projects, and checks their permissions and modules.
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import {
  findAndroidViolations,
  findIosViolations,
  findModuleViolations,
  mergePermissions,
} from "./release-checks/manifest-rules";
import { runCheck, runExpo } from "./release-checks/run-check";

const PREBUILD_INPUTS = ["app.config.ts", "assets", "modules", "package.json", "plugins"];
const PLATFORMS = ["android", "ios"] as const;
const LOCAL_MODULE_NAME = "glassine-platform";
const RELEASE_SOURCE_SETS = ["main", "release"];

interface LinkedLibrary {
  name: string;
  androidDirectories: string[];
}

interface ExpoModuleListing {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeListing {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

/** Works on a copy, because prebuild replaces android/ and ios/ and can edit package.json. */
function generateNativeProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve("node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  runExpo("cli", ["prebuild", "--no-install"], projectDirectory);
}

function listLinkedLibraries(platform: "android" | "ios"): LinkedLibrary[] {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(runExpo("autolinking", [command, "--platform", platform, "--json"]));
  const { modules } = runAutolinking("resolve") as ExpoModuleListing;
  const { dependencies } = runAutolinking("react-native-config") as ReactNativeListing;
  return [
    { name: "react-native", androidDirectories: ["node_modules/react-native/ReactAndroid"] },
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidDirectories: projects.map((project) => project.sourceDir),
    })),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}

function listManifestPaths(androidDirectory: string): string[] {
  return RELEASE_SOURCE_SETS.map((sourceSet) =>
    path.join(androidDirectory, "src", sourceSet, "AndroidManifest.xml"),
  ).filter((manifestPath) => existsSync(manifestPath));
}

void runCheck(async (projectDirectory) => {
  generateNativeProjects(projectDirectory);
  const readProjectFile = (name: string): string =>
    readFileSync(path.join(projectDirectory, name), "utf8");
  const { readAndroidManifestAsync } = AndroidConfig.Manifest;

  const libraries = PLATFORMS.flatMap(listLinkedLibraries);
  const libraryNames = [...new Set(libraries.map((library) => library.name))];
  const libraryManifests = await Promise.all(
    libraries
      .flatMap((library) => library.androidDirectories)
      .flatMap(listManifestPaths)
      .map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );
  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );
  console.log(`Linked libraries: ${libraryNames.length}`);
  console.log(`Android permissions: ${mergePermissions(appManifest, libraryManifests).join(", ")}`);

  const violations = [
    ...findAndroidViolations(appManifest, libraryManifests),
    ...findIosViolations(readProjectFile("ios/Glassine/Info.plist")),
    ...findModuleViolations(libraryNames),
  ];
  if (!/^AsyncStorage_db_size_in_MB=/m.test(readProjectFile("android/gradle.properties"))) {
    violations.push("AsyncStorage_db_size_in_MB is missing from gradle.properties");
  }
  if (libraries.filter(({ name }) => name === LOCAL_MODULE_NAME).length < PLATFORMS.length) {
    violations.push(`${LOCAL_MODULE_NAME} is not linked on both platforms`);
  }
  return violations;
});
