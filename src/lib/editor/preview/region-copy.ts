import type { Device } from "../../../device/device";
import type { ImageOperation } from "../../../device/imaging";
import { joinUri } from "../../../device/uri";
import { consumeFile } from "../../files/disposal";
import { encodeImage } from "../../files/encode-image";
import { readFile } from "../../files/file-io";
import type { ColorSettings } from "../color-matrix";
import { limitPixelCount } from "../geometry";
import type { Rect, Size } from "../geometry";
import { convertBmpToJpeg, renderBmp } from "../render/render-bmp";
import { cacheTiles, createTileSource, streamTiles, TILE_QUALITY } from "../render/tile-source";
import type { SourcePhoto } from "../source-photo";

/** About the area of a photo on a phone's screen. */
const SCREEN_PIXEL_COUNT = 1_200_000;
/** Small enough to follow a moving slider without a JIT. */
const DRAFT_PIXEL_COUNT = 64_000;

/** A picture of `region` of the upright source photo. Views apply the orientation. */
export interface PreviewFrame {
  /** A `data:` URI, so that no file backs it. */
  uri: string;
  region: Rect;
}

interface FrameRequest {
  resolution: "draft" | "screen";
  color: ColorSettings;
  workDirectoryUri: string;
  signal?: AbortSignal;
}

/** Scaled-down copies of one region of the source photo. */
export interface RegionCopy {
  /** The region in its own colors. Transparent pixels stay transparent. */
  neutralFrame: PreviewFrame;
  renderFrame: (request: FrameRequest) => Promise<PreviewFrame>;
  /** Decodes the screen-sized copy ahead of its first frame. */
  preloadPixels: (signal: AbortSignal) => Promise<void>;
  release: () => Promise<void>;
}

/** Android's bilinear filter aliases below half size, so no step shrinks by more than half. */
function listResizeOperations(size: Size, maxPixelCount: number): ImageOperation[] {
  const target = limitPixelCount(size, maxPixelCount);
  const operations: ImageOperation[] = [];
  for (
    let { width, height } = target;
    width * height < size.width * size.height;
    width *= 2, height *= 2
  ) {
    operations.unshift({ type: "resize", width, height });
  }
  return operations;
}

/** Native libraries write temporary files, so call it inside a work directory. */
export async function createRegionCopy(
  device: Device,
  photo: SourcePhoto,
  region: Rect,
): Promise<RegionCopy> {
  const format = photo.mayBeTransparent ? "png" : "jpeg";
  const screenImage = await photo.image.applyOperations([
    { type: "crop", ...region },
    ...listResizeOperations(region, SCREEN_PIXEL_COUNT),
  ]);
  const images = [screenImage];

  async function release(): Promise<void> {
    await Promise.all(images.map((image) => image.release()));
  }

  async function createFrame(bytes: Uint8Array, mimeType: string): Promise<PreviewFrame> {
    return { uri: await device.imaging.createDataUri(bytes, mimeType), region };
  }

  try {
    const draftImage = await screenImage.applyOperations(
      listResizeOperations(screenImage, DRAFT_PIXEL_COUNT),
    );
    images.push(draftImage);
    const sources = {
      draft: cacheTiles(createTileSource(device, draftImage, format)),
      screen: cacheTiles(createTileSource(device, screenImage, format)),
    };
    const neutralBytes = await encodeImage(device, screenImage, { format, quality: TILE_QUALITY });
    return {
      neutralFrame: await createFrame(neutralBytes, `image/${format}`),
      async renderFrame({ resolution, ...options }) {
        const bmp = await renderBmp(device, { source: sources[resolution], ...options });
        const jpegUri = joinUri(options.workDirectoryUri, "frame.jpg");
        // Image views ignore a BMP's color profile, so a frame is a JPEG like the saved copy.
        await convertBmpToJpeg(device, bmp, null, jpegUri);
        const bytes = await consumeFile(device, jpegUri, () => readFile(device.files, jpegUri));
        return createFrame(bytes, "image/jpeg");
      },
      preloadPixels: (signal) => streamTiles(device, sources.screen, async () => {}, signal),
      release,
    };
  } catch (error) {
    await release();
    throw error;
  }
}
