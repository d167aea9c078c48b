import fs from "node:fs";
import path from "node:path";

import type { KeyValueStorage } from "../../src/device/storage";
import { encodePathSegment } from "../../src/device/uri";
import { writeFileAtomically } from "./world/json-file";
import type { World } from "./world/world";

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const VALUE_EXTENSION = ".txt";

/** Stores each value in its own file under `app/storage/`. */
export function createFakeStorage({ os, disk }: World): KeyValueStorage {
  const directory = path.join(disk.appDirectory, "storage");
  const getValuePath = (key: string): string =>
    path.join(directory, encodePathSegment(key) + VALUE_EXTENSION);
  const getValueSize = (key: string): number | undefined =>
    fs.statSync(getValuePath(key), { throwIfNoEntry: false })?.size;

  return {
    getItem: async (key) => {
      const sizeBytes = getValueSize(key);
      if (sizeBytes === undefined) return null;
      if (os === "android" && sizeBytes > ANDROID_ROW_LIMIT_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: key=${key}, size=${sizeBytes}`);
      }
      return fs.readFileSync(getValuePath(key), "utf8");
    },
    setItem: async (key, value) => {
      disk.allocateBytes(Buffer.byteLength(value));
      disk.freeBytes += getValueSize(key) ?? 0;
      writeFileAtomically(getValuePath(key), value);
    },
    removeItem: async (key) => disk.deleteEntry(getValuePath(key)),
    listKeys: async () =>
      (fs.existsSync(directory) ? fs.readdirSync(directory) : [])
        .filter((filename) => filename.endsWith(VALUE_EXTENSION))
        .map((filename) => decodeURIComponent(path.basename(filename, VALUE_EXTENSION))),
  };
}
