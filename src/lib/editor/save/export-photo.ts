import type { Device } from "../../../device/device";
import { CodedError } from "../../../device/errors";
import type { ImageHandle } from "../../../device/imaging";
import type { MediaRef } from "../../../device/media";
import { consumeImage } from "../../files/disposal";
import { areSizesEqual } from "../geometry";
import { projectMark } from "../marks";
import { buildCopyExif } from "../metadata/copy-exif";
import { writeJpeg } from "../metadata/write-jpeg";
import { getFullSizeViewport, hasPixelChanges, isCropped } from "../recipe";
import type { Recipe } from "../recipe";
import { convertBmpToJpeg, renderBmp } from "../render/render-bmp";
import { createTileSource } from "../render/tile-source";
import { loadSourcePhoto } from "../source-photo";
import { listOrientationOperations } from "../viewport";

interface ExportRequest {
  asset: MediaRef;
  recipe: Recipe;
  workDirectoryUri: string;
  destinationUri: string;
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

async function applyGeometry(image: ImageHandle, recipe: Recipe): Promise<ImageHandle> {
  if (!areSizesEqual(image, recipe.sourceSize)) {
    const message = `The photo is now ${image.width}x${image.height}, unlike recipe.sourceSize.`;
    throw new CodedError("PHOTO_CHANGED", message);
  }
  const operations = listOrientationOperations(recipe.orientation);
  if (isCropped(recipe)) operations.unshift({ type: "crop", ...recipe.crop });
  return image.applyOperations(operations);
}

/** Renders `recipe` at full resolution to a JPEG file with the capture metadata of `asset`. */
export async function exportPhoto(device: Device, request: ExportRequest): Promise<void> {
  const { asset, recipe, destinationUri, ...options } = request;
  const photo = await loadSourcePhoto(device, asset, options.workDirectoryUri);
  const image = await consumeImage(photo.image, (source) => applyGeometry(source, recipe));
  const exif = device.encoding.encodeLatin1(buildCopyExif(photo.exif, image, asset.creationTime));
  if (!hasPixelChanges(recipe) && !photo.mayBeTransparent) {
    await writeJpeg(device, image, { exif, iccProfile: null }, destinationUri);
    return;
  }

  // A JPEG tile would spread traces of the pixels under a box to the pixels around it.
  const isLossless = photo.mayBeTransparent || recipe.marks.some(({ kind }) => kind === "box");
  const source = createTileSource(device, image, isLossless ? "png" : "jpeg");
  const marks = recipe.marks.map((mark) => projectMark(getFullSizeViewport(recipe), mark));
  const bmp = await consumeImage(image, () =>
    renderBmp(device, { source, color: recipe.color, marks, ...options }),
  );
  await convertBmpToJpeg(device, bmp, exif, destinationUri);
}
