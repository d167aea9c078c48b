import type { Device } from "../../device/device";
import { joinUri } from "../../device/uri";
import { createId } from "../ids";

/** An Android app may still be uploading a copy long after the share sheet has closed. */
const RETENTION_MS = 3_600_000;

interface Share {
  assetIds: ReadonlySet<string>;
  expiryTime: number;
}

/** Owns the copies that are staged for the share sheet. Each share has one directory. */
export interface SharedCopies {
  /** Resolves to the URI for the copies of `assetIds`. The caller creates the directory. */
  reserveDirectory: (assetIds: readonly string[]) => Promise<string>;
  /** Deletes each share that has expired, precedes the app's start or has one of `assetIds`. */
  sweepShares: (assetIds?: readonly string[]) => Promise<void>;
}

export function createSharedCopies(device: Device): SharedCopies {
  const { files, system } = device;
  const rootUri = joinUri(files.cacheDirectoryUri, "share");
  const sharesByName = new Map<string, Share>();

  function isRetained(share: Share | undefined, removedIds: readonly string[]): boolean {
    if (!share || share.expiryTime < system.getCurrentTime()) return false;
    return !removedIds.some((assetId) => share.assetIds.has(assetId));
  }

  return {
    async reserveDirectory(assetIds) {
      const name = await createId(device.crypto);
      const expiryTime = system.getCurrentTime() + RETENTION_MS;
      sharesByName.set(name, { assetIds: new Set(assetIds), expiryTime });
      return joinUri(rootUri, name);
    },
    async sweepShares(assetIds = []) {
      for (const name of await files.listDirectory(rootUri)) {
        if (isRetained(sharesByName.get(name), assetIds)) continue;
        sharesByName.delete(name);
        await files.deleteEntry(joinUri(rootUri, name));
      }
    },
  };
}
