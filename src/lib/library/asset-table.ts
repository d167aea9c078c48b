/** Stored rows that refer to library assets by id. */
export interface AssetTable {
  listAssetIds: () => Iterable<string>;
  /** Erases every row of `assetIds`. */
  eraseRows: (assetIds: readonly string[]) => void;
}
