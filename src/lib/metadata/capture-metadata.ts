import type { MediaType } from "../../device/media";
import type { ByteReader } from "./byte-reader";
import { toCoordinates } from "./coordinates";
import type { Coordinates } from "./coordinates";
import { readExifTags } from "./exif-tags";
import { readMovieTags } from "./movie-tags";

/** What a file records about how and where it was taken. */
export interface CaptureMetadata {
  camera?: string;
  lens?: string;
  exposureSeconds?: number;
  fNumber?: number;
  iso?: number;
  focalLengthMm?: number;
  coordinates?: Coordinates;
}

type Tag = { computed?: unknown } | undefined;

function getText(tag: Tag): string | undefined {
  return typeof tag?.computed === "string" ? tag.computed.trim() || undefined : undefined;
}

/** A manual lens records 0 for its aperture and focal length. */
function getPositiveNumber(tag: Tag): number | undefined {
  return typeof tag?.computed === "number" && tag.computed > 0 ? tag.computed : undefined;
}

/** Some models repeat the brand, such as make "NIKON CORPORATION" with model "NIKON D5000". */
function getCameraName(make: string | undefined, model: string | undefined): string | undefined {
  if (!make || !model) return make ?? model;
  const [brand = make] = make.toLowerCase().split(" ");
  return model.toLowerCase().startsWith(brand) ? model : `${make} ${model}`;
}

async function readPhotoMetadata(reader: ByteReader): Promise<CaptureMetadata> {
  const { exif, gps } = await readExifTags(reader);
  return {
    camera: getCameraName(getText(exif?.Make), getText(exif?.Model)),
    lens: getText(exif?.LensModel),
    exposureSeconds: getPositiveNumber(exif?.ExposureTime),
    fNumber: getPositiveNumber(exif?.FNumber),
    iso: getPositiveNumber(exif?.ISOSpeedRatings),
    focalLengthMm: getPositiveNumber(exif?.FocalLength),
    coordinates: toCoordinates(gps?.Latitude, gps?.Longitude),
  };
}

async function readVideoMetadata(reader: ByteReader): Promise<CaptureMetadata> {
  const { make, model, coordinates } = await readMovieTags(reader);
  return { camera: getCameraName(make, model), coordinates };
}

/** Never rejects: an unreadable file has no metadata. */
export async function readCaptureMetadata(
  reader: ByteReader,
  mediaType: MediaType,
): Promise<CaptureMetadata> {
  try {
    return await (mediaType === "video" ? readVideoMetadata(reader) : readPhotoMetadata(reader));
  } catch {
    return {};
  }
}
