import {
  DAWN,
  DUSK,
  GOLDEN_HOUR,
  type Lighting,
  MORNING,
  NIGHT,
  NOON,
  SUNSET,
} from "./drawing/lighting";
import type { Scene } from "./drawing/scene";
import type { Coordinates } from "./metadata";
import { drawDunes } from "./scenes/dunes";
import { drawFlowers } from "./scenes/flowers";
import { drawMistyForest } from "./scenes/forest";
import { drawHazyRidges, drawLake, drawPeaks } from "./scenes/mountains";
import { drawAurora, drawMilkyWay } from "./scenes/night-sky";
import type { ScreenContent } from "./scenes/screenshot";
import { drawSea, drawSurf } from "./scenes/sea";
import { drawSkyline, drawStreetBokeh } from "./scenes/skyline";

/** A day, counted back from today. */
export interface RelativeDay {
  yearsAgo?: number;
  daysAgo?: number;
}

/** Photos of one scene, taken in a row with different framing. */
export interface PhotoSeries extends RelativeDay {
  draw: (scene: Scene) => void;
  lighting: Lighting;
  /** The number of photos, from 1 to 5. */
  photoCount: number;
  mode?: "burst" | "panorama" | "highResolution";
  /** Albums that hold a byte-for-byte copy of the first photo. */
  copiedTo?: string[];
  /** An album that holds a smaller copy of the first photo, without metadata. */
  resizedTo?: string;
}

export interface Album {
  name: string;
  coordinates?: Coordinates;
  series: PhotoSeries[];
}

export const ALBUMS: Album[] = [
  {
    name: "Camera",
    series: [
      { daysAgo: 0, draw: drawLake, lighting: MORNING, photoCount: 2 },
      { daysAgo: 0, draw: drawFlowers, lighting: NOON, photoCount: 2 },
      { daysAgo: 0, draw: drawHazyRidges, lighting: DAWN, photoCount: 2 },
      { daysAgo: 1, draw: drawSea, lighting: SUNSET, photoCount: 2, copiedTo: ["Messages"] },
      { daysAgo: 1, draw: drawSurf, lighting: NOON, photoCount: 3 },
      { daysAgo: 4, draw: drawSkyline, lighting: DUSK, photoCount: 3, resizedTo: "Messages" },
      { daysAgo: 4, draw: drawStreetBokeh, lighting: NIGHT, photoCount: 2 },
      { daysAgo: 12, draw: drawMistyForest, lighting: MORNING, photoCount: 3 },
      { daysAgo: 12, draw: drawHazyRidges, lighting: GOLDEN_HOUR, photoCount: 4 },
      { daysAgo: 33, draw: drawFlowers, lighting: GOLDEN_HOUR, photoCount: 5, mode: "burst" },
      { daysAgo: 33, draw: drawSea, lighting: NOON, photoCount: 4 },
      { daysAgo: 210, draw: drawSurf, lighting: NOON, photoCount: 4, copiedTo: ["Download"] },
      { daysAgo: 210, draw: drawSea, lighting: GOLDEN_HOUR, photoCount: 5 },
      { yearsAgo: 1, draw: drawLake, lighting: SUNSET, photoCount: 4 },
      { yearsAgo: 1, draw: drawFlowers, lighting: MORNING, photoCount: 4 },
      { yearsAgo: 3, draw: drawSkyline, lighting: SUNSET, photoCount: 5 },
      { yearsAgo: 3, draw: drawSea, lighting: DAWN, photoCount: 4 },
      { yearsAgo: 4, daysAgo: 70, draw: drawHazyRidges, lighting: MORNING, photoCount: 5 },
      { yearsAgo: 4, daysAgo: 70, draw: drawStreetBokeh, lighting: DUSK, photoCount: 4 },
    ],
  },
  {
    name: "Dolomites",
    coordinates: { latitude: 46.6187, longitude: 12.3028 },
    series: [
      { daysAgo: 96, draw: drawPeaks, lighting: DAWN, photoCount: 5, resizedTo: "Messages" },
      { daysAgo: 96, draw: drawLake, lighting: NOON, photoCount: 1, mode: "panorama" },
      {
        daysAgo: 97,
        draw: drawPeaks,
        lighting: NOON,
        photoCount: 5,
        copiedTo: ["Download", "Messages"],
      },
      {
        daysAgo: 97,
        draw: drawHazyRidges,
        lighting: SUNSET,
        photoCount: 1,
        mode: "highResolution",
      },
    ],
  },
  {
    name: "Lofoten",
    coordinates: { latitude: 68.2094, longitude: 13.6101 },
    series: [
      { yearsAgo: 2, draw: drawAurora, lighting: NIGHT, photoCount: 5 },
      { yearsAgo: 2, daysAgo: 1, draw: drawLake, lighting: DUSK, photoCount: 5 },
    ],
  },
  {
    name: "Sahara",
    coordinates: { latitude: 31.1458, longitude: -3.9678 },
    series: [
      {
        daysAgo: 520,
        draw: drawDunes,
        lighting: GOLDEN_HOUR,
        photoCount: 5,
        copiedTo: ["Download"],
      },
      { daysAgo: 521, draw: drawMilkyWay, lighting: NIGHT, photoCount: 4 },
      { daysAgo: 521, draw: drawDunes, lighting: NOON, photoCount: 5 },
    ],
  },
  { name: "Download", series: [{ daysAgo: 58, draw: drawFlowers, lighting: NOON, photoCount: 3 }] },
];

