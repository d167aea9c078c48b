import { createRequire } from "node:module";

import sharp, { type OverlayOptions, type Sharp } from "sharp";

import type { Random } from "../drawing/random";

const FONT_PATH = createRequire(__filename).resolve(
  "@expo-google-fonts/instrument-sans/400Regular/InstrumentSans_400Regular.ttf",
);
const FIRST_ROW_TOP = 960;
const ROW_HEIGHT = 148;

export interface ScreenContent {
  title: string;
  headline: string;
  rows: string[];
  backgroundColor: string;
  textColor: string;
  accentColor: string;
}

function createShapes(content: ScreenContent, random: Random): string {
  const bars = Array.from({ length: 12 }, (_, index) => {
    const height = random.nextFloat(90, 340);
    return `<rect x="${56 + index * 57}" y="${880 - height}" width="40" height="${height}" rx="12"/>`;
  });
  const cards = content.rows.map(
    (_, index) =>
      `<rect x="40" y="${FIRST_ROW_TOP + index * ROW_HEIGHT}" width="700" height="128" rx="28"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="780" height="1688" fill="${content.textColor}">
    <rect width="780" height="1688" fill="${content.backgroundColor}"/>
    <path d="M612 68h30V42z"/><rect x="664" y="43" width="52" height="25" rx="7"/>
    <g fill="${content.accentColor}">${bars.join("")}</g>
    <g opacity="0.1">${cards.join("")}</g>
    <rect x="256" y="1660" width="268" height="10" rx="5"/>
  </svg>`;
}

/** Draws another app's screen: a status bar, a headline, a bar chart and a list. */
export function drawScreenshot(content: ScreenContent, clockText: string, random: Random): Sharp {
  function createLabel(text: string, size: number, left: number, top: number): OverlayOptions {
    const markup = `<span foreground="${content.textColor}">${text}</span>`;
    return {
      input: {
        text: { text: markup, font: `Instrument Sans ${size}`, fontfile: FONT_PATH, rgba: true },
      },
      left,
      top,
    };
  }

  return sharp(Buffer.from(createShapes(content, random))).composite([
    createLabel(clockText, 32, 64, 44),
    createLabel(content.title, 48, 56, 190),
    createLabel(content.headline, 144, 56, 290),
    ...content.rows.map((row, index) =>
      createLabel(row, 36, 80, FIRST_ROW_TOP + index * ROW_HEIGHT + 49),
    ),
  ]);
}
