import type { Device } from "../../../device/device";
import type { ImageHandle, ImageSaveOptions } from "../../../device/imaging";
import { throwIfCancelled } from "../../async/cancellation";
import { createTimeSlicer } from "../../async/time-slice";
import { consumeImage } from "../../files/disposal";
import { encodeImage } from "../../files/encode-image";
import type { Rect, Size } from "../geometry";
import { decodeTile } from "./decode-tile";
import type { DecodedTile } from "./decode-tile";

/** "png" is lossless and keeps transparency. "jpeg" is cheaper for the native encoder. */
type TileFormat = ImageSaveOptions["format"];

/** Decoding blocks the JavaScript thread, so the caller decides when it happens. */
type TileDecoder = () => DecodedTile;

/** Gives access to the pixels of a native image, which the manipulator exposes only as files. */
export interface TileSource extends Size {
  loadTile: (rect: Rect) => Promise<TileDecoder>;
}

/** Tiles start on JPEG block boundaries, so that their edges add no error of their own. */
const BLOCK_LENGTH = 16;
/** Decoding one tile is the longest step of a render. */
const MAX_TILE_PIXELS = 1024 * BLOCK_LENGTH;
/** Above the saved quality, because contrast and saturation amplify the error of a tile. */
export const TILE_QUALITY = 0.98;
/** Native threads cut and encode this many tiles ahead of the one that is being decoded. */
const PREFETCH_COUNT = 3;

/** Returns the tiles in reading order. All tiles of one strip have the same `y` and `height`. */
export function listTileRects({ width, height }: Size): Rect[] {
  const tileWidth = Math.min(width, MAX_TILE_PIXELS / BLOCK_LENGTH);
  const tileHeight = Math.floor(MAX_TILE_PIXELS / tileWidth / BLOCK_LENGTH) * BLOCK_LENGTH;
  const rects: Rect[] = [];
  for (let y = 0; y < height; y += tileHeight) {
    for (let x = 0; x < width; x += tileWidth) {
      rects.push({
        x,
        y,
        width: Math.min(tileWidth, width - x),
        height: Math.min(tileHeight, height - y),
      });
    }
  }
  return rects;
}

export function createTileSource(
  device: Device,
  image: ImageHandle,
  format: TileFormat,
): TileSource {
  return {
    width: image.width,
    height: image.height,
    async loadTile(rect) {
      const tile = await image.applyOperations([{ type: "crop", ...rect }]);
      const bytes = await consumeImage(tile, () =>
        encodeImage(device, tile, { format, quality: TILE_QUALITY }),
      );
      return () => decodeTile(bytes);
    },
  };
}

/** Keeps every decoded tile in memory. */
export function cacheTiles(source: TileSource): TileSource {
  const tilesByOffset = new Map<number, DecodedTile>();
  return {
    ...source,
    async loadTile(rect) {
      const offset = rect.y * source.width + rect.x;
      const cachedTile = tilesByOffset.get(offset);
      if (cachedTile) return () => cachedTile;
      const decode = await source.loadTile(rect);
      return () => {
        const tile = decode();
        tilesByOffset.set(offset, tile);
        return tile;
      };
    },
  };
}

/** Passes the tiles to `onTile` in reading order, yielding to the event loop and honoring `signal`. */
export async function streamTiles(
  { system }: Device,
  source: TileSource,
  onTile: (tile: DecodedTile, rect: Rect) => Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  const yieldIfDue = createTimeSlicer(system);
  const queue: { rect: Rect; decoder: Promise<TileDecoder> }[] = [];

  async function drainQueue(remainingCount: number): Promise<void> {
    while (queue[0] && queue.length > remainingCount) {
      const { rect, decoder } = queue[0];
      const decode = await decoder;
      queue.shift();
      await yieldIfDue();
      throwIfCancelled(signal);
      await onTile(decode(), rect);
    }
  }

  try {
    for (const rect of listTileRects(source)) {
      const decoder = source.loadTile(rect);
      // The rejection is reported when the tile reaches the head of the queue.
      decoder.catch(() => undefined);
      queue.push({ rect, decoder });
      await drainQueue(PREFETCH_COUNT);
    }
    await drainQueue(0);
  } finally {
    // A prefetched tile has a temporary file until it settles.
    await Promise.allSettled(queue.map(({ decoder }) => decoder));
  }
}
