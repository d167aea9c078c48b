import { filetypemime } from "magic-bytes.js";

import type { Device } from "../../device/device";
import type { MediaRef } from "../../device/media";
import { runWithReader } from "../files/file-io";
import { runWithFreeSpace } from "../files/free-space";
import { scanLocation } from "./location/scan-location";
import type { LocationScan } from "./location/scan-location";

const MAGIC_BYTE_COUNT = 100;

/** An asset's current rendition, ready to be copied for the share sheet. */
export interface ExportedFile {
  asset: MediaRef;
  uri: string;
  /** False for the library's own file, which must not be moved. */
  isTemporary: boolean;
  sizeBytes: number;
  mimeType: string;
  location: LocationScan;
}

function detectMimeType(header: Uint8Array, asset: MediaRef): string {
  const prefix = asset.mediaType === "video" ? "video/" : "image/";
  return filetypemime(header).find((mimeType) => mimeType.startsWith(prefix)) ?? `${prefix}*`;
}

export async function exportFile(
  device: Device,
  asset: MediaRef,
  workDirectoryUri: string,
  signal: AbortSignal,
): Promise<ExportedFile> {
  const { files, media } = device;
  const estimatedBytes = (await media.getAssetFile(asset))?.sizeBytes ?? 0;
  const uri = await runWithFreeSpace(files, estimatedBytes, () =>
    media.exportAsset(asset, workDirectoryUri),
  );
  return runWithReader(files, uri, async (reader) => ({
    asset,
    uri,
    isTemporary: uri.startsWith(workDirectoryUri),
    sizeBytes: reader.sizeBytes,
    mimeType: detectMimeType(await reader.read(0, MAGIC_BYTE_COUNT), asset),
    location: await scanLocation(device, reader, asset.mediaType, signal),
  }));
}
