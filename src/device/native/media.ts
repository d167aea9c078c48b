import type * as RootApi from "expo-media-library";
import type * as LegacyApi from "expo-media-library/legacy";
import type { PermissionsAndroidStatic } from "react-native";

import { hasErrorCode } from "../errors";
import { isAccessGranted } from "../media";
import type { DeviceAlbum, MediaAccess, MediaLibrary, MediaRef, MediaType } from "../media";
import type { OperatingSystem } from "../system";
import { createAndroidFileAccess, createIosFileAccess } from "./media-files";
import type { AssetFileModules } from "./media-files";
import { convertLegacyAsset, PHOTO_KIT_SCHEME, readRootAsset } from "./media-ref";
import { ANDROID_10_API_LEVEL, ANDROID_11_API_LEVEL } from "./platform";
import type { PlatformInfo } from "./platform";

const MEDIA_TYPES: MediaType[] = ["photo", "video"];
const ALBUM_PAGE_SIZE = 5000;
/** Neither API queries by a list of ids, so single-id queries run concurrently. */
const LOOKUP_BATCH_SIZE = 32;

interface MediaModules extends AssetFileModules {
  legacyApi: typeof LegacyApi;
  permissionsAndroid: PermissionsAndroidStatic;
  platform: PlatformInfo;
}

/**
 * Lists with expo-media-library's legacy API, which alone reports albums and subtypes in bulk.
 * Creates and deletes with its root API, which always shows the system's delete prompt.
 * `MediaRef.id` is the legacy id.
 */
export function createMediaLibrary(modules: MediaModules): MediaLibrary {
  const { files, legacyApi, permissionsAndroid, platform, rootApi } = modules;
  const fileAccess =
    platform.os === "ios" ? createIosFileAccess(modules) : createAndroidFileAccess(files);
  return {
    ...fileAccess,
    hasDeletePrompt: platform.os === "ios" || platform.androidApiLevel >= ANDROID_11_API_LEVEL,
    getAccess: () => getAccess(modules),
    requestAccess: async () =>
      convertPermission(await rootApi.requestPermissionsAsync(false, MEDIA_TYPES), platform.os),
    presentLimitedPicker: async () => {
      await rootApi.presentPermissionsPicker(MEDIA_TYPES);
    },
    hasLocationAccess: async () =>
      platform.os === "ios" ||
      platform.androidApiLevel < ANDROID_10_API_LEVEL ||
      permissionsAndroid.check("android.permission.ACCESS_MEDIA_LOCATION"),
    listAssets: async ({ order, pageSize, cursor }) => {
      const page = await legacyApi.getAssetsAsync({
        first: pageSize,
        after: cursor,
        mediaType: MEDIA_TYPES,
        sortBy: order === "insertion" ? "default" : "creationTime",
      });
      return {
        assets: page.assets.map(convertLegacyAsset),
        nextCursor: getNextCursor(page),
        totalCount: page.totalCount,
      };
    },
    listAlbums: () => listAlbums(modules),
    findExistingIds: async (assetIds) => [...(await findRootIds(modules, assetIds)).keys()],
    createAsset: async (fileUri) => {
      const asset = await createAsset(modules, fileUri);
      // expo-media-library does not flush the new file, and Unhide deletes the only other copy next.
      // The system may refuse to flush a file of its library, which leaves the asset intact.
      const file = await fileAccess.getAssetFile(asset);
      if (file) await Promise.allSettled([files.syncFile(file.uri)]);
      return asset;
    },
    deleteAssets: async (assetIds) => {
      const rootIds = [...(await findRootIds(modules, assetIds)).values()];
      if (rootIds.length === 0) return;
      await rootApi.Asset.delete(rootIds.map((rootId) => new rootApi.Asset(rootId)));
    },
    addChangeListener: (listener) => {
      const subscription = rootApi.addListener(() => listener());
      return () => subscription.remove();
    },
  };
}

async function getAccess({ platform, rootApi }: MediaModules): Promise<MediaAccess> {
  return convertPermission(await rootApi.getPermissionsAsync(false, MEDIA_TYPES), platform.os);
}

