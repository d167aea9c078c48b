import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { PROJECT_DIRECTORY } from "./expo-cli";

export function hashFiles(filePaths: readonly string[]): string {
  const hash = createHash("sha1");
  for (const filePath of filePaths) hash.update(filePath).update(fs.readFileSync(filePath));
  return hash.digest("hex").slice(0, 16);
}

/**
 * Resolves to `.cache/<name>/<key>`, which `build` fills unless it exists. Builds with other keys
 * are deleted. Concurrent processes may both build, and the first to finish wins.
 */
export async function getCachedBuild(
  name: string,
  key: string,
  build: (outputDirectory: string) => Promise<void>,
): Promise<string> {
  const cacheDirectory = path.join(PROJECT_DIRECTORY, ".cache", name);
  const buildDirectory = path.join(cacheDirectory, key);
  if (fs.existsSync(buildDirectory)) return buildDirectory;

  fs.mkdirSync(cacheDirectory, { recursive: true });
  for (const entry of fs.readdirSync(cacheDirectory).filter((other) => !other.startsWith(key))) {
    fs.rmSync(path.join(cacheDirectory, entry), { recursive: true, force: true });
  }
  const partialDirectory = fs.mkdtempSync(`${buildDirectory}-partial-`);
  try {
    await build(partialDirectory);
    if (!fs.existsSync(buildDirectory)) fs.renameSync(partialDirectory, buildDirectory);
  } finally {
    fs.rmSync(partialDirectory, { recursive: true, force: true });
  }
  return buildDirectory;
}
