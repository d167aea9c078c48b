import { type ChildProcessWithoutNullStreams, spawn } from "node:child_process";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

/** Runs an Expo CLI command on the Expo root in dev/, with no network access. */
export function spawnExpo(
  command: string,
  args: readonly string[],
): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), command, ...args], {
    cwd: path.join(PROJECT_DIRECTORY, "dev"),
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      // A split bundle's URL cannot address a module outside the Expo root.
      EXPO_NO_METRO_LAZY: "1",
    },
  });
}
