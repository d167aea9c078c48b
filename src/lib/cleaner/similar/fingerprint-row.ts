import type { Fingerprint } from "./fingerprint";

/** The cached form of a photo's cluster id and fingerprint. It is empty for a blank frame. */
type FingerprintRow = readonly number[];

export function createFingerprintRow(clusterId: number, fingerprint: Fingerprint): FingerprintRow {
  const { coarse, medium, fine, brightness, sharpness, isGraphic } = fingerprint;
  const words = [coarse, medium, fine].flatMap(({ low, high }) => [low, high]);
  return [clusterId, sharpness, brightness, Number(isGraphic), ...words];
}

export function getClusterId(row: FingerprintRow | undefined): number | undefined {
  return row?.[0];
}

export function getSharpness(row: FingerprintRow | undefined): number {
  return row?.[1] ?? 0;
}

export function parseFingerprint(row: FingerprintRow): Fingerprint {
  return {
    sharpness: getSharpness(row),
    brightness: row[2] ?? 0,
    isGraphic: row[3] === 1,
    coarse: { low: row[4] ?? 0, high: row[5] ?? 0 },
    medium: { low: row[6] ?? 0, high: row[7] ?? 0 },
    fine: { low: row[8] ?? 0, high: row[9] ?? 0 },
  };
}
