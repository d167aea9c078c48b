import type { Device } from "../device/device";
import { createSerialQueue } from "./async/serial-queue";
import type { SerialQueue } from "./async/serial-queue";
import { createSharedSwitch } from "./async/shared-switch";
import type { SharedSwitch } from "./async/shared-switch";
import { createAssetCaches } from "./cleaner/cache/asset-caches";
import type { AssetCaches } from "./cleaner/cache/asset-caches";
import { createKeptCopies } from "./cleaner/review/kept-copies";
import type { KeptCopies } from "./cleaner/review/kept-copies";
import { createDialogs } from "./feedback/dialogs";
import type { Dialogs } from "./feedback/dialogs";
import { createStatus } from "./feedback/status";
import type { Status } from "./feedback/status";
import { createTemporaryFiles } from "./files/temporary-files";
import type { TemporaryFiles } from "./files/temporary-files";
import { createAbsentAssets } from "./library/absent-assets";
import { createAssetLists } from "./library/asset-lists";
import type { AssetLists } from "./library/asset-lists";
import { createAssetOverrides } from "./library/asset-overrides";
import type { AssetOverrides } from "./library/asset-overrides";
import type { AssetTable } from "./library/asset-table";
import { createLibrary } from "./library/library";
import type { Library } from "./library/library";
import { createAlbumItems } from "./organize/album-items";
import type { AlbumItems } from "./organize/album-items";
import { createAlbums } from "./organize/albums";
import type { Albums } from "./organize/albums";
import { createFavorites } from "./organize/favorites";
import type { Favorites } from "./organize/favorites";
import { createTrash } from "./organize/trash";
import type { Trash } from "./organize/trash";
import { createSettings } from "./settings/settings";
import type { Settings } from "./settings/settings";
import { createSharedCopies } from "./sharing/shared-copies";
import type { SharedCopies } from "./sharing/shared-copies";

/** The services that every feature builds on. */
export interface CoreServices {
  device: Device;
  status: Status;
  dialogs: Dialogs;
  settings: Settings;
  temporaryFiles: TemporaryFiles;
  sharedCopies: SharedCopies;
  keepAwake: SharedSwitch;
  /** Keeps a hide and a Trash deletion from showing their system prompts at the same time. */
  enqueueDeletion: SerialQueue;
  library: Library;
  assetLists: AssetLists;
  assetOverrides: AssetOverrides;
  assetCaches: AssetCaches;
  keptCopies: KeptCopies;
  assetTables: readonly AssetTable[];
  favorites: Favorites;
  albums: Albums;
  albumItems: AlbumItems;
  trash: Trash;
  /** Reads the persisted values of these services. Never rejects. */
  loadValues: () => Promise<void>;
  /** Writes those that are not stored yet, including any whose write failed. Never rejects. */
  flushValues: () => Promise<void>;
}

export function createCoreServices(device: Device): CoreServices {
  const status = createStatus();
  const dependencies = { device, status };
  const settings = createSettings(dependencies);
  const favorites = createFavorites(dependencies);
  const albumItems = createAlbumItems(dependencies);
  const albums = createAlbums(dependencies, albumItems);
  const trash = createTrash(dependencies);
  const assetOverrides = createAssetOverrides(dependencies);
  const assetCaches = createAssetCaches({
    device,
    isListed: (assetId) => library.getAsset(assetId) !== undefined,
  });
  const keptCopies = createKeptCopies(dependencies);
  const persistedTables = [favorites, albumItems, trash, assetOverrides, keptCopies];
  const assetTables = [...persistedTables, assetCaches];
  const absentAssets = createAbsentAssets(dependencies, assetTables);
  const library: Library = createLibrary(device, assetOverrides, absentAssets);
  const persistedValues = [settings, albums, absentAssets, ...persistedTables];

  return {
    device,
    status,
    dialogs: createDialogs(),
    settings,
    temporaryFiles: createTemporaryFiles(device),
    sharedCopies: createSharedCopies(device),
    keepAwake: createSharedSwitch((isOn) => device.system.setKeepAwake(isOn)),
    enqueueDeletion: createSerialQueue(),
    library,
    assetLists: createAssetLists({ library, favorites, trash, albumItems }),
    assetOverrides,
    assetCaches,
    keptCopies,
    assetTables,
    favorites,
    albums,
    albumItems,
    trash,
    async loadValues() {
      await Promise.all(persistedValues.map((value) => value.load()));
    },
    async flushValues() {
      await Promise.allSettled([...persistedValues, assetCaches].map((value) => value.flush()));
    },
  };
}
