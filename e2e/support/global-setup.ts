import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";

import { listFilesRecursively } from "../../dev/fakes/world/disk";
import { getCachedBuild, hashFiles } from "../../dev/host/build-cache";
import { PROJECT_DIRECTORY, spawnExpo } from "../../dev/host/expo-cli";

const SOURCE_DIRECTORIES = ["src", "dev", "assets"];
const ROOT_SOURCE_FILE = /\.tsx$|^package(-lock)?\.json$/;
const IGNORED_PATH = /\.test\.ts$|[\\/]\.expo[\\/]/;

function listSourceFiles(): string[] {
  const resolvePath = (name: string): string => path.join(PROJECT_DIRECTORY, name);
  const rootFiles = fs.readdirSync(PROJECT_DIRECTORY).filter((name) => ROOT_SOURCE_FILE.test(name));
  const nestedFiles = SOURCE_DIRECTORIES.map(resolvePath).flatMap(listFilesRecursively);
  return [...rootFiles.map(resolvePath), ...nestedFiles.filter((file) => !IGNORED_PATH.test(file))];
}

async function exportWebBuild(outputDirectory: string): Promise<void> {
  const args = ["--platform", "web", "--no-minify", "--output-dir", outputDirectory];
  const child = spawnExpo("export", args);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  if (child.exitCode !== 0) throw new Error(`expo export failed:\n${stdout}\n${stderr}`);
}

/** Exports the web build unless its sources are unchanged. Workers inherit the environment. */
export default async function prepareWebBuild(): Promise<void> {
  const sourceHash = hashFiles(listSourceFiles());
  process.env.GLASSINE_WEB_BUILD = await getCachedBuild("web", sourceHash, exportWebBuild);
}
