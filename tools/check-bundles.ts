// Exports both phone bundles, and checks their sources and their size.
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { findBundleViolations } from "./release-checks/bundle-rules";
import { runCheck, runExpo } from "./release-checks/run-check";

const PLATFORMS = ["android", "ios"];

function checkBundle(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const bytecodeName = readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc"));
  if (!bytecodeName) return [`${platform}: the export contains no .hbc file`];
  const bytecodePath = path.join(bundleDirectory, bytecodeName);
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, "utf8")) as {
    sources: string[];
  };
  const { size } = statSync(bytecodePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} sources`,
  );
  return findBundleViolations(sources, size).map((violation) => `${platform}: ${violation}`);
}

void runCheck(async (outputDirectory) => {
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  runExpo("cli", ["export", ...platformArgs, "--source-maps", "--output-dir", outputDirectory]);
  return PLATFORMS.flatMap((platform) => checkBundle(outputDirectory, platform));
});
