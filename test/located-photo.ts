import sharp from "sharp";

const GPS_TAGS = {
  GPSLatitudeRef: "N",
  GPSLatitude: "48/1 51/1 27/1",
  GPSLongitudeRef: "E",
  GPSLongitude: "2/1 17/1 42/1",
};

/** Resolves to a small photo with EXIF coordinates. */
export async function createLocatedPhoto(format: "jpeg" | "png" | "webp" = "jpeg") {
  const image = sharp({ create: { width: 48, height: 32, channels: 3, background: "teal" } });
  const bytes = await image.withExif({ IFD3: GPS_TAGS }).toFormat(format).toBuffer();
  return { filename: `located.${format}`, bytes };
}
