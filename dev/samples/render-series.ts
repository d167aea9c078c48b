import type { Region, Sharp } from "sharp";

import type { PhotoSeries } from "./catalog";
import { Canvas } from "./drawing/canvas";
import type { Random } from "./drawing/random";

const CANVAS_WIDTH = 1200;
const CANVAS_HEIGHT = 900;
const PANORAMA_WIDTH = 2700;
const JPEG_OPTIONS = { quality: 88, optimiseCoding: false };

interface Framing {
  width: number;
  height: number;
  zoom: number;
  isMirrored: boolean;
}

/** The framing of each photo in a series: 4:3, 3:4, 16:9, 1:1 and a closer 3:4. */
const FRAMINGS: Framing[] = [
  { width: 1200, height: 900, zoom: 1, isMirrored: false },
  { width: 900, height: 1200, zoom: 1, isMirrored: true },
  { width: 1280, height: 720, zoom: 1.15, isMirrored: true },
  { width: 960, height: 960, zoom: 1.25, isMirrored: false },
  { width: 900, height: 1200, zoom: 1.15, isMirrored: false },
];

function chooseCrop(framing: Framing, random: Random): Region {
  const scale =
    Math.min(CANVAS_WIDTH / framing.width, CANVAS_HEIGHT / framing.height) / framing.zoom;
  const width = Math.floor(framing.width * scale);
  const height = Math.floor(framing.height * scale);
  const left = Math.floor((CANVAS_WIDTH - width) * random.nextFloat(0.1, 0.9));
  const top = Math.floor((CANVAS_HEIGHT - height) * random.nextFloat(0.2, 0.7));
  return { left, top, width, height };
}

/** Enlarges to 12 MP. Sharpened grain at quality 100 takes the file past 10 MB. */
function encodeHighResolution(image: Sharp): Sharp {
  const grain = {
    width: 504,
    height: 504,
    channels: 3,
    background: "gray",
    noise: { type: "gaussian", mean: 128, sigma: 5 },
  } as const;
  return image
    .resize(4032, 3024)
    .composite([{ input: { create: grain }, tile: true, blend: "overlay" }])
    .jpeg({ ...JPEG_OPTIONS, quality: 100, chromaSubsampling: "4:4:4" });
}

/** Draws the scene once and returns one JPEG pipeline per photo, each a crop of that drawing. */
export function renderSeries(series: PhotoSeries, random: Random): Sharp[] {
  const canvas = new Canvas(
    series.mode === "panorama" ? PANORAMA_WIDTH : CANVAS_WIDTH,
    CANVAS_HEIGHT,
  );
  series.draw({ canvas, lighting: series.lighting, random });
  const image = canvas.toImage().jpeg(JPEG_OPTIONS);
  switch (series.mode) {
    case "panorama":
      return [image];
    case "highResolution":
      return [encodeHighResolution(image)];
    case "burst":
      return Array.from({ length: series.count }, (_, index) =>
        image.clone().extract({ left: index * 4, top: index * 2, width: 1160, height: 870 }),
      );
    default:
      return FRAMINGS.slice(0, series.count).map((framing) =>
        image
          .clone()
          .extract(chooseCrop(framing, random))
          .resize(framing.width, framing.height)
          .flop(framing.isMirrored),
      );
  }
}
