import ExifReader from "exifreader";
import type { ExpandedTags } from "exifreader";

import type { ByteReader } from "./byte-reader";

/** Holds the EXIF block of most files. A JPEG's has at most 64 KiB. */
const HEAD_BYTES = 128 * 1024;
const MAX_READ_BYTES = 64 * 1024 * 1024;

function parseTags(bytes: Uint8Array): ExpandedTags {
  try {
    return ExifReader.load(bytes, {
      expanded: true,
      computed: true,
      includeOffsets: true,
      includeTags: {
        exif: [
          "Make",
          "Model",
          "LensModel",
          "ExposureTime",
          "FNumber",
          "ISOSpeedRatings",
          "FocalLength",
        ],
        gps: true,
      },
    });
  } catch {
    // ExifReader throws for a file with no metadata and for an unknown format.
    return {};
  }
}

/** Returns the length of the file prefix that contains any EXIF block, given the head's `tags`. */
function getRequiredByteCount({ metadataRange }: ExpandedTags): number {
  const exifBlock = metadataRange?.blocks.find((block) => block.type === "exif");
  if (exifBlock) return exifBlock.end;
  return metadataRange?.complete ? 0 : Infinity;
}

/** Reads past the head only for a file that may store EXIF after its pixels, as HEIC and PNG can. */
export async function readExifTags(reader: ByteReader): Promise<ExpandedTags> {
  const head = await reader.read(0, Math.min(HEAD_BYTES, reader.sizeBytes));
  const tags = parseTags(head);
  const byteCount = Math.min(getRequiredByteCount(tags), reader.sizeBytes, MAX_READ_BYTES);
  return byteCount > head.length ? parseTags(await reader.read(0, byteCount)) : tags;
}
