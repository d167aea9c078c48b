import type { Device } from "../../../device/device";
import { joinUri } from "../../../device/uri";
import { createTimeSlicer } from "../../async/time-slice";
import type { VaultFileRef } from "./vault-entry";

const KEY_ID_PATTERN = /^\d{4}-[0-9a-f]{32}$/;
const SHARD_PATTERN = /^[0-9a-f]$/;
const FILE_EXTENSION = ".vault";

interface StagingFile {
  uri: string;
  /** Deletes the file if it is still there. Never rejects: the next sweep retries. */
  release: () => Promise<void>;
}

/** The layout of the vault on disk. Nothing here needs a key. */
export interface VaultDirectory {
  getFileUri: (file: VaultFileRef) => string;
  /** Newest first. Each key has a directory, because the secure store cannot be listed. */
  listKeyIds: () => Promise<string[]>;
  listFiles: (keyIds: readonly string[]) => Promise<VaultFileRef[]>;
  createKeyDirectory: (keyId: string) => Promise<void>;
  deleteKeyDirectory: (keyId: string) => Promise<void>;
  /** Reserves a URI for an incomplete file. Sweeps skip it until it is released. */
  reserveStagingFile: (name: string) => Promise<StagingFile>;
  /** Renames a complete staging file to `file` and flushes it to the disk. */
  commitFile: (stagingUri: string, file: VaultFileRef) => Promise<void>;
  deleteFile: (file: VaultFileRef) => Promise<void>;
  /** Deletes the staging files that no running job owns. */
  sweepStagingFiles: () => Promise<void>;
}

export function createVaultDirectory({ files, system }: Device): VaultDirectory {
  const rootUri = joinUri(files.documentDirectoryUri, "vault");
  const stagingDirectoryUri = joinUri(rootUri, "staging");
  const ownedStagingUris = new Set<string>();

  /** Listing a directory blocks the JavaScript thread, so files are sharded over 16 of them. */
  function getShardUri({ id, keyId }: VaultFileRef): string {
    return joinUri(joinUri(rootUri, keyId), id.charAt(0));
  }

  function getFileUri(file: VaultFileRef): string {
    return joinUri(getShardUri(file), file.id + FILE_EXTENSION);
  }

  async function listFiles(keyIds: readonly string[]): Promise<VaultFileRef[]> {
    const yieldIfDue = createTimeSlicer(system);
    const vaultFiles: VaultFileRef[] = [];
    for (const keyId of keyIds) {
      const keyDirectoryUri = joinUri(rootUri, keyId);
      const names = await files.listDirectory(keyDirectoryUri);
      for (const shard of names.filter((name) => SHARD_PATTERN.test(name))) {
        for (const name of await files.listDirectory(joinUri(keyDirectoryUri, shard))) {
          if (!name.endsWith(FILE_EXTENSION)) continue;
          vaultFiles.push({ id: name.slice(0, -FILE_EXTENSION.length), keyId });
        }
        await yieldIfDue();
      }
    }
    return vaultFiles;
  }

  return {
    getFileUri,
    async listKeyIds() {
      const names = await files.listDirectory(rootUri);
      return names
        .filter((name) => KEY_ID_PATTERN.test(name))
        .sort()
        .reverse();
    },
    listFiles,
    async createKeyDirectory(keyId) {
      await files.createDirectory(rootUri);
      await files.excludeFromBackup(rootUri);
      await files.createDirectory(joinUri(rootUri, keyId));
    },
    deleteKeyDirectory: (keyId) => files.deleteEntry(joinUri(rootUri, keyId)),
    async reserveStagingFile(name) {
      await files.createDirectory(stagingDirectoryUri);
      const uri = joinUri(stagingDirectoryUri, `${name}.part`);
      ownedStagingUris.add(uri);
      return {
        uri,
        async release() {
          await Promise.allSettled([files.deleteEntry(uri)]);
          ownedStagingUris.delete(uri);
        },
      };
    },
    async commitFile(stagingUri, file) {
      const fileUri = getFileUri(file);
      await files.createDirectory(getShardUri(file));
      await files.moveFile(stagingUri, fileUri);
      try {
        await files.syncFile(fileUri);
      } catch (error) {
        await files.deleteEntry(fileUri);
        throw error;
      }
    },
    deleteFile: (file) => files.deleteEntry(getFileUri(file)),
    async sweepStagingFiles() {
      for (const name of await files.listDirectory(stagingDirectoryUri)) {
        const uri = joinUri(stagingDirectoryUri, name);
        if (!ownedStagingUris.has(uri)) await files.deleteEntry(uri);
      }
    },
  };
}
