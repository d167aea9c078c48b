import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { onTestFinished } from "vitest";

import { createFileSystem } from "../src/device/native/files";
import type { OperatingSystem } from "../src/device/system";
import { joinUri } from "../src/device/uri";

class FakeEntry {
  constructor(readonly uri: string) {}

  get path() {
    return fileURLToPath(this.uri);
  }
  get name() {
    return path.basename(this.path);
  }
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  get size() {
    return this.stats?.size ?? null;
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FakeDirectory extends FakeEntry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create(options?: { intermediates?: boolean; idempotent?: boolean }) {
    fs.mkdirSync(this.path, { recursive: options?.intermediates && options.idempotent });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new FakeEntry(joinUri(this.uri, name)));
  }
}

class FakeFile extends FakeEntry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  create() {
    fs.writeFileSync(this.path, "", { flag: "wx" });
  }
  async copy(destination: FakeEntry) {
    const name = destination instanceof FakeDirectory ? this.name : "";
    fs.copyFileSync(this.path, path.join(destination.path, name), fs.constants.COPYFILE_EXCL);
  }
  async move(destination: FakeEntry) {
    await this.copy(destination);
    this.delete();
  }
  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      size: this.size,
      readBytes(byteCount: number) {
        const bytes = new Uint8Array(byteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, this.offset));
      },
      writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

/** Builds the phone's file adapter over a fake expo-file-system in a directory of the current test. */
export function createNativeFileFixture(os: OperatingSystem = "android") {
  const rootPath = fs.mkdtempSync(path.join(tmpdir(), "glassine-native-"));
  onTestFinished(() => fs.rmSync(rootPath, { recursive: true }));
  const rootUri = pathToFileURL(rootPath).href;
  const fileSystem = {
    Directory: FakeDirectory,
    File: FakeFile,
    FileMode: { ReadOnly: "r", WriteOnly: "w" },
    Paths: { cache: { uri: rootUri }, document: { uri: rootUri } },
  };
  const legacyFileSystem = {
    copyAsync: async ({ from, to }: { from: string; to: string }) =>
      fs.copyFileSync(fileURLToPath(from), fileURLToPath(to)),
    readDirectoryAsync: async (uri: string) => fs.readdirSync(fileURLToPath(uri)),
  };
  const platformModule = { getTemporaryDirectoryUri: () => joinUri(rootUri, "tmp") };
  const files = createFileSystem({
    fileSystem,
    legacyFileSystem,
    platform: { os },
    platformModule,
  } as never);

  function writeFile(name: string, content: string | Uint8Array) {
    fs.writeFileSync(path.join(rootPath, name), content);
    return joinUri(rootUri, name);
  }

  return { files, fileSystem, legacyFileSystem, rootUri, writeFile };
}
