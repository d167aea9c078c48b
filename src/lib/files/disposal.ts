import type { Device } from "../../device/device";
import type { ImageHandle } from "../../device/imaging";

/** Runs `task`, then releases `image` whatever the outcome. */
export async function consumeImage<Result>(
  image: ImageHandle,
  task: (image: ImageHandle) => Promise<Result>,
): Promise<Result> {
  try {
    return await task(image);
  } finally {
    await image.release();
  }
}

/** Runs `task`, then deletes `fileUri` whatever the outcome. */
export async function consumeFile<Result>(
  device: Device,
  fileUri: string,
  task: (fileUri: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await task(fileUri);
  } finally {
    await device.files.deleteEntry(fileUri);
  }
}
