import type { FileSystem } from "../files";
import type { MediaRef } from "../media";
import { joinUri } from "../uri";

/** Each job holds one full-size video frame in memory. */
const MAX_RUNNING_JOBS = 2;

interface PosterCacheOptions {
  files: FileSystem;
  /** Synchronous, so that a recycled tile shows a cached poster in its first frame. */
  isExistingFile: (fileUri: string) => boolean;
  /** Resolves to the URI of a temporary JPEG, which the cache takes over. */
  renderPoster: (asset: MediaRef) => Promise<string>;
  maxFileCount: number;
  maxQueueLength: number;
}

interface PosterCache {
  /** The promise resolves to null when rendering fails or newer requests displace this one. */
  getPosterUri: (asset: MediaRef) => string | Promise<string | null>;
  deleteAllPosters: () => Promise<void>;
}

interface PosterRequest {
  asset: MediaRef;
  resolve: (posterUri: string | null) => void;
}

/** A disk cache of video posters that evicts the least recently used. */
export function createPosterCache(options: PosterCacheOptions): PosterCache {
  const { files, isExistingFile, renderPoster, maxFileCount, maxQueueLength } = options;
  const directoryUri = joinUri(files.cacheDirectoryUri, "video-posters");
  const pendingByFilename = new Map<string, Promise<string | null>>();
  const queue: PosterRequest[] = [];
  const runningJobs = new Set<Promise<void>>();
  /** Least recently used first. */
  let filenames = new Set<string>();
  let hasListedDirectory = false;

  function markUsed(filename: string): void {
    filenames.delete(filename);
    filenames.add(filename);
  }

  async function evictPosters(): Promise<void> {
    if (!hasListedDirectory) {
      const storedFilenames = await files.listDirectory(directoryUri);
      const unusedFilenames = storedFilenames.filter((filename) => !filenames.has(filename));
      filenames = new Set([...unusedFilenames, ...filenames]);
      hasListedDirectory = true;
    }
    for (const filename of filenames) {
      if (filenames.size <= maxFileCount) break;
      filenames.delete(filename);
      await files.deleteEntry(joinUri(directoryUri, filename));
    }
  }

  async function storePoster(asset: MediaRef): Promise<string> {
    const filename = getPosterFilename(asset);
    const posterUri = joinUri(directoryUri, filename);
    const temporaryUri = await renderPoster(asset);
    try {
      await files.createDirectory(directoryUri);
      await files.moveFile(temporaryUri, posterUri);
    } finally {
      await files.deleteEntry(temporaryUri);
    }
    markUsed(filename);
    await evictPosters();
    return posterUri;
  }

  /** Takes the newest request first, because its tile is the most likely to be on screen. */
  function startNextJob(): void {
    const request = runningJobs.size < MAX_RUNNING_JOBS ? queue.pop() : undefined;
    if (!request) return;
    const job: Promise<void> = storePoster(request.asset)
      .then(request.resolve, () => request.resolve(null))
      .finally(() => {
        runningJobs.delete(job);
        startNextJob();
      });
    runningJobs.add(job);
  }

  function enqueueRequest(asset: MediaRef, filename: string): Promise<string | null> {
    const pending = new Promise<string | null>((resolve) => {
      queue.push({ asset, resolve });
    }).finally(() => pendingByFilename.delete(filename));
    pendingByFilename.set(filename, pending);
    if (queue.length > maxQueueLength) queue.shift()?.resolve(null);
    startNextJob();
    return pending;
  }

  return {
    getPosterUri: (asset) => {
      const filename = getPosterFilename(asset);
      const posterUri = joinUri(directoryUri, filename);
      if (!isExistingFile(posterUri)) {
        return pendingByFilename.get(filename) ?? enqueueRequest(asset, filename);
      }
      markUsed(filename);
      return posterUri;
    },
    deleteAllPosters: async () => {
      // A running job may already hold a frame of a video that has just been hidden.
      await Promise.all(runningJobs);
      filenames.clear();
      await files.deleteEntry(directoryUri);
    },
  };
}

function getPosterFilename(asset: MediaRef): string {
  return `${asset.id}-${asset.modificationTime}.jpg`;
}
