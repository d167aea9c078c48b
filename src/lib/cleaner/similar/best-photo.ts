interface PhotoQuality {
  pixelCount: number;
  sharpness: number;
  sizeBytes: number;
}

/** Recompression and a slight crop change the measured sharpness by less than this factor. */
const SHARPNESS_TOLERANCE = 0.9;
const PIXEL_COUNT_TOLERANCE = 0.98;

function filterNearMaximum<Photo>(
  photos: readonly Photo[],
  getScore: (photo: Photo) => number,
  tolerance: number,
): Photo[] {
  const maxScore = photos.reduce((maximum, photo) => Math.max(maximum, getScore(photo)), 0);
  return photos.filter((photo) => getScore(photo) >= tolerance * maxScore);
}

/** Prefers the most pixels, then the sharpest, then the largest file. */
export function findBestPhoto<Photo extends PhotoQuality>(
  photos: readonly Photo[],
): Photo | undefined {
  const largest = filterNearMaximum(photos, (photo) => photo.pixelCount, PIXEL_COUNT_TOLERANCE);
  const sharpest = filterNearMaximum(largest, (photo) => photo.sharpness, SHARPNESS_TOLERANCE);
  return filterNearMaximum(sharpest, (photo) => photo.sizeBytes, 1)[0];
}
