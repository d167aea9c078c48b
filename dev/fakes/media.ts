import path from "node:path";

import { CodedError } from "../../src/device/errors";
import type {
  AssetPage,
  AssetPageRequest,
  DeviceAlbum,
  MediaAccess,
  MediaLibrary,
  MediaRef,
} from "../../src/device/media";
import {
  assertAccess,
  findVisibleRecord,
  getVisibleRecord,
  listVisibleRecords,
  showAccessPrompt,
  showLimitedPicker,
} from "./library/access";
import {
  exportAsset,
  exportLivePhotoVideo,
  getReadableFileUri,
  isInCloud,
} from "./library/asset-files";
import { type AssetRecord, formatAlbumId, toMediaRef } from "./library/asset-record";
import { getMediaType } from "./library/metadata";
import { storeLibraryFile } from "./library/stored-assets";
import type { World } from "./world/world";

const MAX_DELETE_COUNT = 2000;
const CREATED_ASSET_DIRECTORY = "DCIM";

function getAccess({ settings }: World): MediaAccess {
  return { level: settings.values.accessLevel, canAskAgain: settings.values.canAskAgain };
}

/** The cursor is an offset on Android, and the id of the previous page's last asset on iOS. */
function resolveCursor(world: World, records: readonly AssetRecord[], cursor: string): number {
  if (world.os === "android") return Number(cursor);
  const index = records.findIndex(({ id }) => id === cursor);
  if (index < 0) throw new Error(`No asset matches cursor ${cursor}`);
  return index + 1;
}

function listAssets(world: World, { order, pageSize, cursor }: AssetPageRequest): AssetPage {
  const records = listVisibleRecords(world, order);
  const start = cursor ? resolveCursor(world, records, cursor) : 0;
  const end = start + pageSize;
  const assets = records.slice(start, end).map((record) => toMediaRef(world.os, record));
  const endCursor = world.os === "android" ? String(end) : (assets.at(-1)?.id ?? null);
  return {
    assets,
    nextCursor: end < records.length ? endCursor : null,
    totalCount: records.length,
  };
}

function listAlbums(world: World): DeviceAlbum[] {
  if (world.os === "ios" && world.settings.values.accessLevel === "limited") return [];
  const assetIdsByAlbumPath = new Map<string, string[]>();
  for (const { id, albumPath } of listVisibleRecords(world, "insertion")) {
    if (albumPath === "") continue;
    const assetIds = assetIdsByAlbumPath.get(albumPath) ?? [];
    assetIds.push(id);
    assetIdsByAlbumPath.set(albumPath, assetIds);
  }
  return [...assetIdsByAlbumPath].map(([albumPath, assetIds]) => ({
    id: formatAlbumId(albumPath),
    name: path.posix.basename(albumPath),
    assetIds: world.os === "ios" ? assetIds : null,
  }));
}

function findExistingIds(world: World, assetIds: readonly string[]): string[] {
  assertAccess(world);
  return assetIds.filter((id) => findVisibleRecord(world, id));
}

async function createAsset(world: World, fileUri: string): Promise<MediaRef> {
  const { os, catalog, disk, settings } = world;
  assertAccess(world);
  const source = disk.resolveUri(fileUri);
  if (!getMediaType(source.filePath)) throw new Error(`No media file extension in ${fileUri}`);
  const requestedName =
    os === "ios"
      ? `IMG_${catalog.nextRowNumber}${path.extname(source.filePath).toUpperCase()}`
      : path.basename(source.filePath);
  const id = catalog.allocateId();
  const content = await storeLibraryFile(
    world,
    CREATED_ASSET_DIRECTORY,
    requestedName,
    (filePath) => disk.copyFile(source, filePath),
  );
  const record: AssetRecord = {
    ...content,
    id,
    filename: path.basename(disk.resolveUri(content.fileUri).filePath),
    modificationTime: world.getCurrentTime(),
    albumPath: os === "ios" ? "" : CREATED_ASSET_DIRECTORY,
    subtypes: [],
  };
  if (settings.values.accessLevel === "limited") {
    settings.update({ grantedIds: [...settings.values.grantedIds, id] });
  }
  catalog.insertRecords([record]);
  return toMediaRef(os, record);
}

