import sharp from "sharp";

import { generateImage } from "../dev/fakes/pictures/generate-image";
import { Random } from "../dev/samples/drawing/random";
import { createSeededBytes } from "./seeded-bytes";

/** Decodes upright, at 1,024 pixels or fewer. */
async function decodePhoto(photoBytes: Buffer) {
  const { data, info } = await sharp(photoBytes)
    .autoOrient()
    .resize(1024, 1024, { fit: "inside", withoutEnlargement: true })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { width, height, openPhoto: () => sharp(data, { raw: { width, height, channels } }) };
}

/** Resolves to JPEG copies of a photo as a messenger or a burst would produce them. */
export async function createPhotoVariants(photoBytes: Buffer) {
  const { width, height, openPhoto } = await decodePhoto(photoBytes);
  const left = Math.round(0.02 * width);
  const top = Math.round(0.02 * height);
  const rotated = await openPhoto()
    .rotate(1)
    .jpeg({ quality: 95 })
    .toBuffer({ resolveWithObject: true });
  const center = {
    left: Math.floor((rotated.info.width - width) / 2),
    top: Math.floor((rotated.info.height - height) / 2),
    width,
    height,
  };
  return {
    resized: await openPhoto()
      .resize(Math.round(width / 2))
      .jpeg({ quality: 70 })
      .toBuffer(),
    recompressed: await openPhoto().jpeg({ quality: 30 }).toBuffer(),
    shifted: await openPhoto()
      .extract({ left, top: 0, width: width - left, height })
      .extend({ right: left, extendWith: "mirror" })
      .jpeg()
      .toBuffer(),
    cropped: await openPhoto()
      .extract({ left, top, width: width - left, height: height - top })
      .jpeg()
      .toBuffer(),
    turned: await sharp(rotated.data).extract(center).jpeg().toBuffer(),
  };
}

/** Draws a list screen whose layout is the same for every `seed`, and whose words differ. */
export function drawListScreen(seed: number) {
  const random = new Random(seed);
  const shapes: string[] = [];
  for (let top = 140; top < 1100; top += 100) {
    shapes.push(`<circle cx="56" cy="${top + 26}" r="32" fill="#8aa"/>`);
    for (const y of [top, top + 34]) {
      const lineEnd = random.nextFloat(260, 460);
      for (let x = 110, width = 0; x < lineEnd; x += width + 8) {
        width = random.nextFloat(16, 70);
        shapes.push(`<rect x="${x}" y="${y}" width="${width}" height="14" fill="#999"/>`);
      }
    }
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="540" height="1170">
    <rect width="540" height="1170" fill="#fff"/><rect width="540" height="110" fill="#075"/>
    ${shapes.join("")}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Draws sensor noise around `level` (0 to 255), darker toward the corners by `vignette` levels. */
export function drawBlankFrame(seed: number, level: number, vignette: number) {
  const random = new Random(seed);
  const [width, height] = [320, 240];
  const pixels = Uint8ClampedArray.from({ length: width * height }, (_, index) => {
    const squaredRadius =
      ((index % width) / width - 0.5) ** 2 + (index / width / height - 0.5) ** 2;
    return level - 2 * vignette * squaredRadius + random.nextFloat(-3, 3);
  });
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .jpeg()
    .toBuffer();
}

/** Draws a JPEG that has coarse shapes and finer detail, as a photograph does. */
export async function drawTexture(seed: string) {
  const size = { width: 640, height: 480 };
  const raw = { width: 40, height: 30, channels: 1 } as const;
  const detail = await sharp(createSeededBytes(seed, raw.width * raw.height), { raw })
    .resize(size)
    .png()
    .toBuffer();
  return sharp(await generateImage({ seed, ...size }))
    .composite([{ input: detail, blend: "soft-light" }])
    .jpeg()
    .toBuffer();
}
