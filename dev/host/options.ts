import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import type { OperatingSystem } from "../../src/device/system";
import { isInsideDirectory } from "../fakes/world/disk";

const MAX_PORT = 65_535;
const MAX_ITEM_COUNT = 1_000_000;

export const USAGE = `Usage: npm run dev -- [options]

  --photos DIR       Use DIR as the library and its subdirectories as albums. DIR is never
                     written to. Default: a generated sample library.
  --state DIR        Keep the phone's state in DIR. Default: a temporary directory.
  --port N           The page's port. Default: a free port.
  --os android|ios   The platform to imitate. Default: android.
  --items N          Pad the library to N items.
  --help             Print this text.`;

export interface DevOptions {
  photosDirectory: string | undefined;
  stateDirectory: string | undefined;
  port: number;
  os: OperatingSystem;
  itemCount: number;
  showsHelp: boolean;
}

function parseInteger(optionName: string, text: string, maximum: number): number {
  if (!/^\d+$/.test(text) || Number(text) > maximum) {
    throw new Error(`${optionName} must be an integer from 0 to ${maximum}, got "${text}"`);
  }
  return Number(text);
}

/** Resolves symbolic links in the part of `entryPath` that exists. */
function resolveRealPath(entryPath: string): string {
  return fs.existsSync(entryPath)
    ? fs.realpathSync(entryPath)
    : path.join(resolveRealPath(path.dirname(entryPath)), path.basename(entryPath));
}

function parseDirectory(
  optionName: string,
  text: string | undefined,
  workingDirectory: string,
): string | undefined {
  if (text === undefined) return undefined;
  const directory = resolveRealPath(path.resolve(workingDirectory, text));
  if (text === "" || (fs.existsSync(directory) && !fs.statSync(directory).isDirectory())) {
    throw new Error(`${optionName} must be a directory, got "${text}"`);
  }
  return directory;
}

/** Throws an error that names the invalid option. Relative paths start at `workingDirectory`. */
export function parseOptions(args: string[], workingDirectory: string): DevOptions {
  const { values } = parseArgs({
    args,
    options: {
      photos: { type: "string" },
      state: { type: "string" },
      port: { type: "string", default: "0" },
      os: { type: "string", default: "android" },
      items: { type: "string", default: "0" },
      help: { type: "boolean", default: false },
    },
  });
  if (values.os !== "android" && values.os !== "ios") {
    throw new Error(`--os must be "android" or "ios", got "${values.os}"`);
  }
  const photosDirectory = parseDirectory("--photos", values.photos, workingDirectory);
  const stateDirectory = parseDirectory("--state", values.state, workingDirectory);
  if (photosDirectory && !fs.existsSync(photosDirectory)) {
    throw new Error(`--photos directory does not exist: ${photosDirectory}`);
  }
  if (
    photosDirectory &&
    stateDirectory &&
    (isInsideDirectory(photosDirectory, stateDirectory) ||
      isInsideDirectory(stateDirectory, photosDirectory))
  ) {
    throw new Error("--state and --photos must not contain each other, as --photos is read-only");
  }
  return {
    photosDirectory,
    stateDirectory,
    port: parseInteger("--port", values.port, MAX_PORT),
    os: values.os,
    itemCount: parseInteger("--items", values.items, MAX_ITEM_COUNT),
    showsHelp: values.help,
  };
}
