/** Decimal degrees. South and west are negative. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Returns undefined for values out of range, and for the zeros that a camera with no fix writes. */
export function toCoordinates(latitude = NaN, longitude = NaN): Coordinates | undefined {
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange && (latitude !== 0 || longitude !== 0) ? { latitude, longitude } : undefined;
}
