import type * as ExpoFileSystem from "expo-file-system";
import type { Image } from "expo-image";
import type * as Manipulator from "expo-image-manipulator";

import type { FileSystem } from "../files";
import type { ImageHandle, Imaging } from "../imaging";
import type { MediaRef } from "../media";
import type { OperatingSystem } from "../system";
import type { Thumbnails } from "../thumbnails";
import { renderImage } from "./imaging";
import type { PlatformInfo, PlatformModule } from "./platform";
import { createPosterCache } from "./poster-cache";

const POSTER_SIZE = 512;
const POSTER_QUALITY = 0.8;
const MAX_POSTER_COUNT = 2000;
/** More than the number of tiles that the grid mounts. */
const MAX_QUEUED_POSTERS = 300;
/** iOS sets no limit by default. Android's image loader has fixed limits of its own. */
const IOS_IMAGE_CACHE_LIMITS = { maxDiskSize: 250_000_000, maxMemoryCost: 100_000_000 };

interface ThumbnailModules {
  expoImage: typeof Image;
  files: FileSystem;
  fileSystem: typeof ExpoFileSystem;
  imaging: Imaging;
  manipulator: typeof Manipulator;
  platform: PlatformInfo;
  platformModule: PlatformModule;
}

export function createThumbnails(modules: ThumbnailModules): Thumbnails {
  const { expoImage, files, fileSystem, imaging, platform, platformModule } = modules;
  if (platform.os === "ios") expoImage.configureCache(IOS_IMAGE_CACHE_LIMITS);
  const posterCache = createPosterCache({
    files,
    isExistingFile: (fileUri) => new fileSystem.File(fileUri).exists,
    renderPoster: (asset) => renderPoster(modules, asset),
    maxFileCount: MAX_POSTER_COUNT,
    maxQueueLength: MAX_QUEUED_POSTERS,
  });

  return {
    getThumbnailUri: (asset) => {
      const sourceUri = getSourceUri(asset, platform.os);
      // PhotoKit supplies video posters itself.
      if (platform.os === "ios" || asset.mediaType === "photo") return sourceUri;
      const poster = posterCache.getPosterUri(asset);
      return typeof poster === "string" ? poster : poster.then((uri) => uri ?? sourceUri);
    },
    loadThumbnail: async (asset, maxSize) => {
      if (platform.os === "ios") {
        // For "ph://", `Image.loadAsync` ignores `maxWidth` and permits an iCloud download.
        return imaging.loadImage(await platformModule.loadAssetThumbnail(asset.id, maxSize));
      }
      // The subsampled path rejects for an animated image, which Android does not load as a bitmap.
      return loadSubsampledImage(modules, asset, maxSize).catch(() =>
        loadResizedImage(imaging, asset.uri, maxSize),
      );
    },
    clearCaches: async () => {
      const [isDiskCacheCleared] = await Promise.all([
        expoImage.clearDiskCache(),
        expoImage.clearMemoryCache(),
        posterCache.deleteAllPosters(),
      ]);
      if (!isDiskCacheCleared) throw new Error("clearDiskCache has no Android activity");
    },
  };
}

/**
 * On Android a MediaStore URI lets the image loader use a system thumbnail where one exists. Both
 * platforms' loaders ignore the query, which changes the cache key when another app edits the asset.
 */
function getSourceUri(asset: MediaRef, os: OperatingSystem): string {
  const collection = asset.mediaType === "video" ? "video" : "images";
  const uri = os === "ios" ? asset.uri : `content://media/external/${collection}/media/${asset.id}`;
  return `${uri}?modified=${asset.modificationTime}`;
}

async function loadSubsampledImage(
  { expoImage, manipulator, platform }: ThumbnailModules,
  asset: MediaRef,
  maxSize: number,
): Promise<ImageHandle> {
  const image = await expoImage.loadAsync(
    { uri: getSourceUri(asset, platform.os) },
    { maxWidth: maxSize, maxHeight: maxSize },
  );
  try {
    return await renderImage(manipulator, image, []);
  } finally {
    image.release();
  }
}

async function loadResizedImage(
  imaging: Imaging,
  uri: string,
  maxSize: number,
): Promise<ImageHandle> {
  const image = await imaging.loadImage(uri);
  const scale = maxSize / Math.max(image.width, image.height);
  if (scale >= 1) return image;
  try {
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));
    return await image.applyOperations([{ type: "resize", width, height }]);
  } finally {
    await image.release();
  }
}

async function renderPoster(
  { files, imaging }: ThumbnailModules,
  asset: MediaRef,
): Promise<string> {
  const frameUri = await imaging.extractVideoFrame(asset.uri);
  let poster: ImageHandle | undefined;
  try {
    poster = await loadResizedImage(imaging, frameUri, POSTER_SIZE);
    return await poster.saveFile({ format: "jpeg", quality: POSTER_QUALITY });
  } finally {
    await poster?.release();
    await files.deleteEntry(frameUri);
  }
}