export interface Clip extends RelativeDay {
  filename: string;
  albumName: string;
  hour: number;
}

// Each file in clips/ is a slow zoom into a drawing from scenes/, encoded once with ffmpeg: the
// zoompan filter (480p, 24 fps), then libx264 in yuv420p at CRF 29 or 30, with +faststart.
export const CLIPS: Clip[] = [
  { daysAgo: 1, hour: 17, filename: "sea.mp4", albumName: "Camera" },
  { daysAgo: 12, hour: 10, filename: "forest.mp4", albumName: "Camera" },
  { daysAgo: 97, hour: 14, filename: "peaks.mp4", albumName: "Dolomites" },
  { yearsAgo: 2, hour: 21, filename: "aurora.mp4", albumName: "Lofoten" },
];

export interface Screenshot extends RelativeDay, ScreenContent {
  hour: number;
}

export const SCREENSHOTS: Screenshot[] = [
  {
    daysAgo: 4,
    hour: 8,
    title: "Mostly sunny",
    headline: "18°",
    rows: [
      "Friday · Sunny · 21°",
      "Saturday · Clear · 23°",
      "Sunday · Showers · 16°",
      "Monday · Cloudy · 17°",
    ],
    backgroundColor: "#2f6fb8",
    textColor: "#ffffff",
    accentColor: "#ffd877",
  },
  {
    daysAgo: 12,
    hour: 20,
    title: "Steps today",
    headline: "21,408",
    rows: [
      "Distance · 15.2 km",
      "Climbed · 740 m",
      "Moving time · 4 h 36 min",
      "Weekly average · 9,120",
    ],
    backgroundColor: "#101214",
    textColor: "#f2f2f2",
    accentColor: "#6fdc8c",
  },
  {
    daysAgo: 58,
    hour: 19,
    title: "Trip expenses",
    headline: "€642",
    rows: ["Mountain huts · €318", "Trains · €164", "Food · €122", "Cable car · €38"],
    backgroundColor: "#f3f1ec",
    textColor: "#1c1c1e",
    accentColor: "#e2703a",
  },
  {
    daysAgo: 210,
    hour: 7,
    title: "Last night",
    headline: "7 h 42",
    rows: ["Asleep at 23:08", "Deep sleep · 1 h 25 min", "Awake · 12 min", "Woke at 07:02"],
    backgroundColor: "#1d1a3c",
    textColor: "#eeeaff",
    accentColor: "#9d8cff",
  },
];
