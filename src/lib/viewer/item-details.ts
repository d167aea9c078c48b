import { formatDate, formatTime } from "../format/dates";
import { formatBytes, formatDuration, formatNumber } from "../format/quantities";
import type { MediaItem } from "../grid/media-item";
import type { CaptureMetadata } from "../metadata/capture-metadata";
import type { Coordinates } from "../metadata/coordinates";

const UNKNOWN = "Unknown";
/** The sheet's heading can truncate a longer filename. */
const MAX_HEADING_LENGTH = 45;
const PIXELS_PER_MEGAPIXEL = 1_000_000;
/** Cameras show longer exposures as decimals. */
const MAX_FRACTIONAL_EXPOSURE_SECONDS = 0.25;

/** The facts about an item that need its file or its albums. */
export interface ItemDetails {
  /** Null when the file cannot be read. */
  sizeBytes: number | null;
  albumNames: readonly string[];
  metadata: CaptureMetadata;
}

interface InfoRow {
  label: string;
  value: string;
}

function formatDimensions({ width, height, mediaType }: MediaItem): string {
  if (width <= 0 || height <= 0) return UNKNOWN;
  const megapixels = (width * height) / PIXELS_PER_MEGAPIXEL;
  const dimensions = `${width} × ${height}`;
  if (mediaType === "video" || megapixels < 1) return dimensions;
  return `${dimensions} · ${formatNumber(megapixels)} MP`;
}

function formatShutterSpeed(seconds: number): string {
  if (seconds > MAX_FRACTIONAL_EXPOSURE_SECONDS) return `${formatNumber(seconds)} s`;
  return `1/${Math.round(1 / seconds)} s`;
}

function formatExposure({ exposureSeconds, fNumber, iso, focalLengthMm }: CaptureMetadata): string {
  const parts = [
    exposureSeconds && formatShutterSpeed(exposureSeconds),
    fNumber && `f/${formatNumber(fNumber)}`,
    iso && `ISO ${iso}`,
    focalLengthMm && `${formatNumber(focalLengthMm)} mm`,
  ];
  return parts.filter(Boolean).join(" · ");
}

function formatCoordinates({ latitude, longitude }: Coordinates): string {
  const northSouth = `${Math.abs(latitude).toFixed(5)}° ${latitude < 0 ? "S" : "N"}`;
  const eastWest = `${Math.abs(longitude).toFixed(5)}° ${longitude < 0 ? "W" : "E"}`;
  return `${northSouth}, ${eastWest}`;
}

function listDetailRows({ sizeBytes, albumNames, metadata }: ItemDetails): InfoRow[] {
  const { camera = "", lens = "", coordinates } = metadata;
  return [
    { label: "Size", value: sizeBytes === null ? UNKNOWN : formatBytes(sizeBytes) },
    { label: albumNames.length > 1 ? "Albums" : "Album", value: albumNames.join(", ") || "None" },
    { label: "Camera", value: camera },
    { label: "Lens", value: lens },
    { label: "Exposure", value: formatExposure(metadata) },
    { label: "Coordinates", value: coordinates ? formatCoordinates(coordinates) : "" },
  ];
}

/** Returns the non-empty rows of the Info sheet. `details` is undefined while it loads. */
export function listInfoRows(item: MediaItem, details: ItemDetails | undefined): InfoRow[] {
  const rows = [
    { label: "Filename", value: item.filename.length > MAX_HEADING_LENGTH ? item.filename : "" },
    { label: "Date", value: `${formatDate(item.creationTime)} · ${formatTime(item.creationTime)}` },
    { label: "Dimensions", value: formatDimensions(item) },
    { label: "Duration", value: item.mediaType === "video" ? formatDuration(item.duration) : "" },
    ...(details ? listDetailRows(details) : []),
  ];
  return rows.filter((row) => row.value !== "");
}
