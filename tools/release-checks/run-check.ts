import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Runs one of the `expo` package's executables for the release variant and returns its stdout. */
export function runExpo(executable: "cli" | "autolinking", args: string[], cwd = "."): string {
  return execFileSync(
    process.execPath,
    [path.resolve("node_modules/expo/bin", executable), ...args],
    {
      cwd,
      encoding: "utf8",
      env: {
        ...process.env,
        APP_VARIANT: "release",
        CI: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
      },
    },
  );
}

/** Prints the violations that `findViolations` returns, and exits non-zero if there are any. */
export async function runCheck(
  findViolations: (temporaryDirectory: string) => Promise<string[]>,
): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "glassine-check-"));
  try {
    const violations = await findViolations(temporaryDirectory);
    for (const violation of violations) console.error(`FAIL ${violation}`);
    if (violations.length > 0) process.exitCode = 1;
    else console.log("PASS");
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}