function convertPermission(response: RootApi.PermissionResponse, os: OperatingSystem): MediaAccess {
  const status: string = response.status;
  if (status === "undetermined") return { level: "undetermined", canAskAgain: true };
  // iOS prompts only once, although Expo reports `canAskAgain` under limited access.
  const canAskAgain = os === "android" && response.canAskAgain;
  if (!response.granted) return { level: "denied", canAskAgain };
  return { level: response.accessPrivileges === "limited" ? "limited" : "full", canAskAgain };
}

function getNextCursor(page: LegacyApi.PagedInfo<LegacyApi.Asset>): string | null {
  return page.hasNextPage && page.assets.length > 0 ? page.endCursor : null;
}

async function listAlbums(modules: MediaModules): Promise<DeviceAlbum[]> {
  const isIos = modules.platform.os === "ios";
  if (isIos && (await getAccess(modules)).level === "limited") return [];
  const albums: DeviceAlbum[] = [];
  for (const { id, title } of await modules.legacyApi.getAlbumsAsync()) {
    const assetIds = isIos ? await listAlbumAssetIds(modules, id) : null;
    // An iOS album's title can be null.
    albums.push({ id, name: title || "", assetIds });
  }
  return albums;
}

async function listAlbumAssetIds({ legacyApi }: MediaModules, albumId: string): Promise<string[]> {
  const assetIds: string[] = [];
  let cursor: string | null = null;
  do {
    const page = await legacyApi.getAssetsAsync({
      album: albumId,
      first: ALBUM_PAGE_SIZE,
      after: cursor ?? undefined,
      mediaType: MEDIA_TYPES,
    });
    for (const asset of page.assets) assetIds.push(asset.id);
    cursor = getNextCursor(page);
  } while (cursor !== null);
  return assetIds;
}

/**
 * On Android only the root API resolves any number of filename collisions, but it refuses a MIME
 * type that contains "+" or ".", such as SVG's, before it writes anything.
 */
async function createAsset(modules: MediaModules, fileUri: string): Promise<MediaRef> {
  const { legacyApi, platform, rootApi } = modules;
  let rootAsset: RootApi.Asset;
  try {
    rootAsset = await rootApi.Asset.create(fileUri);
  } catch (error) {
    if (!String(error).includes("Invalid MIME type")) throw error;
    return convertLegacyAsset(await legacyApi.createAssetAsync(fileUri));
  }
  return readRootAsset(rootAsset, platform.os);
}

/** Maps each of `assetIds` that exists to its root API id. Rejects when any query fails. */
async function findRootIds(
  modules: MediaModules,
  assetIds: readonly string[],
): Promise<Map<string, string>> {
  const rootIdByAssetId = new Map<string, string>();
  if (assetIds.length === 0) return rootIdByAssetId;
  // Without access, iOS reports every asset as not found.
  const access = await getAccess(modules);
  if (!isAccessGranted(access)) {
    throw new Error(`Cannot query assets at access level "${access.level}"`);
  }
  for (let start = 0; start < assetIds.length; start += LOOKUP_BATCH_SIZE) {
    const batch = assetIds.slice(start, start + LOOKUP_BATCH_SIZE);
    const rootIds = await Promise.all(batch.map((assetId) => findRootId(modules, assetId)));
    batch.forEach((assetId, index) => {
      const rootId = rootIds[index];
      if (rootId) rootIdByAssetId.set(assetId, rootId);
    });
  }
  return rootIdByAssetId;
}

async function findRootId(modules: MediaModules, assetId: string): Promise<string | null> {
  const { legacyApi, platform, rootApi } = modules;
  try {
    // Android's root getters report a failed query as a missing asset; this legacy call does not.
    if (platform.os === "android") return await legacyApi.getAssetContentUriAsync(assetId);
    const rootId = PHOTO_KIT_SCHEME + assetId;
    // An `Asset` caches its first fetch, so every lookup constructs a new one.
    await new rootApi.Asset(rootId).getMediaType();
    return rootId;
  } catch (error) {
    if (hasErrorCode(error, "ERR_ASSET_NOT_FOUND")) return null;
    throw error;
  }
}
