const BYTE_UNITS = ["B", "KB", "MB", "GB", "TB"];
const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** "12,500" */
export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** "1 item", "12,500 items" */
export function formatCount(count: number, singular = "item", plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "3 of 12,500" */
export function formatCountOfTotal(count: number, totalCount: number): string {
  return `${formatNumber(count)} of ${formatNumber(totalCount)}`;
}

/** "2.4 MB", in the decimal units that both phone platforms show. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${formatNumber(value < 100 ? value : Math.round(value))} ${BYTE_UNITS[unitIndex]}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "0:07", "1:02:03" */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
