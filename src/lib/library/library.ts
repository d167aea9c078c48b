import { createStore } from "zustand/vanilla";

import type { Device } from "../../device/device";
import { isAccessGranted } from "../../device/media";
import type { MediaAccess, MediaRef } from "../../device/media";
import { coalesceRuns } from "../async/coalesce";
import { getIds } from "../grid/media-item";
import type { ReadonlyStore } from "../store";
import type { AbsentAssets } from "./absent-assets";
import { createAssetIndex } from "./asset-index";
import type { AssetDetails, AssetOverrides } from "./asset-overrides";
import { indexDeviceAlbums } from "./device-albums";
import type { IndexedAlbum } from "./device-albums";
import { listAllAssets } from "./list-assets";

interface LibraryState {
  /** Null until the system has reported it. */
  access: MediaAccess | null;
  /** "loading" lasts until the first listing at an access level ends; `assets` fills meanwhile. */
  listingStatus: "loading" | "complete" | "failed";
  /** Every listed asset, trashed ones included, newest first. */
  assets: readonly MediaRef[];
  deviceAlbums: readonly IndexedAlbum[];
}

/** The in-memory mirror of the device's media library. */
export interface Library {
  store: ReadonlyStore<LibraryState>;
  getAsset: (assetId: string) => MediaRef | undefined;
  /** Reads the access level and lists the library again. A failure sets `listingStatus`. */
  refreshAssets: () => Promise<void>;
  /**
   * Copies a file into the device's library, where the app shows it with `details`. The file should
   * be named `sanitizeFilename(details.filename)`.
   */
  importFile: (fileUri: string, details: AssetDetails) => Promise<MediaRef>;
  /** Adds newly created assets to memory only. Each call lays the grid out again. */
  addAssets: (assets: readonly MediaRef[]) => void;
  /** Drops assets from memory only. */
  removeAssets: (assetIds: readonly string[]) => void;
}

export function createLibrary(
  device: Device,
  overrides: AssetOverrides,
  absentAssets: AbsentAssets,
): Library {
  const index = createAssetIndex();
  const store = createStore<LibraryState>(() => ({
    access: null,
    listingStatus: "loading",
    assets: index.getAssets(),
    deviceAlbums: [],
  }));
  /** Ids found by the latest listing, and ids imported since it started. */
  let presentIds = new Set<string>();
  /** Ids removed since the latest listing started, which a page in flight may still contain. */
  const removedIds = new Set<string>();

  function publishAssets(): void {
    store.setState({ assets: index.getAssets() });
  }

  function indexAssets(assets: readonly MediaRef[]): void {
    for (const asset of assets) presentIds.add(asset.id);
    index.upsertAssets(overrides.applyOverrides(assets));
  }

  /** Each publication lays the grid out again, so a first listing waits until the count doubles. */
  function handlePage(assets: readonly MediaRef[]): void {
    indexAssets(removedIds.size === 0 ? assets : assets.filter(({ id }) => !removedIds.has(id)));
    const hasDoubled = index.getAssets().length >= 2 * store.getState().assets.length;
    if (hasDoubled || store.getState().listingStatus === "complete") publishAssets();
  }

  function addAssets(assets: readonly MediaRef[]): void {
    indexAssets(assets);
    publishAssets();
  }

  function removeAssets(assetIds: readonly string[]): void {
    for (const assetId of assetIds) {
      presentIds.delete(assetId);
      removedIds.add(assetId);
    }
    index.removeAssets(assetIds);
    publishAssets();
  }

  function findUnlistedIds(): string[] {
    const assets = index.getAssets();
    if (assets.length === presentIds.size) return [];
    return getIds(assets.filter((asset) => !presentIds.has(asset.id)));
  }

  async function synchronizeAssets(): Promise<void> {
    const access = await device.media.getAccess();
    const hasLevelChanged = access.level !== store.getState().access?.level;
    store.setState(hasLevelChanged ? { access, listingStatus: "loading" } : { access });

    const canList = isAccessGranted(access);
    presentIds = new Set();
    removedIds.clear();
    if (canList) await listAllAssets(device, handlePage);
    removeAssets(findUnlistedIds());
    if (access.level === "full") absentAssets.recordListing(presentIds);

    const albums = canList ? await device.media.listAlbums() : [];
    store.setState(({ deviceAlbums }) => ({
      deviceAlbums: indexDeviceAlbums(albums, deviceAlbums),
      listingStatus: "complete",
    }));
  }

  return {
    store,
    getAsset: index.getAsset,
    refreshAssets: coalesceRuns(() =>
      synchronizeAssets().catch(() => {
        store.setState({ assets: index.getAssets(), listingStatus: "failed" });
      }),
    ),
    async importFile(fileUri, details) {
      const asset = await device.media.createAsset(fileUri);
      overrides.setDetails(asset, details);
      addAssets([asset]);
      return { ...asset, ...details };
    },
    addAssets,
    removeAssets,
  };
}
