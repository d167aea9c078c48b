import sharp, { type Region, type Sharp } from "sharp";

import type { PhotoSeries } from "./catalog";
import { Canvas } from "./drawing/canvas";
import type { Random } from "./drawing/random";

const CANVAS_WIDTH = 1200;
const CANVAS_HEIGHT = 900;
const PANORAMA_WIDTH = 2700;
const JPEG_OPTIONS = { quality: 90, optimiseCoding: false };

interface Size {
  width: number;
  height: number;
}

/** The size of each photo in a series: 4:3, 3:4, 16:9, 1:1 and a closer 3:4. */
const CROP_SIZES: Size[] = [
  { width: 1200, height: 900 },
  { width: 675, height: 900 },
  { width: 1024, height: 576 },
  { width: 720, height: 720 },
  { width: 600, height: 800 },
];

function chooseCrop({ width, height }: Size, random: Random): Region {
  const left = Math.floor((CANVAS_WIDTH - width) * random.nextFloat(0.1, 0.9));
  const top = Math.floor((CANVAS_HEIGHT - height) * random.nextFloat(0.2, 0.7));
  return { left, top, width, height };
}

/** Enlarges to 12 MP. Added grain at quality 100 takes the file past 10 MB. */
function encodeHighResolution(image: Sharp): Sharp {
  const noise = { type: "gaussian", mean: 128, sigma: 2 } as const;
  const grain = { width: 504, height: 504, channels: 3, background: "gray", noise } as const;
  return image
    .resize(4032, 3024)
    .composite([{ input: { create: grain }, tile: true, blend: "overlay" }])
    .jpeg({ ...JPEG_OPTIONS, quality: 100, chromaSubsampling: "4:4:4" });
}

/** Draws the scene once and returns one JPEG pipeline per photo, each a crop of that drawing. */
export function renderSeries(series: PhotoSeries, random: Random): Sharp[] {
  const width = series.mode === "panorama" ? PANORAMA_WIDTH : CANVAS_WIDTH;
  const canvas = new Canvas(width, CANVAS_HEIGHT);
  series.draw({ canvas, lighting: series.lighting, random });
  const pixels = canvas.toBytes();

  function createImage(): Sharp {
    return sharp(pixels, { raw: { width, height: CANVAS_HEIGHT, channels: 3 } }).jpeg(JPEG_OPTIONS);
  }

  switch (series.mode) {
    case "panorama":
      return [createImage()];
    case "highResolution":
      return [encodeHighResolution(createImage())];
    case "burst":
      return Array.from({ length: series.photoCount }, (_, index) =>
        createImage().extract({ left: index * 4, top: index * 2, width: 1160, height: 870 }),
      );
    default:
      // Mirroring every other crop makes it read as another viewpoint.
      return CROP_SIZES.slice(0, series.photoCount).map((size, index) =>
        createImage()
          .extract(chooseCrop(size, random))
          .flop(index % 2 === 1),
      );
  }
}
