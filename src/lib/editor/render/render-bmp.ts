import type { Device } from "../../../device/device";
import type { FileWriter } from "../../../device/files";
import { joinUri } from "../../../device/uri";
import { createTimeSlicer } from "../../async/time-slice";
import { consumeFile } from "../../files/disposal";
import { runWithWriter } from "../../files/file-io";
import { createColorMatrix } from "../color-matrix";
import type { ColorSettings } from "../color-matrix";
import type { Rect } from "../geometry";
import type { Mark } from "../marks";
import { writeJpeg } from "../metadata/write-jpeg";
import { createBmpHeader, createStrip } from "./bmp";
import type { Strip } from "./bmp";
import type { DecodedTile } from "./decode-tile";
import { drawMark } from "./draw-mark";
import { drawTile } from "./draw-tile";
import { streamTiles } from "./tile-source";
import type { TileSource } from "./tile-source";

interface RenderRequest {
  source: TileSource;
  color: ColorSettings;
  /** In pixels of `source`. */
  marks?: readonly Mark[];
  workDirectoryUri: string;
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** A file of finished pixels. BMP is the one format that needs no encoder in JavaScript. */
interface RenderedBmp {
  uri: string;
  /** The color space of the pixels, or null for sRGB. The file itself does not record it. */
  iccProfile: Uint8Array | null;
}

/** Applies `color`, then `marks`, one strip at a time. The preview and the saved copy both use it. */
export async function renderBmp(device: Device, request: RenderRequest): Promise<RenderedBmp> {
  const { source, color, marks = [], workDirectoryUri, signal, onProgress } = request;
  const bmp: RenderedBmp = { uri: joinUri(workDirectoryUri, "pixels.bmp"), iccProfile: null };
  const matrix = createColorMatrix(color);
  const yieldIfDue = createTimeSlicer(device.system);
  let strip: Strip | null = null;

  async function renderTile(writer: FileWriter, tile: DecodedTile, rect: Rect): Promise<void> {
    bmp.iccProfile ??= tile.iccProfile;
    strip ??= createStrip(rect.y, { width: source.width, height: rect.height });
    drawTile(strip, rect.x, tile, matrix);
    if (rect.x + rect.width < source.width) return;

    for (const mark of marks) {
      await yieldIfDue();
      drawMark(strip, mark);
    }
    await writer.write(new Uint8Array(strip.pixels.buffer));
    strip = null;
    onProgress?.((rect.y + rect.height) / source.height);
  }

  await runWithWriter(device.files, bmp.uri, async (writer) => {
    await writer.write(createBmpHeader(source));
    await streamTiles(device, source, (tile, rect) => renderTile(writer, tile, rect), signal);
  });
  return bmp;
}

/** Deletes the BMP file. `exif` is a TIFF structure. */
export async function convertBmpToJpeg(
  device: Device,
  { uri, iccProfile }: RenderedBmp,
  exif: Uint8Array | null,
  destinationUri: string,
): Promise<void> {
  const image = await consumeFile(device, uri, device.imaging.loadImage);
  await writeJpeg(device, image, { exif, iccProfile }, destinationUri);
}
