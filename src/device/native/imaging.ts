import type * as Manipulator from "expo-image-manipulator";
import type * as VideoThumbnails from "expo-video-thumbnails";

import type { Encoding } from "../encoding";
import type { ImageHandle, ImageOperation, Imaging } from "../imaging";

type ImageSource = Parameters<typeof Manipulator.ImageManipulator.manipulate>[0];

interface ImagingModules {
  encoding: Encoding;
  manipulator: typeof Manipulator;
  videoThumbnails: typeof VideoThumbnails;
}

export function createImaging({ encoding, manipulator, videoThumbnails }: ImagingModules): Imaging {
  return {
    loadImage: (uri) => renderImage(manipulator, uri, []),
    extractVideoFrame: async (fileUri) =>
      (await videoThumbnails.getThumbnailAsync(fileUri, { time: 0, quality: 0.9 })).uri,
    createDataUri: async (imageBytes, mimeType) =>
      `data:${mimeType};base64,${encoding.encodeBase64(imageBytes)}`,
  };
}

/** Uses a new context for each call, because `reset` drops the orientation correction on iOS. */
export async function renderImage(
  manipulator: typeof Manipulator,
  source: ImageSource,
  operations: readonly ImageOperation[],
): Promise<ImageHandle> {
  const context = manipulator.ImageManipulator.manipulate(source);
  try {
    for (const operation of operations) addOperation(context, operation);
    return createImageHandle(manipulator, await context.renderAsync());
  } finally {
    context.release();
  }
}

function createImageHandle(
  manipulator: typeof Manipulator,
  image: Manipulator.ImageRef,
): ImageHandle {
  const { JPEG, PNG } = manipulator.SaveFormat;
  return {
    width: image.width,
    height: image.height,
    applyOperations: (operations) => renderImage(manipulator, image, operations),
    saveFile: async ({ format, quality }) =>
      (await image.saveAsync({ format: format === "png" ? PNG : JPEG, compress: quality })).uri,
    release: async () => image.release(),
  };
}

function addOperation(
  context: Manipulator.ImageManipulatorContext,
  operation: ImageOperation,
): void {
  switch (operation.type) {
    case "crop": {
      const { x, y, width, height } = operation;
      context.crop({ originX: x, originY: y, width, height });
      break;
    }
    case "resize":
      context.resize({ width: operation.width, height: operation.height });
      break;
    case "rotate":
      context.rotate(operation.degrees);
      break;
    case "flip":
      context.flip(operation.axis);
      break;
  }
}
