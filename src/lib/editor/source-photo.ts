import type { Device } from "../../device/device";
import { CodedError } from "../../device/errors";
import type { ImageHandle } from "../../device/imaging";
import type { MediaRef } from "../../device/media";
import { runWithReader } from "../files/file-io";
import { createTextReader } from "../metadata/text-reader";
import type { Size } from "./geometry";
import { readExifFields } from "./metadata/read-exif";
import type { ExifFields } from "./metadata/tiff-writer";
import { mayHaveTransparency } from "./metadata/transparency";

/** A decoded photo takes 4 bytes per pixel, and a rotation holds two of them. */
export const MEGAPIXEL_LIMIT = 100;
/** The limit of JPEG encoders. */
export const MAX_SIDE_PIXELS = 65_500;

export interface SourcePhoto {
  /** The caller releases it. */
  image: ImageHandle;
  exif: ExifFields;
  mayBeTransparent: boolean;
}

function assertEditableSize({ width, height }: Size): void {
  if (width * height >= MEGAPIXEL_LIMIT * 1_000_000) {
    throw new CodedError("PHOTO_TOO_LARGE", `${width}x${height} reaches ${MEGAPIXEL_LIMIT} MP.`);
  }
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    throw new CodedError("PHOTO_TOO_LONG", `${width}x${height} exceeds ${MAX_SIDE_PIXELS} px.`);
  }
}

/** Rejects with code "PHOTO_TOO_LARGE", "PHOTO_TOO_LONG" or "ASSET_IN_CLOUD" before decoding. */
export async function loadSourcePhoto(
  device: Device,
  asset: MediaRef,
  workDirectoryUri: string,
): Promise<SourcePhoto> {
  const { encoding, files, imaging, media } = device;
  assertEditableSize(asset);
  const fileUri = await media.exportAsset(asset, workDirectoryUri);
  const properties = await runWithReader(files, fileUri, async (reader) => ({
    exif: await readExifFields(encoding, reader),
    mayBeTransparent: await mayHaveTransparency(createTextReader(encoding, reader)),
  }));
  const image = await imaging.loadImage(asset.uri);
  try {
    // Android lists some photos with no dimensions.
    assertEditableSize(image);
  } catch (error) {
    await image.release();
    throw error;
  }
  return { ...properties, image };
}