async function confirmDeletion(world: World, assetCount: number): Promise<void> {
  if (!world.settings.values.hasDeletePrompt) return;
  const subject = assetCount === 1 ? "this item" : `${assetCount} items`;
  const { button } = await world.prompts.showPrompt(
    "delete",
    `Allow Glassine to delete ${subject}?`,
  );
  if (button === "Delete") return;
  const errorCode = world.os === "android" ? "ERR_PERMISSIONS" : "ERR_UNEXPECTED";
  throw new CodedError(errorCode, "User refused the deletion");
}

/** Android rejects a request with a stale id, and iOS skips that id. */
async function deleteAssets(world: World, assetIds: readonly string[]): Promise<void> {
  if (assetIds.length > MAX_DELETE_COUNT) {
    throw new Error(`assetIds has ${assetIds.length} ids; the limit is ${MAX_DELETE_COUNT}`);
  }
  const existingIds = findExistingIds(world, assetIds);
  if (world.os === "android" && existingIds.length < assetIds.length) {
    throw new Error("assetIds contains an id that is deleted or not granted");
  }
  if (existingIds.length === 0) return;
  await confirmDeletion(world, existingIds.length);

  const partialDelete = world.nextPartialDelete;
  world.nextPartialDelete = null;
  world.catalog.deleteRecords(existingIds.slice(0, partialDelete?.deletedCount));
  if (partialDelete?.outcome === "reject") {
    throw new Error(`Deletion failed after ${partialDelete.deletedCount} assets`);
  }
}

export function createFakeMedia(world: World): MediaLibrary {
  return {
    get hasDeletePrompt() {
      return world.settings.values.hasDeletePrompt;
    },
    getAccess: async () => getAccess(world),
    requestAccess: async () => {
      const { level, canAskAgain } = getAccess(world);
      if (level !== "full" && canAskAgain) await showAccessPrompt(world, "access");
      return getAccess(world);
    },
    presentLimitedPicker: async () => {
      const { level } = getAccess(world);
      if (level !== "limited") throw new Error(`The picker needs "limited" access, not "${level}"`);
      const pickerClosed = showLimitedPicker(world);
      if (world.os === "android") await pickerClosed;
    },
    hasLocationAccess: async () => world.os === "ios" || world.settings.values.hasLocationAccess,
    listAssets: async (request) => listAssets(world, request),
    listAlbums: async () => listAlbums(world),
    findExistingIds: async (assetIds) => findExistingIds(world, assetIds),
    isInCloud: async ({ id }) =>
      world.os === "ios" && isInCloud(world, getVisibleRecord(world, id)),
    getAssetFile: async ({ id }) => {
      const record = findVisibleRecord(world, id);
      if (!record || isInCloud(world, record)) return null;
      const sizeBytes = world.disk.getFileSize(record.fileUri);
      return sizeBytes === null ? null : { uri: getReadableFileUri(world, record), sizeBytes };
    },
    exportAsset: async ({ id }, workDirectoryUri) =>
      exportAsset(world, getVisibleRecord(world, id), workDirectoryUri),
    exportLivePhotoVideo: async ({ id }, workDirectoryUri) =>
      exportLivePhotoVideo(world, getVisibleRecord(world, id), workDirectoryUri),
    createAsset: (fileUri) => createAsset(world, fileUri),
    deleteAssets: (assetIds) => deleteAssets(world, assetIds),
    addChangeListener: (listener) => {
      const isUndetermined = getAccess(world).level === "undetermined";
      if (world.os === "ios" && isUndetermined) void showAccessPrompt(world, "access");
      world.events.on("library", listener);
      return () => world.events.off("library", listener);
    },
  };
}
