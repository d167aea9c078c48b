import type { Device } from "../../../device/device";
import type { FileReader } from "../../../device/files";
import type { ImageHandle } from "../../../device/imaging";
import { createTimeSlicer } from "../../async/time-slice";
import { consumeFile, consumeImage } from "../../files/disposal";
import { CHUNK_BYTES, runWithReader, runWithWriter, streamChunks } from "../../files/file-io";
import { createTextReader } from "../../metadata/text-reader";
import { buildJpegHeader, parseJpegHeader } from "./jpeg-segments";
import type { JpegMetadata } from "./jpeg-segments";

const JPEG_QUALITY = 0.92;
const END_OF_IMAGE = "\xFF\xD9";

/** Android 14 and later append a gain map, which is a second picture, after the first one. */
async function findImageEnd(
  device: Device,
  reader: FileReader,
  scanOffset: number,
): Promise<number> {
  const { readText } = createTextReader(device.encoding, reader);
  const yieldIfDue = createTimeSlicer(device.system);
  for (let offset = scanOffset; offset < reader.sizeBytes; offset += CHUNK_BYTES) {
    // The extra byte covers a marker that spans two chunks.
    const index = (await readText(offset, CHUNK_BYTES + 1)).indexOf(END_OF_IMAGE);
    if (index >= 0) return offset + index + END_OF_IMAGE.length;
    await yieldIfDue();
  }
  throw new Error(`The encoded JPEG of ${reader.sizeBytes} bytes has no end-of-image marker.`);
}

/** Writes a JPEG that holds the pixels of `image` and `metadata`, and nothing else. Releases `image`. */
export async function writeJpeg(
  device: Device,
  image: ImageHandle,
  metadata: JpegMetadata,
  destinationUri: string,
): Promise<void> {
  const { files, system } = device;

  async function copyImage(reader: FileReader): Promise<void> {
    const { segments, scanOffset } = parseJpegHeader(await reader.read(0, CHUNK_BYTES));
    const end = await findImageEnd(device, reader, scanOffset);
    await runWithWriter(files, destinationUri, async (writer) => {
      await writer.write(buildJpegHeader(segments, metadata));
      await streamChunks(system, reader, writer.write, { start: scanOffset, end });
    });
  }

  const encodedUri = await consumeImage(image, () =>
    image.saveFile({ format: "jpeg", quality: JPEG_QUALITY }),
  );
  await consumeFile(device, encodedUri, () => runWithReader(files, encodedUri, copyImage));
}
