import type { MediaRef } from "../../device/media";
import type { AssetListSource } from "../library/asset-lists";
import type { IndexedAlbum } from "../library/device-albums";
import type { MembersByAlbumId } from "./album-items";
import type { NamedAlbum, UserAlbum } from "./albums";

export type AlbumSource = Extract<AssetListSource, { albumId: string }>;

export interface AlbumSummary extends NamedAlbum {
  source: AlbumSource;
  itemCount: number;
  /** The chosen cover while it is a visible member, or else the newest visible member. */
  cover: MediaRef | undefined;
  chosenCoverId: string | null;
}

export interface AlbumSummaries {
  /** Most recently created first. */
  userAlbums: AlbumSummary[];
  /** Largest first. Albums with no visible asset are omitted. */
  deviceAlbums: AlbumSummary[];
}

interface SummaryInputs {
  /** Newest first. */
  visibleAssets: readonly MediaRef[];
  userAlbums: readonly UserAlbum[];
  membersByAlbumId: MembersByAlbumId;
  deviceAlbums: readonly IndexedAlbum[];
}

function createSummary(
  kind: AlbumSource["kind"],
  { id, name }: NamedAlbum,
  chosenCoverId: string | null = null,
): AlbumSummary {
  return { id, name, source: { kind, albumId: id }, itemCount: 0, cover: undefined, chosenCoverId };
}

function countAsset(summary: AlbumSummary, asset: MediaRef): void {
  summary.itemCount += 1;
  if (!summary.cover || asset.id === summary.chosenCoverId) summary.cover = asset;
}

/** Computes every album's count and cover in one pass over the visible assets. */
export function summarizeAlbums(inputs: SummaryInputs): AlbumSummaries {
  const summariesByAssetId = new Map<string, AlbumSummary[]>();
  const summariesByDeviceAlbumId = new Map<string | null, AlbumSummary>();

  function registerMembers(summary: AlbumSummary, assetIds: Iterable<string>): void {
    for (const assetId of assetIds) {
      const summaries = summariesByAssetId.get(assetId);
      if (summaries) summaries.push(summary);
      else summariesByAssetId.set(assetId, [summary]);
    }
  }

  const userAlbums: AlbumSummary[] = [];
  for (const album of inputs.userAlbums) {
    const summary = createSummary("userAlbum", album, album.coverAssetId);
    registerMembers(summary, inputs.membersByAlbumId.get(album.id)?.keys() ?? []);
    userAlbums.unshift(summary);
  }
  for (const album of inputs.deviceAlbums) {
    const summary = createSummary("deviceAlbum", album);
    registerMembers(summary, album.assetIds ?? []);
    summariesByDeviceAlbumId.set(album.id, summary);
  }

  for (const asset of inputs.visibleAssets) {
    const deviceSummary = summariesByDeviceAlbumId.get(asset.albumId);
    if (deviceSummary) countAsset(deviceSummary, asset);
    summariesByAssetId.get(asset.id)?.forEach((summary) => countAsset(summary, asset));
  }

  const deviceAlbums = [...summariesByDeviceAlbumId.values()]
    .filter((summary) => summary.itemCount > 0)
    .sort((first, second) => second.itemCount - first.itemCount);
  return { userAlbums, deviceAlbums };
}
