import type { Device } from "../../device/device";
import type { ImageHandle, ImageSaveOptions } from "../../device/imaging";
import { consumeFile } from "./disposal";
import { readFile } from "./file-io";

/** Resolves to the bytes of an image file. The native encoder can only write a temporary file. */
export async function encodeImage(
  device: Device,
  image: ImageHandle,
  options: ImageSaveOptions,
): Promise<Uint8Array> {
  return consumeFile(device, await image.saveFile(options), (uri) => readFile(device.files, uri));
}
