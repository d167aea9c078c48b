import type { Device } from "../../../device/device";
import type { ImageHandle } from "../../../device/imaging";
import type { MediaRef, MediaType } from "../../../device/media";
import { consumeFile, consumeImage } from "../../files/disposal";
import { encodeImage } from "../../files/encode-image";

const MAX_THUMBNAIL_PIXELS = 512;
const THUMBNAIL_QUALITY = 0.7;

export interface RenderedThumbnail {
  /** A JPEG, or no bytes when the source cannot be decoded. */
  thumbnail: Uint8Array;
  /** Of the decoded source. */
  width?: number;
  height?: number;
}

const NO_THUMBNAIL: RenderedThumbnail = { thumbnail: new Uint8Array(0) };

/** Releases `source`. */
async function encodeThumbnail(device: Device, source: ImageHandle): Promise<RenderedThumbnail> {
  const { width, height } = source;
  const scale = Math.min(1, MAX_THUMBNAIL_PIXELS / Math.max(width, height));
  const resized = await consumeImage(source, (image) =>
    image.applyOperations([
      { type: "resize", width: Math.ceil(width * scale), height: Math.ceil(height * scale) },
    ]),
  );
  const thumbnail = await consumeImage(resized, (image) =>
    encodeImage(device, image, { format: "jpeg", quality: THUMBNAIL_QUALITY }),
  );
  return { thumbnail, width, height };
}

/** Never rejects. Native libraries write temporary files, so call it inside a work directory. */
export async function renderFileThumbnail(
  device: Device,
  fileUri: string,
  mediaType: MediaType,
): Promise<RenderedThumbnail> {
  async function renderImageFile(imageUri: string): Promise<RenderedThumbnail> {
    return encodeThumbnail(device, await device.imaging.loadImage(imageUri));
  }
  try {
    if (mediaType === "photo") return await renderImageFile(fileUri);
    const frameUri = await device.imaging.extractVideoFrame(fileUri);
    return await consumeFile(device, frameUri, renderImageFile);
  } catch {
    return NO_THUMBNAIL;
  }
}

/** Like `renderFileThumbnail`, but avoids decoding a library photo at full size. */
export async function renderAssetThumbnail(
  device: Device,
  asset: MediaRef,
  fileUri: string,
): Promise<RenderedThumbnail> {
  if (asset.mediaType === "video") return renderFileThumbnail(device, fileUri, "video");
  return device.thumbnails
    .loadThumbnail(asset, MAX_THUMBNAIL_PIXELS)
    .then((image) => encodeThumbnail(device, image))
    .catch(() => NO_THUMBNAIL);
}
