import type { Device } from "../../device/device";
import type { MediaRef } from "../../device/media";
import { runWithReader } from "../files/file-io";
import { runWithFreeSpace } from "../files/free-space";
import { detectFormat, MIME_PREFIXES, SIGNATURE_BYTES } from "../files/media-format";
import { scanLocation } from "./location/scan-location";
import type { LocationScan } from "./location/scan-location";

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

function detectMimeType(header: Uint8Array, { mediaType }: MediaRef): string {
  return detectFormat(header, mediaType).mime ?? `${MIME_PREFIXES[mediaType]}*`;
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
    mimeType: detectMimeType(await reader.read(0, SIGNATURE_BYTES), asset),
    location: await scanLocation(device, reader, asset.mediaType, signal),
  }));
}
