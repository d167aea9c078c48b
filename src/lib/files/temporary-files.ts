import type { Device } from "../../device/device";
import { joinUri } from "../../device/uri";
import { createId } from "../ids";

interface WorkDirectory {
  uri: string;
  /** Deletes the directory. Never rejects: the next sweep deletes whatever is left. */
  release: () => Promise<void>;
}

/** Owns the app's temporary files, which may hold plaintext. */
export interface TemporaryFiles {
  /** Creates an empty directory in the cache that sweeps skip until it is released. */
  createWorkDirectory: () => Promise<WorkDirectory>;
  /**
   * Runs `task` with a work directory. Code that makes native libraries write temporary files runs
   * inside it too, because that defers the sweep of their directories.
   */
  runInWorkDirectory: <Result>(task: (directoryUri: string) => Promise<Result>) => Promise<Result>;
  /** Deletes every temporary file that no running job owns. Never rejects. */
  sweepFiles: () => Promise<void>;
}

export function createTemporaryFiles(device: Device): TemporaryFiles {
  const { files } = device;
  const workRootUri = joinUri(files.cacheDirectoryUri, "work");
  const ownedUris = new Set<string>();
  let runningTaskCount = 0;
  let isSweepPending = false;

  async function deleteEntry(uri: string): Promise<void> {
    await files.deleteEntry(uri).catch(() => {
      isSweepPending = true;
    });
  }

  async function sweepWorkDirectories(): Promise<void> {
    for (const name of await files.listDirectory(workRootUri)) {
      const uri = joinUri(workRootUri, name);
      if (!ownedUris.has(uri)) await deleteEntry(uri);
    }
  }

  /** A native temporary file has no known owner, so it is deleted only while no task runs. */
  async function sweepNativeDirectory(directoryUri: string): Promise<void> {
    for (const name of await files.listDirectory(directoryUri)) {
      if (runningTaskCount > 0) isSweepPending = true;
      else await deleteEntry(joinUri(directoryUri, name));
    }
  }

  async function sweepFiles(): Promise<void> {
    isSweepPending = false;
    await Promise.allSettled([
      sweepWorkDirectories(),
      ...files.nativeTemporaryDirectoryUris.map(sweepNativeDirectory),
    ]);
  }

  async function createWorkDirectory(): Promise<WorkDirectory> {
    const uri = joinUri(workRootUri, await createId(device.crypto));
    ownedUris.add(uri);

    async function release(): Promise<void> {
      await deleteEntry(uri);
      ownedUris.delete(uri);
      if (isSweepPending) await sweepFiles();
    }

    try {
      await files.createDirectory(uri);
    } catch (error) {
      await release();
      throw error;
    }
    return { uri, release };
  }

  return {
    createWorkDirectory,
    async runInWorkDirectory(task) {
      const directory = await createWorkDirectory();
      runningTaskCount += 1;
      try {
        return await task(directory.uri);
      } catch (error) {
        // A failed task may have left a native temporary file behind.
        isSweepPending = true;
        throw error;
      } finally {
        runningTaskCount -= 1;
        await directory.release();
      }
    },
    sweepFiles,
  };
}
